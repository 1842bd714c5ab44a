import { createRouteProgress } from '@domain/navigation/route-progress';
import { getWalkGuidance } from '@domain/navigation/walk-guidance';

import { buildRoute, STATION } from '../../../support/route-builders';

function getRemainingDistanceM(progressFields) {
  const route = buildRoute({ approachM: 100, shortfallM: 200 });
  const progress = { ...createRouteProgress(0), ...progressFields };
  return getWalkGuidance({ destination: STATION, route, progress }, null).remainingDistanceM;
}

it('counts the way to and from the line before the walker joins it', () => {
  expect(getRemainingDistanceM({ hasJoined: false })).toBe(600);
});

it('counts only the way from the line once the walker has joined it', () => {
  expect(getRemainingDistanceM({ hasJoined: true, offsetM: 150 })).toBe(350);
});
