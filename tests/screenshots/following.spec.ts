import { captureState, createUser, expect, getPosition, test } from '../e2e/support';
import { getButton } from '../e2e/support/controls';
import { choosePlace, startWalking } from '../e2e/support/route-steps';
import { pressSos } from '../e2e/support/sos-steps';
import { captureWhenShown } from './capture-steps';
import { createSharingWalker, planRouteToStation, START_POSITION } from './map-steps';

test('following: weak GPS, off the route and ending', async ({ openApp }) => {
  const app = await openApp(await createSharingWalker(), { position: START_POSITION });
  const { page } = app;
  await planRouteToStation(app);
  await page.getByRole('switch').click();
  await startWalking(page);
  await app.walkRoute(75);
  await captureState(page, 'following');

  await app.updateSettings({ accuracyM: 70 });
  await captureWhenShown(page, 'Weak GPS signal', 'following-weak-gps');

  await app.evaluate(({ services }) => {
    services.routeProvider.planRoute = () => new Promise(() => {});
  });
  await app.updateSettings({ accuracyM: 8, position: getPosition(60, 20) });
  await captureWhenShown(page, 'You’re off the route', 'following-off-route');

  await getButton(page, 'End walk').click();
  await captureWhenShown(page, 'End this walk?', 'following-end');
});

test('following: during an SOS', async ({ openApp }) => {
  const app = await openApp(await createSharingWalker(), { position: START_POSITION });
  const { page } = app;
  await planRouteToStation(app);
  await startWalking(page);
  await pressSos(page);
  await getButton(page, 'Back to directions').click();
  await app.updateSettings({ accuracyM: 70 });
  await expect(getButton(page, 'Open SOS')).toBeVisible();
  await captureWhenShown(page, 'Weak GPS signal', 'following-sos-weak-gps');
});

test('following: location denied', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'), { locationPermission: 'denied' });
  const { page } = app;
  await planRouteToStation(app);
  await getButton(page, 'Choose a start point').click();
  await choosePlace(page, 'Esplanadinpuisto', /^Esplanadinpuisto/);
  await startWalking(page);
  await captureWhenShown(page, 'Location unavailable', 'following-no-position');
});

test('following: arrived', async ({ openApp }) => {
  const app = await openApp(await createSharingWalker(), { position: START_POSITION });
  await planRouteToStation(app);
  await startWalking(app.page);
  await app.walkRoute();
  await captureWhenShown(app.page, 'You’ve arrived', 'following-arrived');
});
