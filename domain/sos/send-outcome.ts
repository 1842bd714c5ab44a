/**
 * Why a channel did not confirm a message. `rejected`: a temporary failure, such as a 4xx reply or
 * no connection. `rejected_permanently`: a 5xx reply. `unknown_address`: a 5xx reply that says the
 * mailbox does not exist. `timed_out`: the channel has the message and may still deliver it.
 */
export type SendFailure = 'rejected' | 'rejected_permanently' | 'unknown_address' | 'timed_out';

/** The result of one attempt. `dropped`: the message was no longer needed, so nothing was sent. */
export type SendOutcome = 'sent' | 'dropped' | SendFailure;

/** Each attempt that times out can be a duplicate, so a message gets no more than this. */
export const MAX_TIMED_OUT_COUNT = 3;

export class SendError extends Error {
  override readonly name = 'SendError';

  constructor(
    readonly failure: SendFailure,
    options?: ErrorOptions,
  ) {
    super(`The send failed: ${failure}`, options);
  }
}
