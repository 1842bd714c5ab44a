import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { z } from 'zod';

export interface TestCounts {
  passedCount: number;
  failedCount: number;
}

const jestReportSchema = z
  .object({ numPassedTests: z.number(), numFailedTests: z.number() })
  .transform((report) => ({
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests,
  }));

const playwrightReportSchema = z
  .object({ stats: z.object({ expected: z.number(), flaky: z.number(), unexpected: z.number() }) })
  .transform(({ stats }) => ({
    passedCount: stats.expected + stats.flaky,
    failedCount: stats.unexpected,
  }));

const reportSchema = z.union([jestReportSchema, playwrightReportSchema]);

/** Reads a Jest or Playwright JSON report. A runner that failed outside any test counts as one failure. */
export async function readTestCounts(reportPath: string, exitCode: number): Promise<TestCounts> {
  const counts = existsSync(reportPath)
    ? reportSchema.parse(JSON.parse(await readFile(reportPath, 'utf8')))
    : { passedCount: 0, failedCount: 0 };
  return exitCode === 0 ? counts : { ...counts, failedCount: Math.max(counts.failedCount, 1) };
}

export function sumTestCounts(results: TestCounts[]): TestCounts {
  return {
    passedCount: results.reduce((sum, { passedCount }) => sum + passedCount, 0),
    failedCount: results.reduce((sum, { failedCount }) => sum + failedCount, 0),
  };
}
