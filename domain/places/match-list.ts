import { calculatePlanarDistanceM, type Coordinates } from '../geometry/coordinates';
import type { Place } from './place';
import { compactPostcode } from './search-query';

export interface PlaceMatch {
  place: Place;
  /** In a straight line. Null when the search has no position. */
  distanceM: number | null;
  /** The name that matched, when it is not the place's main name. */
  otherName?: string;
}

/** Keeps the best matches of one search, with each place once. */
export interface MatchList {
  add(place: Place, cost: number, otherName?: string): void;
  /** Returns the highest cost at which a match could still enter the list. */
  getMaxCost(): number;
  hasTypedPostcode(place: Place): boolean;
  getMatches(): PlaceMatch[];
}

type RankedMatch = PlaceMatch & { cost: number };

const OTHER_POSTCODE_COST = 2;

function compareMatches(first: RankedMatch, second: RankedMatch): number {
  return (
    first.cost - second.cost ||
    (first.distanceM ?? 0) - (second.distanceM ?? 0) ||
    first.place.name.length - second.place.name.length
  );
}

/** `postcode` is the compact postcode of the query, if it has one. */
export function createMatchList(
  near: Coordinates | null,
  postcode: string | null,
  limit: number,
): MatchList {
  let matches: RankedMatch[] = [];
  let lastMatch: RankedMatch | undefined;

  const hasTypedPostcode = (place: Place) =>
    postcode !== null && compactPostcode(place.postcode ?? '').startsWith(postcode);

  return {
    getMaxCost: () => lastMatch?.cost ?? Infinity,
    hasTypedPostcode,
    add(place, textCost, otherName) {
      if (lastMatch && textCost > lastMatch.cost) return;
      const cost = textCost + (postcode && !hasTypedPostcode(place) ? OTHER_POSTCODE_COST : 0);
      const distanceM = near && Math.round(calculatePlanarDistanceM(near, place));
      const match = { place, distanceM, otherName, cost };
      if (lastMatch && compareMatches(match, lastMatch) >= 0) return;
      if (matches.some((other) => other.place === place && other.cost <= cost)) return;

      matches = matches.filter((other) => other.place !== place);
      const index = matches.findIndex((other) => compareMatches(match, other) < 0);
      matches.splice(index < 0 ? matches.length : index, 0, match);
      if (matches.length > limit) matches.pop();
      lastMatch = matches[limit - 1];
    },
    getMatches: () =>
      matches.map(({ place, distanceM, otherName }) => ({ place, distanceM, otherName })),
  };
}
