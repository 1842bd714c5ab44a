import { MAX_NAME_LENGTH } from '../limits';
import type { ColumnMapping } from './columns';
import { type ImportRow, readText } from './import-table';

/** Text without a letter, such as "(51.45, -2.59)", or a WKT point. */
const NON_NAME_PATTERN = /^([\d\s.,;:()[\]°+/?*_−–-]*|point ?z? ?\(.*)$/i;

/** The shorthand of councils' asset registers. A slash before a street means its junction. */
const EXPANSIONS: readonly [RegExp, string][] = [
  [/\bo\/s\b/gi, 'outside'],
  [/\br\/o\b/gi, 'rear of'],
  [/\b(j\/?o|jnc?t? of|jnc?t?)\b\.?/gi, 'junction of'],
  [/\bopp?\b\.?/gi, 'opposite'],
  [/\badj\b\.?( to\b)?/gi, 'next to'],
  [/\bnr\b\.?/gi, 'near'],
  [/ \/(?=(outside|opposite|next to|near)\b)/g, ', '],
  [/\b(opposite|near|next to) \/ ?/g, '$1 '],
  [/(^| )\/(?=[a-z])/gi, '$1at '],
];

/** No name is taken from further into a value than this. */
const MAX_SOURCE_LENGTH = 4 * MAX_NAME_LENGTH;

const trimPunctuation = (text: string) => text.replace(/^[\s/\\,;:*–-]+|[\s/\\,;:*–-]+$/g, '');

function readNamePart(row: ImportRow, columnIndexes: readonly number[]): string | null {
  for (const columnIndex of columnIndexes) {
    const text = readText(row, [columnIndex])?.slice(0, MAX_SOURCE_LENGTH);
    if (text && !NON_NAME_PATTERN.test(text)) return text;
  }
  return null;
}

/** Joins "Dean Lane" and "/Alpha Road" as "Dean Lane, at Alpha Road". */
function describeLocation(location: string, street: string | null): string {
  const shouldAppendStreet =
    street !== null && !location.toLowerCase().includes(street.toLowerCase());
  const text = EXPANSIONS.reduce(
    (expanded, [pattern, replacement]) => expanded.replace(pattern, replacement),
    shouldAppendStreet ? location : trimPunctuation(location),
  );
  return shouldAppendStreet
    ? `${street}, ${trimPunctuation(text)}`
    : text.charAt(0).toUpperCase() + text.slice(1);
}

export function shortenName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  // The cut must not leave half of a surrogate pair.
  return `${name.slice(0, MAX_NAME_LENGTH - 1).replace(/[\uD800-\uDBFF ]$/, '')}…`;
}

/** Returns null when the row has no name, location, address or street. */
export function parseName(row: ImportRow, mapping: ColumnMapping): string | null {
  const name = readText(row, mapping.name)?.slice(0, MAX_SOURCE_LENGTH);
  if (name) return trimPunctuation(name) || null;
  const location = readNamePart(row, mapping.location);
  const street = readNamePart(row, mapping.street);
  if (location) return describeLocation(location, street);
  return readNamePart(row, mapping.address) ?? street;
}
