import { z } from 'zod';

import { emailSchema, emptySchema, idSchema } from './fields';

export const editorCallables = {
  listEditors: {
    request: emptySchema,
    response: z.object({
      editors: z.array(z.object({ id: idSchema, displayName: z.string(), email: z.string() })),
    }),
  },
  setEditorRole: {
    request: z.object({ email: emailSchema, isEditor: z.boolean() }),
    response: emptySchema,
  },
};
