import { bundledTown } from '../../../../../bundled-town';
import { buildFix, START_TIME } from '../../../../support/builders';
import { advanceTime, neverSettle } from '../../../../support/launch-app';
import {
  getSosState,
  launchOffline,
  launchSosApp,
  pressSos,
  reconnect,
} from '../../../../support/sos-app';
import { TOM } from '../../../../support/sos-builders';

afterEach(() => jest.restoreAllMocks());

describe('with no connection', () => {
  it('is unsent when the countdown ends', async () => {
    const app = await launchOffline();

    await pressSos(app, 5_000);

    expect(getSosState(app).phase).toBe('unsent');
  });

  it('is unconfirmed by its own timer when the activation gets no response', async () => {
    const app = await launchSosApp();
    app.services.functions.handlers.activateSos = neverSettle;

    await pressSos(app, 9_000);

    expect(getSosState(app).phase).toBe('unconfirmed');
  });

  it('activates with the elapsed time and the newest fix when the connection returns', async () => {
    const app = await launchOffline();
    await pressSos(app, 61_000);
    const fix = buildFix({ recordedAt: START_TIME + 61_000 });
    await app.device.location.emitFixes([fix]);

    await reconnect(app);

    expect(app.services.functions.getRequests('activateSos')).toMatchObject([
      { elapsedMs: 61_000, fix },
    ]);
  });

  it('composes the text without the street graph, which blocks the thread while it loads', async () => {
    const getStreetGraph = jest.spyOn(bundledTown, 'getStreetGraph');
    const app = await launchOffline();
    await app.device.location.emitFixes([buildFix()]);

    await pressSos(app, 5_000);

    expect(app.device.messaging.composedTexts).toHaveLength(1);
    expect(getStreetGraph).not.toHaveBeenCalled();
  });

  it('opens the composer once, with the address, the time and a map link', async () => {
    const description = { preposition: 'near', name: '12 Bridge Street' };
    jest.spyOn(bundledTown, 'describePosition').mockReturnValue(description);
    const app = await launchOffline();
    await app.device.location.emitFixes([buildFix({ lat: 60.17, lon: 24.94 })]);

    await pressSos(app, 60_000);

    expect(app.device.messaging.composedTexts).toEqual([
      {
        phones: ['07700 900123', '07700 900789'],
        body: "SOS from Alex. I need help. I'm near 12 Bridge Street (22:00). https://www.google.com/maps/search/?api=1&query=60.17000%2C24.94000",
      },
    ]);
  });

  it('says "Location unavailable" in the text when there is no fix', async () => {
    const app = await launchOffline();

    await pressSos(app, 5_000);

    expect(app.device.messaging.composedTexts[0]?.body).toBe(
      'SOS from Alex. I need help. Location unavailable (22:00).',
    );
  });

  it('opens no composer when no contact has a phone number', async () => {
    const app = await launchOffline({ contacts: [TOM] });

    await pressSos(app, 5_000);

    expect(app.device.messaging.composedTexts).toEqual([]);
  });

  it('opens the composer on return when the countdown ended in the background', async () => {
    const app = await launchOffline();
    await pressSos(app);
    app.device.appLifecycle.setForeground(false);
    await advanceTime(5_000);
    expect(app.device.messaging.composedTexts).toHaveLength(0);

    app.device.appLifecycle.setForeground(true);

    expect(app.device.messaging.composedTexts).toHaveLength(1);
  });

  it('is blocked by neither a pending Firestore write nor an open composer', async () => {
    const app = await launchOffline();
    app.services.locations.addPing = neverSettle;
    const openSmsComposer = jest
      .spyOn(app.device.messaging, 'openSmsComposer')
      .mockImplementation(neverSettle);
    await app.device.location.emitFixes([buildFix()]);
    await pressSos(app, 5_000);

    await reconnect(app);

    expect(openSmsComposer).toHaveBeenCalledTimes(1);
    expect(getSosState(app).phase).toBe('active');
  });

  it('stays unsent after the composer has responded', async () => {
    const app = await launchOffline();

    await pressSos(app, 20_000);

    expect(app.device.messaging.composedTexts).toHaveLength(1);
    expect(getSosState(app).phase).toBe('unsent');
  });
});
