import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { z } from 'zod';

import { callFunction } from '../call-function';
import { getFunctionsUrl, getPort, getServerUrl, type StackAddress } from '../stack-address';
import {
  createSandbox,
  failuresSchema,
  getSandboxTime,
  pushAttemptSchema,
  type Sandbox,
  scheduledFunctionSchema,
  taskSchema,
} from './sandbox';
import { TaskQueue } from './task-queue';

const POLL_INTERVAL_MS = 200;

const clockRequestSchema = z.object({ durationMs: z.number().min(0) });
const pauseRequestSchema = z.object({ pausedAt: z.number() });
const scheduledRunSchema = z.object({ name: scheduledFunctionSchema });

interface SandboxEntry {
  sandbox: Sandbox;
  queue: TaskQueue;
  functionsUrl: string;
}

function createEntry(address: StackAddress, sandboxId: string): SandboxEntry {
  const sandbox = createSandbox();
  const functionsUrl = getFunctionsUrl(address, sandboxId);
  const queue = new TaskQueue(
    () => getSandboxTime(sandbox),
    (work) => callFunction(`${functionsUrl}/processDueWork`, work),
  );
  return { sandbox, queue, functionsUrl };
}

/** Holds the state of the server's fakes, which must outlive the emulator's worker processes. */
export function startControlServer(address: StackAddress): void {
  const entries = new Map<string, SandboxEntry>();
  const app = new Hono();
  app.use(cors({ origin: getServerUrl(address, 'app') }));
  app.onError((error, context) => context.text(error.message, 500));

  function addRoute(
    method: string,
    path: string,
    handleRequest: (entry: SandboxEntry, body: unknown, sandboxId: string) => unknown,
  ) {
    app.on(method, `/sandboxes/:id${path}`, async (context) => {
      const sandboxId = z.string().parse(context.req.param('id'));
      const entry = entries.get(sandboxId) ?? createEntry(address, sandboxId);
      entries.set(sandboxId, entry);
      await handleRequest(entry, method === 'POST' ? await context.req.json() : null, sandboxId);
      return context.json(entry.sandbox);
    });
  }

  addRoute('GET', '', () => undefined);
  addRoute('DELETE', '', (_entry, _body, sandboxId) => entries.delete(sandboxId));
  addRoute('POST', '/failures', ({ sandbox }, body) =>
    Object.assign(sandbox, failuresSchema.partial().parse(body)),
  );
  addRoute('POST', '/pushes', ({ sandbox }, body) =>
    sandbox.pushes.push(pushAttemptSchema.parse(body)),
  );
  addRoute('POST', '/tasks', ({ queue }, body) => queue.addTask(taskSchema.parse(body)));
  addRoute('POST', '/clock', ({ sandbox, queue }, body) => {
    sandbox.clockOffsetMs += clockRequestSchema.parse(body).durationMs;
    return queue.runDueTasks();
  });
  addRoute('POST', '/clock/pause', ({ sandbox }, body) =>
    Object.assign(sandbox, pauseRequestSchema.parse(body)),
  );
  addRoute('POST', '/scheduled-runs', ({ functionsUrl }, body) =>
    callFunction(`${functionsUrl}/${scheduledRunSchema.parse(body).name}`, {}),
  );

  serve({ fetch: app.fetch, hostname: address.host, port: getPort(address, 'control') });
  setInterval(() => entries.forEach(({ queue }) => queue.runDueTasks()), POLL_INTERVAL_MS);
}
