import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@domain/schemas/collections';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';
import { idSchema, timestampSchema } from '@domain/schemas/fields';
import { userSchema } from '@domain/schemas/user';
import { DAY_MS, SECOND_MS } from '@domain/time';

import { encodeDocument, parseDocument } from '../common/documents';
import { getLinkReference, getUserReference } from '../common/references';
import type { Transaction } from '../common/transaction';
import type { FunctionDependencies } from '../dependencies';
import { buildInvitationEmail } from '../emails/invitation-email';
import { attemptWithLease } from '../scheduling/attempt-with-lease';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 4;

/** `outgoingMessages/{contactLinkId}`: the latest invitation of a link. */
const outgoingMessageSchema = z.object({
  userId: idSchema,
  attempts: z.number().int(),
  /** Null once nothing more will be attempted. */
  nextAttemptAt: timestampSchema.nullable(),
  expiresAt: timestampSchema,
});

function getMessageReference(firestore: Firestore, contactLinkId: string) {
  return firestore.collection(COLLECTIONS.outgoingMessages).doc(contactLinkId);
}

/** Queues the invitation of `link`. Call `processOutgoingMessage` with its id after the commit. */
export function queueInvitation(
  { firestore, clock }: FunctionDependencies,
  transaction: Transaction,
  link: ContactLink,
): void {
  transaction.set(
    getMessageReference(firestore, link.id),
    encodeDocument(outgoingMessageSchema, {
      userId: link.ownerId,
      attempts: 0,
      nextAttemptAt: clock.now(),
      expiresAt: clock.now() + DAY_MS,
    }),
  );
}

async function sendInvitation(
  dependencies: FunctionDependencies,
  walkerId: string,
  contactLinkId: string,
): Promise<'sent' | 'dropped'> {
  const { firestore, emailChannel } = dependencies;
  const [walkerSnapshot, linkSnapshot] = await Promise.all([
    getUserReference(firestore, walkerId).get(),
    getLinkReference(firestore, contactLinkId).get(),
  ]);
  const walker = parseDocument(userSchema, walkerSnapshot);
  const link = parseDocument(contactLinkSchema, linkSnapshot);
  if (!walker || link?.status !== 'invited') return 'dropped';
  await emailChannel.send(await buildInvitationEmail(dependencies, walker, link));
  return 'sent';
}

/** Attempts the invitation of the link `id` if it is due, and records the result on the link. */
export async function processOutgoingMessage(
  dependencies: FunctionDependencies,
  id: string,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const reference = getMessageReference(firestore, id);
  await attemptWithLease(dependencies, {
    work: { kind: 'message', id },
    reference,
    schema: outgoingMessageSchema,
    send: (message) => sendInvitation(dependencies, message.userId, id),
    async recordOutcome(transaction, message, outcome) {
      const hasFailed = outcome === 'rejected' || outcome === 'timed_out';
      if (hasFailed && message.attempts < MAX_ATTEMPT_COUNT) {
        const nextAttemptAt = clock.now() + RETRY_INTERVAL_MS;
        transaction.update(reference, { nextAttemptAt: new Date(nextAttemptAt) });
        return nextAttemptAt;
      }
      const link = await transaction.get(getLinkReference(firestore, id));
      const invitationState = outcome === 'sent' ? 'sent' : 'failed';
      if (link.exists) transaction.update(link.ref, { invitationState });
      transaction.update(reference, { nextAttemptAt: null });
      return null;
    },
  });
}
