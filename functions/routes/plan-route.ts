import { type PlannedRoutes, planRoutes } from '@domain/routing/route-planner';
import { planShortestRoute } from '@domain/routing/shortest-route';
import { COLLECTIONS } from '@domain/schemas/collections';
import { type RoutePlan, routePlanSchema } from '@domain/schemas/route';

import type { CallableHandler } from '../common/define-callable';
import { encodeDocument } from '../common/documents';
import type { NetworkCache } from './network-cache';

export function createPlanRouteHandler(networkCache: NetworkCache): CallableHandler<'planRoute'> {
  return async ({ firestore, clock, town }, { user }, { origin, destination }) => {
    const network = await networkCache.getCurrentNetwork();
    const routes: PlannedRoutes = network
      ? planRoutes(network, origin, destination)
      : {
          candidates: [planShortestRoute(town.getStreetGraph(), origin, destination)],
          unscoredReason: 'no_boundary',
        };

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
