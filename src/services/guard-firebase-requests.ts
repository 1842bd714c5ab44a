import type { Auth } from 'firebase/auth';

import { SECOND_MS } from '@domain/time';

import { REQUEST_TIMEOUT_MS } from './firestore-access';

/**
 * An SOS waits for these requests at launch. After a timeout, Auth continues with its stored user.
 */
const LAUNCH_TIMEOUT_MS = 2 * SECOND_MS;
/** A larger commit is an editor's import, which may take minutes. */
const MAX_SMALL_COMMIT_LENGTH = 64_000;

const SESSION_URL_PATTERN = /googleapis\.com\/v1\/(accounts:lookup|token)\?/;
const DOCUMENT_URL_PATTERN = /\/documents:(commit|batchGet)/;
const REVOCATION_PATTERN = /TOKEN_EXPIRED|USER_DISABLED|USER_NOT_FOUND|INVALID_REFRESH_TOKEN/;

/**
 * Wraps the global `fetch`, because Auth and Firestore Lite call it and take no option for either rule:
 *
 * - A request that times out is aborted. Auth would wait 60 s at launch, and hold up every call.
 * - Only a revocation ends the sign-in. At launch, Auth deletes its user after any HTTP error, even a
 *   503, but keeps it after a network failure.
 *
 * It must be called in the same tick as `initializeAuth`, before Auth's first request.
 */
export function guardFirebaseRequests(auth: Auth): void {
  const sendRequest = globalThis.fetch;
  let sessionTimeoutMs = LAUNCH_TIMEOUT_MS;
  void auth.authStateReady().then(() => {
    sessionTimeoutMs = REQUEST_TIMEOUT_MS;
  });

  async function sendSessionRequest(url: string, options?: RequestInit) {
    const signal = AbortSignal.timeout(sessionTimeoutMs);
    const response = await sendRequest(url, { ...options, signal });
    if (response.ok) return response;
    const body = await response.text();
    if (REVOCATION_PATTERN.test(body)) return new Response(body, { status: response.status });
    throw new TypeError(`Auth request failed with status ${response.status}`);
  }

  globalThis.fetch = (input, options) => {
    if (typeof input !== 'string') return sendRequest(input, options);
    if (SESSION_URL_PATTERN.test(input)) return sendSessionRequest(input, options);
    if (DOCUMENT_URL_PATTERN.test(input) && String(options?.body).length <= MAX_SMALL_COMMIT_LENGTH)
      return sendRequest(input, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    return sendRequest(input, options);
  };
}
