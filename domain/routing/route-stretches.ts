import type { RouteStretch, RouteWarning } from '../schemas/route';
import type { Edge } from '../streets/street-graph';
import type { PathLeg } from '../streets/street-path';
import { type RouteSample, SAMPLE_INTERVAL_M } from './scoring';

const WARNING_RULES: {
  kind: RouteWarning['kind'];
  isMatch(edge: Edge): boolean;
  minLengthM: number;
}[] = [
  // A shorter stretch is a corner of the park, in sight of the street.
  { kind: 'park', isMatch: ({ isolation }) => isolation === 'park', minLengthM: 20 },
  { kind: 'underpass', isMatch: ({ isTunnel }) => isTunnel, minLengthM: 1 },
  { kind: 'steps', isMatch: ({ kind }) => kind === 'steps', minLengthM: 0 },
];
/** Warnings of one kind that are this close together become one. */
const MAX_WARNING_SEPARATION_M = 20;

function getStretchKind({ isInside, types }: RouteSample): RouteStretch['kind'] {
  if (!isInside) return 'unscored';
  return types.includes('light') || types.includes('cctv') ? 'covered' : 'gap';
}

/** Each sample represents the part of the route that is nearer to it than to any other sample. */
export function listStretches(samples: readonly RouteSample[], distanceM: number): RouteStretch[] {
  const stretches: RouteStretch[] = [];
  samples.forEach((sample, index) => {
    const kind = getStretchKind(sample);
    const previous = stretches[stretches.length - 1];
    if (previous?.kind === kind) return;
    const startM = Math.max(0, (index - 0.5) * SAMPLE_INTERVAL_M);
    if (previous) previous.endM = startM;
    stretches.push({ kind, startM, endM: distanceM });
  });
  return stretches;
}

export function listWarnings(legs: readonly PathLeg[]): RouteWarning[] {
  return WARNING_RULES.flatMap(({ kind, isMatch, minLengthM }) => {
    const warnings: RouteWarning[] = [];
    for (const { edge, startM, endM } of legs) {
      if (!isMatch(edge) || endM - startM < 0.1) continue;
      const previous = warnings[warnings.length - 1];
      if (previous && startM - previous.endM <= MAX_WARNING_SEPARATION_M) {
        previous.endM = Math.round(endM);
      } else {
        warnings.push({ kind, startM: Math.round(startM), endM: Math.round(endM) });
      }
    }
    return warnings.filter(({ startM, endM }) => endM - startM >= minLengthM);
  }).sort((first, second) => first.startM - second.startM);
}
