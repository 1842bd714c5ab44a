import { createIncrementalTask, runStepsAsync } from '@domain/incremental-task';

let elapsedMs = 0;

function createLoggingTask(firstStepDurationMs = 0) {
  const log = [];
  const task = createIncrementalTask(function* () {
    log.push('first step');
    elapsedMs += firstStepDurationMs;
    yield;
    log.push('second step');
    return 42;
  });
  return { log, task };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
});

it('runs each step once', () => {
  const { log, task } = createLoggingTask();

  task.getResult();
  task.getResult();

  expect(log).toEqual(['first step', 'second step']);
});

it('runs short steps in one turn of the event loop', async () => {
  const { log, task } = createLoggingTask(9);

  void task.waitForResult();
  setTimeout(() => log.push('timer'));
  await jest.runAllTimersAsync();

  expect(log).toEqual(['first step', 'second step', 'timer']);
});

it('resolves to null when the signal is aborted between two slices', async () => {
  const controller = new AbortController();
  function* createSteps() {
    elapsedMs += 10;
    yield;
    return 42;
  }

  const result = runStepsAsync(createSteps(), controller.signal);
  controller.abort();
  await jest.runAllTimersAsync();

  expect(await result).toBeNull();
});

it('lets a timer run once the steps have taken 10 ms', async () => {
  const { log, task } = createLoggingTask(10);

  void task.waitForResult();
  setTimeout(() => log.push('timer'));
  await jest.runAllTimersAsync();

  expect(log).toEqual(['first step', 'timer', 'second step']);
});

it('resolves an asynchronous caller with the result that a synchronous caller computed', async () => {
  const { task } = createLoggingTask(10);
  const result = task.waitForResult();
  await jest.advanceTimersToNextTimerAsync();

  task.getResult();
  await jest.runAllTimersAsync();

  expect(await result).toBe(42);
});

it('throws again on the next use after a step has thrown', () => {
  const task = createIncrementalTask(function* () {
    yield;
    throw new Error('Invalid edge');
  });
  expect(task.getResult).toThrow('Invalid edge');

  expect(task.getResult).toThrow('Invalid edge');
});
