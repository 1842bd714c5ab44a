import type { Context } from 'hono';

/** Returns the fields of a URL-encoded body. */
export async function readFields(context: Context): Promise<Record<string, string>> {
  return Object.fromEntries(new URLSearchParams(await context.req.text()));
}
