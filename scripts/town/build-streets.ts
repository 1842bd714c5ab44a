import type { Coordinates } from '@domain/geometry/coordinates';
import { calculateLineLengthM, encodePolyline } from '@domain/geometry/polyline';
import type { StreetData, WayKind } from '@domain/streets/street-data';

import { type Extract, type OsmNode, splitAtMissingNodes, type Tags } from './extract';
import { createPavementNamer } from './pavement-names';
import { getWayKind, isBlockingNode, isTunnel, isWalkable } from './walking-rules';

interface WayPart {
  tags: Tags;
  nodes: OsmNode[];
}

export interface ImportedEdge {
  /** Edges that hold the same object meet there. */
  from: Coordinates;
  to: Coordinates;
  line: Coordinates[];
  name: string | null;
  kind: WayKind;
  isTunnel: boolean;
}

/** Includes the outlines of pedestrian squares, which multipolygons tag on the relation. */
function listWalkableParts(extract: Extract): WayPart[] {
  const walkableWays = new Map([...extract.ways].filter(([, way]) => isWalkable(way.tags)));
  for (const { tags, members } of extract.multipolygons.filter(({ tags }) => isWalkable(tags))) {
    for (const { wayId } of members) {
      const way = extract.ways.get(wayId);
      if (way && !way.tags.highway) walkableWays.set(wayId, { tags, refs: way.refs });
    }
  }
  return [...walkableWays.values()].flatMap(({ tags, refs }) =>
    splitAtMissingNodes(extract, refs).map((nodes) => ({ tags, nodes })),
  );
}

function splitIntoEdges(parts: readonly WayPart[]): ImportedEdge[] {
  const useCounts = new Map<OsmNode, number>();
  for (const node of parts.flatMap(({ nodes }) => nodes)) {
    useCounts.set(node, (useCounts.get(node) ?? 0) + 1);
  }
  // Each edge gets its own copy of a blocking node, so that edges end there without meeting.
  const getJunction = (node: OsmNode) => (isBlockingNode(node.tags) ? { ...node } : node);

  const edges: ImportedEdge[] = [];
  for (const { tags, nodes } of parts) {
    let startIndex = 0;
    nodes.forEach((node, index) => {
      const start = nodes[startIndex];
      const isEnd =
        index === nodes.length - 1 || useCounts.get(node) !== 1 || isBlockingNode(node.tags);
      if (!start || index === 0 || !isEnd) return;
      edges.push({
        from: getJunction(start),
        to: getJunction(node),
        line: nodes.slice(startIndex, index + 1),
        name: tags.name?.trim() || null,
        kind: getWayKind(tags),
        isTunnel: isTunnel(tags),
      });
      startIndex = index;
    });
  }
  return edges;
}

/** Returns the connected component with the greatest total length, in breadth-first order. */
function selectLargestComponent(edges: readonly ImportedEdge[]): ImportedEdge[] {
  const edgesByJunction = new Map<Coordinates, ImportedEdge[]>();
  for (const edge of edges) {
    for (const junction of [edge.from, edge.to]) {
      edgesByJunction.set(junction, [...(edgesByJunction.get(junction) ?? []), edge]);
    }
  }

  const unvisited = new Set(edges);
  let largest = { edges: new Array<ImportedEdge>(), lengthM: 0 };
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const component = { edges: [seed], lengthM: 0 };
    for (const { from, to, line } of component.edges) {
      component.lengthM += calculateLineLengthM(line);
      const neighbours = [from, to].flatMap((junction) => edgesByJunction.get(junction) ?? []);
      component.edges.push(...neighbours.filter((neighbour) => unvisited.delete(neighbour)));
    }
    if (component.lengthM > largest.lengthM) largest = component;
  }
  return largest.edges;
}

/** Returns the index of `key`, and assigns the next one on first use. */
function assignIndex<Key>(indexes: Map<Key, number>, key: Key): number {
  const index = indexes.get(key) ?? indexes.size;
  indexes.set(key, index);
  return index;
}

export function buildStreets(extract: Extract): StreetData {
  const component = selectLargestComponent(splitIntoEdges(listWalkableParts(extract)));
  if (component.every((edge) => edge.isTunnel)) {
    throw new Error('The extract contains no walkable street');
  }

  const findPavementName = createPavementNamer(extract);
  const junctionIndexes = new Map<Coordinates, number>();
  const nameIndexes = new Map<string, number>();
  const edges = component.map((edge): StreetData['edges'][number] => {
    const isPavement = edge.kind !== 'street' && edge.kind !== 'steps' && !edge.isTunnel;
    const name = edge.name ?? (isPavement ? findPavementName(edge.line) : null);
    return [
      assignIndex(junctionIndexes, edge.from),
      assignIndex(junctionIndexes, edge.to),
      name === null ? null : assignIndex(nameIndexes, name),
      edge.kind,
      edge.isTunnel,
      encodePolyline(edge.line),
    ];
  });
  return {
    junctionCount: junctionIndexes.size,
    names: [...nameIndexes.keys()],
    edges,
    hours: [],
    barriers: [],
  };
}
