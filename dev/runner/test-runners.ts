import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getEmulatorEnvironment, getServerUrl, type StackAddress } from '../stack-address';
import { runProcess } from './processes';
import { readTestCounts, type TestCounts } from './test-results';

async function runWithReport(run: (reportPath: string) => Promise<number>): Promise<TestCounts> {
  const reportDirectory = await mkdtemp(path.join(tmpdir(), 'waylight-report-'));
  const reportPath = path.join(reportDirectory, 'report.json');
  const counts = await readTestCounts(reportPath, await run(reportPath));
  await rm(reportDirectory, { recursive: true });
  return counts;
}

export function runJest(projects: string[], args: string[], address?: StackAddress) {
  return runWithReport((reportPath) =>
    runProcess(
      'jest',
      // `--selectProjects` comes last, because it would take a test path as another project.
      [...args, '--json', `--outputFile=${reportPath}`, '--selectProjects', ...projects],
      { env: address && getEmulatorEnvironment(address) },
    ),
  );
}

export function runPlaywright(project: string, args: string[], address: StackAddress) {
  return runWithReport((reportPath) =>
    runProcess('playwright', ['test', `--project=${project}`, '--reporter=list,json', ...args], {
      env: { STACK_URL: getServerUrl(address, 'app'), PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    }),
  );
}
