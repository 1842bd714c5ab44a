import { defineCallable } from '../common/define-callable';
import type { FunctionDependencies } from '../dependencies';
import { createNetworkCache } from './network-cache';
import { createPlanRouteHandler } from './plan-route';

export function createRouteFunctions(dependencies: FunctionDependencies) {
  const planRoute = createPlanRouteHandler(createNetworkCache(dependencies));
  // The street graph and the features stay in memory beside the Firebase SDKs.
  return { planRoute: defineCallable(dependencies, 'planRoute', planRoute, { memory: '512MiB' }) };
}
