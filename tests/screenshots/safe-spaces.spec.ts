import { MINUTE_MS } from '@domain/time';

import { formatClockTime } from '@/utils/format-time';

import { bundledTown } from '../../bundled-town';
import { captureState, createUser, getPosition, test, type TestApp } from '../e2e/support';
import { getButton } from '../e2e/support/controls';
import { captureWhenShown } from './capture-steps';
import { FAR_POSITION, unloadFeatures, waitForFeatures } from './map-steps';

function buildDailyHours(opensInMin: number, closesInMin: number) {
  const period = [opensInMin, closesInMin].map((minutes) =>
    formatClockTime(Date.now() + minutes * MINUTE_MS, bundledTown.config.timeZone),
  );
  return Array(7).fill([period]);
}

async function openSafeSpaces(app: TestApp) {
  const { page } = app;
  await waitForFeatures(app);
  await getButton(page, /Nearest safe space/).click();
  await getButton(page, 'Walk there').waitFor();
}

/** Replaces the list on this phone only, so that the shared town stays as it is. */
function showSafeSpaces(app: TestApp, safeSpaces) {
  return app.evaluate(
    ({ stores }, value) => stores.features.setState({ safeSpaces: value }),
    safeSpaces,
  );
}

test('safe spaces: each opening state, and empty', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'));
  const { page } = app;
  await openSafeSpaces(app);
  await captureState(page, 'safe-spaces-open');

  const safeSpaces = [
    { name: 'Night Pharmacy', openingHours: buildDailyHours(-120, 15) },
    { name: 'St Anne’s Hall', openingHours: null },
    { name: 'Central Library', openingHours: buildDailyHours(180, 300) },
  ].map((fields, index) => ({
    ...fields,
    ...getPosition(60 * (index + 1), 40),
    id: `space-${index}`,
    type: 'safe_space',
    active: true,
    phone: null,
    note: null,
  }));
  await showSafeSpaces(app, safeSpaces);
  await captureState(page, 'safe-spaces-closing-unlisted-closed');

  await showSafeSpaces(app, safeSpaces.slice(2));
  await captureState(page, 'safe-spaces-none-open');

  await showSafeSpaces(app, []);
  await captureWhenShown(page, 'No safe spaces yet', 'safe-spaces-empty');
});

test('safe spaces: no connection, position or list', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'));
  await openSafeSpaces(app);
  await app.goOffline();
  await captureWhenShown(app.page, /saved on your phone/, 'safe-spaces-offline');

  await app.updateSettings({ connection: 'online', position: FAR_POSITION });
  await captureWhenShown(app.page, /too far to walk/, 'safe-spaces-far-from-town');

  await app.updateSettings({ locationPermission: 'denied' });
  await captureWhenShown(app.page, 'We don’t know where you are', 'safe-spaces-no-position');

  await unloadFeatures(app, { hasFailed: false });
  await captureState(app.page, 'safe-spaces-loading');

  await unloadFeatures(app, { hasFailed: true });
  await captureWhenShown(app.page, 'Try again', 'safe-spaces-load-failed');
});
