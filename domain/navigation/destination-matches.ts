import { calculateDistanceM } from '../geometry/coordinates';
import type { PlaceMatch } from '../places/match-list';
import type { Place } from '../places/place';
import type { MapFeature } from '../schemas/feature';

export interface DestinationMatch extends PlaceMatch {
  /** Set when the place is one of the partnership's safe spaces. */
  safeSpace?: MapFeature;
}

const MAX_MATCH_COUNT = 10;
const MAX_SAFE_SPACE_COUNT = 3;
/** The number of best matches that stay above a safe space, which may match only through a typo. */
const LEADING_PLACE_COUNT = 2;
const SAME_VENUE_DISTANCE_M = 60;

export function convertSafeSpaceToPlace({ id, name, lat, lon }: MapFeature): Place {
  return { id, name, englishName: null, category: 'safe_space', address: null, lat, lon };
}

function isSameVenue(first: Place, second: Place): boolean {
  return (
    first.name.toLowerCase() === second.name.toLowerCase() &&
    calculateDistanceM(first, second) <= SAME_VENUE_DISTANCE_M
  );
}

/** Puts safe spaces near the top of the town's places, and lists a venue that is both only once. */
export function mergeMatches(
  placeMatches: readonly PlaceMatch[],
  safeSpaceMatches: readonly DestinationMatch[],
): DestinationMatch[] {
  const safeSpaces = safeSpaceMatches.slice(0, MAX_SAFE_SPACE_COUNT);
  const places = placeMatches.map(
    (match) => safeSpaces.find(({ place }) => isSameVenue(place, match.place)) ?? match,
  );
  const ordered = [
    ...places.slice(0, LEADING_PLACE_COUNT),
    ...safeSpaces,
    ...places.slice(LEADING_PLACE_COUNT),
  ];
  return [...new Set(ordered)].slice(0, MAX_MATCH_COUNT);
}
