import { hasDigit, splitIntoKeyTerms } from './search-terms';

/** One way to read what was typed. */
export interface SearchQuery {
  terms: string[];
  /** Added to the cost of each match. */
  cost: number;
  /** Compact, and possibly incomplete. */
  postcode: string | null;
  address: { number: number; numberText: string; streetTerms: string[] } | null;
}

const FLAT_PATTERN =
  /\b(?:(?:basement|garden|(?:ground|first|second|third|top|\d+(?:st|nd|rd|th)) floor)\s+(?:flat|apartment)\b|(?:flat|apartment|apt|unit|room|suite|floor)\b\.?\s*(?:no\b\.?\s*)?(?:[a-z]?\d+(?:\.\d+)?[a-z]?|[a-z])(?=[\s,]|$))/gi;
/** A British postcode from its district onwards, or a numeric one. */
const POSTCODE_PATTERN = /\b(?:[a-z]{1,2}\d[a-z\d]?(?: ?\d[a-z]{0,2})?|\d{5}|0\d{1,3})\b/gi;
const PROXIMITY_PATTERN = /^(?:the )?(?:nearest|closest) | (?:near me|nearby)$/gi;
const COUNTRY_NAMES = ['UK', 'United Kingdom', 'England', 'Scotland', 'Wales'];

/** A match that explains every typed word ranks above one that ignores some. */
const OMISSION_COST = 5;

export function isPostcode(text: string): boolean {
  return text.match(POSTCODE_PATTERN)?.[0] === text;
}

export function compactPostcode(text: string): string {
  return text.replace(' ', '').toLowerCase();
}

/** The house number is the number next to the street; one further out is a flat. */
function readAddress(terms: readonly string[]): SearchQuery['address'] {
  const isNumber = (term: string) => /^\d+[a-z]?$/.test(term);
  const numberIndex = terms.findIndex(isNumber);
  if (numberIndex < 0) return null;

  const isNumberPart = (term: string, index: number) =>
    isNumber(term) ||
    // In "22 a Mill Lane" the letter belongs to the number, and in "22 m" it begins the street.
    (term.length === 1 && isNumber(terms[index - 1] ?? '') && terms.length > 2);
  const numberTerms = terms.filter(isNumberPart);
  const numbers = numberTerms.filter(hasDigit);
  return {
    number: parseInt((numberIndex === 0 ? numbers.at(-1) : numbers[0]) ?? '', 10),
    numberText: numberTerms.join(''),
    streetTerms: terms.filter((term, index) => !isNumberPart(term, index)),
  };
}

export interface QueryReader {
  /** Adds a town or an area, which people type after a name. */
  addLocality(name: string): void;
  /** Returns groups of readings of `text`. A group applies only if the earlier ones match nothing. */
  read(text: string): Iterable<SearchQuery[]>;
}

export function createQueryReader(): QueryReader {
  const localities: string[] = [];
  const addLocality = (name: string) => void localities.push(splitIntoKeyTerms(name).join(' '));
  COUNTRY_NAMES.forEach(addLocality);

  const isLocality = (text: string) => localities.includes(text);
  const isLocalityPrefix = (text: string) => localities.some((name) => name.startsWith(text));

  /** Returns `terms` without its last locality, then without the one before, and so on. */
  function listShortenings(terms: string[], isRemovable: (text: string) => boolean): string[][] {
    const firstWordIndex = terms.findIndex((term) => !hasDigit(term));
    const endIndex = terms.findIndex(
      (_term, index) => index > firstWordIndex && isRemovable(terms.slice(index).join(' ')),
    );
    if (endIndex < 0) return [];
    const shortened = terms.slice(0, endIndex);
    return [shortened, ...listShortenings(shortened, isLocality)];
  }

  return {
    addLocality,
    *read(text) {
      const postcodeText = text.match(POSTCODE_PATTERN)?.at(-1);
      const postcode = postcodeText ? compactPostcode(postcodeText) : null;
      const createQuery = (terms: string[]): SearchQuery => ({
        terms,
        cost: OMISSION_COST,
        postcode,
        address: readAddress(terms),
      });
      const coreText = text
        .replace(postcodeText ?? '', '')
        .replace(FLAT_PATTERN, '')
        .replace(PROXIMITY_PATTERN, '');
      const terms = splitIntoKeyTerms(coreText);

      // A name can look like a flat, a postcode or a locality, so the whole text is read too.
      const isWholeText = coreText === text;
      const wholeQuery = createQuery(isWholeText ? terms : splitIntoKeyTerms(text));
      const shortenings = [...(isWholeText ? [] : [terms]), ...listShortenings(terms, isLocality)];
      yield [{ ...wholeQuery, cost: 0 }, ...shortenings.map(createQuery)];
      if (terms.length < 2) return;

      yield listShortenings(terms, isLocalityPrefix).map(createQuery);
      // The street or the kind may come before the name.
      yield [1, 2].map((count) => createQuery([...terms.slice(-count), ...terms.slice(0, -count)]));

      const parts = coreText.split(',').map(splitIntoKeyTerms);
      if (parts.length < 2) return;
      const partQueries = parts
        .filter((part) => !isLocalityPrefix(part.join(' ')))
        .map(createQuery);
      yield partQueries.filter(({ address }) => address?.streetTerms.length);
      for (const query of partQueries) yield [query];
    },
  };
}
