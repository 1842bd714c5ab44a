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
});
export type RouteStep = z.infer<typeof routeStepSchema>;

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
      openSafeSpaceCount: z.number(),
      maxUncoveredDistanceM: z.number(),
    })
    .nullable(),
  steps: z.array(routeStepSchema),
});
export type RouteCandidate = z.infer<typeof routeCandidateSchema>;

export const destinationSchema = coordinatesSchema.extend({ label: nameSchema });
export type Destination = z.infer<typeof destinationSchema>;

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
  chosenIndex: z.number().int(),
  state: z.enum(['planned', 'active', 'arrived', 'cancelled']),
  createdAt: timestampSchema,
  startedAt: timestampSchema.nullable(),
});
export type RoutePlan = z.infer<typeof routePlanSchema>;

export const routeCallables = {
  planRoute: {
    request: z.object({ origin: coordinatesSchema, destination: destinationSchema }),
    response: z.object({ plan: routePlanSchema }),
  },
};
