import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@domain/time';

import { captureState, createContact, createUser, getPosition, test } from '../e2e/support';
import { getButton } from '../e2e/support/controls';
import { captureWhenShown } from './capture-steps';
import { createSharingWalker, FAR_POSITION, unloadFeatures, waitForFeatures } from './map-steps';

const POSITION = getPosition(200, 120);

test('map: features, layers and notices', async ({ openApp }) => {
  const app = await openApp(await createSharingWalker(), { position: POSITION });
  const { page } = app;
  await waitForFeatures(app);
  await captureWhenShown(page, 'Mum and Priya can see you', 'map');

  await getButton(page, 'The Corn Exchange, safe space').click();
  await captureWhenShown(page, 'Ask at the front desk.', 'map-safe-space-details');
  await getButton(page, 'Close').click();

  await getButton(page, /, CCTV camera$/)
    .first()
    .dispatchEvent('click');
  await captureWhenShown(page, /Routes score higher/, 'map-camera-details');
  await getButton(page, 'Close').click();

  await getButton(page, 'Map layers').click();
  await page.getByRole('switch', { name: 'CCTV' }).click();
  await captureState(page, 'map-layer-off');
  await page.getByRole('switch', { name: 'CCTV' }).click();
  await getButton(page, 'Close').click();

  await app.updateSettings({ backgroundPermission: 'denied' });
  await captureWhenShown(page, /^Sharing pauses/, 'map-background-denied');

  await app.updateSettings({ backgroundPermission: 'granted', connection: 'offline' });
  await app.evaluate(
    ({ stores }, syncedAt) => stores.features.setState({ syncedAt }),
    Date.now() - 130 * MINUTE_MS,
  );
  await captureWhenShown(page, /as saved 2 h ago/, 'map-cached');
});

test('map: no contacts, position or features', async ({ openApp }) => {
  const app = await openApp(await createUser('Robin'));
  await waitForFeatures(app);
  await captureWhenShown(app.page, 'No one will be alerted', 'map-no-contacts');

  await app.setPosition(FAR_POSITION);
  await captureWhenShown(app.page, /You’re outside/, 'map-far-from-town');

  await app.updateSettings({ locationPermission: 'denied' });
  await captureWhenShown(app.page, 'Location is off', 'map-location-denied');

  await app.updateSettings({ locationPermission: 'granted', position: POSITION });
  await unloadFeatures(app, { hasFailed: false });
  await captureWhenShown(app.page, /^Loading the safety map/, 'map-loading');

  await unloadFeatures(app, { hasFailed: true });
  await captureWhenShown(app.page, 'Try again', 'map-load-failed');
});

test('map: a check, voice and a watched walker’s SOS', async ({ openApp, server }) => {
  const alex = await createUser('Alex', { voiceEnabled: true });
  await createContact(alex, 'Mum');
  await server.callAs(alex, 'startCheck', {
    checkId: alex.id,
    deadline: { durationMin: 30 },
    note: null,
    isArrivalCheck: false,
  });
  const app = await openApp(alex);
  await waitForFeatures(app);
  await captureWhenShown(app.page, /listening/i, 'map-check-voice-nobody-watching');

  const jo = await createUser('Jo');
  await createContact(jo, alex, { shareLocation: true });
  await server.callAs(jo, 'activateSos', {
    sosId: randomUUID(),
    trigger: 'button',
    elapsedMs: 5_000,
    fix: { ...POSITION, accuracyM: 8, recordedAt: Date.now() },
    practiceContactLinkIds: null,
  });
  await captureWhenShown(app.page, 'Jo needs help', 'map-walker-sos');
});
