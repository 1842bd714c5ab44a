import { advanceTime, type LaunchedApp, relaunchApp } from '../../../support/launch-app';
import {
  answerWith,
  arrangeSosServer,
  emitEvents,
  getSosState,
  launchOffline,
  launchSosApp,
  launchWithActiveSos,
  listSosCalls,
  pressSos,
  reconnect,
  setConnected,
} from '../../../support/sos-app';

async function runAction(app: LaunchedApp, name: 'cancel' | 'resolve' | 'dismiss' | 'alertAgain') {
  getSosState(app)[name]();
  await advanceTime();
}

describe('cancel', () => {
  it('ends the SOS without activating it', async () => {
    const app = await launchSosApp();
    await pressSos(app, 4_900);

    await runAction(app, 'cancel');
    await advanceTime(20_000);

    expect(listSosCalls(app)).toEqual(['startSos sos-1', 'cancelSos sos-1']);
    expect(getSosState(app)).toMatchObject({ phase: 'cancelled', isInProgress: false });
  });

  it('shows cancelling, and opens no composer, until the server answers', async () => {
    const app = await launchOffline();
    await pressSos(app, 2_000);

    await runAction(app, 'cancel');
    await advanceTime(60_000);

    expect(getSosState(app).phase).toBe('cancelling');
    expect(app.device.messaging.composedTexts).toEqual([]);
  });

  it('is the only call after a press and a cancel while offline', async () => {
    const app = await launchOffline();
    await pressSos(app, 2_000);
    await runAction(app, 'cancel');

    await reconnect(app);

    expect(listSosCalls(app)).toEqual(['cancelSos sos-1']);
  });

  it('stays cancelled when the answer to its start arrives later', async () => {
    const app = await launchSosApp();
    app.services.functions.handlers.startSos = (request) =>
      new Promise((resolve) => setTimeout(resolve, 2_000, answerWith('pending')(request)));
    await pressSos(app, 1_000);
    await runAction(app, 'cancel');

    await advanceTime(10_000);

    expect(getSosState(app).phase).toBe('cancelled');
  });

  it('leaves the SOS active when it arrives after activation', async () => {
    const app = await launchSosApp();
    app.services.functions.handlers.cancelSos = answerWith('active');
    await pressSos(app, 2_000);

    await runAction(app, 'cancel');

    expect(getSosState(app)).toMatchObject({
      phase: 'active',
      sos: { rejection: 'cancel_too_late' },
    });
  });

  it('reopens a dismissed screen when it proves too late', async () => {
    const app = await launchOffline();
    app.services.functions.handlers.cancelSos = answerWith('active');
    await pressSos(app, 2_000);
    await runAction(app, 'cancel');
    await runAction(app, 'dismiss');
    const { screenRequestCount } = getSosState(app);

    await reconnect(app);

    expect(getSosState(app)).toMatchObject({
      screenRequestCount: screenRequestCount + 1,
      sos: { isDismissed: false },
    });
  });

  it('does not block a new press while it is unacknowledged', async () => {
    const app = await launchOffline();
    await pressSos(app, 2_000);
    await runAction(app, 'cancel');
    await pressSos(app, 5_000);

    await reconnect(app);

    expect(listSosCalls(app)).toEqual(['cancelSos sos-1', 'activateSos sos-2']);
    expect(getSosState(app)).toMatchObject({ phase: 'active', sos: { sosId: 'sos-2' } });
  });
});

