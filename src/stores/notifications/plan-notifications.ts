import type { CheckStatus } from '@domain/check/check-status';
import { getAlertKey } from '@domain/location/watch-status';
import type { ActiveWalk } from '@domain/navigation/walk';
import { CHECK_REMINDER_LEAD_MS } from '@domain/schemas/check';
import type { ContactLink } from '@domain/schemas/contact';
import { hasEnded } from '@domain/sos/tracked-sos';
import { MINUTE_MS } from '@domain/time';

import { CHECK_STRINGS } from '@/constants/strings/check';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { SOS_STRINGS } from '@/constants/strings/sos';
import type { Services } from '@/services/create-services';
import type { PlannedNotification } from '@/services/notification-service';
import type { SosStoreState } from '@/stores/sos/sos-store';
import { formatSosSummary } from '@/utils/format-sos-summary';
import { formatClockTime } from '@/utils/format-time';

export const WALKER_ID_PREFIX = 'walker-';
/** Without the exact-alarm setting, Android may hold a notification back for about this long. */
const EARLY_REMINDER_LEAD_MS = 10 * MINUTE_MS;

const checkStrings = CHECK_STRINGS.notifications;

/** It is shown when the server activates an SOS, or raises it again, with the app out of view. */
export function planOwnSos(sos: SosStoreState, isForeground: boolean): PlannedNotification[] {
  if (!sos.isAlerting || sos.isPractice) return [];
  const shouldShow = sos.phase === 'active' && !isForeground;
  const revision = sos.screenRequestCount;
  return [{ id: 'own-sos', ...SOS_STRINGS.notification, path: 'sos', revision, shouldShow }];
}

/** A tap opens the app where it was, which is on the walk. */
export function planClosure(walk: ActiveWalk | null, isForeground: boolean): PlannedNotification[] {
  if (!walk?.closure) return [];
  const title = FOLLOWING_STRINGS.describeClosure(walk.closure, walk.destination.label);
  const body = FOLLOWING_STRINGS.otherSafeSpace.notification;
  return [{ id: 'safe-space-closure', title, body, path: '', shouldShow: !isForeground }];
}

export function planCheckReminders(
  { device, town }: Services,
  { runningCheck, pendingAction }: CheckStatus,
  isSessionExpired: boolean,
): PlannedNotification[] {
  if (!runningCheck) return [];
  const { dueAt } = runningCheck;
  const { describeUnsent, describeReminder } = isSessionExpired
    ? checkStrings.signedOut
    : checkStrings;
  const describeBody = pendingAction ? describeUnsent : describeReminder;
  const body = describeBody(formatClockTime(dueAt, town.config.timeZone));
  const createReminder = (id: string, title: string, leadMs: number) => ({
    id,
    title: pendingAction ? checkStrings.unsentTitle : title,
    body,
    path: 'check',
    showAt: dueAt - leadMs,
  });

  const { reminderTitle, earlyReminderTitle } = checkStrings;
  const reminder = createReminder('check-reminder', reminderTitle, CHECK_REMINDER_LEAD_MS);
  if (!device.notifier.hasExactAlarmSetting) return [reminder];
  return [
    reminder,
    createReminder('check-early-reminder', earlyReminderTitle, EARLY_REMINDER_LEAD_MS),
  ];
}

/** It holds until the SOS that the expired check started has ended. */
export function planLateCommand(sosId: string | null, sos: SosStoreState): PlannedNotification[] {
  if (sosId === null || sos.endedSosIds.includes(sosId)) return [];
  if (sos.recentEvents.some(({ id, state }) => id === sosId && hasEnded(state))) return [];
  const { lateTitle: title, lateBody: body } = checkStrings;
  return [{ id: 'check-late-answer', title, body, path: 'sos', revision: sosId, shouldShow: true }];
}

/** An end is shown only to a contact whose phone knew of the SOS in `previousWalkers`. */
export function planWalkerAlerts(
  { town }: Services,
  walkers: ContactLink[],
  previousWalkers: ContactLink[],
): PlannedNotification[] {
  return walkers.flatMap(({ id, ownerName, sos }) => {
    if (!sos) return [];
    const { title, detail } = formatSosSummary(ownerName, sos, town.config.timeZone);
    const previousSos = previousWalkers.find((link) => link.id === id)?.sos;
    return {
      id: `${WALKER_ID_PREFIX}${id}-${sos.state}`,
      title,
      body: detail,
      path: `watch/${id}`,
      revision: getAlertKey(sos),
      shouldShow: sos.state === 'active' || previousSos?.state === 'active',
      shouldVibrate: sos.state === 'active',
    };
  });
}
