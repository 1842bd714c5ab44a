import { AuthError } from '@domain/auth-error';
import { RefusalError } from '@domain/refusal';

import { ConnectionError } from '@/utils/connection-error';

import { buildUser } from '../../../../support/builders';
import { advanceTime, launchApp, relaunchApp } from '../../../../support/launch-app';

const getState = (app) => app.stores.session.getState();
const listPersonalKeys = (app) =>
  [...app.device.storage.items.keys()].filter((key) => key.includes('.personal.'));

async function launchWithoutProfile() {
  const app = await launchApp({ isSignedIn: false });
  app.services.users.user.emit(null);
  app.services.functions.handlers.createProfile = (profile) => {
    app.services.users.user.emit(buildUser(profile));
    return {};
  };
  return app;
}

describe('launch', () => {
  it('restores the session before Auth has responded', async () => {
    const app = await launchApp();

    expect(getState(app)).toMatchObject({
      status: 'authenticated',
      session: { user: { id: 'walker' } },
    });
  });

  it('ends the session when the account was deleted on another phone', async () => {
    const app = await launchApp();

    app.services.users.user.emit(null);
    await advanceTime();

    expect(getState(app).session).toBeNull();
  });
});

describe('sign-up and sign-in', () => {
  it('creates the profile and sends a verification e-mail', async () => {
    const app = await launchWithoutProfile();

    await getState(app).createAccount('sam@example.test', 'password', {
      displayName: 'Sam',
      phone: null,
    });

    expect(getState(app).session.user.displayName).toBe('Sam');
    expect(app.services.auth.verificationEmailCount).toBe(1);
  });

  it('does not create a profile at a sign-in after an interrupted sign-up', async () => {
    const app = await launchWithoutProfile();

    const signIn = getState(app).signIn('sam@example.test', 'password');

    await expect(signIn).rejects.toMatchObject({ failure: 'profile_missing' });
  });

  it('completes an interrupted sign-up with the entered name', async () => {
    const app = await launchWithoutProfile();

    await getState(app).completeSignUp({ displayName: 'Sam', phone: null });

    expect(getState(app).session.user.displayName).toBe('Sam');
  });

  it('sends the verification e-mail when createProfile receives no response', async () => {
    const app = await launchWithoutProfile();
    app.services.functions.handlers.createProfile = () =>
      Promise.reject(new ConnectionError('offline'));

    await getState(app)
      .createAccount('sam@example.test', 'password', { displayName: 'Sam', phone: null })
      .catch(() => undefined);

    expect(app.services.auth.verificationEmailCount).toBe(1);
  });

  it('stays signed out when the profile cannot be read', async () => {
    const app = await launchApp({ isSignedIn: false });
    app.services.users.error = new ConnectionError('offline');

    await expect(getState(app).signIn('alex@example.test', 'password')).rejects.toThrow(
      ConnectionError,
    );

    expect(getState(app).session).toBeNull();
  });

  it('keeps a sign-in across a relaunch', async () => {
    const app = await launchApp({ isSignedIn: false });
    await getState(app).signIn('alex@example.test', 'password');

    const relaunchedApp = await relaunchApp(app, { isSignedIn: false });

    expect(getState(relaunchedApp).session.user.id).toBe('walker');
  });
});

describe('sign-out', () => {
  it('removes the personal data from the phone', async () => {
    const app = await launchApp({ contacts: [] });

    await getState(app).signOut();
    await advanceTime();

    expect(listPersonalKeys(app)).toEqual([]);
  });

  it('clears the push handle, so that alerts go by e-mail', async () => {
    const app = await launchApp();
    await getState(app).updateSettings({ pushHandle: 'handle-1' });

    await getState(app).signOut();

    expect(app.services.users.user.value.pushHandle).toBeNull();
  });

  it('resolves after 3 s when the clean-up gets no response', async () => {
    const app = await launchApp();
    jest
      .spyOn(app.services.locations, 'deleteLiveLocation')
      .mockReturnValue(new Promise(() => undefined));
    const onSignedOut = jest.fn();

    void getState(app).signOut().then(onSignedOut);
    await advanceTime(3_000);

    expect(onSignedOut).toHaveBeenCalledTimes(1);
  });
});

describe('account deletion', () => {
  it('ends the session and removes the personal data', async () => {
    const app = await launchApp();
    app.services.functions.handlers.deleteAccount = () => ({});

    await getState(app).deleteAccount('password');

    expect(getState(app).session).toBeNull();
    expect(listPersonalKeys(app)).toEqual([]);
  });

  it('does not call the server after a wrong password', async () => {
    const app = await launchApp();
    app.services.auth.error = new AuthError('wrong_credentials');

    await expect(getState(app).deleteAccount('wrong')).rejects.toThrow(AuthError);

    expect(app.services.functions.getRequests('deleteAccount')).toEqual([]);
  });

  it('keeps the session when the server refuses', async () => {
    const app = await launchApp();
    app.services.functions.handlers.deleteAccount = () =>
      Promise.reject(new RefusalError('last_editor', 'only editor'));

    await expect(getState(app).deleteAccount('password')).rejects.toThrow(RefusalError);

    expect(getState(app).session).not.toBeNull();
  });

  it('finishes on a retry when the first call deleted the sign-in and lost its response', async () => {
    const app = await launchApp();
    await expect(getState(app).deleteAccount('password')).rejects.toThrow(ConnectionError);
    app.services.users.user.emit(null);
    app.services.auth.error = new AuthError('wrong_credentials');
    app.services.functions.handlers.deleteAccount = () => ({});

    await getState(app).deleteAccount('password');

    expect(getState(app).session).toBeNull();
  });
});

describe('account synchronisation', () => {
  it('refreshes the ID token when the role changes', async () => {
    const app = await launchApp();
    app.services.auth.account.hasEditorClaim = true;

    app.services.users.user.emit(buildUser({ role: 'editor' }));
    await advanceTime();

    expect(getState(app).session.hasEditorClaim).toBe(true);
  });

  it('detects a verified e-mail when the app returns to the foreground', async () => {
    const app = await launchApp();
    app.services.auth.emitAccount({ ...app.services.auth.account, isEmailVerified: false });

    app.stores.deviceStatus.setState({ isForeground: false });
    app.stores.deviceStatus.setState({ isForeground: true });
    await advanceTime();

    expect(getState(app).session.isEmailVerified).toBe(true);
  });
});
