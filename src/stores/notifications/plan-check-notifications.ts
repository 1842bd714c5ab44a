import type { CheckStatus } from '@domain/check/check-status';
import type { Arrival } from '@domain/navigation/walk';
import { CHECK_REMINDER_LEAD_MS } from '@domain/schemas/check';
import { MINUTE_MS } from '@domain/time';

import { CHECK_STRINGS } from '@/constants/strings/check';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import type { Services } from '@/services/create-services';
import type { PlannedNotification } from '@/services/notification-service';
import type { BatteryState } from '@/stores/check/battery-store';
import type { CheckState } from '@/stores/check/check-store';
import { formatDueTime } from '@/utils/format-time';

/** Without the exact-alarm setting, Android may hold a notification back for about this long. */
const EARLY_REMINDER_LEAD_MS = 10 * MINUTE_MS;

const strings = CHECK_STRINGS.notifications;

function formatTime({ device, town }: Services, time: number): string {
  return formatDueTime(time, device.getTimeZone(), town.config.timeZone);
}

export function planCheckReminders(
  services: Services,
  { runningCheck, earliestDueAt, pendingAction }: CheckStatus,
  isSessionExpired: boolean,
): PlannedNotification[] {
  if (!runningCheck || earliestDueAt === null) return [];
  const { describeUnsent, describeReminder } = isSessionExpired ? strings.signedOut : strings;
  const describeBody = pendingAction ? describeUnsent : describeReminder;
  const body = describeBody(formatTime(services, earliestDueAt));
  const createReminder = (id: string, title: string, leadMs: number) => ({
    id,
    title: pendingAction ? strings.unsentTitle : title,
    body,
    path: 'check',
    showAt: earliestDueAt - leadMs,
  });

  const mayBeLate = services.device.notifier.hasExactAlarmSetting;
  const reminder = {
    ...createReminder('check-reminder', strings.reminderTitle, CHECK_REMINDER_LEAD_MS),
    isUrgent: true,
    shouldPostOnFix: mayBeLate,
  };
  // An arrival check's early reminder would come at the time of arrival.
  if (!mayBeLate || runningCheck.isArrivalCheck) return [reminder];
  return [
    reminder,
    createReminder('check-early-reminder', strings.earlyReminderTitle, EARLY_REMINDER_LEAD_MS),
  ];
}

/** In the open app, `CheckPrompt` says the same. */
export function planWalkPrompt(
  services: Services,
  { earliestDueAt, promptDueAt, pendingAction, isCommandUnsent }: CheckStatus,
  isForeground: boolean,
): PlannedNotification[] {
  if (earliestDueAt === null) return [];
  const common = { path: 'check', isUrgent: true, shouldShow: !isForeground };
  if (promptDueAt !== null) {
    const { title, describeDueTime } = CHECK_STRINGS.stillOk;
    const body = describeDueTime(formatTime(services, earliestDueAt));
    return [{ ...common, id: 'check-still-ok', title, body, revision: promptDueAt }];
  }
  if (pendingAction !== 'resume' || !isCommandUnsent) return [];
  const body = strings.describeUnsentResume(formatTime(services, earliestDueAt));
  return [{ ...common, id: 'check-resume-unsent', title: strings.unsentResumeTitle, body }];
}

/** A tap opens the app where it was, which shows the arrival. */
export function planArrival(
  arrival: Arrival | null,
  { runningCheck, monitor, outcome, latestCheck }: CheckState,
  isForeground: boolean,
): PlannedNotification[] {
  if (!arrival) return [];
  const common = { path: '', revision: arrival.arrivedAt, shouldShow: !isForeground };
  if (
    outcome === 'confirmed' &&
    latestCheck?.isArrivalCheck &&
    latestCheck.dueAt > arrival.arrivedAt
  )
    return [{ ...common, id: 'check-ended', ...strings.ended }];

  let body = arrival.destination.label;
  if (runningCheck) body = monitor?.walk ? strings.endsOnArrival : strings.stillRunning;
  return [{ ...common, id: 'walk-arrival', title: FOLLOWING_STRINGS.arrived, body }];
}

export function planLowBattery(
  services: Services,
  { warning }: BatteryState,
  { runningCheck }: CheckStatus,
): PlannedNotification[] {
  if (!warning) return [];
  const { title, describeRisk } = CHECK_STRINGS.lowBattery;
  const body = describeRisk(runningCheck && formatTime(services, runningCheck.dueAt));
  const path = runningCheck ? 'check' : '';
  return [{ id: 'low-battery', title, body, path, revision: warning, shouldShow: true }];
}
