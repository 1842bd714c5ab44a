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
  waitForEmail,
} from './support';
import { activateSos } from './support/sos-steps';
import type { TestServer } from './support/test-server';

/** Raises Alex's SOS, and returns the link in the e-mail of an accepted contact without the app. */
async function raiseSos(server: TestServer, walkerName = 'Alex') {
  const alex = await createUser(walkerName);
  const mum = await createContact(alex, 'Mum');
  const { sosId, resolveSos } = await activateSos(server, alex);
  const deliveries = firestore.collection('alertDeliveries').where('sosId', '==', sosId);
  return {
    alex,
    url: findLink(await waitForEmail(mum.email, 'needs help')),
    readDelivery: async () => (await deliveries.get()).docs[0].data(),
    resolveSos,
  };
}

test('a contact accepts an invitation on the page that its e-mail links to', async ({
  server,
  openPage,
}) => {
  const email = createEmailAddress('Mum');
  const input = { name: 'Mum', email, phone: null, shareLocation: false };
  const { contactLinkId } = await server.callAs(await createUser('Alex'), 'addContact', {
    ...input,
    requestId: randomUUID(),
  });
  const page = await openPage(findLink(await waitForEmail(email)));

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('heading', { name: 'You’re Alex’s safety contact' })).toBeVisible();
  expect((await firestore.doc(`contactLinks/${contactLinkId}`).get()).get('status')).toBe(
    'accepted',
  );
});

test('an open SOS page follows the live position', async ({ server, openPage }) => {
  const { alex, url } = await raiseSos(server);
  const page = await openPage(url);
  const marker = page.locator('[data-region="marker"]');
  const firstTransform = await marker.getAttribute('transform');
  const position = getPosition(15, 210);

  await setLiveLocation(alex, position);

  await expect(
    page.getByText(`${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`),
  ).toBeVisible();
  await expect(marker).not.toHaveAttribute('transform', firstTransform!);
});

test('the SOS page marks its delivery viewed only after a tap', async ({ server, openPage }) => {
  const { url, readDelivery } = await raiseSos(server);
  const page = await openPage(url);
  await page.getByText('Live ·').waitFor();
  await page.waitForResponse('**/contact/view');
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
  await expect(button).toBeVisible();
  await page.context().setOffline(true);
  await button.click();
  await expect(page.getByRole('alert')).toHaveText(/Not sent/);

  await page.context().setOffline(false);
  await button.click();

  await expect(page.getByRole('main').getByText('You’re on your way')).toBeVisible();
  expect((await readDelivery()).acknowledgedAt).not.toBeNull();
});

test('the SOS page stops saying "Live" when the server stops responding', async ({
  server,
  openPage,
}) => {
  const page = await openPage((await raiseSos(server)).url);
  await expect(page.getByText('Live ·')).toBeVisible();

  await page.route('**/contact/view', (route) =>
    route.fulfill({ status: 502, body: 'Bad gateway' }),
  );

  await expect(page.getByRole('main').getByText('This page is not updating')).toBeVisible();
  await expect(page.getByText('Live ·')).toBeHidden();
});

test('an open SOS page removes its map when the SOS is resolved', async ({ server, openPage }) => {
  const { url, resolveSos } = await raiseSos(server);
  const page = await openPage(url);
  await expect(page.getByRole('img', { name: /^Street map/ })).toBeVisible();

  await resolveSos();

  await expect(page.getByRole('heading', { name: 'Alex is safe' })).toBeVisible();
  await expect(page.getByRole('img')).toHaveCount(0);
});

test('the SOS page has no serious accessibility problem', async ({ server, openPage }) => {
  const page = await openPage((await raiseSos(server)).url);
  await expect(page.getByText('Live ·')).toBeVisible();

  expect(await findAccessibilityProblems(page)).toEqual([]);
});

test('a page that says "safe" shows the next SOS without a reload', async ({
  server,
  openPage,
}) => {
  const { alex, url, resolveSos } = await raiseSos(server);
  await resolveSos();
  const page = await openPage(url);
  await expect(page.getByRole('heading', { name: 'Alex is safe' })).toBeVisible();

  await activateSos(server, alex);

  await expect(page.getByRole('heading', { name: 'Alex needs help' })).toBeVisible();
  await expect(page.getByText('Live ·')).toBeVisible();
});

test('no request has the token in its URL', async ({ server, openPage }) => {
  const { url } = await raiseSos(server);
  const page = await openPage();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url().split('#')[0]));

  await page.goto(url);
  await page.getByRole('button', { name: 'I’m on my way' }).click();
  await expect(page.getByRole('main').getByText('You’re on your way')).toBeVisible();

  expect(requestedUrls.join(' ')).toContain('/contact/response');
  expect(requestedUrls.join(' ')).not.toContain(new URL(url).hash.slice(1));
});

test('a long name does not break inside a word in the Call button', async ({
  server,
  openPage,
}) => {
  const page = await openPage((await raiseSos(server, 'Featherstonehaugh')).url);
  await page.setViewportSize({ width: 320, height: 568 });

  const label = page.getByText('Call Featherstonehaugh', { exact: true });

  const layout = await label.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    range.setStart(element.firstChild!, 'Call '.length);
    return {
      lineCount: range.getClientRects().length,
      isClipped: element.scrollWidth > element.clientWidth,
    };
  });
  expect(layout).toEqual({ lineCount: 1, isClipped: false });
});

test('someone who accepts during an SOS keeps the map, which switches to the live position', async ({
  server,
  openPage,
}) => {
  const alex = await createUser('Alex');
  const mum = await createContact(alex, 'Mum', { status: 'invited' });
  await activateSos(server, alex);
  const page = await openPage(findLink(await waitForEmail(mum.email, 'needs help')));

  await page.getByRole('button', { name: 'Accept to follow Alex live' }).click();

  await expect(page.getByText('Live ·')).toBeVisible();
  await expect(page.locator('.street-name').first()).toBeAttached();
});

test('the walker’s Readiness shows that a contact opened their own test', async ({
  server,
  openApp,
  openPage,
}) => {
  const [alex, email] = [await createUser('Alex'), createEmailAddress('Mum')];
  await server.callAs(alex, 'addContact', {
    requestId: randomUUID(),
    name: 'Mum',
    email,
    phone: null,
    shareLocation: false,
  });
  const page = await openPage(findLink(await waitForEmail(email)));
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Send me a test' }).click();
  await page.goto(findLink(await waitForEmail(email, 'alerts arrive')));

  await page.getByRole('button', { name: 'I got the test' }).click();

  const app = await openApp(alex);
  await app.page.getByRole('tab', { name: 'Settings' }).click();
  await app.page.getByRole('button', { name: /ready/i }).click();
  await expect(app.page.getByText('Has opened a test', { exact: true })).toBeVisible();
});
