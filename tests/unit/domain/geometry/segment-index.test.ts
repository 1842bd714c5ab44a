import fc from 'fast-check';

import { offsetCoordinates } from '@domain/geometry/coordinates';
import { projectOntoLine } from '@domain/geometry/polyline';
import { createSegmentIndex } from '@domain/geometry/segment-index';

const MAX_DISTANCE_M = 150;
const offsetArbitrary = fc.tuple(...Array(2).fill(fc.integer({ min: -500, max: 500 })));
const linesArbitrary = fc.array(fc.array(offsetArbitrary, { minLength: 2, maxLength: 4 }));

it.each([
  { lat: 60.17, lon: 24.94 },
  { lat: 0, lon: 0 },
  { lat: -41.3, lon: -174.8 },
])('finds the same nearest distance as a scan around %j', (origin) =>
  fc.assert(
    fc.property(linesArbitrary, offsetArbitrary, (offsetLists, pointOffset) => {
      const getPoint = (offset) => offsetCoordinates(origin, ...offset);
      const point = getPoint(pointOffset);
      const owners = offsetLists.map((offsets) => ({ line: offsets.map(getPoint) }));
      const distancesM = owners.map(({ line }) => projectOntoLine(point, line).distanceM);

      const match = createSegmentIndex(owners).findNearest(point, MAX_DISTANCE_M);

      expect(match?.distanceM ?? MAX_DISTANCE_M).toBeCloseTo(
        Math.min(MAX_DISTANCE_M, ...distancesM),
        1,
      );
    }),
  ),
);

it.each([90, -90])('finds nothing near the pole at latitude %d', (lat) => {
  const line = [
    { lat: 51.45, lon: -2.59 },
    { lat: 51.451, lon: -2.59 },
  ];

  expect(createSegmentIndex([{ line }]).findNearest({ lat, lon: 0 }, 300)).toBeNull();
});
