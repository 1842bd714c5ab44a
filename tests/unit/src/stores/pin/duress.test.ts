import { NO_SOS_STATUS } from '@domain/sos/sos-status';

import { buildCheck, buildContactLink, buildSosSummary } from '../../../../support/builders';
import { advanceTime, type LaunchedApp } from '../../../../support/launch-app';
import {
  DURESS_PIN,
  enterPin,
  getPinState,
  launchPinApp,
  REAL_PIN,
  relaunchPinApp,
} from '../../../../support/pin-app';
import {
  emitEvents,
  getSosState,
  pressSos,
  reconnect,
  runSosAction,
  setConnected,
} from '../../../../support/sos-app';
import { buildDelivery } from '../../../../support/sos-builders';

const CONCEALED_EVENT = {
  isConcealed: true,
  duressAt: 1,
  lastTriggerId: 'duress-1',
  alertRound: 2,
};

/** Returns everything that a screen or a notification can show of the SOS. */
function getShownState(app: LaunchedApp) {
  const fields = Object.keys(NO_SOS_STATUS).filter((name) => name !== 'event');
  return {
    ...Object.fromEntries(fields.map((name) => [name, getSosState(app)[name]])),
    sharingContext: app.stores.sharing.getState().context,
    notificationIds: [...app.device.notifier.notifications.keys()],
  };
}

const listCallNames = ({ services }: LaunchedApp) =>
  services.functions.calls.map(({ name }) => name).filter((name) => /Sos|Check|Duress/.test(name));

async function endSosWith(pin: string, isConnected = true) {
  const app = await launchPinApp();
  await emitEvents(app, {});
  app.device.createId = () => 'duress-1';
  setConnected(app.services, isConnected);
  await enterPin(app, getPinState(app).endSos(), pin);
  return app;
}

describe('in place of the real PIN', () => {
  it.each([true, false])('shows the same when isConnected is %s', async (isConnected) => {
    const expected = getShownState(await endSosWith(REAL_PIN, isConnected));
    expect(getShownState(await endSosWith(DURESS_PIN, isConnected))).toEqual(expected);
  });

  it('shows the same once the listeners have reported', async () => {
    const real = await endSosWith(REAL_PIN);
    real.services.sos.deliveries.emit([buildDelivery(), buildDelivery({ kind: 'resolved' })]);
    await emitEvents(real, { state: 'resolved' });
    const expected = getShownState(real);

    const duress = await endSosWith(DURESS_PIN);
    duress.services.sos.deliveries.emit([
      buildDelivery({ alertRound: 2, state: 'viewed', seenAt: 1, acknowledgedAt: 1 }),
    ]);
    await emitEvents(duress, CONCEALED_EVENT);

    expect(expected.progress).toMatchObject([{ status: 'email_sent' }]);
    expect(getShownState(duress)).toEqual(expected);
  });

  it('is queued offline, across a relaunch, and opens no composer', async () => {
    const app = await relaunchPinApp(await endSosWith(DURESS_PIN, false), (services) =>
      setConnected(services, false),
    );
    await advanceTime(10_000);
    await reconnect(app);

    expect(listCallNames(app)).toEqual(['reportDuress']);
    expect(app.device.messaging.composedTexts).toEqual([]);
  });

  it('keeps tracking after an offline relaunch, and shows no SOS', async () => {
    const app = await relaunchPinApp(await endSosWith(DURESS_PIN), (services) =>
      setConnected(services, false),
    );

    expect(getSosState(app).phase).toBeNull();
    expect(app.device.location.backgroundIntervalMs).toBe(2_000);
  });

  it('persists after a later failed write of the SOS queue', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await endSosWith(DURESS_PIN, false);
    app.device.storage.isWriteFailing = true;
    app.device.createId = () => 'sos-2';
    await pressSos(app);

    expect(listCallNames(await relaunchPinApp(app))).toEqual(['reportDuress']);
  });
});

describe('while an SOS is concealed', () => {
  async function launchConcealed() {
    const app = await launchPinApp(({ device }) => device.appLifecycle.setForeground(false));
    await emitEvents(app, { id: 'concealed', ...CONCEALED_EVENT });
    return app;
  }

  it('shows no SOS and no notification, on any phone of the account', async () => {
    expect(getShownState(await launchConcealed())).toMatchObject({
      phase: null,
      isInProgress: false,
      notificationIds: [],
    });
  });

  it('shows no watcher whom only the SOS gives access', async () => {
    const app = await launchConcealed();
    const sos = buildSosSummary({ isDuress: true, isConcealed: true });
    app.services.contacts.contacts.emit([
      buildContactLink({ shareLocation: false, canWatch: true, sos }),
    ]);
    await advanceTime();

    expect(app.stores.contacts.getState().contacts).toMatchObject([{ canWatch: false, sos: null }]);
  });

  it('counts a new press down, and stays concealed when that is cancelled', async () => {
    const app = await launchConcealed();
    await pressSos(app, 2_000);
    expect(getSosState(app).phase).toBe('countdown');

    await runSosAction(app, 'cancel');

    expect(getSosState(app)).toMatchObject({ phase: 'cancelled', duressState: 'active' });
  });

  it('shows its end as unconfirmed until the server has resolved it', async () => {
    const app = await launchConcealed();
    setConnected(app.services, false);
    getSosState(app).endConcealedSos();
    await emitEvents(app, { id: 'concealed', ...CONCEALED_EVENT });
    expect(getSosState(app).phase).toBe('resolving');

    await reconnect(app);

    expect(getSosState(app)).toMatchObject({ phase: 'resolved', requiresTracking: false });
  });
});

it('sends a check’s confirm only after the duress report has arrived', async () => {
  const app = await launchPinApp(({ checks, functions }) => {
    checks.recentChecks.emit([buildCheck()]);
    functions.handlers.confirmCheck = () => ({ check: buildCheck({ state: 'confirmed' }) });
  });
  setConnected(app.services, false);
  await enterPin(app, getPinState(app).submitCheckCommand('confirm'), DURESS_PIN);
  expect(listCallNames(app)).toEqual(['reportDuress']);

  await reconnect(app);

  expect(listCallNames(app)).toEqual(['reportDuress', 'confirmCheck']);
  expect([app.stores.check.getState().outcome, getSosState(app).phase]).toEqual([
    'confirmed',
    null,
  ]);
});

it('authorises a change of contacts only after the duress report is acknowledged', async () => {
  const log: string[] = [];
  const app = await launchPinApp(({ checks }) => checks.recentChecks.emit([buildCheck()]));
  const { handlers } = app.services.functions;
  const respond = handlers.reportDuress;
  handlers.reportDuress = async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 1_000));
    log.push('acknowledged');
    return respond(request);
  };
  void getPinState(app)
    .authorize('contacts')
    .then(() => log.push('authorised'));
  await advanceTime();

  await getPinState(app).enterPin(DURESS_PIN);
  await advanceTime(1_000);

  expect(log).toEqual(['acknowledged', 'authorised']);
});

it('clears an unsent duress report at sign-out', async () => {
  const app = await endSosWith(DURESS_PIN, false);

  void app.stores.session.getState().signOut();
  await advanceTime(5_000);

  expect(getSosState(app).duressState).toBeNull();
});
