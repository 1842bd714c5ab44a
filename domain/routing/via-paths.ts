import { calculateDistanceM, calculateTurnDeg } from '../geometry/coordinates';
import { type Arc, getArc, type StreetPosition } from '../streets/street-graph';
import { createPath, type StreetPath } from '../streets/street-path';
import { type Label, searchStreets, type SearchTree, traceArcs } from '../streets/street-search';
import type { SafetyNetwork } from './safety-network';

export const T = {
  k: [0.4],
  turn: 15,
  plateau: 0.1,
  exp: 0.25,
  turnMerit: 15,
  tries: 30,
  exact: 4,
  distinct: 0.2,
  bestDistinct: 0.1,
  base: 0.01,
  floor: 0,
  tunnel: 2,
};

const MIN_TURN_DEG = 40;

export function isTurn(previousArc: Arc | null, arc: Arc): boolean {
  return (
    previousArc !== null &&
    Math.abs(calculateTurnDeg(previousArc.endBearingDeg, arc.startBearingDeg)) >= MIN_TURN_DEG
  );
}

export function calculateMerit(meanPoints: number, lengthM: number, turnCount: number): number {
  const effM = lengthM + turnCount * T.turnMerit;
  return (meanPoints + T.base) / Math.max(1, effM) ** T.exp;
}

export function listViaPaths(
  network: SafetyNetwork,
  start: StreetPosition,
  end: StreetPosition,
  maxLengthM: number,
  k: number,
) {
  const { graph, getEdgePoints } = network;
  const getCost = (arc: Arc, lengthM: number, previousArc: Arc | null) =>
    lengthM * (arc.edge.isTunnel ? T.tunnel : T.floor + Math.exp(-k * getEdgePoints(arc.edge))) +
    (isTurn(previousArc, arc) ? T.turn : 0);
  const forward = searchStreets(graph, start, {
    getCost,
    isAllowed: ({ to }, lengthM) => lengthM + calculateDistanceM(to, end) <= maxLengthM,
  });
  const backward = searchStreets(graph, end, {
    getCost,
    isAllowed: ({ to }, lengthM) => lengthM + calculateDistanceM(to, start) <= maxLengthM,
  });
  const out: { merit: number; build(): StreetPath }[] = [];
  const totals = (label: Label) => {
    let p = 0,
      t = 0;
    for (let c: Label | null = label; c; c = c.parent) {
      p += getEdgePoints(c.arc.edge) * (c.lengthM - (c.parent?.lengthM ?? 0));
      if (isTurn(c.parent?.arc ?? null, c.arc)) t++;
    }
    return [p, t] as const;
  };
  forward.forEach((head) => {
    if (!head) return;
    for (const arc of head.arc.to.arcs) {
      const tail = backward[arc.to.index];
      const isLast = arc.edge === end.edge;
      if (arc.edge === head.arc.edge) continue;
      if (!isLast && (!tail || tail.arc.edge === arc.edge || forward[arc.to.index]?.arc === arc))
        continue;
      const lastM = isLast
        ? arc.isReversed
          ? arc.edge.lengthM - end.offsetM
          : end.offsetM
        : arc.edge.lengthM;
      const lengthM = head.lengthM + lastM + (isLast ? 0 : tail!.lengthM);
      if (lengthM > maxLengthM) continue;
      let plateauM = 0;
      if (backward[arc.from.index]?.arc.edge === arc.edge) {
        for (
          let c: Label = head;
          c.parent && backward[c.arc.from.index]?.arc.edge === c.arc.edge;
          c = c.parent
        )
          plateauM += c.arc.edge.lengthM;
      }
      if (plateauM < (T.plateau * maxLengthM) / 1.5 && !isLast) continue;
      const [hp, ht] = totals(head);
      const [tp, tt] = isLast ? [0, 0] : totals(tail!);
      const mean = (hp + tp + getEdgePoints(arc.edge) * lastM) / lengthM;
      out.push({
        merit: calculateMerit(mean, lengthM, ht + tt + Number(isTurn(head.arc, arc))),
        build: () =>
          createPath(
            [
              ...traceArcs(head),
              arc,
              ...(isLast
                ? []
                : traceArcs(tail!)
                    .reverse()
                    .map((a) => getArc(graph, a.edge, !a.isReversed))),
            ],
            start,
            end,
          ),
      });
    }
  });
  return out;
}
