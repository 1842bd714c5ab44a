import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { initializeApp } from 'firebase-admin/app';

import { createCloudTasksScheduler } from '../../../functions/scheduling/cloud-tasks-scheduler';

const taskFunction = createServer();
let projectId: string;

function createScheduler() {
  // Without this variable, the client would call the real Cloud Tasks API.
  if (!process.env.CLOUD_TASKS_EMULATOR_HOST)
    throw new Error('CLOUD_TASKS_EMULATOR_HOST must be set: use npm run test:functions');
  const options = { projectId, serviceAccountId: `${projectId}@example.test` };
  return createCloudTasksScheduler(initializeApp(options, projectId));
}

/** Registers the queue of `processDueWork` in the Tasks emulator, with `taskFunction` as its target. */
async function createQueue() {
  await once(taskFunction.listen(0, '127.0.0.1'), 'listening');
  const { port } = taskFunction.address() as AddressInfo;
  const path = `projects/${projectId}/locations/europe-west2/queues/processDueWork`;
  await fetch(`http://${process.env.CLOUD_TASKS_EMULATOR_HOST}/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ defaultUri: `http://127.0.0.1:${port}` }),
  });
}

async function receiveTask() {
  const [request, response] = (await once(taskFunction, 'request')) as [
    IncomingMessage,
    ServerResponse,
  ];
  const body = await json(request);
  response.end();
  return { body, scheduleTime: request.headers['x-cloudtasks-tasketa'] };
}

beforeEach(() => {
  projectId = `demo-${randomUUID().slice(0, 13)}`;
});

afterEach(() => {
  taskFunction.close();
});

it("enqueues the work and its due time on the task function's regional queue", async () => {
  const scheduler = createScheduler();
  await createQueue();
  const task = receiveTask();

  await scheduler.schedule({ kind: 'check', id: 'check-1' }, Date.UTC(2027, 0, 15, 20, 5));

  expect(await task).toEqual({
    body: { data: { kind: 'check', id: 'check-1' } },
    scheduleTime: '2027-01-15T20:05:00.000Z',
  });
});

it('rejects when the queue does not exist', async () => {
  await expect(createScheduler().schedule({ kind: 'sos', id: 'sos-1' }, 0)).rejects.toThrow('404');
});
