import { MINUTE_MS } from '@domain/time';

import { captureState, expect, test, type TestApp } from '../e2e/support';
import { clickButton, getButton } from '../e2e/support/controls';
import { startWalking } from '../e2e/support/route-steps';
import { captureWhenShown } from './capture-steps';
import { createSharingWalker, planRouteToStation, START_POSITION } from './map-steps';

async function startWalkWithCheck(app: TestApp) {
  await planRouteToStation(app);
  await app.page.getByRole('switch', { name: /if I don’t arrive/ }).click();
  await startWalking(app.page);
}

/** The walk is sampled every five fixes, and a jump of the clock must come after a sample. */
async function waitForSamples(app: TestApp) {
  const countSamples = () =>
    app.evaluate(({ stores }) => stores.check.getState().monitor?.walk?.progress.samples.length);
  await expect.poll(countSamples, { timeout: 30_000 }).toBeGreaterThan(2);
}

test('arrival check: stopped and low battery', async ({ openApp, server }) => {
  const app = await openApp(await createSharingWalker(), { position: START_POSITION });
  const { page } = app;
  await startWalkWithCheck(app);
  await waitForSamples(app);
  await server.advanceClock(5 * MINUTE_MS);
  await captureWhenShown(page, /You haven’t got any closer/, 'arrival-stopped');

  await app.goOffline();
  await clickButton(page, 'I’m still OK');
  await captureWhenShown(page, /not confirmed, retrying/, 'arrival-command-unsent');

  await app.updateSettings({ connection: 'online', batteryLevel: 0.09 });
  await expect(page.getByRole('dialog')).toBeHidden();
  await server.advanceClock(MINUTE_MS / 2);
  await captureWhenShown(page, /If your phone dies/, 'arrival-low-battery');

  await getButton(page, /^Check ends at/).click();
  await captureWhenShown(page, /It moves with your walk/, 'arrival-check-tab');
});

test('arrival check: arrived', async ({ openApp, server }) => {
  const app = await openApp(await createSharingWalker(), { position: START_POSITION });
  const { page } = app;
  await startWalkWithCheck(app);
  await app.walkRoute();
  await captureWhenShown(page, /Your check ends by itself/, 'arrival-arrived');

  await waitForSamples(app);
  await server.advanceClock(2 * MINUTE_MS);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(page, 'arrival-check-ended');
});
