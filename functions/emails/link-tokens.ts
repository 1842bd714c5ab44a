import { z } from 'zod';

import { COLLECTIONS } from '@domain/schemas/collections';
import type { ContactLink } from '@domain/schemas/contact';
import { idSchema, timestampSchema } from '@domain/schemas/fields';
import type { User } from '@domain/schemas/user';

import { encodeDocument, parseDocument } from '../common/documents';
import { readLink, readUser } from '../common/references';
import { createToken, hashToken, isTokenWellFormed } from '../common/tokens';
import type { FunctionDependencies } from '../dependencies';

/**
 * `linkTokens/{SHA-256 of the token}`. The token itself exists only in the message. It is kept until
 * the contact is removed, so that any link can stop the following or the mail.
 */
const linkTokenSchema = z.object({
  userId: idSchema,
  contactLinkId: idSchema,
  /** The SOS or practice that the message was about, if any. */
  sosId: idSchema.nullable(),
  /** The followed walk that the message was about, if any. */
  walkId: idSchema.nullable().default(null),
  /** The message was a test that the contact asked for. */
  isTest: z.boolean(),
  createdAt: timestampSchema,
});
type LinkToken = z.infer<typeof linkTokenSchema>;

export interface TokenGrant {
  walker: User;
  link: ContactLink;
  token: LinkToken;
}

function getTokenReference({ firestore }: FunctionDependencies, token: string) {
  return firestore.collection(COLLECTIONS.linkTokens).doc(hashToken(token));
}

/**
 * Returns a new link to the contact's page. The token is in the fragment, which a browser never
 * sends, so no request log holds it. It writes, so it must not run inside a transaction.
 */
export async function createPageUrl(
  dependencies: FunctionDependencies,
  link: ContactLink,
  {
    sosId = null,
    walkId = null,
    isTest = false,
  }: Partial<Pick<LinkToken, 'sosId' | 'walkId' | 'isTest'>> = {},
): Promise<string> {
  const token = createToken();
  await getTokenReference(dependencies, token).create(
    encodeDocument(linkTokenSchema, {
      sosId,
      walkId,
      isTest,
      userId: link.ownerId,
      contactLinkId: link.id,
      createdAt: dependencies.clock.now(),
    }),
  );
  return `${dependencies.getPagesUrl()}/contact/#${token}`;
}

/** Returns the link with which a person who has not accepted can stop the walker's mail. */
export async function createOptOutUrl(
  dependencies: FunctionDependencies,
  link: ContactLink,
): Promise<string | undefined> {
  return link.status === 'accepted' ? undefined : createPageUrl(dependencies, link);
}

/** Returns null when `token` is malformed or unknown, or its contact was removed. */
export async function readTokenGrant(
  dependencies: FunctionDependencies,
  token: string,
): Promise<TokenGrant | null> {
  const { firestore } = dependencies;
  if (!isTokenWellFormed(token)) return null;
  const stored = parseDocument(linkTokenSchema, await getTokenReference(dependencies, token).get());
  if (!stored) return null;

  const [walker, link] = await Promise.all([
    readUser(firestore, stored.userId),
    readLink(firestore, stored.contactLinkId),
  ]);
  if (!walker || !link || link.status === 'removed') return null;
  return { walker, link, token: stored };
}

/** Deletes the tokens of a removed link. `readTokenGrant` already refuses them. */
export async function deleteLinkTokens(
  { firestore }: FunctionDependencies,
  contactLinkId: string,
): Promise<void> {
  const tokens = await firestore
    .collection(COLLECTIONS.linkTokens)
    .where('contactLinkId', '==', contactLinkId)
    .get();
  await Promise.all(tokens.docs.map((token) => token.ref.delete()));
}
