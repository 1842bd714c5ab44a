const FALLBACK_NAME = 'A Waylight user';

/** Control and invisible characters, except the joiners that emoji and some scripts need. */
const HIDDEN_CHARACTERS = /(?![\u200C\u200D])[\p{C}\s]/gu;
const WEB_ADDRESS = /\S*(?:\/\/|\bwww\.)\S*/giu;
/** A host name or a URL scheme needs one of these with no space after it. */
const LINK_SEPARATOR = /[.:。](?=\S)/gu;
const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{S}]/u;

/**
 * Returns a name as one line from which no mail client can make a link: "J.Smith" becomes
 * "J. Smith". It applies when a name is shown to someone else, so it covers stored names too.
 */
export function sanitizeName(name: string): string {
  const sanitizedName = name
    .normalize('NFKC')
    .replace(HIDDEN_CHARACTERS, ' ')
    .replace(WEB_ADDRESS, '')
    .replace(LINK_SEPARATOR, '$& ')
    .replace(/ +/g, ' ')
    .trim();
  return VISIBLE_CHARACTER.test(sanitizedName) ? sanitizedName : FALLBACK_NAME;
}
