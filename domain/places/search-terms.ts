/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
};

function removeAccentsAndPunctuation(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’`]/g, '')
    .replace(/[ßæœøł]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/&/g, ' and ')
    .replace(/[\s!-/:-@[-_{-~–—“”]/g, ' ');
}

/** Returns the words of `text` in lower case, without accents, apostrophes or punctuation. */
export function splitIntoTerms(text: string): string[] {
  const lowerCaseText = text.toLowerCase();
  // Most names have nothing to remove, and the index of a town splits thousands of them.
  const isPlain = /^[a-z0-9 ]*$/.test(lowerCaseText);
  return (isPlain ? lowerCaseText : removeAccentsAndPunctuation(lowerCaseText))
    .split(' ')
    .filter((term) => term !== '')
    .map((term) => (term === 'rd' ? 'road' : term));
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
