import { captureState, createContact, createUser, expect, test } from '../e2e/support';
import { clickButton, fillField, openSettings } from '../e2e/support/account-steps';

test('welcome and create account', async ({ openApp }) => {
  const { page } = await openApp(null);
  await expect(page.getByText('The well-lit way through town.')).toBeVisible();
  await captureState(page, 'welcome');

  await clickButton(page, 'Create account');
  await captureState(page, 'welcome-create-account');

  await fillField(page, 'E-mail', 'alex@example');
  await clickButton(page, 'Create account');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureState(page, 'welcome-create-account-errors');
});

test('sign in and reset password', async ({ openApp }) => {
  const walker = await createUser('Alex');
  const { page } = await openApp(null);
  await clickButton(page, 'Sign in');
  await fillField(page, 'E-mail', walker.email);
  await fillField(page, 'Password', 'not my password');
  await captureState(page, 'welcome-sign-in');

  await clickButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'welcome-sign-in-refused');

  await clickButton(page, 'Forgot your password?');
  await captureState(page, 'welcome-reset-password');

  await clickButton(page, 'Send reset link');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureState(page, 'welcome-reset-password-sent');
});

test('slow sign-in', async ({ openApp }) => {
  const { page } = await openApp(null);
  await page.route(/signInWithPassword/, () => undefined);
  await clickButton(page, 'Sign in');
  await fillField(page, 'E-mail', 'alex@example.test');
  await fillField(page, 'Password', 'a long password');
  await clickButton(page, 'Sign in');
  await expect(page.getByText(/taking longer than usual/)).toBeVisible();
  await captureState(page, 'welcome-sign-in-slow');
});

test('permission explanations', async ({ openApp }) => {
  const { page } = await openApp(await createUser('Alex'), {
    locationPermission: 'undetermined',
    backgroundPermission: 'undetermined',
    notificationPermission: 'undetermined',
  });
  for (const [index, name] of ['location', 'background', 'notifications'].entries()) {
    await expect(page.getByText(`Step ${index + 1} of 3`)).toBeVisible();
    await captureState(page, `welcome-permission-${name}`);
    await clickButton(page, 'Continue');
  }
});

test('settings', async ({ openApp }) => {
  const walker = await createUser('Alex');
  await createContact(walker, 'Mum');
  const { page } = await openApp(walker, { backgroundPermission: 'denied' });
  await openSettings(page);
  await expect(page.getByText('Almost ready')).toBeVisible();
  await captureState(page, 'settings');

  await clickButton(page, 'Sign out');
  await captureState(page, 'settings-sign-out');
  await clickButton(page, 'Cancel');

  for (const name of ['Privacy', 'Credits']) {
    await clickButton(page, name);
    await captureState(page, `settings-${name.toLowerCase()}`);
    await clickButton(page, 'Back');
  }
});

test('settings of an editor who is ready, offline', async ({ openApp }) => {
  const editor = await createUser('Morgan', { role: 'editor' });
  await createContact(editor, 'Mum');
  const app = await openApp(editor);
  await openSettings(app.page);
  await expect(app.page.getByText('5/5')).toBeVisible();
  await app.goOffline();
  await captureState(app.page, 'settings-editor-offline');
});

test('readiness and profile', async ({ openApp }) => {
  const walker = await createUser('Alexandra Featherstonehaugh-Okonkwo', {
    isEmailVerified: false,
  });
  const { page } = await openApp(walker, { backgroundPermission: 'denied' });
  await openSettings(page);
  await clickButton(page, /^Readiness/);
  await captureState(page, 'settings-readiness');

  await clickButton(page, 'Back');
  await clickButton(page, /^Profile/);
  await clickButton(page, 'Send again');
  await expect(page.getByText(/Link sent to/)).toBeVisible();
  await captureState(page, 'settings-profile');
});

test('delete account', async ({ openApp }) => {
  const { page } = await openApp(await createUser('Alex'));
  await openSettings(page);
  await clickButton(page, 'Delete account');
  await captureState(page, 'settings-delete-account');

  await fillField(page, 'Password', 'a long password');
  await clickButton(page, 'Delete account');
  await captureState(page, 'settings-delete-account-confirm');
});

test('render error', async ({ openApp, consoleProblems }) => {
  consoleProblems.allowMessage(/TypeError/);
  const app = await openApp(await createUser('Alex'));
  await openSettings(app.page);
  await clickButton(app.page, /^Profile/);
  await app.evaluate(({ stores }) => {
    const { session } = stores.session.getState();
    stores.session.setState({
      session: { ...session, user: { ...session.user, displayName: null } },
    });
  });
  await expect(app.page.getByText('Something went wrong')).toBeVisible();
  await captureState(app.page, 'crash');
});
