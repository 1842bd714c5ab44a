import pTimeout from 'p-timeout';

import { RefusalError } from '@domain/refusal';
import { type Clock, SECOND_MS } from '@domain/time';

import type { StoredValue } from '@/storage/stored-value';
import { logFailure } from '@/utils/log-failure';

export interface CommandQueueOptions<Command, Response> {
  clock: Clock;
  storedCommands: StoredValue<Command[]>;
  /** While it resolves to false, commands stay queued and are not attempted. */
  canSend(): Promise<boolean>;
  /** Must be idempotent: attempts overlap, and one that timed out may still have arrived. */
  send(command: Command): Promise<Response>;
  /** Called once, after `command` has left the queue. A replaced command gets no callback. */
  onAcknowledged(command: Command, response: Response): void;
  onRefused(command: Command, error: RefusalError): void;
  onChange?(commands: Command[]): void;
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

const COMMAND_RETRY_INTERVAL_MS = 3 * SECOND_MS;
const STORAGE_TIMEOUT_MS = SECOND_MS / 2;

interface Entry<Command> {
  command: Command;
  pendingAttempt: { startedAt: number; completion: Promise<void> } | null;
}

/** Keeps one desired command per id, across launches, until the server acknowledges or refuses it. */
export function createCommandQueue<Command extends { id: string }, Response>(
  options: CommandQueueOptions<Command, Response>,
): CommandQueue<Command> {
  const { clock, storedCommands } = options;
  let entries: Entry<Command>[] = [];
  let retryTimer: ReturnType<typeof setInterval> | null = null;

  const restoration = storedCommands.load().then((commands) => {
    const restoredEntries = (commands ?? [])
      .filter(({ id }) => !entries.some((entry) => entry.command.id === id))
      .map((command) => ({ command, pendingAttempt: null }));
    if (restoredEntries.length === 0) return;
    setEntries([...restoredEntries, ...entries]);
    restoredEntries.forEach(attemptEntry);
  });
  // Writes are chained, so that none overwrites the unread commands or a newer write.
  let lastWrite = restoration;

  function getCommands(): Command[] {
    return entries.map((entry) => entry.command);
  }

  function writeCommands(): Promise<void> {
    return entries.length > 0 ? storedCommands.save(getCommands()) : storedCommands.remove();
  }

  function setEntries(nextEntries: Entry<Command>[]) {
    entries = nextEntries;
    lastWrite = lastWrite.then(writeCommands).catch(logFailure('Storing queued commands'));
    if (entries.length > 0) {
      retryTimer ??= setInterval(() => entries.forEach(attemptEntry), COMMAND_RETRY_INTERVAL_MS);
    } else if (retryTimer !== null) {
      clearInterval(retryTimer);
      retryTimer = null;
    }
    options.onChange?.(getCommands());
  }

  /** Returns false when the entry has already been replaced or settled. */
  function removeEntry(entry: Entry<Command>): boolean {
    if (!entries.includes(entry)) return false;
    setEntries(entries.filter((other) => other !== entry));
    return true;
  }

  async function sendEntry(entry: Entry<Command>) {
    await pTimeout(lastWrite, { milliseconds: STORAGE_TIMEOUT_MS }).catch(
      logFailure('Waiting for storage'),
    );
    if (!(await options.canSend()) || !entries.includes(entry)) return;
    try {
      const response = await options.send(entry.command);
      if (removeEntry(entry)) options.onAcknowledged(entry.command, response);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      if (removeEntry(entry)) options.onRefused(entry.command, error);
    }
  }

  // The age of a pending attempt comes from the clock, because its timeout is a timer, and Android
  // stops timers in the background.
  function attemptEntry(entry: Entry<Command>): Promise<void> {
    const { pendingAttempt } = entry;
    const startedAt = clock.now();
    if (
      pendingAttempt &&
      Math.abs(startedAt - pendingAttempt.startedAt) < COMMAND_RETRY_INTERVAL_MS
    ) {
      return pendingAttempt.completion;
    }
    const completion: Promise<void> = sendEntry(entry)
      .catch(logFailure(`Sending command ${entry.command.id}`))
      .finally(() => {
        if (entry.pendingAttempt?.completion === completion) entry.pendingAttempt = null;
      });
    entry.pendingAttempt = { startedAt, completion };
    return completion;
  }

  return {
    getCommands,
    waitForRestore: () => restoration,
    enqueue(command) {
      const entry = { command, pendingAttempt: null };
      setEntries([...entries.filter((other) => other.command.id !== command.id), entry]);
      void attemptEntry(entry);
    },
    async flush() {
      await restoration;
      await Promise.all(entries.map(attemptEntry));
    },
    clear: () => setEntries([]),
  };
}
