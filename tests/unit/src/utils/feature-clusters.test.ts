import { calculateBounds } from '@domain/geometry/coordinates';
import { FEATURE_TYPES, type FeatureType } from '@domain/schemas/feature';

import { type ClusterQuery, selectFeatureClusters } from '@/utils/feature-clusters';

import { buildFeature, buildPosition } from '../../../support/builders';

/** Spreads `count` features over a square of 500 m. */
function buildGrid(type: FeatureType, count: number) {
  const columnCount = Math.ceil(Math.sqrt(count));
  const spacingM = 500 / columnCount;
  return Array.from({ length: count }, (_, index) => {
    const eastM = (index % columnCount) * spacingM;
    const northM = Math.floor(index / columnCount) * spacingM;
    return buildFeature({ id: `${type}-${index}`, type, ...buildPosition(eastM, northM) });
  });
}

function buildQuery(overrides: Partial<ClusterQuery> = {}): ClusterQuery {
  return {
    bounds: calculateBounds([buildPosition(-10, -10), buildPosition(510, 510)]),
    zoomLevel: 16,
    types: FEATURE_TYPES,
    includesInactive: false,
    maxCount: 200,
    ...overrides,
  };
}

const listIds = (...parameters: Parameters<typeof selectFeatureClusters>) =>
  selectFeatureClusters(...parameters).map(({ feature }) => feature.id);

it.each([15, 16, 18, 20])('bounds the markers for 2,000 lights in view at zoom %d', (zoomLevel) => {
  const markerCount = listIds(buildGrid('light', 2_000), buildQuery({ zoomLevel })).length;

  expect(markerCount).toBeGreaterThanOrEqual(50);
  expect(markerCount).toBeLessThanOrEqual(200);
});

it('bounds the markers for 2,000 features of every type', () => {
  const features = FEATURE_TYPES.flatMap((type) => buildGrid(type, 2_000));

  expect(listIds(features, buildQuery({ zoomLevel: 19 })).length).toBeLessThanOrEqual(200);
});

it('keeps a safe space among 2,000 lights', () => {
  const features = [...buildGrid('light', 2_000), buildFeature({ id: 'hall' })];

  expect(listIds(features, buildQuery())).toContain('hall');
});

it('counts every camera in exactly one cluster', () => {
  const clusters = selectFeatureClusters(buildGrid('cctv', 400), buildQuery());

  expect(clusters.flatMap(({ members }) => members)).toHaveLength(400);
});

it('shows no lights when zoomed out', () => {
  expect(listIds(buildGrid('light', 4), buildQuery({ zoomLevel: 14 }))).toEqual([]);
});

it('excludes a feature outside the bounds', () => {
  expect(listIds([buildFeature(buildPosition(900, 0))], buildQuery())).toEqual([]);
});

it('excludes a type that is switched off', () => {
  const features = [...buildGrid('cctv', 1), ...buildGrid('guardian', 1)];

  expect(listIds(features, buildQuery({ types: ['guardian'] }))).toEqual(['guardian-0']);
});

it.each([
  [false, []],
  [true, ['hall']],
])('with includesInactive %s, lists the inactive features %j', (includesInactive, expectedIds) => {
  const features = [buildFeature({ id: 'hall', active: false })];

  expect(listIds(features, buildQuery({ includesInactive }))).toEqual(expectedIds);
});
