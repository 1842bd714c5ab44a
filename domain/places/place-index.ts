import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import { MAX_SEARCH_LENGTH } from '../limits';
import type { Place, PlaceCategory } from './place';
import { hasDigit, splitIntoTerms } from './search-terms';
import { createTextSearch, type TextSearch } from './text-index';

export interface PlaceMatch {
  place: Place;
  /** In a straight line. Null when the search has no position. */
  distanceM: number | null;
}

export interface PlaceIndex {
  /** Returns the best matches first, and among equal matches the nearest, then the shortest name. */
  search(text: string, near: Coordinates | null, limit?: number): PlaceMatch[];
}

interface Entry {
  place: Place;
  /** The place's names as normalised terms joined by spaces. */
  names: string[];
  terms: string[];
}

const DEFAULT_LIMIT = 20;
/** People search for these by kind, and their names often omit it. */
const SEARCHABLE_CATEGORIES: PlaceCategory[] = ['station', 'police'];

function createEntry(place: Place): Entry {
  const termsByName = [place.name, place.englishName].flatMap((name) =>
    name ? [splitIntoTerms(name)] : [],
  );
  const keywords = SEARCHABLE_CATEGORIES.includes(place.category) ? [place.category] : [];
  return {
    place,
    names: termsByName.map((terms) => terms.join(' ')),
    terms: [...termsByName.flat(), ...keywords],
  };
}

/** Indexes each street once, and matches house numbers exactly within the streets that it finds. */
function createAddressSearch(addresses: readonly Place[]): TextSearch<Entry> {
  const streets = new Map<string, { terms: string[]; entries: Entry[] }>();
  for (const entry of addresses.map(createEntry)) {
    const terms = entry.terms.filter((term) => !hasDigit(term));
    const street = streets.get(terms.join()) ?? { terms, entries: [] };
    street.entries.push(entry);
    streets.set(terms.join(), street);
  }
  const searchStreets = createTextSearch([...streets.values()]);

  return (terms, maxEditCount) => {
    const numbers = terms.filter(hasDigit);
    const words = terms.filter((term) => !hasDigit(term));
    return searchStreets(words, maxEditCount).flatMap(({ entries }) =>
      entries.filter((entry) => numbers.every((number) => entry.terms.includes(number))),
    );
  };
}

/** Lower is better: the whole name, then a station or police station, then any other match. */
function getMatchRank({ names, place }: Entry, query: string): number {
  const isProminent = SEARCHABLE_CATEGORIES.includes(place.category);
  if (names.includes(query)) return isProminent ? 0 : 1;
  return isProminent && query.length >= 3 ? 2 : 3;
}

export function createPlaceIndex(places: readonly Place[]): PlaceIndex {
  const isAddress = ({ category }: Place) => category === 'address';
  const searchNames = createTextSearch(
    places.filter((place) => !isAddress(place)).map(createEntry),
  );
  // Addresses are most of a town's places, so they are indexed only once a query needs them.
  let searchAddresses: TextSearch<Entry> | undefined;

  function findEntries(terms: readonly string[], maxEditCount: number): Entry[] {
    const entries = searchNames(terms, maxEditCount);
    const hasNumberAndWord = terms.some(hasDigit) && !terms.every(hasDigit);
    if (!hasNumberAndWord) return entries;
    searchAddresses ??= createAddressSearch(places.filter(isAddress));
    return [...entries, ...searchAddresses(terms, maxEditCount)];
  }

  return {
    search(text, near, limit = DEFAULT_LIMIT) {
      const terms = splitIntoTerms(text.slice(0, MAX_SEARCH_LENGTH));
      const query = terms.join(' ');
      if (query === '') return [];

      const matches = new Map<Place, PlaceMatch>();
      function addMatches(maxEditCount: number) {
        findEntries(terms, maxEditCount)
          .map((entry) => ({
            place: entry.place,
            rank: getMatchRank(entry, query),
            distanceM: near && Math.round(calculateDistanceM(near, entry.place)),
          }))
          .sort(
            (first, second) =>
              first.rank - second.rank ||
              (first.distanceM ?? 0) - (second.distanceM ?? 0) ||
              first.place.name.length - second.place.name.length,
          )
          .slice(0, limit)
          .forEach(({ place, distanceM }) => matches.set(place, { place, distanceM }));
      }

      addMatches(0);
      if (matches.size < limit) addMatches(1);
      if (matches.size === 0) addMatches(2);
      return [...matches.values()].slice(0, limit);
    },
  };
}
