import { appendToGroup } from '../append-to-group';
import { getEquivalentTerms } from './abbreviations';
import { createTermIndex, TERM_COSTS, type TermMatcher } from './term-index';

export interface NameEntry {
  nameTerms: readonly string[];
  /** What may be typed after the name: a house number, a street or a kind of place. */
  contextTerms: readonly string[];
}

export interface NameIndex<Entry> {
  add(entry: Entry): void;
  /**
   * Reports each entry whose name has the first term, and whose name or context has the others.
   * It may report an entry twice, and may skip one whose cost is above `getMaxCost()`.
   */
  search(
    terms: readonly string[],
    getMaxCost: () => number,
    onMatch: (entry: Entry, cost: number) => void,
  ): void;
}

/** Added to the costs of the terms. */
const NAME_COSTS = { contextTerm: 1, otherFirstTerm: 1, partialName: 4 };

/** So many names and addresses have these that they never identify one. */
const GENERIC_STREET_TERMS = new Set(['street', 'road', 'lane', 'avenue', 'place', 'way']);

// The loops are indexed, because iterators are several times slower in an interpreter.
function calculateCost(
  { nameTerms, contextTerms }: NameEntry,
  firstTerm: string,
  firstCost: number,
  otherMatchers: readonly TermMatcher[],
): number {
  /** One bit for each name term that has been matched, and for each that was typed in full. */
  let matchedBits = 1 << nameTerms.indexOf(firstTerm);
  let completeBits = firstCost === TERM_COSTS.prefix ? 0 : matchedBits;
  let totalCost = firstCost + (matchedBits === 1 ? 0 : NAME_COSTS.otherFirstTerm);
  let hasContextMatch = false;

  for (let matcherIndex = 0; matcherIndex < otherMatchers.length; matcherIndex++) {
    const getTermCost = otherMatchers[matcherIndex]!;
    let bestCost = Infinity;
    let bestBit = 0;
    for (let index = 0; index < nameTerms.length; index++) {
      const cost = matchedBits & (1 << index) ? Infinity : getTermCost(nameTerms[index]!);
      if (cost >= bestCost) continue;
      bestCost = cost;
      bestBit = 1 << index;
    }
    for (let index = 0; bestCost > 0 && index < contextTerms.length; index++) {
      const term = contextTerms[index]!;
      const cost = getTermCost(term) + NAME_COSTS.contextTerm;
      if (cost >= bestCost || (!hasContextMatch && GENERIC_STREET_TERMS.has(term))) continue;
      bestCost = cost;
      bestBit = 0;
    }
    if (bestCost === Infinity) return Infinity;

    totalCost += bestCost;
    hasContextMatch ||= bestBit === 0;
    matchedBits |= bestBit;
    if (bestCost !== TERM_COSTS.prefix) completeBits |= bestBit;
  }
  const isWholeName = completeBits === (1 << nameTerms.length) - 1;
  return isWholeName ? totalCost : totalCost + NAME_COSTS.partialName;
}

export function createNameIndex<Entry extends NameEntry>(): NameIndex<Entry> {
  const termIndex = createTermIndex();
  const entriesByTerm = new Map<string, Entry[]>();

  return {
    add(entry) {
      entry.nameTerms.forEach((term) => {
        if (!entriesByTerm.has(term)) termIndex.add(term);
        appendToGroup(entriesByTerm, term, entry);
      });
    },
    search(terms, getMaxCost, onMatch) {
      const typedTerm = terms[0];
      if (typedTerm === undefined) return;
      let otherMatchers: TermMatcher[] | undefined;

      const reportEntries = (term: string, termCost: number) => {
        // "St" or "S" at the start of a query does not mean every street.
        if (typedTerm.length <= 2 && GENERIC_STREET_TERMS.has(term)) return;
        entriesByTerm.get(term)?.forEach((entry) => {
          otherMatchers ??= terms.slice(1).map(termIndex.createMatcher);
          const cost = calculateCost(entry, term, termCost, otherMatchers);
          if (cost < Infinity) onMatch(entry, cost);
        });
      };

      reportEntries(typedTerm, TERM_COSTS.exact);
      getEquivalentTerms(typedTerm).forEach((term) => reportEntries(term, TERM_COSTS.exact));
      if (getMaxCost() < TERM_COSTS.prefix + NAME_COSTS.partialName) return;
      termIndex.findByPrefix(typedTerm).forEach((term) => {
        if (term !== typedTerm) reportEntries(term, TERM_COSTS.prefix);
      });
      if (getMaxCost() < TERM_COSTS.swap) return;
      termIndex.findCorrections(typedTerm).forEach((cost, term) => reportEntries(term, cost));
    },
  };
}
