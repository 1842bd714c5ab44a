import { TaskQueue } from '../../../../dev/control/task-queue';
import { FakeClock } from '../../../../dev/fakes/fake-clock';

const WORK = { kind: 'check', id: 'check-1' };

function createQueueWithTask(dueAt: number) {
  const clock = new FakeClock({ now: () => 0 });
  const dispatchWork = jest.fn().mockResolvedValue(undefined);
  const queue = new TaskQueue(() => clock.now(), dispatchWork);
  queue.addTask({ work: WORK, dueAt });
  return { clock, dispatchWork, queue };
}

it('defers a task until its due time', async () => {
  const { clock, dispatchWork, queue } = createQueueWithTask(1_000);

  clock.advance(999);
  await queue.runDueTasks();

  expect(dispatchWork).not.toHaveBeenCalled();
});

it('dispatches a due task once when two polls overlap', async () => {
  const { dispatchWork, queue } = createQueueWithTask(0);

  await Promise.all([queue.runDueTasks(), queue.runDueTasks()]);

  expect(dispatchWork.mock.calls).toEqual([[WORK]]);
});

it('retries a failed task after 3 s', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { clock, dispatchWork, queue } = createQueueWithTask(0);
  dispatchWork.mockRejectedValueOnce(new Error('worker exited'));
  await queue.runDueTasks();

  clock.advance(3_000);
  await queue.runDueTasks();

  expect(dispatchWork).toHaveBeenCalledTimes(2);
});
