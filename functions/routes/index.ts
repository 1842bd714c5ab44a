import { consumeDailyLimit } from '../common/daily-limit';
import { defineCallable } from '../common/define-callable';
import { WARM_OPTIONS } from '../common/deploy-parameters';
import type { FunctionDependencies } from '../dependencies';
import { defineSafeSpacesEndpoint } from './list-safe-spaces';
import { createPlanRouteHandler } from './plan-route';

export function createRouteFunctions(dependencies: FunctionDependencies) {
  const planRoute = createPlanRouteHandler(dependencies);
  const planRouteWithinLimit: typeof planRoute = async (_dependencies, caller, request) => {
    await consumeDailyLimit(dependencies, caller.user.id, 'route');
    return planRoute(dependencies, caller, request);
  };
  return {
    listSafeSpaces: defineSafeSpacesEndpoint(dependencies),
    planRoute: defineCallable(dependencies, 'planRoute', planRouteWithinLimit, WARM_OPTIONS),
  };
}
