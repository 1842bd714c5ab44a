import { addDoc, collection, doc, type Firestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import { COLLECTIONS } from '@domain/schemas/collections';
import {
  type LiveLocation,
  liveLocationSchema,
  type LocationPing,
  locationPingSchema,
} from '@domain/schemas/location';

import type { Unsubscribe } from '@/services/device';
import { awaitRequest, type Observer, subscribeToDocument } from '@/services/firestore-access';

export interface LocationRepository {
  /** Offline, the SDK queues the ping, so that the trail has no gap. */
  addPing(ping: LocationPing): Promise<void>;
  setLiveLocation(userId: string, liveLocation: LiveLocation, deviceId: string): Promise<void>;
  /** Leaves a position that a phone other than `deviceId` has written. */
  deleteLiveLocation(userId: string, deviceId: string): Promise<void>;
  subscribeToLiveLocation(walkerId: string, observer: Observer<LiveLocation | null>): Unsubscribe;
}

export function createLocationRepository(
  firestore: Firestore,
  firestoreLite: lite.Firestore,
): LocationRepository {
  const getLiveReference = (userId: string) =>
    lite.doc(firestoreLite, COLLECTIONS.liveLocations, userId);
  return {
    async addPing(ping) {
      await awaitRequest(
        addDoc(collection(firestore, COLLECTIONS.locationPings), locationPingSchema.encode(ping)),
      );
    },
    setLiveLocation: (userId, liveLocation, deviceId) =>
      awaitRequest(
        lite.setDoc(getLiveReference(userId), {
          ...liveLocationSchema.encode(liveLocation),
          deviceId,
          receivedAt: lite.serverTimestamp(),
        }),
      ),
    deleteLiveLocation(userId, deviceId) {
      async function deleteOwnLocation(transaction: lite.Transaction) {
        const snapshot = await transaction.get(getLiveReference(userId));
        if ((snapshot.get('deviceId') ?? deviceId) === deviceId) transaction.delete(snapshot.ref);
      }
      return awaitRequest(
        lite.runTransaction(firestoreLite, deleteOwnLocation, { maxAttempts: 1 }),
      );
    },
    subscribeToLiveLocation: (walkerId, observer) =>
      subscribeToDocument(
        doc(firestore, COLLECTIONS.liveLocations, walkerId),
        liveLocationSchema,
        observer,
      ),
  };
}
