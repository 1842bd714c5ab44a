import type { Coordinates } from '@domain/geometry/coordinates';
import { sampleLine, sliceLine } from '@domain/geometry/polyline';

import { buildPosition } from './builders';
import { advanceTime, launchApp, type LaunchedApp } from './launch-app';
import { buildLine, buildRoute, CORNER_LINE, NO_PREFERENCES, STATION } from './route-builders';

export const DETOUR_ROUTE = buildRoute({}, buildLine([-60, 0], [-60, 200], [100, 200]));

export async function launchWalk({ isSafeSpace = false, arrange = undefined } = {}) {
  const app = await launchApp({ arrange });
  const options = { planId: 'plan-1', candidates: [DETOUR_ROUTE, buildRoute()], plannedFrom: null };
  const target = { destination: STATION, isSafeSpace, preferences: NO_PREFERENCES };
  app.stores.walk.getState().start(target, options, 1);
  await emitPositions(app, [buildPosition(0, 0)]);
  return app;
}

export async function emitPositions({ device }: LaunchedApp, positions: Coordinates[]) {
  for (const position of positions) {
    await advanceTime(1_000);
    await device.location.emitPosition(position);
  }
  await advanceTime();
}

export const walkTo = (app: LaunchedApp, offsetM: number) =>
  emitPositions(app, sampleLine(sliceLine(CORNER_LINE, 0, offsetM), 10));
export const getWalkState = ({ stores }: LaunchedApp) => stores.walk.getState();
