import MiniSearch from 'minisearch';

import { hasDigit } from './search-terms';

/** Returns the items that match every term by prefix, or within `maxEditCount` edits. */
export type TextSearch<Item> = (terms: readonly string[], maxEditCount: number) => Item[];

/** A shorter word, or a number, with an edit is a different word and not a typo. */
const MIN_UNEDITED_LETTER_COUNT = 3;

export function createTextSearch<Item extends { terms: string[] }>(
  items: readonly Item[],
): TextSearch<Item> {
  const index = new MiniSearch({ fields: ['text'], tokenize: (text) => text.split(' ') });
  index.addAll(items.map(({ terms }, id) => ({ id, text: terms.join(' ') })));

  return (terms, maxEditCount) =>
    index
      .search(terms.join(' '), {
        combineWith: 'AND',
        prefix: true,
        fuzzy: (term) =>
          term.length >= MIN_UNEDITED_LETTER_COUNT + maxEditCount &&
          !hasDigit(term) &&
          maxEditCount,
      })
      .flatMap(({ id }) => items[id] ?? []);
}
