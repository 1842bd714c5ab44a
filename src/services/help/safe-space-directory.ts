import { type PublicSafeSpace, publicSafeSpacesSchema } from '@domain/schemas/public-safe-spaces';
import { SECOND_MS } from '@domain/time';

import { fetchJson } from '@/services/fetch-json';

/** The safe spaces, for someone who is not signed in. */
export interface SafeSpaceDirectory {
  /** Rejects with a ConnectionError when no valid list arrives in time. */
  fetchSafeSpaces(): Promise<PublicSafeSpace[]>;
}

const TIMEOUT_MS = 10 * SECOND_MS;

export function createSafeSpaceDirectory(
  endpointUrl: string,
  timeoutMs = TIMEOUT_MS,
): SafeSpaceDirectory {
  return {
    fetchSafeSpaces: async () =>
      (await fetchJson(endpointUrl, publicSafeSpacesSchema, timeoutMs)).safeSpaces,
  };
}
