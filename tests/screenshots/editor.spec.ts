import { captureState, expect, getPosition, test, TOWN_LOCK } from '../e2e/support';
import { getButton } from '../e2e/support/controls';
import { launchEditor, openFeature } from './launch-editor';
import { unloadFeatures } from './map-steps';

test('editor map and search', async ({ openApp }) => {
  const app = await launchEditor(openApp);
  const { page } = app;
  await expect(page.getByText(/tap one to edit it/)).toBeVisible();
  await captureState(page, 'editor-map');

  await getButton(page, 'Search features').click();
  await captureState(page, 'editor-search');
  await page.getByRole('textbox', { name: 'Search features' }).fill('lighthouse');
  await captureState(page, 'editor-search-no-match');

  await getButton(page, 'Back').click();
  await app.goOffline();
  await captureState(page, 'editor-offline');
});

test('editor map before the features have loaded', async ({ openApp }) => {
  const app = await launchEditor(openApp);
  const { page } = app;
  await expect(page.getByText(/tap one to edit it/)).toBeVisible();
  await unloadFeatures(app, { hasFailed: false });
  await captureState(page, 'editor-loading');

  await unloadFeatures(app, { hasFailed: true });
  await captureState(page, 'editor-load-failed');
  await getButton(page, 'Search features').click();
  await captureState(page, 'editor-search-load-failed');
});

test('editor form: adding', async ({ openApp }) => {
  const { page } = await launchEditor(openApp);
  await getButton(page, 'Add camera').click();
  await captureState(page, 'editor-add');
  await getButton(page, 'Position, phone and note').click();
  await captureState(page, 'editor-details');
  const { lat, lon } = getPosition(0, 3_500);
  await page
    .getByRole('textbox', { name: 'Latitude, longitude' })
    .fill(`${lat.toFixed(5)}, ${lon.toFixed(5)}`);
  await captureState(page, 'editor-too-far');
  await getButton(page, 'Back').click();
  await captureState(page, 'editor-discard');
});

test('editor form: editing', async ({ openApp }) => {
  const { page } = await launchEditor(openApp);
  await openFeature(page, 'Night Owl');
  await captureState(page, 'editor-edit');
  await getButton(page, 'Position of this feature').hover();
  await page.mouse.down();
  await page.mouse.move(250, 230, { steps: 5 });
  await page.mouse.up();
  await captureState(page, 'editor-move');
  await getButton(page, /Opening hours/).click();
  await captureState(page, 'editor-hours');
  await getButton(page, 'Add a period').click();
  await captureState(page, 'editor-hours-invalid');
  await page.getByRole('textbox', { name: 'Opens, period 2' }).fill('9');
  await page.getByRole('textbox', { name: 'Closes, period 2' }).fill('5');
  await captureState(page, 'editor-hours-ambiguous');
  await getButton(page, 'Remove period 2').click();
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Light' }).click();
  await getButton(page, 'Save changes').click();
  await captureState(page, 'editor-hours-removal');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete this feature').click();
  await captureState(page, 'editor-delete');
});

test('editor refused write', TOWN_LOCK, async ({ openApp, town }) => {
  const feature = {
    id: 'kiosk',
    type: 'guardian',
    name: 'Kiosk staff',
    ...getPosition(40, 40),
  } as const;
  await town.saveFeatures([feature]);
  const { page } = await launchEditor(openApp);
  await openFeature(page, 'Kiosk staff');
  await page.getByRole('switch', { name: 'Active' }).click();
  await town.saveFeatures([{ ...feature, deleted: true }]);
  await getButton(page, 'Save changes').click();
  await expect(page.getByText(/Another editor has deleted/)).toBeVisible();
  await captureState(page, 'editor-refused');
});

test('editor conflict on save', TOWN_LOCK, async ({ openApp, town }) => {
  const feature = {
    id: 'marshals',
    type: 'guardian',
    name: 'Taxi marshals',
    ...getPosition(40, 40),
  } as const;
  await town.saveFeatures([feature]);
  const { page } = await launchEditor(openApp);
  await openFeature(page, 'Taxi marshals');
  await page.getByRole('textbox', { name: 'Name' }).fill('Night marshals');
  await town.saveFeatures([{ ...feature, name: 'Taxi rank marshals' }]);
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Keep theirs').waitFor();
  await captureState(page, 'editor-conflict');
});

test('editor boundary warning and restoring', TOWN_LOCK, async ({ openApp, town: _town }) => {
  const { page } = await launchEditor(openApp);
  await expect(page.getByText(/tap one to edit it/)).toBeVisible();
  await getButton(page, 'Edit the boundary').click();
  await getButton(page, 'Start again').click();
  for (const [index, [x, y]] of [
    [90, 200],
    [170, 200],
    [130, 270],
  ].entries()) {
    await page.mouse.click(x, y);
    await expect(page.getByText(new RegExp(`^${index + 1} points?$`))).toBeVisible();
  }
  await getButton(page, 'Save boundary').click();
  await getButton(page, 'Save it anyway').waitFor();
  await captureState(page, 'editor-boundary-warning');
  await getButton(page, 'Save it anyway').click();
  await getButton(page, 'Edit the boundary').click();
  await getButton(page, 'Go back to the previous boundary').click();
  await captureState(page, 'editor-boundary-restored');
});

test('editor boundary and first run', async ({ openApp }) => {
  const app = await launchEditor(openApp);
  const { page } = app;
  await expect(page.getByText(/tap one to edit it/)).toBeVisible();
  await getButton(page, 'Edit the boundary').click();
  await captureState(page, 'editor-boundary');
  await getButton(page, 'Start again').click();
  await captureState(page, 'editor-boundary-empty');
  for (const [index, [x, y]] of [
    [90, 200],
    [300, 220],
    [100, 480],
    [310, 460],
  ].entries()) {
    await page.mouse.click(x, y);
    await expect(page.getByText(new RegExp(`^${index + 1} points?$`))).toBeVisible();
  }
  await captureState(page, 'editor-boundary-crossing');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  // Other tests share the town, so only this phone's copy of it is emptied.
  await app.evaluate(({ stores }) => stores.features.setState({ features: [], boundary: null }));
  await captureState(page, 'editor-first-run');
});

test('editor accounts', async ({ openApp }) => {
  const { page } = await launchEditor(openApp);
  await getButton(page, 'Back').click();
  await getButton(page, /^Editors/).click();
  await page.getByText('You', { exact: true }).waitFor();
  await captureState(page, 'editor-accounts');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('nobody@example.test');
  await getButton(page, 'Make editor').click();
  await page.getByText(/No Waylight account/).waitFor();
  await captureState(page, 'editor-accounts-refused');
});

test('editor accounts loading and offline', async ({ openApp }) => {
  const app = await launchEditor(openApp);
  const { page } = app;
  await getButton(page, 'Back').click();
  await page.route('**/listEditors', () => {});
  await getButton(page, /^Editors/).click();
  await captureState(page, 'editor-accounts-loading');

  await getButton(page, 'Back').click();
  await app.goOffline();
  await getButton(page, /^Editors/).click();
  await getButton(page, 'Try again').waitFor();
  await captureState(page, 'editor-accounts-offline');
});
