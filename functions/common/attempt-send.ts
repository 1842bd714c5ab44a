import pTimeout, { TimeoutError } from 'p-timeout';

import { SendError, type SendOutcome } from '@domain/sos/send-outcome';
import { SECOND_MS } from '@domain/time';

import { logCrash } from './crash-log';

const SEND_TIMEOUT_MS = 25 * SECOND_MS;

/** Returns the outcome of `sending`, and logs a failure without the server's reply or the address. */
export async function attemptSend(
  messageKind: string,
  sending: Promise<'sent' | 'dropped'>,
  timeoutMs = SEND_TIMEOUT_MS,
): Promise<SendOutcome> {
  try {
    return await pTimeout(sending, { milliseconds: timeoutMs });
  } catch (error) {
    const otherFailure = error instanceof TimeoutError ? 'timed_out' : 'rejected';
    const failure = error instanceof SendError ? error.failure : otherFailure;
    logCrash(`send.${messageKind}.${failure}`, error instanceof SendError ? error.cause : error);
    return failure;
  }
}
