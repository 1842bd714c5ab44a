import type { DecodedIdToken } from 'firebase-admin/auth';
import {
  type CallableOptions,
  type CallableRequest as FirebaseRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

import { RefusalError, type RefusalReason } from '@domain/refusal';
import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  FUNCTIONS_REGION,
  getCallableContract,
} from '@domain/schemas/callables';
import type { User } from '@domain/schemas/user';

import type { FunctionDependencies } from '../dependencies';
import { logCrash } from './crash-log';
import { readUser } from './references';

export interface Caller {
  user: User;
  token: DecodedIdToken;
}

export type CallableHandler<Name extends CallableName, Identity = Caller> = (
  dependencies: FunctionDependencies,
  identity: Identity,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

const STATUS_BY_REASON: Partial<Record<RefusalReason, HttpsError['code']>> = {
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
  permission_denied: 'permission-denied',
};

function parseRequest<Name extends CallableName>(name: Name, data: unknown): CallableRequest<Name> {
  const result = getCallableContract(name).request.safeParse(data);
  if (!result.success) {
    throw new RefusalError(
      'invalid_request',
      `Invalid ${name} request: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

/** Defines a callable for a signed-in account that may have no `users` document. */
export function defineAccountCallable<Name extends CallableName>(
  dependencies: FunctionDependencies,
  name: Name,
  handleRequest: CallableHandler<Name, DecodedIdToken>,
  options: CallableOptions = {},
) {
  return onCall(
    { region: FUNCTIONS_REGION, ...options },
    async ({ auth, data }: FirebaseRequest<unknown>) => {
      if (!auth) throw new HttpsError('unauthenticated', `${name} requires an ID token`);
      try {
        return await handleRequest(dependencies, auth.token, parseRequest(name, data));
      } catch (error) {
        if (!(error instanceof RefusalError)) {
          logCrash(name, error);
          // The platform would log any other error with its message.
          throw new HttpsError('internal', `${name} failed`);
        }
        const status = STATUS_BY_REASON[error.reason] ?? 'failed-precondition';
        throw new HttpsError(status, error.message, { reason: error.reason });
      }
    },
  );
}

/**
 * Defines a callable that requires the caller's `users` document, because the ID token of a deleted
 * account stays valid for up to an hour.
 */
export function defineCallable<Name extends CallableName>(
  dependencies: FunctionDependencies,
  name: Name,
  handleRequest: CallableHandler<Name>,
  options: CallableOptions = {},
) {
  const handleAccountRequest: CallableHandler<Name, DecodedIdToken> = async (
    { firestore },
    token,
    request,
  ) => {
    const user = await readUser(firestore, token.uid);
    if (!user) throw new RefusalError('profile_missing', `users/${token.uid} does not exist`);
    return handleRequest(dependencies, { user, token }, request);
  };
  return defineAccountCallable(dependencies, name, handleAccountRequest, options);
}
