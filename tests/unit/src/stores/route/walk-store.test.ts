import type { Coordinates } from '@domain/geometry/coordinates';
import { sampleLine, sliceLine } from '@domain/geometry/polyline';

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
  CORNER_LINE,
  STATION,
} from '../../../../support/route-builders';

const DETOUR_POSITION = buildPosition(-60, 0);
const newRoute = buildRoute({}, buildLine([-60, 0], [-60, 200], [100, 200]));

async function launchWalk({ isSafeSpace = false } = {}) {
  const app = await launchApp();
  const options = { planId: 'plan-1', candidates: [newRoute, buildRoute()], unscoredReason: null };
  app.stores.walk.getState().start({ destination: STATION, isSafeSpace }, options, 1);
  await emitPositions(app, [buildPosition(0, 0)]);
  return app;
}

async function emitPositions({ device }: LaunchedApp, positions: Coordinates[]) {
  for (const position of positions) {
    await advanceTime(1_000);
    await device.location.emitPosition(position);
  }
  await advanceTime();
}

const walkTo = (app: LaunchedApp, offsetM: number) =>
  emitPositions(app, sampleLine(sliceLine(CORNER_LINE, 0, offsetM), 10));
const leaveRoute = (app: LaunchedApp, durationS = 6) =>
  emitPositions(app, Array(durationS).fill(DETOUR_POSITION));
const getState = ({ stores }: LaunchedApp) => stores.walk.getState();

describe('the route plan', () => {
  it('records the chosen route and the start', async () => {
    const app = await launchWalk();

    expect(app.services.routeProvider.planUpdates).toEqual({
      'plan-1': { state: 'active', chosenIndex: 1, startedAt: START_TIME },
    });
  });

  it('records the arrival', async () => {
    const app = await launchWalk();

    await walkTo(app, 300);

    expect(app.services.routeProvider.planUpdates['plan-1'].state).toBe('arrived');
  });

  it('records an early end', async () => {
    const app = await launchWalk();

    getState(app).cancel();

    expect(app.services.routeProvider.planUpdates['plan-1'].state).toBe('cancelled');
  });
});

describe('the end of a walk', () => {
  it('replaces the walk with its arrival', async () => {
    const app = await launchWalk();

    await walkTo(app, 300);

    expect(getState(app)).toMatchObject({
      walk: null,
      routePolyline: null,
      arrival: { destination: STATION },
    });
  });

  it('is reached by skipping each step when there is no position', async () => {
    const app = await launchWalk();

    getState(app).skipStep();
    getState(app).skipStep();

    expect(getState(app).arrival?.destination).toEqual(STATION);
  });

  it('follows from signing out', async () => {
    const app = await launchWalk();

    await app.stores.session.getState().signOut();

    expect(getState(app).walk).toBeNull();
  });
});

describe('leaving the route', () => {
  it('follows a new route from the walker’s position', async () => {
    const app = await launchWalk();
    app.services.routeProvider.answer = buildPlan({ id: 'plan-2', candidates: [newRoute] });

    await leaveRoute(app);

    expect(app.services.routeProvider.requests).toEqual([
      { origin: DETOUR_POSITION, destination: STATION },
    ]);
    expect(getState(app).routePolyline).toBe(newRoute.polyline);
  });

  it('cancels the previous plan and starts the new one', async () => {
    const app = await launchWalk();
    app.services.routeProvider.answer = buildPlan({ id: 'plan-2', candidates: [newRoute] });

    await leaveRoute(app);

    expect(app.services.routeProvider.planUpdates).toMatchObject({
      'plan-1': { state: 'cancelled' },
      'plan-2': { state: 'active' },
    });
  });

  it('keeps the line and retries every 15 s while the server is unreachable', async () => {
    const app = await launchWalk();

    await leaveRoute(app, 30);

    expect(app.services.routeProvider.requests).toHaveLength(2);
    expect(getState(app).routePolyline).toBe(buildRoute().polyline);
  });

  it('ignores a position far from town', async () => {
    const app = await launchWalk();
    await advanceTime(60_000);

    await emitPositions(app, Array(10).fill(buildPosition(50_000, 0)));

    expect(getState(app).progress.status).toBe('on_route');
  });

  it('does not revive a walk that ended while the request was in flight', async () => {
    const app = await launchWalk();
    jest.spyOn(app.services.routeProvider, 'planRoute').mockImplementation(async () => {
      getState(app).cancel();
      return buildPlan({ id: 'plan-2' });
    });

    await leaveRoute(app);

    expect(getState(app).walk).toBeNull();
  });

  it('plans on the phone when the walk is to a safe space and the server is unreachable', async () => {
    const app = await launchWalk({ isSafeSpace: true });

    await leaveRoute(app);

    expect(getState(app).walk).toMatchObject({ planId: null, route: { score: null } });
  });
});

describe('a relaunch', () => {
  it('resumes the walk where it was', async () => {
    const firstApp = await launchWalk();
    await walkTo(firstApp, 121);

    const app = await relaunchApp(firstApp);

    expect(getState(app).walk?.destination).toEqual(STATION);
    expect(getState(app).progress.offsetM).toBeCloseTo(120, 0);
  });

  it('does not resume a walk that has ended', async () => {
    const firstApp = await launchWalk();
    await walkTo(firstApp, 300);

    expect(getState(await relaunchApp(firstApp)).walk).toBeNull();
  });

  it('does not resume a walk with no progress for 2 hours', async () => {
    const firstApp = await launchWalk();

    const app = await relaunchApp(firstApp, { arrange: () => advanceTime(2 * 3_600_000 + 1_000) });

    expect(getState(app).walk).toBeNull();
  });
});
