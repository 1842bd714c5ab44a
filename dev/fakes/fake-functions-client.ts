import type { CallableInput, CallableName, CallableResponse } from '@domain/schemas/callables';

import type { FunctionsClient } from '@/services/functions-client';
import { ConnectionError } from '@/utils/connection-error';

type FakeHandler<Name extends CallableName> = (
  request: CallableInput<Name>,
) => CallableResponse<Name> | Promise<CallableResponse<Name>>;

type FakeHandlers = { [Name in CallableName]?: FakeHandler<Name> };

/** A callable with no entry in `handlers` fails as it would with the server unreachable. */
export class FakeFunctionsClient implements FunctionsClient {
  isReachable = true;
  readonly handlers: FakeHandlers = {};
  /** Every attempt, including those that failed. */
  readonly calls: { name: CallableName; request: unknown }[] = [];

  async call<Name extends CallableName>(name: Name, request: CallableInput<Name>) {
    this.calls.push({ name, request });
    const handleRequest: FakeHandlers[Name] = this.handlers[name];
    if (!handleRequest || !this.isReachable) throw new ConnectionError(`${name} is unreachable`);
    return handleRequest(request);
  }

  getRequests(name: CallableName): unknown[] {
    return this.calls.filter((call) => call.name === name).map((call) => call.request);
  }
}
