import { z } from 'zod';

import { featureFieldsSchema, featureTypeSchema } from './feature';
import { emailSchema, emptySchema, idSchema, timestampSchema } from './fields';
import { createJsonCodec } from './json-codec';

export const MAX_IMPORT_FILE_NAME_LENGTH = 255;

/** A row is imported when it has one of the values of every condition, and none of the words. */
const rowFilterSchema = z.object({
  conditions: z.array(z.object({ column: z.string(), values: z.array(z.string()) })),
  excludedWords: z.array(z.string()),
});
export type RowFilter = z.infer<typeof rowFilterSchema>;

const countSchema = z.int().min(0);

/** What a writer supplies. The storage adds `updatedBy` and the server's time. */
export const featureImportRecordSchema = z.object({
  id: idSchema,
  /** The first import of the list that this is an edition of. Null means `id`. */
  sourceId: idSchema.nullable().default(null),
  fileName: z.string(),
  /** Null for an export, which gives each row's type. */
  type: featureTypeSchema.nullable(),
  filter: createJsonCodec(rowFilterSchema).nullable().default(null),
  /** How many features have been added so far. */
  featureCount: countSchema,
  changedCount: countSchema.default(0),
  removedCount: countSchema.default(0),
  batchCount: countSchema.default(0),
  /** `importing` and `undoing` remain after an interruption, and either can be continued. */
  state: z.enum(['importing', 'complete', 'undoing', 'undone']),
});
export type FeatureImportRecord = z.infer<typeof featureImportRecordSchema>;

export const featureImportSchema = featureImportRecordSchema.extend({
  updatedBy: z.string(),
  updatedAt: timestampSchema,
});
export type FeatureImport = z.infer<typeof featureImportSchema>;

/** `updatedBy` of what `features:import` writes. */
export const OPERATOR_ID = 'operator';

/** The part of a feature's document that an import writes. */
export const featureStateSchema = featureFieldsSchema.extend({
  deleted: z.boolean(),
  importId: idSchema.nullable(),
  importedRow: z.string().nullable(),
});
export type FeatureState = z.infer<typeof featureStateSchema>;

const undoLogEntrySchema = z.object({
  id: idSchema,
  before: featureStateSchema,
  after: featureStateSchema.omit({ importedRow: true }),
});
export type UndoLogEntry = z.infer<typeof undoLogEntrySchema>;

/** The subcollection of an import that holds one `undoLogSchema` document for each batch. */
export const UNDO_LOG_COLLECTION = 'undoLog';

export const undoLogSchema = z.object({
  batchNumber: countSchema,
  entries: createJsonCodec(z.array(undoLogEntrySchema)),
});

const editorAccountSchema = z.object({ id: idSchema, displayName: z.string(), email: z.string() });
export type EditorAccount = z.infer<typeof editorAccountSchema>;

export const editorCallables = {
  listEditors: {
    request: emptySchema,
    response: z.object({ editors: z.array(editorAccountSchema) }),
  },
  setEditorRole: {
    request: z.object({ email: emailSchema, isEditor: z.boolean() }),
    response: emptySchema,
  },
};
