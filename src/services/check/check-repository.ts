import { collection, type Firestore, limit, orderBy, query, where } from 'firebase/firestore';

import { type SecurityCheck, securityCheckSchema } from '@domain/schemas/check';
import { COLLECTIONS } from '@domain/schemas/collections';

import type { Unsubscribe } from '@/services/device';
import { type Observer, subscribeToQuery } from '@/services/firestore-access';

export interface CheckRepository {
  subscribeToRecentChecks(userId: string, observer: Observer<SecurityCheck[]>): Unsubscribe;
}

/** More than one, because the record of a withdrawn start can be newer than the running check. */
const RECENT_CHECK_COUNT = 5;

export function createCheckRepository(firestore: Firestore): CheckRepository {
  const checks = collection(firestore, COLLECTIONS.securityChecks);
  return {
    subscribeToRecentChecks: (userId, observer) =>
      subscribeToQuery(
        query(
          checks,
          where('userId', '==', userId),
          orderBy('startedAt', 'desc'),
          limit(RECENT_CHECK_COUNT),
        ),
        securityCheckSchema,
        observer,
      ),
  };
}
