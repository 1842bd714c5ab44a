import { FirebaseError } from 'firebase/app';
import {
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import { RefusalError } from '@domain/refusal';
import { SECOND_MS } from '@domain/time';
import { applyTimeout } from '@domain/timeout';

import { ConnectionError } from '@/utils/connection-error';

import type { Unsubscribe } from './device';

export interface Observer<Value> {
  /** Called only with what the server has confirmed. It is never called offline. */
  onValue(value: Value): void;
  /** The subscription has ended. */
  onError(error: Error): void;
}

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

// Offline, the SDK reports its empty in-memory cache as a result, which must never replace stored
// data. Those snapshots are skipped, and metadata changes signal that the server has answered.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function parseSnapshot<Value>(schema: z.ZodType<Value>, snapshot: DocumentSnapshot): Value {
  return schema.parse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id });
}

export function subscribeToDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      observer.onValue(snapshot.exists() ? parseSnapshot(schema, snapshot) : null);
    },
    observer.onError,
  );
}

export function subscribeToQuery<Value>(
  query: Query,
  schema: z.ZodType<Value>,
  observer: Observer<Value[]>,
): Unsubscribe {
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      observer.onValue(snapshot.docs.map((document) => parseSnapshot(schema, document)));
    },
    observer.onError,
  );
}

/**
 * Awaits a read or write with a timeout, because a write never settles offline. Rejects with a
 * RefusalError when the security rules deny it. A write that timed out stays queued in the SDK.
 */
export async function awaitRequest<Value>(
  request: Promise<Value>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Value> {
  try {
    return await applyTimeout(request, timeoutMs);
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') {
      throw new RefusalError('permission_denied', error.message);
    }
    throw new ConnectionError('Firestore request got no answer from the server', { cause: error });
  }
}
