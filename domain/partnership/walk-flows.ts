import { isInsidePolygon } from '../geometry/polygon';
import type { Place, PlaceCategory } from '../places/place';
import type { Polygon } from '../schemas/feature';
import { snapToStreet, type StreetGraph, type StreetPosition } from '../streets/street-graph';
import { type SearchTree, searchStreets } from '../streets/street-search';
import { getEdgeIndex, getStartJunction } from '../streets/topology';

export interface WalkFlows {
  walkCount: number;
  /** By edge: the walks that follow it from end to end. */
  walkCountByEdge: Uint32Array;
}

const VENUE_CATEGORIES: PlaceCategory[] = [
  'bar',
  'nightclub',
  'restaurant',
  'takeaway',
  'cinema',
  'theatre',
];
const STOP_CATEGORIES: PlaceCategory[] = [
  'station',
  'metro',
  'bus_station',
  'bus_stop',
  'tram_stop',
  'ferry',
  'taxi',
];
const MAX_WALK_LENGTH_M = 1_500;

/** A way with opening hours is closed at night, when a lamp matters. */
function closeEdgesWithHours(graph: StreetGraph): StreetGraph {
  const isEdgeClosed = Uint8Array.from(graph.edges, ({ hours }) => Number(hours !== null));
  return { ...graph, topology: { ...graph.topology, isEdgeClosed } };
}

/** Returns the last junction of the shortest walk to `venue`, or null when there is no such walk. */
function findLastJunction({ start, lengthsM }: SearchTree, { edge, offsetM }: StreetPosition) {
  if (edge.index === start.edge.index) return null;
  const viaStartM = lengthsM[edge.fromJunction]! + offsetM;
  const viaEndM = lengthsM[edge.toJunction]! + edge.lengthM - offsetM;
  if (Math.min(viaStartM, viaEndM) > MAX_WALK_LENGTH_M) return null;
  return viaStartM <= viaEndM ? edge.fromJunction : edge.toJunction;
}

/** Counts the shortest walks between every venue and every stop inside `boundary`. */
export function calculateWalkFlows(
  townGraph: StreetGraph,
  places: readonly Place[],
  boundary: Polygon,
): WalkFlows {
  const graph = closeEdgesWithHours(townGraph);
  const { topology } = graph;
  const snapPlaces = (categories: PlaceCategory[]) =>
    places
      .filter((place) => categories.includes(place.category) && isInsidePolygon(place, boundary))
      .flatMap((place) => snapToStreet(graph, place) ?? []);
  const venues = snapPlaces(VENUE_CATEGORIES);
  const walkCountByEdge = new Uint32Array(graph.edges.length);
  let walkCount = 0;

  for (const stop of snapPlaces(STOP_CATEGORIES)) {
    const tree = searchStreets(topology, stop, { maxLengthM: MAX_WALK_LENGTH_M });
    const walkCountByJunction = new Uint32Array(topology.junctionCount);
    for (const venue of venues) {
      const junction = findLastJunction(tree, venue);
      if (junction === null) continue;
      walkCountByJunction[junction]! += 1;
      walkCount += 1;
    }
    // From the leaves to the root, each junction passes its walks to the one before it.
    for (const junction of tree.settledJunctions.reverse()) {
      const arc = tree.lastArcs[junction]!;
      if (getEdgeIndex(arc) === stop.edge.index) continue;
      walkCountByEdge[getEdgeIndex(arc)]! += walkCountByJunction[junction]!;
      walkCountByJunction[getStartJunction(topology, arc)]! += walkCountByJunction[junction]!;
    }
  }
  return { walkCount, walkCountByEdge };
}
