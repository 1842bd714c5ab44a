import { RefusalError } from '@domain/refusal';

import { buildCheck, buildPosition, START_TIME } from '../../../support/builders';
import { advanceTime, launchApp, type LaunchedApp, relaunchApp } from '../../../support/launch-app';

const MINUTE_MS = 60_000;
const check = buildCheck();
const startRequest = { deadline: { durationMin: 30 }, note: null, isArrivalCheck: false };

function launchWithCheck(runningCheck = check, arrange = (_services) => undefined) {
  return launchApp({
    contacts: [],
    arrange(services) {
      services.checks.recentChecks.emit([runningCheck]);
      arrange(services);
    },
  });
}

const getState = ({ stores }: LaunchedApp) => stores.check.getState();
const getReminder = ({ device }: LaunchedApp) =>
  device.notifier.notifications.get('check-reminder');

async function answerCheck(app: LaunchedApp, action) {
  getState(app).answer(action);
  await advanceTime();
}

describe('starting a check', () => {
  it('is not running until the server holds it', async () => {
    const app = await launchApp();
    app.services.functions.handlers.startCheck = () => new Promise(() => undefined);

    void getState(app).start(startRequest);
    await advanceTime(1_000);

    expect(getState(app).runningCheck).toBeNull();
  });

  it('runs once the server has answered', async () => {
    const app = await launchApp();
    app.services.functions.handlers.startCheck = ({ checkId }) => ({
      check: buildCheck({ id: checkId }),
    });

    await getState(app).start(startRequest);

    expect(getState(app).phase).toBe('running');
  });

  it('reports that another check was already running', async () => {
    const app = await launchApp();
    app.services.functions.handlers.startCheck = () => ({ check });

    expect(await getState(app).start(startRequest)).toBe(false);
  });

  it('withdraws a start that got no answer, in case it arrived', async () => {
    const app = await launchApp();

    await getState(app)
      .start(startRequest)
      .catch(() => undefined);
    await advanceTime();

    const [{ checkId }] = app.services.functions.getRequests('startCheck');
    expect(app.services.functions.getRequests('cancelCheck')).toEqual([{ checkId }]);
  });

  it('does not withdraw a start that was refused', async () => {
    const app = await launchApp();
    app.services.functions.handlers.startCheck = () =>
      Promise.reject(new RefusalError('check_time_in_past', 'dueAt has passed'));

    await getState(app)
      .start(startRequest)
      .catch(() => undefined);
    await advanceTime();

    expect(app.services.functions.getRequests('cancelCheck')).toEqual([]);
  });

  it('sends no new start while an earlier one is still being withdrawn', async () => {
    const app = await launchApp();
    await getState(app)
      .start(startRequest)
      .catch(() => undefined);

    await getState(app)
      .start(startRequest)
      .catch(() => undefined);

    expect(app.services.functions.getRequests('startCheck')).toHaveLength(1);
  });
});

describe('a running check', () => {
  it('survives a relaunch with no connection', async () => {
    const app = await relaunchApp(await launchWithCheck());

    expect(getState(app).runningCheck).toEqual(check);
  });

  it('sends pings with the context check', async () => {
    const app = await launchWithCheck();

    await app.device.location.emitPosition(buildPosition());

    expect(app.services.locations.pings).toMatchObject([{ context: 'check' }]);
  });

  it('is due soon 2 minutes before its time, with notifications denied', async () => {
    const app = await launchWithCheck(
      check,
      ({ device }) => void (device.notifier.permission = 'denied'),
    );

    await advanceTime(28 * MINUTE_MS);

    expect(getState(app).phase).toBe('due_soon');
  });

  it('follows server time when the phone clock is an hour ahead', async () => {
    const app = await launchWithCheck(check, ({ device, functions }) => {
      device.clock.advance(60 * MINUTE_MS);
      functions.handlers.getServerTime = () => ({ serverTime: Date.now() });
    });

    await advanceTime(1_000);

    expect(getState(app).phase).toBe('running');
  });

  it('ends when the server reports that it expired', async () => {
    const app = await launchWithCheck();

    app.services.checks.recentChecks.emit([{ ...check, state: 'expired', sosId: 'sos-1' }]);

    expect(getState(app)).toMatchObject({ runningCheck: null, outcome: 'expired' });
  });
});

