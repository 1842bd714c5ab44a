import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@domain/schemas/collections';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';
import { idSchema, timestampSchema } from '@domain/schemas/fields';
import { userSchema } from '@domain/schemas/user';
import { MAX_TIMED_OUT_COUNT, type SendOutcome } from '@domain/sos/send-outcome';
import { DAY_MS, MINUTE_MS } from '@domain/time';

import { encodeDocument, parseDocument } from '../common/documents';
import { updateEmailProblem } from '../common/email-problem';
import { getLinkReference, getUserReference } from '../common/references';
import type { Transaction } from '../common/transaction';
import type { FunctionDependencies } from '../dependencies';
import { buildInvitationEmail } from '../emails/invitation-email';
import { attemptWithLease } from '../scheduling/attempt-with-lease';

/** After each temporary failure. They span hours, because greylisting can last that long. */
const RETRY_INTERVALS_MS = [0.5, 0.5, 0.5, 2, 2, 5, 10, 20, 60, 120, 240].map(
  (minutes) => minutes * MINUTE_MS,
);
/** From this attempt on, the walker is shown that the invitation has not gone. */
const FAILED_ATTEMPT_COUNT = 4;

/** `outgoingMessages/{contactLinkId}`: the latest invitation of a link. */
const outgoingMessageSchema = z.object({
  userId: idSchema,
  attempts: z.number().int(),
  timedOutCount: z.number().int().default(0),
  /** Null once nothing more will be attempted. */
  nextAttemptAt: timestampSchema.nullable(),
  expiresAt: timestampSchema,
});
type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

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
      timedOutCount: 0,
      nextAttemptAt: clock.now(),
      expiresAt: clock.now() + DAY_MS,
    }),
  );
}

async function sendInvitation(
  dependencies: FunctionDependencies,
  { userId, expiresAt }: OutgoingMessage,
  contactLinkId: string,
): Promise<'sent' | 'dropped'> {
  const { firestore, emailChannel } = dependencies;
  const [walkerSnapshot, linkSnapshot] = await Promise.all([
    getUserReference(firestore, userId).get(),
    getLinkReference(firestore, contactLinkId).get(),
  ]);
  const walker = parseDocument(userSchema, walkerSnapshot);
  const link = parseDocument(contactLinkSchema, linkSnapshot);
  if (!walker || link?.status !== 'invited') return 'dropped';
  const email = await buildInvitationEmail(dependencies, walker, link);
  // `expiresAt` differs for each invitation of one link.
  await emailChannel.send({ ...email, id: `${link.id}.${expiresAt}` });
  return 'sent';
}

/** Returns null when nothing more is attempted. `message` already counts `outcome`. */
function getRetryIntervalMs(message: OutgoingMessage, outcome: SendOutcome): number | null {
  const isTemporary = outcome === 'rejected' || outcome === 'timed_out';
  if (!isTemporary || message.timedOutCount >= MAX_TIMED_OUT_COUNT) return null;
  return RETRY_INTERVALS_MS[message.attempts - 1] ?? null;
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
    send: (message) => sendInvitation(dependencies, message, id),
    async recordOutcome(transaction, message, outcome) {
      const timedOutCount = message.timedOutCount + (outcome === 'timed_out' ? 1 : 0);
      const retryIntervalMs = getRetryIntervalMs({ ...message, timedOutCount }, outcome);
      const nextAttemptAt = retryIntervalMs === null ? null : clock.now() + retryIntervalMs;
      transaction.set(
        reference,
        encodeDocument(outgoingMessageSchema, { ...message, timedOutCount, nextAttemptAt }),
      );

      await updateEmailProblem(firestore, transaction, id, outcome);
      if (nextAttemptAt === null || message.attempts >= FAILED_ATTEMPT_COUNT) {
        const link = await transaction.get(getLinkReference(firestore, id));
        const invitationState = outcome === 'sent' ? 'sent' : 'failed';
        if (link.exists) transaction.update(link.ref, { invitationState });
      }
      return nextAttemptAt;
    },
  });
}
