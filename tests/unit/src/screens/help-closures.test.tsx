import { decodePolyline, encodePolyline } from '@domain/geometry/polyline';
import { createTownPlanner } from '@domain/routing/town-planner';
import { findClosureOnLine } from '@domain/streets/street-closures';
import { HOUR_MS, MINUTE_MS } from '@domain/time';

import { bundledTown } from '../../../../bundled-town';
import { buildFix, buildPosition, START_TIME } from '../../../support/builders';
import { renderApp, updateApp } from '../../../support/render-app';
import { pressButton } from '../../../support/screen-actions';

const HOTEL = { id: 'hotel', name: 'Lantern Hotel', ...buildPosition(0, 500), openingHours: null };
const shortestLine = decodePolyline(
  createTownPlanner(bundledTown).planShortestRoute(
    { origin: buildFix(), destination: HOTEL },
    START_TIME,
  ).polyline,
);
const middleIndex = Math.floor(shortestLine.length / 2);
const CLOSURE = {
  id: 'works',
  polyline: encodePolyline(shortestLine.slice(middleIndex - 2, middleIndex + 2)),
  streetName: null,
  expiresAt: START_TIME + HOUR_MS,
};

async function startDirections(closures) {
  const app = await renderApp({
    isSignedIn: false,
    arrange({ device, safeSpaceDirectory }) {
      device.location.lastKnownFix = buildFix();
      Object.assign(safeSpaceDirectory, { safeSpaces: [HOTEL], closures });
    },
  });
  await pressButton('I need help now');
  await pressButton('Walk there');
  return app;
}

const isRouteClosed = ({ stores }) =>
  Boolean(findClosureOnLine(decodePolyline(stores.walk.getState().routePolyline), [CLOSURE]));

it('uses the street while it is open', async () => {
  expect(isRouteClosed(await startDirections([]))).toBe(true);
});

it('goes round a closed street', async () => {
  expect(isRouteClosed(await startDirections([CLOSURE]))).toBe(false);
});

it('reroutes when the street closes during the walk', async () => {
  const app = await startDirections([]);

  await updateApp(() => (app.services.safeSpaceDirectory.closures = [CLOSURE]), MINUTE_MS);

  expect(isRouteClosed(app)).toBe(false);
});
