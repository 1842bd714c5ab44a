import type { Coordinates } from '@domain/geometry/coordinates';
import { sampleLine } from '@domain/geometry/polyline';
import { RefusalError } from '@domain/refusal';

import { handleBackgroundFixes } from '@/stores/location/background-task';

import { buildFeature, buildFix, buildPosition, START_TIME } from '../../../../support/builders';
import { advanceTime, type LaunchedApp } from '../../../../support/launch-app';
import {
  buildHoursUntil,
  buildPlan,
  buildRoute,
  CORNER_LINE,
  NO_PREFERENCES,
  STATION,
} from '../../../../support/route-builders';
import {
  DETOUR_ROUTE,
  emitPositions,
  getWalkState,
  launchWalk,
  walkTo,
} from '../../../../support/walk-app';

const DETOUR_POSITION = buildPosition(-60, 0);
const leaveRoute = (app: LaunchedApp, durationS = 6) =>
  emitPositions(app, Array(durationS).fill(DETOUR_POSITION));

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

    getWalkState(app).cancel();

    expect(app.services.routeProvider.planUpdates['plan-1'].state).toBe('cancelled');
  });
});

describe('the end of a walk', () => {
  it('replaces the walk with its arrival', async () => {
    const app = await launchWalk();

    await walkTo(app, 300);

    expect(getWalkState(app)).toMatchObject({
      walk: null,
      routePolyline: null,
      arrival: { destination: STATION },
    });
  });

  it('is reached by skipping each step when there is no position', async () => {
    const app = await launchWalk();

    getWalkState(app).skipStep();
    getWalkState(app).skipStep();

    expect(getWalkState(app).arrival?.destination).toEqual(STATION);
  });

  it('follows from signing out', async () => {
    const app = await launchWalk();

    await app.stores.session.getState().signOut();

    expect(getWalkState(app).walk).toBeNull();
  });
});

describe('leaving the route', () => {
  it('follows a new route from the walker’s position', async () => {
    const app = await launchWalk();
    app.services.routeProvider.response = buildPlan({ id: 'plan-2', candidates: [DETOUR_ROUTE] });

    await leaveRoute(app);

    expect(app.services.routeProvider.requests).toEqual([
      { origin: DETOUR_POSITION, destination: STATION, preferences: NO_PREFERENCES },
    ]);
    expect(getWalkState(app).routePolyline).toBe(DETOUR_ROUTE.polyline);
  });

  it('cancels the previous plan and starts the new one', async () => {
    const app = await launchWalk();
    app.services.routeProvider.response = buildPlan({ id: 'plan-2', candidates: [DETOUR_ROUTE] });

    await leaveRoute(app);

    expect(app.services.routeProvider.planUpdates).toMatchObject({
      'plan-1': { state: 'cancelled' },
      'plan-2': { state: 'active' },
    });
  });

  it('keeps the line and retries every 15 s while there is no route', async () => {
    const app = await launchWalk();
    app.services.routeProvider.response = new RefusalError('no_route', 'No path');

    await leaveRoute(app, 30);

    expect(app.services.routeProvider.requests).toHaveLength(2);
    expect(getWalkState(app).routePolyline).toBe(buildRoute().polyline);
  });

  it('ignores a position far from town', async () => {
    const app = await launchWalk();
    await advanceTime(60_000);

    await emitPositions(app, Array(10).fill(buildPosition(50_000, 0)));

    expect(getWalkState(app).walk.progress.status).toBe('on_route');
  });

  it('does not restore a walk that ended while the request was in flight', async () => {
    const app = await launchWalk();
    jest.spyOn(app.services.routeProvider, 'planRoute').mockImplementation(async () => {
      getWalkState(app).cancel();
      return buildPlan({ id: 'plan-2' });
    });

    await leaveRoute(app);

    expect(getWalkState(app).walk).toBeNull();
  });

  it('plans on the phone when the walk is to a safe space and the server is unreachable', async () => {
    const app = await launchWalk({ isSafeSpace: true });

    await leaveRoute(app, 7);

    expect(getWalkState(app).walk).toMatchObject({ planId: null, route: { score: null } });
  });
});

describe('with the phone locked and no screen mounted', () => {
  async function launchLockedWalk() {
    const app = await launchWalk();
    app.stores.routeSettings.getState().setSetting('isSpeechEnabled', true);
    app.device.appLifecycle.setForeground(false);
    return app;
  }

  async function deliverBackgroundFixes({ stores }: LaunchedApp, positions: Coordinates[]) {
    for (const position of positions) {
      // The clock moves without running timers, which Android suspends in the background.
      jest.setSystemTime(Date.now() + 1_000);
      await handleBackgroundFixes(stores, [buildFix({ ...position, recordedAt: Date.now() })]);
    }
  }

  it('speaks each turn and the arrival', async () => {
    const app = await launchLockedWalk();

    await deliverBackgroundFixes(app, sampleLine(CORNER_LINE, 10));

    expect(app.device.speechSynthesizer.spokenTexts).toEqual([
      'In 200 metres. Turn right onto Bridge Street',
      'Turn right onto Bridge Street',
      'In 90 metres. Arrive at Central Station',
      'Arrive at Central Station',
      'You’ve arrived',
    ]);
  });

  it('reroutes offline', async () => {
    const app = await launchLockedWalk();
    app.device.network.setOnline(false);

    await deliverBackgroundFixes(app, Array(7).fill(DETOUR_POSITION));

    expect(getWalkState(app).walk.planId).toBeNull();
  });
});

describe('a walk to a safe space', () => {
  const hall = buildFeature({
    id: 'hall',
    name: STATION.label,
    lat: STATION.lat,
    lon: STATION.lon,
  });
  const launchWalkTo = (feature) =>
    launchWalk({ isSafeSpace: true, arrange: ({ features }) => features.saveFeatures([feature]) });

  it('warns when an editor deactivates it', async () => {
    const app = await launchWalkTo(hall);

    app.services.features.saveFeatures([{ ...hall, active: false }]);
    await advanceTime();

    expect(getWalkState(app).prompt).toBe('Central Station is no longer a safe space');
  });

  it('notifies a locked phone when an editor deletes it', async () => {
    const app = await launchWalkTo(hall);
    app.device.appLifecycle.setForeground(false);

    app.services.features.saveFeatures([hall], { deleted: true });
    await advanceTime();

    expect([...app.device.notifier.notifications.keys()]).toEqual(['safe-space-closure']);
  });

  it('warns when it closes, though no fix arrives', async () => {
    const app = await launchWalkTo({ ...hall, openingHours: buildHoursUntil(10) });
    expect(getWalkState(app).walk.closure).toBeNull();

    await advanceTime(11 * 60_000);

    expect(getWalkState(app).walk.closure).toBe('closed');
  });
});
