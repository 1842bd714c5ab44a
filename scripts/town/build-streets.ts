import { appendToGroup } from '@domain/append-to-group';
import type { Coordinates } from '@domain/geometry/coordinates';
import { calculateLineLengthM, encodePolyline } from '@domain/geometry/polyline';
import { runAllSteps } from '@domain/incremental-task';
import { precomputeStreetsInSteps } from '@domain/streets/precompute-streets';
import type { StreetData } from '@domain/streets/street-data';

import { convertToOpeningHours } from './access-hours';
import { buildBarriers } from './build-barriers';
import { buildEdges, type ImportedEdge } from './build-edges';
import type { Extract, OsmNode } from './extract';
import { createPavementNamer } from './pavement-names';

const MAX_BARRIER_SEGMENT_COUNT = 20;

/** Returns the connected component with the greatest total length, in breadth-first order. */
function selectLargestComponent(edges: readonly ImportedEdge[]): ImportedEdge[] {
  const edgesByJunction = new Map<OsmNode, ImportedEdge[]>();
  for (const edge of edges) {
    for (const junction of [edge.from, edge.to]) {
      appendToGroup(edgesByJunction, junction, edge);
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

/** A query decodes and scans each barrier that is near, so a long shore is stored in parts. */
function splitBarrier(line: Coordinates[]): Coordinates[][] {
  const parts: Coordinates[][] = [];
  for (let start = 0; start < line.length - 1; start += MAX_BARRIER_SEGMENT_COUNT) {
    parts.push(line.slice(start, start + MAX_BARRIER_SEGMENT_COUNT + 1));
  }
  return parts;
}

export function buildStreets(extract: Extract): StreetData {
  const component = selectLargestComponent(buildEdges(extract));
  if (component.every((edge) => edge.isTunnel)) {
    throw new Error('The extract contains no walkable street');
  }

  const findPavementName = createPavementNamer(extract);
  const junctionIndexes = new Map<OsmNode, number>();
  const nameIndexes = new Map<string, number>();
  const hoursIndexes = new Map<string, number>();
  const hours: StreetData['hours'] = [];
  const edges = component.map((edge): StreetData['edges'][number] => {
    const isPavement = edge.kind !== 'street' && edge.kind !== 'steps' && !edge.isTunnel;
    const name = edge.name ?? (isPavement ? findPavementName(edge.line) : null);
    const week = convertToOpeningHours(edge.openMinutes);
    const hoursIndex = week && assignIndex(hoursIndexes, JSON.stringify(week));
    if (week && hoursIndex === hours.length) hours.push(week);
    return [
      assignIndex(junctionIndexes, edge.from),
      assignIndex(junctionIndexes, edge.to),
      name === null ? null : assignIndex(nameIndexes, name),
      edge.kind,
      edge.isTunnel,
      encodePolyline(edge.line),
      edge.isolation,
      hoursIndex,
    ];
  });
  const streets = {
    junctionCount: junctionIndexes.size,
    names: [...nameIndexes.keys()],
    edges,
    hours,
    barriers: buildBarriers(extract).flatMap(splitBarrier).map(encodePolyline),
  };
  return { ...streets, precomputed: runAllSteps(precomputeStreetsInSteps(streets)) };
}
