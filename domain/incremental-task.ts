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
  visit: (item: Item, index: number) => void,
): Steps<void> {
  for (let index = 0; index < items.length; index += STEP_ITEM_COUNT) {
    items
      .slice(index, index + STEP_ITEM_COUNT)
      .forEach((item, offset) => visit(item, index + offset));
    yield;
  }
}

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  yield* iterateInSteps(items, (item, index) => results.push(mapItem(item, index)));
  return results;
}

function waitForNextTurn(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** React Native fires a timer at the next frame, so a turn for each step would mostly wait. */
const SLICE_DURATION_MS = 10;

/** Runs steps until they end or SLICE_DURATION_MS has passed. */
function runSlice<Result>(steps: Steps<Result>): IteratorResult<void, Result> {
  const endMs = performance.now() + SLICE_DURATION_MS;
  let step = steps.next();
  while (!step.done && performance.now() < endMs) step = steps.next();
  return step;
}

/** Runs one slice in each turn of the event loop. Resolves to null once `signal` is aborted. */
export function runStepsAsync<Result>(steps: Steps<Result>): Promise<Result>;
export function runStepsAsync<Result>(
  steps: Steps<Result>,
  signal: { aborted: boolean },
): Promise<Result | null>;
export async function runStepsAsync<Result>(steps: Steps<Result>, signal?: { aborted: boolean }) {
  while (!signal?.aborted) {
    const step = runSlice(steps);
    if (step.done) return step.value;
    await waitForNextTurn();
  }
  return null;
}

/** A long computation that runs once, on first use. */
export interface IncrementalTask<Result> {
  /** Blocks the thread for the steps that remain. */
  getResult(): Result;
  /** Runs one slice in each turn of the event loop, so that touches are handled in between. */
  waitForResult(): Promise<Result>;
}

export function createIncrementalTask<Result>(
  createSteps: () => Steps<Result>,
): IncrementalTask<Result> {
  let steps: Steps<Result> | undefined;
  let lastStep: IteratorResult<void, Result> | undefined;

  function runNextSlice() {
    if (lastStep?.done) return;
    try {
      steps ??= createSteps();
      lastStep = runSlice(steps);
    } catch (error) {
      // A generator that has thrown reports that it is done, so the next use starts a new one.
      steps = undefined;
      throw error;
    }
  }

  return {
    getResult() {
      while (!lastStep?.done) runNextSlice();
      return lastStep.value;
    },
    async waitForResult() {
      while (!lastStep?.done) {
        await waitForNextTurn();
        runNextSlice();
      }
      return lastStep.value;
    },
  };
}
