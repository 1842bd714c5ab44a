import { captureState, test } from '../e2e/support';
import { clickButton, fillField, getButton } from '../e2e/support/controls';
import { createWalkerWithContacts } from '../e2e/support/followed-walk';
import { openSearch } from '../e2e/support/route-steps';
import { captureWhenShown } from './capture-steps';
import { START_POSITION } from './map-steps';

test('saved places: setting them, the Map and the route home', async ({ openApp }) => {
  const { alex } = await createWalkerWithContacts();
  const { page } = await openApp(alex, { position: START_POSITION });

  await clickButton(page, 'Walk home');
  await captureWhenShown(page, 'Where do you live?', 'saved-place-no-home');
  await fillField(page, 'Home address', 'library');
  await getButton(page, /Library/)
    .first()
    .click();

  await openSearch(page);
  await captureWhenShown(page, /^Set it once/, 'saved-place-search');
  await clickButton(page, /^Work/);
  await clickButton(page, 'Choose on the map');
  await clickButton(page, 'Save as Work');
  await getButton(page, 'Walk to work').waitFor();
  await captureState(page, 'saved-place-map');

  await clickButton(page, 'Walk home');
  await captureWhenShown(page, 'Start walking', 'saved-place-route');
});
