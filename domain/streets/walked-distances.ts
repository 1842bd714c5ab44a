import type { Coordinates } from '../geometry/coordinates';
import { snapToStreet, type StreetGraph, type StreetPosition } from './street-graph';
import { findPathEnd } from './street-path';
import { startStreetSearch, type StreetSearch } from './street-search';

/** Within this distance an end counts as on the street. */
const MAX_FRONTAGE_DISTANCE_M = 50;
/** A walked distance can be this much below the straight line, since it omits both frontages. */
export const MAX_OMITTED_DISTANCE_M = 2 * (MAX_FRONTAGE_DISTANCE_M + 1);
const JUNCTIONS_PER_ADVANCE = 100;

/** Returns the distance that a walk has beyond its line, given each end's distance from the street. */
export function calculateOffStreetDistanceM(...snapDistancesM: number[]): number {
  return snapDistancesM
    .map(Math.round)
    .filter((distanceM) => distanceM > MAX_FRONTAGE_DISTANCE_M)
    .reduce((sumM, distanceM) => sumM + distanceM, 0);
}

interface GraphCache {
  endByDestination: WeakMap<Coordinates, StreetPosition | null>;
  origin?: Coordinates;
  /** From `origin`. Null when it is off the graph. */
  search: StreetSearch | null;
}

const graphCaches = new WeakMap<StreetGraph, GraphCache>();

function getGraphCache(graph: StreetGraph, origin: Coordinates): GraphCache {
  const cache = graphCaches.get(graph) ?? { endByDestination: new WeakMap(), search: null };
  graphCaches.set(graph, cache);
  if (cache.origin?.lat !== origin.lat || cache.origin.lon !== origin.lon) {
    const start = snapToStreet(graph, origin);
    cache.origin = origin;
    cache.search = start && startStreetSearch(graph.topology, start);
  }
  return cache;
}

/**
 * Includes a long distance to or from the street. Returns null when either end is off the graph.
 * Successive calls with one origin share a search, which goes only as far as the farthest destination.
 */
export function calculateWalkedDistanceM(
  graph: StreetGraph,
  origin: Coordinates,
  destination: Coordinates,
): number | null {
  const { endByDestination, search } = getGraphCache(graph, origin);
  if (!endByDestination.has(destination)) {
    endByDestination.set(destination, snapToStreet(graph, destination));
  }
  const end = endByDestination.get(destination);
  if (!search || !end) return null;

  const getLengthM = () => findPathEnd(graph.topology, search.tree, end)?.lengthM ?? Infinity;
  while (search.getFinalCost() < getLengthM()) search.advance(JUNCTIONS_PER_ADVANCE);
  const offStreetM = calculateOffStreetDistanceM(
    search.tree.start.snapDistanceM,
    end.snapDistanceM,
  );
  return getLengthM() < Infinity ? getLengthM() + offStreetM : null;
}
