import type { Auth } from 'firebase/auth';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import { getCallablePath } from '@domain/callable-paths';
import { RefusalError, refusalReasonSchema } from '@domain/refusal';
import {
  type CallableInput,
  type CallableName,
  type CallableResponse,
  getCallableContract,
} from '@domain/schemas/callables';
import { SECOND_MS } from '@domain/time';

import { ConnectionError } from '@/utils/connection-error';
import { reportFailure } from '@/utils/log-failure';

export interface FunctionsClient {
  /**
   * Rejects with a RefusalError when the server refuses, and with a ConnectionError otherwise. The
   * request is aborted after `timeoutMs`, or by `signal`.
   */
  call<Name extends CallableName>(
    name: Name,
    request: CallableInput<Name>,
    timeoutMs?: number,
    signal?: AbortSignal,
  ): Promise<CallableResponse<Name>>;
}

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

const resultSchema = z.object({ result: z.unknown() });
const refusalSchema = z.object({
  error: z.object({ message: z.string(), details: z.object({ reason: refusalReasonSchema }) }),
});

/**
 * Uses Firebase's HTTP protocol for callables, because its SDK cannot abort a call, and a stalled call
 * keeps one of the few connections that a phone opens to a host. `onRecovery` is called for the first
 * response after a call that got none.
 */
export function createFunctionsClient(
  auth: Auth,
  functionsUrl: string,
  onRecovery: () => void,
): FunctionsClient {
  let isUnreachable = false;
  let wasTokenRejected = false;

  async function postRequest(name: CallableName, data: unknown, signal: AbortSignal) {
    await auth.authStateReady();
    // After the phone's clock is set back, Auth treats an expired ID token as valid.
    const idToken = await auth.currentUser?.getIdToken(wasTokenRejected);
    const response = await fetch(functionsUrl + getCallablePath(name), {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(idToken && { Authorization: `Bearer ${idToken}` }),
      },
      body: JSON.stringify({ data }),
      signal,
    });
    wasTokenRejected = response.status === 401;
    if (response.status >= 500)
      reportFailure(`${name}.status${response.status}`)(new Error(`${name} failed on the server`));
    const body: unknown = await response.json();
    return { status: response.status, body };
  }

  return {
    async call(name, request, timeoutMs = DEFAULT_TIMEOUT_MS, signal) {
      const aborter = new AbortController();
      const { status, body } = await pTimeout(postRequest(name, request, aborter.signal), {
        milliseconds: timeoutMs,
        signal,
      }).catch((cause: unknown) => {
        aborter.abort();
        isUnreachable = true;
        throw new ConnectionError(`${name} received no valid response`, { cause });
      });
      if (isUnreachable) onRecovery();
      isUnreachable = false;

      if (status === 200)
        return getCallableContract(name).response.parse(resultSchema.parse(body).result);
      const refusal = refusalSchema.safeParse(body).data?.error;
      if (refusal) throw new RefusalError(refusal.details.reason, refusal.message);
      throw new ConnectionError(`${name} failed with status ${status}`);
    },
  };
}
