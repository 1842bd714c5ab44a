import type { RefusalReason } from '@domain/refusal';

/** Returns what a refused call's error matches. */
export function buildRefusal(reason: RefusalReason) {
  return { details: { reason } };
}
