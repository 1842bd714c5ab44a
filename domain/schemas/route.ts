import { z } from 'zod';

import { coordinatesSchema } from '../geometry/coordinates';
import { idSchema, nameSchema, timestampSchema } from './fields';

const maneuverSchema = z.enum([
  'depart',
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'arrive',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

export const routeStepSchema = z.object({
  maneuver: maneuverSchema,
  /** The street that the maneuver leads onto. */
  streetName: z.string().nullable(),
  /** What the maneuver leads onto, which a prompt uses when `streetName` is null. */
  wayKind: z.enum(['street', 'path', 'steps', 'crossing']),
  /** The distance along the route at which the maneuver happens. */
  offsetM: z.number(),
  /** True when the maneuver is made on the far side of a road that the route crosses first. */
  isAfterCrossing: z.boolean().optional(),
  /** True when the maneuver stays on the street or path that the route is already on. */
  isSameWay: z.boolean().optional(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

/** An interval of a route, as distances from its start. */
const intervalSchema = z.object({ startM: z.number(), endM: z.number() });

/** A `gap` has no light and no camera in range. An `unscored` stretch is outside the boundary. */
const routeStretchSchema = intervalSchema.extend({ kind: z.enum(['covered', 'gap', 'unscored']) });
export type RouteStretch = z.infer<typeof routeStretchSchema>;

const routeWarningSchema = intervalSchema.extend({ kind: z.enum(['park', 'underpass', 'steps']) });
export type RouteWarning = z.infer<typeof routeWarningSchema>;

/** The fields with a default are absent from plans and walks of storage version 1. */
export const routeCandidateSchema = z.object({
  /** Precision 6. */
  polyline: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
  /** From 0 to 100. Null, like `coverage`, when the route is unscored. */
  score: z.number().nullable(),
  coverage: z
    .object({
      litRatio: z.number(),
      cctvRatio: z.number(),
      guardianRatio: z.number().default(0),
      safeSpaceRatio: z.number().default(0),
      openSafeSpaceCount: z.number(),
      maxUncoveredDistanceM: z.number(),
    })
    .nullable(),
  steps: z.array(routeStepSchema),
  /** The street that best distinguishes this route from the other candidates. */
  mainStreet: z.string().nullable().default(null),
  turnCount: z.number().default(0),
  /** The straight-line distance from the origin to the start of the line. */
  approachM: z.number().default(0),
  /** The straight-line distance from the end of the line to the destination. */
  shortfallM: z.number().default(0),
  /** In order, from the start to the end with nothing left out. */
  stretches: z.array(routeStretchSchema).default([]),
  /** In order of `startM`. Warnings of different kinds may overlap. */
  warnings: z.array(routeWarningSchema).default([]),
});
export type RouteCandidate = z.infer<typeof routeCandidateSchema>;

export const destinationSchema = coordinatesSchema.extend({ label: nameSchema });
export type Destination = z.infer<typeof destinationSchema>;

export const routePreferencesSchema = z.object({
  isStepFree: z.boolean().default(false),
  /** Plans for safety although the destination is outside the boundary. */
  isThroughCentre: z.boolean().default(false),
});
export type RoutePreferences = z.infer<typeof routePreferencesSchema>;

export const routePlanSchema = z.object({
  id: idSchema,
  userId: idSchema,
  destLabel: z.string(),
  destLat: z.number(),
  destLon: z.number(),
  /** Safest first. */
  candidates: z.array(routeCandidateSchema).min(1).max(3),
  /** `no_boundary` means that the town has no boundary, or no features, yet. */
  unscoredReason: z.enum(['outside_area', 'no_boundary']).nullable(),
  /** True when the plan is `outside_area`, and `isThroughCentre` would give scored routes. */
  canPlanThroughCentre: z.boolean().default(false),
  chosenIndex: z.number().int(),
  state: z.enum(['planned', 'active', 'arrived', 'cancelled']),
  createdAt: timestampSchema,
  startedAt: timestampSchema.nullable(),
});
export type RoutePlan = z.infer<typeof routePlanSchema>;

export const routeCallables = {
  planRoute: {
    request: z.object({
      origin: coordinatesSchema,
      destination: destinationSchema,
      preferences: routePreferencesSchema.optional(),
    }),
    response: z.object({ plan: routePlanSchema }),
  },
};
