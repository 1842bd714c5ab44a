import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  type Firestore,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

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
  addPing(ping: LocationPing): Promise<void>;
  setLiveLocation(userId: string, liveLocation: LiveLocation): Promise<void>;
  deleteLiveLocation(userId: string): Promise<void>;
  subscribeToLiveLocation(walkerId: string, observer: Observer<LiveLocation | null>): Unsubscribe;
}

export function createLocationRepository(firestore: Firestore): LocationRepository {
  const getLiveReference = (userId: string) => doc(firestore, COLLECTIONS.liveLocations, userId);
  return {
    async addPing(ping) {
      await awaitRequest(
        addDoc(collection(firestore, COLLECTIONS.locationPings), locationPingSchema.encode(ping)),
      );
    },
    setLiveLocation: (userId, liveLocation) =>
      awaitRequest(
        setDoc(getLiveReference(userId), {
          ...liveLocationSchema.encode(liveLocation),
          receivedAt: serverTimestamp(),
        }),
      ),
    deleteLiveLocation: (userId) => awaitRequest(deleteDoc(getLiveReference(userId))),
    subscribeToLiveLocation: (walkerId, observer) =>
      subscribeToDocument(getLiveReference(walkerId), liveLocationSchema, observer),
  };
}
