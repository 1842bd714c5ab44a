import { createTownPlanner } from '@domain/routing/town-planner';
import { COLLECTIONS } from '@domain/schemas/collections';
import { type RoutePlan, routePlanSchema } from '@domain/schemas/route';

import { consumeDailyLimit } from '../common/daily-limit';
import type { CallableHandler } from '../common/define-callable';
import { encodeDocument } from '../common/documents';
import type { FunctionDependencies } from '../dependencies';
import type { SafetyMapCache } from './safety-map-cache';

export function createPlanRouteHandler(
  dependencies: FunctionDependencies,
  safetyMapCache: SafetyMapCache,
): CallableHandler<'planRoute'> {
  const planner = createTownPlanner(dependencies.town);

  return async ({ firestore, clock }, { user }, request) => {
    await consumeDailyLimit(dependencies, user.id, 'route');
    const routes = planner.planRoutes(await safetyMapCache.loadSafetyMap(), request, clock.now());

    const { destination } = request;
    const reference = firestore.collection(COLLECTIONS.routePlans).doc();
    const plan: RoutePlan = {
      id: reference.id,
      userId: user.id,
      destLabel: destination.label,
      destLat: destination.lat,
      destLon: destination.lon,
      ...routes,
      chosenIndex: 0,
      state: 'planned',
      createdAt: clock.now(),
      startedAt: null,
    };
    await reference.create(encodeDocument(routePlanSchema, plan));
    return { plan };
  };
}
