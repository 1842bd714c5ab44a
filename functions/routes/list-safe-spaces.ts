import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import { safetyFeatureSchema } from '@domain/schemas/feature';
import {
  PUBLIC_SAFE_SPACES_MAX_AGE_S,
  publicClosureSchema,
  type PublicSafeSpace,
  type PublicSafeSpaceList,
  publicSafeSpaceSchema,
} from '@domain/schemas/public-safe-spaces';
import { SECOND_MS } from '@domain/time';

import { logCrash } from '../common/crash-log';
import { definePublicEndpoint } from '../common/define-public-endpoint';
import { parseDocuments } from '../common/documents';
import type { FunctionDependencies } from '../dependencies';

const MAX_AGE_MS = PUBLIC_SAFE_SPACES_MAX_AGE_S * SECOND_MS;

async function readActiveSafeSpaces(firestore: Firestore): Promise<PublicSafeSpace[]> {
  const snapshot = await firestore
    .collection(COLLECTIONS.safetyFeatures)
    .where('type', '==', 'safe_space')
    .where('active', '==', true)
    .where('deleted', '==', false)
    .get();
  return parseDocuments(safetyFeatureSchema, snapshot).map((feature) =>
    publicSafeSpaceSchema.parse(feature),
  );
}

async function readList(firestore: Firestore): Promise<PublicSafeSpaceList> {
  const [safeSpaces, closures] = await Promise.all([
    readActiveSafeSpaces(firestore),
    firestore.collection(COLLECTIONS.streetClosures).get(),
  ]);
  return { safeSpaces, closures: parseDocuments(publicClosureSchema, closures) };
}

/** Returns the endpoint that gives the active safe spaces and the closures to anyone, with no sign-in. */
export function defineSafeSpacesEndpoint({ clock, firestore }: FunctionDependencies) {
  // The promise is cached, so that requests which arrive together share one read.
  let cache: { readAt: number; list: Promise<PublicSafeSpaceList> } | null = null;

  return definePublicEndpoint(PUBLIC_SAFE_SPACES_MAX_AGE_S, async () => {
    if (!cache || Math.abs(clock.now() - cache.readAt) >= MAX_AGE_MS) {
      cache = { readAt: clock.now(), list: readList(firestore) };
    }
    try {
      return await cache.list;
    } catch (error) {
      cache = null;
      logCrash('listSafeSpaces', error);
      return null;
    }
  });
}
