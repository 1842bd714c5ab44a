import type { DocumentSnapshot, QuerySnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { logCrash } from './crash-log';

/** Returns null when the document does not exist. */
export function parseDocument<Value>(
  schema: z.ZodType<Value>,
  snapshot: DocumentSnapshot,
): Value | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

/** Skips and logs an invalid document, so that it cannot stop the work on the others. */
export function parseDocuments<Value>(schema: z.ZodType<Value>, snapshot: QuerySnapshot): Value[] {
  return snapshot.docs.flatMap((document) => {
    const result = schema.safeParse({ ...document.data(), id: document.id });
    if (!result.success) logCrash(`parseDocument.${document.ref.parent.id}`, result.error);
    return result.success ? [result.data] : [];
  });
}

/** Returns `value` in its stored form, without `id`. */
export function encodeDocument<Schema extends z.ZodObject>(
  schema: Schema,
  value: z.output<Schema>,
) {
  const { id: _id, ...fields }: Record<string, unknown> = schema.encode(value);
  return fields;
}
