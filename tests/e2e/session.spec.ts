import {
  auth,
  createContact,
  createUser,
  expect,
  firestore,
  getPosition,
  test,
  TEST_PASSWORD,
  waitForEmail,
} from './support';
import { clickButton, fillField, getHeading } from './support/controls';

test('an SOS pressed after a revoked sign-in is sent once the walker signs in again', async ({
  consoleProblems,
  openApp,
}) => {
  // The token refresh is refused, and so is any request that is in flight then.
  consoleProblems.allowMessage(/status of 40[03]|permission-denied|RefusalError/);
  const alex = await createUser('Alex');
  const mum = await createContact(alex, 'Mum');
  const app = await openApp(alex);
  await expect(app.page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await auth.updateUser(alex.id, { disabled: true });
  await app.evaluate(({ services }) => services.auth.refreshAccount().catch(String));
  await auth.updateUser(alex.id, { disabled: false });
  await expect(getHeading(app.page, 'Sign in again')).toBeVisible();
  await clickButton(app.page, 'SOS');
  await expect(getHeading(app.page, 'Not sent')).toBeVisible();

  await clickButton(app.page, 'Sign in');
  await fillField(app.page, 'Password', TEST_PASSWORD);
  await clickButton(app.page, 'Sign in');

  await expect(getHeading(app.page, 'SOS is active')).toBeVisible();
  await waitForEmail(mum.email, /needs help/);
});

test.describe('with two phones on one account', () => {
  const HOME = getPosition(0, 0);
  const STREET = getPosition(0, 300);

  /** Opens the app in the street, and then at home. */
  async function openBothPhones(openApp) {
    const [alex, sam] = await Promise.all([createUser('Alex'), createUser('Sam')]);
    await createContact(alex, sam, { shareLocation: true });
    const readLatitude = async () =>
      (await firestore.doc(`liveLocations/${alex.id}`).get()).get('lat');
    const streetPhone = await openApp(alex, { position: STREET });
    await expect
      .poll(async () => (await firestore.doc(`users/${alex.id}`).get()).get('locationDeviceId'))
      .toEqual(expect.any(String));
    await expect.poll(readLatitude).toBe(STREET.lat);
    const homePhone = await openApp(alex, { position: HOME });
    return { streetPhone, homePhone, readLatitude };
  }

  test('the live location stays with the walking phone when another is opened', async ({
    openApp,
  }) => {
    const { homePhone, readLatitude } = await openBothPhones(openApp);

    await expect(homePhone.page.getByText('Your other phone is sharing')).toBeVisible();
    expect(await readLatitude()).toBe(STREET.lat);
  });

  test('the live location moves to the phone on which SOS is pressed', async ({ openApp }) => {
    const { streetPhone, homePhone, readLatitude } = await openBothPhones(openApp);

    await clickButton(homePhone.page, 'SOS');

    await expect(
      streetPhone.page.getByText('This phone’s location isn’t being shared.'),
    ).toBeVisible();
    await expect.poll(readLatitude).toBe(HOME.lat);
  });
});
