// The callables through which a walker changes their own contacts.
import { MAX_CONTACT_COUNT } from '@domain/limits';
import { RefusalError } from '@domain/refusal';
import { sanitizeName } from '@domain/sanitize-name';
import { COLLECTIONS } from '@domain/schemas/collections';
import type { ContactLink } from '@domain/schemas/contact';
import { isPractice } from '@domain/sos/event-transitions';
import { DAY_MS } from '@domain/time';

import { attemptDelivery } from '../alerts/attempt-delivery';
import { queueAlertForNewLink } from '../alerts/delivery-documents';
import { readDailyLimit } from '../common/daily-limit';
import type { CallableHandler } from '../common/define-callable';
import { getLinkReference } from '../common/references';
import type { Transaction } from '../common/transaction';
import type { FunctionDependencies } from '../dependencies';
import { deleteLinkTokens } from '../emails/link-tokens';
import { readIsOptedOut } from './email-opt-out';
import { type LinkTransaction, runLinkTransaction } from './link-documents';
import { processOutgoingMessage, queueInvitation } from './outgoing-messages';

type NewContact = Pick<ContactLink, 'name' | 'email' | 'phone' | 'shareLocation' | 'createdAt'>;

interface QueuedMessages {
  contactLinkId: string;
  /** The alert for a contact who is added during an SOS. */
  deliveryId: string | null;
}

/** Counts one invitation to `email`, or throws a RefusalError. */
async function consumeInvitation(
  dependencies: FunctionDependencies,
  transaction: Transaction,
  recipient: Pick<ContactLink, 'ownerId' | 'email'>,
): Promise<void> {
  if (await readIsOptedOut(dependencies.firestore, transaction, recipient))
    throw new RefusalError('contact_stopped_emails', 'email has stopped all mail from the caller');
  const limit = await readDailyLimit(dependencies, transaction, recipient.ownerId, 'invitation');
  limit.assertAvailable();
  limit.recordUse();
}

async function inviteContact(
  dependencies: FunctionDependencies,
  { transaction, walker, links, activeSos, saveLink }: LinkTransaction,
  contact: NewContact,
): Promise<QueuedMessages> {
  const { firestore, clock } = dependencies;
  if (contact.email === walker.email) {
    throw new RefusalError('contact_is_self', 'email is the caller’s own address');
  }
  if (links.some((link) => link.email === contact.email)) {
    throw new RefusalError('contact_duplicate', 'email already belongs to one of the contacts');
  }
  await consumeInvitation(dependencies, transaction, { ownerId: walker.id, email: contact.email });

  const link: ContactLink = {
    ...contact,
    id: firestore.collection(COLLECTIONS.contactLinks).doc().id,
    ownerId: walker.id,
    contactUserId: null,
    status: 'invited',
    invitationState: 'queued',
    emailProblem: null,
    ownerName: sanitizeName(walker.displayName),
    ownerPhone: null,
    canWatch: false,
    sos: null,
  };
  saveLink(link);
  queueInvitation(dependencies, transaction, link);
  const deliveryId =
    activeSos && !isPractice(activeSos)
      ? queueAlertForNewLink(firestore, transaction, activeSos, link, clock.now())
      : null;
  return { contactLinkId: link.id, deliveryId };
}

async function attemptMessages(
  dependencies: FunctionDependencies,
  { contactLinkId, deliveryId }: QueuedMessages,
): Promise<void> {
  await Promise.all([
    processOutgoingMessage(dependencies, contactLinkId),
    deliveryId && attemptDelivery(dependencies, deliveryId),
  ]);
}

function removeLink(
  { firestore, clock }: FunctionDependencies,
  { transaction, saveLink }: LinkTransaction,
  link: ContactLink,
): void {
  saveLink({ ...link, status: 'removed', contactUserId: null, shareLocation: false });
  const expiresAt = new Date(clock.now() + DAY_MS);
  transaction.update(getLinkReference(firestore, link.id), { expiresAt });
}

export const addContact: CallableHandler<'addContact'> = async (dependencies, { user }, input) => {
  const messages = await runLinkTransaction(dependencies, user.id, (context) => {
    if (context.links.length >= MAX_CONTACT_COUNT) {
      throw new RefusalError(
        'contact_limit_reached',
        `A user can have at most ${MAX_CONTACT_COUNT} contacts`,
      );
    }
    return inviteContact(dependencies, context, { ...input, createdAt: dependencies.clock.now() });
  });
  await attemptMessages(dependencies, messages);
  return { contactLinkId: messages.contactLinkId };
};

/**
 * A changed address replaces the link with a new one. It may be another person's, so it inherits no
 * sharing, no tokens and no delivery state.
 */
export const updateContact: CallableHandler<'updateContact'> = async (
  dependencies,
  { user },
  { contactLinkId, ...input },
) => {
  const messages = await runLinkTransaction(dependencies, user.id, async (context) => {
    const link = context.getLink(contactLinkId);
    if (input.email === link.email) {
      context.saveLink({ ...link, ...input });
      return null;
    }
    const contact = { ...input, shareLocation: false, createdAt: link.createdAt };
    const queuedMessages = await inviteContact(dependencies, context, contact);
    removeLink(dependencies, context, link);
    return queuedMessages;
  });
  if (messages) {
    await Promise.all([
      attemptMessages(dependencies, messages),
      deleteLinkTokens(dependencies, contactLinkId),
    ]);
  }
  return {};
};

export const setContactSharing: CallableHandler<'setContactSharing'> = async (
  dependencies,
  { user },
  { contactLinkId, shareLocation },
) => {
  await runLinkTransaction(dependencies, user.id, ({ getLink, saveLink }) =>
    saveLink({ ...getLink(contactLinkId), shareLocation }),
  );
  return {};
};

export const removeContact: CallableHandler<'removeContact'> = async (
  dependencies,
  { user },
  { contactLinkId },
) => {
  await runLinkTransaction(dependencies, user.id, (context) =>
    removeLink(dependencies, context, context.getLink(contactLinkId)),
  );
  await deleteLinkTokens(dependencies, contactLinkId);
  return {};
};

export const resendInvitation: CallableHandler<'resendInvitation'> = async (
  dependencies,
  { user },
  { contactLinkId },
) => {
  await runLinkTransaction(dependencies, user.id, async ({ transaction, getLink, saveLink }) => {
    const link = getLink(contactLinkId);
    if (link.status === 'accepted') {
      throw new RefusalError('invalid_request', `Contact link ${link.id} is already accepted`);
    }
    await consumeInvitation(dependencies, transaction, link);
    saveLink({ ...link, status: 'invited', invitationState: 'queued', emailProblem: null });
    queueInvitation(dependencies, transaction, link);
  });
  await processOutgoingMessage(dependencies, contactLinkId);
  return {};
};
