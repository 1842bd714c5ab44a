import { expect, findLink, getPosition, listEmails, test, waitForEmail } from './support';
import { getButton } from './support/controls';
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

async function walkWithPhoneLocked(walker: TestApp) {
  await walker.setForeground(false);
  await walker.walkRoute();
}

test('a follower’s app shows a walk until the arrival', async ({ openApp }) => {
  const { alex, priya } = await createWalkerWithContacts();
  const walker = await openApp(alex, START);
  await startFollowedWalk(walker, 'Priya');
  await getButton(walker.page, 'Priya is following').waitFor();
  const { page } = await openApp(priya);
  await getButton(page, 'Alex is walking to Rautatientori').click();
  await expect(page.getByText(/^About \d\d:\d\d/)).toBeVisible();

  await walkWithPhoneLocked(walker);

  await expect(page.getByText(/^Alex arrived at/)).toBeVisible();
  await expect(page.getByText('Alex isn’t sharing their location')).toBeVisible();
});

test('a follower’s page shows a walk until the arrival', async ({ openApp, openPage }) => {
  const { alex, mum } = await createWalkerWithContacts();
  const walker = await openApp(alex, START);
  await startFollowedWalk(walker, 'Mum');
  const page = await openPage(findLink(await waitForEmail(mum.email, 'Alex is walking')));
  await expect(page.getByText(/About \d\d:\d\d/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Battery/ })).toBeVisible();

  await walkWithPhoneLocked(walker);

  await expect(page.getByRole('heading', { name: /^Alex arrived at/ })).toBeVisible();
  await expect(page.locator('[data-region="marker"]')).toHaveCount(0);
});

test('a walk e-mails its start and its arrival to its followers only', async ({ openApp }) => {
  const { alex, mum, tom } = await createWalkerWithContacts();
  const walker = await openApp(alex, START);
  await startFollowedWalk(walker, 'Priya', 'Mum');
  await waitForEmail(mum.email, 'Alex is walking');

  await walkWithPhoneLocked(walker);

  await expect(walker.page.getByText('We e-mailed Priya and Mum that you arrived.')).toBeVisible();
  await expect
    .poll(() => listEmails(mum.email))
    .toMatchObject([
      { subject: expect.stringMatching(/^Alex is walking/) },
      { subject: expect.stringMatching(/^Alex arrived at \d\d:\d\d$/) },
    ]);
  expect(await listEmails(tom.email)).toEqual([]);
});

test('a link that is texted during a walk opens the walk until its follower is stopped', async ({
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
