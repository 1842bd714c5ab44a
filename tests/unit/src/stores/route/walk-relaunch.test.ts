import { ConnectionError } from '@/utils/connection-error';

import { START_TIME } from '../../../../support/builders';
import { advanceTime, launchApp, relaunchApp } from '../../../../support/launch-app';
import { buildRoute, STATION } from '../../../../support/route-builders';
import { getWalkState, launchWalk, walkTo } from '../../../../support/walk-app';

describe('a relaunch', () => {
  it('restores the step-free option', async () => {
    const firstApp = await launchApp();
    firstApp.stores.routeSettings.getState().setSetting('isStepFree', true);

    expect((await relaunchApp(firstApp)).stores.routeSettings.getState().isStepFree).toBe(true);
  });

  it('records an arrival that was made offline', async () => {
    const firstApp = await launchWalk();
    jest
      .spyOn(firstApp.services.routeProvider, 'updatePlan')
      .mockRejectedValue(new ConnectionError('Offline'));
    await walkTo(firstApp, 300);

    const app = await relaunchApp(firstApp);

    expect(app.services.routeProvider.planUpdates).toEqual({ 'plan-1': { state: 'arrived' } });
  });

  it('does not repeat an update that the server acknowledged', async () => {
    const firstApp = await launchWalk();
    await walkTo(firstApp, 300);

    expect((await relaunchApp(firstApp)).services.routeProvider.planUpdates).toEqual({});
  });

  it('resumes a walk that was stored without a priority, preferences or stretches', async () => {
    const { polyline, distanceM, durationS, steps } = buildRoute();
    const route = { polyline, distanceM, durationS, steps, score: null, coverage: null };
    const walk = {
      destination: STATION,
      isSafeSpace: false,
      planId: null,
      route,
      startedAt: START_TIME,
    };
    const progress = {
      status: 'on_route',
      offsetM: 50,
      matchedAt: START_TIME,
      hasJoined: true,
      closestDistanceM: null,
      misses: null,
    };
    const json = JSON.stringify({ formatVersion: 1, value: { walk, progress } });

    const app = await launchApp({ storedItems: new Map([['waylight.personal.walk', json]]) });

    expect(getWalkState(app).walk).toMatchObject({ priority: 'safest', progress: { offsetM: 50 } });
  });

  it('resumes the walk where it was', async () => {
    const firstApp = await launchWalk();
    await walkTo(firstApp, 121);

    const app = await relaunchApp(firstApp);

    expect(getWalkState(app).walk?.destination).toEqual(STATION);
    expect(getWalkState(app).walk.progress.offsetM).toBeCloseTo(120, 0);
  });

  it('does not resume a walk that has ended', async () => {
    const firstApp = await launchWalk();
    await walkTo(firstApp, 300);

    expect(getWalkState(await relaunchApp(firstApp)).walk).toBeNull();
  });

  it('does not resume a walk with no progress for 2 hours', async () => {
    const firstApp = await launchWalk();

    const app = await relaunchApp(firstApp, { arrange: () => advanceTime(2 * 3_600_000 + 1_000) });

    expect(getWalkState(app).walk).toBeNull();
  });
});
