import type { Coordinates } from '../geometry/coordinates';
import { snapToStreet, type StreetGraph, type StreetPosition } from './street-graph';
import { findPathEnd } from './street-path';
import { startStreetSearch } from './street-search';

/** Within this distance an end counts as on the street. */
const MAX_FRONTAGE_DISTANCE_M = 50;
/** A walked distance can be this much below the straight line, since it omits both frontages. */
export const MAX_OMITTED_DISTANCE_M = 2 * (MAX_FRONTAGE_DISTANCE_M + 1);
const JUNCTIONS_PER_ADVANCE = 50;

/** Returns the distance that a walk has beyond its line, given each end's distance from the street. */
export function calculateOffStreetDistanceM(...snapDistancesM: number[]): number {
  return snapDistancesM
    .map(Math.round)
    .filter((distanceM) => distanceM > MAX_FRONTAGE_DISTANCE_M)
    .reduce((sumM, distanceM) => sumM + distanceM, 0);
}

/** Includes a long distance to or from the street. Returns null when either end is off the graph. */
type WalkedDistanceGetter = (destination: Coordinates) => number | null;

/** An origin's destinations share one search, which goes only as far as the farthest of them. */
export function createWalkedDistanceCalculator(
  graph: StreetGraph,
): (origin: Coordinates) => WalkedDistanceGetter {
  const endByDestination = new WeakMap<Coordinates, StreetPosition | null>();

  return (origin) => {
    const start = snapToStreet(graph, origin);
    if (!start) return () => null;
    const search = startStreetSearch(graph.topology, start);

    return (destination) => {
      if (!endByDestination.has(destination)) {
        endByDestination.set(destination, snapToStreet(graph, destination));
      }
      const end = endByDestination.get(destination);
      if (!end) return null;
      const getLengthM = () => findPathEnd(graph.topology, search.tree, end)?.lengthM ?? Infinity;
      while (search.getFinalCost() < getLengthM()) search.advance(JUNCTIONS_PER_ADVANCE);
      const offStreetM = calculateOffStreetDistanceM(start.snapDistanceM, end.snapDistanceM);
      return getLengthM() < Infinity ? getLengthM() + offStreetM : null;
    };
  };
}
