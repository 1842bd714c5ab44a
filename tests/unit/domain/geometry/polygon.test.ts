import { calculateDistanceToPolygonM, isInsidePolygon } from '@domain/geometry/polygon';

import { buildRectangle, getPoint } from '../../../support/street-grid';

const SQUARE_WITH_HOLE = {
  type: 'Polygon',
  coordinates: [
    ...buildRectangle(0, 0, 100, 100).coordinates,
    ...buildRectangle(40, 40, 60, 60).coordinates,
  ],
};

it.each([
  ['inside', getPoint(10, 50), true],
  ['outside', getPoint(-10, 50), false],
  ['in a hole', getPoint(50, 50), false],
])('classifies a point %s', (_name, point, expected) => {
  expect(isInsidePolygon(point, SQUARE_WITH_HOLE)).toBe(expected);
});

it.each([
  ['inside', getPoint(10, 50), 0],
  ['beside an edge', getPoint(130, 50), 30],
  ['beyond a corner', getPoint(-30, -40), 50],
])('measures the distance from a point %s', (_name, point, expectedM) => {
  expect(calculateDistanceToPolygonM(point, SQUARE_WITH_HOLE)).toBeCloseTo(expectedM, 1);
});
