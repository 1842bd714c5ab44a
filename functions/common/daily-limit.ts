import { z } from 'zod';

import { DAILY_LIMITS, type DailyLimitKind } from '@domain/daily-limits';
import { RefusalError } from '@domain/refusal';
import { COLLECTIONS } from '@domain/schemas/collections';
import { DAY_MS } from '@domain/time';

import { formatTownDate } from '@domain/town/town-time';
import type { FunctionDependencies } from '../dependencies';
import { encodeDocument } from './documents';
import { runTransaction, type Transaction } from './transaction';

export const countSchema = z.object({ count: z.number().int().default(0) });

/** Reads a user's counter for the town's current day. `schema` must give each field a default. */
export async function readDailyCounter<Schema extends z.ZodObject>(
  { firestore, clock, town }: FunctionDependencies,
  transaction: Transaction,
  { userId, kind }: { userId: string; kind: DailyLimitKind | 'sos' | 'walk' | 'deletionLink' },
  schema: Schema,
) {
  const date = formatTownDate(clock.now(), town.config.timeZone);
  const reference = firestore.collection(COLLECTIONS.rateCounters).doc(`${userId}_${kind}_${date}`);
  const snapshot = await transaction.get(reference);
  return {
    value: schema.parse(snapshot.data() ?? {}),
    write(value: z.output<Schema>): void {
      const expiresAt = new Date(clock.now() + 2 * DAY_MS);
      transaction.set(reference, { ...encodeDocument(schema, value), userId, expiresAt });
    },
  };
}

export async function readDailyLimit(
  dependencies: FunctionDependencies,
  transaction: Transaction,
  userId: string,
  kind: DailyLimitKind,
) {
  const { maxCount, reason } = DAILY_LIMITS[kind];
  const counter = await readDailyCounter(dependencies, transaction, { userId, kind }, countSchema);
  const usedCount = counter.value.count;
  return {
    /** Throws a RefusalError unless `count` more uses are within today's limit. */
    assertAvailable(count = 1): void {
      if (usedCount + count > maxCount)
        throw new RefusalError(reason, `The daily limit for ${kind} is ${maxCount}`);
    },
    recordUse: (count = 1) => counter.write({ count: usedCount + count }),
  };
}

/** Counts `count` uses against today's limit, or throws a RefusalError. */
export function consumeDailyLimit(
  dependencies: FunctionDependencies,
  userId: string,
  kind: DailyLimitKind,
  count = 1,
): Promise<void> {
  return runTransaction(dependencies.firestore, async (transaction) => {
    const limit = await readDailyLimit(dependencies, transaction, userId, kind);
    limit.assertAvailable(count);
    limit.recordUse(count);
  });
}
