import type { Coordinates } from '@domain/geometry/coordinates';
import { isInsidePolygon } from '@domain/geometry/polygon';

export type Ring = [number, number][];

export function convertToPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

/** Joins ways that share end nodes. A chain keeps the direction of its first way. */
export function joinWays(ways: readonly number[][]): number[][] {
  const remaining = new Set(ways);
  const chains: number[][] = [];
  for (const seed of remaining) {
    remaining.delete(seed);
    let chain = seed;
    for (let endIndex = 0; endIndex < 2; endIndex++) {
      while (chain[0] !== chain.at(-1)) {
        const end = chain.at(-1);
        const next = [...remaining].find((refs) => refs[0] === end || refs.at(-1) === end);
        if (!next) break;
        remaining.delete(next);
        chain = [...chain, ...(next[0] === end ? next : [...next].reverse()).slice(1)];
      }
      chain = [...chain].reverse();
    }
    chains.push(chain);
  }
  return chains;
}

/** Returns a polygon for each outline, with the holes that lie inside it. */
export function assignHoles(outlines: readonly Ring[], holes: readonly Ring[]): Ring[][] {
  const isInside = (hole: Ring, outline: Ring) =>
    hole.some(([lon, lat]) =>
      isInsidePolygon({ lat, lon }, { type: 'Polygon', coordinates: [outline] }),
    );
  return outlines.map((outline) => [outline, ...holes.filter((hole) => isInside(hole, outline))]);
}
