import type { CrashReporter } from '@/services/crash-reporter';
import { setFailureReporter } from '@/utils/log-failure';

export class FakeCrashReporter implements CrashReporter {
  readonly reports: { error: unknown; isFatal: boolean }[] = [];
  /** The operations passed to `reportFailure`. */
  readonly failedOperations: string[] = [];

  constructor() {
    setFailureReporter((_error, operationName) => this.failedOperations.push(operationName));
  }

  report(error: unknown, isFatal: boolean) {
    this.reports.push({ error, isFatal });
  }
}
