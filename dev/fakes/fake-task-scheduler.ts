import type { DueWork, TaskScheduler } from '../../functions/dependencies';

export class FakeTaskScheduler implements TaskScheduler {
  isFailing = false;
  tasks: { work: DueWork; dueAt: number }[] = [];

  async schedule(work: DueWork, dueAt: number) {
    if (this.isFailing) throw new Error('FakeTaskScheduler.isFailing is true');
    this.tasks.push({ work, dueAt });
  }

  /** Removes and returns the work that is due at `now`. */
  dequeueDueWork(now: number): DueWork[] {
    const dueTasks = this.tasks.filter((task) => task.dueAt <= now);
    this.tasks = this.tasks.filter((task) => task.dueAt > now);
    return dueTasks.map((task) => task.work);
  }
}
