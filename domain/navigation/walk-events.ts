import type { Coordinates } from '../geometry/coordinates';
import type { LocationFix } from '../schemas/location';
import type { RoutePlan } from '../schemas/route';
import type { StreetClosure } from '../schemas/street-closure';
import type { RouteProgress } from './route-progress';
import type { SafeSpaceClosure } from './safe-space-closure';
import type { RouteOffer, Walk, WalkTarget } from './walk';
import type { WalkCue } from './walk-cues';

export type WalkOutcome = 'arrived' | 'cancelled';

export type PlanUpdate = Partial<Pick<RoutePlan, 'state' | 'chosenIndex'> & { startedAt: number }>;

export type WalkEvent =
  | {
      type: 'started';
      target: Omit<WalkTarget, 'priority'>;
      offer: RouteOffer;
      chosenIndex: number;
    }
  | { type: 'restored'; walk: Walk; progress: RouteProgress }
  | { type: 'fix_received'; fix: LocationFix }
  | { type: 'step_skipped' }
  /** `offer` is null when no route was found. */
  | { type: 'reroute_settled'; startedAt: number; offer: RouteOffer | null }
  | { type: 'closure_changed'; closure: SafeSpaceClosure | null }
  | { type: 'street_closures_checked'; closures: readonly StreetClosure[] }
  | { type: 'ended'; outcome: WalkOutcome }
  | { type: 'arrival_dismissed' }
  | { type: 'signed_out' };

export type WalkEffect =
  | { type: 'save_walk'; walk: Walk; progress: RouteProgress }
  | { type: 'remove_walk' }
  | { type: 'update_plan'; planId: string; update: PlanUpdate }
  | { type: 'request_reroute'; walk: Walk; origin: Coordinates }
  | { type: 'play_cues'; cues: WalkCue[]; walk: Walk }
  | { type: 'stop_speech' }
  | { type: 'report_end'; outcome: WalkOutcome };
