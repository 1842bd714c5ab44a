import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 20;

/** Returns a secret for a link. It is hexadecimal, because a messaging app drops a trailing "-" or "_". */
export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

/** Returns the id of the token's document. The token itself exists only in the message. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function isTokenWellFormed(token: string): boolean {
  return /^[0-9a-f]{40}$/.test(token);
}
