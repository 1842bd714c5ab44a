import type { Page } from '@playwright/test';

import type { User } from '@domain/schemas/user';

import {
  createContact,
  createUser,
  expect,
  getPosition,
  listEmails,
  listUserDocuments,
  test,
  type TestApp,
  waitForEmail,
} from './support';
import { getHeading } from './support/controls';
import { pressSos } from './support/sos-steps';
import type { TestServer } from './support/test-server';

/** `pauseAt` rejects a time that has passed by the time the page receives it. */
const PAUSE_MARGIN_MS = 30_000;

async function createWalker(settings: Partial<User> = {}) {
  const alex = await createUser('Alex', settings);
  const mum = await createContact(alex, 'Mum', { phone: '07700 900123' });
  return { alex, mum };
}

async function listStates(collectionName: string, user: User) {
  return (await listUserDocuments(collectionName, user)).map(({ state }) => state);
}

/** Controls the page's timers, so that a busy machine cannot lengthen the hold. */
async function holdImSafeFor(page: Page, durationMs: number) {
  await page.getByRole('button', { name: 'I’m safe', exact: true }).hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_MARGIN_MS);
  await page.mouse.down();
  await page.clock.runFor(durationMs);
  await page.mouse.up();
  await page.clock.resume();
}

test('acceptance 6: cancelling within 5 s makes no deliveries', async ({ openApp, server }) => {
  const { alex, mum } = await createWalker();
  await createContact(alex, 'Priya');
  const { page } = await openApp(alex);
  await server.pauseClock();
  await pressSos(page);
  await expect.poll(() => listStates('sosEvents', alex)).toEqual(['pending']);
  await server.advanceClock(4_000);

  await page.getByRole('button', { name: 'Cancel SOS' }).click();
  await expect(getHeading(page, 'SOS cancelled')).toBeVisible();
  await server.advanceClock(60_000);

  expect(await listStates('sosEvents', alex)).toEqual(['cancelled']);
  expect(await listStates('alertDeliveries', alex)).toEqual([]);
  expect(await listEmails(mum.email)).toEqual([]);
});

test('acceptance 7: both contacts are alerted, one by e-mail and one by push', async ({
  openApp,
  server,
}) => {
  const { alex, mum } = await createWalker();
  const sam = await createUser('Sam', { canReceivePush: true });
  await createContact(alex, sam);
  const { page } = await openApp(alex);

  await pressSos(page);

  await expect(getHeading(page, '2 contacts alerted')).toBeVisible();
  expect(await listStates('alertDeliveries', alex)).toEqual(['sent', 'sent']);
  await waitForEmail(mum.email, /Alex needs help/);
  expect(await server.listPushes(sam)).toMatchObject([{ isAccepted: true }]);
});

test('acceptance 7: a contact’s SOS banner opens the live position', async ({
  openApp,
  server,
}) => {
  const [alex, sam] = await Promise.all([createUser('Alex'), createUser('Sam')]);
  await createContact(alex, sam);
  const [walker, { page }] = await Promise.all([openApp(alex), openApp(sam)]);
  await pressSos(walker.page);
  await server.advanceClock(5_000);
  await page.getByRole('button', { name: /^Alex needs help\. Pressed SOS/ }).click();
  await getHeading(page, 'Alex needs help').waitFor();
  await expect(page.getByText('Near 3 Lönnrotinkatu', { exact: true })).toBeVisible();

  // The app rejects a fix that implies an impossible speed.
  await server.advanceClock(60_000);
  await walker.setPosition(getPosition(0, 100));

  await expect(page.getByText('Near 12 B Mannerheimintie', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Last seen (just now|\d+ s ago)/)).toBeVisible();
});

