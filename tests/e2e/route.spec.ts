import {
  auth,
  createEmailAddress,
  createUser,
  expect,
  getPosition,
  listUserDocuments,
  test,
  TOWN_LOCK,
} from './support';
import { fillField, getButton } from './support/controls';
import { choosePlace, openSearch, startWalking } from './support/route-steps';

const START = getPosition(330, 60);

test(
  'a new walker signs up, finds a place and follows the safest route to it',
  TOWN_LOCK,
  async ({ openApp }) => {
    const email = createEmailAddress('Robin');
    const app = await openApp(null, { position: START });
    const { page } = app;
    await getButton(page, 'Create account').click();
    await fillField(page, 'Name', 'Robin');
    await fillField(page, 'E-mail', email);
    await fillField(page, 'Password', 'a long password');
    await getButton(page, 'Create account').click();

    await openSearch(page);
    await choosePlace(page, 'railway sqare', /^Rautatientori/);
    await expect(page.getByRole('radio', { name: /^Safest/ })).toBeChecked();
    await startWalking(page);
    await app.walkRoute();

    await expect(page.getByRole('heading', { name: 'You’ve arrived' })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
    const { uid } = await auth.getUserByEmail(email);
    await expect
      .poll(() => listUserDocuments('routePlans', { id: uid }))
      .toMatchObject([{ state: 'arrived' }]);
  },
);

test(
  'acceptance 5: a destination outside the boundary gets one unscored route',
  TOWN_LOCK,
  async ({ openApp }) => {
    const { page } = await openApp(await createUser('Alex'), { position: START });

    await openSearch(page);
    await choosePlace(page, 'Scandic Hakaniemi', /^Scandic Hakaniemi/);

    await expect(page.getByText('unscored outside area')).toBeVisible();
    await expect(page.getByRole('radio')).toHaveCount(1);
    await expect(page.getByRole('radio')).not.toHaveAccessibleName(/Safety score/);
  },
);

test(
  'an offline relaunch resumes a walk to a cached safe space',
  TOWN_LOCK,
  async ({ openApp }) => {
    const app = await openApp(await createUser('Alex'), { position: getPosition(200, 120) });
    const { page } = app;
    await getButton(page, 'The Corn Exchange, safe space').click();
    await app.goOffline();
    await getButton(page, 'Walk there').click();
    await expect(page.getByText('Shortest route, unscored')).toBeVisible();
    await startWalking(page);

    await app.launch();

    await expect(getButton(page, 'End walk')).toBeVisible();
    await expect(page.getByLabel('Destination: The Corn Exchange')).toBeAttached();
  },
);
