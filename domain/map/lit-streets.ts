import {
  type Bounds,
  type Coordinates,
  expandBounds,
  isWithinBounds,
} from '../geometry/coordinates';
import { createPointIndex } from '../geometry/point-index';
import { iterateInSteps, type Steps } from '../incremental-task';
import { FEATURE_RADIUS_M } from '../routing/scoring';
import type { MapFeature } from '../schemas/feature';
import type { StreetGraph } from '../streets/street-graph';
import { type EdgePiece, findEdgePieces, groupPiecesByKey } from './edge-pieces';

/** Returns one line for each connected group of pieces. It follows each piece out and back. */
function joinPieces(pieces: readonly EdgePiece[]): Coordinates[][] {
  const piecesByKey = groupPiecesByKey(pieces);
  const visitedPieces = new Set<EdgePiece>();
  function traverseFrom({ fromKey, line }: EdgePiece): Coordinates[] {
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
  const edges = graph.segmentIndex.findCandidates(bounds);
  const pieces: EdgePiece[] = [];
  yield* iterateInSteps(edges, (edge) => {
    if (edge.isTunnel || !edge.line.some((point) => isWithinBounds(point, bounds))) return;
    pieces.push(...findEdgePieces(edge, lightIndex.hasPointInRange));
  });
  return joinPieces(pieces).sort((first, second) => second.length - first.length);
}
