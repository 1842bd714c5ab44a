import { RefusalError } from '@domain/refusal';

import { requestRouteOptions } from '@/stores/route/route-options';
import { ConnectionError } from '@/utils/connection-error';

import { TOWN_CENTRE } from '../../../../support/builders';
import { launchApp, type LaunchedApp } from '../../../../support/launch-app';
import { buildPlan, STATION } from '../../../../support/route-builders';

function requestRoute({ services, stores }: LaunchedApp, isSafeSpace: boolean) {
  const request = { origin: TOWN_CENTRE, destination: STATION, isSafeSpace };
  return requestRouteOptions(services, stores, request);
}

const launchConnectedApp = () =>
  launchApp({ arrange: ({ routeProvider }) => void (routeProvider.answer = buildPlan()) });

it('needs a connection for an ordinary destination', async () => {
  const app = await launchConnectedApp();
  app.device.network.setOnline(false);

  await expect(requestRoute(app, false)).rejects.toThrow(ConnectionError);
});

it('uses the server’s scored routes to a safe space when it answers', async () => {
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

it('does not ask the server for the way to a safe space during an SOS', async () => {
  const app = await launchConnectedApp();
  app.stores.sos.getState().press('button');

  const options = await requestRoute(app, true);

  expect(options.unscoredReason).toBe('sos');
  expect(app.services.routeProvider.requests).toEqual([]);
});

it('passes on a refusal', async () => {
  const app = await launchApp();
  app.services.routeProvider.answer = new RefusalError('no_route', 'No path');

  await expect(requestRoute(app, true)).rejects.toMatchObject({ reason: 'no_route' });
});
