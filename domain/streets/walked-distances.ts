import type { Coordinates } from '../geometry/coordinates';
import { snapToStreet, type StreetGraph } from './street-graph';
import { findPathEnd } from './street-path';
import { searchStreets } from './street-search';

/**
 * Returns the walked distance to each destination from one search, including the distance to and
 * from the street. An entry is null when either end is off the graph.
 */
export function calculateWalkedDistancesM(
  graph: StreetGraph,
  origin: Coordinates,
  destinations: readonly Coordinates[],
): (number | null)[] {
  const start = snapToStreet(graph, origin);
  if (!start || destinations.length === 0) return destinations.map(() => null);

  const tree = searchStreets(graph.topology, start);
  return destinations.map((destination) => {
    const end = snapToStreet(graph, destination);
    const pathEnd = end && findPathEnd(graph.topology, tree, end);
    return pathEnd && start.snapDistanceM + pathEnd.lengthM + end.snapDistanceM;
  });
}
