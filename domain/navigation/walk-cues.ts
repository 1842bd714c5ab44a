import { getGuidance, type Guidance } from './guidance';
import { type Hazard, listNearHazards } from './hazards';
import type { SafeSpaceClosure } from './safe-space-closure';
import type { ActiveWalk, Diversion } from './walk';

/** An event that is announced by speech or haptics. */
export type WalkCue =
  | { kind: 'turn'; guidance: Guidance }
  | { kind: 'hazard'; hazard: Hazard; offsetM: number }
  | { kind: 'closure'; closure: SafeSpaceClosure }
  | { kind: 'diversion'; diversion: Diversion }
  | { kind: 'off_route' | 'past_end' | 'arrived' };

function listProgressCues({ route, progress: { status, offsetM } }: ActiveWalk): WalkCue[] {
  if (status === 'approaching') return [];
  if (status !== 'on_route') return [{ kind: status }];
  const turn: WalkCue = { kind: 'turn', guidance: getGuidance(route, offsetM) };
  const hazards = listNearHazards(route, offsetM);
  return [turn, ...hazards.map((hazard): WalkCue => ({ kind: 'hazard', hazard, offsetM }))];
}

/** Returns every cue that applies to `walk` now. */
export function listCues(walk: ActiveWalk): WalkCue[] {
  const { diversion } = walk;
  const cues = listProgressCues(walk);
  if (diversion) cues.unshift({ kind: 'diversion', diversion });
  return walk.closure ? [{ kind: 'closure', closure: walk.closure }, ...cues] : cues;
}

/** Cues with one key are one message, though the distance in it differs. */
function getCueKey(cue: WalkCue): string {
  if (cue.kind === 'turn') return `turn ${cue.guidance.step.offsetM} ${cue.guidance.isImminent}`;
  if (cue.kind === 'hazard') return `${cue.hazard.kind} ${cue.hazard.startM}`;
  if (cue.kind === 'diversion')
    return `diversion ${cue.diversion.streetClosure.id} ${cue.diversion.isAvoided}`;
  return cue.kind;
}

/** Returns the cues that apply to `walk`, and did not apply to `previous` on the same route. */
export function listNewCues(previous: ActiveWalk, walk: ActiveWalk): WalkCue[] {
  const previousKeys = listCues(previous).map(getCueKey);
  return listCues(walk).filter((cue) => !previousKeys.includes(getCueKey(cue)));
}
