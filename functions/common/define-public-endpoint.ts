import { onRequest } from 'firebase-functions/https';

import { FUNCTION_OPTIONS } from './function-options';

export const PUBLIC_ENDPOINT_OPTIONS = {
  ...FUNCTION_OPTIONS.publicEndpoint,
  invoker: 'public',
  cors: true,
};

/** Returns a GET endpoint that needs no sign-in. `loadBody` resolves to null after a failure. */
export function definePublicEndpoint(maxAgeS: number, loadBody: () => Promise<object | null>) {
  return onRequest(PUBLIC_ENDPOINT_OPTIONS, async (request, response) => {
    if (request.method !== 'GET') return void response.set('Allow', 'GET').sendStatus(405);
    const body = await loadBody();
    if (body) response.set('Cache-Control', `public, max-age=${maxAgeS}`).json(body);
    else response.sendStatus(503);
  });
}
