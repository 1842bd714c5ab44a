import { expect, findLink, getPosition, listEmails, test, waitForEmail } from './support';
import { clickButton, getButton } from './support/controls';
import { chooseFollowers, createWalkerWithContacts } from './support/followed-walk';
import { choosePlace, openSearch, startWalking } from './support/route-steps';
import type { TestApp } from './support/test-app';

const START = { position: getPosition(330, 60) };

async function startFollowedWalk({ page }: TestApp, ...names: string[]) {
  await openSearch(page);
  await choosePlace(page, 'railway square', /^Rautatientori/);
  await chooseFollowers(page, ...names);
  await startWalking(page);
}

/** Sets the home and starts a first walk there, whose choices the next one repeats. */
async function setUpWalkHome({ page }: TestApp, ...names: string[]) {
  await clickButton(page, 'Walk home');
  await choosePlace(page, 'railway square', /^Rautatientori/);
  await clickButton(page, 'Walk home');
  await chooseFollowers(page, ...names);
  await startWalking(page);
}

test('a two-tap walk home is followed in the app and on the page until the arrival', async ({
  openApp,
  openPage,
}) => {
  const { alex, priya, mum, tom } = await createWalkerWithContacts();
  const walker = await openApp(alex, START);
  await setUpWalkHome(walker, 'Priya', 'Mum');
  await waitForEmail(mum.email, 'Alex is walking');
  await walker.evaluate(({ stores }) => stores.walk.getState().cancel());
  await waitForEmail(mum.email, 'Alex ended the walk');
  await walker.launch();

  await clickButton(walker.page, 'Walk home');
  await startWalking(walker.page);

  await expect(getButton(walker.page, 'Priya and Mum are following')).toBeVisible();

  const { page: priyaPage } = await openApp(priya);
  await getButton(priyaPage, 'Alex is walking to Rautatientori').click();
  await expect(priyaPage.getByText(/^About \d\d:\d\d/)).toBeVisible();
  await expect.poll(() => listEmails(mum.email)).toHaveLength(3);
  const mumPage = await openPage(findLink(await waitForEmail(mum.email, 'Alex is walking')));
  await expect(mumPage.getByText(/About \d\d:\d\d/)).toBeVisible();
  await expect(mumPage.getByRole('img', { name: /^Battery/ })).toBeVisible();

  await walker.setForeground(false);
  await walker.walkRoute();

  await waitForEmail(mum.email, /^Alex arrived at \d\d:\d\d$/);
  await expect(priyaPage.getByText(/^Alex arrived at/)).toBeVisible();
  await expect(priyaPage.getByText('Alex isn’t sharing their location')).toBeVisible();
  await expect(mumPage.getByRole('heading', { name: /^Alex arrived at/ })).toBeVisible();
  await expect(mumPage.locator('[data-region="marker"]')).toHaveCount(0);
  await expect(walker.page.getByText('We e-mailed Priya and Mum that you arrived.')).toBeVisible();
  expect(await listEmails(mum.email)).toHaveLength(4);
  expect(await listEmails(tom.email)).toEqual([]);
});

test('a follower is added during the walk, texted the link, and stopped', async ({
  openApp,
  openPage,
}) => {
  const { alex } = await createWalkerWithContacts();
  const walker = await openApp(alex, START);
  const tomSwitch = walker.page.getByRole('switch', { name: 'Tom follows this walk' });
  await startFollowedWalk(walker);

  await getButton(walker.page, 'No one can see you').click();
  await tomSwitch.click();
  await getButton(walker.page, 'Text the link to Tom').click();
  await expect.poll(() => walker.getComposedTexts()).toHaveLength(1);
  const [{ body }] = await walker.getComposedTexts();
  const tomPage = await openPage(body.split(' ').at(-1)!);
  await expect(tomPage.getByText(/About \d\d:\d\d/)).toBeVisible();

  await tomSwitch.click();

  await expect(tomPage.getByRole('heading', { name: /stopped sharing this walk/ })).toBeVisible();
});
