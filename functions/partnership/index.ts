import { findLightingGaps } from '@domain/partnership/lighting-gaps';
import { PARTNERSHIP_MAX_AGE_S } from '@domain/schemas/partnership';

import { defineCallable } from '../common/define-callable';
import { definePublicEndpoint } from '../common/define-public-endpoint';
import { getCachedPartnership, refreshPartnership } from '../common/partnership-cache';
import type { FunctionDependencies } from '../dependencies';
import { requireEditor } from '../editors/editor-role';
import { createSafetyMapCache } from '../routes/safety-map-cache';

export function createPartnershipFunctions(dependencies: FunctionDependencies) {
  const safetyMapCache = createSafetyMapCache(dependencies.firestore);
  return {
    getPartnership: definePublicEndpoint(PARTNERSHIP_MAX_AGE_S, async () =>
      (await refreshPartnership(dependencies))
        ? { details: getCachedPartnership(dependencies) }
        : null,
    ),
    listLightingGaps: defineCallable(dependencies, 'listLightingGaps', async ({ town }, caller) => {
      requireEditor(caller);
      const safetyMap = await safetyMapCache.loadSafetyMap();
      return findLightingGaps(town.getStreetGraph(), town.getPlaces(), safetyMap);
    }),
  };
}
