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

async function openWatchingList(page: Page) {
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('tab', { name: /Watching/ }).click();
}

test('contacts: empty, the form and an unverified e-mail', async ({ openApp }) => {
  const { page } = await openApp(await createUser('Robin', { isEmailVerified: false }));
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByText('Who should we tell?')).toBeVisible();
  await captureState(page, 'contacts-empty');

  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mum');
  await captureState(page, 'contacts-add');

  await page.getByRole('textbox', { name: 'E-mail' }).fill('mum@');
  await page.getByRole('textbox', { name: /Phone/ }).fill('ask Dad');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await captureState(page, 'contacts-add-errors');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('tab', { name: /Watching/ }).click();
  await captureState(page, 'contacts-watching-nobody-unverified');
});

test('contacts: each status, editing and the limit', async ({ openApp }) => {
  const [alex, mum, priya] = await Promise.all(
    ['Alex', 'Mum', 'Priya'].map((name) => createUser(name)),
  );
  await createContact(alex, mum, { shareLocation: true });
  await createContact(alex, priya);
  await createContact(alex, 'Tom', { status: 'invited', phone: null });
  const { page } = await openApp(alex);
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByText('3 of 10')).toBeVisible();
  await captureState(page, 'contacts-list');

  await page.getByRole('button', { name: /^Edit Mum/ }).click();
  await captureState(page, 'contacts-edit');
  await page.getByRole('button', { name: 'Remove contact' }).click();
  await captureState(page, 'contacts-remove');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  for (const name of ['Ann', 'Ben', 'Cal', 'Dee']) await createContact(alex, name);
  await createContact(alex, 'Grandad Featherstonehaugh-Cholmondeley');
  await createContact(alex, 'Lee', { status: 'declined' });
  await createContact(alex, 'Kit', { status: 'invited', invitationState: 'failed' });
  await page.getByRole('button', { name: 'Invite again: Kit' }).scrollIntoViewIfNeeded();
  await captureState(page, 'contacts-full');
});

test('watch: from no position to the end of access', async ({ openApp, server }) => {
  const [alex, jo, sam] = await Promise.all(['Alex', 'Jo', 'Sam'].map((name) => createUser(name)));
  const link = await createContact(alex, sam, { shareLocation: true });
  await createContact(jo, sam, { status: 'invited' });
  const { page } = await openApp(sam);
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

  const { check } = await server.callAs(alex, 'confirmCheck', { checkId });
  await server.callAs(alex, 'resolveSos', { sosId: check.sosId, lastTriggerId: checkId });
  await expect(page.getByRole('heading', { name: 'Alex is safe' })).toBeVisible();
  await captureState(page, 'watch-resolved');
});
