import type { DocumentSnapshot, QuerySnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

/** Returns null when the document does not exist. */
export function parseDocument<Value>(
  schema: z.ZodType<Value>,
  snapshot: DocumentSnapshot,
): Value | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

export function parseDocuments<Value>(schema: z.ZodType<Value>, snapshot: QuerySnapshot): Value[] {
  return snapshot.docs.map((document) => schema.parse({ ...document.data(), id: document.id }));
}

/** Returns `value` in its stored form, without `id`. */
export function encodeDocument<Schema extends z.ZodObject>(
  schema: Schema,
  value: z.output<Schema>,
) {
  const { id: _id, ...fields }: Record<string, unknown> = schema.encode(value);
  return fields;
}
