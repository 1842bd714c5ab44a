import {
  buildContactLink,
  buildPosition,
  buildUser,
  START_TIME,
} from '../../../../support/builders';
import { advanceTime, launchApp, type LaunchedApp } from '../../../../support/launch-app';
import { emitEvents, pressSos } from '../../../../support/sos-app';

const watcher = buildContactLink({ shareLocation: true, canWatch: true });

/** Emits one fix a second for `durationS`, moving east at `speedMPerS`. */
async function emitFixes({ device }: LaunchedApp, durationS: number, speedMPerS = 0) {
  for (let second = 0; second <= durationS; second += 1) {
    await device.location.emitPosition(buildPosition(second * speedMPerS));
    await advanceTime(1_000);
  }
}

function getPingSeconds({ services }: LaunchedApp) {
  return services.locations.pings.map((ping) => (ping.recordedAt - START_TIME) / 1_000);
}

describe('pings', () => {
  it('sends none when nothing requires tracking', async () => {
    const app = await launchApp({ contacts: [buildContactLink()] });

    await emitFixes(app, 40);

    expect(app.services.locations.pings).toEqual([]);
  });

  it('sends one every 30 s while standing still', async () => {
    const app = await launchApp({ contacts: [watcher] });

    await emitFixes(app, 70);

    expect(getPingSeconds(app)).toEqual([0, 30, 60]);
  });

  it('sends one after each 25 m while walking', async () => {
    const app = await launchApp({ contacts: [watcher] });

    await emitFixes(app, 40, 1.4);

    expect(getPingSeconds(app)).toEqual([0, 18, 36]);
  });

  it('sends one every 10 s during an SOS', async () => {
    const app = await launchApp({ contacts: [] });
    app.stores.sos.getState().press('button');

    await emitFixes(app, 25);

    expect(getPingSeconds(app)).toEqual([0, 10, 20]);
  });

  it('continues from the background task', async () => {
    const app = await launchApp({ contacts: [watcher] });
    app.device.appLifecycle.setForeground(false);
    await advanceTime();

    await emitFixes(app, 35);

    expect(getPingSeconds(app)).toEqual([0, 30]);
  });

  it('pauses in the background without background permission', async () => {
    const app = await launchApp({
      contacts: [watcher],
      arrange: ({ device }) => void (device.location.permissions.background = 'denied'),
    });
    app.device.appLifecycle.setForeground(false);
    await advanceTime();

    await emitFixes(app, 35);

    expect(app.services.locations.pings).toEqual([]);
  });

  it('continues in the background during an SOS without background permission', async () => {
    const app = await launchApp({
      contacts: [],
      arrange: ({ device }) => void (device.location.permissions.background = 'denied'),
    });
    await pressSos(app);
    app.device.appLifecycle.setForeground(false);

    await emitFixes(app, 15);

    expect(app.services.locations.pings).toHaveLength(2);
  });

  it('stamps a ping with server time when the phone clock is wrong', async () => {
    const app = await launchApp({
      contacts: [watcher],
      arrange({ device, functions }) {
        device.clock.advance(3_600_000);
        functions.handlers.getServerTime = () => ({ serverTime: Date.now() });
      },
    });

    await emitFixes(app, 0);

    expect(getPingSeconds(app)).toEqual([0]);
  });

  it('sends one at once when the clock is corrected after a ping dated in the future', async () => {
    const app = await launchApp({
      contacts: [watcher],
      arrange: ({ device }) => device.clock.advance(3_600_000),
    });
    await emitFixes(app, 0);
    app.services.functions.handlers.getServerTime = () => ({ serverTime: Date.now() });
    await app.services.serverClock.synchronize(0);

    await emitFixes(app, 0);

    expect(getPingSeconds(app)).toEqual([3_600, 1]);
  });
});

