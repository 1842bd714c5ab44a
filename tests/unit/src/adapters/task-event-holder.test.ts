import { MINUTE_MS } from '@domain/time';

import { createTaskEventHolder } from '@/adapters/task-event-holder';

jest.useFakeTimers();

function startEvent(holdEvent, workDurationMs) {
  const event = { isFinished: false };
  const work = new Promise((resolve) => setTimeout(resolve, workDurationMs));
  void holdEvent(work).then(() => (event.isFinished = true));
  return event;
}

async function createHolderAfterFirstEvent() {
  const holdEvent = createTaskEventHolder();
  startEvent(holdEvent, 0);
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  return holdEvent;
}

it.each([
  [4, false],
  [5, true],
])('after %d minutes the first event has isFinished=%s', async (minutes, expectedIsFinished) => {
  const event = startEvent(createTaskEventHolder(), 0);

  await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);

  expect(event.isFinished).toBe(expectedIsFinished);
});

it.each([
  [14_000, false],
  [15_000, true],
])(
  'after %d ms a later event with 15 s of work has isFinished=%s',
  async (elapsedMs, expectedIsFinished) => {
    const event = startEvent(await createHolderAfterFirstEvent(), 15_000);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(event.isFinished).toBe(expectedIsFinished);
  },
);

it('finishes an event at once when it overlaps another', async () => {
  const holdEvent = await createHolderAfterFirstEvent();
  startEvent(holdEvent, 15_000);

  const overlappingEvent = startEvent(holdEvent, 15_000);
  await jest.advanceTimersByTimeAsync(0);

  expect(overlappingEvent.isFinished).toBe(true);
});
