const WEB_ADDRESS = /\S*(?:\/\/|\bwww\.|\d+(?:\.\d+){3})\S*/giu;
/** No top-level domain starts with a digit, so "2.5 mg" and "22:30" need no change. */
const LINK_SEPARATOR = /[.:。．｡․﹒](?=[^\s\d.])/gu;

/**
 * Returns a user's free text in a form from which no mail client can make a link. Unlike
 * `sanitizeName` it keeps every number as it is, because the text can be a medical note.
 */
export function removeLinks(text: string): string {
  return text.replace(WEB_ADDRESS, '[link removed]').replace(LINK_SEPARATOR, '$& ');
}
