import { randomUUID } from 'node:crypto';

import {
  createContact,
  createEmailAddress,
  createUser,
  expect,
  findAccessibilityProblems,
  findLink,
  firestore,
  getPosition,
  setLiveLocation,
  test,
  TOWN_CENTRE,
  waitForEmail,
} from './support';
import type { TestServer } from './support/test-server';

/** Raises Alex's SOS, and returns the link in the e-mail of an accepted contact without the app. */
async function raiseSos(server: TestServer) {
  const alex = await createUser('Alex');
  const mum = await createContact(alex, 'Mum');
  const { sosId, lastTriggerId } = await server.callAs(alex, 'activateSos', {
    sosId: randomUUID(),
    trigger: 'button',
    elapsedMs: 5_000,
    fix: { ...TOWN_CENTRE, accuracyM: 8, recordedAt: Date.now() },
    practiceContactLinkIds: null,
  });
  const deliveries = firestore.collection('alertDeliveries').where('sosId', '==', sosId);
  return {
    alex,
    url: findLink(await waitForEmail(mum.email, 'Alex needs help'), '/sos/'),
    readDelivery: async () => (await deliveries.get()).docs[0].data(),
    resolveSos: () => server.callAs(alex, 'resolveSos', { sosId, lastTriggerId }),
  };
}

test('a contact accepts an invitation on the page that its e-mail links to', async ({
  server,
  openPage,
}) => {
  const email = createEmailAddress('Mum');
  const input = { name: 'Mum', email, phone: null, shareLocation: false };
  const { contactLinkId } = await server.callAs(await createUser('Alex'), 'addContact', input);
  const page = await openPage(findLink(await waitForEmail(email), '/invitation/'));

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('heading', { name: 'You’re Alex’s safety contact' })).toBeVisible();
  expect((await firestore.doc(`contactLinks/${contactLinkId}`).get()).get('status')).toBe(
    'accepted',
  );
});

test('the SOS e-mail’s link shows the position move, and is seen only after a tap', async ({
  server,
  openPage,
}) => {
  const { alex, url, readDelivery } = await raiseSos(server);
  const page = await openPage(url);
  const marker = page.locator('[data-region="marker"]');
  const firstTransform = await marker.getAttribute('transform');
  const position = getPosition(15, 210);

  await setLiveLocation(alex, position);

  await expect(
    page.getByText(`${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`),
  ).toBeVisible();
  await expect(marker).not.toHaveAttribute('transform', firstTransform!);
  expect(await readDelivery()).toMatchObject({ state: 'sent' });

  await page.getByRole('heading', { name: 'Alex needs help' }).click();

  await expect.poll(readDelivery).toMatchObject({ state: 'viewed', acknowledgedAt: null });
});

test('"I’m on my way" is shown as sent only once the server has it', async ({
  server,
  openPage,
}) => {
  const { url, readDelivery } = await raiseSos(server);
  const page = await openPage(url);
  const button = page.getByRole('button', { name: 'I’m on my way' });
  await page.context().setOffline(true);
  await button.click();
  await expect(page.getByRole('alert')).toHaveText(/Not sent/);

  await page.context().setOffline(false);
  await button.click();

  await expect(page.getByRole('main').getByText('You’re on your way')).toBeVisible();
  expect((await readDelivery()).acknowledgedAt).not.toBeNull();
});

test('the SOS page stops saying "Live" when the server stops answering', async ({
  server,
  openPage,
}) => {
  const page = await openPage((await raiseSos(server)).url);

  await page.route('**/sos/*', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));

  await expect(page.getByRole('main').getByText('This page is not updating')).toBeVisible();
  await expect(page.getByText('Live ·')).toBeHidden();
});

test('an open SOS page loses its map when the SOS is resolved', async ({ server, openPage }) => {
  const { url, resolveSos } = await raiseSos(server);
  const page = await openPage(url);

  await resolveSos();

  await expect(page.getByRole('heading', { name: 'Alex is safe' })).toBeVisible();
  await expect(page.getByRole('img')).toHaveCount(0);
});

test('the SOS page has no serious accessibility problem', async ({ server, openPage }) => {
  const page = await openPage((await raiseSos(server)).url);

  expect(await findAccessibilityProblems(page)).toEqual([]);
});
