import { useEffect, useMemo, useState } from 'react';

import { FEATURE_TYPES, type FeatureType } from '@domain/schemas/feature';

import { useServices } from '@/hooks/use-app-context';
import { createHiddenLayersStorage } from '@/storage/map/hidden-layers';
import { logFailure } from '@/utils/log-failure';

/** Returns the feature types that the Map shows. The choice persists across launches. */
export function useMapLayers() {
  const { device } = useServices();
  const [storage] = useState(() => createHiddenLayersStorage(device.storage));
  const [hiddenTypes, setHiddenTypes] = useState<FeatureType[]>([]);
  useEffect(() => void storage.load().then((types) => types && setHiddenTypes(types)), [storage]);

  const visibleTypes = useMemo(
    () => FEATURE_TYPES.filter((type) => !hiddenTypes.includes(type)),
    [hiddenTypes],
  );

  function setLayerVisibility(type: FeatureType, isVisible: boolean) {
    const otherTypes = hiddenTypes.filter((hiddenType) => hiddenType !== type);
    const nextHiddenTypes = isVisible ? otherTypes : [...otherTypes, type];
    setHiddenTypes(nextHiddenTypes);
    storage.save(nextHiddenTypes).catch(logFailure('storeHiddenLayers'));
  }

  return { visibleTypes, setLayerVisibility };
}
