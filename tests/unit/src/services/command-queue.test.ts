import { z } from 'zod';

import { RefusalError } from '@domain/refusal';

import { createCommandQueue } from '@/services/command-queue';
import { createStoredValue } from '@/storage/stored-value';
import { ConnectionError } from '@/utils/connection-error';

import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { FakeStorage } from '../../../../dev/fakes/fake-storage';
import { advanceTime } from '../../../support/launch-app';

const commandsSchema = z.array(z.object({ id: z.string(), action: z.string() }));
const START = { id: 'a', action: 'start' };
const CANCEL = { id: 'a', action: 'cancel' };

const acknowledge = async () => 'ok';
const failToConnect = () => Promise.reject(new ConnectionError('unreachable'));
const neverSettle = () => new Promise<string>(() => undefined);

function createQueue(respond: () => Promise<string>, storage = new FakeStorage()) {
  const storedCommands = createStoredValue(storage, 'personal.commands', commandsSchema);
  const options = {
    name: 'Test',
    clock: new FakeClock(),
    storedCommands,
    canSend: async () => true,
    send: jest.fn(respond),
    onAcknowledged: jest.fn(),
    onRefused: jest.fn(),
  };
  return { ...options, storage, queue: createCommandQueue(options) };
}

const listSentCommands = (send: jest.Mock) => send.mock.calls.map(([command]) => command);

afterEach(() => jest.restoreAllMocks());

it('stores a command before sending it', async () => {
  const { queue, send, storage } = createQueue(acknowledge);
  send.mockImplementation(async () => [...storage.items.values()].join());

  queue.enqueue(START);
  await advanceTime();

  expect(await send.mock.results[0]?.value).toContain('"action":"start"');
});

it('removes an acknowledged command and reports the response', async () => {
  const { queue, storedCommands, onAcknowledged } = createQueue(acknowledge);

  queue.enqueue(START);
  await advanceTime();

  expect(onAcknowledged.mock.calls).toEqual([[START, 'ok']]);
  expect(await storedCommands.load()).toBeNull();
});

it('retries every 3 s with no attempt limit', async () => {
  const { queue, send } = createQueue(failToConnect);

  queue.enqueue(START);
  await advanceTime(3_600_000);

  expect(send).toHaveBeenCalledTimes(1_201);
  expect(queue.getCommands()).toEqual([START]);
});

it('stops its timer once the queue is empty', async () => {
  const { queue } = createQueue(acknowledge);

  queue.enqueue(START);
  await advanceTime();

  expect(jest.getTimerCount()).toBe(0);
});

it('retries only the latest command of an id', async () => {
  const { queue, send } = createQueue(failToConnect);
  queue.enqueue(START);
  await advanceTime();
  queue.enqueue(CANCEL);
  send.mockClear();

  await advanceTime(3_000);

  expect(listSentCommands(send)).toEqual([CANCEL, CANCEL]);
});

it('sends a replacement while the earlier attempt is pending', async () => {
  const { queue, send } = createQueue(neverSettle);
  queue.enqueue(START);
  await advanceTime();

  queue.enqueue(CANCEL);
  await advanceTime();

  expect(listSentCommands(send)).toEqual([START, CANCEL]);
});

it('keeps a replacement when the replaced command is acknowledged late', async () => {
  const { queue, send, onAcknowledged } = createQueue(neverSettle);
  send.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1_000, 'ok')));
  queue.enqueue(START);
  await advanceTime();
  queue.enqueue(CANCEL);

  await advanceTime(1_000);

  expect(queue.getCommands()).toEqual([CANCEL]);
  expect(onAcknowledged).not.toHaveBeenCalled();
});

it('does not let a stalled command delay another id', async () => {
  const { queue, send } = createQueue(acknowledge);
  send.mockImplementationOnce(neverSettle);

  queue.enqueue(START);
  queue.enqueue({ id: 'b', action: 'start' });
  await advanceTime();

  expect(queue.getCommands()).toEqual([START]);
});

it('shares a recent attempt between flushes', async () => {
  const { queue, send } = createQueue(neverSettle);
  queue.enqueue(START);

  void queue.flush();
  await advanceTime();

  expect(send).toHaveBeenCalledTimes(1);
});

it('replaces an old stalled attempt on flush when no timer has fired', async () => {
  const { queue, send, clock } = createQueue(acknowledge);
  send.mockImplementationOnce(neverSettle);
  queue.enqueue(START);
  await advanceTime();
  clock.advance(3_000);

  await queue.flush();

  expect(queue.getCommands()).toEqual([]);
});

it('retries 3 s after an attempt that a flush started', async () => {
  const { queue, send } = createQueue(failToConnect);
  queue.enqueue(START);
  await advanceTime(100);
  send.mockImplementation(neverSettle);
  void queue.flush();

  await advanceTime(3_000);

  expect(send).toHaveBeenCalledTimes(3);
});

it('keeps only the oldest and the newest stalled attempt open', async () => {
  const { queue, send } = createQueue(neverSettle);

  queue.enqueue(START);
  await advanceTime(9_000);

  expect(send.mock.calls.map(([, signal]) => signal.aborted)).toEqual([false, true, true, false]);
});

it('drops a refused command and reports the refusal', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const refusal = new RefusalError('not_found', 'unknown id');
  const { queue, onRefused } = createQueue(() => Promise.reject(refusal));

  queue.enqueue(START);
  await advanceTime(10_000);

  expect(onRefused.mock.calls).toEqual([[START, refusal]]);
});

it('sends when storage fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { queue, send, storage } = createQueue(acknowledge);
  storage.isWriteFailing = true;

  queue.enqueue(START);
  await advanceTime();

  expect(listSentCommands(send)).toEqual([START]);
});

it('sends after half a second when storage never responds', async () => {
  const { queue, send, storage } = createQueue(acknowledge);
  storage.setItem = () => new Promise(() => undefined);

  queue.enqueue(START);
  await advanceTime(500);

  expect(listSentCommands(send)).toEqual([START]);
});

describe('after a relaunch', () => {
  async function storeUnsentCommand() {
    const { queue, storage } = createQueue(failToConnect);
    queue.enqueue(START);
    await advanceTime();
    jest.clearAllTimers();
    return storage;
  }

  it('sends the stored commands', async () => {
    const { send } = createQueue(acknowledge, await storeUnsentCommand());

    await advanceTime();

    expect(listSentCommands(send)).toEqual([START]);
  });

  it('keeps stored commands when another is enqueued before they have loaded', async () => {
    const { queue, storedCommands } = createQueue(failToConnect, await storeUnsentCommand());

    queue.enqueue({ id: 'b', action: 'start' });
    await advanceTime();

    expect(await storedCommands.load()).toEqual([START, { id: 'b', action: 'start' }]);
  });

  it('prefers a new command to the stored one with its id', async () => {
    const { queue } = createQueue(failToConnect, await storeUnsentCommand());

    queue.enqueue(CANCEL);
    await advanceTime();

    expect(queue.getCommands()).toEqual([CANCEL]);
  });
});
