import { encodePolyline } from '@domain/geometry/polyline';
import { RefusalError } from '@domain/refusal';
import { HOUR_MS } from '@domain/time';

import { buildPosition, START_TIME } from '../../../../support/builders';
import {
  advanceTime,
  launchApp,
  type LaunchedApp,
  relaunchApp,
} from '../../../../support/launch-app';
import {
  buildLine,
  buildPlan,
  buildRoute,
  NO_PREFERENCES,
  STATION,
} from '../../../../support/route-builders';

const CLOSURE = {
  id: 'works',
  polyline: encodePolyline(buildLine([0, 50], [0, 150])),
  streetName: 'Mill Lane',
  reason: 'Gas works',
  expiresAt: START_TIME + HOUR_MS,
};
const DETOUR = buildRoute({}, buildLine([0, 0], [100, 0], [100, 200]));

async function launchWalk() {
  const app = await launchApp();
  const planRoute = jest
    .spyOn(app.services.routeProvider, 'planRoute')
    .mockResolvedValue(buildPlan({ candidates: [DETOUR] }));
  const target = { destination: STATION, isSafeSpace: false, preferences: NO_PREFERENCES };
  app.stores.walk
    .getState()
    .start(target, { planId: 'plan-1', candidates: [buildRoute()], plannedFrom: null }, 0);
  await app.device.location.emitPosition(buildPosition(0, 0));
  return { app, planRoute };
}

async function emitClosures({ services }: LaunchedApp, closures) {
  services.closures.closures.emit(closures);
  await advanceTime();
}

const getState = ({ stores }: LaunchedApp) => stores.walk.getState();

it('reroutes a walk when a street ahead closes', async () => {
  const { app } = await launchWalk();

  await emitClosures(app, [CLOSURE]);

  expect(getState(app).routePolyline).toBe(DETOUR.polyline);
});

it('says why the route has changed', async () => {
  const { app } = await launchWalk();

  await emitClosures(app, [CLOSURE]);

  expect(getState(app).prompt).toMatch(
    /^Part of Mill Lane is closed. Your route now goes round it/,
  );
});

it('ignores an expired closure', async () => {
  const { app, planRoute } = await launchWalk();

  await emitClosures(app, [{ ...CLOSURE, expiresAt: START_TIME }]);

  expect(planRoute).not.toHaveBeenCalled();
});

it('ignores a closure that the walker has passed', async () => {
  const { app, planRoute } = await launchWalk();
  for (let northM = 10; northM <= 170; northM += 10) {
    await advanceTime(5_000);
    await app.device.location.emitPosition(buildPosition(0, northM));
  }

  await emitClosures(app, [CLOSURE]);

  expect(planRoute).not.toHaveBeenCalled();
});

describe('with no other route', () => {
  async function launchBlockedWalk() {
    const { app, planRoute } = await launchWalk();
    planRoute.mockRejectedValue(new RefusalError('no_route', 'No path'));
    await emitClosures(app, [CLOSURE]);
    return app;
  }

  it('keeps the warning', async () => {
    const app = await launchBlockedWalk();

    expect(getState(app).walk).toMatchObject({
      isRerouting: false,
      diversion: { isAvoided: false },
    });
  });

  it('clears the warning when the street reopens', async () => {
    const app = await launchBlockedWalk();

    await emitClosures(app, []);

    expect(getState(app).walk.diversion).toBeNull();
  });
});

it('keeps the closures for a launch with no connection', async () => {
  const app = await launchApp();
  await emitClosures(app, [CLOSURE]);

  const { stores } = await relaunchApp(app);

  expect(stores.features.getState().closures).toEqual([CLOSURE]);
});
