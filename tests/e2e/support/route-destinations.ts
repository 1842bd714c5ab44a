import { expect } from '@playwright/test';

import { calculateDistanceM, type Coordinates } from '@domain/geometry/coordinates';
import { RefusalError } from '@domain/refusal';
import type { PlannedRoutes } from '@domain/routing/route-planner';
import { createTownPlanner } from '@domain/routing/town-planner';
import type { Destination } from '@domain/schemas/route';

import { bundledTown } from '../../../bundled-town';
import { createSampleBoundary } from '../../../dev/seed/sample-town';
import { listSeedFeatures } from '../../../dev/seed/seed-town';
import { getButton } from './controls';
import { openSearch } from './route-steps';
import type { TestApp } from './test-app';

const MIN_DISTANCE_M = 500;
const SAMPLE_SIZE = 200;

/** Returns a sample of the town's places, nearest to `origin` first. */
function listDestinations(origin: Coordinates): Destination[] {
  const places = bundledTown.getPlaces();
  const interval = Math.ceil(places.length / SAMPLE_SIZE);
  return places
    .filter(
      (place, index) =>
        index % interval === 0 && calculateDistanceM(origin, place) >= MIN_DISTANCE_M,
    )
    .sort((first, second) => calculateDistanceM(origin, first) - calculateDistanceM(origin, second))
    .map(({ name, lat, lon }) => ({ label: name, lat, lon }));
}

/** Returns a destination whose plan in the seeded town satisfies `isMatch`, whichever town that is. */
export async function findDestination(
  origin: Coordinates,
  isMatch: (routes: PlannedRoutes) => boolean,
  preferences = {},
) {
  const planner = createTownPlanner(bundledTown);
  const features = (await listSeedFeatures()).map((feature) => ({ active: true, ...feature }));
  const safetyMap = { features, boundary: createSampleBoundary() };
  for (const destination of listDestinations(origin)) {
    try {
      const request = { origin, destination, preferences };
      if (isMatch(planner.planRoutes(safetyMap, request, Date.now()))) return destination;
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
    }
  }
  throw new Error(`No destination satisfies ${isMatch}`);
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
