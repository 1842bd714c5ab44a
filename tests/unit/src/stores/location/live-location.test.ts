import { RefusalError } from '@domain/refusal';

import { buildContactLink, buildPosition, START_TIME } from '../../../../support/builders';
import {
  advanceTime,
  launchApp,
  type LaunchedApp,
  relaunchApp,
} from '../../../../support/launch-app';
import { pressSos } from '../../../../support/sos-app';

const watcher = buildContactLink({ shareLocation: true, canWatch: true });

async function moveTo({ device }: LaunchedApp, eastM: number) {
  void device.location.emitPosition(buildPosition(eastM));
  await advanceTime(1_000);
}

async function launchSharingApp() {
  const app = await launchApp({ contacts: [watcher] });
  await moveTo(app, 0);
  return app;
}

async function blockLocation({ device, stores }: LaunchedApp) {
  device.location.permissions.foreground = 'blocked';
  await stores.permissions.getState().refresh();
  await advanceTime();
}

function setOnline({ device, services }: LaunchedApp, isOnline: boolean) {
  services.locations.isOffline = !isOnline;
  device.network.setOnline(isOnline);
  return advanceTime();
}

it('carries the battery level', async () => {
  const app = await launchApp({ contacts: [watcher] });
  app.device.battery.level = 0.34;

  await moveTo(app, 0);

  expect(app.services.locations.ownLiveLocation).toMatchObject({ batteryLevel: 0.34 });
});

it('is deleted 15 s after the last watcher is switched off', async () => {
  const app = await launchSharingApp();

  app.services.contacts.contacts.emit([buildContactLink()]);
  await advanceTime(15_000);

  expect(app.services.locations.ownLiveLocation).toBeNull();
});

it('is written at once when sharing is switched off and on', async () => {
  const app = await launchSharingApp();
  app.services.contacts.contacts.emit([buildContactLink()]);
  app.services.locations.ownLiveLocation = null;

  app.services.contacts.contacts.emit([watcher]);
  await advanceTime();

  expect(app.services.locations.ownLiveLocation).toMatchObject(buildPosition(0));
});

describe('offline', () => {
  it('is not confirmed', async () => {
    const app = await launchApp({ contacts: [watcher] });
    await setOnline(app, false);

    await moveTo(app, 0);

    expect(app.stores.sharing.getState().confirmedFixAt).toBeNull();
  });

  it('gets the current position, and no older one, as soon as the network returns', async () => {
    const app = await launchSharingApp();
    await setOnline(app, false);
    for (const eastM of [30, 60, 90, 95]) await moveTo(app, eastM);
    const setLiveLocation = jest.spyOn(app.services.locations, 'setLiveLocation');

    await setOnline(app, true);

    expect(setLiveLocation.mock.calls.map(([, location]) => location)).toMatchObject([
      buildPosition(95),
    ]);
  });

  it('is written within 5 s of a recovery that the phone does not announce', async () => {
    const app = await launchSharingApp();
    app.services.locations.isOffline = true;
    await moveTo(app, 30);

    app.services.locations.isOffline = false;
    for (const eastM of [31, 32, 33, 34, 35]) await moveTo(app, eastM);

    expect(app.services.locations.ownLiveLocation).toMatchObject(buildPosition(35));
  });

  it("ends Firestore's backoff when the network returns", async () => {
    const app = await launchSharingApp();
    await setOnline(app, false);

    await setOnline(app, true);

    expect(app.services.reconnectFirestore).toHaveBeenCalledTimes(1);
  });
});

describe('when location is blocked', () => {
  it('is deleted at once', async () => {
    const app = await launchSharingApp();

    await blockLocation(app);

    expect(app.services.locations.ownLiveLocation).toBeNull();
  });

  it('is deleted at launch, because the system ends the app at a revocation', async () => {
    const app = await launchSharingApp();

    const { services } = await relaunchApp(app, {
      arrange({ device, locations }) {
        device.location.permissions.foreground = 'blocked';
        locations.ownLiveLocation = app.services.locations.ownLiveLocation;
      },
    });

    expect(services.locations.ownLiveLocation).toBeNull();
  });

  it('is deleted when the network returns', async () => {
    const app = await launchSharingApp();
    await setOnline(app, false);
    await blockLocation(app);

    await setOnline(app, true);

    expect(app.services.locations.ownLiveLocation).toBeNull();
  });

  it('is kept during an SOS', async () => {
    const app = await launchSharingApp();
    await pressSos(app);

    await blockLocation(app);

    expect(app.services.locations.ownLiveLocation).toMatchObject(buildPosition(0));
  });
});

describe('a write that settles after a newer one', () => {
  async function launchWithPendingWrite() {
    const app = await launchSharingApp();
    const write = { resolve: undefined, reject: undefined };
    jest
      .spyOn(app.services.locations, 'setLiveLocation')
      .mockReturnValueOnce(
        new Promise((resolve, reject) => Object.assign(write, { resolve, reject })),
      );
    await moveTo(app, 30);
    return { app, write };
  }

  it.each([
    ['completion', (write) => write.resolve()],
    ['refusal', (write) => write.reject(new RefusalError('permission_denied', 'It is older'))],
  ])("keeps the newer write's retry after its %s", async (_outcome, settleWrite) => {
    const { app, write } = await launchWithPendingWrite();
    app.services.locations.isOffline = true;
    await moveTo(app, 60);
    app.services.locations.isOffline = false;

    settleWrite(write);
    await advanceTime(5_000);
    await moveTo(app, 60);

    expect(app.services.locations.ownLiveLocation).toMatchObject(buildPosition(60));
  });

  it('does not move the confirmed time back', async () => {
    const { app, write } = await launchWithPendingWrite();
    await moveTo(app, 60);

    write.resolve();
    await advanceTime();

    expect(app.stores.sharing.getState().confirmedFixAt).toBe(START_TIME + 2_000);
  });
});
