import type { Coordinates } from '../geometry/coordinates';
import { snapToStreet, type StreetGraph, type StreetPosition } from './street-graph';
import { findPathEnd } from './street-path';
import { searchStreets } from './street-search';

/** Within this distance an end is on the street, so a walked distance equals its route's length. */
const MAX_FRONTAGE_DISTANCE_M = 50;

function getOffStreetDistanceM({ snapDistanceM }: StreetPosition): number {
  return snapDistanceM > MAX_FRONTAGE_DISTANCE_M ? snapDistanceM : 0;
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
      return pathEnd && getOffStreetDistanceM(start) + pathEnd.lengthM + getOffStreetDistanceM(end);
    });
  };
}
