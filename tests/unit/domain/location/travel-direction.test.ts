import { calculateTravelBearingDeg } from '@domain/location/travel-direction';

import { buildFix, buildPosition, START_TIME } from '../../../support/builders';

const buildPing = (eastM, northM, ageS, accuracyM = 8) =>
  buildFix({ ...buildPosition(eastM, northM), accuracyM, recordedAt: START_TIME - ageS * 1000 });

it('follows the latest turn', () => {
  const pings = [buildPing(-30, -40, 50), buildPing(-30, 0, 20), buildPing(-10, 0, 10)];

  expect(calculateTravelBearingDeg(pings, buildFix())).toBeCloseTo(90, 0);
});

it.each([
  ['drift while standing', buildPing(12, 0, 30)],
  ['a jump within the fixes’ error', buildPing(60, 0, 30, 70)],
  ['movement over a minute ago', buildPing(100, 0, 61)],
  ['a later ping', buildPing(100, 0, -10)],
])('gives no direction for %s', (_description, ping) => {
  expect(calculateTravelBearingDeg([ping], buildFix())).toBeNull();
});
