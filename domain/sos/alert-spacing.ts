// Bounds the SOS e-mail that one account can cause in a day. It delays e-mails, never an SOS.
import { z } from 'zod';

import { MINUTE_MS } from '../time';

const UNLIMITED_SOS_COUNT_PER_DAY = 5;
/** Alert rounds of one SOS: the first alert, and each "Alert everyone again". */
const UNLIMITED_ROUND_COUNT = 10;
const FIRST_SPACING_MS = 5 * MINUTE_MS;
const MAX_SPACING_MS = 120 * MINUTE_MS;

/** One walker's real alerts on one day. */
export const alertUsageSchema = z.object({
  sosCount: z.number().int().default(0),
  spacedRoundCount: z.number().int().default(0),
  /** When the e-mails of the latest round went, or will go, in epoch milliseconds. */
  sendAt: z.number().default(0),
});
export type AlertUsage = z.infer<typeof alertUsageSchema>;

/** True for the day's first SOS events. The active SOS is always the latest that `usage` counts. */
export function isUnlimitedSos(usage: AlertUsage): boolean {
  return usage.sosCount <= UNLIMITED_SOS_COUNT_PER_DAY;
}

/** Counts a new alert round. `sendAt` of the result is when its e-mails may go. */
export function applyAlertRound(previous: AlertUsage, alertRound: number, now: number): AlertUsage {
  const usage = { ...previous, sosCount: previous.sosCount + (alertRound === 1 ? 1 : 0) };
  if (isUnlimitedSos(usage) && alertRound <= UNLIMITED_ROUND_COUNT)
    return { ...usage, sendAt: now };
  // This round replaces the one that is still waiting, and takes its time.
  if (usage.sendAt > now) return usage;
  const spacingMs = Math.min(FIRST_SPACING_MS * 2 ** usage.spacedRoundCount, MAX_SPACING_MS);
  return {
    ...usage,
    spacedRoundCount: usage.spacedRoundCount + 1,
    sendAt: Math.max(now, usage.sendAt + spacingMs),
  };
}
