import { screen } from '@testing-library/react-native';

import { buildContactLink } from '../../../support/builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { pressButton } from '../../../support/screen-actions';

const DISCLOSURE = /collects location data to enable .* even when the app is closed or not in use/;
const FIRST_LAUNCH = { foreground: 'undetermined', background: 'undetermined' };

function renderWithLocation(platform, permissions, options = {}) {
  return renderApp({
    contacts: [buildContactLink({ canWatch: true, shareLocation: true })],
    arrange({ device }) {
      device.platform = platform;
      Object.assign(device.location.permissions, permissions);
    },
    ...options,
  });
}

describe('set-up on iOS', () => {
  it('has no button that skips the prompt', async () => {
    await renderWithLocation('ios', FIRST_LAUNCH);

    const names = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

    expect(names).toEqual(['SOS', 'Continue']);
  });

  it('prompts on Continue', async () => {
    const { device } = await renderWithLocation('ios', FIRST_LAUNCH);

    await pressButton('Continue');

    expect(device.location.permissions).toMatchObject({
      foreground: 'granted',
      background: 'undetermined',
    });
  });

  it('opens the map after a denial', async () => {
    const { device } = await renderWithLocation('ios', FIRST_LAUNCH);
    device.location.promptResponses.foreground = 'blocked';

    await pressButton('Continue');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('opens the map after a prompt that fails', async () => {
    const { device } = await renderWithLocation('ios', FIRST_LAUNCH);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    device.location.requestForegroundPermission = () => Promise.reject(new Error('unavailable'));

    await pressButton('Continue');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('stays in the app when the system shows no background prompt', async () => {
    const { device } = await renderWithLocation('ios', { background: 'undetermined' });
    device.location.requestBackgroundPermission = async () => false;

    await pressButton('Continue');

    expect(device.systemLinks.openedTargets).toEqual([]);
  });
});

describe('set-up on Android', () => {
  it.each(['foreground', 'background'])('shows the disclosure for %s location', async (name) => {
    await renderWithLocation('android', { [name]: 'undetermined' });

    expect(screen.getByText(DISCLOSURE)).toBeOnTheScreen();
  });

  it('opens the map with no prompt on Not now', async () => {
    const { device } = await renderWithLocation('android', FIRST_LAUNCH);

    await pressButton('Not now');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
    expect(device.location.permissions.foreground).toBe('undetermined');
  });
});

describe('a later location request on Android', () => {
  it.each([
    ['Map', 'background', 'Change', ['Tabs', { screen: 'Map' }]],
    ['Contacts', 'background', 'Change', ['Tabs', { screen: 'Contacts' }]],
    ['Readiness', 'background', 'Set up location sharing', ['Readiness']],
    ['Check', 'foreground', 'Turn on', ['Tabs', { screen: 'Check' }]],
  ])('shows the disclosure first on %s', async (_screen, name, buttonName, destination) => {
    const { device } = await renderWithLocation('android', { [name]: 'denied' });
    await openScreen(...destination);

    await pressButton(buttonName);

    expect(screen.getByText(DISCLOSURE)).toBeOnTheScreen();
    expect(device.location.permissions[name]).toBe('denied');
  });

  it.each([
    ['Agree', 'granted'],
    ['Not now', 'denied'],
  ])('returns on %s with the permission %s', async (buttonName, expectedStatus) => {
    const { device } = await renderWithLocation('android', { background: 'denied' });
    await pressButton('Change');

    await pressButton(buttonName);

    expect(screen.queryByText(DISCLOSURE)).toBeNull();
    expect(device.location.permissions.background).toBe(expectedStatus);
  });

  it('has the disclosure beside its button during an SOS', async () => {
    const { stores } = await renderWithLocation('android', { foreground: 'denied' });

    await updateApp(() => stores.sos.getState().press('button'), 5_000);

    expect(screen.getByText(DISCLOSURE)).toBeOnTheScreen();
  });

  it('prompts at once while signed out', async () => {
    const { device } = await renderWithLocation('android', FIRST_LAUNCH, { isSignedIn: false });
    await pressButton('I need help now');

    await pressButton('Show where I am');

    expect(device.location.permissions.foreground).toBe('granted');
  });
});
