/** A computation that yields wherever it may be paused. */
export type Steps<Result> = Generator<void, Result>;

export function runAllSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

const STEP_ITEM_COUNT = 200;

/** Calls `visit` for each item, and yields often enough for the phone to handle touches. */
export function* iterateInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Steps<void> {
  for (let index = 0; index < items.length; index += STEP_ITEM_COUNT) {
    items.slice(index, index + STEP_ITEM_COUNT).forEach((item) => visit(item));
    yield;
  }
}

function waitForNextTurn(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Runs one step in each turn of the event loop. Resolves to null once `signal` is aborted. */
export async function runStepsAsync<Result>(
  steps: Steps<Result>,
  signal?: { aborted: boolean },
): Promise<Result | null> {
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    await waitForNextTurn();
  }
  return null;
}

/** A long computation that runs once, on first use. */
export interface IncrementalTask<Result> {
  /** Blocks the thread for the steps that remain. */
  getResult(): Result;
  /** Runs one step in each turn of the event loop, so that touches are handled in between. */
  waitForResult(): Promise<Result>;
}

export function createIncrementalTask<Result>(
  createSteps: () => Steps<Result>,
): IncrementalTask<Result> {
  let steps: Steps<Result> | undefined;
  let lastStep: IteratorResult<void, Result> | undefined;

  function runStep() {
    if (lastStep?.done) return;
    try {
      steps ??= createSteps();
      lastStep = steps.next();
    } catch (error) {
      // A generator that has thrown reports that it is done, so the next use starts a new one.
      steps = undefined;
      throw error;
    }
  }

  return {
    getResult() {
      while (!lastStep?.done) runStep();
      return lastStep.value;
    },
    async waitForResult() {
      while (!lastStep?.done) {
        await waitForNextTurn();
        runStep();
      }
      return lastStep.value;
    },
  };
}
