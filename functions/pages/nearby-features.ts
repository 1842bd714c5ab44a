import pTimeout from 'p-timeout';

import type { Bounds } from '@domain/geometry/coordinates';
import { getFeatureStatus } from '@domain/hours/opening-hours';
import { COLLECTIONS } from '@domain/schemas/collections';
import { type MapFeature, safetyFeatureSchema } from '@domain/schemas/feature';
import { SECOND_MS } from '@domain/time';

import { logCrash } from '../common/crash-log';
import { parseDocuments } from '../common/documents';
import type { FunctionDependencies } from '../dependencies';

const MAX_DRAWN_FEATURE_COUNT = 2_000;
const QUERY_TIMEOUT_MS = 2 * SECOND_MS;

/**
 * Returns the active features within `bounds`, without those that are closed or off duty. A failed or
 * slow query gives none, because the walker's position must not wait for them.
 */
export async function readNearbyFeatures(
  { firestore, clock, town }: FunctionDependencies,
  bounds: Bounds,
): Promise<MapFeature[]> {
  const query = firestore
    .collection(COLLECTIONS.safetyFeatures)
    .where('lat', '>=', bounds.minLat)
    .where('lat', '<=', bounds.maxLat)
    .where('lon', '>=', bounds.minLon)
    .where('lon', '<=', bounds.maxLon)
    .limit(MAX_DRAWN_FEATURE_COUNT);
  try {
    const snapshot = await pTimeout(query.get(), { milliseconds: QUERY_TIMEOUT_MS });
    return parseDocuments(safetyFeatureSchema, snapshot).filter(
      (feature) =>
        feature.active &&
        !feature.deleted &&
        getFeatureStatus(feature, clock.now(), town.config.timeZone).state !== 'closed',
    );
  } catch (error) {
    logCrash('readNearbyFeatures', error);
    return [];
  }
}
