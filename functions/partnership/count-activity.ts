import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { addEvents, type CountedEvent } from '@domain/partnership/daily-counts';
import { COLLECTIONS } from '@domain/schemas/collections';
import { timestampSchema } from '@domain/schemas/fields';
import { COUNT_CURSOR_ID, dailyCountsSchema } from '@domain/schemas/partnership';
import { POSITION_RETENTION_MS } from '@domain/sos/retention';
import { HOUR_MS } from '@domain/time';

import { formatTownDate } from '@domain/town/town-time';
import { parseDocument, parseDocuments } from '../common/documents';
import { runTransaction } from '../common/transaction';
import type { FunctionDependencies } from '../dependencies';

/** Leaves time for a phone that was offline to report the start of its walk. */
const COUNT_DELAY_MS = HOUR_MS;

const cursorSchema = z.object({ countedUntil: timestampSchema });
const startSchema = z.object({ userId: z.string(), startedAt: timestampSchema });
const activationSchema = z.object({
  activatedAt: timestampSchema,
  practiceContactLinkIds: z.array(z.string()).nullable(),
});

/** Reads the events from `start` up to, but not including, `end`. */
async function readEvents(
  firestore: Firestore,
  start: number,
  end: number,
): Promise<CountedEvent[]> {
  const readRange = (name: string, timeField: string, otherField: string) =>
    firestore
      .collection(name)
      .where(timeField, '>=', new Date(start))
      .where(timeField, '<', new Date(end))
      .select(timeField, otherField)
      .get();
  const [planSnapshot, checkSnapshot, sosSnapshot] = await Promise.all([
    readRange(COLLECTIONS.routePlans, 'startedAt', 'userId'),
    readRange(COLLECTIONS.securityChecks, 'startedAt', 'userId'),
    readRange(COLLECTIONS.sosEvents, 'activatedAt', 'practiceContactLinkIds'),
  ]);
  const plans = parseDocuments(startSchema, planSnapshot);
  const checks = parseDocuments(startSchema, checkSnapshot);
  const sosEvents = parseDocuments(activationSchema, sosSnapshot);
  // A rerouted walk has several plans, all with the same `startedAt`.
  const walks = new Map(plans.map((plan) => [`${plan.userId}:${plan.startedAt}`, plan])).values();
  return [
    ...[...walks].map(({ startedAt }) => ({ metric: 'walks' as const, time: startedAt })),
    ...checks.map(({ startedAt }) => ({ metric: 'checks' as const, time: startedAt })),
    ...sosEvents
      .filter(({ practiceContactLinkIds }) => practiceContactLinkIds === null)
      .map(({ activatedAt }) => ({ metric: 'sosAlerts' as const, time: activatedAt })),
  ];
}

/**
 * Adds the events since the previous run to `dailyCounts`. The cursor moves in the same commit, so a
 * repeated, concurrent or missed run counts each event once. It locks no walker's document.
 */
export async function countActivity({ firestore, clock, town }: FunctionDependencies) {
  const { timeZone } = town.config;
  const cursorReference = firestore.collection(COLLECTIONS.partnership).doc(COUNT_CURSOR_ID);
  const days = firestore.collection(COLLECTIONS.dailyCounts);
  const now = clock.now();
  const end = now - COUNT_DELAY_MS;

  await runTransaction(firestore, async (transaction) => {
    const cursor = parseDocument(cursorSchema, await transaction.get(cursorReference));
    // The first run goes back only as far as route plans are kept, so that the counts are comparable.
    const start = cursor?.countedUntil ?? now - POSITION_RETENTION_MS;
    if (start >= end) return;
    const [events, stored] = await Promise.all([
      readEvents(firestore, start, end),
      transaction.get(days.where('date', '>=', formatTownDate(start, timeZone))),
    ]);
    transaction.set(cursorReference, { countedUntil: new Date(end) });
    for (const day of addEvents(parseDocuments(dailyCountsSchema, stored), events, timeZone)) {
      transaction.set(days.doc(day.date), day);
    }
  });
}
