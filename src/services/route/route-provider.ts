import { doc, type Firestore, updateDoc } from 'firebase/firestore';

import type { PlanUpdate } from '@domain/navigation/walk-events';
import type { CallableInput } from '@domain/schemas/callables';
import { COLLECTIONS } from '@domain/schemas/collections';
import { timestampSchema } from '@domain/schemas/fields';
import type { RoutePlan } from '@domain/schemas/route';

import { awaitRequest } from '@/services/firestore-access';
import type { FunctionsClient } from '@/services/functions-client';

export interface RouteProvider {
  /** Rejects with a RefusalError when there is no route, and with a ConnectionError otherwise. */
  planRoute(request: CallableInput<'planRoute'>, timeoutMs: number): Promise<RoutePlan>;
  updatePlan(planId: string, update: PlanUpdate): Promise<void>;
}

export function createRouteProvider(
  firestore: Firestore,
  functions: FunctionsClient,
): RouteProvider {
  return {
    planRoute: async (request, timeoutMs) =>
      (await functions.call('planRoute', request, timeoutMs)).plan,
    updatePlan: (planId, { startedAt, ...fields }) =>
      awaitRequest(
        updateDoc(doc(firestore, COLLECTIONS.routePlans, planId), {
          ...fields,
          ...(startedAt !== undefined && { startedAt: timestampSchema.encode(startedAt) }),
        }),
      ),
  };
}
