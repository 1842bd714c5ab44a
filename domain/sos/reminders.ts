import type { ContactLink } from '../schemas/contact';
import type { AlertDelivery } from '../schemas/sos';
import { MINUTE_MS } from '../time';

/** Measured from the activation of the SOS. */
const REMINDER_OFFSETS_MS = [2, 5, 10, 20].map((minutes) => minutes * MINUTE_MS);

/** Returns the first reminder time after `now`, so a late server skips those that it has missed. */
export function calculateNextReminderAt(activatedAt: number, now: number): number | null {
  const offsetMs = REMINDER_OFFSETS_MS.find((candidate) => activatedAt + candidate > now);
  return offsetMs === undefined ? null : activatedAt + offsetMs;
}

/** `eventDeliveries` are all the deliveries of the SOS that `alert` belongs to. */
export function isReminderRequired(
  alert: AlertDelivery,
  link: ContactLink,
  eventDeliveries: readonly AlertDelivery[],
): boolean {
  return (
    alert.hasReminders &&
    alert.seenAt === null &&
    (link.status === 'accepted' || link.status === 'invited') &&
    link.emailProblem === null &&
    eventDeliveries.every(({ acknowledgedAt }) => acknowledgedAt === null)
  );
}
