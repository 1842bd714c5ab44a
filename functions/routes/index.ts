import { defineCallable } from '../common/define-callable';
import { WARM_OPTIONS } from '../common/deploy-parameters';
import type { FunctionDependencies } from '../dependencies';
import { createPlanRouteHandler } from './plan-route';

export function createRouteFunctions(dependencies: FunctionDependencies) {
  const planRoute = createPlanRouteHandler(dependencies);
  return { planRoute: defineCallable(dependencies, 'planRoute', planRoute, WARM_OPTIONS) };
}
