import type { Page } from '@playwright/test';

import {
  captureState,
  createContact,
  createUser,
  expect,
  test,
  type TestApp,
} from '../e2e/support';
import { clickButton, getHeading, openSettings } from '../e2e/support/controls';
import { holdImSafe, pressSos } from '../e2e/support/sos-steps';
import { captureWhenShown, interruptContacts, waitForContacts } from './capture-steps';

async function createWalker() {
  const [alex, mum, priya] = await Promise.all([
    createUser('Alex'),
    createUser('Mum', { canReceivePush: true }),
    createUser('Priya'),
  ]);
  const mumLink = await createContact(alex, mum, { phone: '07700 900123' });
  const priyaLink = await createContact(alex, priya, { phone: '07700 900789' });
  const tomLink = await createContact(alex, 'Tom', { phone: null });
  return { alex, mum, priya, mumLink, priyaLink, tomLink };
}

/** Holds the countdown at 3. The phone must be unreachable, or the server activates the SOS. */
function freezeCountdown(app: TestApp) {
  return app.evaluate(({ device, stores }) => {
    const frozenTime = stores.sos.getState().sos!.unconfirmedPress!.pressedAt + 2_000;
    device.clock.now = () => frozenTime;
  });
}

async function openPractice(page: Page) {
  await openSettings(page);
  await clickButton(page, /Practise an SOS/);
}

test('countdown and cancel', async ({ openApp }) => {
  const app = await openApp((await createWalker()).alex);
  await waitForContacts(app);
  await app.updateSettings({ connection: 'unreachable' });
  await pressSos(app.page);
  await freezeCountdown(app);
  await captureState(app.page, 'sos-countdown');
  await app.goOffline();
  await captureWhenShown(app.page, /^No signal/, 'sos-countdown-offline');

  await app.page.getByRole('button', { name: 'Cancel SOS' }).click();
  await captureWhenShown(app.page, 'Cancelling…', 'sos-cancelling');
  await app.goOnline();
  await captureWhenShown(app.page, 'SOS cancelled', 'sos-cancelled');
});

test('active and resolved', async ({ openApp, server }) => {
  const { alex, mum, priya, mumLink, priyaLink } = await createWalker();
  const app = await openApp(alex);
  await pressSos(app.page);
  await server.advanceClock(5_000);
  await captureWhenShown(app.page, '3 contacts alerted', 'sos-sent');

  const sosId = await app.evaluate(({ stores }) => stores.sos.getState().sos!.sosId);
  await server.callAs(mum, 'markAlertSeen', { sosId, contactLinkId: mumLink.id, isOnMyWay: false });
  await server.callAs(priya, 'markAlertSeen', {
    sosId,
    contactLinkId: priyaLink.id,
    isOnMyWay: true,
  });
  await captureWhenShown(app.page, 'On the way', 'sos-active');

  await app.goOffline();
  await captureWhenShown(app.page, 'You’re offline', 'sos-active-offline');
  await app.launch();
  await captureWhenShown(app.page, 'On the way', 'sos-active-relaunched');
  await holdImSafe(app.page);
  await captureWhenShown(app.page, 'Ending your SOS…', 'sos-resolving-offline');
  await app.goOnline();
  await captureWhenShown(app.page, '3 contacts told it’s over', 'sos-resolved');
});

test('resolved while a check is running', async ({ openApp, server }) => {
  const { alex } = await createWalker();
  await server.callAs(alex, 'startCheck', {
    checkId: `check-${alex.id}`,
    deadline: { durationMin: 30 },
    note: null,
    isArrivalCheck: false,
  });
  const { page } = await openApp(alex);
  await pressSos(page);
  await server.advanceClock(5_000);
  await expect(getHeading(page, '3 contacts alerted')).toBeVisible();
  await holdImSafe(page);
  await captureWhenShown(page, '3 contacts told it’s over', 'sos-resolved-check-running');
});

test('contacts that fail to load', async ({ openApp, server }) => {
  const app = await openApp((await createWalker()).alex);
  await waitForContacts(app);
  await interruptContacts(app, 'loading');
  await pressSos(app.page);
  await server.advanceClock(5_000);
  await captureWhenShown(app.page, 'SOS is active', 'sos-contacts-loading');

  await interruptContacts(app, 'failed');
  await captureWhenShown(app.page, 'Try again', 'sos-contacts-error');
});

