import fc from 'fast-check';

import { calculateBearingDeg, calculateTurnDeg } from '@domain/geometry/coordinates';
import { createLineLocator, decodePolyline } from '@domain/geometry/polyline';
import { planRoutes } from '@domain/routing/route-planner';
import { createSafetyNetwork } from '@domain/routing/safety-network';

import { composeInstruction } from '@/constants/strings/turn-prompts';

import { bundledTown } from '../../../../bundled-town';
import { createSampleBoundary } from '../../../../dev/seed/sample-town';
import { listSeedFeatures } from '../../../../dev/seed/seed-town';

const PAIR_COUNT = 400;
/** A line that comes straight back turns to neither side. */
const MAX_SIDED_TURN_DEG = 175;

let routes;

beforeAll(async () => {
  const network = createSafetyNetwork(
    bundledTown.getStreetGraph(),
    await listSeedFeatures(),
    createSampleBoundary(),
  );
  const placeArbitrary = fc.constantFrom(...bundledTown.getPlaces());
  routes = fc
    .sample(fc.tuple(placeArbitrary, placeArbitrary), {
      seed: 2027,
      numRuns: PAIR_COUNT,
      unbiased: true,
    })
    .flatMap(([origin, destination]) => planRoutes(network, origin, destination).candidates);
});

function listTurns({ polyline, steps }, windowM) {
  const locatePoint = createLineLocator(decodePolyline(polyline));
  return steps
    .filter(({ maneuver }) => /left|right/.test(maneuver))
    .map(({ maneuver, offsetM }) => {
      const [before, point, after] = [offsetM - windowM, offsetM, offsetM + windowM].map(
        locatePoint,
      );
      const turnDeg = calculateTurnDeg(
        calculateBearingDeg(before, point),
        calculateBearingDeg(point, after),
      );
      return { polyline, turnDeg, offsetM, maneuver, lineSide: turnDeg < 0 ? 'left' : 'right' };
    });
}

it.each([10, 15])('names the side to which the line turns over %d m', (windowM) => {
  const turns = routes
    .flatMap((route) => listTurns(route, windowM))
    .filter(({ turnDeg }) => Math.abs(turnDeg) <= MAX_SIDED_TURN_DEG);

  expect(turns.length).toBeGreaterThan(3_000);
  expect(turns.filter(({ maneuver, lineSide }) => !maneuver.endsWith(lineSide))).toEqual([]);
});

it('never says the same "onto" twice in a row', () => {
  const repeats = routes.flatMap(({ steps }) =>
    steps
      .map((step) => composeInstruction(step, 'Home'))
      .filter((text, index, texts) => text.includes('onto') && text === texts[index - 1]),
  );

  expect(repeats).toEqual([]);
});

it('gives every prompt a point of its own, in order', () => {
  const unordered = routes.filter(({ steps, distanceM }) =>
    steps.some((step, index) => distanceM > 0 && step.offsetM <= steps[index - 1]?.offsetM),
  );

  expect(unordered).toEqual([]);
});
