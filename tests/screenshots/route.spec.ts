import { MINUTE_MS } from '@domain/time';

import {
  captureState,
  createContact,
  createUser,
  expect,
  getPosition,
  test,
  type TestApp,
} from '../e2e/support';
import { choosePlace, getButton, openSearch, startWalking } from '../e2e/support/route-steps';

const LONDON = { lat: 51.5072, lon: -0.1276 };
const START = getPosition(330, 60);

async function createSharingWalker() {
  const [alex, mum, priya] = await Promise.all(
    ['Alex', 'Mum', 'Priya'].map((name) => createUser(name)),
  );
  await createContact(alex, mum, { shareLocation: true });
  await createContact(alex, priya, { shareLocation: true });
  return alex;
}

async function waitForFeatures({ page }: TestApp) {
  await expect(getButton(page, /, street light$/).first()).toBeAttached();
}

async function planRouteToStation({ page }: TestApp) {
  await openSearch(page);
  await choosePlace(page, 'railway square', /^Rautatientori/);
}

async function captureText({ page }: TestApp, text: string | RegExp, stateName: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureState(page, stateName);
}

test('map', async ({ openApp, server }) => {
  const alex = await createSharingWalker();
  const app = await openApp(alex, { position: getPosition(200, 120) });
  const { page } = app;
  await waitForFeatures(app);
  await captureText(app, 'Mum and Priya can see you', 'map');

  await getButton(page, 'The Corn Exchange, safe space').click();
  await captureText(app, 'Ask at the front desk.', 'map-safe-space-details');
  await getButton(page, 'Close').click();

  await getButton(page, /, CCTV camera$/)
    .first()
    .dispatchEvent('click');
  await captureText(app, /Routes score higher/, 'map-camera-details');
  await getButton(page, 'Close').click();

  await page.getByRole('checkbox', { name: 'CCTV' }).click();
  await captureState(page, 'map-layer-off');
  await page.getByRole('checkbox', { name: 'CCTV' }).click();

  await app.updateSettings({ backgroundPermission: 'denied' });
  await captureText(app, 'Sharing pauses when the app is closed', 'map-background-denied');
  await app.updateSettings({ backgroundPermission: 'granted' });

  await app.goOffline();
  await server.advanceClock(130 * MINUTE_MS);
  await app.launch();
  await captureText(app, /as saved 2 h ago/, 'map-cached');
});

test('map without contacts or a position', async ({ openApp }) => {
  const app = await openApp(await createUser('Robin'));
  await waitForFeatures(app);
  await captureText(app, 'No one will be alerted', 'map-no-contacts');

  await app.setPosition(LONDON);
  await captureText(app, /You’re outside/, 'map-far-from-town');

  await app.updateSettings({ locationPermission: 'denied' });
  await captureText(app, 'Location is off', 'map-location-denied');
});

test('map with a check and voice', async ({ openApp, server }) => {
  const alex = await createUser('Alex', { voiceEnabled: true });
  await createContact(alex, 'Mum');
  await server.callAs(alex, 'startCheck', {
    checkId: alex.id,
    deadline: { durationMin: 30 },
    note: null,
    isArrivalCheck: false,
  });
  const app = await openApp(alex);
  await waitForFeatures(app);
  await captureText(app, /listening/i, 'map-check-voice-nobody-watching');
});

test('search', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'), { position: START });
  const { page } = app;
  await waitForFeatures(app);
  await openSearch(page);
  await captureText(app, /Search for a street/, 'search-no-recents');

  await page.getByRole('textbox').fill('qqqq');
  await captureText(app, 'No places match', 'search-no-match');

  await choosePlace(page, 'railway square', /^Rautatientori/);
  await expect(getButton(page, 'Start walking')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('textbox').fill('stat');
  await captureText(app, 'Station Help Point', 'search-results');

  await getButton(page, 'Clear search').click();
  await captureText(app, 'Today', 'search-recents');

  await getButton(page, 'Choose on the map').click();
  await expect(getButton(page, 'Walk here')).toBeEnabled();
  await captureState(page, 'search-choose-on-map');
});

test('route and following', async ({ openApp }) => {
  const app = await openApp(await createSharingWalker(), { position: START });
  const { page } = app;
  await planRouteToStation(app);
  await captureText(app, 'Safest', 'route');

  await page.getByRole('radio').last().click();
  await captureState(page, 'route-another-chosen');
  await page.getByRole('radio').first().click();

  await page.getByRole('switch').click();
  await startWalking(page);
  await app.walkRoute(75);
  await captureState(page, 'following');

  await app.updateSettings({ accuracyM: 70 });
  await captureText(app, 'Weak GPS signal', 'following-weak-gps');

  await app.updateSettings({ accuracyM: 8, connection: 'offline', position: getPosition(60, 20) });
  await captureText(app, /Head back to the line/, 'following-off-route');

  await app.goOnline();
  await expect(page.getByText('You’re off the route')).toBeHidden({ timeout: 40_000 });
  await getButton(page, 'End walk').click();
  await captureText(app, 'End this walk?', 'following-end');
});

test('arrival', async ({ openApp }) => {
  const app = await openApp(await createSharingWalker(), { position: START });
  await planRouteToStation(app);
  await startWalking(app.page);
  await app.walkRoute();
  await captureText(app, 'You’ve arrived', 'route-arrived');
});

test('routes without a score', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'), { position: START });
  const { page } = app;
  await waitForFeatures(app);
  await openSearch(page);
  await choosePlace(page, 'Scandic Hakaniemi', /^Scandic Hakaniemi/);
  await captureText(app, /unscored outside area/, 'route-outside-area');

  await getButton(page, 'Back').click();
  await app.goOffline();
  await choosePlace(page, 'railway square', /^Rautatientori/);
  await captureText(app, /^Routes need a connection/, 'route-offline');

  await getButton(page, 'Back').click();
  await choosePlace(page, 'corn exchange', /^The Corn Exchange/);
  await captureText(app, 'Shortest route, unscored', 'route-safe-space-offline');
});

test('route loading and refused', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'), { position: START });
  const { page } = app;
  await page.route('**/planRoute', () => {});
  await planRouteToStation(app);
  await captureText(app, 'Finding the safest route', 'route-loading');
  await page.unroute('**/planRoute');

  await app.evaluate(
    ({ device }, recent) => {
      const json = JSON.stringify({ formatVersion: 1, value: [recent] });
      return device.storage.setItem('waylight.personal.recentDestinations', json);
    },
    { label: 'The harbour', ...getPosition(0, -1_500), isSafeSpace: false, usedAt: Date.now() },
  );
  await app.launch();
  await openSearch(page);
  await getButton(page, /^The harbour/).click();
  await captureText(app, 'No route found', 'route-none');
});

test('route with location denied', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'), { locationPermission: 'denied' });
  const { page } = app;
  await planRouteToStation(app);
  await captureText(app, /Tell us where you’re starting/, 'route-location-denied');

  await getButton(page, 'Choose a start point').click();
  await captureText(app, 'Choose on the map', 'search-start-point');

  await choosePlace(page, 'Esplanadinpuisto', /^Esplanadinpuisto/);
  await captureText(app, 'Safest', 'route-chosen-start');

  await startWalking(page);
  await captureText(app, 'We can’t follow you', 'following-no-position');
});
