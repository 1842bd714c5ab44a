import { RefusalError } from '@domain/refusal';
import { MINUTE_MS } from '@domain/time';

import { ConnectionError } from '@/utils/connection-error';

import { buildCheck, buildPosition } from '../../../../support/builders';
import { submitCheckCommand, getCheckState, launchWithCheck } from '../../../../support/check-app';
import {
  advanceTime,
  launchApp,
  neverSettle,
  relaunchApp,
  resumeApp,
} from '../../../../support/launch-app';

const check = buildCheck();
const startRequest = { deadline: { durationMin: 30 }, note: null, isArrivalCheck: false };

const attemptStart = (app) => Promise.allSettled([getCheckState(app).start(startRequest)]);

describe('starting a check', () => {
  it('is not running until the server has stored it', async () => {
    const app = await launchApp();
    app.services.functions.handlers.startCheck = neverSettle;

    void getCheckState(app).start(startRequest);
    await advanceTime(1_000);

    expect(getCheckState(app).runningCheck).toBeNull();
  });

  it('is in progress while it awaits the response, so that a locked phone can still cancel it', async () => {
    const app = await launchApp();
    app.services.functions.handlers.startCheck = neverSettle;

    void getCheckState(app).start(startRequest);
    await advanceTime();

    expect(getCheckState(app).isInProgress).toBe(true);
  });

  it('sends no second start while the first awaits its response', async () => {
    const app = await launchApp();
    app.services.functions.handlers.startCheck = neverSettle;
    void getCheckState(app).start(startRequest);

    await expect(getCheckState(app).start(startRequest)).rejects.toThrow('unacknowledged');
  });

  it('runs once the server has responded', async () => {
    const app = await launchApp();
    app.services.functions.handlers.startCheck = ({ checkId }) => ({
      check: buildCheck({ id: checkId }),
    });

    await getCheckState(app).start(startRequest);

    expect(getCheckState(app).phase).toBe('running');
  });

  it('reports that another check was already running', async () => {
    const app = await launchApp();
    app.services.functions.handlers.startCheck = () => ({ check });

    expect(await getCheckState(app).start(startRequest)).toBe(false);
  });

  it('cancels a start that got no response, in case it arrived', async () => {
    const app = await launchApp();
    app.device.createId = () => 'check-1';

    await attemptStart(app);
    await advanceTime();

    expect(app.services.functions.getRequests('cancelCheck')).toEqual([{ checkId: 'check-1' }]);
  });

  it('succeeds when the listener reports the check and the response is lost', async () => {
    const app = await launchApp();
    app.services.functions.handlers.startCheck = async ({ checkId }) => {
      app.services.checks.recentChecks.emit([buildCheck({ id: checkId })]);
      throw new ConnectionError('startCheck timed out');
    };

    expect(await getCheckState(app).start(startRequest)).toBe(true);
  });

  it('reports an unexpected failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await launchApp();
    app.services.functions.handlers.startCheck = () =>
      Promise.reject(new TypeError('bad response'));

    await attemptStart(app);

    expect(app.services.crashReporter.failedOperations).toEqual(['startCheck']);
  });

  it('does not cancel a start that was refused', async () => {
    const app = await launchApp();
    app.services.functions.handlers.startCheck = () =>
      Promise.reject(new RefusalError('check_time_in_past', 'dueAt has passed'));

    await attemptStart(app);
    await advanceTime();

    expect(app.services.functions.getRequests('cancelCheck')).toEqual([]);
  });

  it('sends no new start while an earlier one is still being cancelled', async () => {
    const app = await launchApp();
    await attemptStart(app);

    await attemptStart(app);

    expect(app.services.functions.getRequests('startCheck')).toHaveLength(1);
  });
});

