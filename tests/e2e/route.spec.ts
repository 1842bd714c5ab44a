import {
  auth,
  createEmailAddress,
  createTownReadLock,
  createUser,
  expect,
  getPosition,
  listUserDocuments,
  test,
  type TestApp,
} from './support';
import { fillField, getButton } from './support/controls';
import { findDestination, openRoute } from './support/route-destinations';
import { choosePlace, openSearch, startWalking } from './support/route-steps';
import { pressSos } from './support/sos-steps';

const START = getPosition(330, 60);

test(
  'a new walker signs up, finds a place and follows the safest route to it',
  createTownReadLock(),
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
  createTownReadLock(),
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
  createTownReadLock(),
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
    await expect(getButton(page, 'Destination: The Corn Exchange')).toBeAttached();
  },
);

const getWalk = (app: TestApp) => app.evaluate(({ stores }) => stores.walk.getState().walk);

async function openRouteWithChoices(app: TestApp) {
  const hasShorterAlternative = ({ candidates }) =>
    candidates.some(({ distanceM }) => distanceM < candidates[0].distanceM);
  await openRoute(app, await findDestination(START, hasShorterAlternative));
}

test('a pull on the sheet shows the turns', createTownReadLock(), async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'), { position: START });
  const { page } = app;
  await openRouteWithChoices(app);
  await page.getByRole('radio').first().hover();

  await page.mouse.down();
  await page.mouse.move(200, 100, { steps: 10 });
  await page.mouse.up();

  await page.getByText(/^Set off/).click({ trial: true });
  await expect(page.getByText(/^Set off/)).toBeInViewport();
});

test(
  'the turns button shows the turns on a small phone',
  createTownReadLock(),
  async ({ openApp }) => {
    const app = await openApp(await createUser('Alex'), { position: START });
    await app.page.setViewportSize({ width: 320, height: 568 });
    await openRouteWithChoices(app);

    await getButton(app.page, 'Show or hide the turns').click();

    await expect
      .poll(async () => (await app.page.getByText(/^Set off/).boundingBox()).y)
      .toBeLessThan(250);
  },
);

test(
  'a walk planned from the saved map reroutes offline',
  createTownReadLock(),
  async ({ openApp }) => {
    const app = await openApp(await createUser('Alex'), { position: START });
    const { page } = app;
    await expect
      .poll(() => app.evaluate(({ stores }) => stores.features.getState().isLoaded))
      .toBe(true);
    await app.goOffline();
    await openRouteWithChoices(app);
    await getButton(page, 'Plan from the saved map').click();
    await page.getByRole('radio', { name: /^Fastest/ }).click();
    await startWalking(page);
    const { polyline } = (await getWalk(app)).route;

    await app.setPosition(getPosition(330, 260));

    await expect.poll(async () => (await getWalk(app)).route.polyline).not.toBe(polyline);
    expect(await getWalk(app)).toMatchObject({
      priority: 'fastest',
      route: { score: expect.any(Number) },
    });
  },
);

test(
  'the step-free option persists across a relaunch and avoids steps',
  createTownReadLock(),
  async ({ openApp }) => {
    const destination = await findDestination(START, ({ candidates: [route] }) =>
      route?.warnings.some(
        ({ kind, startM, endM }) =>
          kind === 'steps' && startM > 100 && endM < route.distanceM - 100,
      ),
    );
    const app = await openApp(await createUser('Alex'), { position: START });
    const { page } = app;
    await openRoute(app, destination);
    await expect(page.getByRole('radio').first()).toHaveAccessibleName(/Steps/);
    await getButton(page, 'Route options').click();
    await page.getByRole('switch', { name: 'Step-free routes' }).click();

    await app.launch();
    await openRoute(app, destination);

    await expect(page.getByRole('radio').first()).toBeVisible();
    await expect(page.getByRole('radio', { name: /Steps/ })).toHaveCount(0);
  },
);

test(
  'a destination outside the boundary can be reached by the safest way through the centre',
  createTownReadLock(),
  async ({ openApp }) => {
    const app = await openApp(await createUser('Alex'), { position: START });
    await openRoute(app, await findDestination(START, (outcome) => outcome.canPlanThroughCentre));

    await getButton(app.page, 'Safest way through the centre').click();

    await expect(app.page.getByRole('radio', { name: /^Safest.*Safety score/ })).toBeChecked();
  },
);

test(
  'an arrival made offline is recorded after a relaunch',
  createTownReadLock(),
  async ({ openApp }) => {
    const alex = await createUser('Alex');
    const app = await openApp(alex, { position: START });
    const listPlans = () => listUserDocuments('routePlans', alex);
    await openRouteWithChoices(app);
    await startWalking(app.page);
    await expect.poll(listPlans).toMatchObject([{ state: 'active' }]);
    await app.goOffline();
    await app.walkRoute();
    await expect(app.page.getByRole('heading', { name: 'You’ve arrived' })).toBeVisible();

    await app.launch();
    await app.goOnline();

    await expect.poll(listPlans).toMatchObject([{ state: 'arrived' }]);
  },
);

test(
  'a walk during an SOS ends with the arrival at the safe space',
  createTownReadLock(),
  async ({ openApp }) => {
    const app = await openApp(await createUser('Alex'), { position: START });
    const { page } = app;
    await pressSos(page);
    await getButton(page, 'Walk there').click();
    await startWalking(page);

    await app.walkRoute();

    await expect(page.getByText(/^You’ve reached/)).toBeVisible();
    await expect(getButton(page, 'Walk there')).toHaveCount(0);
  },
);
