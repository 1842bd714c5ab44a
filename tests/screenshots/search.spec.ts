import { captureState, createUser, expect, test } from '../e2e/support';
import { getButton } from '../e2e/support/controls';
import { choosePlace, openSearch } from '../e2e/support/route-steps';
import { captureWhenShown } from './capture-steps';
import { START_POSITION, waitForFeatures } from './map-steps';

test('search and choosing on the map', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'), { position: START_POSITION });
  const { page } = app;
  await waitForFeatures(app);
  await openSearch(page);
  await captureWhenShown(page, /Search for an address/, 'search-no-recents');

  await page.getByRole('textbox').fill('qqqq');
  await captureWhenShown(page, 'No places match', 'search-no-match');

  await choosePlace(page, 'railway square', /^Rautatientori/);
  await expect(getButton(page, 'Start walking')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('textbox').fill('stat');
  await captureWhenShown(page, 'Station Help Point', 'search-results');

  await getButton(page, 'Clear search').click();
  await captureWhenShown(page, 'Today', 'search-recents');

  await app.goOffline();
  await captureWhenShown(page, /^You can still search/, 'search-offline');

  await getButton(page, 'Choose on the map').click();
  await expect(getButton(page, 'Walk here')).toBeEnabled();
  await captureState(page, 'search-choose-on-map');

  // Each tap near the right edge moves the pin about 200 m east.
  await expect(async () => {
    await page.mouse.click(380, 400);
    await expect(getButton(page, 'Walk here')).toBeDisabled({ timeout: 2_000 });
  }).toPass();
  await captureState(page, 'search-choose-outside-town');
});
