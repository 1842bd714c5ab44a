import {
  type PublicSafeSpaceList,
  publicSafeSpacesSchema,
} from '@domain/schemas/public-safe-spaces';
import { SECOND_MS } from '@domain/time';

import { fetchJson } from '@/services/fetch-json';

/** The safe spaces and the street closures, for someone who is not signed in. */
export interface SafeSpaceDirectory {
  /** Rejects with a ConnectionError when no valid list arrives in time. */
  fetchSafeSpaces(): Promise<PublicSafeSpaceList>;
}

const TIMEOUT_MS = 10 * SECOND_MS;

export function createSafeSpaceDirectory(
  endpointUrl: string,
  timeoutMs = TIMEOUT_MS,
): SafeSpaceDirectory {
  return {
    fetchSafeSpaces: () => fetchJson(endpointUrl, publicSafeSpacesSchema, timeoutMs),
  };
}
