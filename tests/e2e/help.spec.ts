import { createTownReadLock, expect, getPosition, test } from './support';
import { getButton } from './support/controls';

const position = getPosition(330, 60);

test(
  'a visitor with no account is led to an open safe space',
  createTownReadLock(),
  async ({ openApp }) => {
    const app = await openApp(null, { position, locationPermission: 'undetermined' });
    const { page } = app;

    await getButton(page, 'I need help now').click();
    await getButton(page, 'Show where I am').click();
    await expect(page.getByRole('heading', { name: /^You are near .*Helsinki/ })).toBeVisible();
    await getButton(page, 'Walk there').click();
    await expect(getButton(page, 'Stop directions')).toBeVisible();
    await app.walkRoute();

    await expect(page.getByText('Go in and ask for help.')).toBeVisible();
  },
);

test('a visitor texts where they are', async ({ openApp }) => {
  const app = await openApp(null, { position });

  await getButton(app.page, 'I need help now').click();
  await getButton(app.page, 'Text someone where I am').click();

  expect(await app.getComposedTexts()).toEqual([
    { phones: [], body: expect.stringMatching(/^I need help\. At .* near .*, Helsinki\. https:/) },
  ]);
});

test(
  'directions work offline from the list of an earlier launch',
  createTownReadLock(),
  async ({ openApp }) => {
    const app = await openApp(null, { position });
    const { page } = app;
    await getButton(page, 'I need help now').click();
    await expect(getButton(page, 'Walk there')).toBeVisible();
    await app.goOffline();
    await app.launch();

    await getButton(page, 'I need help now').click();
    await expect(page.getByText(/^Safe spaces last updated: Today/)).toBeVisible();
    await getButton(page, 'Walk there').click();

    await expect(getButton(page, 'Stop directions')).toBeVisible();
  },
);

test(
  'a first launch offline offers a safe space once the connection returns',
  createTownReadLock(),
  async ({ openApp }) => {
    const app = await openApp(null, { position, connection: 'offline' });
    const { page } = app;
    await getButton(page, 'I need help now').click();
    await expect(page.getByText('Safe spaces need a connection')).toBeVisible();

    await app.goOnline();

    await expect(getButton(page, 'Walk there')).toBeVisible();
  },
);
