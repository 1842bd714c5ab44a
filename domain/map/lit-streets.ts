import {
  type Bounds,
  type Coordinates,
  expandBounds,
  isWithinBounds,
} from '../geometry/coordinates';
import { createPointIndex, type PointIndex } from '../geometry/point-index';
import { createLineLocator, sliceLine } from '../geometry/polyline';
import type { Steps } from '../incremental-task';
import { FEATURE_RADIUS_M } from '../routing/scoring';
import type { MapFeature } from '../schemas/feature';
import type { Edge, StreetGraph } from '../streets/street-graph';

/** A lit part of an edge. An end that is not at a junction has a key of its own. */
interface LitPiece {
  line: readonly Coordinates[];
  fromKey: number | string;
  toKey: number | string;
}

const SAMPLE_INTERVAL_M = 15;
const EDGES_PER_STEP = 150;

function findLitPieces(edge: Edge, lights: PointIndex<Coordinates>): LitPiece[] {
  const sampleCount = Math.ceil(edge.lengthM / SAMPLE_INTERVAL_M);
  const intervalM = edge.lengthM / sampleCount;
  const locatePoint = createLineLocator(edge.line);
  const pieces: LitPiece[] = [];
  let startIndex = 0;
  for (let index = 0; index <= sampleCount; index++) {
    const isEnd = index === sampleCount;
    if (!isEnd && lights.hasPointInRange(locatePoint((index + 0.5) * intervalM))) continue;
    if (index > startIndex) {
      const isWholeEdge = startIndex === 0 && isEnd;
      pieces.push({
        line: isWholeEdge
          ? edge.line
          : sliceLine(edge.line, startIndex * intervalM, index * intervalM),
        fromKey: startIndex === 0 ? edge.fromJunction : `${edge.index}:${startIndex}`,
        toKey: isEnd ? edge.toJunction : `${edge.index}:${index}`,
      });
    }
    startIndex = index + 1;
  }
  return pieces;
}

/** Returns one line for each connected group of pieces. It follows each piece out and back. */
function joinPieces(pieces: readonly LitPiece[]): Coordinates[][] {
  const piecesByKey = new Map<LitPiece['fromKey'], LitPiece[]>();
  for (const piece of pieces) {
    for (const key of [piece.fromKey, piece.toKey]) {
      piecesByKey.set(key, [...(piecesByKey.get(key) ?? []), piece]);
    }
  }

  const visitedPieces = new Set<LitPiece>();
  function traverseFrom({ fromKey, line }: LitPiece): Coordinates[] {
    const points = line.slice(0, 1);
    const stack = [{ key: fromKey, returnLine: [] as readonly Coordinates[] }];
    for (let top = stack.at(-1); top; top = stack.at(-1)) {
      const piece = piecesByKey.get(top.key)?.find((candidate) => !visitedPieces.has(candidate));
      if (!piece) {
        points.push(...top.returnLine.slice(1));
        stack.pop();
        continue;
      }
      visitedPieces.add(piece);
      const reversedLine = [...piece.line].reverse();
      const isForward = piece.fromKey === top.key;
      points.push(...(isForward ? piece.line : reversedLine).slice(1));
      stack.push({
        key: isForward ? piece.toKey : piece.fromKey,
        returnLine: isForward ? reversedLine : piece.line,
      });
    }
    return points;
  }
  return pieces.flatMap((piece) => (visitedPieces.has(piece) ? [] : [traverseFrom(piece)]));
}

/**
 * Returns the ways in `bounds` that the score counts as lit, as few lines as possible, with the most
 * points first. A native polyline cannot branch or break, so a line retraces its branches.
 */
export function* traceLitStreetsInSteps(
  graph: StreetGraph,
  features: readonly MapFeature[],
  bounds: Bounds,
): Steps<Coordinates[][]> {
  const lightBounds = expandBounds(bounds, FEATURE_RADIUS_M.light);
  const lights = features.filter(
    (feature) => feature.type === 'light' && feature.active && isWithinBounds(feature, lightBounds),
  );
  yield;
  const lightIndex = createPointIndex(lights, FEATURE_RADIUS_M.light);
  yield;
  const edges = graph.edges.filter(
    ({ isTunnel, line }) => !isTunnel && line.some((point) => isWithinBounds(point, bounds)),
  );
  const pieces: LitPiece[] = [];
  for (const [index, edge] of edges.entries()) {
    if (index % EDGES_PER_STEP === 0) yield;
    pieces.push(...findLitPieces(edge, lightIndex));
  }
  yield;
  return joinPieces(pieces).sort((first, second) => second.length - first.length);
}
