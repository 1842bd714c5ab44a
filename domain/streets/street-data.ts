import { z } from 'zod';

import type { LineCells } from '../geometry/segment-index';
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

/** Checks no item, because a phone would spend longer on that than on the rest of the loading. */
const createListSchema = <List extends unknown[]>() => z.custom<List>(Array.isArray);

/** What `town:import` calculates from the polylines, so that a phone need not decode them all. */
const precomputedSchema = z.object({
  /** By edge. */
  lengthsM: createListSchema<number[]>(),
  /** By arc. */
  startBearingsDeg: createListSchema<number[]>(),
  /** By junction. */
  lats: createListSchema<number[]>(),
  lons: createListSchema<number[]>(),
  edgeCells: createListSchema<LineCells>(),
  barrierCells: createListSchema<LineCells>(),
});
export type PrecomputedStreets = z.infer<typeof precomputedSchema>;

export const streetDataSchema = z.object({
  junctionCount: indexSchema,
  names: createListSchema<string[]>(),
  /** `precomputeStreetsInSteps` validates the rows. */
  edges: createListSchema<EdgeRow[]>().refine(({ length }) => length > 0),
  /** The weeks in which ways that close are open. */
  hours: z.array(openingHoursSchema).default([]),
  /** Polylines with water or a railway on their right. */
  barriers: createListSchema<string[]>().default([]),
  /** Format version 1 has none, so it is calculated at each load. */
  precomputed: precomputedSchema.optional(),
});

/** `town/streets.json`: one connected network, as the stretches of way between junctions. */
export type StreetData = z.infer<typeof streetDataSchema>;
