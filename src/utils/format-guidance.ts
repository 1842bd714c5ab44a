import { formatDistance } from '@domain/format-distance';
import type { Hazard } from '@domain/navigation/hazards';
import { hasShortfall } from '@domain/navigation/route-progress';
import type { Walk } from '@domain/navigation/walk';
import type { WalkCue } from '@domain/navigation/walk-cues';

import { CLOSURE_STRINGS } from '@/constants/strings/closures';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';

type RoutedDestination = Pick<Walk, 'destination' | 'route'>;

/** Returns what the last step of a route arrives at. */
export function formatRouteEnd({ destination, route }: RoutedDestination): string {
  return hasShortfall(route) ? FOLLOWING_STRINGS.routeEnd : destination.label;
}

export function formatHazard({ kind, startM, endM }: Hazard, offsetM: number): string {
  const strings = FOLLOWING_STRINGS.hazards[kind];
  if (offsetM >= startM) return strings.describeRest(formatDistance(endM - offsetM));
  return strings.describeAhead(formatDistance(startM - offsetM), formatDistance(endM - startM));
}

function describeCue(cue: WalkCue, walk: RoutedDestination): string {
  switch (cue.kind) {
    case 'turn': {
      const { step, distanceToStepM, isImminent } = cue.guidance;
      const instruction = FOLLOWING_STRINGS.composeInstruction(step, formatRouteEnd(walk));
      if (isImminent) return instruction;
      return FOLLOWING_STRINGS.composeSpokenPrompt(formatDistance(distanceToStepM), instruction);
    }
    case 'hazard':
      return formatHazard(cue.hazard, cue.offsetM);
    case 'closure':
      return FOLLOWING_STRINGS.describeClosure(cue.closure, walk.destination.label);
    case 'diversion': {
      const { streetClosure, isAvoided } = cue.diversion;
      const title = CLOSURE_STRINGS.describeTitle(streetClosure);
      return isAvoided ? `${title}. ${CLOSURE_STRINGS.diversion.avoided}` : title;
    }
    case 'off_route':
      return FOLLOWING_STRINGS.offRoute.title;
    case 'past_end':
      return FOLLOWING_STRINGS.pastEnd.describeMessage(walk.destination.label);
    case 'arrived':
      return FOLLOWING_STRINGS.arrived;
  }
}

/** Returns the text that the synthesiser or a screen reader speaks for `cues`. */
export function composePrompt(cues: readonly WalkCue[], walk: RoutedDestination): string {
  return FOLLOWING_STRINGS.expandUnits(cues.map((cue) => describeCue(cue, walk)).join('. '));
}
