import { advanceTime, type LaunchedApp } from '../../../../support/launch-app';
import {
  emitEvents,
  getSosState,
  launchOffline,
  launchSosApp,
  launchWithActiveSos,
  listSosCalls,
  pressSos,
  reconnect,
} from '../../../../support/sos-app';
import { CHECK_EVENT, MUM } from '../../../../support/sos-builders';

describe('a practice', () => {
  async function startPractice(app: LaunchedApp) {
    getSosState(app).startPractice([MUM.id]);
    await advanceTime(5_000);
  }

  it('goes only to the picked contacts', async () => {
    const app = await launchSosApp();

    await startPractice(app);

    expect(app.services.functions.getRequests('activateSos')).toMatchObject([
      { practiceContactLinkIds: ['link-mum'] },
    ]);
  });

  it('sends no position, at the press or as pings', async () => {
    const app = await launchSosApp();
    await app.device.location.emitPosition({ lat: 60.17, lon: 24.94 });

    await startPractice(app);

    expect(app.services.functions.getRequests('activateSos')).toMatchObject([{ fix: null }]);
    expect(app.stores.sharing.getState().context).toBeNull();
  });

  it('does not open the composer automatically', async () => {
    const app = await launchOffline();

    await startPractice(app);

    expect(app.device.messaging.composedTexts).toEqual([]);
  });

  it('is replaced by a non-practice trigger', async () => {
    const app = await launchSosApp();
    await startPractice(app);

    await pressSos(app);

    expect(getSosState(app)).toMatchObject({
      phase: 'countdown',
      isInProgress: true,
      sos: { sosId: 'sos-2' },
    });
  });

  it('is cancelled by a non-practice trigger when it was never sent', async () => {
    const app = await launchOffline();
    await startPractice(app);
    await pressSos(app, 5_000);

    await reconnect(app);

    expect(listSosCalls(app)).toEqual(['cancelSos sos-1', 'activateSos sos-2']);
  });

  it('is replaced by an expired check', async () => {
    const app = await launchSosApp();
    await startPractice(app);

    await emitEvents(app, CHECK_EVENT);

    expect(getSosState(app)).toMatchObject({ isInProgress: true, sos: { sosId: 'check-sos' } });
  });

  it('never replaces a real SOS', async () => {
    const app = await launchWithActiveSos();

    await startPractice(app);
    await emitEvents(app, { id: 'sos-1' }, { id: 'practice', practiceContactLinkIds: [MUM.id] });

    expect(getSosState(app)).toMatchObject({ isInProgress: true, sos: { sosId: 'sos-1' } });
  });
});
