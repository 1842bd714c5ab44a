import type { User } from '@domain/schemas/user';

import {
  createContact,
  createUser,
  expect,
  firestore,
  listEmails,
  test,
  waitForEmail,
} from './support';
import { getHeading, holdImSafe, pressSos } from './support/sos-steps';
import { waitForMaps } from './support/wait-for-maps';

async function createWalker(settings: Partial<User> = {}) {
  const alex = await createUser('Alex', settings);
  const mum = await createContact(alex, 'Mum', { phone: '07700 900123' });
  return { alex, mum };
}

async function listField(collection: string, { id }: User, field = 'state') {
  const { docs } = await firestore.collection(collection).where('userId', '==', id).get();
  return docs.map((document) => document.get(field));
}

test('acceptance 6: cancelling within 5 s makes no deliveries', async ({ openApp, server }) => {
  const { alex } = await createWalker();
  await createContact(alex, 'Priya');
  const { page } = await openApp(alex);

  await pressSos(page);
  await page.getByRole('button', { name: 'Cancel SOS' }).click();
  await expect(getHeading(page, 'SOS cancelled')).toBeVisible();
  await server.advanceClock(60_000);

  expect(await listField('sosEvents', alex)).toEqual(['cancelled']);
  expect(await listField('alertDeliveries', alex)).toEqual([]);
});

test('acceptance 7: both contacts are alerted, and Watch shows the SOS with a live position', async ({
  openApp,
}) => {
  const [{ alex }, sam] = await Promise.all([
    createWalker(),
    createUser('Sam', { canReceivePush: true }),
  ]);
  await createContact(alex, sam);
  const [walker, contact] = await Promise.all([
    openApp(alex),
    openApp(sam, { canReceivePush: true }),
  ]);

  await pressSos(walker.page);

  await expect(getHeading(walker.page, '2 contacts alerted')).toBeVisible();
  expect(await listField('alertDeliveries', alex)).toEqual(['sent', 'sent']);
  await contact.page.getByRole('button', { name: /^Alex needs help\. Pressed SOS/ }).click();
  await expect(getHeading(contact.page, 'Alex needs help')).toBeVisible();
  await expect(contact.page.getByText(/^Last seen (just now|\d+ s ago)/)).toBeVisible();
  await expect(walker.page.getByText('Seen', { exact: true })).toBeVisible();
});

test('acceptance 8: saying the phrase twice makes the SOS pending', async ({ openApp }) => {
  const { alex } = await createWalker({ voiceEnabled: true });
  const app = await openApp(alex);
  await expect(app.page.getByText('Voice SOS is listening')).toBeVisible();
  await waitForMaps(app.page);
  const startResponse = app.page.waitForResponse(
    (response) => response.url().endsWith('/startSos') && response.request().method() === 'POST',
  );

  await app.sayText('red lantern');
  await app.sayText('red lantern');

  await expect(getHeading(app.page, 'Sending SOS')).toBeVisible();
  expect(await (await startResponse).json()).toMatchObject({ result: { state: 'pending' } });
  expect(await listField('sosEvents', alex, 'trigger')).toEqual(['voice']);
});

test('acceptance 11: an offline SOS opens the composer, survives a relaunch and is sent on reconnection', async ({
  openApp,
  server,
}) => {
  const { alex, mum } = await createWalker();
  const app = await openApp(alex);
  await expect
    .poll(() => app.evaluate(({ stores }) => stores.contacts.getState().contacts?.length))
    .toBe(1);
  await app.goOffline();

  await pressSos(app.page);
  await server.advanceClock(5_000);

  await expect(getHeading(app.page, 'Not sent, retrying')).toBeVisible();
  expect(await app.getComposedTexts()).toEqual([
    {
      phones: ['07700 900123'],
      body: expect.stringMatching(
        /^SOS from Alex\. I need help\. I'm near .+ \(\d\d:\d\d\)\. https:.+maps/,
      ),
    },
  ]);

  await app.launch();
  await expect(getHeading(app.page, 'Not sent, retrying')).toBeVisible();
  expect(await listEmails(mum.email)).toEqual([]);

  await app.goOnline();
  await expect(getHeading(app.page, 'SOS is active')).toBeVisible();
  await waitForEmail(mum.email, /Alex needs help/);
  expect(await listField('sosEvents', alex)).toEqual(['active']);
});

test('only a 2 s hold ends the SOS', async ({ openApp, server }) => {
  const { alex } = await createWalker();
  const { page } = await openApp(alex);
  await pressSos(page);
  await server.advanceClock(5_000);
  await expect(getHeading(page, '1 contact alerted')).toBeVisible();

  await page.getByRole('button', { name: 'I’m safe' }).click({ delay: 1_000 });
  await expect(getHeading(page, 'SOS is active')).toBeVisible();
  const holdStartedAt = Date.now();
  await holdImSafe(page);

  expect(Date.now() - holdStartedAt).toBeGreaterThanOrEqual(2_000);
  await expect(getHeading(page, '1 contact told it’s over')).toBeVisible();
  expect(await listField('sosEvents', alex)).toEqual(['resolved']);
});

test('contacts are alerted when the app is closed during the countdown', async ({
  openApp,
  server,
}) => {
  const { alex, mum } = await createWalker();
  const app = await openApp(alex);
  await app.page.route('**/activateSos', (route) => route.abort());
  await pressSos(app.page);
  await expect.poll(() => listField('sosEvents', alex)).toEqual(['pending']);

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