test('failing deliveries that nobody has seen', async ({ openApp, server }) => {
  const { alex, tomLink } = await createWalker();
  await server.setPushFailing(true);
  await server.setFailingEmails([tomLink.email]);
  const { page } = await openApp(alex);
  await pressSos(page);
  await server.advanceClock(5_000);
  await expect(getHeading(page, '1 of 3 contacts alerted')).toBeVisible();

  await server.advanceClock(30_000);
  await captureWhenShown(page, 'Retrying', 'sos-retrying');
  await server.advanceClock(30_000);
  await server.advanceClock(30_000);
  await expect(page.getByText('Failed, retrying')).toBeVisible();
  await captureWhenShown(page, 'No one has seen it yet', 'sos-unseen');
});

test('offline', async ({ openApp, server }) => {
  const app = await openApp((await createWalker()).alex);
  await waitForContacts(app);
  await expect(app.page.getByText('The Corn Exchange')).toBeVisible();
  await app.goOffline();
  await pressSos(app.page);
  await server.advanceClock(5_000);
  await captureWhenShown(app.page, 'Not sent, retrying', 'sos-offline');
});

test('connection lost during the countdown', async ({ openApp, server }) => {
  const app = await openApp((await createWalker()).alex);
  const { page } = app;
  await page.waitForFunction(() => window.phone.stores.features.getState().isLoaded);
  await app.updateSettings({ connection: 'unreachable' });
  await pressSos(page);
  await server.advanceClock(5_000);
  await captureWhenShown(page, 'May have been sent', 'sos-unconfirmed');

  await clickButton(page, 'Walk there');
  await expect(page.getByRole('button', { name: 'Start walking' })).toBeVisible();
  await captureState(page, 'sos-unconfirmed-route');
  await clickButton(page, 'Start walking');
  await expect(page.getByRole('button', { name: 'End walk' })).toBeVisible();
  await captureState(page, 'sos-unconfirmed-following');
});

test('no contacts', async ({ openApp, server }) => {
  const { page } = await openApp(await createUser('Robin'));
  await pressSos(page);
  await server.advanceClock(5_000);
  await captureWhenShown(page, 'SOS is active', 'sos-no-contacts');
});

test('location unavailable', async ({ openApp, server }) => {
  const app = await openApp((await createWalker()).alex, { position: null });
  await pressSos(app.page);
  await server.advanceClock(5_000);
  await expect(getHeading(app.page, '3 contacts alerted')).toBeVisible();
  await app.updateSettings({ locationPermission: 'denied' });
  await captureWhenShown(app.page, 'Location is off', 'sos-location-unavailable');
  await app.updateSettings({ platform: 'android' });
  await app.evaluate(({ stores }) => stores.permissions.getState().refresh());
  await captureWhenShown(app.page, /collects location data/, 'sos-location-disclosure');
});

test('cancel too late', async ({ openApp, server }) => {
  const app = await openApp((await createWalker()).alex);
  await pressSos(app.page);
  await freezeCountdown(app);
  await expect
    .poll(() => app.evaluate(({ stores }) => stores.sos.getState().sos?.serverState))
    .toBe('pending');
  await app.goOffline();
  await app.page.getByRole('button', { name: 'Cancel SOS' }).click();
  await server.advanceClock(10_000);
  await app.launch();
  await app.goOnline();
  await captureWhenShown(app.page, 'Your cancel didn’t get through in time', 'sos-cancel-too-late');
});

test('practice', async ({ openApp, server }) => {
  const { page } = await openApp((await createWalker()).alex);
  await openPractice(page);
  await page.getByRole('checkbox', { name: 'Priya' }).click();
  await captureState(page, 'sos-practice-pick');

  await page.getByRole('button', { name: 'Start the test' }).click();
  await server.advanceClock(5_000);
  await captureWhenShown(page, '1 contact alerted', 'sos-practice-active');
  await holdImSafe(page);
  await captureWhenShown(page, '1 contact told it’s over', 'sos-practice-ended');
});

test('practice countdown', async ({ openApp }) => {
  const app = await openApp((await createWalker()).alex);
  await openPractice(app.page);
  await app.page.getByRole('checkbox', { name: 'Priya' }).click();
  await app.updateSettings({ connection: 'unreachable' });
  await app.page.getByRole('button', { name: 'Start the test' }).click();
  await freezeCountdown(app);
  await captureState(app.page, 'sos-practice-countdown');
});

test('practice with no contacts', async ({ openApp }) => {
  const { page } = await openApp(await createUser('Robin'));
  await openPractice(page);
  await captureWhenShown(page, 'Add a contact first', 'sos-practice-no-contacts');
});
