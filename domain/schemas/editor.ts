import { z } from 'zod';

import { featureTypeSchema } from './feature';
import { emailSchema, emptySchema, idSchema, timestampSchema } from './fields';

export const MAX_IMPORT_FILE_NAME_LENGTH = 255;

export const featureImportSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  type: featureTypeSchema,
  /** How many features have been written so far. */
  featureCount: z.int(),
  /** `importing` and `undoing` remain after an interruption, and either can be continued. */
  state: z.enum(['importing', 'complete', 'undoing', 'undone']),
  updatedAt: timestampSchema,
});
export type FeatureImport = z.infer<typeof featureImportSchema>;

/** What a writer supplies. The storage adds `updatedBy` and the server's time. */
export type FeatureImportRecord = Omit<FeatureImport, 'updatedAt'>;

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