describe('with two phones', () => {
  const tabletUser = buildUser({ locationDeviceId: 'tablet' });

  it('claims publishing once when no phone publishes', async () => {
    const app = await launchApp({ contacts: [watcher] });

    await emitFixes(app, 40);

    expect(app.services.functions.getRequests('claimLocationDevice')).toEqual([
      { deviceId: 'phone-1', reason: 'app_opened' },
    ]);
  });

  it('claims publishing from an earlier installation', async () => {
    const app = await launchApp({ user: tabletUser });

    expect(app.services.functions.getRequests('claimLocationDevice')).toHaveLength(1);
  });

  it('makes no claim without the location permission', async () => {
    const app = await launchApp({
      user: tabletUser,
      arrange: ({ device }) => void (device.location.permissions.foreground = 'blocked'),
    });

    expect(app.services.functions.getRequests('claimLocationDevice')).toEqual([]);
  });

  it('claims again when the app is next opened', async () => {
    const app = await launchApp({ user: tabletUser });

    app.device.appLifecycle.setForeground(false);
    app.device.appLifecycle.setForeground(true);

    expect(app.services.functions.getRequests('claimLocationDevice')).toHaveLength(2);
  });

  it('makes no claim from the background', async () => {
    const app = await launchApp({ user: buildUser({ locationDeviceId: 'phone-1' }) });
    app.device.appLifecycle.setForeground(false);

    app.services.users.user.emit(tabletUser);
    await advanceTime();

    expect(app.services.functions.getRequests('claimLocationDevice')).toEqual([]);
  });

  it('sends no ping during an SOS that the other phone publishes', async () => {
    const app = await launchApp({ user: tabletUser, contacts: [watcher] });
    await emitEvents(app, { id: 'sos-1' });

    await emitFixes(app, 20);

    expect(app.services.locations.pings).toEqual([]);
  });

  it('sends pings once the server names this phone', async () => {
    const app = await launchApp({ user: tabletUser, contacts: [watcher] });

    app.services.users.user.emit(buildUser({ locationDeviceId: 'phone-1' }));
    await emitFixes(app, 0);

    expect(app.services.locations.ownLiveLocation).toMatchObject({ deviceId: 'phone-1' });
  });

  it('starts the background task at the SOS press, before the server names this phone', async () => {
    const app = await launchApp({ user: tabletUser, contacts: [watcher] });

    await pressSos(app);

    expect(app.device.location.isBackgroundRunning).toBe(true);
  });

  it('does not delete the live location after the other phone has claimed publishing', async () => {
    const app = await launchApp({ contacts: [watcher] });
    await emitFixes(app, 0);

    app.services.users.user.emit(tabletUser);
    await emitFixes(app, 16);

    expect(app.services.locations.ownLiveLocation).not.toBeNull();
  });

  it("does not delete the other phone's live location at sign-out", async () => {
    const app = await launchApp({ user: tabletUser });
    const deleteLiveLocation = jest.spyOn(app.services.locations, 'deleteLiveLocation');

    await app.stores.session.getState().signOut();

    expect(deleteLiveLocation).not.toHaveBeenCalled();
  });
});

describe('the background task', () => {
  it('starts when sharing is switched on', async () => {
    const app = await launchApp({ contacts: [] });

    app.services.contacts.contacts.emit([watcher]);
    await advanceTime();

    expect(app.device.location.isBackgroundRunning).toBe(true);
  });

  it('waits for the foreground before it starts', async () => {
    const app = await launchApp({ contacts: [] });
    app.device.appLifecycle.setForeground(false);

    app.services.contacts.contacts.emit([watcher]);
    await advanceTime();

    expect(app.device.location.isBackgroundRunning).toBe(false);
  });

  it('keeps running through a short interval in which nothing requires tracking', async () => {
    const app = await launchApp({ contacts: [watcher] });
    app.device.appLifecycle.setForeground(false);

    app.services.contacts.contacts.emit([]);
    await emitFixes(app, 3);

    expect(app.device.location.isBackgroundRunning).toBe(true);
  });

  it('stops once nothing requires tracking', async () => {
    const app = await launchApp({ contacts: [watcher] });

    app.services.contacts.contacts.emit([]);
    await emitFixes(app, 16);

    expect(app.device.location.isBackgroundRunning).toBe(false);
  });

  it('stops after 15 s without a further fix', async () => {
    const app = await launchApp({ contacts: [watcher] });

    app.services.contacts.contacts.emit([]);
    await advanceTime(15_000);

    expect(app.device.location.isBackgroundRunning).toBe(false);
  });

  it('changes from the sharing interval to the SOS interval at the press', async () => {
    const app = await launchApp({ contacts: [watcher] });
    const sharingIntervalMs = app.device.location.backgroundIntervalMs;

    await pressSos(app);

    expect([sharingIntervalMs, app.device.location.backgroundIntervalMs]).toEqual([10_000, 2_000]);
  });

  it('stops at sign-out', async () => {
    const app = await launchApp({ contacts: [watcher] });

    await app.stores.session.getState().signOut();
    await advanceTime();

    expect(app.device.location.isBackgroundRunning).toBe(false);
  });
});
