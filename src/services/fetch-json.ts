import pTimeout from 'p-timeout';
import type { z } from 'zod';

import { ConnectionError } from '@/utils/connection-error';

/** Rejects with a ConnectionError when no response that fits `schema` arrives within `timeoutMs`. */
export async function fetchJson<Value>(
  url: string,
  schema: z.ZodType<Value>,
  timeoutMs: number,
): Promise<Value> {
  const aborter = new AbortController();
  const request = fetch(url, { signal: aborter.signal }).then((response) => response.json());
  try {
    return schema.parse(await pTimeout(request, { milliseconds: timeoutMs }));
  } catch (cause) {
    aborter.abort();
    throw new ConnectionError(`${url} gave no valid response`, { cause });
  }
}
