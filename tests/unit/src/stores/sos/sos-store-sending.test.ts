import { RefusalError } from '@domain/refusal';

import { buildFix } from '../../../../support/builders';
import { neverSettle } from '../../../../support/launch-app';
import {
  arrangeSosServer,
  emitEvents,
  getSosState,
  launchSosApp,
  listSosCalls,
  pressSos,
} from '../../../../support/sos-app';

afterEach(() => jest.restoreAllMocks());

describe('a press', () => {
  it('starts the countdown before anything has been awaited', async () => {
    const app = await launchSosApp();

    getSosState(app).press('button');

    expect(getSosState(app)).toMatchObject({ phase: 'countdown', isInProgress: true });
  });

  it('calls startSos at once with the cached fix', async () => {
    const app = await launchSosApp();
    await app.device.location.emitFixes([buildFix()]);

    await pressSos(app);

    expect(app.services.functions.getRequests('startSos')).toEqual([
      {
        sosId: 'sos-1',
        trigger: 'button',
        deviceId: 'phone-1',
        elapsedMs: 0,
        fix: buildFix(),
        practiceContactLinkIds: null,
      },
    ]);
  });

  it('is not activated before 5 s', async () => {
    const app = await launchSosApp();

    await pressSos(app, 4_999);

    expect(listSosCalls(app)).toEqual(['startSos sos-1']);
  });

  it('is active at 5 s with no fix when the position request never settles', async () => {
    const app = await launchSosApp({
      arrange(services) {
        arrangeSosServer(services);
        services.device.location.getLastKnownFix = neverSettle;
        services.device.location.watchFixes = neverSettle;
      },
    });

    await pressSos(app, 5_000);

    expect(app.services.functions.getRequests('activateSos')).toMatchObject([
      { elapsedMs: 5_000, fix: null },
    ]);
    expect(getSosState(app).phase).toBe('active');
  });

  it('is activated while startSos is still unacknowledged', async () => {
    const app = await launchSosApp();
    app.services.functions.handlers.startSos = neverSettle;

    await pressSos(app, 5_000);

    expect(getSosState(app).phase).toBe('active');
  });

  it('is active once the listener reports it, while activateSos is still unacknowledged', async () => {
    const app = await launchSosApp();
    app.services.functions.handlers.activateSos = neverSettle;
    await pressSos(app, 5_000);

    await emitEvents(app, { id: 'sos-1' });

    expect(getSosState(app).phase).toBe('active');
  });

  it('is sent before Auth has restored', async () => {
    const app = await launchSosApp({
      arrange(services) {
        arrangeSosServer(services);
        services.auth.subscribe = () => () => undefined;
      },
    });

    await pressSos(app, 5_000);

    expect(getSosState(app).phase).toBe('active');
  });

  it('is sent with no contacts', async () => {
    const app = await launchSosApp({ contacts: [] });

    await pressSos(app, 5_000);

    expect(getSosState(app).phase).toBe('active');
  });

  it('is sent when storage fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await launchSosApp();
    app.device.storage.isWriteFailing = true;

    await pressSos(app, 5_000);

    expect(getSosState(app).phase).toBe('active');
  });

  it('is activated by the background task while timers are stopped', async () => {
    const app = await launchSosApp();
    await pressSos(app);
    app.device.appLifecycle.setForeground(false);
    app.device.clock.advance(5_000);

    await app.device.location.emitFixes([buildFix()]);

    expect(getSosState(app).phase).toBe('active');
  });

  it('does not restart the countdown when repeated', async () => {
    const app = await launchSosApp();
    await pressSos(app, 3_000);

    await pressSos(app, 2_000);

    expect(listSosCalls(app)).toEqual(['startSos sos-1', 'activateSos sos-1']);
  });

  it('is shown as refused, and not retried, when the server refuses it', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await launchSosApp();
    app.services.functions.handlers.startSos = () => {
      throw new RefusalError('profile_missing', 'users/walker does not exist');
    };

    await pressSos(app, 30_000);

    expect(getSosState(app).phase).toBe('refused');
    expect(listSosCalls(app)).toEqual(['startSos sos-1']);
  });

  it('queues nothing while signed out', async () => {
    const app = await launchSosApp({ isSignedIn: false });

    await pressSos(app, 5_000);

    expect(listSosCalls(app)).toEqual([]);
  });
});
