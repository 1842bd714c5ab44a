import { calculateDistanceM, roundCoordinates } from '@domain/geometry/coordinates';
import { interpolateCoordinates } from '@domain/geometry/polyline';
import type { WayKind } from '@domain/streets/street-data';

import { ALWAYS_OPEN, intersectMinutes, NEVER_OPEN } from './access-hours';
import { type Extract, type OsmNode, splitAtMissingNodes, type Tags } from './extract';
import { createSurroundingsFinder, type Surroundings } from './surroundings';
import {
  getNodeMinutes,
  getWayKind,
  getWayMinutes,
  hasSteps,
  isDoor,
  isTunnel,
} from './walking-rules';

interface WayPart {
  tags: Tags;
  nodes: OsmNode[];
}

export interface ImportedEdge extends Surroundings {
  /** Edges that hold the same object meet there. */
  from: OsmNode;
  to: OsmNode;
  line: OsmNode[];
  name: string | null;
  kind: WayKind;
  isTunnel: boolean;
}

/** What a function of 512 MiB holds beside the greatest number of features. */
const MAX_STREET_POINT_COUNT = 100_000;
/** A gate restricts this much of the way on each side of it, so the rest can be walked up to it. */
const GATE_RADIUS_M = 1;

/** Includes the outlines of pedestrian squares, which multipolygons tag on the relation. */
function listWalkableParts(extract: Extract): WayPart[] {
  const isWalkable = ({ tags }: { tags: Tags }) => getWayMinutes(tags) !== NEVER_OPEN;
  const walkableWays = new Map([...extract.ways].filter(([, way]) => isWalkable(way)));
  for (const { tags, members } of extract.multipolygons.filter(isWalkable)) {
    for (const { wayId } of members) {
      const way = extract.ways.get(wayId);
      if (way && !way.tags.highway) {
        walkableWays.set(wayId, { tags: { ...tags, area: 'yes' }, refs: way.refs });
      }
    }
  }
  return [...walkableWays.values()].flatMap(({ tags, refs }) =>
    splitAtMissingNodes(extract, refs).map((nodes) => ({ tags, nodes })),
  );
}

function isGate({ tags }: OsmNode): boolean {
  return hasSteps(tags) || getNodeMinutes(tags) !== ALWAYS_OPEN;
}

/** Adds a node on each side of every gate. */
function addGateNodes(nodes: readonly OsmNode[]): OsmNode[] {
  return nodes.flatMap((node, index) => {
    if (!isGate(node)) return [node];
    const createNodeTowards = (neighbour: OsmNode | undefined): OsmNode[] => {
      if (!neighbour) return [];
      const fraction = Math.min(1 / 3, GATE_RADIUS_M / calculateDistanceM(node, neighbour));
      const position = roundCoordinates(interpolateCoordinates(node, neighbour, fraction));
      return [{ id: node.id, tags: {}, ...position }];
    };
    return [...createNodeTowards(nodes[index - 1]), node, ...createNodeTowards(nodes[index + 1])];
  });
}

/** Returns an edge for each pair of consecutive nodes that is ever open. */
function listSegments(
  part: WayPart,
  findSurroundings: ReturnType<typeof createSurroundingsFinder>,
): ImportedEdge[] {
  const { tags } = part;
  // A walk round a square passes the doors and gates on its outline without going through them.
  const isOutline = tags.area === 'yes';
  const nodes = isOutline ? part.nodes : addGateNodes(part.nodes);
  const hasDoor = !isOutline && nodes.some((node) => isDoor(node.tags));
  const wayMinutes = getWayMinutes(tags);

  return nodes.slice(1).flatMap((to, index) => {
    const from = nodes[index]!;
    const gates = isOutline ? [] : [from.tags, to.tags];
    const surroundings = findSurroundings(tags, hasDoor, from, to);
    const openMinutes = [wayMinutes, surroundings.openMinutes, ...gates.map(getNodeMinutes)].reduce(
      intersectMinutes,
    );
    if (!openMinutes.includes(1)) return [];
    return {
      from,
      to,
      line: [from, to],
      name: tags.name?.trim() || null,
      kind: gates.some(hasSteps) ? 'steps' : getWayKind(tags),
      isTunnel: isTunnel(tags),
      isolation: surroundings.isolation,
      openMinutes,
    };
  });
}

function hasSameRules(first: ImportedEdge, second: ImportedEdge): boolean {
  return (
    first.kind === second.kind &&
    first.isolation === second.isolation &&
    Buffer.compare(first.openMinutes, second.openMinutes) === 0
  );
}

/** Splits the walkable ways at junctions, and wherever their hours or surroundings change. */
export function buildEdges(extract: Extract): ImportedEdge[] {
  const parts = listWalkableParts(extract);
  const useCounts = new Map<OsmNode, number>();
  for (const node of parts.flatMap(({ nodes }) => nodes)) {
    useCounts.set(node, (useCounts.get(node) ?? 0) + 1);
  }
  if (useCounts.size > MAX_STREET_POINT_COUNT) {
    throw new Error(
      `The extract's walkable ways have ${useCounts.size} points, and the limit is ${MAX_STREET_POINT_COUNT}. Use an extract of a smaller area.`,
    );
  }

  const findSurroundings = createSurroundingsFinder(extract);
  return parts.flatMap((part) => {
    const edges: ImportedEdge[] = [];
    for (const segment of listSegments(part, findSurroundings)) {
      const edge = edges.at(-1);
      const isJunction = (useCounts.get(segment.from) ?? 1) > 1;
      if (edge?.to === segment.from && !isJunction && hasSameRules(edge, segment)) {
        edge.to = segment.to;
        edge.line.push(segment.to);
      } else {
        edges.push(segment);
      }
    }
    return edges;
  });
}
