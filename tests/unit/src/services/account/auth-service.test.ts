import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { createAuthService } from '@/services/account/auth-service';

jest.mock('firebase/auth', () => ({
  createUserWithEmailAndPassword: jest.fn(),
  EmailAuthProvider: { credential: jest.fn() },
  onIdTokenChanged: jest.fn(),
  reauthenticateWithCredential: jest.fn(),
  sendPasswordResetEmail: jest.fn(),
  signInWithEmailAndPassword: jest.fn(),
}));

const AUTH_USER = {
  uid: 'walker',
  email: 'Alex@Example.test',
  getIdTokenResult: async () => ({ claims: { email_verified: true, role: 'editor' } }),
};
const service = createAuthService({ currentUser: null });

afterEach(() => {
  jest.resetAllMocks();
  jest.useRealTimers();
});

it('reads the account from the ID token', async () => {
  signInWithEmailAndPassword.mockResolvedValue({ user: AUTH_USER });

  expect(await service.signIn('alex@example.test', 'password')).toEqual({
    id: 'walker',
    email: 'alex@example.test',
    isEmailVerified: true,
    hasEditorClaim: true,
  });
});

it.each([
  ['auth/invalid-credential', { failure: 'wrong_credentials' }],
  ['auth/too-many-requests', { failure: 'too_many_attempts' }],
  ['auth/user-disabled', { failure: 'account_disabled' }],
  ['auth/network-request-failed', { name: 'ConnectionError' }],
])('converts %s to %j', async (code, expected) => {
  signInWithEmailAndPassword.mockRejectedValue(new FirebaseError(code, code));

  await expect(service.signIn('alex@example.test', 'password')).rejects.toMatchObject(expected);
});

it('rejects a sign-in that gets no response in 15 s', async () => {
  jest.useFakeTimers();
  signInWithEmailAndPassword.mockReturnValue(new Promise(() => undefined));

  const result = service.signIn('alex@example.test', 'password').catch((error) => error.name);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe('ConnectionError');
});

it('signs in when an earlier attempt already created the account', async () => {
  signInWithEmailAndPassword.mockResolvedValue({ user: AUTH_USER });

  const account = await createAuthService({ currentUser: AUTH_USER }).createAccount(
    'alex@example.test',
    'password',
  );

  expect(account.id).toBe('walker');
  expect(createUserWithEmailAndPassword).not.toHaveBeenCalled();
});

it('reports only the password as wrong when reauthentication is refused', async () => {
  reauthenticateWithCredential.mockRejectedValue(new FirebaseError('auth/invalid-credential', ''));
  const auth = { currentUser: AUTH_USER, authStateReady: async () => {} };

  const result = createAuthService(auth).reauthenticate('wrong');

  await expect(result).rejects.toMatchObject({ failure: 'wrong_password' });
});

it('does not reveal that a password reset named an unknown address', async () => {
  sendPasswordResetEmail.mockRejectedValue(new FirebaseError('auth/user-not-found', ''));

  await expect(service.sendPasswordResetEmail('nobody@example.test')).resolves.toBeUndefined();
});

it('does not report a user whose ID token arrives after another user has signed in', async () => {
  jest.useFakeTimers();
  const auth = { currentUser: AUTH_USER };
  const listener = jest.fn();
  createAuthService(auth).subscribe(listener);
  const [, notifyListener] = onIdTokenChanged.mock.lastCall;

  notifyListener(auth.currentUser);
  auth.currentUser = { ...AUTH_USER, uid: 'next-user' };
  notifyListener(auth.currentUser);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toMatchObject([[{ id: 'next-user' }]]);
});
