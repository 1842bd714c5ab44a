import { captureState, expect, test } from '../e2e/support';
import { getButton } from '../e2e/support/controls';
import { captureWhenShown } from './capture-steps';
import { FAR_POSITION, START_POSITION } from './map-steps';

test('help with no account', async ({ openApp }) => {
  const app = await openApp(null, { position: START_POSITION, locationPermission: 'undetermined' });
  const { page } = app;
  await captureWhenShown(page, 'I need help now', 'help-welcome');
  await getButton(page, 'I need help now').click();
  await captureWhenShown(page, 'Safe spaces open now', 'help-not-yet-allowed');

  await getButton(page, 'Show where I am').click();
  await captureWhenShown(page, 'Walk there', 'help');

  await app.goOffline();
  await captureWhenShown(page, /^Safe spaces last updated/, 'help-offline-saved');

  await getButton(page, 'Walk there').click();
  await expect(getButton(page, 'Stop directions')).toBeVisible();
  await captureState(page, 'help-directions');

  await app.walkRoute();
  await captureWhenShown(page, 'Go in and ask for help.', 'help-arrived');
});

test('help when the phone can give less', async ({ openApp }) => {
  const app = await openApp(null, {
    position: FAR_POSITION,
    connection: 'offline',
    locationPermission: 'blocked',
  });
  const { page } = app;
  await getButton(page, 'I need help now').click();
  await captureWhenShown(page, 'Safe spaces need a connection', 'help-denied-offline');

  await app.updateSettings({ locationPermission: 'granted', connection: 'online' });
  await captureWhenShown(page, /^We only know safe spaces/, 'help-far-from-town');
});
