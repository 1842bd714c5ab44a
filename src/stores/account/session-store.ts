import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';

import { AuthError, rethrowPasswordError } from '@domain/auth-error';
import { RefusalError } from '@domain/refusal';
import type { User } from '@domain/schemas/user';
import { SECOND_MS } from '@domain/time';

import type { Account } from '@/services/account/auth-service';
import type { Services } from '@/services/create-services';
import { createSessionCache, type Session } from '@/storage/account/session-cache';
import { loadOrCreateDeviceId } from '@/storage/location/device-id';
import { createStoredSos } from '@/storage/sos/sos-storage';
import { removePersonalData } from '@/storage/stored-value';
import { logFailure, reportFailure } from '@/utils/log-failure';

import { restoreSession } from './restore-session';
import { runWhileAuthenticated } from './session-scope';
import type { ProfileInput, SessionState, SessionStatus, SessionStore } from './session-state';
import { createSignOutCompleter } from './sign-out';

const DELETION_TIMEOUT_MS = 60 * SECOND_MS;
const SIGN_OUT_TIMEOUT_MS = 3 * SECOND_MS;

function getAuthenticatedFields({ isEmailVerified, hasEditorClaim }: Account) {
  return { isEmailVerified, hasEditorClaim, expiredAt: null, isAccountDeleted: false };
}

function getStatus(session: Session | null): SessionStatus {
  if (!session) return 'signed_out';
  if (session.expiredAt === null) return 'authenticated';
  return session.isAccountDeleted ? 'deleted' : 'expired';
}

export function createSessionStore(services: Services): SessionStore {
  const { auth, device, functions, users } = services;
  const cache = createSessionCache(device.storage);
  const signInMutex = new Mutex();
  const settingsMutex = new Mutex();
  let deletionState: 'idle' | 'requested' | 'profile_deleted' = 'idle';

  const store = createStore<SessionState>(() => ({
    status: 'restoring',
    deviceId: null,
    session: null,
    waitForRestore: () => restoration,
    createAccount: (email, password, profile) =>
      signInMutex.runExclusive(async () =>
        createProfile(await auth.createAccount(email, password), profile),
      ),
    signIn: (email, password) =>
      signInMutex.runExclusive(async () => openSession(await auth.signIn(email, password))),
    completeSignUp: (profile) =>
      signInMutex.runExclusive(async () => createProfile(await auth.refreshAccount(), profile)),
    async signInAgain(password): Promise<void> {
      const user = store.getState().session?.user;
      if (!user) return;
      const account = await auth.signIn(user.email, password).catch(rethrowPasswordError);
      if (account.id === user.id) return handleAccountChange(account);
      await auth.signOut();
      throw new AuthError('account_replaced');
    },
    async signOut() {
      const { session, status } = store.getState();
      if (!session) return;
      // Ending the session first stops the pings, so none follows the deletion.
      await closeSession();
      if (status !== 'authenticated') return auth.signOut();
      // After the timeout, the clean-up continues in the background.
      await pTimeout(completeSignOut(session.user.id), {
        milliseconds: SIGN_OUT_TIMEOUT_MS,
        message: false,
      });
    },
    async deleteAccount(password) {
      // A call whose response was lost may have deleted the sign-in, which then accepts no password.
      if (deletionState !== 'profile_deleted') {
        await auth.reauthenticate(password);
        deletionState = 'requested';
      }
      await functions.call('deleteAccount', {}, DELETION_TIMEOUT_MS).catch((error: unknown) => {
        if (error instanceof RefusalError) deletionState = 'idle';
        throw error;
      });
      await closeDeletedSession();
    },
    async updateSettings(settings) {
      const { session } = store.getState();
      if (!session) return;
      updateSession({
        user: { ...session.user, ...settings },
        pendingSettings: { ...session.pendingSettings, ...settings },
      });
      sendPendingSettings();
    },
    async updateProfile(changes) {
      const user = store.getState().session?.user;
      if (!user) return;
      await users.updateSettings(user.id, changes);
      // The contacts store repeats this call until the links are current.
      functions.call('syncContactLinks', {}).catch(logFailure('syncContactLinks'));
    },
  }));

  const completeSignOut = createSignOutCompleter(services, store, signInMutex);

  function saveSession(session: Session) {
    store.setState({ session, status: getStatus(session) });
    cache.save(session).catch(reportFailure('storeSession'));
  }

  function updateSession(changes: Partial<Session>) {
    const { session } = store.getState();
    if (session) saveSession({ ...session, ...changes });
  }

  function sendPendingSettings() {
    settingsMutex
      .runExclusive(async () => {
        const { session } = store.getState();
        if (!session?.pendingSettings) return;
        await users.updateSettings(session.user.id, session.pendingSettings);
        if (store.getState().session?.pendingSettings === session.pendingSettings)
          updateSession({ pendingSettings: undefined });
      })
      .catch(reportFailure('sendSettings'));
  }

  async function createProfile(account: Account, profile: ProfileInput) {
    // Sent first, because the profile may be created and the response lost.
    auth.sendVerificationEmail().catch(logFailure('sendVerificationEmail'));
    await functions.call('createProfile', profile);
    await openSession(account);
  }

  async function openSession(account: Account) {
    const user = await users.getUser(account.id);
    if (!user) throw new AuthError('profile_missing');
    saveSession({ user, ...getAuthenticatedFields(account) });
  }

  async function closeSession() {
    deletionState = 'idle';
    store.setState({ session: null, status: 'signed_out' });
    await removePersonalData(device.storage);
  }

  async function closeDeletedSession() {
    await Promise.all([closeSession(), auth.signOut()]);
  }

  async function handleRemoteDeletion() {
    if (!(await createStoredSos(device.storage).load())) return closeDeletedSession();
    // The session only expires, so that an unsent SOS keeps its text and call buttons.
    updateSession({ expiredAt: device.clock.now(), isAccountDeleted: true });
    await auth.signOut();
  }

  /**
   * Without a profile the server refuses an SOS, so the app must not continue to appear signed in.
   */
  function handleProfileChange(user: User | null) {
    if (user) {
      updateSession({ user: { ...user, ...store.getState().session?.pendingSettings } });
      // A snapshot also follows each reconnection.
      sendPendingSettings();
    } else if (deletionState !== 'idle') deletionState = 'profile_deleted';
    else handleRemoteDeletion().catch(logFailure('closeSession'));
  }

  function handleAccountChange(account: Account | null) {
    const { session } = store.getState();
    if (!session) return;
    if (account?.id === session.user.id) {
      updateSession(getAuthenticatedFields(account));
    } else if (deletionState === 'profile_deleted') {
      closeSession().catch(logFailure('closeSession'));
    } else {
      updateSession({ expiredAt: session.expiredAt ?? device.clock.now() });
      // Otherwise a request for this session's user would be sent as `account`.
      if (account) auth.signOut().catch(logFailure('signOutOtherAccount'));
    }
  }

  const restoration: Promise<void> = Promise.all([
    restoreSession(services),
    loadOrCreateDeviceId(device.storage, device.createId),
  ]).then(([session, deviceId]) => {
    store.setState({ deviceId, session, status: getStatus(session) });
    auth.subscribe(handleAccountChange);
    // The app may have been closed during an offline sign-out.
    if (!session) void auth.getStoredUser().then((user) => user && completeSignOut(user.id));
  });

  runWhileAuthenticated(store, (userId) =>
    users.subscribeToUser(userId, { onValue: handleProfileChange }),
  );

  return store;
}
