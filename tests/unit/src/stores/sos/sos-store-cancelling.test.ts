import { advanceTime } from '../../../../support/launch-app';
import {
  respondWith,
  getSosState,
  launchOffline,
  launchSosApp,
  listSosCalls,
  pressSos,
  reconnect,
  runSosAction,
} from '../../../../support/sos-app';

describe('cancel', () => {
  it('ends the SOS without activating it', async () => {
    const app = await launchSosApp();
    await pressSos(app, 4_900);

    await runSosAction(app, 'cancel');
    await advanceTime(20_000);

    expect(listSosCalls(app)).toEqual(['startSos sos-1', 'cancelSos sos-1']);
    expect(getSosState(app)).toMatchObject({ phase: 'cancelled', isInProgress: false });
  });

  it('shows cancelling, and opens no composer, until the server responds', async () => {
    const app = await launchOffline();
    await pressSos(app, 2_000);

    await runSosAction(app, 'cancel');
    await advanceTime(60_000);

    expect(getSosState(app).phase).toBe('cancelling');
    expect(app.device.messaging.composedTexts).toEqual([]);
  });

  it('is the only call after a press and a cancel while offline', async () => {
    const app = await launchOffline();
    await pressSos(app, 2_000);
    await runSosAction(app, 'cancel');

    await reconnect(app);

    expect(listSosCalls(app)).toEqual(['cancelSos sos-1']);
  });

  it('stays cancelled when the response to its start arrives later', async () => {
    const app = await launchSosApp();
    app.services.functions.handlers.startSos = (request) =>
      new Promise((resolve) => setTimeout(resolve, 2_000, respondWith('pending')(request)));
    await pressSos(app, 1_000);
    await runSosAction(app, 'cancel');

    await advanceTime(10_000);

    expect(getSosState(app).phase).toBe('cancelled');
  });

  it('leaves the SOS active when it arrives after activation', async () => {
    const app = await launchSosApp();
    app.services.functions.handlers.cancelSos = respondWith('active');
    await pressSos(app, 2_000);

    await runSosAction(app, 'cancel');

    expect(getSosState(app)).toMatchObject({
      phase: 'active',
      sos: { rejection: 'cancel_too_late' },
    });
  });

  it('reopens a dismissed screen when the server has already activated the SOS', async () => {
    const app = await launchOffline();
    app.services.functions.handlers.cancelSos = respondWith('active');
    await pressSos(app, 2_000);
    await runSosAction(app, 'cancel');
    await runSosAction(app, 'dismiss');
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
    await runSosAction(app, 'cancel');
    await pressSos(app, 5_000);

    await reconnect(app);

    expect(listSosCalls(app)).toEqual(['cancelSos sos-1', 'activateSos sos-2']);
    expect(getSosState(app)).toMatchObject({ phase: 'active', sos: { sosId: 'sos-2' } });
  });
});
