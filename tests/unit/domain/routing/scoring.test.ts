import { listStretches } from '@domain/routing/route-stretches';
import {
  calculateCoverage,
  calculateRouteScore,
  createScoringArea,
  listScoreParts,
  rankRoutes,
  sampleRoute,
  scoreSample,
  selectScoringFeatures,
} from '@domain/routing/scoring';

import { buildFeature } from '../../../support/builders';
import { buildRectangle, getPoint, WIDE_BOUNDARY } from '../../../support/street-grid';

/** Ten samples, at 0 to 180 m east. */
const LINE = [getPoint(0), getPoint(190)];
const buildFeatureAt = (type, eastM, northM = 0) => ({ type, ...getPoint(eastM, northM) });
const getPoints = (features) =>
  scoreSample(createScoringArea(features, WIDE_BOUNDARY), getPoint(0)).points;
const getScore = (features, boundary = WIDE_BOUNDARY) =>
  calculateRouteScore(sampleRoute(createScoringArea(features, boundary), LINE));

function getCoverage(features) {
  const area = createScoringArea(features, WIDE_BOUNDARY);
  const samples = sampleRoute(area, LINE);
  return calculateCoverage(area, samples, listStretches(samples, 190));
}

describe.each([
  ['cctv', 30, 3],
  ['light', 25, 2],
  ['guardian', 100, 2],
  ['safe_space', 150, 3],
])('a %s', (type, radiusM, points) => {
  it(`scores ${points} points just within ${radiusM} m`, () => {
    expect(getPoints([buildFeatureAt(type, radiusM - 0.05)])).toBe(points);
  });

  it(`scores 0 just beyond ${radiusM} m`, () => {
    expect(getPoints([buildFeatureAt(type, 0, radiusM + 0.05)])).toBe(0);
  });

  it('has a circular range', () => {
    expect(getPoints([buildFeatureAt(type, radiusM * 0.8, radiusM * 0.8)])).toBe(0);
  });
});

describe('the score', () => {
  it('counts a type once however many are in range', () => {
    expect(getPoints([buildFeatureAt('cctv', 5), buildFeatureAt('cctv', -5)])).toBe(3);
  });

  it('is capped at 100 when every sample has every type', () => {
    const features = ['cctv', 'light', 'guardian', 'safe_space'].flatMap((type) =>
      [0, 30, 60, 90, 120, 150, 180].map((eastM) => buildFeatureAt(type, eastM)),
    );

    expect(getScore(features)).toBe(100);
  });

  it('is the mean of samples 20 m apart', () => {
    // The camera covers the samples at 80, 100 and 120 m: 9 points of 100.
    expect(getScore([buildFeatureAt('cctv', 100)])).toBe(9);
  });

  it('leaves samples outside the boundary out of the mean', () => {
    expect(getScore([buildFeatureAt('cctv', 20)], buildRectangle(-10, -10, 90, 10))).toBe(18);
  });

  it('gets no points from samples outside the boundary', () => {
    expect(getScore([buildFeatureAt('cctv', 160)], buildRectangle(-10, -10, 90, 10))).toBe(0);
  });
});

it('gives a sample outside the boundary no feature types', () => {
  const area = createScoringArea([buildFeatureAt('cctv', 160)], buildRectangle(-10, -10, 90, 10));

  expect(scoreSample(area, getPoint(160))).toMatchObject({ types: [], points: 0 });
});

describe('the features that count', () => {
  const selectAtNoon = (fields) =>
    selectScoringFeatures([buildFeature(fields)], Date.parse('2027-01-15T12:00Z'), 'Europe/London');
  const buildDailyHours = (open, close) => Array(7).fill([[open, close]]);

  it.each([
    ['an active camera', { type: 'cctv' }],
    ['an open safe space', { openingHours: buildDailyHours('09:00', '17:00') }],
    ['a safe space that closes soon', { openingHours: buildDailyHours('09:00', '12:10') }],
  ])('include %s', (_name, fields) => {
    expect(selectAtNoon(fields)).toHaveLength(1);
  });

  it.each([
    ['an inactive camera', { type: 'cctv', active: false }],
    ['a closed safe space', { openingHours: buildDailyHours('18:00', '23:00') }],
    ['a safe space with no hours', { openingHours: null }],
  ])('exclude %s', (_name, fields) => {
    expect(selectAtNoon(fields)).toEqual([]);
  });
});

describe('coverage', () => {
  it('gives the lit and watched shares and the longest gap', () => {
    expect(getCoverage([buildFeatureAt('light', 0), buildFeatureAt('cctv', 160)])).toEqual({
      litRatio: 0.2,
      cctvRatio: 0.3,
      guardianRatio: 0,
      safeSpaceRatio: 0,
      openSafeSpaceCount: 0,
      maxUncoveredDistanceM: 100,
    });
  });

  it('counts each safe space in range once', () => {
    const features = [
      buildFeatureAt('safe_space', 50),
      buildFeatureAt('safe_space', 90, 100),
      buildFeatureAt('safe_space', 90, 200),
    ];

    expect(getCoverage(features).openSafeSpaceCount).toBe(2);
  });

  it('reports no gap longer than the route', () => {
    expect(getCoverage([]).maxUncoveredDistanceM).toBe(190);
  });
});

it('splits a score into whole parts that add up to it', () => {
  const coverage = { litRatio: 0.99, cctvRatio: 0.32, guardianRatio: 0.28, safeSpaceRatio: 0.36 };

  expect(
    listScoreParts(coverage).map(({ type, points, maxPoints }) => [type, points, maxPoints]),
  ).toEqual([
    ['light', 20, 20],
    ['cctv', 9, 30],
    ['guardian', 6, 20],
    ['safe_space', 11, 30],
  ]);
});

describe('ranking', () => {
  const rankDistances = (...routes) =>
    rankRoutes(routes.map(([score, distanceM]) => ({ score, distanceM }))).map(
      ({ distanceM }) => distanceM,
    );

  it('ranks the highest score first', () => {
    expect(rankDistances([40, 1000], [60, 1200])).toEqual([1200, 1000]);
  });

  it('breaks a tie by the shorter distance', () => {
    expect(rankDistances([50, 1200], [50, 1000])).toEqual([1000, 1200]);
  });

  it('keeps a route exactly 50% longer than the shortest', () => {
    expect(rankDistances([10, 1000], [90, 1500])).toEqual([1500, 1000]);
  });

  it('drops a route more than 50% longer than the shortest', () => {
    expect(rankDistances([10, 1000], [90, 1501])).toEqual([1000]);
  });

  it('keeps the only route', () => {
    expect(rankDistances([0, 9000])).toEqual([9000]);
  });
});
