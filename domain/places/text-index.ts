import SearchableMap from 'minisearch/SearchableMap';

import { hasDigit } from './search-terms';

/** Returns the items that match every term by prefix, or within `maxEditCount` edits. */
export type TextSearch<Item> = (terms: readonly string[], maxEditCount: number) => Item[];

/** A shorter word, or a number, with an edit is a different word and not a typo. */
const MIN_UNEDITED_LETTER_COUNT = 3;

function canHaveTypos(term: string, editCount: number): boolean {
  return editCount > 0 && term.length >= MIN_UNEDITED_LETTER_COUNT + editCount && !hasDigit(term);
}

/** Uses MiniSearch's radix tree alone, because its relevance scores are slow and are not needed. */
export function createTextSearch<Item extends { terms: string[] }>(
  items: readonly Item[],
): TextSearch<Item> {
  const itemsByTerm = new SearchableMap<Item[]>();
  for (const item of items) {
    for (const term of item.terms) itemsByTerm.fetch(term, () => []).push(item);
  }

  function findItems(term: string, maxEditCount: number): Set<Item> {
    const itemLists = [...itemsByTerm.atPrefix(term).values()];
    if (canHaveTypos(term, maxEditCount)) {
      itemsByTerm.fuzzyGet(term, maxEditCount).forEach(([itemList]) => itemLists.push(itemList));
    }
    return new Set(itemLists.flat());
  }

  return (terms, maxEditCount) => {
    const [firstMatches = [], ...otherMatches] = terms.map((term) => findItems(term, maxEditCount));
    return [...firstMatches].filter((item) => otherMatches.every((matches) => matches.has(item)));
  };
}
