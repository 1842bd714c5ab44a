import { getOpeningStatus } from '../hours/opening-hours';
import type { OpeningHours } from '../schemas/feature';
import type { StreetClosure } from '../schemas/street-closure';
import { listEdgesAlong, selectCurrentClosures } from './street-closures';
import type { StreetGraph } from './street-graph';
import { getEdgeIndex, getEndJunction, type Topology } from './topology';

/** Everything that decides which edges a walk may use. */
export interface AccessConditions {
  atMs: number;
  timeZone: string;
  isStepFree?: boolean;
  closures?: readonly StreetClosure[];
}

/**
 * A disconnected component shorter than this is an enclosure, such as a locked park, not a
 * district.
 */
const MIN_DISTRICT_LENGTH_M = 10_000;
const MAX_CACHED_GRAPH_COUNT = 4;

const openGraphCaches = new WeakMap<StreetGraph, Map<string, StreetGraph>>();

/** A way that closes soon counts as closed, so that no walker arrives late or is locked in. */
function listClosedEdgeIndexes(graph: StreetGraph, conditions: AccessConditions): number[] {
  const { atMs, timeZone, isStepFree, closures = [] } = conditions;
  const closedWeeks = new Set<OpeningHours | null>();
  for (const hours of new Set(graph.restrictedEdges.map((edge) => edge.hours))) {
    if (hours && getOpeningStatus(hours, atMs, timeZone).state !== 'open') closedWeeks.add(hours);
  }
  return graph.restrictedEdges
    .filter(({ hours, kind }) => closedWeeks.has(hours) || (isStepFree && kind === 'steps'))
    .map(({ index }) => index)
    .concat(
      selectCurrentClosures(closures, atMs).flatMap(({ polyline }) =>
        listEdgesAlong(graph, polyline),
      ),
    );
}

/** Returns the connected components of the open edges. Each edge is listed once from each end. */
function listComponents(topology: Topology) {
  const { junctionCount, arcOffsets, outgoingArcs, isEdgeClosed, lengthsM } = topology;
  const isVisited = new Uint8Array(junctionCount);
  const components: { edgeIndexes: number[]; lengthM: number }[] = [];
  for (let seed = 0; seed < junctionCount; seed++) {
    if (isVisited[seed]) continue;
    isVisited[seed] = 1;
    const component = { edgeIndexes: new Array<number>(), lengthM: 0 };
    const junctions = [seed];
    for (const junction of junctions) {
      for (let offset = arcOffsets[junction]!; offset < arcOffsets[junction + 1]!; offset++) {
        const arc = outgoingArcs[offset]!;
        const edgeIndex = getEdgeIndex(arc);
        if (isEdgeClosed[edgeIndex]) continue;
        component.edgeIndexes.push(edgeIndex);
        component.lengthM += lengthsM[edgeIndex]! / 2;
        const next = getEndJunction(topology, arc);
        if (!isVisited[next]) junctions.push(next);
        isVisited[next] = 1;
      }
    }
    components.push(component);
  }
  return components;
}

/** Also closes the enclosures that `edgeIndexes` cut off, so that no end snaps into one. */
function closeEdges(graph: StreetGraph, edgeIndexes: readonly number[]): StreetGraph {
  const isEdgeClosed = graph.topology.isEdgeClosed.slice();
  for (const edgeIndex of edgeIndexes) isEdgeClosed[edgeIndex] = 1;
  const topology = { ...graph.topology, isEdgeClosed };

  const [, ...cutOffComponents] = listComponents(topology).sort(
    (first, second) => second.lengthM - first.lengthM,
  );
  for (const component of cutOffComponents) {
    if (component.lengthM >= MIN_DISTRICT_LENGTH_M) continue;
    for (const edgeIndex of component.edgeIndexes) isEdgeClosed[edgeIndex] = 1;
  }
  return { ...graph, topology };
}

/**
 * Returns `graph` with the edges closed that `conditions` rule out. Snapping and searching skip them.
 * The result is the same object for as long as the same edges are closed.
 */
export function selectOpenStreets(graph: StreetGraph, conditions: AccessConditions): StreetGraph {
  const edgeIndexes = listClosedEdgeIndexes(graph, conditions);
  if (edgeIndexes.length === 0) return graph;

  const key = edgeIndexes.join();
  const cache = openGraphCaches.get(graph) ?? new Map<string, StreetGraph>();
  openGraphCaches.set(graph, cache);
  if (!cache.has(key) && cache.size >= MAX_CACHED_GRAPH_COUNT) cache.clear();
  const openGraph = cache.get(key) ?? closeEdges(graph, edgeIndexes);
  cache.set(key, openGraph);
  return openGraph;
}
