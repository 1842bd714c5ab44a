import { findLightingGaps } from '@domain/partnership/lighting-gaps';

import type { CallableHandler } from '../common/define-callable';
import { requireEditor } from '../editors/editor-role';
import type { SafetyMapCache } from '../routes/safety-map-cache';

export function createLightingGapsHandler(
  safetyMapCache: SafetyMapCache,
): CallableHandler<'listLightingGaps'> {
  return async ({ town }, caller) => {
    requireEditor(caller);
    const safetyMap = await safetyMapCache.loadSafetyMap();
    return findLightingGaps(town.getStreetGraph(), town.getPlaces(), safetyMap);
  };
}
