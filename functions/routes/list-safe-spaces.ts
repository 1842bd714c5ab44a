import type { Firestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@domain/schemas/callables';
import { COLLECTIONS } from '@domain/schemas/collections';
import { safetyFeatureSchema } from '@domain/schemas/feature';
import {
  PUBLIC_SAFE_SPACES_MAX_AGE_S,
  type PublicSafeSpace,
  publicSafeSpaceSchema,
} from '@domain/schemas/public-safe-spaces';
import { SECOND_MS } from '@domain/time';

import { logCrash } from '../common/crash-log';
import { parseDocuments } from '../common/documents';
import type { FunctionDependencies } from '../dependencies';

const MAX_AGE_MS = PUBLIC_SAFE_SPACES_MAX_AGE_S * SECOND_MS;
/** With the cache, this bounds the reads that callers with no account can cause. */
const MAX_INSTANCE_COUNT = 2;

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

/** Returns the endpoint that gives the active safe spaces to anyone, with no sign-in. */
export function defineSafeSpacesEndpoint({ clock, firestore }: FunctionDependencies) {
  // The promise is cached, so that requests which arrive together share one query.
  let cache: { readAt: number; safeSpaces: Promise<PublicSafeSpace[]> } | null = null;

  const options = {
    region: FUNCTIONS_REGION,
    invoker: 'public',
    cors: true,
    maxInstances: MAX_INSTANCE_COUNT,
  };
  return onRequest(options, async (request, response) => {
    if (request.method !== 'GET') return void response.set('Allow', 'GET').sendStatus(405);
    if (!cache || Math.abs(clock.now() - cache.readAt) >= MAX_AGE_MS) {
      cache = { readAt: clock.now(), safeSpaces: readActiveSafeSpaces(firestore) };
    }
    try {
      const safeSpaces = await cache.safeSpaces;
      response.set('Cache-Control', `public, max-age=${PUBLIC_SAFE_SPACES_MAX_AGE_S}`);
      response.json({ safeSpaces });
    } catch (error) {
      cache = null;
      logCrash('listSafeSpaces', error);
      response.sendStatus(503);
    }
  });
}
