import { ConnectionError } from '@/utils/connection-error';

import { buildContactLink, buildPosition, buildUser } from '../../../../support/builders';
import { advanceTime, launchApp, neverSettle, relaunchApp } from '../../../../support/launch-app';

const STORED_USER = { id: 'walker', email: 'alex@example.test' };
const getState = (app) => app.stores.session.getState();

describe.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['a missing profile', '{"formatVersion":1,"value":{}}'],
  ['an unknown format', '{"formatVersion":9}'],
])('a stored session with %s', (_name, json) => {
  async function relaunchWithCorruptSession(arrange) {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await launchApp({ contacts: [buildContactLink()] });
    app.device.storage.items.set('waylight.personal.session', json);
    return relaunchApp(app, { isSignedIn: false, arrange });
  }

  it("is rebuilt offline from Auth's user, with the rest of the data", async () => {
    const app = await relaunchWithCorruptSession(({ auth, users }) => {
      auth.storedUser = STORED_USER;
      users.subscribeToUser = () => () => undefined;
    });

    expect(getState(app)).toMatchObject({
      status: 'authenticated',
      session: { user: STORED_USER },
    });
    expect(app.stores.contacts.getState().contacts).toHaveLength(1);
  });

  it('gets its profile back from the server', async () => {
    const app = await relaunchWithCorruptSession(
      ({ auth }) => void (auth.storedUser = STORED_USER),
    );

    expect(getState(app).session.user).toEqual(buildUser());
  });

  it('is erased with the other personal data when Auth has no user', async () => {
    const app = await relaunchWithCorruptSession(() => undefined);

    expect(app.device.storage.items.has('waylight.personal.contacts')).toBe(false);
  });

  it('is reported', async () => {
    const app = await relaunchWithCorruptSession(() => undefined);

    expect(app.services.crashReporter.failedOperations).toContain('load.personal.session');
  });
});

describe('an offline sign-out', () => {
  async function signOutOffline() {
    const app = await launchApp({ contacts: [buildContactLink({ canWatch: true })] });
    await app.device.location.emitPosition(buildPosition());
    app.services.locations.isOffline = true;
    const signOutOfAuth = jest.spyOn(app.services.auth, 'signOut');
    await getState(app).signOut();
    return { ...app, signOutOfAuth };
  }

  it('deletes the live location and signs out of Auth when the network returns', async () => {
    const { services, signOutOfAuth } = await signOutOffline();

    services.locations.isOffline = false;
    await advanceTime(5_000);

    expect(services.locations.ownLiveLocation).toBeNull();
    expect(signOutOfAuth).toHaveBeenCalledTimes(1);
  });

  it('is completed at the next launch, which stays signed out', async () => {
    const app = await signOutOffline();

    const relaunchedApp = await relaunchApp(app, {
      isSignedIn: false,
      arrange({ auth, locations }) {
        auth.storedUser = STORED_USER;
        locations.ownLiveLocation = app.services.locations.ownLiveLocation;
      },
    });

    expect(relaunchedApp.services.locations.ownLiveLocation).toBeNull();
    expect(getState(relaunchedApp).status).toBe('signed_out');
  });

  it('does not end a later sign-in', async () => {
    const app = await signOutOffline();

    app.services.locations.isOffline = false;
    await getState(app).signIn('alex@example.test', 'password');
    await advanceTime(10_000);

    expect(getState(app).status).toBe('authenticated');
  });
});

describe.each([
  { voicePhrase: 'help me now' },
  { voiceEnabled: true },
  { defaultCheckMinutes: 90 },
])('the setting %j, changed offline,', (settings) => {
  async function changeSettingOffline() {
    const app = await launchApp();
    app.services.users.error = new ConnectionError('offline');
    await getState(app).updateSettings(settings);
    await advanceTime();
    return app;
  }

  it('takes effect at once', async () => {
    expect(getState(await changeSettingOffline()).session.user).toMatchObject(settings);
  });

  it("persists across a relaunch and overrides the server's older profile", async () => {
    const app = await relaunchApp(await changeSettingOffline(), {
      arrange: ({ users }) => void (users.updateSettings = neverSettle),
    });

    expect(getState(app).session.user).toMatchObject(settings);
  });

  it('reaches the server on reconnection', async () => {
    const { users } = (await changeSettingOffline()).services;

    users.error = null;
    users.user.emit(buildUser());
    await advanceTime();

    expect(users.user.value).toMatchObject(settings);
  });
});

it("accepts another phone's change to a setting that the server has confirmed", async () => {
  const app = await launchApp();
  await getState(app).updateSettings({ voicePhrase: 'help me now' });
  await advanceTime();

  app.services.users.user.emit(buildUser({ voicePhrase: 'purple umbrella' }));

  expect(getState(app).session.user.voicePhrase).toBe('purple umbrella');
});
