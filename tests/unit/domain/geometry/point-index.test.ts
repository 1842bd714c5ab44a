import fc from 'fast-check';

import { calculatePlanarDistanceM, offsetCoordinates } from '@domain/geometry/coordinates';
import { createPointIndex } from '@domain/geometry/point-index';

const ORIGIN = { lat: 60.17, lon: 24.94 };
const getPoint = (eastM = 0, northM = 0) => offsetCoordinates(ORIGIN, eastM, northM);

const offsetArbitrary = fc.tuple(...Array(2).fill(fc.integer({ min: -100, max: 100 })));

describe('createPointIndex', () => {
  it.each([ORIGIN, { lat: 0, lon: 0 }, { lat: -41.3, lon: -174.8 }])(
    'finds the same points as a scan around %j',
    (origin) =>
      fc.assert(
        fc.property(fc.array(offsetArbitrary, { minLength: 30 }), (offsets) => {
          const [centre, ...points] = offsets.map((offset) => offsetCoordinates(origin, ...offset));
          const expected = points.filter((point) => calculatePlanarDistanceM(centre, point) <= 50);

          expect(new Set(createPointIndex(points, 50).findInRange(centre))).toEqual(
            new Set(expected),
          );
        }),
      ),
  );

  it('finds only the points within the radius', () => {
    const index = createPointIndex([getPoint(29.9), getPoint(30.1), getPoint(25, 25)], 30);

    expect(index.findInRange(ORIGIN)).toEqual([getPoint(29.9)]);
  });

  it('evaluates each query along a line independently of the previous match', () => {
    const index = createPointIndex([getPoint(0), getPoint(100)], 30);

    const results = [0, 20, 40, 80, 0].map((eastM) => index.hasPointInRange(getPoint(eastM)));

    expect(results).toEqual([true, true, false, true, true]);
  });
});
