import { z } from 'zod';

import type { MapFeature } from '../schemas/feature';
import { idSchema, timestampSchema } from '../schemas/fields';
import { createJsonCodec } from '../schemas/json-codec';
import {
  countJsonBytes,
  decodeRow,
  encodeRow,
  type FeatureRow,
  featureRowsSchema,
} from './feature-rows';
import { featureCursorSchema } from './feature-sync';

/** The id of the only document in `featureSnapshots`. */
export const SNAPSHOT_ID = 'current';

/** The server replaces a snapshot that is this many changes behind. */
export const MAX_SNAPSHOT_LAG_COUNT = 20;

/** A phone decodes a chunk without yielding. */
const MAX_CHUNK_ROW_COUNT = 3_000;
/** Firestore limits a document to 1 MiB. */
const MAX_CHUNK_BYTES = 750_000;

export const featureSnapshotSchema = z.object({
  /** The chunks reflect every change up to this one, and possibly some later ones. */
  cursor: featureCursorSchema,
  /** A chunk is never modified, so a reader cannot mix two snapshots. */
  chunkIds: z.array(idSchema),
  createdAt: timestampSchema,
});
export type FeatureSnapshot = z.infer<typeof featureSnapshotSchema>;

const chunkSchema = z.object({ rows: createJsonCodec(featureRowsSchema) });

/** Returns null for a missing or malformed document. */
export function parseSnapshot(data: object | undefined): FeatureSnapshot | null {
  return featureSnapshotSchema.safeParse(data).data ?? null;
}

/** Returns null for a missing or malformed document. */
export function parseChunk(data: object | undefined): MapFeature[] | null {
  return chunkSchema.safeParse(data).data?.rows.map(decodeRow) ?? null;
}

function splitIntoChunks(features: readonly MapFeature[]): FeatureRow[][] {
  const chunks: FeatureRow[][] = [];
  let byteCount = 0;
  for (const row of features.map(encodeRow)) {
    const rowByteCount = countJsonBytes(row) + ','.length;
    const rows = chunks.at(-1);
    if (rows && rows.length < MAX_CHUNK_ROW_COUNT && byteCount + rowByteCount <= MAX_CHUNK_BYTES) {
      rows.push(row);
      byteCount += rowByteCount;
    } else {
      chunks.push([row]);
      byteCount = rowByteCount;
    }
  }
  return chunks;
}

/** Returns each chunk's document. The safe spaces come first, in a small chunk of their own. */
export function encodeChunks(features: readonly MapFeature[]): { rows: string }[] {
  return [
    ...splitIntoChunks(features.filter(({ type }) => type === 'safe_space')),
    ...splitIntoChunks(features.filter(({ type }) => type !== 'safe_space')),
  ].map((rows) => chunkSchema.encode({ rows }));
}
