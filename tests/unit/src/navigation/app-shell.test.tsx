import { renderHook, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useSosStart } from '@/hooks/sos/use-sos-start';
import { AppContext } from '@/hooks/use-app-context';
import { navigationRef } from '@/navigation/stack';

import { launchApp } from '../../../support/launch-app';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { fillField, pressButton } from '../../../support/screen-actions';

const getRouteName = () => navigationRef.getCurrentRoute().name;
const pressSos = ({ stores }) => updateApp(() => stores.sos.getState().press('voice'));

async function tapNotification({ device }, path) {
  await device.notifier.schedule({ id: 'test', title: '', body: '', path }, 0);
  await updateApp(() => device.notifier.tapNotification('test'));
}

describe('deep links', () => {
  it.each([
    ['check', { name: 'Check' }],
    ['contacts', { name: 'Contacts' }],
    ['watch/link-1', { name: 'WatchWalker', params: { contactLinkId: 'link-1' } }],
    ['no/such/screen', { name: 'Map' }],
  ])('opens a notification with the path %s at %j', async (path, expectedRoute) => {
    await tapNotification(await renderApp(), path);

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('opens the URL that launched the app', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('waylight://contacts');

    await renderApp();

    expect(getRouteName()).toBe('Contacts');
  });

  it('defers a link until the user has signed in', async () => {
    const { stores } = await renderApp({
      isSignedIn: false,
      arrange: ({ device }) => void (device.notifier.launchPath = 'check'),
    });

    await updateApp(() => stores.session.getState().signIn('alex@example.test', 'password'));

    expect(getRouteName()).toBe('Check');
  });

  it('stays on an SOS in progress', async () => {
    const app = await renderApp();
    await pressSos(app);

    await tapNotification(app, 'contacts');

    expect(getRouteName()).toBe('Sos');
  });
});

describe('the start of an SOS', () => {
  it('opens above a permission explanation', async () => {
    await renderApp({
      arrange: ({ device }) => void (device.notifier.permission = 'undetermined'),
    });

    await pressButton('SOS');

    expect(screen.getByRole('button', { name: 'Cancel SOS' })).toBeOnTheScreen();
  });

  it('closes an open dialog', async () => {
    const app = await renderApp();
    await openScreen('Tabs', { screen: 'Settings' });
    await pressButton('Sign out');

    await pressSos(app);

    expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
  });

  it('is sent even when a view’s listener throws', async () => {
    const { services, stores } = await launchApp();
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const wrapper = ({ children }) => (
      <AppContext value={{ services, stores }}>{children}</AppContext>
    );
    const throwError = () => {
      throw new Error('The listener failed');
    };
    renderHook(() => useSosStart(throwError), { wrapper });

    await pressSos({ stores });

    expect(services.functions.getRequests('startSos')).toHaveLength(1);
    warn.mockRestore();
  });

  it('removes a toast', async () => {
    const app = await renderApp();
    await openScreen('Profile');
    await fillField('Name', 'Sasha');
    await pressButton('Save changes');
    expect(screen.getByText('Profile saved')).toBeOnTheScreen();

    await pressSos(app);

    expect(screen.queryByText('Profile saved')).toBeNull();
  });
});

describe('after a render error', () => {
  async function crashApp() {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const app = await renderApp();
    await openScreen('Profile');
    const { session } = app.stores.session.getState();
    await updateApp(() =>
      app.stores.session.setState({
        session: { ...session, user: { ...session.user, displayName: null } },
      }),
    );
    consoleError.mockRestore();
    return app;
  }

  it('reports the error', async () => {
    const { services } = await crashApp();

    expect(services.crashReporter.reports).toMatchObject([
      { error: { name: 'TypeError' }, isFatal: false },
    ]);
  });

  it('sends an SOS', async () => {
    const { services } = await crashApp();

    await pressButton('SOS');

    expect(services.functions.getRequests('startSos')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Cancel SOS' })).toBeOnTheScreen();
  });

  it('dials the emergency number', async () => {
    const { device, services } = await crashApp();

    await pressButton(/^Call /);

    expect(device.messaging.dialledPhones).toEqual([services.town.config.emergencyNumber]);
  });

  it('reopens on the map', async () => {
    await crashApp();

    await pressButton('Reopen Waylight');

    expect(getRouteName()).toBe('Map');
  });
});