test('acceptance 8: saying the phrase twice makes the SOS pending', async ({ openApp, server }) => {
  const { alex } = await createWalker({ voiceEnabled: true });
  const app = await openApp(alex);
  await expect(app.page.getByText('Voice SOS is listening')).toBeVisible();
  await server.pauseClock();

  await app.emitUtterance('red lantern');
  await server.advanceClock(2_000);
  await app.emitUtterance('red lantern');

  await expect(getHeading(app.page, 'Sending SOS')).toBeVisible();
  await expect
    .poll(() => listUserDocuments('sosEvents', alex))
    .toMatchObject([{ state: 'pending', trigger: 'voice' }]);
});

async function pressSosOffline(app: TestApp, server: TestServer) {
  await expect
    .poll(() => app.evaluate(({ stores }) => stores.contacts.getState().contacts?.length))
    .toBe(1);
  await app.goOffline();
  await pressSos(app.page);
  await server.advanceClock(5_000);
  await expect(getHeading(app.page, 'Not sent, retrying')).toBeVisible();
}

test('acceptance 11: an offline SOS opens the composer with the location', async ({
  openApp,
  server,
}) => {
  const app = await openApp((await createWalker()).alex);

  await pressSosOffline(app, server);

  await expect
    .poll(() => app.getComposedTexts())
    .toEqual([
      {
        phones: ['07700 900123'],
        body: expect.stringMatching(
          /^SOS from Alex\. I need help\. I'm near .+ \(\d\d:\d\d\)\. https:.+maps/,
        ),
      },
    ]);
});

test('acceptance 11: an offline SOS is sent on reconnection, after a relaunch', async ({
  openApp,
  server,
}) => {
  const { alex, mum } = await createWalker();
  const app = await openApp(alex);
  await pressSosOffline(app, server);
  await app.launch();
  await getHeading(app.page, 'Not sent, retrying').waitFor();
  expect(await listEmails(mum.email)).toEqual([]);

  await app.goOnline();

  await expect(getHeading(app.page, 'SOS is active')).toBeVisible();
  await waitForEmail(mum.email, /Alex needs help/);
  expect(await listStates('sosEvents', alex)).toEqual(['active']);
});

test('only a 2 s hold ends the SOS', async ({ openApp, server }) => {
  const { alex } = await createWalker();
  const { page } = await openApp(alex);
  await pressSos(page);
  await server.advanceClock(5_000);
  await expect(getHeading(page, '1 contact alerted')).toBeVisible();

  await holdImSafeFor(page, 1_900);
  await expect(getHeading(page, 'SOS is active')).toBeVisible();
  await holdImSafeFor(page, 2_000);

  await expect(getHeading(page, '1 contact told it’s over')).toBeVisible();
  expect(await listStates('sosEvents', alex)).toEqual(['resolved']);
});

test('contacts are alerted when the app is closed during the countdown', async ({
  openApp,
  server,
}) => {
  const { alex, mum } = await createWalker();
  const app = await openApp(alex);
  await server.pauseClock();
  await pressSos(app.page);
  await expect.poll(() => listStates('sosEvents', alex)).toEqual(['pending']);

  await app.close();
  await server.advanceClock(10_000);

  await waitForEmail(mum.email, /Alex needs help/);
  await app.launch();
  await expect(getHeading(app.page, 'SOS is active')).toBeVisible();
});

test('the walker follows a route to the safe space while the SOS stays active', async ({
  openApp,
  server,
}) => {
  const { alex } = await createWalker();
  const { page } = await openApp(alex);
  await pressSos(page);
  await server.advanceClock(5_000);

  await page.getByRole('button', { name: 'Walk there' }).click();
  await page.getByRole('button', { name: 'Start walking' }).click();
  await expect(page.getByRole('button', { name: 'End walk' })).toBeVisible();
  await page.getByRole('button', { name: 'Return to your SOS' }).click();

  await expect(getHeading(page, 'SOS is active')).toBeVisible();
  await page.getByRole('button', { name: 'Back to directions' }).click();
  await expect(page.getByRole('button', { name: 'End walk' })).toBeVisible();
});
