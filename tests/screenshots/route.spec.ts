import { captureState, createUser, getPosition, test } from '../e2e/support';
import { getButton } from '../e2e/support/controls';
import { openRoute } from '../e2e/support/route-destinations';
import { choosePlace } from '../e2e/support/route-steps';
import { captureWhenShown } from './capture-steps';
import {
  createSharingWalker,
  FAR_POSITION,
  planRouteToStation,
  START_POSITION,
  waitForFeatures,
} from './map-steps';

test('route: scored, and to a safe space offline', async ({ openApp }) => {
  const app = await openApp(await createSharingWalker(), { position: START_POSITION });
  const { page } = app;
  await waitForFeatures(app);
  await planRouteToStation(app);
  await captureWhenShown(page, 'Safest', 'route');

  await page.getByRole('radio').last().click();
  await page.getByRole('switch').click();
  await captureState(page, 'route-another-chosen');

  await getButton(page, 'Back').click();
  await app.goOffline();
  await choosePlace(page, 'corn exchange', /^The Corn Exchange/);
  await captureWhenShown(page, 'Shortest route, unscored', 'route-safe-space-offline');
});

test('route: none found, failed and loading', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'), { position: START_POSITION });
  const { page } = app;
  await openRoute(app, { label: 'The harbour', ...getPosition(0, -1_500) });
  await captureWhenShown(page, 'No route found', 'route-none');

  await getButton(page, 'Back').click();
  await app.updateSettings({ connection: 'unreachable' });
  await choosePlace(page, 'railway square', /^Rautatientori/);
  await captureWhenShown(page, 'The route didn’t load', 'route-failed');

  await app.evaluate(({ services }) => {
    services.routeProvider.planRoute = () => new Promise(() => {});
  });
  await getButton(page, 'Try again').click();
  await captureWhenShown(page, 'Finding the safest route', 'route-loading');
});

test('route: no position to start from', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'), { position: null });
  const { page } = app;
  await planRouteToStation(app);
  await captureWhenShown(page, /^Finding where you are/, 'route-locating');

  await app.setPosition(FAR_POSITION);
  await captureWhenShown(page, /^Choose where in town/, 'route-far-from-town');

  await app.updateSettings({ locationPermission: 'denied' });
  await captureWhenShown(page, /Tell us where you’re starting/, 'route-location-denied');

  await getButton(page, 'Choose a start point').click();
  await captureWhenShown(page, 'Choose on the map', 'search-start-point');

  await choosePlace(page, 'Esplanadinpuisto', /^Esplanadinpuisto/);
  await captureWhenShown(page, 'Safest', 'route-chosen-start');
});
