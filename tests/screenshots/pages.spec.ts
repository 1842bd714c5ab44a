import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { CallableInput } from '@domain/schemas/callables';
import type { User } from '@domain/schemas/user';
import { DAY_MS } from '@domain/time';

import {
  captureState,
  createContact,
  createEmailAddress,
  createUser,
  expect,
  findLink,
  getPosition,
  setLiveLocation,
  test,
  waitForEmail,
} from '../e2e/support';
import { addContactOnTheWay, setEmergencyProfile, walkNorth } from '../e2e/support/sos-details';
import { activateSos } from '../e2e/support/sos-steps';
import type { TestServer } from '../e2e/support/test-server';

const POSITION = getPosition(330, 110);
const NOTE = 'Walking from work to the station, green coat.';

async function capturePage(page: Page, stateName: string) {
  await expect(page.locator('[data-state="loading"]')).toHaveCount(0);
  return captureState(page, stateName, {
    variants: ['light', 'dark', '320', '430-light', '430-dark', 'large-text', 'desktop'],
    isFullPage: true,
  });
}

/** Captures the newest e-mail whose subject matches, and returns it. */
async function captureEmail(page: Page, stateName: string, address: string, subject: string) {
  const email = await waitForEmail(address, subject);
  await page.goto('about:blank');
  await page.setContent(email.html);
  await capturePage(page, `email-${stateName}`);
  return email;
}

function createFix() {
  return { ...POSITION, accuracyM: 8, recordedAt: Date.now() };
}

function raiseSos(
  server: TestServer,
  walker: User,
  press: Partial<CallableInput<'activateSos'>> = {},
) {
  return activateSos(server, walker, { fix: createFix(), ...press });
}

test('invitation', async ({ server, openPage }) => {
  const [alex, email, page] = [
    await createUser('Alex'),
    createEmailAddress('Mum'),
    await openPage(),
  ];
  const link = await server.callAs(alex, 'addContact', {
    requestId: randomUUID(),
    name: 'Mum',
    email,
    phone: null,
    shareLocation: false,
  });
  await page.goto(findLink(await captureEmail(page, 'invitation', email, 'chose you')));
  await capturePage(page, 'page-invitation');

  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText('Thank you')).toBeVisible();
  await page.getByText('On iPhone').click();
  await capturePage(page, 'page-invitation-accepted');

  await page.getByRole('button', { name: 'Send me a test' }).click();
  await captureState(page, 'page-test-sent', { variants: ['light', 'dark'] });
  const testPage = await openPage();
  await testPage.goto(findLink(await captureEmail(testPage, 'test', email, 'alerts arrive')));
  await capturePage(testPage, 'page-test');

  await server.advanceClock(31 * DAY_MS);
  await page.reload();

  await page.getByText('Changed your mind?').click();
  await capturePage(page, 'page-expired');

  await page.getByRole('button', { name: 'Stop following' }).click();
  await page.getByText('Don’t want e-mail').click();
  await page.getByRole('button', { name: 'Stop all e-mail' }).click();
  await expect(page.getByRole('heading', { name: 'You won’t hear' })).toBeVisible();
  await capturePage(page, 'page-mail-stopped');

  await server.callAs(alex, 'removeContact', link);
  await page.reload();
  await capturePage(page, 'page-invalid');
});

test('declined invitation, and no connection', async ({ server, openPage }) => {
  const [alex, email] = [await createUser('Alex'), createEmailAddress('Mum')];
  await server.callAs(alex, 'addContact', {
    requestId: randomUUID(),
    name: 'Mum',
    email,
    phone: null,
    shareLocation: false,
  });
  const page = await openPage(findLink(await waitForEmail(email)));
  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByText('You’ve declined', { exact: true }).waitFor();
  await page.getByText('Don’t want e-mail').click();
  await capturePage(page, 'page-invitation-declined');

  await page.route('**/contact/view', (route) => route.fulfill({ body: 'Wi-Fi sign-in' }));
  await page.reload();
  await expect(page.getByRole('main').getByText('No connection')).toBeVisible();
  await captureState(page, 'page-loading-disconnected');
});

