import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { CallableInput } from '@domain/schemas/callables';
import type { User } from '@domain/schemas/user';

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
import type { TestServer } from '../e2e/support/test-server';

const POSITION = getPosition(330, 110);
const NOTE = 'Walking from work to the station, green coat.';

function capturePage(page: Page, stateName: string) {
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

async function raiseSos(
  server: TestServer,
  walker: User,
  press: Partial<CallableInput<'activateSos'>> = {},
) {
  const { sosId, lastTriggerId } = await server.callAs(walker, 'activateSos', {
    sosId: randomUUID(),
    trigger: 'button',
    elapsedMs: 5_000,
    fix: createFix(),
    practiceContactLinkIds: null,
    ...press,
  });
  return () => server.callAs(walker, 'resolveSos', { sosId, lastTriggerId });
}

test('invitation', async ({ server, openPage }) => {
  const [alex, email, page] = [
    await createUser('Alex'),
    createEmailAddress('Mum'),
    await openPage(),
  ];
  const link = await server.callAs(alex, 'addContact', {
    name: 'Mum',
    email,
    phone: null,
    shareLocation: false,
  });
  await page.goto(findLink(await captureEmail(page, 'invitation', email, 'chose you')));
  await capturePage(page, 'page-invitation');

  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText('Thank you')).toBeVisible();
  await capturePage(page, 'page-invitation-accepted');

  await page.getByText('Changed your mind?').click();
  await page.getByRole('button', { name: 'Stop following' }).click();
  await expect(page.getByText('You’ve declined')).toBeVisible();
  await capturePage(page, 'page-invitation-declined');

  await server.callAs(alex, 'removeContact', link);
  await page.reload();
  await capturePage(page, 'page-expired');
});

test('SOS for an accepted contact', async ({ server, openPage }) => {
  const [alex, page] = [await createUser('Alex'), await openPage()];
  const mum = await createContact(alex, 'Mum');
  const resolveSos = await raiseSos(server, alex);
  await page.goto(findLink(await captureEmail(page, 'sos', mum.email, 'needs help')));
  await capturePage(page, 'page-sos');

  await page.getByRole('button', { name: 'I’m on my way' }).click();
  await expect(page.getByRole('main').getByText('You’re on your way')).toBeVisible();
  await capturePage(page, 'page-sos-on-my-way');

  await page.context().setOffline(true);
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

  await raiseSos(server, alex);
  await page.reload();
  await capturePage(page, 'page-earlier-sos');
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

test('practice', async ({ server, openPage }) => {
  const [alex, page] = [await createUser('Alex'), await openPage()];
  const mum = await createContact(alex, 'Mum');
  const resolveSos = await raiseSos(server, alex, { practiceContactLinkIds: [mum.id] });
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
    safeSpaceName: 'The Corn Exchange',
  });

  await captureEmail(await openPage(), 'location', mum.email, 'safe space');
});
