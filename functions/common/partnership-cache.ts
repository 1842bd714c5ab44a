import type { Firestore } from 'firebase-admin/firestore';
import pTimeout from 'p-timeout';

import { COLLECTIONS } from '@domain/schemas/collections';
import {
  DETAILS_ID,
  PARTNERSHIP_MAX_AGE_S,
  type PartnershipDetails,
  partnershipDetailsSchema,
} from '@domain/schemas/partnership';
import { SECOND_MS } from '@domain/time';

import type { FunctionDependencies } from '../dependencies';
import { logCrash } from './crash-log';
import { parseDocument } from './documents';

type CacheDependencies = Pick<FunctionDependencies, 'clock' | 'firestore'>;

interface PartnershipCache {
  /** The result of the last successful read. */
  details: PartnershipDetails | null;
  /** Resolves to whether the read succeeded. Requests that arrive together share it. */
  read: { startedAt: number; result: Promise<boolean> } | null;
}

const MAX_AGE_MS = PARTNERSHIP_MAX_AGE_S * SECOND_MS;
const MAX_WAIT_MS = SECOND_MS;

const cacheByDatabase = new WeakMap<Firestore, PartnershipCache>();

function getCache(firestore: Firestore): PartnershipCache {
  const cache = cacheByDatabase.get(firestore) ?? { details: null, read: null };
  cacheByDatabase.set(firestore, cache);
  return cache;
}

async function readIntoCache(firestore: Firestore, cache: PartnershipCache): Promise<boolean> {
  try {
    const snapshot = await firestore.collection(COLLECTIONS.partnership).doc(DETAILS_ID).get();
    cache.details = parseDocument(partnershipDetailsSchema, snapshot);
    return true;
  } catch (error) {
    cache.read = null;
    logCrash('readPartnership', error);
    return false;
  }
}

/** Reads the details unless the cache is current. Resolves to false after a failure, and never rejects. */
export function refreshPartnership({ clock, firestore }: CacheDependencies): Promise<boolean> {
  const cache = getCache(firestore);
  if (!cache.read || Math.abs(clock.now() - cache.read.startedAt) >= MAX_AGE_MS) {
    cache.read = { startedAt: clock.now(), result: readIntoCache(firestore, cache) };
  }
  return cache.read.result;
}

/** Performs no I/O, so an SOS can use it. Call `refreshPartnership` earlier, without awaiting it. */
export function getCachedPartnership({ firestore }: CacheDependencies): PartnershipDetails | null {
  return getCache(firestore).details;
}

/** Waits up to MAX_WAIT_MS for a refresh, and then returns whatever is cached. */
export async function loadPartnership(dependencies: CacheDependencies) {
  await pTimeout(refreshPartnership(dependencies), { milliseconds: MAX_WAIT_MS, message: false });
  return getCachedPartnership(dependencies);
}