describe('resolve', () => {
  it('carries the last trigger that the walker saw', async () => {
    const app = await launchWithActiveSos();
    await emitEvents(app, { id: 'sos-1', lastTriggerId: 'check-1' });

    await runAction(app, 'resolve');

    expect(app.services.functions.getRequests('resolveSos')).toEqual([
      { sosId: 'sos-1', lastTriggerId: 'check-1' },
    ]);
    expect(getSosState(app)).toMatchObject({ phase: 'resolved', isInProgress: false });
  });

  it('is not shown as resolved while offline', async () => {
    const app = await launchWithActiveSos();
    setConnected(app.services, false);

    await runAction(app, 'resolve');

    expect(getSosState(app)).toMatchObject({ phase: 'resolving', isInProgress: true });
  });

  it('is sent after a relaunch', async () => {
    const firstLaunch = await launchWithActiveSos();
    setConnected(firstLaunch.services, false);
    await runAction(firstLaunch, 'resolve');

    const app = await relaunchApp(firstLaunch, { arrange: arrangeSosServer });

    expect(listSosCalls(app)).toContain('resolveSos sos-1');
    expect(getSosState(app).isInProgress).toBe(false);
  });

  it('replaces an SOS that was never sent', async () => {
    const app = await launchOffline();
    await pressSos(app, 10_000);
    await runAction(app, 'resolve');

    await reconnect(app);

    expect(listSosCalls(app)).toEqual(['resolveSos sos-1']);
  });

  it('leaves the SOS active when a newer trigger joined meanwhile', async () => {
    const app = await launchWithActiveSos();
    app.services.functions.handlers.resolveSos = ({ sosId }) => ({
      sosId,
      state: 'active',
      lastTriggerId: 'check-1',
    });

    await runAction(app, 'resolve');
    await advanceTime(10_000);

    expect(getSosState(app)).toMatchObject({
      phase: 'active',
      sos: { rejection: 'newer_trigger' },
    });
    expect(listSosCalls(app)).toEqual(['resolveSos sos-1']);
  });

  it('withdraws a repeat alert that was never sent', async () => {
    const app = await launchWithActiveSos();
    setConnected(app.services, false);
    await runAction(app, 'alertAgain');
    await runAction(app, 'resolve');

    await reconnect(app);

    expect(listSosCalls(app)).toEqual(['cancelSos sos-2', 'resolveSos sos-1']);
  });

  it("is repeated when the newer trigger was the walker's own repeat alert", async () => {
    const app = await launchWithActiveSos();
    app.services.functions.handlers.resolveSos = ({ sosId, lastTriggerId }) => ({
      sosId,
      state: lastTriggerId === 'sos-2' ? 'resolved' : 'active',
      lastTriggerId: 'sos-2',
    });
    setConnected(app.services, false);
    await runAction(app, 'alertAgain');
    await runAction(app, 'resolve');

    await reconnect(app);

    expect(getSosState(app).phase).toBe('resolved');
  });

  it('is not sent while a newer press is unacknowledged', async () => {
    const app = await launchWithActiveSos();
    app.services.functions.handlers.activateSos = () => new Promise(() => undefined);
    setConnected(app.services, false);
    await runAction(app, 'resolve');
    await pressSos(app, 5_000);

    await reconnect(app);

    expect(listSosCalls(app)).toEqual(['activateSos sos-2']);
  });

  it('is not undone by a snapshot that lags behind it', async () => {
    const app = await launchWithActiveSos();
    await runAction(app, 'resolve');
    await runAction(app, 'dismiss');

    await emitEvents(app, { id: 'sos-1', state: 'active' });

    expect(getSosState(app).sos).toBeNull();
  });

  it('does not let its still active event interrupt a new countdown', async () => {
    const app = await launchWithActiveSos();
    setConnected(app.services, false);
    await runAction(app, 'resolve');
    await pressSos(app);

    await emitEvents(app, { id: 'sos-1', state: 'active' });

    expect(getSosState(app)).toMatchObject({ phase: 'countdown', sos: { sosId: 'sos-2' } });
  });
});

describe('dismiss', () => {
  it('does nothing to an active SOS', async () => {
    const app = await launchWithActiveSos();

    await runAction(app, 'dismiss');

    expect(getSosState(app)).toMatchObject({ phase: 'active', sos: { isDismissed: false } });
  });

  it('forgets the SOS once its unacknowledged resolve gets through', async () => {
    const app = await launchWithActiveSos();
    setConnected(app.services, false);
    await runAction(app, 'resolve');
    await runAction(app, 'dismiss');

    await reconnect(app);

    expect(getSosState(app)).toMatchObject({ sos: null, isInProgress: false });
  });
});

it('drops queued commands at sign-out', async () => {
  const app = await launchOffline();
  await pressSos(app, 5_000);
  await app.stores.session.getState().signOut();

  await reconnect(app);

  expect(listSosCalls(app)).toEqual([]);
});
