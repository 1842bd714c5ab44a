import { z } from 'zod';

import { routeStepSchema } from '../schemas/route';

export const wayKindSchema = routeStepSchema.shape.wayKind;
export type WayKind = z.infer<typeof wayKindSchema>;

const indexSchema = z.number().int().nonnegative();

/** `town/streets.json`: one connected network, as the stretches of way between junctions. */
export const streetDataSchema = z.object({
  junctionCount: indexSchema,
  names: z.array(z.string()),
  edges: z
    .array(
      z.tuple([
        indexSchema.describe('fromJunctionIndex'),
        indexSchema.describe('toJunctionIndex'),
        indexSchema.nullable().describe('nameIndex'),
        wayKindSchema,
        z.boolean().describe('isTunnel'),
        z.string().describe('polyline'),
      ]),
    )
    .min(1),
});
export type StreetData = z.infer<typeof streetDataSchema>;
