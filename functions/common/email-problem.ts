import type { Firestore } from 'firebase-admin/firestore';

import { contactLinkSchema } from '@domain/schemas/contact';
import type { SendOutcome } from '@domain/sos/send-outcome';

import { parseDocument } from './documents';
import { getLinkReference } from './references';
import type { Transaction } from './transaction';

/** Records on the link what the outcome of an e-mail shows about whether its address exists. */
export async function updateEmailProblem(
  firestore: Firestore,
  transaction: Transaction,
  contactLinkId: string,
  outcome: SendOutcome,
): Promise<void> {
  if (outcome !== 'sent' && outcome !== 'unknown_address') return;
  const reference = getLinkReference(firestore, contactLinkId);
  const link = parseDocument(contactLinkSchema, await transaction.get(reference));
  const emailProblem = outcome === 'sent' ? null : outcome;
  if (link && link.emailProblem !== 'stopped' && link.emailProblem !== emailProblem)
    transaction.update(reference, { emailProblem });
}
