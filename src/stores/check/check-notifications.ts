import { CHECK_REMINDER_LEAD_MS, type SecurityCheck } from '@domain/schemas/check';
import { MINUTE_MS } from '@domain/time';

import { CHECK_STRINGS } from '@/constants/strings/check';
import type { Services } from '@/services/create-services';
import { formatClockTime } from '@/utils/format-time';
import { logFailure } from '@/utils/log-failure';

const REMINDER_ID = 'check-reminder';
const EARLY_REMINDER_ID = 'check-early-reminder';
const LATE_ANSWER_ID = 'check-late-answer';

/** Without the exact-alarm setting, Android may hold a notification back for about this long. */
const EARLY_REMINDER_LEAD_MS = 10 * MINUTE_MS;

const strings = CHECK_STRINGS.notifications;

interface ReminderContext {
  isAnswerPending: boolean;
  isSessionExpired: boolean;
}

function getReminderBody(dueTime: string, { isAnswerPending, isSessionExpired }: ReminderContext) {
  const { describeUnsent, describeReminder } = isSessionExpired ? strings.signedOut : strings;
  return isAnswerPending ? describeUnsent(dueTime) : describeReminder(dueTime);
}

export function createCheckNotifications({ device, serverClock, town }: Services) {
  const { notifier } = device;
  // Changes are chained, so that a slow `schedule` cannot follow the `cancel` that replaced it.
  let lastChange = Promise.resolve();

  function enqueueChange(applyChange: () => Promise<void>) {
    lastChange = lastChange.then(applyChange).catch(logFailure('Updating check notifications'));
  }

  async function replaceReminders(check: SecurityCheck | null, context: ReminderContext) {
    if (!check) {
      await Promise.all([notifier.cancel(REMINDER_ID), notifier.cancel(EARLY_REMINDER_ID)]);
      return;
    }

    const dueTime = formatClockTime(check.dueAt, town.config.timeZone);
    const body = getReminderBody(dueTime, context);
    const reminders = [
      { id: REMINDER_ID, title: strings.reminderTitle, leadMs: CHECK_REMINDER_LEAD_MS },
    ];
    if (notifier.hasExactAlarmSetting) {
      reminders.push({
        id: EARLY_REMINDER_ID,
        title: strings.earlyReminderTitle,
        leadMs: EARLY_REMINDER_LEAD_MS,
      });
    }
    for (const { id, title, leadMs } of reminders) {
      const delayMs = check.dueAt - leadMs - serverClock.now();
      // A reminder that is already due stays: it is on the lock screen, or Android is late with it.
      if (delayMs <= 0) continue;
      await notifier.cancel(id);
      await notifier.schedule(
        { id, title: context.isAnswerPending ? strings.unsentTitle : title, body, path: 'check' },
        delayMs,
      );
    }
  }

  return {
    updateReminders(runningCheck: SecurityCheck | null, context: ReminderContext) {
      enqueueChange(() => replaceReminders(runningCheck, context));
    },
    showLateAnswer() {
      enqueueChange(() =>
        notifier.schedule(
          {
            id: LATE_ANSWER_ID,
            title: strings.lateTitle,
            body: strings.lateBody,
            path: 'sos',
            isSilent: true,
          },
          0,
        ),
      );
    },
  };
}
