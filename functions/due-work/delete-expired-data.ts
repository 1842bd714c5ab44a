import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import { liveLocationSchema, locationPingSchema } from '@domain/schemas/location';
import { type SosEvent, sosEventSchema } from '@domain/schemas/sos';
import { NO_POSITION } from '@domain/sos/event-transitions';
import {
  isPositionExpired,
  POSITION_RETENTION_MS,
  SOS_POSITION_RETENTION_MS,
} from '@domain/sos/retention';

import { parseDocuments } from '../common/documents';
import type { FunctionDependencies } from '../dependencies';

const PAGE_SIZE = 500;

/** Collections whose documents have `expiresAt`. Among contact links, only removed ones do. */
const EXPIRING_COLLECTIONS = [
  COLLECTIONS.linkTokens,
  COLLECTIONS.outgoingMessages,
  COLLECTIONS.rateCounters,
  COLLECTIONS.contactLinks,
];

const pingAgeSchema = locationPingSchema.pick({ userId: true, recordedAt: true });
const liveLocationAgeSchema = liveLocationSchema.pick({ recordedAt: true });

async function* readPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let page = (await query.limit(PAGE_SIZE).get()).docs;
  while (page.length > 0) {
    yield page;
    page = (await query.startAfter(page.at(-1)).limit(PAGE_SIZE).get()).docs;
  }
}

async function deleteDocuments(
  query: Query,
  isExpired: (document: QueryDocumentSnapshot) => boolean = () => true,
): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = query.firestore.batch();
    // The precondition fails the batch if a document was renewed since the read.
    for (const document of page.filter(isExpired))
      batch.delete(document.ref, { lastUpdateTime: document.updateTime });
    await batch.commit();
  }
}

async function clearFields(query: Query, fields: Record<string, null>): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = query.firestore.batch();
    for (const document of page) batch.update(document.ref, fields);
    await batch.commit();
  }
}

/** Deletes positions, route plans and server records that are past their retention time. */
export async function deleteExpiredData({ firestore, clock }: FunctionDependencies): Promise<void> {
  const now = clock.now();
  const cutoff = new Date(now - POSITION_RETENTION_MS);
  const sosCutoff = new Date(now - SOS_POSITION_RETENTION_MS);

  const events = firestore.collection(COLLECTIONS.sosEvents);
  // Active events are read first, so that one resolved between the two reads is in the second.
  const activeEvents = parseDocuments(
    sosEventSchema,
    await events.where('state', '==', 'active').get(),
  );
  const resolvedEvents = parseDocuments(
    sosEventSchema,
    await events.where('resolvedAt', '>=', sosCutoff).get(),
  );
  const retainingEvents = [...activeEvents, ...resolvedEvents];
  const selectByUser = (candidates: SosEvent[], userId: string) =>
    candidates.filter((event) => event.userId === userId);

  const results = await Promise.allSettled([
    deleteDocuments(
      firestore.collection(COLLECTIONS.locationPings).where('recordedAt', '<', cutoff),
      (document) => {
        const { userId, recordedAt } = pingAgeSchema.parse(document.data());
        return isPositionExpired(recordedAt, selectByUser(retainingEvents, userId), now);
      },
    ),
    // During an SOS the last position stays, because the walker's phone may have died there.
    deleteDocuments(
      firestore.collection(COLLECTIONS.liveLocations).where('recordedAt', '<', cutoff),
      (document) => {
        const { recordedAt } = liveLocationAgeSchema.parse(document.data());
        return isPositionExpired(recordedAt, selectByUser(activeEvents, document.id), now);
      },
    ),
    clearFields(events.where('lastFixAt', '<', sosCutoff), NO_POSITION),
    clearFields(
      firestore.collection(COLLECTIONS.contactLinks).where('sos.fix.recordedAt', '<', sosCutoff),
      { 'sos.fix': null },
    ),
    deleteDocuments(firestore.collection(COLLECTIONS.routePlans).where('createdAt', '<', cutoff)),
    ...EXPIRING_COLLECTIONS.map((name) =>
      deleteDocuments(firestore.collection(name).where('expiresAt', '<=', new Date(now))),
    ),
  ]);
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} clean-up steps failed`);
}
