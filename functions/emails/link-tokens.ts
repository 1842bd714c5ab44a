import { createHash, randomBytes } from 'node:crypto';

import { z } from 'zod';

import { COLLECTIONS } from '@domain/schemas/collections';
import { type ContactLink, contactLinkSchema } from '@domain/schemas/contact';
import { idSchema, timestampSchema } from '@domain/schemas/fields';
import { type User, userSchema } from '@domain/schemas/user';
import { DAY_MS } from '@domain/time';

import { encodeDocument, parseDocument } from '../common/documents';
import { getLinkReference, getUserReference } from '../common/references';
import type { FunctionDependencies } from '../dependencies';

const TOKEN_BYTE_COUNT = 24;
/** `TOKEN_BYTE_COUNT` bytes in base64url. */
const TOKEN_PATTERN = /^[\w-]{32}$/;
const TOKEN_LIFETIME_MS = 30 * DAY_MS;

/** `linkTokens/{SHA-256 of the token}`. The token itself exists only in the e-mail. */
const linkTokenSchema = z.object({
  userId: idSchema,
  contactLinkId: idSchema,
  /** Null for an invitation. */
  sosId: idSchema.nullable(),
  expiresAt: timestampSchema,
});

/** What a valid token gives access to. */
export interface TokenGrant {
  walker: User;
  link: ContactLink;
  /** Null for an invitation. */
  sosId: string | null;
}

function getTokenReference({ firestore }: FunctionDependencies, token: string) {
  const tokenHash = createHash('sha256').update(token).digest('hex');
  return firestore.collection(COLLECTIONS.linkTokens).doc(tokenHash);
}

async function createToken(
  dependencies: FunctionDependencies,
  link: ContactLink,
  sosId: string | null,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await getTokenReference(dependencies, token).create(
    encodeDocument(linkTokenSchema, {
      sosId,
      userId: link.ownerId,
      contactLinkId: link.id,
      expiresAt: dependencies.clock.now() + TOKEN_LIFETIME_MS,
    }),
  );
  return token;
}

export async function createInvitationUrl(
  dependencies: FunctionDependencies,
  link: ContactLink,
): Promise<string> {
  const token = await createToken(dependencies, link, null);
  return `${dependencies.getPagesUrl()}/invitation/${token}`;
}

export async function createSosUrl(
  dependencies: FunctionDependencies,
  link: ContactLink,
  sosId: string,
): Promise<string> {
  const token = await createToken(dependencies, link, sosId);
  return `${dependencies.getPagesUrl()}/sos/${token}`;
}

/** Returns null when `token` is malformed, unknown or expired, or its contact was removed. */
export async function readTokenGrant(
  dependencies: FunctionDependencies,
  token: string,
): Promise<TokenGrant | null> {
  const { firestore, clock } = dependencies;
  if (!TOKEN_PATTERN.test(token)) return null;
  const stored = parseDocument(linkTokenSchema, await getTokenReference(dependencies, token).get());
  if (!stored || stored.expiresAt <= clock.now()) return null;

  const [walkerSnapshot, linkSnapshot] = await Promise.all([
    getUserReference(firestore, stored.userId).get(),
    getLinkReference(firestore, stored.contactLinkId).get(),
  ]);
  const walker = parseDocument(userSchema, walkerSnapshot);
  const link = parseDocument(contactLinkSchema, linkSnapshot);
  if (!walker || !link || link.status === 'removed') return null;
  return { walker, link, sosId: stored.sosId };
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