test('SOS for an accepted contact', async ({ server, openPage }) => {
  const [alex, page] = [await createUser('Alex'), await openPage()];
  const mum = await createContact(alex, 'Mum');
  await setEmergencyProfile(alex);
  const { sosId, resolveSos } = await raiseSos(server, alex);
  await walkNorth(alex, POSITION);
  await addContactOnTheWay(server, alex, sosId);
  await page.goto(findLink(await captureEmail(page, 'sos', mum.email, 'needs help')));
  await capturePage(page, 'page-sos');

  await page.getByRole('button', { name: 'I’m on my way' }).click();
  await expect(page.getByRole('main').getByText('You’re on your way')).toBeVisible();
  await capturePage(page, 'page-sos-on-my-way');

  await page.context().setOffline(true);
  await page.getByRole('main').getByText('No connection').waitFor();
  await capturePage(page, 'page-sos-disconnected');
  await page.context().setOffline(false);

  await server.advanceClock(300_000);
  await page.reload();
  await capturePage(page, 'page-sos-stale');

  await setLiveLocation(alex, { ...getPosition(9_000, 4_000), recordedAt: await server.getTime() });
  await page.reload();
  await capturePage(page, 'page-sos-outside-town');

  await resolveSos();
  await page.reload();
  await capturePage(page, 'page-resolved');
  await captureEmail(await openPage(), 'resolved', mum.email, 'is safe');

  await server.advanceClock(2 * DAY_MS);
  await raiseSos(server, alex);
  await page.reload();
  await capturePage(page, 'page-later-sos');
});

test('missed check for an invited contact', async ({ server, openPage }) => {
  const [alex, page] = [await createUser('Alex'), await openPage()];
  const mum = await createContact(alex, 'Mum', { status: 'invited' });
  await server.callAs(alex, 'startCheck', {
    checkId: randomUUID(),
    deadline: { durationMin: 5 },
    note: NOTE,
    isArrivalCheck: false,
  });
  await setLiveLocation(alex, { ...getPosition(120, -120), recordedAt: Date.now() + 240_000 });
  await server.advanceClock(300_000);

  await page.goto(findLink(await captureEmail(page, 'missed-check', mum.email, 'needs help')));
  await capturePage(page, 'page-sos-invited');
});

test('SOS with no position, a long name and no phone', async ({ server, openPage }) => {
  const walker = await createUser('Alexandra Featherstonehaugh-Cholmondeley', { phone: null });
  const [mum, page] = [await createContact(walker, 'Mum'), await openPage()];
  await raiseSos(server, walker, { fix: null, trigger: 'voice' });

  await page.goto(findLink(await captureEmail(page, 'sos-no-position', mum.email, 'needs help')));
  await capturePage(page, 'page-sos-no-position');
});

test('SOS with a long name', async ({ server, openPage }) => {
  const walker = await createUser('Alexandra Featherstonehaugh-Cholmondeley');
  const mum = await createContact(walker, await createUser('Mum'));
  await raiseSos(server, walker, { fix: { ...createFix(), accuracyM: 80 } });

  const page = await openPage();
  await page.goto(findLink(await captureEmail(page, 'sos-long-name', mum.email, 'needs help')));
  await capturePage(page, 'page-sos-long-name');
});

test('practice', async ({ server, openPage }) => {
  const [alex, page] = [await createUser('Alex'), await openPage()];
  const mum = await createContact(alex, 'Mum');
  const { resolveSos } = await raiseSos(server, alex, { practiceContactLinkIds: [mum.id] });
  await page.goto(findLink(await captureEmail(page, 'practice', mum.email, 'is practising')));
  await capturePage(page, 'page-practice');

  await resolveSos();
  await page.reload();
  await capturePage(page, 'page-practice-ended');
  await captureEmail(page, 'practice-ended', mum.email, 'finished practising');
});

test('location message', async ({ server, openPage }) => {
  const alex = await createUser('Alex');
  const mum = await createContact(alex, 'Mum');
  await server.callAs(alex, 'sendLocationMessage', {
    contactLinkIds: [mum.id],
    fix: createFix(),
    safeSpace: { name: 'The Corn Exchange', lat: 60.17, lon: 24.94 },
  });

  await captureEmail(await openPage(), 'location', mum.email, 'safe space');
});
