import type { Firestore } from 'firebase-admin/firestore';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import { calculateTravelBearingDeg, DIRECTION_WINDOW_MS } from '@domain/location/travel-direction';
import { sanitizeName } from '@domain/sanitize-name';
import { COLLECTIONS } from '@domain/schemas/collections';
import type { ContactLink } from '@domain/schemas/contact';
import { emergencyProfileSchema } from '@domain/schemas/emergency-profile';
import { type LocationFix, locationFixSchema } from '@domain/schemas/location';
import type { SosEvent } from '@domain/schemas/sos';
import type { SosDetails } from '@domain/schemas/watch';
import { isPractice } from '@domain/sos/event-transitions';
import { SECOND_MS } from '@domain/time';

import { logCrash } from './crash-log';
import { parseDocument, parseDocuments } from './documents';
import { getLiveLocationReference } from './references';

/** One hour at the SOS ping interval. */
const MAX_TRAIL_PING_COUNT = 360;
const MAX_TRAIL_ACCURACY_M = 100;
const READ_TIMEOUT_MS = 2 * SECOND_MS;

const planSchema = z.object({
  destLabel: z.string(),
  candidates: z.array(z.object({ polyline: z.string() })),
});

/** An alert must not wait for a detail, or fail with it. */
async function readOptional<Value>(
  operationName: string,
  request: Promise<Value>,
): Promise<Value | null> {
  try {
    return await pTimeout(request, { milliseconds: READ_TIMEOUT_MS });
  } catch (error) {
    logCrash(operationName, error);
    return null;
  }
}

async function readProfile(firestore: Firestore, userId: string) {
  const snapshot = await firestore.collection(COLLECTIONS.emergencyProfiles).doc(userId).get();
  const profile = parseDocument(emergencyProfileSchema, snapshot);
  return profile?.fullName ? { ...profile, fullName: sanitizeName(profile.fullName) } : profile;
}

/** Returns the newest pings recorded at or after `since`, oldest first. */
async function readPings(firestore: Firestore, userId: string, since: number) {
  const snapshot = await firestore
    .collection(COLLECTIONS.locationPings)
    .where('userId', '==', userId)
    .where('recordedAt', '>=', new Date(since))
    .orderBy('recordedAt', 'desc')
    .limit(MAX_TRAIL_PING_COUNT)
    .get();
  return parseDocuments(locationFixSchema, snapshot).reverse();
}

/** A plan whose walk ended offline stays active, so it must also match the published route. */
async function readDestinationLabel(firestore: Firestore, userId: string) {
  const [liveLocation, plans] = await Promise.all([
    getLiveLocationReference(firestore, userId).get(),
    firestore
      .collection(COLLECTIONS.routePlans)
      .where('userId', '==', userId)
      .where('state', '==', 'active')
      .get(),
  ]);
  const plan = parseDocuments(planSchema, plans).find(({ candidates }) =>
    candidates.some(({ polyline }) => polyline === liveLocation.get('routePolyline')),
  );
  return plan ? sanitizeName(plan.destLabel) : null;
}

/**
 * Returns null unless `link` is accepted and `event` is a real, active SOS. The e-mail, the page and
 * the app all get the details here. `fix` is the position that the contact is shown.
 */
export async function readSosDetails(
  firestore: Firestore,
  link: ContactLink,
  event: SosEvent,
  fix: LocationFix | null,
): Promise<SosDetails | null> {
  if (link.status !== 'accepted' || event.state !== 'active' || isPractice(event)) return null;
  const { userId, startedAt } = event;
  // Pings from before the SOS give the first alert a direction. They are not part of the trail.
  const [profile, pings, destinationLabel] = await Promise.all([
    readOptional('readProfile', readProfile(firestore, userId)),
    readOptional('readPings', readPings(firestore, userId, startedAt - DIRECTION_WINDOW_MS)),
    readOptional('readDestinationLabel', readDestinationLabel(firestore, userId)),
  ]);
  const trail = (pings ?? [])
    .filter((ping) => ping.recordedAt >= startedAt && ping.accuracyM <= MAX_TRAIL_ACCURACY_M)
    .map(({ lat, lon }) => ({ lat, lon }));
  const bearingDeg = pings && fix && calculateTravelBearingDeg(pings, fix);
  return { profile, trail, bearingDeg, destinationLabel };
}
