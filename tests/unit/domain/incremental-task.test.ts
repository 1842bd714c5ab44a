import { createIncrementalTask } from '@domain/incremental-task';

function createLoggingTask() {
  const log = [];
  const task = createIncrementalTask(function* () {
    log.push('first step');
    yield;
    log.push('second step');
    return 42;
  });
  return { log, task };
}

beforeEach(() => jest.useFakeTimers());

it('runs each step once', () => {
  const { log, task } = createLoggingTask();

  task.getResult();
  task.getResult();

  expect(log).toEqual(['first step', 'second step']);
});

it('lets a timer run between two steps', async () => {
  const { log, task } = createLoggingTask();

  void task.waitForResult();
  setTimeout(() => log.push('timer'));
  await jest.runAllTimersAsync();

  expect(log).toEqual(['first step', 'timer', 'second step']);
});

it('gives a waiting caller the result that a blocking caller completed', async () => {
  const { task } = createLoggingTask();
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
