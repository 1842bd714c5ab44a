import type { Page } from '@playwright/test';

import type { Coordinates } from '@domain/geometry/coordinates';

/** Returns the colour of the uppermost line that the top screen's map has drawn at `position`. */
export function getLineColor(page: Page, position: Coordinates): Promise<string | undefined> {
  return page
    .locator('.maplibregl-map')
    .last()
    .evaluate(({ map }, { lat, lon }) => {
      const features = map.queryRenderedFeatures(map.project([lon, lat]));
      return features.find(({ layer }) => layer.type === 'line')?.properties.color;
    }, position);
}
