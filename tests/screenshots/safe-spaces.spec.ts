import { MINUTE_MS } from '@domain/time';

import { formatClockTime } from '@/utils/format-time';

import { bundledTown } from '../../bundled-town';
import { captureState, createUser, expect, getPosition, test } from '../e2e/support';

function buildDailyHours(opensInMin: number, closesInMin: number) {
  const period = [opensInMin, closesInMin].map((minutes) =>
    formatClockTime(Date.now() + minutes * MINUTE_MS, bundledTown.config.timeZone),
  );
  return Array(7).fill([period]);
}

test('safe spaces: each opening state, none open and no position', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'));
  const { page } = app;
  await page.getByRole('button', { name: /Nearest safe space/ }).click();
  await expect(page.getByRole('button', { name: 'Walk there' })).toBeVisible();
  await captureState(page, 'safe-spaces-open');

  // The list is replaced on this phone only, so that the shared town stays as it is.
  const showSafeSpaces = (safeSpaces) =>
    app.evaluate(
      (phone, value) => phone.stores.features.setState({ safeSpaces: value }),
      safeSpaces,
    );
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
  await showSafeSpaces(safeSpaces);
  await captureState(page, 'safe-spaces-closing-unlisted-closed');

  await showSafeSpaces(safeSpaces.slice(2));
  await captureState(page, 'safe-spaces-none-open');

  await app.updateSettings({ locationPermission: 'denied' });
  await expect(page.getByText('We don’t know where you are')).toBeVisible();
  await captureState(page, 'safe-spaces-no-position');
});
