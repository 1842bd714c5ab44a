import { z } from 'zod';

import { userSchema, userSettingsSchema } from '@domain/schemas/user';
import { DAY_MS } from '@domain/time';

import { createCheckCache, createStoredCheckCommands } from '@/storage/check/check-storage';
import {
  createStoredDuressCommands,
  createStoredSos,
  createStoredSosCommands,
} from '@/storage/sos/sos-storage';
import {
  createStoredValue,
  type KeyValueStorage,
  removePersonalData,
} from '@/storage/stored-value';
import { logFailure } from '@/utils/log-failure';

const EXPIRED_SESSION_RETENTION_MS = 7 * DAY_MS;

const sessionSchema = z.object({
  user: userSchema,
  isEmailVerified: z.boolean(),
  hasEditorClaim: z.boolean(),
  /** Changes that `user` includes and the server has not yet confirmed. */
  pendingSettings: userSettingsSchema.partial().optional(),
  // A session stored by release 1.0.0 has neither of these.
  /** The phone time at which Auth first stopped reporting this user. */
  expiredAt: z.number().nullable().default(null),
  /** The account was deleted on another phone, so no sign-in can renew the session. */
  isAccountDeleted: z.boolean().default(false),
});
export type Session = z.infer<typeof sessionSchema>;

export function createSessionCache(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.session', sessionSchema);
}

async function hasUnfinishedWork(storage: KeyValueStorage): Promise<boolean> {
  const [sos, check, ...queues] = await Promise.all([
    createStoredSos(storage).load(),
    createCheckCache(storage).load(),
    createStoredSosCommands(storage).load(),
    createStoredDuressCommands(storage).load(),
    createStoredCheckCommands(storage).load(),
  ]);
  const isCommandQueued = queues.some((commands) => commands !== null);
  return isCommandQueued || sos !== null || check?.state === 'running';
}

/**
 * Loads the cached session, or erases the personal data of one that expired long ago. Auth reports an
 * account that was deleted while the app was closed in the same way as a revoked sign-in.
 */
export async function loadOrEraseSession(
  storage: KeyValueStorage,
  deviceNow: number,
): Promise<Session | null> {
  const session = await createSessionCache(storage).load();
  if (!session || session.expiredAt === null) return session;
  const isWithinRetention = deviceNow - session.expiredAt < EXPIRED_SESSION_RETENTION_MS;
  if (isWithinRetention || (await hasUnfinishedWork(storage))) return session;
  await removePersonalData(storage).catch(logFailure('eraseExpiredSession'));
  return null;
}
