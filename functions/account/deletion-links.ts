// The e-mailed link that proves ownership of an account's address to the deletion page.
import { z } from 'zod';

import { COLLECTIONS } from '@domain/schemas/collections';
import { idSchema, timestampSchema } from '@domain/schemas/fields';
import { HOUR_MS } from '@domain/time';

import { attemptSend } from '../common/attempt-send';
import { logCrash } from '../common/crash-log';
import { countSchema, readDailyCounter } from '../common/daily-limit';
import { encodeDocument, parseDocument } from '../common/documents';
import { createToken, hashToken, isTokenWellFormed } from '../common/tokens';
import { runTransaction } from '../common/transaction';
import type { FunctionDependencies } from '../dependencies';
import { renderEmail } from '../emails/render-email';
import { sendEmail } from '../emails/send-email';
import { DELETION_DELAY_HOURS } from './deletion-requests';

/** No longer than the delay, so that the link which confirmed a deletion cannot show it postponed. */
export const LINK_LIFETIME_HOURS = DELETION_DELAY_HOURS;
export const MAX_DAILY_LINKS_PER_ACCOUNT = 3;
/** For all accounts together, so that the form cannot use up the SMTP quota that alerts need. */
const MAX_DAILY_LINKS = 100;
const TOTAL_COUNTER_ID = 'all-accounts';

/** `deletionTokens/{SHA-256 of the token}` */
const deletionTokenSchema = z.object({
  userId: idSchema,
  /** The link was used to cancel a deletion. */
  hasCancelled: z.boolean(),
  expiresAt: timestampSchema,
});
type DeletionToken = z.infer<typeof deletionTokenSchema>;

function getTokenReference({ firestore }: FunctionDependencies, token: string) {
  return firestore.collection(COLLECTIONS.deletionTokens).doc(hashToken(token));
}

/** Counts one link against both daily limits, and returns false if either is reached. */
function consumeLinkLimits(dependencies: FunctionDependencies, userId: string): Promise<boolean> {
  return runTransaction(dependencies.firestore, async (transaction) => {
    const readCounter = (id: string) =>
      readDailyCounter(
        dependencies,
        transaction,
        { userId: id, kind: 'deletionLink' },
        countSchema,
      );
    const [account, total] = await Promise.all([
      readCounter(userId),
      readCounter(TOTAL_COUNTER_ID),
    ]);
    if (account.value.count >= MAX_DAILY_LINKS_PER_ACCOUNT) return false;
    if (total.value.count >= MAX_DAILY_LINKS) {
      logCrash('deletionLinkLimit', new RangeError('MAX_DAILY_LINKS is reached'));
      return false;
    }
    for (const counter of [account, total]) counter.write({ count: counter.value.count + 1 });
    return true;
  });
}

async function createDeletionUrl(dependencies: FunctionDependencies, userId: string) {
  const token = createToken();
  const expiresAt = dependencies.clock.now() + LINK_LIFETIME_HOURS * HOUR_MS;
  await getTokenReference(dependencies, token).create(
    encodeDocument(deletionTokenSchema, { userId, hasCancelled: false, expiresAt }),
  );
  return `${dependencies.getPagesUrl()}/deletion/#${token}`;
}

/** It holds no text from the account, because anyone can register any address. */
function buildDeletionEmail(to: string, url: string) {
  return renderEmail({
    to,
    subject: 'Delete your Waylight account?',
    tone: 'primary',
    title: 'Delete your account?',
    subtitle: 'We had a request on our web page',
    blocks: [
      {
        kind: 'paragraph',
        text: `If that was you, open the link below and confirm. It works for ${LINK_LIFETIME_HOURS} hours. Don’t forward it, because anyone who has it can delete your account.`,
      },
      { kind: 'button', label: 'Review and confirm', url },
    ],
    footer: 'If you didn’t ask for this, ignore it. Nothing changes unless you confirm.',
  });
}

/** E-mails a link if `email` has an account and the limits allow it. It does not say which. */
export async function sendDeletionLink(
  dependencies: FunctionDependencies,
  email: string,
): Promise<void> {
  const [account] = (await dependencies.auth.getUsers([{ email }])).users;
  if (!account || !(await consumeLinkLimits(dependencies, account.uid))) return;
  const message = buildDeletionEmail(email, await createDeletionUrl(dependencies, account.uid));
  await attemptSend(
    'deletionLink',
    sendEmail(dependencies, message).then(() => 'sent'),
  );
}

/** Returns null when `token` is malformed, unknown or expired. */
export async function readDeletionToken(
  dependencies: FunctionDependencies,
  token: string,
): Promise<DeletionToken | null> {
  if (!isTokenWellFormed(token)) return null;
  const snapshot = await getTokenReference(dependencies, token).get();
  const stored = parseDocument(deletionTokenSchema, snapshot);
  return stored && dependencies.clock.now() < stored.expiresAt ? stored : null;
}

export async function markTokenCancelled(dependencies: FunctionDependencies, token: string) {
  await getTokenReference(dependencies, token).update({ hasCancelled: true });
}