describe('the reminder', () => {
  it('is scheduled 2 minutes before the due time and opens the check', async () => {
    const app = await launchWithCheck();

    expect(getReminder(app)).toMatchObject({ showAt: START_TIME + 28 * MINUTE_MS, path: 'check' });
  });

  it('is scheduled by server time when the phone clock is an hour ahead', async () => {
    const app = await launchWithCheck(check, ({ device, functions }) => {
      device.clock.advance(60 * MINUTE_MS);
      functions.handlers.getServerTime = () =>
        new Promise((resolve) => setTimeout(() => resolve({ serverTime: Date.now() }), 500));
    });

    await advanceTime(2_000);

    expect(getReminder(app)).toMatchObject({ showAt: START_TIME + 88 * MINUTE_MS });
  });

  it('is preceded by an early reminder where Android may delay it', async () => {
    const app = await launchWithCheck(
      check,
      ({ device }) => void (device.notifier.hasExactAlarmSetting = true),
    );

    expect(app.device.notifier.notifications.get('check-early-reminder')).toMatchObject({
      showAt: START_TIME + 20 * MINUTE_MS,
    });
  });

  it('moves when the check is extended', async () => {
    const app = await launchWithCheck();
    app.services.functions.handlers.extendCheck = () => ({
      check: { ...check, dueAt: START_TIME + 45 * MINUTE_MS },
    });

    await answerCheck(app, 'extend');

    expect(getReminder(app)).toMatchObject({ showAt: START_TIME + 43 * MINUTE_MS });
  });

  it('stays on the lock screen when the connection returns after it was shown', async () => {
    const app = await launchWithCheck();
    app.device.appLifecycle.setForeground(false);
    app.device.network.setOnline(false);
    await advanceTime(29 * MINUTE_MS);

    app.device.network.setOnline(true);
    await advanceTime();

    expect(getReminder(app)).toMatchObject({ showAt: START_TIME + 28 * MINUTE_MS });
  });

  it('is removed when the check is confirmed', async () => {
    const app = await launchWithCheck();
    app.services.functions.handlers.confirmCheck = () => ({
      check: { ...check, state: 'confirmed' },
    });

    await answerCheck(app, 'confirm');

    expect(getReminder(app)).toBeUndefined();
  });

  it('says so when an answer has not got through', async () => {
    const app = await launchWithCheck();

    await answerCheck(app, 'confirm');

    expect(getReminder(app)).toMatchObject({ title: 'Your answer hasn’t got through' });
  });
});

describe('an answer with no connection', () => {
  it('leaves the check running and is shown as unsent', async () => {
    const app = await launchWithCheck();

    await answerCheck(app, 'confirm');
    await advanceTime(4_000);

    expect(getState(app)).toMatchObject({
      runningCheck: check,
      isAnswerUnsent: true,
      outcome: null,
    });
  });

  it('is sent after a relaunch', async () => {
    const firstLaunch = await launchWithCheck();
    await answerCheck(firstLaunch, 'confirm');

    const app = await relaunchApp(firstLaunch, {
      arrange: ({ functions }) =>
        void (functions.handlers.confirmCheck = () => ({
          check: { ...check, state: 'confirmed' },
        })),
    });

    expect(getState(app).runningCheck).toBeNull();
  });

  it('retries an extension with the same extensionId', async () => {
    const app = await launchWithCheck();

    await answerCheck(app, 'extend');
    await advanceTime(3_000);

    const [first, second] = app.services.functions.getRequests('extendCheck');
    expect(second).toEqual(first);
  });

  it('notifies the walker when it arrives after expiry', async () => {
    const app = await launchWithCheck();
    await answerCheck(app, 'confirm');

    app.services.functions.handlers.confirmCheck = () => ({
      check: { ...check, state: 'expired', sosId: 'sos-1' },
    });
    await advanceTime(3_000);

    expect(app.device.notifier.notifications.get('check-late-answer')).toMatchObject({
      path: 'sos',
      isSilent: true,
    });
  });
});

describe('the end of a walk', () => {
  it('prompts for an answer and leaves the arrival check running', async () => {
    const app = await launchWithCheck({ ...check, isArrivalCheck: true });

    getState(app).promptForArrival();

    expect(getState(app)).toMatchObject({ isArrivalPromptOpen: true, phase: 'running' });
  });

  it('does not prompt for a check that the walker set for another reason', async () => {
    const app = await launchWithCheck();

    getState(app).promptForArrival();

    expect(getState(app).isArrivalPromptOpen).toBe(false);
  });
});
