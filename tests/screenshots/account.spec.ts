import { captureState, createContact, createUser, expect, test } from '../e2e/support';
import { clickButton, fillField } from '../e2e/support/controls';
import { captureWhenShown, interruptContacts, openTab } from './capture-steps';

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
  const app = await openApp(null);
  const { page } = app;
  await app.evaluate(({ services }) => {
    services.auth.signIn = () => new Promise(() => {});
  });
  await clickButton(page, 'Sign in');
  await fillField(page, 'E-mail', 'alex@example.test');
  await fillField(page, 'Password', 'a long password');
  await clickButton(page, 'Sign in');
  await expect(page.getByText(/taking longer than usual/)).toBeVisible();
  await captureState(page, 'welcome-sign-in-slow');
});

test('sign-in while offline', async ({ openApp }) => {
  const app = await openApp(null, { connection: 'offline' });
  await clickButton(app.page, 'Sign in');
  await captureWhenShown(app.page, 'You’re offline', 'welcome-sign-in-offline');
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
  await captureWhenShown(page, 'Who should we tell?', 'welcome-first-contact');
});

test('permission explanations on Android', async ({ openApp }) => {
  const walker = await createUser('Alex');
  const { page } = await openApp(walker, {
    platform: 'android',
    locationPermission: 'undetermined',
  });
  await captureWhenShown(page, 'Step 1 of 3', 'welcome-permission-android');
  await clickButton(page, 'Not now');
  await clickButton(page, 'Skip for now');

  await clickButton(page, 'Turn on');
  await captureWhenShown(page, 'Routes and SOS use your location', 'location-disclosure');
});

test('settings', async ({ openApp }) => {
  const walker = await createUser('Alex');
  await createContact(walker, 'Mum');
  const { page } = await openApp(walker, { backgroundPermission: 'denied' });
  await openTab(page, 'Settings');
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
  await openTab(app.page, 'Settings');
  await expect(app.page.getByText('5/5')).toBeVisible();
  await app.goOffline();
  await captureState(app.page, 'settings-editor-offline');
});

test('settings while loading, and sign-out during a check', async ({ openApp, server }) => {
  const walker = await createUser('Alex');
  await server.callAs(walker, 'startCheck', {
    checkId: `check-${walker.id}`,
    deadline: { durationMin: 30 },
    note: null,
    isArrivalCheck: false,
  });
  const app = await openApp(walker);
  await openTab(app.page, 'Settings');
  await expect(app.page.getByText('Not ready yet')).toBeVisible();
  await interruptContacts(app, 'loading');
  await captureState(app.page, 'settings-loading');

  await clickButton(app.page, 'Sign out');
  await captureWhenShown(app.page, 'End your check first', 'settings-sign-out-blocked');
});

test('readiness and profile', async ({ openApp }) => {
  const walker = await createUser('Alexandra Featherstonehaugh-Okonkwo', {
    isEmailVerified: false,
    voiceEnabled: true,
  });
  const { page } = await openApp(walker, {
    backgroundPermission: 'denied',
    microphonePermission: 'denied',
  });
  await openTab(page, 'Settings');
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
  await openTab(page, 'Settings');
  await clickButton(page, 'Delete account');
  await captureState(page, 'settings-delete-account');

  await fillField(page, 'Password', 'a long password');
  await clickButton(page, 'Delete account');
  await captureState(page, 'settings-delete-account-confirm');
});

test('render error', async ({ openApp, consoleProblems }) => {
  consoleProblems.allowMessage(/TypeError/);
  const app = await openApp(await createUser('Alex'));
  await openTab(app.page, 'Settings');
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
