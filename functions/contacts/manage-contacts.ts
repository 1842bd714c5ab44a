// The callables through which a walker changes their own contacts.
import { createHash } from 'node:crypto';

import { MAX_CONTACT_COUNT } from '@domain/limits';
import { RefusalError } from '@domain/refusal';
import { sanitizeName } from '@domain/sanitize-name';
import type { ContactLink } from '@domain/schemas/contact';
import { isPractice } from '@domain/sos/event-transitions';
import { DAY_MS } from '@domain/time';

import { attemptDelivery } from '../alerts/attempt-delivery';
import { queueAlertForNewLink } from '../alerts/delivery-documents';
import { readDailyLimit } from '../common/daily-limit';
import type { CallableHandler } from '../common/define-callable';
import { getLinkReference, readLink } from '../common/references';
import type { Transaction } from '../common/transaction';
import type { FunctionDependencies } from '../dependencies';
import { deleteLinkTokens } from '../emails/link-tokens';
import { readIsOptedOut } from './email-opt-out';
import {
  createLinkNotFoundError,
  type LinkTransaction,
  runLinkTransaction,
} from './link-documents';
import { processOutgoingMessage, queueInvitation } from './outgoing-messages';

type NewContact = Pick<
  ContactLink,
  'id' | 'name' | 'email' | 'phone' | 'shareLocation' | 'createdAt'
>;
type ContactChanges = Partial<Pick<ContactLink, 'name' | 'email' | 'phone'>>;

interface LinkChange {
  contactLinkId: string;
  /** The alert for a contact who is added during an SOS. */
  deliveryId?: string | null;
  replacedLinkId?: string;
}

/** A link's id follows from the request or the link that it replaces, so a retry finds it again. */
function deriveLinkId(ownerId: string, sourceId: string): string {
  return createHash('sha256').update(`${ownerId}/${sourceId}`).digest('hex').slice(0, 32);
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
): Promise<LinkChange> {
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

/** Sends the link's messages that are due, and revokes the tokens of the link that it replaced. */
async function completeChange(
  dependencies: FunctionDependencies,
  { contactLinkId, deliveryId, replacedLinkId }: LinkChange,
): Promise<void> {
  await Promise.all([
    processOutgoingMessage(dependencies, contactLinkId),
    deliveryId && attemptDelivery(dependencies, deliveryId),
    replacedLinkId && deleteLinkTokens(dependencies, replacedLinkId),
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

/**
 * A changed address replaces the link with a new one. It may be another person's, so it inherits no
 * sharing, no tokens and no delivery state.
 */
async function changeLink(
  dependencies: FunctionDependencies,
  context: LinkTransaction,
  link: ContactLink,
  { name = link.name, email = link.email, phone = link.phone }: ContactChanges,
): Promise<LinkChange> {
  if (email === link.email) {
    context.saveLink({ ...link, name, phone });
    return { contactLinkId: link.id };
  }
  const id = deriveLinkId(link.ownerId, link.id);
  const contact = { id, name, email, phone, shareLocation: false, createdAt: link.createdAt };
  const change = await inviteContact(dependencies, context, contact);
  removeLink(dependencies, context, link);
  return { ...change, replacedLinkId: link.id };
}

/** Returns the link with `id`, or the one that replaced it in an attempt whose response was lost. */
function findCurrentLink({ links, walker }: LinkTransaction, id: string): ContactLink | undefined {
  return links.find((link) => [id, deriveLinkId(walker.id, id)].includes(link.id));
}

export const addContact: CallableHandler<'addContact'> = async (
  dependencies,
  { user },
  { requestId, ...input },
) => {
  const id = deriveLinkId(user.id, requestId);
  const change = await runLinkTransaction(dependencies, user.id, (context) => {
    // The walker may have edited the form before trying again.
    const link = findCurrentLink(context, id);
    if (link) {
      const { shareLocation } = input;
      return changeLink(dependencies, context, { ...link, shareLocation }, input);
    }
    if (context.links.length >= MAX_CONTACT_COUNT) {
      throw new RefusalError(
        'contact_limit_reached',
        `A user can have at most ${MAX_CONTACT_COUNT} contacts`,
      );
    }
    const createdAt = dependencies.clock.now();
    return inviteContact(dependencies, context, { ...input, id, createdAt });
  });
  await completeChange(dependencies, change);
  return { contactLinkId: change.contactLinkId };
};

export const updateContact: CallableHandler<'updateContact'> = async (
  dependencies,
  { user },
  { contactLinkId, ...changes },
) => {
  const change = await runLinkTransaction(dependencies, user.id, (context) => {
    const link = findCurrentLink(context, contactLinkId);
    if (!link) throw createLinkNotFoundError(contactLinkId);
    return changeLink(dependencies, context, link, changes);
  });
  await completeChange(dependencies, change);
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
  const link = await readLink(dependencies.firestore, contactLinkId);
  if (link?.ownerId !== user.id) throw createLinkNotFoundError(contactLinkId);
  await runLinkTransaction(dependencies, user.id, (context) => {
    // After a lost response, the link has been removed already.
    const currentLink = context.links.find(({ id }) => id === contactLinkId);
    if (currentLink) removeLink(dependencies, context, currentLink);
  });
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
