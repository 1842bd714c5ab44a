import { doc, type Firestore, updateDoc } from 'firebase/firestore';

import type { Coordinates } from '@domain/geometry/coordinates';
import { COLLECTIONS } from '@domain/schemas/collections';
import { timestampSchema } from '@domain/schemas/fields';
import type { Destination, RoutePlan } from '@domain/schemas/route';

import { awaitRequest } from '@/services/firestore-access';
import type { FunctionsClient } from '@/services/functions-client';

export interface RouteProvider {
  /** Rejects with a RefusalError when there is no route, and with a ConnectionError otherwise. */
  planRoute(origin: Coordinates, destination: Destination, timeoutMs: number): Promise<RoutePlan>;
  startPlan(planId: string, chosenIndex: number, startedAt: number): Promise<void>;
  endPlan(planId: string, state: 'arrived' | 'cancelled'): Promise<void>;
}

export function createRouteProvider(
  firestore: Firestore,
  functions: FunctionsClient,
): RouteProvider {
  const getPlanReference = (planId: string) => doc(firestore, COLLECTIONS.routePlans, planId);
  return {
    async planRoute({ lat, lon }, destination, timeoutMs) {
      const request = { origin: { lat, lon }, destination };
      return (await functions.call('planRoute', request, timeoutMs)).plan;
    },
    startPlan: (planId, chosenIndex, startedAt) =>
      awaitRequest(
        updateDoc(getPlanReference(planId), {
          state: 'active',
          chosenIndex,
          startedAt: timestampSchema.encode(startedAt),
        }),
      ),
    endPlan: (planId, state) => awaitRequest(updateDoc(getPlanReference(planId), { state })),
  };
}
