import type { DecodedIdToken } from 'firebase-admin/auth';

import { RefusalError } from '@domain/refusal';
import { DEFAULT_CHECK_MINUTES } from '@domain/schemas/check';
import { userSchema, VOICE_PHRASES } from '@domain/schemas/user';

import type { CallableHandler } from '../common/define-callable';
import { encodeDocument } from '../common/documents';
import { getUserReference } from '../common/references';
import { runTransaction } from '../common/transaction';

export const createProfile: CallableHandler<'createProfile', DecodedIdToken> = async (
  { auth, firestore, clock },
  token,
  { displayName, phone },
) => {
  // The ID token of a deleted account stays valid for up to an hour, so Auth is asked directly.
  const [account] = (await auth.getUsers([{ uid: token.uid }])).users;
  const email = account?.email?.toLowerCase();
  if (!email)
    throw new RefusalError('account_not_found', `Auth has no e-mail account with uid ${token.uid}`);

  const reference = getUserReference(firestore, token.uid);
  await runTransaction(firestore, async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    transaction.set(
      reference,
      encodeDocument(userSchema, {
        id: token.uid,
        displayName,
        email,
        phone,
        role: 'walker',
        pushHandle: null,
        voiceEnabled: false,
        voicePhrase: VOICE_PHRASES[0],
        defaultCheckMinutes: DEFAULT_CHECK_MINUTES,
        createdAt: clock.now(),
      }),
    );
  });
  return {};
};
