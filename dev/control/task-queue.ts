import type { Task } from './sandbox';

const RETRY_DELAY_MS = 3_000;

/** A fake of Cloud Tasks, whose emulator ignores `scheduleTime`. */
export class TaskQueue {
  private waitingTasks: Task[] = [];
  private readonly runs = new Set<Promise<void>>();

  constructor(
    private readonly getTime: () => number,
    private readonly dispatchWork: (work: Task['work']) => Promise<unknown>,
  ) {}

  addTask(task: Task): void {
    this.waitingTasks.push(task);
  }

  /** Starts the due tasks, and resolves when no task is running. A failed task is retried. */
  async runDueTasks(): Promise<void> {
    const now = this.getTime();
    const dueTasks = this.waitingTasks.filter((task) => task.dueAt <= now);
    this.waitingTasks = this.waitingTasks.filter((task) => task.dueAt > now);
    for (const task of dueTasks) {
      const run = this.runTask(task).finally(() => this.runs.delete(run));
      this.runs.add(run);
    }
    await Promise.all(this.runs);
  }

  private async runTask({ work }: Task): Promise<void> {
    try {
      await this.dispatchWork(work);
    } catch (error) {
      console.warn(`Task ${work.kind}/${work.id} failed and will be retried: ${String(error)}`);
      this.addTask({ work, dueAt: this.getTime() + RETRY_DELAY_MS });
    }
  }
}
