import type { Coordinates } from '../geometry/coordinates';
import { snapToStreet, type StreetGraph } from './street-graph';
import { findPathEnd } from './street-path';
import { searchStreets } from './street-search';

/** Within this distance an end counts as on the street. */
const MAX_FRONTAGE_DISTANCE_M = 50;

/** Returns the distance that a walk has beyond its line, given each end's distance from the street. */
export function calculateOffStreetDistanceM(...snapDistancesM: number[]): number {
  return snapDistancesM
    .map(Math.round)
    .filter((distanceM) => distanceM > MAX_FRONTAGE_DISTANCE_M)
    .reduce((sumM, distanceM) => sumM + distanceM, 0);
}

/**
 * Returns a function that gives the walked distance to each destination from one search, including a long
 * distance to or from the street. An entry is null when either end is off the graph.
 */
export function createWalkedDistanceCalculator(
  graph: StreetGraph,
  destinations: readonly Coordinates[],
): (origin: Coordinates) => (number | null)[] {
  const ends = destinations.map((destination) => snapToStreet(graph, destination));

  return (origin) => {
    const start = snapToStreet(graph, origin);
    if (!start || ends.length === 0) return ends.map(() => null);

    const tree = searchStreets(graph.topology, start);
    return ends.map((end) => {
      const pathEnd = end && findPathEnd(graph.topology, tree, end);
      if (!pathEnd) return null;
      return pathEnd.lengthM + calculateOffStreetDistanceM(start.snapDistanceM, end.snapDistanceM);
    });
  };
}
