import { DEFAULT_CHECK_MINUTES } from '@domain/schemas/check';
import { VOICE_PHRASES } from '@domain/schemas/user';

import type { StoredUser } from '@/services/account/auth-service';
import type { Services } from '@/services/create-services';
import {
  createSessionCache,
  loadOrEraseSession,
  type Session,
} from '@/storage/account/session-cache';
import { removePersonalData } from '@/storage/stored-value';
import { logFailure } from '@/utils/log-failure';

/** The profile has default values until its subscription reaches the server. */
function buildRecoveredSession({ id, email }: StoredUser, now: number): Session {
  return {
    user: {
      id,
      email,
      displayName: email.slice(0, email.indexOf('@')),
      phone: null,
      pushHandle: null,
      role: 'walker',
      voiceEnabled: false,
      voicePhrase: VOICE_PHRASES[0],
      defaultCheckMinutes: DEFAULT_CHECK_MINUTES,
      createdAt: now,
    },
    isEmailVerified: false,
    hasEditorClaim: false,
    expiredAt: null,
    isAccountDeleted: false,
  };
}

/** Loads the stored session. A corrupt one is rebuilt from Auth's user, as a check may be running. */
export async function restoreSession({ auth, device }: Services): Promise<Session | null> {
  const { clock, storage } = device;
  const session = await loadOrEraseSession(storage, clock.now());
  if (session || !(await createSessionCache(storage).exists())) return session;
  const user = await auth.getStoredUser();
  if (user) return buildRecoveredSession(user, clock.now());
  await removePersonalData(storage).catch(logFailure('eraseCorruptSession'));
  return null;
}
