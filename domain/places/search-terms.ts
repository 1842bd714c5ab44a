/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
};

/** Returns the words of `text` in lower case, without accents, apostrophes or punctuation. */
export function splitIntoTerms(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’`]/g, '')
    .replace(/[ßæœøł]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/&/g, ' and ')
    .replace(/\brd\b/g, 'road')
    .split(/[\s!-/:-@[-_{-~–—“”]+/)
    .filter((term) => term !== '');
}

export function hasDigit(term: string): boolean {
  return /\d/.test(term);
}

const STOP_WORDS = new Set(['the', 'and', 'of']);

/** Returns the terms of `text` without stop words, unless it has no other terms. */
export function splitIntoKeyTerms(text: string): string[] {
  const terms = splitIntoTerms(text);
  const keyTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return keyTerms.length > 0 ? keyTerms : terms;
}
