/**
 * The result of one attempt to send a push or an e-mail. `dropped`: it was no longer needed, so
 * nothing was sent. `timed_out`: the channel may still accept it.
 */
export type SendOutcome = 'sent' | 'dropped' | 'rejected' | 'timed_out';
