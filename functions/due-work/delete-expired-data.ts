import {
  type BulkWriter,
  GrpcStatus,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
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
  COLLECTIONS.deletionTokens,
  COLLECTIONS.outgoingMessages,
  COLLECTIONS.followedWalks,
  COLLECTIONS.rateCounters,
  COLLECTIONS.streetClosures,
  COLLECTIONS.walkerReports,
  COLLECTIONS.contactLinks,
];

/** The queries match only timestamps, and a schema would refuse one from before 1970. */
const getRecordedAt = (document: QueryDocumentSnapshot): number =>
  document.get('recordedAt').toMillis();

async function* readPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let page = (await query.limit(PAGE_SIZE).get()).docs;
  while (page.length > 0) {
    yield page;
    page = (await query.startAfter(page.at(-1)).limit(PAGE_SIZE).get()).docs;
  }
}

/** Writes each document on its own, so that a failure affects no other, and then throws the first. */
async function writeDocuments(
  query: Query,
  write: (writer: BulkWriter, document: QueryDocumentSnapshot) => Promise<unknown> | null,
): Promise<void> {
  const writer = query.firestore.bulkWriter();
  const errors: (Error & { code: GrpcStatus })[] = [];
  for await (const page of readPages(query)) {
    const writes = page.map((document) =>
      write(writer, document)?.catch((error) => errors.push(error)),
    );
    await Promise.all([writer.flush(), ...writes]);
  }
  await writer.close();
  // A document that was renewed or deleted since the read needs nothing more.
  const error = errors.find(({ code }) => code !== GrpcStatus.FAILED_PRECONDITION);
  if (error) throw error;
}

function deleteDocuments(
  query: Query,
  isExpired: (document: QueryDocumentSnapshot) => boolean = () => true,
): Promise<void> {
  return writeDocuments(query, (writer, document) =>
    isExpired(document)
      ? writer.delete(document.ref, { lastUpdateTime: document.updateTime })
      : null,
  );
}

function clearFields(query: Query, fields: Record<string, null>): Promise<void> {
  return writeDocuments(query, (writer, { ref, updateTime }) =>
    writer.update(ref, fields, { lastUpdateTime: updateTime }),
  );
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
      (document) =>
        isPositionExpired(
          getRecordedAt(document),
          selectByUser(retainingEvents, document.get('userId')),
          now,
        ),
    ),
    // During an SOS the last position stays, because the walker's phone may have lost power there.
    deleteDocuments(
      firestore.collection(COLLECTIONS.liveLocations).where('recordedAt', '<', cutoff),
      (document) =>
        isPositionExpired(getRecordedAt(document), selectByUser(activeEvents, document.id), now),
    ),
    // A ping that a wrong phone clock dated in the future would otherwise be kept until then.
    deleteDocuments(
      firestore
        .collection(COLLECTIONS.locationPings)
        .where('recordedAt', '>', new Date(now + POSITION_RETENTION_MS)),
    ),
    clearFields(events.where('lastFixAt', '<', sosCutoff), NO_POSITION),
    clearFields(
      firestore.collection(COLLECTIONS.contactLinks).where('sos.fix.recordedAt', '<', sosCutoff),
      { 'sos.fix': null },
    ),
    clearFields(firestore.collection(COLLECTIONS.contactLinks).where('walk.endedAt', '<', cutoff), {
      walk: null,
    }),
    deleteDocuments(firestore.collection(COLLECTIONS.routePlans).where('createdAt', '<', cutoff)),
    ...EXPIRING_COLLECTIONS.map((name) =>
      deleteDocuments(firestore.collection(name).where('expiresAt', '<=', new Date(now))),
    ),
  ]);
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} clean-up steps failed`);
}
