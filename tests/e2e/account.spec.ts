import {
  auth,
  createEmailAddress,
  createUser,
  expect,
  findLink,
  firestore,
  test,
  TEST_PASSWORD,
  waitForEmail,
} from './support';
import { clickButton, fillField, openSettings } from './support/controls';

test('a new walker verifies their e-mail with the link that sign-up sent', async ({ openApp }) => {
  const email = createEmailAddress('Robin');
  const { page } = await openApp(null);
  await clickButton(page, 'Create account');
  await fillField(page, 'Name', 'Robin');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', 'a long password');
  await clickButton(page, 'Create account');
  await openSettings(page);
  await clickButton(page, /^Profile/);

  await fetch(findLink(await waitForEmail(email), 'verifyEmail'));
  await clickButton(page, 'I’ve verified it');

  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
});

test('deleting the account removes the profile and the sign-in', async ({ openApp }) => {
  const walker = await createUser('Alex');
  const { page } = await openApp(walker);
  await openSettings(page);
  await clickButton(page, 'Delete account');

  await fillField(page, 'Password', TEST_PASSWORD);
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete for good');

  await expect(page.getByText('The well-lit way through town.')).toBeVisible();
  expect((await firestore.doc(`users/${walker.id}`).get()).exists).toBe(false);
  expect((await auth.getUsers([{ uid: walker.id }])).users).toEqual([]);
});

test('a sign-in after an interrupted sign-up asks for the name', async ({ openApp }) => {
  const email = createEmailAddress('Robin');
  const { uid } = await auth.createUser({ email, password: TEST_PASSWORD });
  const { page } = await openApp(null);
  await clickButton(page, 'Sign in');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await clickButton(page, 'Sign in');

  await fillField(page, 'Name', 'Robin');
  await clickButton(page, 'Finish');

  await openSettings(page);
  expect((await firestore.doc(`users/${uid}`).get()).get('displayName')).toBe('Robin');
});
