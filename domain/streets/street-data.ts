import { z } from 'zod';

import { routeStepSchema } from '../schemas/route';

export const wayKindSchema = routeStepSchema.shape.wayKind;
export type WayKind = z.infer<typeof wayKindSchema>;

const indexSchema = z.number().int().nonnegative();

export const edgeRowSchema = z.tuple([
  indexSchema.describe('fromJunctionIndex'),
  indexSchema.describe('toJunctionIndex'),
  indexSchema.nullable().describe('nameIndex'),
  wayKindSchema,
  z.boolean().describe('isTunnel'),
  z.string().describe('polyline'),
]);
export type EdgeRow = z.infer<typeof edgeRowSchema>;

/** Leaves each edge to `edgeRowSchema`, so that a large file can be parsed in steps. */
export const streetFileSchema = z.object({
  junctionCount: indexSchema,
  names: z.array(z.string()),
  edges: z.array(z.unknown()).min(1),
});

/** `town/streets.json`: one connected network, as the stretches of way between junctions. */
export interface StreetData extends z.infer<typeof streetFileSchema> {
  edges: EdgeRow[];
}
