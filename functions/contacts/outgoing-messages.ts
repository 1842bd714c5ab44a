import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@domain/schemas/collections';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';
import { idSchema, timestampSchema } from '@domain/schemas/fields';
import { type WalkSummary, walkSummarySchema } from '@domain/schemas/followed-walk';
import { MAX_TIMED_OUT_COUNT, type SendOutcome } from '@domain/sos/send-outcome';
import { DAY_MS, MINUTE_MS } from '@domain/time';

import { encodeDocument, parseDocument } from '../common/documents';
import { updateEmailProblem } from '../common/email-problem';
import { getLinkReference, readLink, readUser } from '../common/references';
import type { Transaction } from '../common/transaction';
import type { FunctionDependencies } from '../dependencies';
import { buildInvitationEmail } from '../emails/invitation-email';
import { sendEmail } from '../emails/send-email';
import { buildWalkEmail } from '../emails/walk-email';
import { attemptWithLease } from '../scheduling/attempt-with-lease';

/** After each temporary failure. They span hours, because greylisting can last that long. */
const RETRY_INTERVALS_MS = [0.5, 0.5, 0.5, 2, 2, 5, 10, 20, 60, 120, 240].map(
  (minutes) => minutes * MINUTE_MS,
);
/** From this attempt on, the walker is shown that the message has not gone. */
const FAILED_ATTEMPT_COUNT = 4;

/** `outgoingMessages/{id}`: an e-mail about a walk, or the latest invitation of the link `id`. */
const outgoingMessageSchema = z.object({
  userId: idSchema,
  /** Null for an invitation. */
  walk: walkSummarySchema.extend({ contactLinkId: idSchema }).nullable().default(null),
  attempts: z.number().int(),
  timedOutCount: z.number().int().default(0),
  /** Null once nothing more will be attempted. */
  nextAttemptAt: timestampSchema.nullable(),
  expiresAt: timestampSchema,
});
type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

function getMessageReference(firestore: Firestore, id: string) {
  return firestore.collection(COLLECTIONS.outgoingMessages).doc(id);
}

function queueMessage(
  { firestore, clock }: FunctionDependencies,
  transaction: Transaction,
  id: string,
  content: Pick<OutgoingMessage, 'userId' | 'walk'>,
): void {
  transaction.set(
    getMessageReference(firestore, id),
    encodeDocument(outgoingMessageSchema, {
      ...content,
      attempts: 0,
      timedOutCount: 0,
      nextAttemptAt: clock.now(),
      expiresAt: clock.now() + DAY_MS,
    }),
  );
}

/** Queues the invitation of `link`. Call `processOutgoingMessage` with its id after the commit. */
export function queueInvitation(
  dependencies: FunctionDependencies,
  transaction: Transaction,
  link: ContactLink,
): void {
  queueMessage(dependencies, transaction, link.id, { userId: link.ownerId, walk: null });
}

/** Returns the id with which to call `processOutgoingMessage` after the commit. */
export function queueWalkMessage(
  dependencies: FunctionDependencies,
  transaction: Transaction,
  link: ContactLink,
  summary: WalkSummary,
): string {
  const { id } = dependencies.firestore.collection(COLLECTIONS.outgoingMessages).doc();
  const walk = { ...summary, contactLinkId: link.id };
  queueMessage(dependencies, transaction, id, { userId: link.ownerId, walk });
  return id;
}

/** True while the contact's summary is still the one that the message describes. */
function isWalkCurrent({ walk }: ContactLink, { walkId, state }: WalkSummary): boolean {
  return walk?.walkId === walkId && walk.state === state;
}

/**
 * An arrival stays true when the next walk starts. Any other message is dropped once it is
 * outdated.
 */
function shouldSend(link: ContactLink, { walk }: OutgoingMessage): boolean {
  if (!walk) return link.status === 'invited';
  return link.status === 'accepted' && (walk.state === 'arrived' || isWalkCurrent(link, walk));
}

async function sendMessage(
  dependencies: FunctionDependencies,
  message: OutgoingMessage,
  id: string,
): Promise<'sent' | 'dropped'> {
  const { firestore } = dependencies;
  const { userId, walk, expiresAt } = message;
  const [walker, link] = await Promise.all([
    readUser(firestore, userId),
    readLink(firestore, walk?.contactLinkId ?? id),
  ]);
  if (!walker || !link || !shouldSend(link, message)) return 'dropped';
  const email = walk
    ? await buildWalkEmail(dependencies, walker, link, walk)
    : await buildInvitationEmail(dependencies, walker, link);
  // `expiresAt` differs for each invitation of one link.
  await sendEmail(dependencies, { ...email, id: `${id}.${expiresAt}` });
  return 'sent';
}

/** Returns null when nothing more is attempted. `message` already counts `outcome`. */
function getRetryIntervalMs(message: OutgoingMessage, outcome: SendOutcome): number | null {
  const isTemporary = outcome === 'rejected' || outcome === 'timed_out';
  if (!isTemporary || message.timedOutCount >= MAX_TIMED_OUT_COUNT) return null;
  return RETRY_INTERVALS_MS[message.attempts - 1] ?? null;
}

async function writeResult(
  firestore: Firestore,
  transaction: Transaction,
  contactLinkId: string,
  { walk }: OutgoingMessage,
  result: 'sent' | 'failed',
): Promise<void> {
  const reference = getLinkReference(firestore, contactLinkId);
  const link = parseDocument(contactLinkSchema, await transaction.get(reference));
  if (!link) return;
  if (!walk) transaction.update(reference, { invitationState: result });
  else if (isWalkCurrent(link, walk)) transaction.update(reference, { 'walk.emailState': result });
}

/** Attempts the message `id` if it is due, and records the result on its link. */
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
    send: (message) => sendMessage(dependencies, message, id),
    async recordOutcome(transaction, message, outcome) {
      const timedOutCount = message.timedOutCount + (outcome === 'timed_out' ? 1 : 0);
      const retryIntervalMs = getRetryIntervalMs({ ...message, timedOutCount }, outcome);
      const nextAttemptAt = retryIntervalMs === null ? null : clock.now() + retryIntervalMs;
      transaction.set(
        reference,
        encodeDocument(outgoingMessageSchema, { ...message, timedOutCount, nextAttemptAt }),
      );

      const contactLinkId = message.walk?.contactLinkId ?? id;
      await updateEmailProblem(firestore, transaction, contactLinkId, outcome);
      if (nextAttemptAt === null || message.attempts >= FAILED_ATTEMPT_COUNT) {
        const result = outcome === 'sent' ? 'sent' : 'failed';
        await writeResult(firestore, transaction, contactLinkId, message, result);
      }
      return nextAttemptAt;
    },
  });
}
