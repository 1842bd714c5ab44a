import { z } from 'zod';

/** Stores a value as JSON text, for shapes that Firestore forbids or would index needlessly. */
export function createJsonCodec<Schema extends z.ZodType>(schema: Schema) {
  return z.codec(z.string(), schema, {
    decode(json, context) {
      try {
        return JSON.parse(json);
      } catch (error) {
        context.issues.push({ code: 'custom', input: json, message: String(error) });
        return z.NEVER;
      }
    },
    encode: (value) => JSON.stringify(value),
  });
}
