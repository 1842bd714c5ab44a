import { createHash } from 'node:crypto';

/** Each `key` has its own sequence, so the order of concurrent work does not change the others'. */
export function createRandom(seed: number) {
  const drawCounts = new Map<string, number>();

  function drawFraction(key: string): number {
    const drawCount = (drawCounts.get(key) ?? 0) + 1;
    drawCounts.set(key, drawCount);
    return (
      createHash('sha256').update(`${seed}/${key}/${drawCount}`).digest().readUInt32BE() / 2 ** 32
    );
  }

  return {
    drawChance: (key: string, probability: number) => drawFraction(key) < probability,
    /** From `min` to `max`, inclusive. */
    drawInteger: (key: string, min: number, max: number) =>
      min + Math.floor(drawFraction(key) * (max - min + 1)),
  };
}

export type Random = ReturnType<typeof createRandom>;
