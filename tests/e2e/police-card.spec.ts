import {
  createContact,
  createUser,
  expect,
  findLink,
  test,
  TOWN_CENTRE,
  waitForEmail,
} from './support';
import { clickButton } from './support/controls';
import { addContactOnTheWay, setEmergencyProfile, walkNorth } from './support/sos-details';
import { activateSos, pressSos } from './support/sos-steps';

const LIVE_CARD_PATTERN =
  /^Alex Reed, aged about 24, raised an alarm at \d\d:\d\d and is now near .+, Helsinki, moving north\. Short dark hair, green coat\. Has asthma\. Their number is 07700\s900456\.$/;

test('the profile that the walker saves reaches only an accepted contact', async ({ openApp }) => {
  const alex = await createUser('Alex');
  const mum = await createContact(alex, 'Mum');
  const tom = await createContact(alex, 'Tom', { status: 'invited' });
  const { page } = await openApp(alex);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /^Emergency profile/);
  await page.getByRole('textbox', { name: 'Medical note' }).fill('Has asthma');
  await clickButton(page, 'Save');
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await pressSos(page);

  expect((await waitForEmail(mum.email, 'needs help')).text).toMatch(
    /Read this to 112\n.*Has asthma\./,
  );
  expect((await waitForEmail(tom.email, 'needs help')).text).not.toContain('asthma');
});

test('the page and Watch Walker show the same card, battery and other contact', async ({
  server,
  openApp,
  openPage,
}) => {
  const [alex, sam] = await Promise.all([createUser('Alex'), createUser('Sam')]);
  await createContact(alex, sam);
  await setEmergencyProfile(alex);
  const { sosId } = await activateSos(server, alex, { fix: null });
  await walkNorth(alex, TOWN_CENTRE);
  await addContactOnTheWay(server, alex, sosId);

  const webPage = await openPage(findLink(await waitForEmail(sam.email, 'needs help')));
  const app = await openApp(sam);

  for (const page of [webPage, app.page]) {
    await expect(page.getByText(LIVE_CARD_PATTERN)).toBeVisible();
    await expect(page.getByRole('img', { name: 'Battery 34%' })).toBeVisible();
    await expect(page.getByText('Another contact is on the way')).toBeVisible();
  }
  await expect(webPage.locator('.trail')).toHaveAttribute('points', /^(\S+ ){5}\S+$/);
});

test('a contact’s text contains a link to the live page', async ({ openApp, openPage }) => {
  const alex = await createUser('Alex');
  await createContact(alex, 'Mum');
  const app = await openApp(alex);
  await pressSos(app.page);
  await expect(app.page.getByRole('heading', { name: '1 contact alerted' })).toBeVisible();

  await clickButton(app.page, 'Text Mum');

  await expect.poll(() => app.getComposedTexts()).toHaveLength(1);
  const [{ body }] = await app.getComposedTexts();
  const page = await openPage(body.split('Follow me live: ')[1]);
  await expect(page.getByText('Live ·')).toBeVisible();
});
