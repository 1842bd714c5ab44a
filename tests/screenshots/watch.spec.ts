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
import { addContactOnTheWay, setEmergencyProfile, walkNorth } from '../e2e/support/sos-details';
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

test('watch: the police card, and a new walk after the SOS', async ({ openApp, server }) => {
  const [alex, sam] = await Promise.all(['Alex', 'Sam'].map((name) => createUser(name)));
  await createContact(alex, sam, { shareLocation: true });
  await setEmergencyProfile(alex);
  const { sosId, lastTriggerId } = await server.callAs(alex, 'activateSos', {
    sosId: `sos-${alex.id}`,
    trigger: 'button',
    elapsedMs: 5_000,
    fix: null,
    practiceContactLinkIds: null,
  });
  await walkNorth(alex, TOWN_CENTRE);
  await addContactOnTheWay(server, alex, sosId);
  const { page } = await openApp(sam);
  await page.getByText('Another contact is on the way').waitFor();
  await captureState(page, 'watch-sos-police-card');

  await server.callAs(alex, 'resolveSos', { sosId, lastTriggerId });
  await setLiveLocation(alex, TOWN_CENTRE);
  await captureWhenShown(page, 'Alex ended an SOS', 'watch-after-sos');
});

test('watch: alerts at night and the emergency profile', async ({ openApp }) => {
  const [alex, sam] = await Promise.all(['Alex', 'Sam'].map((name) => createUser(name)));
  await createContact(alex, sam, { status: 'invited' });
  await createContact(sam, 'Mum', { testOpenedAt: Date.now() });
  await createContact(sam, 'Priya');
  const app = await openApp(sam);
  const { page } = app;
  await openWatchingList(page);
  await clickButton(page, 'Accept');
  await captureWhenShown(page, 'Add to VIP', 'alert-setup');

  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /ready/i);
  await page.getByText('Hasn’t opened one yet').scrollIntoViewIfNeeded();
  await captureState(page, 'readiness-tests');

  await clickButton(page, 'Back');
  await clickButton(page, /^Emergency profile/);
  await captureWhenShown(page, 'Only contacts who have accepted', 'emergency-profile');
  await page.getByRole('textbox', { name: 'Year of birth' }).fill('98');
  await clickButton(page, 'Save');
  await captureWhenShown(page, 'Enter a year', 'emergency-profile-invalid');

  await page.getByRole('textbox', { name: 'Year of birth' }).fill('1998');
  await clickButton(page, 'Save');
  await clickButton(page, 'Privacy');
  await captureWhenShown(page, 'Links in e-mails', 'privacy-contacts');

  await clickButton(page, 'Back');
  await app.goOffline();
  await clickButton(page, /^Emergency profile/);
  await captureWhenShown(page, 'when you reconnect', 'emergency-profile-offline');
});
