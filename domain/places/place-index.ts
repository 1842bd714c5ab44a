import type { Coordinates } from '../geometry/coordinates';
import { runAllSteps, type Steps } from '../incremental-task';
import { MAX_SEARCH_LENGTH } from '../limits';
import { createAddressIndex } from './address-index';
import { createMatchList, type MatchList, type PlaceMatch } from './match-list';
import { createNameIndex, type NameEntry } from './name-index';
import { type Place, PLACE_CATEGORIES, type PlaceCategory } from './place';
import { KIND_PHRASES } from './place-kinds';
import { compactPostcode, createQueryReader, type SearchQuery } from './search-query';
import { splitIntoKeyTerms } from './search-terms';

export interface PlaceIndex {
  /** Returns the best matches first, and among equal matches the nearest, then the shortest name. */
  search(text: string, near: Coordinates | null, limit?: number): PlaceMatch[];
}

interface PlaceEntry extends NameEntry {
  place: Place;
  otherName?: string;
  /** Added to the cost of the text. */
  baseCost: number;
}

const DEFAULT_LIMIT = 10;
const PLACES_PER_STEP = 250;
const OTHER_NAME_COST = 1;
const DEFAULT_CATEGORY_COST = 2;
/** Stations are likely destinations. Stops and car parks are often named after the likely one. */
const CATEGORY_COSTS: Partial<Record<PlaceCategory, number>> = {
  station: 0,
  metro: 0,
  bus_station: 0,
  police: 0,
  hospital: 0,
  bus_stop: 3,
  tram_stop: 3,
  parking: 3,
  cash_machine: 3,
};
/** A shorter prefix of a kind would fill the list with places whose names do not match. */
const MIN_KIND_PREFIX_LENGTH = 4;
const INEXACT_KIND_COST = 3;

function createPlaceNameIndex() {
  const nameIndex = createNameIndex<PlaceEntry>();
  const termsByText = new Map<string, string[]>();

  /** Many places share a street and a kind. */
  function getSharedTerms(text: string): string[] {
    const terms = termsByText.get(text) ?? [...new Set(splitIntoKeyTerms(text))];
    termsByText.set(text, terms);
    return terms;
  }

  return {
    add(place: Place, otherNames: readonly string[]) {
      const contextTerms = getSharedTerms(place.address ?? '').concat(
        getSharedTerms(KIND_PHRASES[place.category]?.join(' ') ?? ''),
      );
      const baseCost = CATEGORY_COSTS[place.category] ?? DEFAULT_CATEGORY_COST;
      nameIndex.add({ nameTerms: splitIntoKeyTerms(place.name), contextTerms, place, baseCost });
      otherNames.forEach((otherName) =>
        nameIndex.add({
          nameTerms: splitIntoKeyTerms(otherName),
          contextTerms,
          place,
          otherName,
          baseCost: baseCost + OTHER_NAME_COST,
        }),
      );
    },
    search: (query: SearchQuery, matches: MatchList) =>
      nameIndex.search(
        query.terms,
        () => matches.getMaxCost() - query.cost,
        (entry, cost) =>
          matches.add(entry.place, query.cost + cost + entry.baseCost, entry.otherName),
      ),
  };
}

function createKindIndex() {
  const placesByCategory = new Map<PlaceCategory, Place[]>();
  const phraseIndex = createNameIndex<NameEntry & { places: Place[] }>();
  for (const category of PLACE_CATEGORIES) {
    const places: Place[] = [];
    placesByCategory.set(category, places);
    for (const phrase of KIND_PHRASES[category] ?? []) {
      phraseIndex.add({ nameTerms: splitIntoKeyTerms(phrase), contextTerms: [], places });
    }
  }

  return {
    add: (place: Place) => placesByCategory.get(place.category)?.push(place),
    search({ terms, cost: queryCost }: SearchQuery, matches: MatchList) {
      const hasMinLength = terms.join('').length >= MIN_KIND_PREFIX_LENGTH;
      phraseIndex.search(terms, matches.getMaxCost, ({ nameTerms, places }, cost) => {
        if (nameTerms.length !== terms.length || (cost > 0 && !hasMinLength)) return;
        const kindCost = queryCost + (cost === 0 ? 0 : cost + INEXACT_KIND_COST);
        if (kindCost <= matches.getMaxCost())
          places.forEach((place) => matches.add(place, kindCost));
      });
    },
  };
}

function createPostcodeIndex() {
  const entries: { code: string; place: Place }[] = [];
  return {
    add: (place: Place) => entries.push({ code: compactPostcode(place.name), place }),
    search({ terms, postcode, cost }: SearchQuery, matches: MatchList) {
      if (!postcode || terms.length > 0) return;
      entries.forEach(({ code, place }) => {
        if (code.startsWith(postcode)) matches.add(place, cost);
      });
    },
  };
}

export function* createPlaceIndexInSteps(
  places: Iterable<Place>,
  townName: string,
): Steps<PlaceIndex> {
  const queryReader = createQueryReader();
  const names = createPlaceNameIndex();
  const addresses = createAddressIndex();
  const kinds = createKindIndex();
  const postcodes = createPostcodeIndex();
  queryReader.addLocality(townName);

  function addPlace(place: Place) {
    const { category, englishName } = place;
    if (category === 'address' && addresses.addAddress(place)) return;
    if (category === 'postcode') return void postcodes.add(place);
    const otherNames = (englishName ? [englishName] : []).concat(place.otherNames ?? []);
    names.add(place, otherNames);
    kinds.add(place);
    if (category === 'street' || category === 'square') addresses.addStreet(place, otherNames);
    if (category === 'area') queryReader.addLocality(place.name);
  }

  let placeCount = 0;
  for (const place of places) {
    if (placeCount++ % PLACES_PER_STEP === 0) yield;
    addPlace(place);
  }

  return {
    search(text, near, limit = DEFAULT_LIMIT) {
      for (const queries of queryReader.read(text.slice(0, MAX_SEARCH_LENGTH))) {
        const matchList = createMatchList(near, queries[0]?.postcode ?? null, limit);
        for (const query of queries) {
          for (const index of [postcodes, names, addresses, kinds]) index.search(query, matchList);
        }
        const matches = matchList.getMatches();
        if (matches.length > 0) return matches;
      }
      return [];
    },
  };
}

export function createPlaceIndex(places: Iterable<Place>, townName: string): PlaceIndex {
  return runAllSteps(createPlaceIndexInSteps(places, townName));
}
