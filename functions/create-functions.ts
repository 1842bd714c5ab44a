import { defineCrashEndpoint } from './account/report-crash';
import { defineCallableGroup } from './common/define-callable';
import { createCallableHandlers } from './create-callable-handlers';
import type { FunctionDependencies } from './dependencies';
import { createDueWorkFunctions } from './due-work';
import { defineSnapshotJob } from './features';
import { definePagesEndpoint } from './pages';
import { definePartnershipEndpoint } from './partnership/get-partnership';
import { defineSafeSpacesEndpoint } from './routes/list-safe-spaces';

/** Returns every Cloud Function by its deployed name. It performs no I/O. */
export function createFunctions(dependencies: FunctionDependencies) {
  const handlers = createCallableHandlers(dependencies);
  return {
    safety: defineCallableGroup(dependencies, 'safety', handlers),
    routes: defineCallableGroup(dependencies, 'routes', handlers),
    general: defineCallableGroup(dependencies, 'general', handlers),
    pages: definePagesEndpoint(dependencies),
    getPartnership: definePartnershipEndpoint(dependencies),
    listSafeSpaces: defineSafeSpacesEndpoint(dependencies),
    reportCrash: defineCrashEndpoint(dependencies),
    updateFeatureSnapshot: defineSnapshotJob(dependencies),
    ...createDueWorkFunctions(dependencies),
  };
}
