import { screen } from '@testing-library/react-native';

import { buildCheck } from '../../../support/builders';
import type { LaunchedApp } from '../../../support/launch-app';
import { renderApp, updateApp } from '../../../support/render-app';
import { fillField, pressButton } from '../../../support/screen-actions';
import { getSosState, setConnected, SOS_LAUNCH_OPTIONS } from '../../../support/sos-app';

const revokeSignIn = ({ services }: LaunchedApp) =>
  updateApp(() => services.auth.emitAccount(null));

async function submitPassword() {
  await fillField('Password', 'a new password');
  await pressButton('Sign in');
}

async function renderRevokedUnsentSos() {
  const app = await renderApp(SOS_LAUNCH_OPTIONS);
  await updateApp(() => setConnected(app.services, false));
  await updateApp(() => getSosState(app).press('button'), 6_000);
  await revokeSignIn(app);
  await updateApp(() => setConnected(app.services, true));
  return app;
}

describe('a revoked sign-in', () => {
  it('covers the map with the reason and the SOS button', async () => {
    await revokeSignIn(await renderApp(SOS_LAUNCH_OPTIONS));

    expect(screen.getByText('You’ve been signed out')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
  });

  it('returns to the map after the password', async () => {
    await revokeSignIn(await renderApp(SOS_LAUNCH_OPTIONS));

    await submitPassword();

    expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  it('stops showing an alert as being sent', async () => {
    const app = await renderApp(SOS_LAUNCH_OPTIONS);
    await updateApp(() => getSosState(app).press('button'), 6_000);
    expect(screen.getByText(/^Alerting \d/)).toBeOnTheScreen();

    await revokeSignIn(app);

    expect(screen.getByText('No alert confirmed')).toBeOnTheScreen();
  });

  it('says when a running check starts an SOS', async () => {
    const app = await renderApp(SOS_LAUNCH_OPTIONS);
    await updateApp(() => app.services.checks.recentChecks.emit([buildCheck()]));

    await revokeSignIn(app);

    expect(
      screen.getByText('Sign in and answer before 22:30, or an SOS starts.'),
    ).toBeOnTheScreen();
  });

  it('says that an unsent check command needs a sign-in', async () => {
    const app = await renderApp(SOS_LAUNCH_OPTIONS);
    await updateApp(() => app.services.checks.recentChecks.emit([buildCheck()]));
    await revokeSignIn(app);

    await updateApp(() => app.stores.check.getState().submitCommand('confirm'));

    expect(screen.getAllByText('Sign in to send “I’m OK”')[0]).toBeOnTheScreen();
    expect(screen.queryByText(/retrying/)).toBeNull();
  });

  it('says that an SOS whose press reached the server may have been sent', async () => {
    const app = await renderApp(SOS_LAUNCH_OPTIONS);
    await updateApp(() => getSosState(app).press('button'), 1_000);

    await revokeSignIn(app);

    expect(screen.getByRole('heading', { name: 'May have been sent' })).toBeOnTheScreen();
    expect(screen.queryByText(/Not alerted|No one alerted/)).toBeNull();
  });

  it('leaves an unsent SOS on the screen with its text and call buttons', async () => {
    await renderRevokedUnsentSos();

    expect(screen.getByRole('heading', { name: 'Not sent' })).toBeOnTheScreen();
    expect(screen.getByText('You’ve been signed out')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Text Mum and Priya' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Call \d+$/ })).toBeOnTheScreen();
  });

  it('returns to the SOS, now active, after the password', async () => {
    await renderRevokedUnsentSos();
    await pressButton('Sign in');

    await submitPassword();

    expect(screen.getByRole('heading', { name: 'SOS is active' })).toBeOnTheScreen();
  });
});

describe('an account that was deleted on another phone', () => {
  async function renderDeletedUnsentSos() {
    const app = await renderApp(SOS_LAUNCH_OPTIONS);
    await updateApp(() => setConnected(app.services, false));
    await updateApp(() => getSosState(app).press('button'), 6_000);
    await updateApp(() => app.services.users.user.emit(null));
    return app;
  }

  it('does not offer a sign-in on the SOS screen', async () => {
    await renderDeletedUnsentSos();

    expect(screen.getByText('This account has been deleted')).toBeOnTheScreen();
    expect(screen.queryByText(/sign in/i)).toBeNull();
  });

  it('offers only another account once the SOS screen is left', async () => {
    const app = await renderDeletedUnsentSos();

    await updateApp(() => getSosState(app).resolve());
    await pressButton('Hide this screen');

    expect(screen.getByRole('button', { name: 'Use another account' })).toBeOnTheScreen();
    expect(screen.queryByText(/sign in/i)).toBeNull();
  });
});
