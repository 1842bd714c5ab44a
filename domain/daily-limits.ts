import { MAX_INVITATIONS_PER_DAY, MAX_LOCATION_MESSAGES_PER_DAY } from './limits';
import type { RefusalReason } from './refusal';

/** What one account may do in one of the town's days. */
export const DAILY_LIMITS = {
  invitation: { maxCount: MAX_INVITATIONS_PER_DAY, reason: 'invitation_limit_reached' },
  location: { maxCount: MAX_LOCATION_MESSAGES_PER_DAY, reason: 'location_message_limit_reached' },
  practice: { maxCount: 5, reason: 'practice_limit_reached' },
  /** Test e-mails that the walker's contacts send themselves. */
  contactTest: { maxCount: 30, reason: 'test_email_limit_reached' },
  route: { maxCount: 1_000, reason: 'route_limit_reached' },
  report: { maxCount: 10, reason: 'report_limit_reached' },
} as const satisfies Record<string, { maxCount: number; reason: RefusalReason }>;

/**
 * Counts each follower's first e-mail about a walk. Past it, the walk is shared with no e-mail and is
 * not refused, because the same command may be stopping another follower.
 */
export const MAX_WALK_MESSAGES_PER_DAY = 100;

export type DailyLimitKind = keyof typeof DAILY_LIMITS;
