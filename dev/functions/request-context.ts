import { AsyncLocalStorage } from 'node:async_hooks';

import type { ControlClient } from '../control/control-client';
import type { Sandbox } from '../control/sandbox';
import type { StackAddress } from '../stack-address';

export interface RequestContext {
  address: StackAddress;
  control: ControlClient;
  sandboxId: string;
  /** As it was when the request arrived. */
  sandbox: Sandbox;
}

export const requestContextStorage = new AsyncLocalStorage<RequestContext>();

export function getRequestContext(): RequestContext {
  const context = requestContextStorage.getStore();
  if (!context) throw new Error('No request context: call the function through getFunctionsUrl()');
  return context;
}
