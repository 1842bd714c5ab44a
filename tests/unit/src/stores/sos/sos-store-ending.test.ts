import { advanceTime, relaunchApp } from '../../../../support/launch-app';
import {
  arrangeSosServer,
  emitEvents,
  getSosState,
  launchOffline,
  launchOfflineWithActiveSos,
  launchWithActiveSos,
  listSosCalls,
  pressSos,
  reconnect,
  runSosAction,
  setConnected,
} from '../../../../support/sos-app';

describe('resolve', () => {
  it('carries the last trigger that the walker saw', async () => {
    const app = await launchWithActiveSos();
    await emitEvents(app, { id: 'sos-1', lastTriggerId: 'check-1' });

    await runSosAction(app, 'resolve');

    expect(app.services.functions.getRequests('resolveSos')).toEqual([
      { sosId: 'sos-1', lastTriggerId: 'check-1' },
    ]);
    expect(getSosState(app)).toMatchObject({ phase: 'resolved', isInProgress: false });
  });

  it('is not shown as resolved while offline', async () => {
    const app = await launchOfflineWithActiveSos();

    await runSosAction(app, 'resolve');

    expect(getSosState(app)).toMatchObject({ phase: 'resolving', isInProgress: true });
  });

  it('is sent after a relaunch', async () => {
    const firstLaunch = await launchOfflineWithActiveSos();
    await runSosAction(firstLaunch, 'resolve');

    const app = await relaunchApp(firstLaunch, { arrange: arrangeSosServer });

    expect(listSosCalls(app)).toContain('resolveSos sos-1');
    expect(getSosState(app).isInProgress).toBe(false);
  });

  it('replaces an SOS that was never sent', async () => {
    const app = await launchOffline();
    await pressSos(app, 10_000);
    await runSosAction(app, 'resolve');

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

    await runSosAction(app, 'resolve');
    await advanceTime(10_000);

    expect(getSosState(app)).toMatchObject({
      phase: 'active',
      sos: { rejection: 'newer_trigger' },
    });
    expect(listSosCalls(app)).toEqual(['resolveSos sos-1']);
  });

  it('cancels a repeat alert that was never sent', async () => {
    const app = await launchWithActiveSos();
    setConnected(app.services, false);
    await runSosAction(app, 'alertAgain');
    await runSosAction(app, 'resolve');

    await reconnect(app);

    expect(listSosCalls(app)).toEqual(['cancelSos sos-2', 'resolveSos sos-1']);
  });

  it("is repeated when the newer trigger was the walker's own repeat alert", async () => {
    const app = await launchOfflineWithActiveSos();
    app.services.functions.handlers.resolveSos = ({ sosId, lastTriggerId }) => ({
      sosId,
      state: lastTriggerId === 'sos-2' ? 'resolved' : 'active',
      lastTriggerId: 'sos-2',
    });
    await runSosAction(app, 'alertAgain');
    await runSosAction(app, 'resolve');

    await reconnect(app);

    expect(getSosState(app).phase).toBe('resolved');
  });

  it('is not sent while a newer press is unacknowledged', async () => {
    const app = await launchOfflineWithActiveSos();
    app.services.functions.handlers.activateSos = () => new Promise(() => undefined);
    await runSosAction(app, 'resolve');
    await pressSos(app, 5_000);

    await reconnect(app);

    expect(listSosCalls(app)).toEqual(['activateSos sos-2']);
  });

  it('is not undone by a stale snapshot', async () => {
    const app = await launchWithActiveSos();
    await runSosAction(app, 'resolve');
    await runSosAction(app, 'dismiss');

    await emitEvents(app, { id: 'sos-1', state: 'active' });

    expect(getSosState(app).sos).toBeNull();
  });

  it('does not let its still active event interrupt a new countdown', async () => {
    const app = await launchOfflineWithActiveSos();
    await runSosAction(app, 'resolve');
    await pressSos(app);

    await emitEvents(app, { id: 'sos-1', state: 'active' });

    expect(getSosState(app)).toMatchObject({ phase: 'countdown', sos: { sosId: 'sos-2' } });
  });
});

describe('dismiss', () => {
  it('does nothing to an active SOS', async () => {
    const app = await launchWithActiveSos();

    await runSosAction(app, 'dismiss');

    expect(getSosState(app)).toMatchObject({ phase: 'active', sos: { isDismissed: false } });
  });

  it('clears the SOS when resolveSos is acknowledged', async () => {
    const app = await launchOfflineWithActiveSos();
    await runSosAction(app, 'resolve');
    await runSosAction(app, 'dismiss');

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
