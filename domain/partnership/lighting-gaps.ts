import type { Coordinates } from '../geometry/coordinates';
import { createPointIndex } from '../geometry/point-index';
import { isInsidePolygon } from '../geometry/polygon';
import { calculateLineLengthM, encodePolyline, getPointAtOffset } from '../geometry/polyline';
import { type EdgePiece, findEdgePieces, groupPiecesByKey } from '../map/edge-pieces';
import type { Place } from '../places/place';
import { FEATURE_RADIUS_M } from '../routing/scoring';
import type { SafetyMap } from '../routing/town-planner';
import type { LightingGap, LightingGaps } from '../schemas/partnership';
import { findNearestStreetName, type StreetGraph } from '../streets/street-graph';
import { calculateWalkFlows } from './walk-flows';

interface UnlitPiece extends EdgePiece {
  name: string | null;
  walkCount: number;
}

interface Stretch {
  line: readonly Coordinates[];
  pieces: UnlitPiece[];
}

const MAX_GAP_COUNT = 20;
const MIN_GAP_LENGTH_M = 30;
/** A stretch ends where fewer than this fraction of its busiest piece's walks continue. */
const MIN_CONTINUING_RATIO = 0.5;

/** Joins `pieces`, which are sorted busiest first, into stretches that keep to one street. */
function joinStretches(pieces: readonly UnlitPiece[]): Stretch[] {
  const piecesByKey = groupPiecesByKey(pieces);
  const remainingPieces = new Set(pieces);

  function extendFrom(seed: UnlitPiece, key: EdgePiece['fromKey']): Stretch {
    const piece = piecesByKey
      .get(key)
      ?.find((candidate) => remainingPieces.has(candidate) && candidate.name === seed.name);
    if (!piece || piece.walkCount < seed.walkCount * MIN_CONTINUING_RATIO)
      return { line: [], pieces: [] };
    remainingPieces.delete(piece);
    const isForward = piece.fromKey === key;
    const line = isForward ? piece.line : [...piece.line].reverse();
    const rest = extendFrom(seed, isForward ? piece.toKey : piece.fromKey);
    return { line: [...line.slice(1), ...rest.line], pieces: [piece, ...rest.pieces] };
  }

  return pieces.flatMap((seed) => {
    if (!remainingPieces.delete(seed)) return [];
    const before = extendFrom(seed, seed.fromKey);
    const after = extendFrom(seed, seed.toKey);
    return {
      line: [...[...before.line].reverse(), ...seed.line, ...after.line],
      pieces: [seed, ...before.pieces, ...after.pieces],
    };
  });
}

function measureStretch({ line, pieces }: Stretch) {
  const lengthM = calculateLineLengthM(line);
  const walkedM = pieces.reduce(
    (sum, piece) => sum + piece.walkCount * calculateLineLengthM(piece.line),
    0,
  );
  return { line, lengthM, name: pieces[0]?.name ?? null, meanWalkCount: walkedM / lengthM };
}

/** Ranks the unlit stretches inside the boundary by their share of the walks between venues and stops. */
export function findLightingGaps(
  graph: StreetGraph,
  places: readonly Place[],
  { features, boundary }: SafetyMap,
): LightingGaps {
  if (!boundary) return { walkCount: 0, gaps: [] };
  const { walkCount, walkCountByEdge } = calculateWalkFlows(graph, places, boundary);
  const lights = createPointIndex(
    features.filter(({ type, active }) => type === 'light' && active),
    FEATURE_RADIUS_M.light,
  );
  const isUnlit = (point: Coordinates) =>
    !lights.hasPointInRange(point) && isInsidePolygon(point, boundary);

  const pieces = graph.edges.flatMap((edge): UnlitPiece[] => {
    const details = { name: edge.name, walkCount: walkCountByEdge[edge.index]! };
    // A street lamp reaches neither a tunnel nor a passage through a building.
    if (details.walkCount === 0 || edge.isTunnel || edge.isolation === 'passage') return [];
    return findEdgePieces(edge, isUnlit).map((piece) => ({ ...piece, ...details }));
  });
  const gaps = joinStretches(pieces.sort((first, second) => second.walkCount - first.walkCount))
    .map(measureStretch)
    .filter(({ lengthM }) => lengthM >= MIN_GAP_LENGTH_M)
    .sort((first, second) => second.meanWalkCount - first.meanWalkCount)
    .slice(0, MAX_GAP_COUNT)
    .map(({ line, lengthM, name, meanWalkCount }): LightingGap => ({
      streetName: name ?? findNearestStreetName(graph, getPointAtOffset(line, lengthM / 2)),
      isNamed: name !== null,
      lengthM,
      walkShare: meanWalkCount / walkCount,
      polyline: encodePolyline(line),
    }));
  return { walkCount, gaps };
}
