import { calculateHeadingDeg, getGuidance } from '@domain/navigation/guidance';

import { buildRoute, CORNER_LINE } from '../../../support/route-builders';

const route = buildRoute();

describe('getGuidance', () => {
  it('gives the first turn and the maneuver after it at the start', () => {
    expect(getGuidance(route, 0)).toMatchObject({
      step: { maneuver: 'right', streetName: 'Bridge Street' },
      distanceToStepM: 200,
      laterStep: { maneuver: 'arrive' },
    });
  });

  it.each([
    [174, false],
    [175, true],
  ])('at %d m, sets isImminent to %s', (offsetM, isImminent) => {
    expect(getGuidance(route, offsetM).isImminent).toBe(isImminent);
  });

  it.each([
    [204, 'right'],
    [205, 'arrive'],
  ])('at %d m, prompts %s', (offsetM, maneuver) => {
    expect(getGuidance(route, offsetM).step.maneuver).toBe(maneuver);
  });

  it('reduces the remaining distance and time in proportion', () => {
    expect(getGuidance(route, 75)).toMatchObject({
      remainingDistanceM: 225,
      remainingDurationS: 180,
      completedRatio: 0.25,
    });
  });

  it('counts a route of zero length as complete', () => {
    expect(getGuidance(buildRoute({ distanceM: 0, steps: [] }), 0)).toMatchObject({
      step: { maneuver: 'arrive' },
      completedRatio: 1,
    });
  });
});

describe('calculateHeadingDeg', () => {
  it.each([
    [100, 0],
    [250, 90],
  ])('at %d m, is %d°', (offsetM, headingDeg) => {
    expect(calculateHeadingDeg(CORNER_LINE, offsetM)).toBeCloseTo(headingDeg, 0);
  });
});
