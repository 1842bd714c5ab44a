import { collection, type Firestore, limit, orderBy, query, where } from 'firebase/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import {
  type AlertDelivery,
  alertDeliverySchema,
  type SosEvent,
  sosEventSchema,
} from '@domain/schemas/sos';

import type { Unsubscribe } from '@/services/device';
import { type Observer, subscribeToQuery } from '@/services/firestore-access';

export interface SosRepository {
  /** The user's newest events. Ended ones are included, so that an end on another phone is seen. */
  subscribeToRecentEvents(userId: string, observer: Observer<SosEvent[]>): Unsubscribe;
  subscribeToDeliveries(
    userId: string,
    sosId: string,
    observer: Observer<AlertDelivery[]>,
  ): Unsubscribe;
}

const RECENT_EVENT_COUNT = 20;

export function createSosRepository(firestore: Firestore): SosRepository {
  return {
    subscribeToRecentEvents: (userId, observer) =>
      subscribeToQuery(
        query(
          collection(firestore, COLLECTIONS.sosEvents),
          where('userId', '==', userId),
          orderBy('startedAt', 'desc'),
          limit(RECENT_EVENT_COUNT),
        ),
        sosEventSchema,
        observer,
      ),
    subscribeToDeliveries: (userId, sosId, observer) =>
      subscribeToQuery(
        query(
          collection(firestore, COLLECTIONS.alertDeliveries),
          where('userId', '==', userId),
          where('sosId', '==', sosId),
        ),
        alertDeliverySchema,
        observer,
      ),
  };
}
