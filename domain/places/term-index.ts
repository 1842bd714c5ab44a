import SearchableMap from 'minisearch/SearchableMap';

import { appendToGroup } from '../append-to-group';
import { getEquivalentTerms } from './abbreviations';
import { hasDigit } from './search-terms';

/** How far an indexed term is from a typed one. Lower is better. */
export const TERM_COSTS = { exact: 0, prefix: 2, swap: 8, edit: 10, secondEdit: 14 };

/** A shorter word with such a difference is another word, and not a typo. */
const MIN_LENGTHS = { swap: 3, edit: 4, secondEdit: 5 };
/** Every keystroke repeats the query's earlier terms. */
const MAX_CACHED_TERM_COUNT = 100;

/** Returns Infinity for an indexed term that does not match. */
export type TermMatcher = (indexedTerm: string) => number;

export interface TermIndex {
  add(term: string): void;
  findByPrefix(typedTerm: string): string[];
  /** Returns the cost of each indexed term that `typedTerm` may be a typo of. */
  findCorrections(typedTerm: string): Map<string, number>;
  createMatcher(typedTerm: string): TermMatcher;
}

function listSwaps(term: string): string[] {
  const swaps: string[] = [];
  for (let index = 1; index < term.length; index++) {
    swaps.push(term.slice(0, index - 1) + term[index] + term[index - 1] + term.slice(index + 1));
  }
  return swaps;
}

export function createTermIndex(): TermIndex {
  /** Keyed by the first letter and by the first two. Filtering these is faster than walking the tree. */
  const termsByStart = new Map<string, string[]>();
  /** MiniSearch's radix tree, for edit distances. Its relevance scores are slow and are not needed. */
  const tree = new SearchableMap<string>();
  const correctionCache = new Map<string, Map<string, number>>();

  function findByPrefix(typedTerm: string): string[] {
    const terms = termsByStart.get(typedTerm.slice(0, 2)) ?? [];
    return typedTerm.length <= 2 ? terms : terms.filter((term) => term.startsWith(typedTerm));
  }

  function calculateCorrections(term: string): Map<string, number> {
    const costs = new Map<string, number>();
    if (term.length < MIN_LENGTHS.swap || hasDigit(term)) return costs;

    function addCorrection(correction: string, cost: number) {
      if (!costs.has(correction) && !correction.startsWith(term)) costs.set(correction, cost);
    }
    // Early letters are rarely wrong, and each one that is kept makes the search much faster.
    function addEdits(prefixLength: number, editCount: number, cost: number) {
      const edits = tree
        .atPrefix(term.slice(0, prefixLength))
        .fuzzyGet(term.slice(prefixLength), editCount);
      edits.forEach((edit) => addCorrection(edit[0], cost));
    }

    const swaps = listSwaps(term);
    swaps.forEach((swap) => tree.has(swap) && addCorrection(swap, TERM_COSTS.swap));
    if (term.length < MIN_LENGTHS.edit) return costs;
    const isKnownPrefix = findByPrefix(term).length > 0;
    addEdits(isKnownPrefix ? 2 : 1, 1, TERM_COSTS.edit);
    if (isKnownPrefix) return costs;

    swaps.flatMap(findByPrefix).forEach((correction) => addCorrection(correction, TERM_COSTS.edit));
    if (costs.size === 0) addEdits(0, 1, TERM_COSTS.edit);
    if (costs.size === 0 && term.length >= MIN_LENGTHS.secondEdit) {
      addEdits(1, 2, TERM_COSTS.secondEdit);
    }
    return costs;
  }

  function findCorrections(typedTerm: string): Map<string, number> {
    if (correctionCache.size >= MAX_CACHED_TERM_COUNT) correctionCache.clear();
    const costs = correctionCache.get(typedTerm) ?? calculateCorrections(typedTerm);
    correctionCache.set(typedTerm, costs);
    return costs;
  }

  return {
    findByPrefix,
    findCorrections,
    add(term) {
      tree.set(term, term);
      appendToGroup(termsByStart, term.slice(0, 1), term);
      if (term.length > 1) appendToGroup(termsByStart, term.slice(0, 2), term);
    },
    createMatcher(typedTerm) {
      const costs = new Map(findCorrections(typedTerm));
      getEquivalentTerms(typedTerm).forEach((term) => costs.set(term, TERM_COSTS.exact));
      costs.set(typedTerm, TERM_COSTS.exact);
      return (term) =>
        costs.get(term) ?? (term.startsWith(typedTerm) ? TERM_COSTS.prefix : Infinity);
    },
  };
}
