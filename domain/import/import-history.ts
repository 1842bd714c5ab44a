import { pickFields } from '../editor/feature-fields';
import { iterateInSteps, type Steps } from '../incremental-task';
import type { FeatureImport } from '../schemas/editor';
import { type FeatureFields, featureFieldsSchema, type SafetyFeature } from '../schemas/feature';
import { createJsonCodec } from '../schemas/json-codec';

/** What the server holds when an import or an undo is planned. */
export interface ImportHistory {
  /** Every feature document, tombstones included. */
  features: readonly SafetyFeature[];
  /** Most recently changed first. */
  imports: readonly FeatureImport[];
}

/** A stored feature with its import metadata. */
export interface TrackedFeature {
  stored: SafetyFeature;
  /** Null when no imported file lists the feature. */
  sourceId: string | null;
  /** The fields as a file last gave them. Null when that is unknown, or no file did. */
  lastRow: FeatureFields | null;
  /** What a row is compared with to find this feature: `lastRow`, or the nearest that is known. */
  identity: FeatureFields;
  /** True when its import has no `sourceId`. Such imports identified a row by its position alone. */
  isIdentifiedByPosition: boolean;
  /** Who wrote the feature after its import did. */
  editorId: string | null;
}

const importedRowCodec = createJsonCodec(featureFieldsSchema);

export const encodeRow = (fields: FeatureFields) => importedRowCodec.encode(pickFields(fields));

/** Five decimal places are about 1 m. */
const POSITION_ID_SCALE = 1e5;
const POSITION_ID_PATTERN = /_(-?\d+)_(-?\d+)_\d+$/;

/**
 * Returns a generator of unused ids made of type, position and ordinal. Two editors who import one
 * file at once get the same ids, so the second is refused and adds no duplicates.
 */
export function createIdGenerator(features: readonly SafetyFeature[]) {
  const usedIds = new Set(features.map(({ id }) => id));
  const ordinalsByPrefix = new Map<string, number>();
  return ({ type, lat, lon }: FeatureFields): string => {
    const units = [lat, lon].map((degrees) => Math.round(degrees * POSITION_ID_SCALE));
    const prefix = [type, ...units].join('_');
    let ordinal = (ordinalsByPrefix.get(prefix) ?? 0) + 1;
    while (usedIds.has(`${prefix}_${ordinal}`)) ordinal += 1;
    ordinalsByPrefix.set(prefix, ordinal);
    return `${prefix}_${ordinal}`;
  };
}

/** Returns the type and position that `stored` was imported with, which its record and id hold. */
function restoreImportedIdentity(stored: SafetyFeature, record: FeatureImport): FeatureFields {
  const [, latUnits, lonUnits] = POSITION_ID_PATTERN.exec(stored.id) ?? [];
  const position = latUnits && {
    lat: Number(latUnits) / POSITION_ID_SCALE,
    lon: Number(lonUnits) / POSITION_ID_SCALE,
  };
  return { ...pickFields(stored), type: record.type ?? stored.type, ...position };
}

export const getSourceId = (record: FeatureImport) => record.sourceId ?? record.id;

export function createFeatureTracker(imports: readonly FeatureImport[]) {
  const importsById = new Map(imports.map((record) => [record.id, record]));
  return (stored: SafetyFeature): TrackedFeature => {
    const record = importsById.get(stored.importId ?? '');
    const isWrittenLater =
      !record || stored.updatedAt > record.updatedAt || stored.updatedBy !== record.updatedBy;
    const storedRow = stored.importedRow && importedRowCodec.safeParse(stored.importedRow).data;
    const lastRow = storedRow || (isWrittenLater || stored.deleted ? null : pickFields(stored));
    return {
      // An inferred row is written out, so that it is still known after an undo restores it.
      stored: lastRow && !storedRow ? { ...stored, importedRow: encodeRow(lastRow) } : stored,
      sourceId: record ? getSourceId(record) : null,
      lastRow,
      identity: lastRow ?? (record ? restoreImportedIdentity(stored, record) : stored),
      isIdentifiedByPosition: record?.sourceId === null,
      editorId: isWrittenLater ? stored.updatedBy : null,
    };
  };
}

export function* trackFeatures({ features, imports }: ImportHistory): Steps<TrackedFeature[]> {
  const trackFeature = createFeatureTracker(imports);
  const trackedFeatures: TrackedFeature[] = [];
  yield* iterateInSteps(features, (feature) => trackedFeatures.push(trackFeature(feature)));
  return trackedFeatures;
}

/** Returns each source's latest import that is not undone. Only these can be updated or undone. */
export function listCurrentImports(imports: readonly FeatureImport[]): FeatureImport[] {
  const importsBySource = new Map<string, FeatureImport>();
  for (const record of imports) {
    const sourceId = getSourceId(record);
    if (record.state !== 'undone' && !importsBySource.has(sourceId)) {
      importsBySource.set(sourceId, record);
    }
  }
  return [...importsBySource.values()];
}
