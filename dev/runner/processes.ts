import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { constants } from 'node:os';
import path from 'node:path';
import { setTimeout as waitForDuration } from 'node:timers/promises';

const STOP_TIMEOUT_MS = 20_000;
const READY_TIMEOUT_MS = 300_000;
const READY_POLL_INTERVAL_MS = 250;

export interface ProcessOptions {
  env?: Record<string, string>;
  cwd?: string;
  /** Output goes to this file, or to the terminal when it is omitted. */
  logPath?: string;
}

const runningProcesses = new Set<ChildProcess>();
let isExiting = false;

function spawnProcess(command: string, args: string[], { env, cwd, logPath }: ProcessOptions) {
  if (logPath) mkdirSync(path.dirname(logPath), { recursive: true });
  const output = logPath ? openSync(logPath, 'w') : 'inherit';
  // In its own process group, a child gets one signal from us and none from the terminal. A second
  // signal would make the Firebase CLI exit without stopping its Java process.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', output, output],
    detached: true,
  });
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  child.once('error', (error) => {
    runningProcesses.delete(child);
    exitWithError(new Error(`Could not start ${command}: ${error.message}`));
  });
  return child;
}

/** Resolves to the exit code. */
export function runProcess(command: string, args: string[], options: ProcessOptions = {}) {
  return new Promise<number>((resolve) => {
    spawnProcess(command, args, options).once('exit', (exitCode) => {
      if (!isExiting) resolve(exitCode ?? 1);
    });
  });
}

/** Starts a process that must keep running. When it exits, everything else is stopped. */
export function startServerProcess(command: string, args: string[], options: ProcessOptions = {}) {
  spawnProcess(command, args, options).once('exit', (exitCode, signal) => {
    const logHint = options.logPath ? ` See ${options.logPath}.` : '';
    exitWithError(new Error(`${command} stopped with ${signal ?? `code ${exitCode}`}.${logHint}`));
  });
}

async function stopProcess(child: ChildProcess) {
  if (child.pid === undefined) return;
  const groupId = -child.pid;
  const exit = once(child, 'exit');
  process.kill(groupId, 'SIGINT');
  const timer = setTimeout(() => process.kill(groupId, 'SIGKILL'), STOP_TIMEOUT_MS);
  await exit;
  clearTimeout(timer);
}

export async function stopProcessesAndExit(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  await Promise.allSettled([...runningProcesses].map(stopProcess));
  process.exit(exitCode);
}

function exitWithError(error: unknown) {
  if (!isExiting) console.error(error instanceof Error ? error.message : error);
  stopProcessesAndExit(1);
}

/** Runs a command's `main`. A signal or an error stops every process that it started. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => stopProcessesAndExit(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', exitWithError);
  main().catch(exitWithError);
}

/** Repeats `sendProbe` until it resolves. */
export async function waitUntilReady(serverName: string, sendProbe: () => Promise<unknown>) {
  const deadline = Date.now() + READY_TIMEOUT_MS;
  for (;;) {
    try {
      await sendProbe();
      return;
    } catch (error) {
      if (Date.now() > deadline) {
        throw new Error(`${serverName} was not ready in ${READY_TIMEOUT_MS} ms: ${String(error)}`);
      }
      await waitForDuration(READY_POLL_INTERVAL_MS);
    }
  }
}

/** Runs `runOperation` until the command exits, `intervalMs` after each run ends. */
export function repeatInBackground(
  operationName: string,
  intervalMs: number,
  runOperation: () => Promise<unknown>,
): void {
  setTimeout(async () => {
    await runOperation().catch((error: unknown) => {
      if (!isExiting) console.warn(`${operationName} failed: ${String(error)}`);
    });
    repeatInBackground(operationName, intervalMs, runOperation);
  }, intervalMs);
}
