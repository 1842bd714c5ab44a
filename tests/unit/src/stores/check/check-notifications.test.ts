import { MINUTE_MS } from '@domain/time';

import {
  buildCheck,
  buildContactLink,
  buildPosition,
  START_TIME,
} from '../../../../support/builders';
import { submitCheckCommand, getReminder, launchWithCheck } from '../../../../support/check-app';
import { advanceTime, launchApp } from '../../../../support/launch-app';
import { buildRoute, NO_PREFERENCES, STATION } from '../../../../support/route-builders';

const check = buildCheck();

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

  it('is posted by a background fix where Android may delay it', async () => {
    const app = await launchWithCheck(
      check,
      ({ device }) => void (device.notifier.hasExactAlarmSetting = true),
    );
    app.device.appLifecycle.setForeground(false);
    const schedule = jest.spyOn(app.device.notifier, 'schedule');

    for (const timeMs of [28 * MINUTE_MS - 2_000, 28 * MINUTE_MS + 3_000]) {
      jest.setSystemTime(START_TIME + timeMs);
      await app.device.location.emitPosition(buildPosition());
      await advanceTime();
    }

    expect(schedule.mock.calls).toMatchObject([[{ id: 'check-reminder', isUrgent: true }, 0]]);
  });

  it('moves when the check is extended', async () => {
    const app = await launchWithCheck();
    app.services.functions.handlers.extendCheck = () => ({
      check: { ...check, revision: 1, dueAt: START_TIME + 45 * MINUTE_MS },
    });

    await submitCheckCommand(app, 'extend');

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

    await submitCheckCommand(app, 'confirm');

    expect(getReminder(app)).toBeUndefined();
  });

  it('says so when a command is unacknowledged', async () => {
    const app = await launchWithCheck();

    await submitCheckCommand(app, 'confirm');

    expect(getReminder(app)).toMatchObject({ title: 'Your answer isn’t confirmed' });
  });
});

describe('the battery warning', () => {
  async function launchWithBattery(level: number) {
    const app = await launchWithCheck();
    app.device.appLifecycle.setForeground(false);
    app.device.battery.level = level;
    jest.setSystemTime(START_TIME + MINUTE_MS);
    await app.device.location.emitPosition(buildPosition());
    await advanceTime();
    return app.device.notifier.notifications;
  }

  it('says at 10% what will happen, on a locked phone', async () => {
    expect((await launchWithBattery(0.1)).get('low-battery')?.body).toMatch(
      'If your phone dies, an SOS starts at 22:30',
    );
  });

  it('says what followers will see, on a followed walk with no check', async () => {
    const { device, stores } = await launchApp({ contacts: [buildContactLink()] });
    device.battery.level = 0.1;
    const target = { destination: STATION, isSafeSpace: false, preferences: NO_PREFERENCES };
    const offer = { planId: null, candidates: [buildRoute()], plannedFrom: null };
    stores.walk.getState().start(target, offer, 0);

    stores.followedWalk.getState().setFollowers(['link-1']);
    await advanceTime();

    expect(device.notifier.notifications.get('low-battery')?.body).toMatch('your followers');
  });

  it('is not shown at 11%', async () => {
    expect((await launchWithBattery(0.11)).has('low-battery')).toBe(false);
  });
});
