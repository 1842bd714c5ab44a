import { onRequest } from 'firebase-functions/https';

import { FUNCTION_OPTIONS } from '../common/function-options';
import type { FunctionDependencies } from '../dependencies';
import { createPagesApp } from './pages-app';

export function definePagesEndpoint(dependencies: FunctionDependencies) {
  const app = createPagesApp(dependencies);
  // The runtime has already read the request's body, so Hono's own Node adapter cannot be used.
  return onRequest({ ...FUNCTION_OPTIONS.pages, invoker: 'public' }, async (request, response) => {
    const body = request.method === 'POST' && request.rawBody;
    const page = await app.request(request.url, {
      method: request.method,
      headers: { 'Accept-Encoding': request.get('Accept-Encoding') ?? '' },
      body: body ? new Uint8Array(body) : null,
    });
    response.status(page.status).set(Object.fromEntries(page.headers));
    response.end(Buffer.from(await page.arrayBuffer()));
  });
}
