import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@domain/schemas/callables';

import { createControlClient } from '../control/control-client';
import { parseStackAddress } from '../stack-address';
import { requestContextStorage } from './request-context';

const GATEWAY_PATH_PATTERN = /^\/([\w-]+)\/(\w+)\/?(.*)$/;

type RequestHandler = (...parameters: Parameters<HttpsFunction>) => unknown;

/**
 * Serves `functions[name]` at `/sandboxId/name`. The emulator gives each function its own processes,
 * at 140 MB and a cold start each; through the gateway they all share a few warm ones.
 */
export function createGateway(functions: Record<string, RequestHandler>) {
  return onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
    const [, sandboxId, name, remainder] = GATEWAY_PATH_PATTERN.exec(request.url) ?? [];
    const handleRequest = name && functions[name];
    if (!sandboxId || !handleRequest) {
      response.status(404).send(`No function is served at ${request.url}`);
      return;
    }

    const address = parseStackAddress(process.env.STACK_URL);
    const control = createControlClient(address, sandboxId);
    const context = { address, control, sandboxId, sandbox: await control.getSandbox() };
    request.url = request.originalUrl = `/${remainder}`;
    await requestContextStorage.run(context, () => handleRequest(request, response));
  });
}
