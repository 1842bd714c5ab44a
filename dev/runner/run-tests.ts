// Usage: run-tests.ts SUITE [arguments for Jest or Playwright]
import { seedPeople } from '../seed/seed-people';
import { seedTown } from '../seed/seed-town';
import { DEV_ADDRESS, getServerUrl, type StackAddress } from '../stack-address';
import { startBackend } from './backend';
import { startEmulators } from './emulators';
import { servePreviewExport } from './expo';
import { assertEmulatorsInstalled, findChromium, findFreeTestAddress } from './prerequisites';
import { runCommand, stopProcessesAndExit } from './processes';
import { sumTestCounts, type TestCounts } from './test-results';
import { runJest, runPlaywright } from './test-runners';

const REUSE_FLAG = '--reuse-dev';
const UNIT_PROJECTS = ['node', 'ios', 'android'];
const EMULATOR_PROJECTS = ['rules', 'functions'];

// A test run is too short to amortise the CPU time of Java's optimising compiler and concurrent GC.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

const [suiteName = '', ...commandArguments] = process.argv.slice(2);
const shouldReuseDev = commandArguments.includes(REUSE_FLAG);
const runnerArguments = commandArguments.filter((argument) => argument !== REUSE_FLAG);

/** Starts a test stack with `startServers`, or finds the one that `npm run dev` has started. */
async function prepareStack(startServers: (address: StackAddress) => Promise<unknown>) {
  if (shouldReuseDev) {
    await fetch(getServerUrl(DEV_ADDRESS, 'control')).catch(() => {
      throw new Error(`${REUSE_FLAG} needs npm run dev to be running.`);
    });
    return DEV_ADDRESS;
  }
  assertEmulatorsInstalled();
  const address = await findFreeTestAddress();
  console.log(`Starting the test servers from port ${address.basePort}.`);
  await startServers(address);
  return address;
}

async function startSeededBackend(address: StackAddress) {
  await startBackend(address);
  await seedTown(address);
  await seedPeople(address);
}

function prepareBrowserStack() {
  findChromium();
  return prepareStack((address) =>
    Promise.all([startSeededBackend(address), servePreviewExport(address)]),
  );
}

/** The browser tests run alone, because they wait on real time and must not compete for the CPU. */
async function runAllSuites(): Promise<TestCounts> {
  const [address, unitCounts] = await Promise.all([
    prepareBrowserStack(),
    runJest(UNIT_PROJECTS, runnerArguments),
  ]);
  const emulatorCounts = await runJest(EMULATOR_PROJECTS, runnerArguments, address);
  const browserCounts = await runPlaywright('e2e', runnerArguments, address);
  return sumTestCounts([unitCounts, emulatorCounts, browserCounts]);
}

async function runEmulatorSuite(
  project: string,
  startServers: (address: StackAddress) => Promise<void>,
) {
  return runJest([project], runnerArguments, await prepareStack(startServers));
}

const SUITES: Record<string, () => Promise<TestCounts>> = {
  all: runAllSuites,
  unit: () => runJest(UNIT_PROJECTS, runnerArguments),
  rules: () =>
    runEmulatorSuite('rules', (address) => startEmulators(address, ['auth', 'firestore'])),
  // The Tasks emulator starts only with the Functions emulator.
  functions: () => runEmulatorSuite('functions', startBackend),
  // The phone's run has its own model of the server, so it needs no emulator.
  faults: () =>
    runnerArguments[0] === 'phone'
      ? runJest(['faults'], ['faults/phone', ...runnerArguments.slice(1)])
      : runEmulatorSuite('faults', (address) => startEmulators(address, ['auth', 'firestore'])),
  e2e: async () => runPlaywright('e2e', runnerArguments, await prepareBrowserStack()),
  screenshots: async () =>
    runPlaywright('screenshots', runnerArguments, await prepareBrowserStack()),
};

runCommand(async () => {
  const runSuite = SUITES[suiteName];
  if (!runSuite) {
    throw new Error(
      `SUITE must be one of ${Object.keys(SUITES).join(', ')}, received "${suiteName}"`,
    );
  }
  const { passedCount, failedCount } = await runSuite();
  console.log(`\n${passedCount} passed, ${failedCount} failed`);
  await stopProcessesAndExit(failedCount === 0 ? 0 : 1);
});
