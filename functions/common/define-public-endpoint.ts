import { onRequest } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@domain/schemas/callables';

/** With each endpoint's cache, this bounds the reads that callers with no account can cause. */
const MAX_INSTANCE_COUNT = 2;

/** Returns a GET endpoint that needs no sign-in. `loadBody` resolves to null after a failure. */
export function definePublicEndpoint(maxAgeS: number, loadBody: () => Promise<object | null>) {
  const options = {
    region: FUNCTIONS_REGION,
    invoker: 'public',
    cors: true,
    maxInstances: MAX_INSTANCE_COUNT,
  };
  return onRequest(options, async (request, response) => {
    if (request.method !== 'GET') return void response.set('Allow', 'GET').sendStatus(405);
    const body = await loadBody();
    if (body) response.set('Cache-Control', `public, max-age=${maxAgeS}`).json(body);
    else response.sendStatus(503);
  });
}