describe('a running check', () => {
  it('persists across a relaunch with no connection', async () => {
    const app = await relaunchApp(await launchWithCheck());

    expect(getCheckState(app).runningCheck).toEqual(check);
  });

  it('is not restored for another user', async () => {
    const app = await relaunchApp(await launchWithCheck(buildCheck({ userId: 'other-user' })));

    expect(getCheckState(app).runningCheck).toBeNull();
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

    expect(getCheckState(app).phase).toBe('due_soon');
  });

  it('follows server time when the phone clock is an hour ahead', async () => {
    const app = await launchWithCheck(check, ({ device, functions }) => {
      device.clock.advance(60 * MINUTE_MS);
      functions.handlers.getServerTime = () => ({ serverTime: Date.now() });
    });

    await advanceTime(1_000);

    expect(getCheckState(app).phase).toBe('running');
  });

  it('ends when the server reports that it expired', async () => {
    const app = await launchWithCheck();

    app.services.checks.recentChecks.emit([{ ...check, state: 'expired', sosId: 'sos-1' }]);

    expect(getCheckState(app)).toMatchObject({ runningCheck: null, outcome: 'expired' });
  });
});

it('takes the outcome from the response to a command that has been replaced', async () => {
  const app = await launchWithCheck();
  app.services.functions.handlers.confirmCheck = () =>
    new Promise((resolve) =>
      setTimeout(resolve, 1_000, { check: { ...check, state: 'confirmed' } }),
    );
  await submitCheckCommand(app, 'confirm');
  await submitCheckCommand(app, 'cancel');

  await advanceTime(1_000);

  expect(getCheckState(app).outcome).toBe('confirmed');
});

it('ignores the response to a command after sign-out', async () => {
  const app = await launchWithCheck();
  app.services.functions.handlers.extendCheck = () =>
    new Promise((resolve) => setTimeout(resolve, 10_000, { check }));
  await submitCheckCommand(app, 'extend');
  void app.stores.session.getState().signOut();

  await advanceTime(10_000);

  expect(getCheckState(app).runningCheck).toBeNull();
});

describe('a command with no connection', () => {
  it('is retried immediately when the app resumes', async () => {
    const app = await launchWithCheck();
    await submitCheckCommand(app, 'confirm');

    await resumeApp(app);

    expect(app.services.functions.getRequests('confirmCheck')).toHaveLength(2);
  });

  it('leaves the check running and is shown as unsent', async () => {
    const app = await launchWithCheck();

    await submitCheckCommand(app, 'confirm');
    await advanceTime(4_000);

    expect(getCheckState(app)).toMatchObject({
      runningCheck: check,
      isCommandUnsent: true,
      outcome: null,
    });
  });

  it('is sent after a relaunch', async () => {
    const firstLaunch = await launchWithCheck();
    await submitCheckCommand(firstLaunch, 'confirm');

    const app = await relaunchApp(firstLaunch, {
      arrange: ({ functions }) =>
        void (functions.handlers.confirmCheck = () => ({
          check: { ...check, state: 'confirmed' },
        })),
    });

    expect(getCheckState(app).runningCheck).toBeNull();
  });

  it('retries an extension with the same extensionId', async () => {
    const app = await launchWithCheck();
    let idCount = 0;
    app.device.createId = () => `extension-${(idCount += 1)}`;

    await submitCheckCommand(app, 'extend');
    await advanceTime(3_000);

    expect(app.services.functions.getRequests('extendCheck')).toEqual([
      { checkId: 'check-1', extensionId: 'extension-1' },
      { checkId: 'check-1', extensionId: 'extension-1' },
    ]);
  });

  it('notifies the walker when it arrives after expiry', async () => {
    const app = await launchWithCheck();
    await submitCheckCommand(app, 'confirm');

    app.services.functions.handlers.confirmCheck = () => ({
      check: { ...check, state: 'expired', sosId: 'sos-1' },
    });
    await advanceTime(3_000);

    expect(app.device.notifier.notifications.get('check-late-command')).toMatchObject({
      path: 'sos',
      isSilent: true,
    });
  });
});
