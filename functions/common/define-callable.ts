import { posix } from 'node:path';

import type { DecodedIdToken } from 'firebase-admin/auth';
import {
  type CallableRequest as FirebaseRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

import { type CallableGroup, isCallableInGroup } from '@domain/callable-paths';
import { RefusalError, type RefusalReason } from '@domain/refusal';
import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  getCallableContract,
} from '@domain/schemas/callables';
import type { User } from '@domain/schemas/user';

import type { FunctionDependencies } from '../dependencies';
import { logCrash } from './crash-log';
import { FUNCTION_OPTIONS } from './function-options';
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

export type CallableHandlers = { [Name in CallableName]: CallableHandler<Name, DecodedIdToken> };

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

async function runCallable<Name extends CallableName>(
  dependencies: FunctionDependencies,
  handlers: CallableHandlers,
  name: Name,
  { auth, data }: FirebaseRequest<unknown>,
): Promise<CallableResponse<Name>> {
  if (!auth) throw new HttpsError('unauthenticated', `${name} requires an ID token`);
  try {
    return await handlers[name](dependencies, auth.token, parseRequest(name, data));
  } catch (error) {
    if (!(error instanceof RefusalError)) {
      logCrash(name, error);
      // The platform would log any other error with its message.
      throw new HttpsError('internal', `${name} failed`);
    }
    const status = STATUS_BY_REASON[error.reason] ?? 'failed-precondition';
    throw new HttpsError(status, error.message, { reason: error.reason });
  }
}

/**
 * Defines the function that serves the callables of `group`, each at its name. It refuses any other
 * callable, so that no client can put route planning on the instances that serve an SOS.
 */
export function defineCallableGroup(
  dependencies: FunctionDependencies,
  group: CallableGroup,
  handlers: CallableHandlers,
) {
  return onCall(FUNCTION_OPTIONS[group], async (request: FirebaseRequest<unknown>) => {
    const name = posix.basename(request.rawRequest.path);
    if (!isCallableInGroup(name, group))
      throw new HttpsError('unimplemented', `${group} serves no callable at this path`);
    return runCallable(dependencies, handlers, name, request);
  });
}

/**
 * Refuses a caller who has no `users` document, because the ID token of a deleted account stays
 * valid for up to an hour.
 */
export function requireProfile<Request, Response>(
  handleRequest: (
    dependencies: FunctionDependencies,
    caller: Caller,
    request: Request,
  ) => Promise<Response>,
) {
  return async (dependencies: FunctionDependencies, token: DecodedIdToken, request: Request) => {
    const user = await readUser(dependencies.firestore, token.uid);
    if (!user) throw new RefusalError('profile_missing', `users/${token.uid} does not exist`);
    return handleRequest(dependencies, { user, token }, request);
  };
}
