import { RefusalError } from '@domain/refusal';
import { createSafeSpaceMeasurer } from '@domain/routing/safe-space-ranking';
import { createTownPlanner } from '@domain/routing/town-planner';
import { selectOpenStreets } from '@domain/streets/open-streets';

import { requestRouteOptions } from '@/stores/route/route-options';
import { ConnectionError } from '@/utils/connection-error';

import { buildFeature, buildPosition, START_TIME, TOWN_CENTRE } from '../../../../support/builders';
import { advanceTime, launchApp, type LaunchedApp } from '../../../../support/launch-app';
import { buildLine, buildPlan, NO_PREFERENCES, STATION } from '../../../../support/route-builders';
import { simulateSlowSteps } from '../../../../support/slow-steps';

function requestRoute({ services, stores }: LaunchedApp, isSafeSpace: boolean, overrides = {}) {
  const request = {
    origin: TOWN_CENTRE,
    destination: STATION,
    isSafeSpace,
    preferences: NO_PREFERENCES,
    source: 'server',
    ...overrides,
  };
  return requestRouteOptions(services, stores, request);
}

const launchConnectedApp = () =>
  launchApp({ arrange: ({ routeProvider }) => void (routeProvider.response = buildPlan()) });

it('needs a connection for an ordinary destination', async () => {
  const app = await launchConnectedApp();
  app.device.network.setOnline(false);

  await expect(requestRoute(app, false)).rejects.toThrow(ConnectionError);
});

it('uses the server’s scored routes to a safe space when it responds', async () => {
  const options = await requestRoute(await launchConnectedApp(), true);

  expect(options).toMatchObject({ planId: 'plan-1', candidates: [{ score: 78 }] });
});

it('plans one unscored route to a safe space offline', async () => {
  const app = await launchConnectedApp();
  app.device.network.setOnline(false);

  expect(await requestRoute(app, true)).toMatchObject({
    planId: null,
    candidates: [{ score: null }],
    unscoredReason: 'offline',
  });
});

it('does not request a route to a safe space during an SOS', async () => {
  const app = await launchConnectedApp();
  app.stores.sos.getState().press('button');

  const options = await requestRoute(app, true);

  expect(options.unscoredReason).toBe('sos');
  expect(app.services.routeProvider.requests).toEqual([]);
});

describe('the saved map', () => {
  const lamps = [0, 20, 40].map((northM) =>
    buildFeature({ id: `lamp-${northM}`, type: 'light', ...buildPosition(0, northM) }),
  );
  const corners = buildLine([-900, -900], [900, -900], [900, 900], [-900, 900], [-900, -900]);
  const boundary = { type: 'Polygon', coordinates: [corners.map(({ lat, lon }) => [lon, lat])] };
  const launchMappedApp = () =>
    launchApp({
      arrange({ features }) {
        features.saveFeatures(lamps);
        features.saveBoundary(boundary);
      },
    });

  it.each(['saved_map', 'server_or_saved_map'])(
    'gives the server’s routes for the source %s',
    async (source) => {
      const app = await launchMappedApp();
      const { candidates } = createTownPlanner(app.services.town).planRoutes(
        { features: lamps, boundary },
        { origin: TOWN_CENTRE, destination: STATION },
        START_TIME,
      );

      const planning = requestRoute(app, false, { source });
      await advanceTime(1_000);

      expect(await planning).toMatchObject({ planId: null, unscoredReason: null, candidates });
    },
  );

  it('yields to the event loop while it plans', async () => {
    simulateSlowSteps();
    const app = await launchMappedApp();
    const events = [];

    void requestRoute(app, false, { source: 'saved_map' }).then(() => events.push('planned'));
    setTimeout(() => events.push('touch'));
    await advanceTime(1_000);

    expect(events).toEqual(['touch', 'planned']);
  });
});

it('gives the route to a safe space the distance that its card shows', async () => {
  const app = await launchApp();
  app.device.network.setOnline(false);
  const graph = selectOpenStreets(app.services.town.getStreetGraph(), {
    atMs: START_TIME,
    timeZone: app.services.town.config.timeZone,
  });
  const card = createSafeSpaceMeasurer(graph, TOWN_CENTRE)(buildFeature(STATION));

  const { candidates } = await requestRoute(app, true);

  expect(candidates[0].distanceM).toBe(card.distanceM);
});

it('propagates a refusal', async () => {
  const app = await launchApp();
  app.services.routeProvider.response = new RefusalError('no_route', 'No path');

  await expect(requestRoute(app, true)).rejects.toMatchObject({ reason: 'no_route' });
});
