import { offsetCoordinates } from '@domain/geometry/coordinates';
import { createPointIndex } from '@domain/geometry/point-index';

const ORIGIN = { lat: 60.17, lon: 24.94 };
const getPoint = (eastM = 0, northM = 0) => offsetCoordinates(ORIGIN, eastM, northM);

describe('createPointIndex', () => {
  it('finds only the points within the radius', () => {
    const index = createPointIndex([getPoint(29.9), getPoint(30.1), getPoint(25, 25)], 30);

    expect(index.findInRange(ORIGIN)).toEqual([getPoint(29.9)]);
  });

  it('answers each query along a line independently of the previous match', () => {
    const index = createPointIndex([getPoint(0), getPoint(100)], 30);

    const results = [0, 20, 40, 80, 0].map((eastM) => index.hasPointInRange(getPoint(eastM)));

    expect(results).toEqual([true, true, false, true, true]);
  });
});
