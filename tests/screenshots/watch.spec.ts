import type { Page } from '@playwright/test';

import { planShortestRoute } from '@domain/routing/shortest-route';
import { MINUTE_MS } from '@domain/time';

import { bundledTown } from '../../bundled-town';
import {
  captureState,
  createContact,
  createUser,
  expect,
  getPosition,
  setLiveLocation,
  test,
  TOWN_CENTRE,
} from '../e2e/support';
import { clickButton } from '../e2e/support/controls';
import { captureWhenShown } from './capture-steps';

async function openWatchingList(page: Page) {
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('tab', { name: /Watching/ }).click();
}

test('watch: from no position to the end of access', async ({ openApp, server }) => {
  const [alex, jo, sam] = await Promise.all(['Alex', 'Jo', 'Sam'].map((name) => createUser(name)));
  const link = await createContact(alex, sam, { shareLocation: true });
  await createContact(jo, sam, { status: 'invited' });
  const app = await openApp(sam);
  const { page } = app;
  await openWatchingList(page);
  await page.getByRole('button', { name: /Alex/ }).click();
  await expect(page.getByRole('button', { name: 'Stop following' })).toBeVisible();
  await captureState(page, 'watch-no-position');

  await setLiveLocation(alex, { ...TOWN_CENTRE, batteryLevel: 0.34 });
  await expect(page.getByText(/^Near /)).toBeVisible();
  await captureState(page, 'watch-live');

  const route = planShortestRoute(bundledTown.getStreetGraph(), TOWN_CENTRE, getPosition(150, 250));
  await setLiveLocation(alex, { ...TOWN_CENTRE, routePolyline: route.polyline });
  await captureState(page, 'watch-on-route');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureState(page, 'contacts-watching-with-invitation');

  await page.getByRole('button', { name: 'Watch Alex' }).click();
  await server.advanceClock(3 * MINUTE_MS);
  await expect(page.getByText('This position is out of date')).toBeVisible();
  await captureState(page, 'watch-stale');

  await app.goOffline();
  await captureWhenShown(page, 'You’re offline', 'watch-offline');
  await app.goOnline();

  await server.callAs(alex, 'removeContact', { contactLinkId: link.id });
  await expect(page.getByText('Access has ended')).toBeVisible();
  await captureState(page, 'watch-access-ended');
});

test('watch: an SOS from its banner to resolved', async ({ openApp, server }) => {
  const [alex, sam] = await Promise.all(['Alex', 'Sam'].map((name) => createUser(name)));
  await createContact(alex, sam);
  const { page } = await openApp(sam);
  const checkId = `check-${alex.id}`;
  const note = 'Walking from work to the station, green coat.';
  await server.callAs(alex, 'startCheck', {
    checkId,
    deadline: { durationMin: 5 },
    note,
    isArrivalCheck: false,
  });
  await setLiveLocation(alex, {
    ...TOWN_CENTRE,
    batteryLevel: 0.34,
    recordedAt: Date.now() + 5 * MINUTE_MS,
  });
  await server.advanceClock(5 * MINUTE_MS);
  const banner = page.getByRole('button', { name: /^Alex needs help\. / });
  await expect(banner).toBeVisible();
  await captureState(page, 'map-watched-sos');

  await banner.click();
  await expect(page.getByText(/^Near /)).toBeVisible();
  await captureState(page, 'watch-sos');

  await clickButton(page, 'I’m on my way');
  await captureWhenShown(page, 'You’ve said you’re on your way.', 'watch-sos-on-my-way');

  const { check } = await server.callAs(alex, 'confirmCheck', { checkId });
  await server.callAs(alex, 'resolveSos', { sosId: check.sosId, lastTriggerId: checkId });
  await expect(page.getByRole('heading', { name: 'Alex is safe' })).toBeVisible();
  await captureState(page, 'watch-resolved');
});

test('watch: not shared, loading and failed', async ({ openApp, server }) => {
  const [alex, sam] = await Promise.all(['Alex', 'Sam'].map((name) => createUser(name)));
  const link = await createContact(alex, sam);
  const { page } = await openApp(sam);
  await openWatchingList(page);
  await clickButton(page, /Alex/);
  await captureWhenShown(page, 'Alex isn’t sharing their location', 'watch-not-shared');

  const observers = await page.evaluateHandle(() => {
    const subscribed = [];
    window.phone!.services.locations.subscribeToLiveLocation = (_userId, observer) => {
      subscribed.push(observer);
      return () => {};
    };
    return subscribed;
  });
  await server.callAs(alex, 'setContactSharing', { contactLinkId: link.id, shareLocation: true });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'watch-loading');

  await observers.evaluate((all) => all.forEach(({ onError }) => onError(new Error('Refused'))));
  await captureWhenShown(page, 'We couldn’t load their position.', 'watch-error');
});
