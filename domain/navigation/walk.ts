import { z } from 'zod';

import type { Coordinates } from '../geometry/coordinates';
import {
  type Destination,
  destinationSchema,
  type RouteCandidate,
  routeCandidateSchema,
  routePreferencesSchema,
} from '../schemas/route';
import type { StreetClosure } from '../schemas/street-closure';
import type { RouteProgress } from './route-progress';
import type { SafeSpaceClosure } from './safe-space-closure';

const routePrioritySchema = z.enum(['safest', 'fastest']);
export type RoutePriority = z.infer<typeof routePrioritySchema>;

/** Where the walker is going and how they chose to get there. Every reroute keeps it. */
const walkTargetSchema = z.object({
  destination: destinationSchema,
  isSafeSpace: z.boolean(),
  priority: routePrioritySchema.default('safest'),
  preferences: routePreferencesSchema.default({ isStepFree: false, isThroughCentre: false }),
});
export type WalkTarget = z.infer<typeof walkTargetSchema>;

export const walkSchema = walkTargetSchema.extend({
  /** Null when the phone planned the route itself. */
  planId: z.string().nullable(),
  route: routeCandidateSchema,
  /** It identifies the walk, because a reroute does not change it. */
  startedAt: z.number(),
});
export type Walk = z.infer<typeof walkSchema>;

/** A closed street that lies ahead on the route, or that the route was changed to avoid. */
export interface Diversion {
  streetClosure: StreetClosure;
  isAvoided: boolean;
}

export interface ActiveWalk extends Walk {
  /** `route.polyline` decoded. */
  line: readonly Coordinates[];
  progress: RouteProgress;
  /** The `progress.offsetM` that is in storage. */
  savedOffsetM: number;
  isRerouting: boolean;
  nextRerouteAt: number;
  /** Why the destination safe space will be unavailable on arrival. */
  closure: SafeSpaceClosure | null;
  diversion: Diversion | null;
}

export interface Arrival {
  destination: Destination;
  isSafeSpace: boolean;
  arrivedAt: number;
  /** The first accurate position at or after the arrival. */
  position: Coordinates | null;
}

/** At most one of the two is set. An arrival lasts until it is dismissed or the walker moves on. */
export interface WalkState {
  walk: ActiveWalk | null;
  arrival: Arrival | null;
}

/** The candidates of one plan, safest first. */
export interface RouteOffer {
  planId: string | null;
  candidates: readonly RouteCandidate[];
  /** The walker's position when it was planned, or null when they chose the start. */
  plannedFrom: Coordinates | null;
}

export function findCandidateIndex(
  candidates: readonly RouteCandidate[],
  priority: RoutePriority,
): number {
  if (priority === 'safest') return 0;
  const distancesM = candidates.map(({ distanceM }) => distanceM);
  return distancesM.indexOf(Math.min(...distancesM));
}

/** A scored route that is both the safest and the fastest, or neither, is a choice of safety. */
export function getRoutePriority(
  candidates: readonly RouteCandidate[],
  chosenIndex: number,
): RoutePriority {
  if (candidates[chosenIndex]?.score === null) return 'fastest';
  const isFastest = chosenIndex === findCandidateIndex(candidates, 'fastest');
  return isFastest && chosenIndex > 0 ? 'fastest' : 'safest';
}
