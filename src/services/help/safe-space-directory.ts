import pTimeout from 'p-timeout';

import { type PublicSafeSpace, publicSafeSpacesSchema } from '@domain/schemas/public-safe-spaces';
import { SECOND_MS } from '@domain/time';

import { ConnectionError } from '@/utils/connection-error';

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
  async function requestSafeSpaces(signal: AbortSignal) {
    const response = await fetch(endpointUrl, { signal });
    return publicSafeSpacesSchema.parse(await response.json()).safeSpaces;
  }

  return {
    fetchSafeSpaces() {
      const aborter = new AbortController();
      return pTimeout(requestSafeSpaces(aborter.signal), { milliseconds: timeoutMs }).catch(
        (cause: unknown) => {
          aborter.abort();
          throw new ConnectionError('listSafeSpaces gave no valid response', { cause });
        },
      );
    },
  };
}
