import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { MAX_INVITATIONS_PER_DAY, MAX_LOCATION_MESSAGES_PER_DAY } from '@domain/limits';
import { RefusalError } from '@domain/refusal';
import { COLLECTIONS } from '@domain/schemas/collections';
import { DAY_MS } from '@domain/time';

import type { FunctionDependencies } from '../dependencies';
import { parseDocument } from './documents';

const DAILY_LIMITS = {
  invitation: { maxCount: MAX_INVITATIONS_PER_DAY, reason: 'invitation_limit_reached' },
  location: { maxCount: MAX_LOCATION_MESSAGES_PER_DAY, reason: 'location_message_limit_reached' },
} as const;

const counterSchema = z.object({ count: z.number().int() });

/**
 * Counts `messageCount` messages against today's limit, or throws a RefusalError. The day is the
 * town's. It reads and then writes, so it must be the transaction's last read.
 */
export async function consumeDailyLimit(
  { firestore, clock, town }: FunctionDependencies,
  transaction: Transaction,
  userId: string,
  kind: keyof typeof DAILY_LIMITS,
  messageCount: number,
): Promise<void> {
  const { maxCount, reason } = DAILY_LIMITS[kind];
  const date = format(clock.now(), 'yyyy-MM-dd', { in: tz(town.config.timeZone) });
  const reference = firestore.collection(COLLECTIONS.rateCounters).doc(`${userId}_${kind}_${date}`);
  const counter = parseDocument(counterSchema, await transaction.get(reference));
  const count = (counter?.count ?? 0) + messageCount;
  if (count > maxCount) {
    throw new RefusalError(reason, `At most ${maxCount} ${kind} messages can be sent per day`);
  }
  transaction.set(reference, { userId, count, expiresAt: new Date(clock.now() + 2 * DAY_MS) });
}
