import type { CrashReporter } from '@/services/crash-reporter';

export class FakeCrashReporter implements CrashReporter {
  readonly reports: { error: unknown; isFatal: boolean }[] = [];

  report(error: unknown, isFatal: boolean) {
    this.reports.push({ error, isFatal });
  }
}
