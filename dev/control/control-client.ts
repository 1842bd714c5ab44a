import { getServerUrl, type StackAddress } from '../stack-address';
import {
  type Failures,
  type PushAttempt,
  type Sandbox,
  sandboxSchema,
  type ScheduledFunctionName,
  type Task,
} from './sandbox';

export type ControlClient = ReturnType<typeof createControlClient>;

/** Each method resolves to the sandbox's state after the request. */
export function createControlClient(address: StackAddress, sandboxId: string) {
  async function sendRequest(method: string, path: string, body?: object): Promise<Sandbox> {
    const url = `${getServerUrl(address, 'control')}/sandboxes/${sandboxId}${path}`;
    const response = await fetch(url, {
      method,
      ...(body && { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) }),
    });
    if (!response.ok) {
      throw new Error(
        `${method} ${url} responded with ${response.status}: ${await response.text()}`,
      );
    }
    return sandboxSchema.parse(await response.json());
  }

  return {
    getSandbox: () => sendRequest('GET', ''),
    /** Drops the sandbox's waiting tasks too. */
    deleteSandbox: () => sendRequest('DELETE', ''),
    setFailures: (failures: Partial<Failures>) => sendRequest('POST', '/failures', failures),
    recordPush: (attempt: PushAttempt) => sendRequest('POST', '/pushes', attempt),
    scheduleTask: (task: Task) => sendRequest('POST', '/tasks', task),
    /** Resolves once every task that became due has run. */
    advanceClock: (durationMs: number) => sendRequest('POST', '/clock', { durationMs }),
    pauseClock: (pausedAt: number) => sendRequest('POST', '/clock/pause', { pausedAt }),
    runScheduledFunction: (name: ScheduledFunctionName) =>
      sendRequest('POST', '/scheduled-runs', { name }),
  };
}
