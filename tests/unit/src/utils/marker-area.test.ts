import { calculateBounds } from '@domain/geometry/coordinates';

import { updateMarkerArea } from '@/utils/marker-area';

import { buildPosition } from '../../../support/builders';

function buildViewport(eastM: number, zoom = 16) {
  const bounds = calculateBounds([
    buildPosition(eastM - 200, -300),
    buildPosition(eastM + 200, 300),
  ]);
  return { centre: buildPosition(eastM), bounds, zoom };
}

const area = updateMarkerArea(null, buildViewport(0));

it('keeps the area after a small movement', () => {
  expect(updateMarkerArea(area, buildViewport(30))).toBe(area);
});

it('moves the area before the viewport reaches its edge', () => {
  expect(updateMarkerArea(area, buildViewport(140)).bounds.maxLon).toBeGreaterThan(
    area.bounds.maxLon,
  );
});

it('changes the area with the zoom level', () => {
  expect(updateMarkerArea(area, buildViewport(0, 17.2)).zoomLevel).toBe(17);
});
