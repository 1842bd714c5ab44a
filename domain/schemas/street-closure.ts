import { z } from 'zod';

import { decodePolyline } from '../geometry/polyline';
import { idSchema, timestampSchema } from './fields';

export const MAX_CLOSURE_LENGTH_M = 1_500;
export const MAX_CLOSURE_REASON_LENGTH = 80;

export const streetClosureSchema = z.object({
  id: idSchema,
  /** Geometry, because a new import of the streets renumbers the edges. */
  polyline: z.string().refine((polyline) => decodePolyline(polyline).length >= 2),
  streetName: z.string().nullable(),
  reason: z.string(),
  /** When the street reopens. */
  expiresAt: timestampSchema,
});
export type StreetClosure = z.infer<typeof streetClosureSchema>;
