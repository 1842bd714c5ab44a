import { randomUUID } from 'node:crypto';

import { type Coordinates, offsetCoordinates } from '@domain/geometry/coordinates';
import { COLLECTIONS } from '@domain/schemas/collections';
import type { User } from '@domain/schemas/user';

import { createUser, setLiveLocation } from './people';
import { firestore } from './stack';
import type { TestServer } from './test-server';

/** Metres east and north of the end of the walk. */
const TRAIL_OFFSETS_M = [
  [70, -60],
  [35, -60],
  [0, -60],
  [0, -30],
  [0, 0],
];

export async function setEmergencyProfile(walker: User): Promise<void> {
  await firestore
    .collection(COLLECTIONS.emergencyProfiles)
    .doc(walker.id)
    .set({
      fullName: 'Alex Reed',
      birthYear: new Date().getFullYear() - 24,
      description: 'Short dark hair, green coat',
      medicalNote: 'Has asthma',
    });
}

/** Writes the pings of a walk that ends northwards at `end`, for a walker whose app is not open. */
export async function walkNorth(walker: User, end: Coordinates): Promise<void> {
  for (const [eastM, northM] of TRAIL_OFFSETS_M) {
    const fix = { ...offsetCoordinates(end, eastM, northM), accuracyM: 8, recordedAt: new Date() };
    await firestore
      .collection(COLLECTIONS.locationPings)
      .add({ ...fix, userId: walker.id, context: 'sos' });
  }
  await setLiveLocation(walker, { ...end, batteryLevel: 0.34 });
}

/** Adds a contact during the SOS, who accepts and says "I'm on my way". */
export async function addContactOnTheWay(server: TestServer, walker: User, sosId: string) {
  const priya = await createUser('Priya');
  const input = { name: 'Priya', email: priya.email, phone: null, shareLocation: false };
  const link = await server.callAs(walker, 'addContact', { ...input, requestId: randomUUID() });
  await server.callAs(priya, 'respondToInvitation', { ...link, isAccepted: true });
  await server.callAs(priya, 'markAlertSeen', { ...link, sosId, isOnMyWay: true });
}
