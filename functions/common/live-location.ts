import { limitFixTime } from '@domain/location/fix-time';
import {
  type LiveLocation,
  liveLocationSchema,
  type LocationFix,
  locationFixSchema,
} from '@domain/schemas/location';

import type { FunctionDependencies } from '../dependencies';
import { getLiveLocationReference } from './references';

/**
 * Reads outside any transaction, so that pings and alerts never wait for each other. The app writes
 * this document, so an invalid one counts as no position and cannot fail an SOS.
 */
export async function readLiveLocation(
  { firestore, clock }: FunctionDependencies,
  userId: string,
): Promise<LiveLocation | null> {
  const snapshot = await getLiveLocationReference(firestore, userId).get();
  const fix = locationFixSchema.safeParse(snapshot.data()).data;
  if (!fix || !snapshot.updateTime) return null;
  const storedForMs = snapshot.readTime.toMillis() - snapshot.updateTime.toMillis();
  const { batteryLevel = null, routePolyline = null } =
    liveLocationSchema.safeParse(snapshot.data()).data ?? {};
  return { ...limitFixTime(fix, clock.now() - storedForMs), batteryLevel, routePolyline };
}

export async function readLiveFix(
  dependencies: FunctionDependencies,
  userId: string,
): Promise<LocationFix | null> {
  const location = await readLiveLocation(dependencies, userId);
  if (!location) return null;
  const { lat, lon, accuracyM, recordedAt } = location;
  return { lat, lon, accuracyM, recordedAt };
}
