import { onRequest } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@domain/schemas/callables';

import { EMAIL_OPTIONS, WARM_OPTIONS } from '../common/deploy-parameters';
import type { FunctionDependencies } from '../dependencies';
import { createPagesApp } from './pages-app';

export function createPageFunctions(dependencies: FunctionDependencies) {
  const app = createPagesApp(dependencies);
  const options = {
    region: FUNCTIONS_REGION,
    invoker: 'public',
    ...EMAIL_OPTIONS,
    ...WARM_OPTIONS,
  };
  return {
    // The runtime has already read the request's body, so Hono's own Node adapter cannot be used.
    pages: onRequest(options, async (request, response) => {
      const body = request.method === 'POST' && request.rawBody;
      const page = await app.request(request.url, {
        method: request.method,
        headers: { 'Accept-Encoding': request.get('Accept-Encoding') ?? '' },
        body: body ? new Uint8Array(body) : null,
      });
      response.status(page.status).set(Object.fromEntries(page.headers));
      response.end(Buffer.from(await page.arrayBuffer()));
    }),
  };
}
