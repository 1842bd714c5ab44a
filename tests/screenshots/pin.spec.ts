import {
  captureState,
  createContact,
  createUser,
  expect,
  findLink,
  test,
  waitForEmail,
} from '../e2e/support';
import { clickButton, getButton, getHeading, openSettings } from '../e2e/support/controls';
import {
  DURESS_PIN,
  holdUntilPinPrompt,
  REAL_PIN,
  setPins,
  typePin,
} from '../e2e/support/pin-steps';
import { pressSos } from '../e2e/support/sos-steps';
import { captureWhenShown } from './capture-steps';

test('set-up and switching off', async ({ openApp }) => {
  const { page } = await openApp(await createUser('Alex'));
  await openSettings(page);
  await clickButton(page, /^PIN/);
  await captureWhenShown(page, 'So that only you can end an SOS', 'pin-off');
  await clickButton(page, 'Set up a PIN');
  await captureWhenShown(page, 'Choose a PIN', 'pin-choose');
  await typePin(page, REAL_PIN);
  await captureWhenShown(page, 'Add a duress PIN?', 'pin-duress-offer');
  await clickButton(page, 'Add a duress PIN');
  await typePin(page, DURESS_PIN);
  await typePin(page, REAL_PIN);
  await captureWhenShown(page, 'Try your duress PIN', 'pin-practice');
  await typePin(page, DURESS_PIN);
  await clickButton(page, 'Switch off');
  await captureWhenShown(page, 'Switch off your PIN?', 'pin-switch-off');
});

test('the prompt', async ({ openApp }) => {
  const alex = await createUser('Alex');
  await createContact(alex, 'Mum', { phone: '07700 900123' });
  await createContact(alex, 'Priya', { phone: '07700 900789' });
  const app = await openApp(alex);
  const { page } = app;
  await setPins(app);
  await pressSos(page);
  await captureWhenShown(page, '2 contacts alerted', 'sos-two-contacts');
  await holdUntilPinPrompt(page);
  await typePin(page, '12');
  await captureState(page, 'pin-prompt');
  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete');
  await typePin(page, '0000');
  await captureWhenShown(page, 'Wrong PIN. Try again.', 'pin-wrong');
  for (let attempt = 0; attempt < 4; attempt += 1) await typePin(page, '0000');
  await captureWhenShown(page, /^Too many tries/, 'pin-locked-out');
  await clickButton(page, 'Forgot your PIN?');
  await captureWhenShown(page, 'Enter your password', 'pin-forgotten');
});

test('duress', async ({ openApp, openPage }) => {
  const [alex, sam] = await Promise.all([createUser('Alex'), createUser('Sam')]);
  await createContact(alex, sam);
  const app = await openApp(alex);
  await setPins(app);
  await app.evaluate(({ stores }) => stores.sos.getState().reportDuress(false));
  const email = await waitForEmail(sam.email, 'under threat');
  await openSettings(app.page);
  await clickButton(app.page, /^PIN/);
  await typePin(app.page, REAL_PIN);
  await captureWhenShown(app.page, 'Your duress SOS is still active', 'pin-duress-active');
  await app.close();

  const webPage = await openPage(findLink(email));
  await expect(getHeading(webPage, 'Alex needs help')).toBeVisible();
  await captureState(webPage, 'page-duress', { isFullPage: true });
  await webPage.goto('about:blank');
  await webPage.setContent(email.html);
  await captureState(webPage, 'email-duress', { isFullPage: true });
  await captureWhenShown((await openApp(sam)).page, /^Call 112\. Don’t call/, 'watch-duress');
});

test('ten contacts and the hidden screen', async ({ openApp }) => {
  const alex = await createUser('Alex');
  const names = [
    'Maximilianssonfeatherstonehaugh',
    ...'ABCDEFGHI'.split('').map((letter) => `Friend ${letter}`),
  ];
  for (const name of names) await createContact(alex, name, { phone: '07700 900123' });
  const { page } = await openApp(alex);
  await pressSos(page);
  await expect(getHeading(page, '10 contacts alerted')).toBeVisible();
  await expect(getButton(page, 'Walk there')).toBeInViewport();
  await captureState(page, 'sos-ten-contacts');

  await clickButton(page, 'Hide screen');
  await captureState(page, 'sos-hidden');
  await getButton(page, 'Show screen').click({ delay: 2_500 });
  await expect(getHeading(page, 'SOS is active')).toBeVisible();
});
