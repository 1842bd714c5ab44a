import { createSyntheticFeatures } from '../../dev/seed/sample-town';
import { captureState, createUser, findSamplePosition, getPosition, test } from '../e2e/support';
import { getButton } from '../e2e/support/controls';
import { findDestination, openRoute, returnToMap } from '../e2e/support/route-destinations';
import { startWalking } from '../e2e/support/route-steps';
import { pressSos } from '../e2e/support/sos-steps';
import { captureWhenShown } from './capture-steps';

const START = findSamplePosition(330, 60);
const STEPS_ONLY_PIN = { label: 'Dropped pin', ...getPosition(0, 800) };
const OFF_STREET_PIN = { label: 'Dropped pin', ...getPosition(800, 0) };
const [openSpace, closedSpace] = createSyntheticFeatures().map(({ name, lat, lon }) => ({
  label: name,
  lat,
  lon,
}));

const findLongGap = ({ stretches }) =>
  stretches.find(({ kind, startM, endM }) => kind === 'gap' && startM > 100 && endM - startM >= 80);

test('route options: warnings, the score, the turns and a gap ahead', async ({ openApp }) => {
  const destination = await findDestination(
    START,
    ({ candidates }) =>
      candidates.length === 3 &&
      Boolean(findLongGap(candidates[0])) &&
      candidates.some(({ warnings }) => warnings.length > 0),
  );
  const app = await openApp(await createUser('Alex'), { position: START });
  const { page } = app;
  await openRoute(app, destination);
  await captureWhenShown(page, 'Safest', 'route-warnings');

  await getButton(page, 'How this score is made').click();
  await captureWhenShown(page, /^Why this route scores/, 'route-score');
  await getButton(page, 'Done').click();

  await getButton(page, 'Show or hide the turns').click();
  await captureState(page, 'route-turns');

  await startWalking(page);
  const gap = findLongGap(await app.evaluate(({ stores }) => stores.walk.getState().walk.route));
  await app.walkRoute(gap.startM - 50);
  await captureState(page, 'following-before-gap');
});

test('route options: through the centre, the saved map and step-free', async ({ openApp }) => {
  const outside = await findDestination(
    START,
    ({ candidates: [route] }) =>
      route?.score &&
      route.stretches.some(
        ({ kind, startM, endM }) =>
          kind === 'unscored' && endM === route.distanceM && endM - startM > 120,
      ),
    { isThroughCentre: true },
  );
  const app = await openApp(await createUser('Alex'), { position: START });
  const { page } = app;
  await openRoute(app, outside);
  await captureWhenShown(page, /unscored outside area/, 'route-outside-area');

  await getButton(page, 'Safest way through the centre').click();
  await captureWhenShown(page, /^The hollow line/, 'route-through-centre');

  await getButton(page, 'Route options').click();
  await page.getByRole('switch', { name: 'Step-free routes' }).click();
  await captureState(page, 'route-options');
  await getButton(page, 'Done').click();

  await returnToMap(app);
  await app.goOffline();
  await openRoute(app, STEPS_ONLY_PIN);
  await captureWhenShown(page, 'Plan from the saved map', 'route-offline');

  await getButton(page, 'Plan from the saved map').click();
  await captureWhenShown(page, 'No step-free route', 'route-no-step-free');

  await getButton(page, 'Show routes with steps').click();
  await captureWhenShown(page, 'Start walking', 'route-saved-map');
});

test('route options: a doubtful start and an end that is out of reach', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'), { position: START, accuracyM: 1_500 });
  const { page } = app;
  await openRoute(app, openSpace);
  await captureWhenShown(page, 'Start walking', 'route-inaccurate-start');

  await app.updateSettings({ accuracyM: 8 });
  await returnToMap(app);
  await openRoute(app, { label: 'Home', ...START });
  await captureWhenShown(page, 'You’re already there', 'route-already-there');

  await returnToMap(app);
  await openRoute(app, OFF_STREET_PIN);
  await captureWhenShown(page, /^This route stops/, 'route-stops-short');

  await startWalking(page);
  await app.walkRoute();
  await captureWhenShown(page, /^The route ends here/, 'following-past-end');
});

test('route options: a closed safe space, and an arrival during an SOS', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'), { position: START });
  const { page } = app;
  await openRoute(app, closedSpace, true);
  await captureWhenShown(page, /^Next: /, 'route-safe-space-closed');

  await startWalking(page);
  await captureWhenShown(page, /^Next: /, 'following-safe-space-closed');

  await pressSos(page);
  await getButton(page, 'Walk there').click();
  await captureWhenShown(page, 'Shortest route, unscored', 'route-during-sos');

  await startWalking(page);
  await app.walkRoute();
  await page.getByText(/^You’ve reached/).scrollIntoViewIfNeeded();
  await captureState(page, 'sos-safe-space-reached');
});
