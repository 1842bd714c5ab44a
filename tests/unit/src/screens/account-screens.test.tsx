import { Picker } from '@react-native-picker/picker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AuthError } from '@domain/auth-error';

import { ConnectionError } from '@/utils/connection-error';

import { buildCheck, buildContactLink, buildUser } from '../../../support/builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { fillField, pressButton } from '../../../support/screen-actions';

const TAGLINE = 'The well-lit way through town.';

async function openSignIn() {
  const app = await renderApp({ isSignedIn: false });
  await pressButton('Sign in');
  await fillField('E-mail', ' Alex@Example.test ');
  await fillField('Password', 'a long password');
  return app;
}

async function openSettings(options = {}) {
  const app = await renderApp({ contacts: [buildContactLink()], ...options });
  await openScreen('Tabs', { screen: 'Settings' });
  return app;
}

const startCheck = ({ services }) =>
  updateApp(() => services.checks.recentChecks.emit([buildCheck()]));

describe('Welcome', () => {
  it('shows each error of the sign-up form', async () => {
    await renderApp({ isSignedIn: false });
    await pressButton('Create account');
    await fillField('Password', 'short');

    await pressButton('Create account');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Use 8 characters or more.')).toBeOnTheScreen();
  });

  it('opens the tabs on a retry after a refused sign-in', async () => {
    const { services } = await openSignIn();
    services.auth.error = new AuthError('wrong_credentials');
    await pressButton('Sign in');
    expect(screen.getByText(/e-mail or password isn’t right/)).toBeOnTheScreen();
    services.auth.error = null;

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('reveals the password on request', async () => {
    await openSignIn();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('says that a sign-in is slow after 5 s', async () => {
    const { services } = await openSignIn();
    jest.spyOn(services.auth, 'signIn').mockReturnValue(new Promise(() => undefined));
    await pressButton('Sign in');

    await updateApp(undefined, 5_000);

    expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
  });

  it('sends a reset link to the address typed for sign-in', async () => {
    const { services } = await openSignIn();
    await pressButton('Forgot your password?');

    await pressButton('Send reset link');

    expect(services.auth.passwordResetEmails).toEqual(['alex@example.test']);
  });

  it('says that an alert may not get through', async () => {
    await renderApp({ isSignedIn: false });

    expect(screen.getByText(/^An alert may not get through.*call\s112\.$/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it.each([
    ['walker', 0],
    ['editor', 1],
  ])('shows a %s %d editor entries', async (role, expectedCount) => {
    await openSettings({ user: buildUser({ role }) });

    expect(screen.queryAllByText('Partnership')).toHaveLength(expectedCount);
  });

  it('becomes ready once the missing permission is granted', async () => {
    await openSettings({
      arrange: ({ device }) => void (device.location.permissions.background = 'denied'),
    });
    await pressButton(/^Readiness: 4 of 5/);

    await pressButton('Set up location sharing');

    expect(screen.getByText('5/5')).toBeOnTheScreen();
  });

  it('is ready with Voice SOS on only once the microphone is allowed', async () => {
    await openSettings({
      user: buildUser({ voiceEnabled: true }),
      arrange: ({ device }) => void (device.speechRecognizer.permission = 'denied'),
    });
    await pressButton(/^Readiness: 5 of 6/);

    await pressButton('Turn on microphone');

    expect(screen.getByText('6/6')).toBeOnTheScreen();
  });

  it('opens Android’s exact-alarm setting', async () => {
    const { device } = await openSettings({
      arrange: ({ device }) => void (device.notifier.hasExactAlarmSetting = true),
    });
    await pressButton(/^Readiness/);

    await pressButton(/Reminders on time/);

    expect(device.systemLinks.openedTargets).toEqual(['exact-alarm-settings']);
  });

  it('saves the option chosen in the platform’s picker', async () => {
    const { services } = await openSettings();
    if (Platform.OS === 'ios') await pressButton('Default check');
    const { children: items, onValueChange } = screen.UNSAFE_getByType(Picker).props;

    await updateApp(() =>
      onValueChange(
        60,
        items.findIndex(({ props }) => props.value === 60),
      ),
    );

    expect(services.users.user.value.defaultCheckMinutes).toBe(60);
  });

  it('shows a saved name and copies it to the contact links', async () => {
    const { services } = await openSettings();
    await pressButton(/Profile/);
    await fillField('Name', 'Sasha');
    services.functions.calls.length = 0;

    await pressButton('Save changes');

    expect(screen.getByText('Signed in as Sasha')).toBeOnTheScreen();
    expect(services.functions.getRequests('syncContactLinks')).toEqual([{}]);
  });

  it('keeps the typed name when saving fails', async () => {
    const { services } = await openSettings();
    await pressButton(/Profile/);
    await fillField('Name', 'Sasha');
    services.users.error = new ConnectionError('offline');

    await pressButton('Save changes');

    expect(screen.getByText(/couldn’t reach Waylight/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sasha');
  });

  it('requires confirmation before discarding a typed name', async () => {
    await openSettings();
    await pressButton(/Profile/);
    await fillField('Name', 'Sasha');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it.each([
    ['Privacy', 'SOS locations: 30 days'],
    ['Credits', /OpenStreetMap/],
  ])('opens %s', async (name, expectedText) => {
    await openSettings();

    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not offer sign-out while a check is running', async () => {
    await startCheck(await openSettings());

    await pressButton('Sign out');

    expect(screen.getByText('End your check first')).toBeOnTheScreen();
    expect(screen.queryByText('Sign out?')).toBeNull();
  });

  it('disables account deletion while a check is running', async () => {
    await startCheck(await openSettings());

    await pressButton('Delete account');

    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  it('returns to Welcome after account deletion', async () => {
    const { services } = await openSettings();
    services.functions.handlers.deleteAccount = () => ({});
    await pressButton('Delete account');
    await fillField('Password', 'a long password');
    await pressButton('Delete account');

    await pressButton('Delete for good');

    expect(screen.getByText(TAGLINE)).toBeOnTheScreen();
  });
});

describe('the privacy policy', () => {
  const POLICY_URL = 'https://pages.example.test/privacy/policy';

  it.each(['Create account', 'Sign in'])('opens from %s, with no account', async (name) => {
    const { services } = await renderApp({ isSignedIn: false });
    await pressButton(name);

    await pressButton('Privacy policy');

    expect(services.device.systemLinks.openedTargets).toEqual([POLICY_URL]);
  });

  it('opens from the Privacy screen', async () => {
    const { services } = await renderApp();
    await openScreen('Privacy');

    await pressButton(/^Privacy policy/);

    expect(services.device.systemLinks.openedTargets).toEqual([POLICY_URL]);
  });
});
