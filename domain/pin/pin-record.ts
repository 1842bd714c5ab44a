import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '../time';

export const PIN_LENGTH = 4;
const FAILURES_BEFORE_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 30 * SECOND_MS;
const MAX_LOCKOUT_MS = 15 * MINUTE_MS;

export type PinKind = 'real' | 'duress';

export const pinRecordSchema = z.object({
  /** The record counts only while this equals `users.pinId`. */
  pinId: z.string(),
  /** Shared by every hash, so that one calculation checks them all in the same time. */
  salt: z.string(),
  pinHash: z.string(),
  duressHash: z.string().nullable(),
  /**
   * What a change made with the duress PIN appears to have set, until that SOS ends. Each acts as the
   * duress PIN, and an empty list shows the PIN as off. The real PIN stays valid.
   */
  decoyHashes: z.array(z.string()).nullable(),
  /** Incorrect attempts since the last accepted PIN. */
  failureCount: z.number().int(),
  /** A flag and no time, because the phone's clock can be changed. A relaunch restarts the lockout. */
  isLockedOut: z.boolean(),
});
export type PinRecord = z.infer<typeof pinRecordSchema>;

export function identifyPin(record: PinRecord, hash: string): PinKind | null {
  if (hash === record.pinHash) return 'real';
  return (record.decoyHashes ?? [record.duressHash]).includes(hash) ? 'duress' : null;
}

/** `kind` is null for an incorrect PIN. */
export function applyPinAttempt(record: PinRecord, kind: PinKind | null): PinRecord {
  if (kind === null) {
    const failureCount = record.failureCount + 1;
    return { ...record, failureCount, isLockedOut: failureCount >= FAILURES_BEFORE_LOCKOUT };
  }
  const decoyHashes = kind === 'real' ? null : record.decoyHashes;
  return { ...record, decoyHashes, failureCount: 0, isLockedOut: false };
}

export function calculateLockoutMs({ failureCount, isLockedOut }: PinRecord): number {
  if (!isLockedOut) return 0;
  return Math.min(FIRST_LOCKOUT_MS * 2 ** (failureCount - FAILURES_BEFORE_LOCKOUT), MAX_LOCKOUT_MS);
}

/** `missing`: the account has a PIN that was not set on this phone, so only the password is accepted. */
export type PinStatus = 'off' | 'on' | 'missing';

export function getPinStatus(pinId: string | null, record: PinRecord | null): PinStatus {
  if (pinId === null) return 'off';
  if (record?.pinId !== pinId) return 'missing';
  return record.decoyHashes?.length === 0 ? 'off' : 'on';
}
