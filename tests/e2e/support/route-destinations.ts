import { expect } from '@playwright/test';

import { calculateDistanceM, type Coordinates } from '@domain/geometry/coordinates';
import { RefusalError, type RefusalReason } from '@domain/refusal';
import type { PlannedRoutes } from '@domain/routing/route-planner';
import { createTownPlanner } from '@domain/routing/town-planner';
import type { Destination } from '@domain/schemas/route';

import { bundledTown } from '../../../bundled-town';
import { createSampleBoundary } from '../../../dev/seed/sample-town';
import { listSeedFeatures } from '../../../dev/seed/seed-town';
import { getButton } from './controls';
import { openSearch } from './route-steps';
import type { TestApp } from './test-app';
import { getPosition } from './test-town';

type Outcome = PlannedRoutes & { refusal?: RefusalReason };

const MIN_DISTANCE_M = 500;
/** Keeps the sample to about 200 places, because each one is planned. */
const PLACE_INTERVAL = Math.ceil(bundledTown.getPlaces().length / 200);
const PIN_INTERVAL_M = 100;
const PINS_PER_SIDE = 24;

/** Returns a sample of the town's places, nearest first, and then a grid of dropped pins. */
function listDestinations(origin: Coordinates): Destination[] {
  const places = bundledTown
    .getPlaces()
    .filter(
      (place, index) =>
        index % PLACE_INTERVAL === 0 && calculateDistanceM(origin, place) >= MIN_DISTANCE_M,
    )
    .sort((first, second) => calculateDistanceM(origin, first) - calculateDistanceM(origin, second))
    .map(({ name, lat, lon }) => ({ label: name, lat, lon }));
  const offsetsM = Array.from(
    { length: PINS_PER_SIDE },
    (_, index) => (index - PINS_PER_SIDE / 2) * PIN_INTERVAL_M,
  );
  const pins = offsetsM.flatMap((eastM) =>
    offsetsM.map((northM) => ({ label: 'Dropped pin', ...getPosition(eastM, northM) })),
  );
  return [...places, ...pins];
}

/** Returns a destination whose plan in the seeded town satisfies `isMatch`, whichever town that is. */
export async function findDestination(
  origin: Coordinates,
  isMatch: (outcome: Outcome) => boolean,
  preferences = {},
) {
  const planner = createTownPlanner(bundledTown);
  const features = (await listSeedFeatures()).map((feature) => ({ active: true, ...feature }));
  const safetyMap = { features, boundary: createSampleBoundary() };

  function planOutcome(destination: Destination): Outcome {
    try {
      return planner.planRoutes(safetyMap, { origin, destination, preferences }, Date.now());
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      return { candidates: [], refusal: error.reason };
    }
  }

  const destination = listDestinations(origin).find((item) => isMatch(planOutcome(item)));
  if (!destination) throw new Error(`No destination satisfies ${isMatch}`);
  return destination;
}

/** Opens Route from the Map, through the recent destinations. */
export async function openRoute(app: TestApp, destination: Destination, isSafeSpace = false) {
  await app.evaluate(
    ({ device }, recent) => {
      const json = JSON.stringify({ formatVersion: 1, value: [recent] });
      return device.storage.setItem('waylight.personal.recentDestinations', json);
    },
    { ...destination, isSafeSpace, usedAt: Date.now() },
  );
  await openSearch(app.page);
  await app.page.getByRole('button').filter({ hasText: destination.label }).last().click();
}

export async function returnToMap({ page }: TestApp) {
  await getButton(page, 'Back').click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await getButton(page, 'Back').click();
}
