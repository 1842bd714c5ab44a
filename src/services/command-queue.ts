import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

import { RefusalError } from '@domain/refusal';
import { type Clock, SECOND_MS } from '@domain/time';

import type { StoredValue } from '@/storage/stored-value';
import { reportFailure } from '@/utils/log-failure';

export interface CommandQueueOptions<Command, Response> {
  /** Names the queue in failure reports. */
  name: string;
  clock: Clock;
  storedCommands: StoredValue<Command[]>;
  /** While it resolves to false, `command` stays queued and is not attempted. */
  canSend(command: Command): Promise<boolean>;
  /** Must be idempotent: attempts overlap, and one that was aborted may still have arrived. */
  send(command: Command, signal: AbortSignal): Promise<Response>;
  /** Called once, after `command` has left the queue. A replaced command gets no callback. */
  onAcknowledged(command: Command, response: Response): void;
  onRefused(command: Command, error: RefusalError): void;
}

export interface CommandQueue<Command> {
  /** Resolves once the stored commands have been loaded. They are then attempted at once. */
  waitForRestore(): Promise<void>;
  /** Returns the unacknowledged commands, oldest first. */
  getCommands(): Command[];
  /** Replaces any command with the same `id`, stores the queue, then sends. */
  enqueue(command: Command): void;
  /** Attempts every command, and resolves when those attempts have settled. It never rejects. */
  flush(): Promise<void>;
  /** Drops every command, for sign-out. */
  clear(): void;
}

export const COMMAND_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_INTERVAL_MS = 3 * SECOND_MS;
const STORAGE_TIMEOUT_MS = SECOND_MS / 2;

interface QueueEntry<Command> {
  command: Command;
  pendingAttempt?: { startedAt: number; completion: Promise<void> };
  retryTimer?: ReturnType<typeof setTimeout>;
}

/** Keeps one desired command per id, across launches, until the server acknowledges or refuses it. */
export function createCommandQueue<Command extends { id: string }, Response>(
  options: CommandQueueOptions<Command, Response>,
): CommandQueue<Command> {
  const { name, clock, storedCommands } = options;
  const entries = new Map<string, QueueEntry<Command>>();
  const openRequests = new Set<{ id: string; aborter: AbortController }>();
  const storageMutex = new Mutex();

  const restoration = storageMutex.runExclusive(async () => {
    const commands = await storedCommands.load();
    // A command enqueued during the load is the newer, so it replaces the stored one with its id.
    if (commands) [...commands, ...getCommands()].forEach(enqueue);
  });

  function getCommands(): Command[] {
    return [...entries.values()].map((entry) => entry.command);
  }

  async function writeCommands() {
    if (entries.size === 0) return storedCommands.remove();
    await storedCommands.save(getCommands()).catch(async (error: unknown) => {
      // The stored queue may hold a command that has been replaced, which a relaunch would send.
      await storedCommands.remove();
      throw error;
    });
  }

  /** Replaces the entry of `id`, or removes it when `entry` is null. */
  function setEntry(id: string, entry: QueueEntry<Command> | null) {
    clearTimeout(entries.get(id)?.retryTimer);
    entries.delete(id);
    if (entry) entries.set(id, entry);
    storageMutex.runExclusive(writeCommands).catch(reportFailure(`store${name}Commands`));
  }

  function enqueue(command: Command) {
    const entry = { command };
    setEntry(command.id, entry);
    void attemptEntry(entry);
  }

  /**
   * A stalled request holds one of the few connections that a phone opens to a host. The newest
   * command keeps its first until the timeout, so that a slow network can finish it.
   */
  function abortEarlierRequests(command: Command) {
    const retainedCount = command === getCommands().at(-1) ? 1 : 0;
    const earlierRequests = [...openRequests].filter(({ id }) => id === command.id);
    earlierRequests.slice(retainedCount).forEach(({ aborter }) => aborter.abort());
  }

  function sendRequest(command: Command): Promise<Response> {
    const request = { id: command.id, aborter: new AbortController() };
    openRequests.add(request);
    return options
      .send(command, request.aborter.signal)
      .finally(() => openRequests.delete(request));
  }

  async function sendEntry(entry: QueueEntry<Command>) {
    const { command } = entry;
    const isCurrent = () => entries.get(command.id) === entry;
    if (storageMutex.isLocked()) {
      const timeout = { milliseconds: STORAGE_TIMEOUT_MS, message: false } as const;
      await pTimeout(storageMutex.waitForUnlock(), timeout);
    }
    if (!(await options.canSend(command)) || !isCurrent()) return;
    try {
      const response = await sendRequest(command);
      if (!isCurrent()) return;
      setEntry(command.id, null);
      options.onAcknowledged(command, response);
    } catch (error) {
      if (error instanceof RefusalError && isCurrent()) {
        setEntry(command.id, null);
        options.onRefused(command, error);
      }
      throw error;
    }
  }

  function attemptEntry(entry: QueueEntry<Command>): Promise<void> {
    clearTimeout(entry.retryTimer);
    entry.retryTimer = setTimeout(() => void attemptEntry(entry), RETRY_INTERVAL_MS);
    abortEarlierRequests(entry.command);
    const completion: Promise<void> = sendEntry(entry)
      .catch(reportFailure(`send${name}Command`))
      .finally(() => {
        if (entry.pendingAttempt?.completion === completion) entry.pendingAttempt = undefined;
      });
    entry.pendingAttempt = { startedAt: clock.now(), completion };
    return completion;
  }

  // The age of an attempt comes from the clock, because Android stops timers in the background.
  function flushEntry(entry: QueueEntry<Command>): Promise<void> {
    const attempt = entry.pendingAttempt;
    const isRecent = attempt && Math.abs(clock.now() - attempt.startedAt) < RETRY_INTERVAL_MS;
    return isRecent ? attempt.completion : attemptEntry(entry);
  }

  return {
    enqueue,
    getCommands,
    waitForRestore: () => restoration,
    async flush() {
      await restoration;
      await Promise.all([...entries.values()].map(flushEntry));
    },
    clear: () => [...entries.keys()].forEach((id) => setEntry(id, null)),
  };
}
