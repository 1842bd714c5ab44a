import MiniSearch, { type SearchOptions } from 'minisearch';

import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import { MAX_SEARCH_LENGTH } from '../limits';
import type { Place, PlaceCategory } from './place';
import { splitIntoTerms } from './search-terms';

export interface PlaceMatch {
  place: Place;
  /** In a straight line. Null when the search has no position. */
  distanceM: number | null;
}

export interface PlaceIndex {
  /** Returns the best matches first, and the nearest first among equal matches. */
  search(text: string, near: Coordinates | null, limit?: number): PlaceMatch[];
}

interface Entry {
  id: number;
  place: Place;
  /** The place's names as normalised terms joined by spaces. */
  names: string[];
  text: string;
}

const DEFAULT_LIMIT = 20;
/** People search for these by kind, and their names often omit it. */
const SEARCHABLE_CATEGORIES: PlaceCategory[] = ['station', 'police'];

const hasDigit = (text: string) => /\d/.test(text);

/** A number or a short word with one edit is a different word, not a typo. */
function allowEdits(editCount: number): SearchOptions {
  return { fuzzy: (term) => (term.length >= editCount + 3 && !hasDigit(term) ? editCount : false) };
}

function createTextIndex(places: readonly Place[]) {
  const entries = places.map((place, id): Entry => {
    const names = [place.name, place.englishName].flatMap((name) =>
      name ? [splitIntoTerms(name).join(' ')] : [],
    );
    const keyword = SEARCHABLE_CATEGORIES.includes(place.category) ? [place.category] : [];
    return { id, place, names, text: [...names, ...keyword].join(' ') };
  });
  const index = new MiniSearch<Entry>({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    searchOptions: { combineWith: 'AND', prefix: true },
  });
  index.addAll(entries);
  return (query: string, options: SearchOptions) =>
    index.search(query, options).flatMap(({ id }) => entries[id] ?? []);
}

/** Lower is better: the whole name, then a station or police station, then any other match. */
function getMatchRank({ names, place }: Entry, query: string): number {
  const isProminent = SEARCHABLE_CATEGORIES.includes(place.category);
  if (names.includes(query)) return isProminent ? 0 : 1;
  return isProminent && query.length >= 3 ? 2 : 3;
}

export function createPlaceIndex(places: readonly Place[]): PlaceIndex {
  const searchNames = createTextIndex(places.filter(({ category }) => category !== 'address'));
  // Addresses are most of a town's places, so they are indexed only once a query needs them.
  let searchAddresses: typeof searchNames | undefined;

  function findEntries(query: string, options: SearchOptions): Entry[] {
    const entries = searchNames(query, options);
    if (!hasDigit(query) || !/[^\d ]/.test(query)) return entries;
    searchAddresses ??= createTextIndex(places.filter(({ category }) => category === 'address'));
    // House number 1 must not match 10 to 199.
    return [
      ...entries,
      ...searchAddresses(query, { ...options, prefix: (term) => !hasDigit(term) }),
    ];
  }

  return {
    search(text, near, limit = DEFAULT_LIMIT) {
      const query = splitIntoTerms(text.slice(0, MAX_SEARCH_LENGTH)).join(' ');
      if (query === '') return [];

      const matches = new Map<Place, PlaceMatch>();
      function addMatches(options: SearchOptions) {
        findEntries(query, options)
          .map((entry) => ({
            place: entry.place,
            rank: getMatchRank(entry, query),
            distanceM: near && Math.round(calculateDistanceM(near, entry.place)),
          }))
          .sort(
            (first, second) =>
              first.rank - second.rank || (first.distanceM ?? 0) - (second.distanceM ?? 0),
          )
          .forEach(({ place, distanceM }) => matches.set(place, { place, distanceM }));
      }

      addMatches({});
      if (matches.size < limit) addMatches(allowEdits(1));
      if (matches.size === 0) addMatches(allowEdits(2));
      return [...matches.values()].slice(0, limit);
    },
  };
}
