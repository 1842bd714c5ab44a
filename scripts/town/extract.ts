import { z } from 'zod';

import {
  type Coordinates,
  coordinatesSchema,
  roundCoordinates,
} from '@domain/geometry/coordinates';

const tagsSchema = z.record(z.string(), z.string()).default({});
export type Tags = Partial<Record<string, string>>;

const elementSchema = z.discriminatedUnion('type', [
  coordinatesSchema.extend({ type: z.literal('node'), id: z.number(), tags: tagsSchema }),
  z.object({ type: z.literal('way'), id: z.number(), tags: tagsSchema, refs: z.array(z.number()) }),
  z.object({
    type: z.literal('relation'),
    id: z.number(),
    tags: tagsSchema,
    members: z.array(z.object({ type: z.string(), ref: z.number(), role: z.string() })),
  }),
]);

export interface OsmNode extends Coordinates {
  id: number;
  tags: Tags;
}

interface OsmWay {
  tags: Tags;
  /** Node ids. A clipped extract lacks some of the nodes. */
  refs: number[];
}

export interface OsmMultipolygon {
  tags: Tags;
  members: { wayId: number; isHole: boolean }[];
}

/** The elements of an OpenStreetMap extract. */
export interface Extract {
  nodes: Map<number, OsmNode>;
  ways: Map<number, OsmWay>;
  multipolygons: OsmMultipolygon[];
}

export function createExtract(): Extract {
  return { nodes: new Map(), ways: new Map(), multipolygons: [] };
}

/** Validates a parser's element and stores it in `extract`. */
export function addElement(extract: Extract, value: unknown): void {
  const result = elementSchema.safeParse(value);
  if (!result.success) {
    const fields = result.error.issues.map(({ path }) => path.join('.')).join(', ');
    throw new Error(`an element has an invalid ${fields}: ${JSON.stringify(value).slice(0, 120)}`);
  }
  const element = result.data;
  const { id, tags } = element;
  if (element.type === 'node') {
    extract.nodes.set(id, { id, tags, ...roundCoordinates(element) });
  } else if (element.type === 'way') {
    extract.ways.set(id, { tags, refs: element.refs });
  } else if (tags.type === 'multipolygon') {
    const members = element.members
      .filter(({ type }) => type === 'way')
      .map(({ ref, role }) => ({ wayId: ref, isHole: role === 'inner' }));
    extract.multipolygons.push({ tags, members });
  }
}

/** Returns the nodes of `refs` that the extract holds. */
export function resolveNodes(extract: Extract, refs: readonly number[]): OsmNode[] {
  return refs.flatMap((ref) => extract.nodes.get(ref) ?? []);
}

/** Splits a way at the nodes that the extract lacks, and returns the parts that have a length. */
export function splitAtMissingNodes(extract: Extract, refs: readonly number[]): OsmNode[][] {
  let part: OsmNode[] = [];
  const parts = [part];
  for (const ref of refs) {
    const node = extract.nodes.get(ref);
    if (!node) parts.push((part = []));
    else if (node !== part.at(-1)) part.push(node);
  }
  return parts.filter(({ length }) => length >= 2);
}
