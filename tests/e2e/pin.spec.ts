import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/seed/logins';
import {
  createContact,
  createUser,
  expect,
  findLink,
  listUserDocuments,
  test,
  type TestApp,
  waitForEmail,
} from './support';
import { clickButton, getHeading, openSettings } from './support/controls';
import { DURESS_PIN, holdUntilPinPrompt, REAL_PIN, setPins, typePin } from './support/pin-steps';
import { pressSos } from './support/sos-steps';

const DURESS_SUBJECT = 'Alex may be under threat. Call 112, not Alex';

async function openWithPins(openApp) {
  const alex = await createUser('Alex');
  const mum = await createContact(alex, 'Mum', { phone: '07700 900123' });
  const app: TestApp = await openApp(alex);
  await setPins(app);
  return { alex, mum, app, page: app.page };
}

async function endSos(page: Page, pin: string) {
  await pressSos(page);
  await expect(getHeading(page, '1 contact alerted')).toBeVisible();
  await holdUntilPinPrompt(page);
  await typePin(page, pin);
  await expect(getHeading(page, '1 contact told it’s over')).toBeVisible();
}

/** Returns the screen as a screen reader gets it, without clock times, and the phone's other output. */
async function readPhone(app: TestApp) {
  const screen = await app.page.locator('body').ariaSnapshot();
  const outputs = await app.evaluate(({ device }) => ({
    notificationIds: [...device.notifier.notifications.keys()],
    composedTexts: device.messaging.composedTexts,
  }));
  return { screen: screen.replaceAll(/\d+:\d\d/g, 'TIME'), ...outputs };
}

function expectSameOutput(first: TestApp, second: TestApp) {
  return expect(async () =>
    expect(await readPhone(second)).toEqual(await readPhone(first)),
  ).toPass();
}

async function confirmCheckUnderDuress(page: Page) {
  await page.getByRole('tab', { name: 'Check' }).click();
  await clickButton(page, 'Start check');
  await clickButton(page, 'I’m OK');
  await typePin(page, DURESS_PIN);
  await expect(page.getByRole('button', { name: 'Start check' })).toBeVisible();
}

test('the phone’s output is identical for both PINs, also after a relaunch', async ({
  openApp,
}) => {
  test.slow();
  const [real, duress] = [await openWithPins(openApp), await openWithPins(openApp)];

  await endSos(real.page, REAL_PIN);
  await endSos(duress.page, DURESS_PIN);
  await expectSameOutput(real.app, duress.app);

  for (const { app } of [real, duress]) await app.launch();
  await duress.page.getByRole('tab', { name: 'Map' }).waitFor();
  await expectSameOutput(real.app, duress.app);

  for (const { page } of [real, duress]) {
    await openSettings(page);
    await clickButton(page, 'Sign out');
  }
  await expectSameOutput(real.app, duress.app);

  expect(await listUserDocuments('sosEvents', real.alex)).toMatchObject([{ state: 'resolved' }]);
  expect(await listUserDocuments('sosEvents', duress.alex)).toMatchObject([{ state: 'active' }]);
});

test('the duress PIN on a check starts an SOS with a live position', async ({
  openApp,
  openPage,
}) => {
  const { mum, page } = await openWithPins(openApp);

  await confirmCheckUnderDuress(page);

  const webPage = await openPage(findLink(await waitForEmail(mum.email, DURESS_SUBJECT)));
  await expect(webPage.getByText(/^Live/)).toBeVisible();
});

test('the real PIN ends an SOS that the duress PIN started', async ({ openApp }) => {
  const { mum, page } = await openWithPins(openApp);
  await confirmCheckUnderDuress(page);
  await waitForEmail(mum.email, DURESS_SUBJECT);

  await openSettings(page);
  await clickButton(page, /^PIN/);
  await typePin(page, REAL_PIN);
  await clickButton(page, 'I’m safe, end it');

  await expect(getHeading(page, 'SOS ended')).toBeVisible();
  await waitForEmail(mum.email, 'Alex is safe');
});

test('a second phone needs the password to end the SOS', async ({ openApp }) => {
  test.slow();
  const { alex, page } = await openWithPins(openApp);
  await pressSos(page);
  const second = (await openApp(alex)).page;

  await holdUntilPinPrompt(second);
  await second.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await clickButton(second, 'Continue');

  await expect(getHeading(page, 'SOS ended')).toBeVisible();
});
