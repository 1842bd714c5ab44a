// `emailOptOuts` outlives the contact link, so removing and adding a person again sends them nothing.
import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';
import type { ContactLink } from '@domain/schemas/contact';

import type { Transaction } from '../common/transaction';
import type { FunctionDependencies } from '../dependencies';
import { runLinkTransaction } from './link-documents';

type Recipient = Pick<ContactLink, 'ownerId' | 'email'>;

const OPTED_OUT_FIELDS = {
  status: 'declined',
  contactUserId: null,
  shareLocation: false,
  emailProblem: 'stopped',
} as const;

/** A subaddress such as `mum+1@example.org` reaches the same mailbox, so it has the same id. */
function getOptOutReference(firestore: Firestore, { ownerId, email }: Recipient) {
  const mailbox = email.replace(/\+[^@]*@/, '@');
  const id = createHash('sha256').update(`${ownerId}/${mailbox}`).digest('hex');
  return firestore.collection(COLLECTIONS.emailOptOuts).doc(id);
}

export async function readIsOptedOut(
  firestore: Firestore,
  transaction: Transaction,
  recipient: Recipient,
): Promise<boolean> {
  return (await transaction.get(getOptOutReference(firestore, recipient))).exists;
}

/**
 * Stops every e-mail from the link's walker to its mailbox, SOS alerts included, or allows them
 * again. The link is declined either way. The caller must have authorised the contact.
 */
export function setEmailStopped(
  dependencies: FunctionDependencies,
  recipient: Recipient,
  isStopped: boolean,
): Promise<void> {
  const { firestore } = dependencies;
  const reference = getOptOutReference(firestore, recipient);
  return runLinkTransaction(dependencies, recipient.ownerId, ({ transaction, links, saveLink }) => {
    for (const link of links) {
      if (!getOptOutReference(firestore, link).isEqual(reference)) continue;
      if (isStopped) saveLink({ ...link, ...OPTED_OUT_FIELDS });
      else if (link.emailProblem === 'stopped') saveLink({ ...link, emailProblem: null });
    }
    if (isStopped) transaction.set(reference, { userId: recipient.ownerId });
    else transaction.delete(reference);
  });
}
