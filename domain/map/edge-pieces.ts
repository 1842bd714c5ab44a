import { appendToGroup } from '../append-to-group';
import type { Coordinates } from '../geometry/coordinates';
import { createLineLocator, sliceLine } from '../geometry/polyline';
import type { Edge } from '../streets/street-graph';

/** A part of an edge. An end that is not at a junction has a key of its own. */
export interface EdgePiece {
  line: readonly Coordinates[];
  fromKey: number | string;
  toKey: number | string;
}

const SAMPLE_INTERVAL_M = 15;

/** Returns the parts of `edge` whose samples satisfy `isIncluded`. */
export function findEdgePieces(
  edge: Edge,
  isIncluded: (point: Coordinates) => boolean,
): EdgePiece[] {
  const sampleCount = Math.ceil(edge.lengthM / SAMPLE_INTERVAL_M);
  const intervalM = edge.lengthM / sampleCount;
  const locatePoint = createLineLocator(edge.line);
  const pieces: EdgePiece[] = [];
  let startIndex = 0;
  for (let index = 0; index <= sampleCount; index++) {
    const isEnd = index === sampleCount;
    if (!isEnd && isIncluded(locatePoint((index + 0.5) * intervalM))) continue;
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

/** Lists each piece under both of its ends, in the order of `pieces`. */
export function groupPiecesByKey<Piece extends EdgePiece>(pieces: readonly Piece[]) {
  const piecesByKey = new Map<EdgePiece['fromKey'], Piece[]>();
  for (const piece of pieces) {
    appendToGroup(piecesByKey, piece.fromKey, piece);
    appendToGroup(piecesByKey, piece.toKey, piece);
  }
  return piecesByKey;
}
