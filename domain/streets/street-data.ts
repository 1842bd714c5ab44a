import { z } from 'zod';

import { openingHoursSchema } from '../schemas/feature';
import { routeStepSchema } from '../schemas/route';

const wayKindSchema = routeStepSchema.shape.wayKind;
export type WayKind = z.infer<typeof wayKindSchema>;

/** Why a way above ground is isolated. A `passage` leads through a building. */
const isolationSchema = z.enum(['park', 'passage', 'service_road', 'unlit']);
export type Isolation = z.infer<typeof isolationSchema>;

const indexSchema = z.number().int().nonnegative();

/** A row of format version 1 ends at the polyline. */
export const edgeRowSchema = z.tuple([
  indexSchema.describe('fromJunctionIndex'),
  indexSchema.describe('toJunctionIndex'),
  indexSchema.nullable().describe('nameIndex'),
  wayKindSchema,
  z.boolean().describe('isTunnel'),
  z.string().describe('polyline'),
  isolationSchema.nullish(),
  indexSchema.nullish().describe('hoursIndex'),
]);
export type EdgeRow = z.infer<typeof edgeRowSchema>;

/** Leaves each edge to `edgeRowSchema`, so that a large file can be parsed in steps. */
export const streetFileSchema = z.object({
  junctionCount: indexSchema,
  names: z.array(z.string()),
  edges: z.array(z.unknown()).min(1),
  /** The weeks in which ways that close are open. */
  hours: z.array(openingHoursSchema).default([]),
  /** Polylines with water or a railway on their right. */
  barriers: z.array(z.string()).default([]),
});

/** `town/streets.json`: one connected network, as the stretches of way between junctions. */
export interface StreetData extends z.infer<typeof streetFileSchema> {
  edges: EdgeRow[];
}
