import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@domain/time';

import { bundledTown } from '../../../../bundled-town';
import { buildFix, buildPosition, START_TIME } from '../../../support/builders';
import { neverSettle } from '../../../support/launch-app';
import { renderApp, updateApp } from '../../../support/render-app';
import { getHeading, pressButton } from '../../../support/screen-actions';

const ALWAYS_OPEN = Array(7).fill([['00:00', '24:00']]);
const NEVER_OPEN = Array(7).fill([]);
const HALL = {
  id: 'hall',
  name: 'Guild Hall',
  ...buildPosition(250, 0),
  openingHours: ALWAYS_OPEN,
};
const HOTEL = {
  id: 'hotel',
  name: 'Lantern Hotel',
  ...buildPosition(0, 500),
  openingHours: ALWAYS_OPEN,
};
const LIBRARY = {
  id: 'library',
  name: 'Library',
  ...buildPosition(40, 0),
  openingHours: NEVER_OPEN,
};
const ADDRESS = bundledTown.getPlaces().find(({ name }) => name === '3 Lönnrotinkatu');

async function openHelp({
  fix = buildFix(),
  safeSpaces = [LIBRARY, HOTEL, HALL],
  arrange = undefined,
  storedItems = undefined,
} = {}) {
  const app = await renderApp({
    isSignedIn: false,
    storedItems,
    arrange(services) {
      services.device.location.lastKnownFix = fix;
      services.safeSpaceDirectory.safeSpaces = safeSpaces;
      arrange?.(services);
    },
  });
  await pressButton('I need help now');
  return app;
}

describe('the position', () => {
  it('is given as an address with the town', async () => {
    await openHelp({ fix: buildFix(ADDRESS) });

    expect(
      getHeading('You are near 3 Lönnrotinkatu. Helsinki · say this if you call 112'),
    ).toBeOnTheScreen();
  });

  it('is shown after the user allows location', async () => {
    await openHelp({
      arrange: ({ device }) => (device.location.permissions.foreground = 'undetermined'),
    });

    await pressButton('Show where I am');

    expect(getHeading(/^You are near/)).toBeOnTheScreen();
  });

  it('is given with its time when it is stale', async () => {
    await openHelp({ fix: buildFix({ recordedAt: START_TIME - 5 * MINUTE_MS }) });

    expect(getHeading(/^At \d\d:\d\d you were near/)).toBeOnTheScreen();
  });

  it('is not shown when it is an hour old', async () => {
    await openHelp({ fix: buildFix({ recordedAt: START_TIME - HOUR_MS }) });

    expect(getHeading(/^Finding where you are/)).toBeOnTheScreen();
  });

  it('is given as coordinates far from the town', async () => {
    await openHelp({ fix: buildFix({ lat: 51.5072, lon: -0.1276 }) });

    expect(getHeading(/Outside our map of Helsinki\. 51\.5072, -0\.1276/)).toBeOnTheScreen();
  });

  it('is no longer watched after the screen closes', async () => {
    const { device } = await openHelp();

    await pressButton('Back');

    expect(device.location.isWatched).toBe(false);
  });
});

describe('calling and texting', () => {
  it('dials the town’s emergency number with location blocked', async () => {
    const { device } = await openHelp({
      arrange: ({ device }) => (device.location.permissions.foreground = 'blocked'),
    });

    await pressButton('Call 112');

    expect(device.messaging.dialledPhones).toEqual(['112']);
  });

  it('opens a text with the address and a map link', async () => {
    const { device } = await openHelp({ fix: buildFix(ADDRESS) });

    await pressButton('Text someone where I am');

    expect(device.messaging.composedTexts).toEqual([
      {
        phones: [],
        body: expect.stringMatching(/^I need help\. At .* near 3 Lönnrotinkatu, Helsinki\. https:/),
      },
    ]);
  });
});

describe('the safe space', () => {
  it('is the nearest that is open', async () => {
    await openHelp();

    expect(screen.getAllByText(/Guild Hall|Lantern Hotel|Library/)).toEqual([
      screen.getByText('Guild Hall'),
    ]);
  });

  it('is not offered when all are closed', async () => {
    await openHelp({ safeSpaces: [LIBRARY] });

    expect(screen.getByText('No safe space is known to be open')).toBeOnTheScreen();
  });

  it('is not labelled as the nearest from a coarse fix', async () => {
    await openHelp({ fix: buildFix({ accuracyM: 1_500 }) });

    expect(screen.getByText('Safe spaces open now')).toBeOnTheScreen();
  });

  it('comes from an earlier launch while the server does not respond', async () => {
    const earlier = await renderApp({
      isSignedIn: false,
      arrange: (services) => void (services.safeSpaceDirectory.safeSpaces = [HALL]),
    });
    screen.unmount();

    await openHelp({
      storedItems: earlier.device.storage.items,
      arrange: (services) => (services.safeSpaceDirectory.fetchSafeSpaces = neverSettle),
    });

    expect(screen.getByText('Guild Hall')).toBeOnTheScreen();
  });

  it('is offered after a failed request is retried', async () => {
    const { services } = await openHelp({ safeSpaces: null });
    services.safeSpaceDirectory.safeSpaces = [HALL];

    await pressButton('Try again');

    expect(screen.getByText('Guild Hall')).toBeOnTheScreen();
  });
});

describe('directions', () => {
  it('store nothing about the walk', async () => {
    const { device } = await openHelp();
    const earlierKeys = [...device.storage.items.keys()];

    await pressButton('Walk there');

    expect([...device.storage.items.keys()]).toEqual(earlierKeys);
  });

  it('reroute without the server', async () => {
    const { device, services, stores } = await openHelp();
    const planOnServer = jest.spyOn(services.routeProvider, 'planRoute');
    await pressButton('Walk there');
    const { routePolyline } = stores.walk.getState();

    for (let count = 1; count <= 15; count++) {
      await updateApp(() => device.location.emitPosition(buildPosition(-8 * count, 0)), 2_000);
    }

    expect(stores.walk.getState().routePolyline).not.toBe(routePolyline);
    expect(planOnServer).not.toHaveBeenCalled();
  });

  it('lead to the next safe space after theirs is deactivated', async () => {
    const { services, stores } = await openHelp();
    await pressButton('Walk there');
    await updateApp(() => (services.safeSpaceDirectory.safeSpaces = [HOTEL]), MINUTE_MS);

    await pressButton('Switch');

    expect(stores.walk.getState().walk.destination.label).toBe('Lantern Hotel');
  });
});
