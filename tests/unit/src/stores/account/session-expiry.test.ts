import { AuthError } from '@domain/auth-error';

import { buildCheck, buildContactLink, buildPosition } from '../../../../support/builders';
import { getReminder, launchWithCheck } from '../../../../support/check-app';
import { advanceTime, type LaunchedApp, relaunchApp } from '../../../../support/launch-app';
import {
  arrangeSosServer,
  emitEvents,
  getSosState,
  launchOffline,
  launchSosApp,
  launchWithActiveSos,
  listSosCalls,
  pressSos,
  reconnect,
  setConnected,
} from '../../../../support/sos-app';

const getSessionState = ({ stores }: LaunchedApp) => stores.session.getState();

async function revokeSignIn({ services }: LaunchedApp) {
  services.auth.emitAccount(null);
  await advanceTime();
}

async function signInAgain(app: LaunchedApp) {
  await getSessionState(app).signInAgain('password');
  await advanceTime();
}

/** Launches with `sos-1` unsent, the sign-in revoked, the connection back and no call recorded. */
async function launchWithRevokedUnsentSos() {
  const app = await launchOffline();
  await pressSos(app, 6_000);
  await revokeSignIn(app);
  await reconnect(app);
  return app;
}

describe('a revoked sign-in', () => {
  it('keeps the session as expired', async () => {
    const app = await launchSosApp();

    await revokeSignIn(app);

    expect(getSessionState(app)).toMatchObject({
      status: 'expired',
      session: { user: { id: 'walker' } },
    });
  });

  it('notifies the walker in the background', async () => {
    const app = await launchSosApp();
    app.device.appLifecycle.setForeground(false);

    await revokeSignIn(app);

    expect([...app.device.notifier.notifications.values()]).toMatchObject([
      { title: 'You’ve been signed out', isSilent: false },
    ]);
  });

  it('notifies silently during an SOS', async () => {
    const app = await launchWithActiveSos();
    app.device.appLifecycle.setForeground(false);

    await revokeSignIn(app);

    expect(app.device.notifier.notifications.get('session-expired')?.isSilent).toBe(true);
  });

  it('stops the pings', async () => {
    const app = await launchSosApp({ contacts: [buildContactLink({ canWatch: true })] });
    await revokeSignIn(app);

    await app.device.location.emitPosition(buildPosition());

    expect(app.services.locations.pings).toEqual([]);
  });

  it('ends every subscription', async () => {
    const app = await launchWithActiveSos();
    const { checks, contacts, sos, users } = app.services;

    await revokeSignIn(app);

    const subscriptions = [
      checks.recentChecks,
      contacts.contacts,
      sos.events,
      sos.deliveries,
      users.user,
    ];
    expect(subscriptions.map(({ observerCount }) => observerCount)).toEqual([0, 0, 0, 0, 0]);
  });

  it('does not stop the walker signing out', async () => {
    const app = await launchSosApp();
    await revokeSignIn(app);

    await getSessionState(app).signOut();

    expect(getSessionState(app)).toMatchObject({ status: 'signed_out', session: null });
  });
});

describe('an SOS with a revoked sign-in', () => {
  it('is shown as not sent, and is not attempted', async () => {
    const app = await launchWithRevokedUnsentSos();

    await advanceTime(10_000);

    expect(getSosState(app).phase).toBe('refused');
    expect(listSosCalls(app)).toEqual([]);
  });

  it('opens the composer with no countdown', async () => {
    const app = await launchSosApp();
    await revokeSignIn(app);

    await pressSos(app);

    expect(app.device.messaging.composedTexts).toHaveLength(1);
  });

  it('is sent when the walker signs in again', async () => {
    const app = await launchWithRevokedUnsentSos();

    await signInAgain(app);

    expect(getSosState(app)).toMatchObject({ phase: 'active', sos: { sosId: 'sos-1' } });
  });

  it('persists across a relaunch', async () => {
    const firstLaunch = await launchWithRevokedUnsentSos();
    const app = await relaunchApp(firstLaunch, { arrange: arrangeSosServer });

    await signInAgain(app);

    expect(listSosCalls(app)).toEqual(['activateSos sos-1']);
  });

  it('may have been sent when the server already had the press', async () => {
    const app = await launchSosApp();
    await pressSos(app, 1_000);

    await revokeSignIn(app);

    expect(getSosState(app).phase).toBe('unconfirmed');
  });

  it('opens the composer when it may have been sent', async () => {
    const app = await launchSosApp();
    await pressSos(app, 1_000);

    await revokeSignIn(app);

    expect(app.device.messaging.composedTexts).toHaveLength(1);
  });

  it('is not sent as a new account that has the same e-mail address', async () => {
    const app = await launchWithRevokedUnsentSos();
    app.services.auth.account.id = 'other';

    await expect(signInAgain(app)).rejects.toEqual(new AuthError('account_replaced'));
    await advanceTime(10_000);

    expect(listSosCalls(app)).toEqual([]);
    expect(getSosState(app).phase).toBe('refused');
  });

  it('follows the server again after the sign-in', async () => {
    const app = await launchWithActiveSos();
    await revokeSignIn(app);
    await signInAgain(app);

    await emitEvents(app, { id: 'sos-1', state: 'resolved' });

    expect(getSosState(app).phase).toBe('resolved');
  });
});

it('keeps an unsent SOS on the screen when the account was deleted on another phone', async () => {
  const app = await launchOffline();
  await pressSos(app, 6_000);

  app.services.users.user.emit(null);
  await advanceTime();

  expect(getSosState(app).phase).toBe('refused');
});

describe('the reminder of a running check', () => {
  it('asks for a sign-in once the sign-in is revoked', async () => {
    const app = await launchWithCheck();

    await revokeSignIn(app);

    expect(getReminder(app)?.body).toBe('Sign in and answer before 22:30, or an SOS starts.');
  });

  it('is removed when the account is deleted during an SOS', async () => {
    const app = await launchWithActiveSos();
    app.services.checks.recentChecks.emit([buildCheck()]);

    app.services.users.user.emit(null);
    await advanceTime();

    expect(getReminder(app)).toBeUndefined();
  });

  it('omits the sign-in request after the sign-in', async () => {
    const app = await launchWithCheck();
    await revokeSignIn(app);

    await signInAgain(app);

    expect(getReminder(app)?.body).toBe('Open Waylight and answer before 22:30, or an SOS starts.');
  });
});

describe('a check command with a revoked sign-in', () => {
  async function launchWithRevokedCommand() {
    const app = await launchSosApp();
    app.services.checks.recentChecks.emit([buildCheck()]);
    app.services.functions.handlers.confirmCheck = () => ({
      check: buildCheck({ state: 'confirmed' }),
    });
    setConnected(app.services, false);
    app.stores.check.getState().submitCommand('confirm');
    await revokeSignIn(app);
    await reconnect(app);
    return app;
  }

  it('is shown as unsent, with the check still running', async () => {
    const app = await launchWithRevokedCommand();

    await advanceTime(1_000);

    expect(app.stores.check.getState()).toMatchObject({
      runningCheck: { id: 'check-1' },
      isCommandUnsent: true,
    });
  });

  it('has a reminder that asks for a sign-in', async () => {
    const app = await launchWithRevokedCommand();

    expect(getReminder(app)?.body).toBe('Sign in before 22:30, or an SOS starts.');
  });

  it('is sent when the walker signs in again', async () => {
    const app = await launchWithRevokedCommand();

    await signInAgain(app);

    expect(app.stores.check.getState().outcome).toBe('confirmed');
  });
});
