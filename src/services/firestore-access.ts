import { FirebaseError } from 'firebase/app';
import {
  disableNetwork,
  type DocumentReference,
  type DocumentSnapshot,
  enableNetwork,
  type Firestore,
  onSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import type { z } from 'zod';

import { RefusalError } from '@domain/refusal';
import { SECOND_MS } from '@domain/time';

import { ConnectionError } from '@/utils/connection-error';
import { logFailure, reportFailure } from '@/utils/log-failure';

import type { Unsubscribe } from './device';
import { type Observer, subscribePersistently } from './persistent-subscription';

export type { Observer };

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

// Offline, the SDK reports its empty in-memory cache as a result, which must never replace stored
// data. Those snapshots are skipped, and metadata changes signal that the server has responded.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function parseSnapshot<Value>(schema: z.ZodType<Value>, snapshot: DocumentSnapshot): Value {
  return schema.parse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id });
}

/** Skips a document that `schema` rejects, such as one with an enum value from a newer server. */
function parseValidSnapshots<Value>(schema: z.ZodType<Value>, snapshots: DocumentSnapshot[]) {
  return snapshots.flatMap((snapshot) => {
    try {
      return [parseSnapshot(schema, snapshot)];
    } catch (error) {
      reportFailure(`parse.${snapshot.ref.parent.id}`)(error);
      return [];
    }
  });
}

export function subscribeToDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  return subscribePersistently<DocumentSnapshot>(
    (onValue, onError) => onSnapshot(reference, LISTEN_OPTIONS, onValue, onError),
    {
      onError: observer.onError,
      onValue(snapshot) {
        if (snapshot.metadata.fromCache) return;
        if (!snapshot.exists()) return observer.onValue(null);
        const [value] = parseValidSnapshots(schema, [snapshot]);
        if (value) observer.onValue(value);
        else observer.onError?.(new Error(`A document in ${reference.parent.id} is invalid`));
      },
    },
  );
}

export function subscribeToQuery<Value>(
  query: Query,
  schema: z.ZodType<Value>,
  observer: Observer<Value[]>,
): Unsubscribe {
  return subscribePersistently<QuerySnapshot>(
    (onValue, onError) => onSnapshot(query, LISTEN_OPTIONS, onValue, onError),
    {
      onError: observer.onError,
      onValue({ docs, metadata }) {
        if (!metadata.fromCache) observer.onValue(parseValidSnapshots(schema, docs));
      },
    },
  );
}

/** On React Native, Firestore cannot see the network return, and would back off for up to 90 s. */
export function restartConnection(firestore: Firestore): void {
  Promise.all([disableNetwork(firestore), enableNetwork(firestore)]).catch(
    logFailure('reconnectFirestore'),
  );
}

/**
 * Awaits a read or write with a timeout, because a write never settles offline. Rejects with a
 * RefusalError when the security rules deny it. The full SDK still sends a write that timed out, so a
 * write whose failure is shown, or that a newer one replaces, uses Firestore Lite, which has no queue.
 */
export async function awaitRequest<Value>(
  request: Promise<Value>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Value> {
  try {
    return await pTimeout(request, { milliseconds: timeoutMs });
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') {
      throw new RefusalError('permission_denied', error.message);
    }
    throw new ConnectionError('Firestore request received no response', { cause: error });
  }
}
