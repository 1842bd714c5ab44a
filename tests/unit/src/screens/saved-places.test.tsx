import { screen } from '@testing-library/react-native';

import { buildContactLink } from '../../../support/builders';
import { stubNativeMap } from '../../../support/native-map';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { renderTown } from '../../../support/render-route';
import { fillField, pressButton, pressControl } from '../../../support/screen-actions';

beforeEach(() => void stubNativeMap());

async function renderWithHome() {
  const app = await renderTown();
  await pressButton('Walk home');
  await fillField('Home address', 'central');
  await updateApp(undefined, 1_000);
  await pressButton(/Central Station/);
  return app;
}

describe('saved places', () => {
  it('opens Route from "Walk home" once the home is set', async () => {
    await renderWithHome();

    await pressButton('Walk home');

    expect(screen.getByText('To Home')).toBeOnTheScreen();
  });

  it('starts a repeat walk with the followers of the last one, after a relaunch', async () => {
    const { device, stores } = await renderWithHome();
    await pressButton('Walk home');
    await pressControl('Mum follows this walk', 'checkbox');
    await pressButton('Start walking');
    await updateApp(() => stores.walk.getState().cancel());
    screen.unmount();
    const { services } = await renderTown((fakes) => void (fakes.device.storage = device.storage));
    services.functions.handlers.updateFollowedWalk = ({ followerLinkIds }) => ({ followerLinkIds });

    await pressButton('Walk home');
    await pressButton('Start walking');
    await updateApp(undefined, 3_000);

    expect(services.functions.getRequests('updateFollowedWalk').at(-1)).toMatchObject({
      followerLinkIds: [buildContactLink().id],
      end: null,
    });
  });

  it('finds the home by typing "home"', async () => {
    await renderWithHome();
    await openScreen('Search');

    await fillField('Destination', 'home');

    expect(screen.getByRole('button', { name: 'Change Home' })).toBeOnTheScreen();
  });

  it('keeps the home after a relaunch', async () => {
    const { device } = await renderWithHome();
    screen.unmount();
    await renderTown((services) => void (services.device.storage = device.storage));

    await pressButton('Walk home');

    expect(screen.getByText('To Home')).toBeOnTheScreen();
  });

  it('asks for the home again after it is removed', async () => {
    await renderWithHome();
    await openScreen('Search', { saveAs: 'home' });
    await pressButton(/Remove Home/);

    await pressButton('Walk home');

    expect(screen.getByText('Where do you live?')).toBeOnTheScreen();
  });

  it('clears the places at sign-out', async () => {
    const { stores } = await renderWithHome();

    await updateApp(() => void stores.session.getState().signOut(), 5_000);

    expect(stores.savedPlaces.getState().places).toEqual({});
  });
});

describe('the offer of a first contact', () => {
  async function renderAfterPermissions() {
    await renderApp({
      contacts: [],
      arrange: ({ device }) => void (device.notifier.permission = 'undetermined'),
    });
    await pressButton('Continue');
  }

  it('follows the permissions', async () => {
    await renderAfterPermissions();

    expect(screen.getByText('Who should we tell?')).toBeOnTheScreen();
  });

  it('can be skipped', async () => {
    await renderAfterPermissions();

    await pressButton('Skip for now');

    expect(screen.getByText('Where are you walking to?')).toBeOnTheScreen();
  });
});
