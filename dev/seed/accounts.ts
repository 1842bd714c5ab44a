import { z } from 'zod';

import { getCallablePath } from '@domain/callable-paths';
import {
  type CallableInput,
  type CallableName,
  type CallableResponse,
  getCallableContract,
} from '@domain/schemas/callables';
import { DEFAULT_CHECK_MINUTES } from '@domain/schemas/check';
import { COLLECTIONS } from '@domain/schemas/collections';
import { type User, userSchema, VOICE_PHRASES } from '@domain/schemas/user';

import { encodeDocument } from '../../functions/common/documents';
import { getAdminClients } from '../admin-clients';
import { callFunction } from '../call-function';
import { getFunctionsUrl, getServerUrl, type StackAddress } from '../stack-address';
import { TEST_PASSWORD } from './logins';

export type AccountFields = Pick<User, 'displayName' | 'email'> &
  Partial<User> & { isEmailVerified?: boolean };

const signInResponseSchema = z.object({ idToken: z.string() });
const callResponseSchema = z.object({ result: z.unknown() });

/** Creates an Auth account with TEST_PASSWORD, and its profile. */
export async function createAccount(
  address: StackAddress,
  { isEmailVerified = true, ...fields }: AccountFields,
): Promise<User> {
  const { auth, firestore } = getAdminClients(address);
  const { uid } = await auth.createUser({
    email: fields.email,
    emailVerified: isEmailVerified,
    password: TEST_PASSWORD,
  });
  const user: User = {
    phone: null,
    role: 'walker',
    pushHandle: null,
    voiceEnabled: false,
    voicePhrase: VOICE_PHRASES[0],
    defaultCheckMinutes: DEFAULT_CHECK_MINUTES,
    createdAt: Date.now(),
    ...fields,
    id: uid,
  };
  if (user.role === 'editor') await auth.setCustomUserClaims(uid, { role: 'editor' });
  await firestore.collection(COLLECTIONS.users).doc(uid).set(encodeDocument(userSchema, user));
  return user;
}

async function fetchIdToken(address: StackAddress, email: string): Promise<string> {
  const apiUrl = `${getServerUrl(address, 'auth')}/identitytoolkit.googleapis.com/v1`;
  const response = await fetch(`${apiUrl}/accounts:signInWithPassword?key=demo-key`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: TEST_PASSWORD, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`Sign-in as ${email} failed: ${await response.text()}`);
  return signInResponseSchema.parse(await response.json()).idToken;
}

/** Returns a function that calls the real callables as an account made by `createAccount`. */
export function createCaller(address: StackAddress, sandboxId: string) {
  return async <Name extends CallableName>(
    user: Pick<User, 'email'>,
    name: Name,
    request: CallableInput<Name>,
  ): Promise<CallableResponse<Name>> => {
    const url = getFunctionsUrl(address, sandboxId) + getCallablePath(name);
    const body = await callFunction(url, request, await fetchIdToken(address, user.email));
    const { result } = callResponseSchema.parse(JSON.parse(body));
    return getCallableContract(name).response.parse(result);
  };
}
