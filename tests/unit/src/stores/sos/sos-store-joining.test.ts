import { ConnectionError } from '@/utils/connection-error';

import { advanceTime } from '../../../../support/launch-app';
import {
  emitEvents,
  getSosState,
  launchOffline,
  launchOfflineWithActiveSos,
  launchSosApp,
  launchWithActiveSos,
  listSosCalls,
  pressSos,
  reconnect,
  runSosAction,
} from '../../../../support/sos-app';
import { buildDelivery, buildSosEvent, CHECK_EVENT } from '../../../../support/sos-builders';

describe('an SOS that the server or another phone started', () => {
  it('opens the screen as active', async () => {
    const app = await launchSosApp();

    await emitEvents(app, CHECK_EVENT);

    expect(getSosState(app)).toMatchObject({
      phase: 'active',
      isInProgress: true,
      screenRequestCount: 1,
    });
  });

  it('opens the screen when the app is launched later', async () => {
    const app = await launchSosApp({
      arrange: (services) => services.sos.events.emit([buildSosEvent(CHECK_EVENT)]),
    });

    expect(getSosState(app)).toMatchObject({ phase: 'active', screenRequestCount: 1 });
  });

  it('does not open the screen again at each snapshot', async () => {
    const app = await launchSosApp();
    await emitEvents(app, CHECK_EVENT);

    await emitEvents(app, { ...CHECK_EVENT, lastLat: 60 });

    expect(getSosState(app).screenRequestCount).toBe(1);
  });

  it('notifies the walker silently in the background', async () => {
    const app = await launchSosApp();
    app.device.appLifecycle.setForeground(false);

    await emitEvents(app, CHECK_EVENT);

    expect([...app.device.notifier.notifications.values()]).toMatchObject([
      { title: 'Your SOS is active', path: 'sos', isSilent: true },
    ]);
  });

  it('removes the notification when the SOS ends', async () => {
    const app = await launchSosApp();
    app.device.appLifecycle.setForeground(false);
    await emitEvents(app, CHECK_EVENT);

    await emitEvents(app, { ...CHECK_EVENT, state: 'resolved' });

    expect(app.device.notifier.notifications.size).toBe(0);
  });

  it('is still received after the subscription has failed', async () => {
    const app = await launchSosApp();
    app.services.sos.events.fail(new ConnectionError('listener ended'));
    await emitEvents(app, CHECK_EVENT);

    await advanceTime(5_000);

    expect(getSosState(app).phase).toBe('active');
  });

  it('is ignored once it has ended', async () => {
    const app = await launchSosApp();

    await emitEvents(app, { ...CHECK_EVENT, state: 'resolved' });

    expect(getSosState(app).sos).toBeNull();
  });

  it('is not ended by the cancel of an unrelated press', async () => {
    const app = await launchOffline();
    await pressSos(app, 1_000);
    await runSosAction(app, 'cancel');
    await emitEvents(app, CHECK_EVENT);

    await reconnect(app);

    expect(getSosState(app)).toMatchObject({ phase: 'active', sos: { sosId: 'check-sos' } });
  });
});

describe('joining', () => {
  it('is active at once when a check expires during the countdown', async () => {
    const app = await launchSosApp();
    await pressSos(app, 1_000);

    await emitEvents(app, { id: 'sos-1', lastTriggerId: 'check-1' });

    expect(getSosState(app).phase).toBe('active');
  });

  it('follows the event that the press joined', async () => {
    const app = await launchSosApp();
    const delivery = buildDelivery({ sosId: 'earlier' });
    app.services.sos.deliveries.emit([delivery]);
    app.services.functions.handlers.startSos = ({ sosId }) => ({
      sosId: 'earlier',
      state: 'active',
      lastTriggerId: sosId,
    });

    await pressSos(app);

    expect(getSosState(app)).toMatchObject({
      phase: 'active',
      sos: { sosId: 'earlier' },
      deliveries: [delivery],
    });
  });

  it('still sends an unsent press after receiving another active event', async () => {
    const app = await launchOffline();
    await pressSos(app, 1_000);
    await emitEvents(app, CHECK_EVENT);

    await reconnect(app);

    expect(listSosCalls(app)).toEqual(['activateSos sos-1']);
  });

  it('alerts again with no countdown when the phrase is heard during an SOS', async () => {
    const app = await launchWithActiveSos();

    getSosState(app).press('voice');
    await advanceTime();

    expect(app.services.functions.getRequests('activateSos')).toMatchObject([
      { sosId: 'sos-2', trigger: 'voice' },
    ]);
  });

  it('only opens the screen when the button is pressed during an SOS', async () => {
    const app = await launchWithActiveSos();
    const { screenRequestCount } = getSosState(app);

    await pressSos(app);

    expect(getSosState(app).screenRequestCount).toBe(screenRequestCount + 1);
    expect(listSosCalls(app)).toEqual([]);
  });

  it('shows an end on another phone', async () => {
    const app = await launchWithActiveSos();

    await emitEvents(app, { id: 'sos-1', state: 'resolved' });

    expect(getSosState(app)).toMatchObject({ phase: 'resolved', isInProgress: false });
  });

  it('keeps an unsent repeat alert when another phone ends the SOS', async () => {
    const app = await launchOfflineWithActiveSos();
    await runSosAction(app, 'alertAgain');
    await emitEvents(app, { id: 'sos-1', state: 'resolved' });
    await advanceTime(5_000);

    await reconnect(app);

    expect(getSosState(app)).toMatchObject({ phase: 'active', sos: { sosId: 'sos-2' } });
  });
});
