import { FirebaseError } from 'firebase/app';
import { type Functions, httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import { RefusalError, refusalReasonSchema } from '@domain/refusal';
import {
  type CallableInput,
  type CallableName,
  type CallableResponse,
  getCallableContract,
} from '@domain/schemas/callables';
import { SECOND_MS } from '@domain/time';

import { ConnectionError } from '@/utils/connection-error';

export interface FunctionsClient {
  /** Rejects with a RefusalError when the server refuses, and with a ConnectionError otherwise. */
  call<Name extends CallableName>(
    name: Name,
    request: CallableInput<Name>,
    timeoutMs?: number,
  ): Promise<CallableResponse<Name>>;
}

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

const refusedCallSchema = z.object({ details: z.object({ reason: refusalReasonSchema }) });

/** `unauthenticated` is a ConnectionError too, because a failed token refresh is reported that way. */
function convertCallError(name: CallableName, error: unknown): Error {
  const refusal = refusedCallSchema.safeParse(error);
  if (error instanceof FirebaseError && refusal.success) {
    return new RefusalError(refusal.data.details.reason, error.message);
  }
  return new ConnectionError(`${name} got no answer from the server`, { cause: error });
}

export function createFunctionsClient(functions: Functions): FunctionsClient {
  return {
    async call(name, request, timeoutMs = DEFAULT_TIMEOUT_MS) {
      const invokeFunction = httpsCallable(functions, name, { timeout: timeoutMs });
      // The SDK's own timeout starts only after it has fetched the ID token.
      const result = await pTimeout(invokeFunction(request), { milliseconds: timeoutMs }).catch(
        (error: unknown) => {
          throw convertCallError(name, error);
        },
      );
      return getCallableContract(name).response.parse(result.data);
    },
  };
}
