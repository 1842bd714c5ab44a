import { getCallableGroup } from '@domain/callable-paths';

import { bundledTown } from '../../../bundled-town';
import { createFunctions } from '../../../functions/create-functions';

/** The Cloud Run quota that a new project can start with, in one region. */
const QUOTA = { cpuCount: 20, memoryGib: 40, instancesPerFunction: 10 };

const functions = createFunctions({ town: bundledTown });

/** The manifest that the Firebase CLI deploys. An option that is not set is null there. */
const endpoints = Object.entries(functions).map(([name, { __endpoint }]) => ({
  name,
  ...JSON.parse(JSON.stringify(__endpoint)),
}));
const warmEndpoints = endpoints.filter(({ minInstances }) => minInstances !== null);

const listNames = (selectedEndpoints) => selectedEndpoints.map(({ name }) => name).sort();
const calculateSum = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

describe('the regional quota', () => {
  it.each(endpoints)('allows the maxInstances of $name', ({ maxInstances }) => {
    expect(maxInstances).toBeLessThanOrEqual(QUOTA.instancesPerFunction);
  });

  it.each(endpoints)('is counted with the declared resources of $name', (endpoint) => {
    expect(endpoint).toMatchObject({
      region: ['europe-west2'],
      cpu: expect.any(Number),
      availableMemoryMb: expect.any(Number),
      maxInstances: expect.any(Number),
    });
  });

  it('has the vCPUs for every function at its maxInstances', () => {
    const cpuCount = calculateSum(endpoints.map(({ cpu, maxInstances }) => cpu * maxInstances));

    expect(cpuCount).toBeLessThanOrEqual(QUOTA.cpuCount);
  });

  it('has the memory for every function at its maxInstances', () => {
    const memoryMb = calculateSum(
      endpoints.map(({ availableMemoryMb, maxInstances }) => availableMemoryMb * maxInstances),
    );

    expect(memoryMb / 1024).toBeLessThanOrEqual(QUOTA.memoryGib);
  });
});

describe('the warm functions', () => {
  // A change here changes the monthly estimate in docs/deploying.md.
  it('are three of 1 vCPU and 512 MiB', () => {
    expect(warmEndpoints).toMatchObject([
      { name: 'safety', cpu: 1, availableMemoryMb: 512 },
      { name: 'pages', cpu: 1, availableMemoryMb: 512 },
      { name: 'processDueWork', cpu: 1, availableMemoryMb: 512 },
    ]);
  });

  it.each(warmEndpoints)('take 200 requests on one instance of $name', ({ concurrency }) => {
    expect(concurrency).toBeGreaterThanOrEqual(200);
  });

  it.each([
    'startSos',
    'activateSos',
    'cancelSos',
    'resolveSos',
    'reportDuress',
    'confirmCheck',
    'cancelCheck',
    'extendCheck',
    'moveCheckDeadline',
  ])('serve %s', (name) => {
    expect(listNames(warmEndpoints)).toContain(getCallableGroup(name));
  });
});

it.each(['/planRoute', '/unknown', '/constructor', '/'])(
  'safety refuses the path %s',
  async (path) => {
    const request = { auth: { token: { uid: 'walker' } }, data: {}, rawRequest: { path } };

    await expect(functions.safety.run(request)).rejects.toMatchObject({ code: 'unimplemented' });
  },
);

it('declares the SMTP secret on exactly the functions that can send e-mail', () => {
  const emailEndpoints = endpoints.filter(({ secretEnvironmentVariables }) =>
    secretEnvironmentVariables?.some(({ key }) => key === 'SMTP_URL'),
  );

  expect(listNames(emailEndpoints)).toEqual([
    'general',
    'pages',
    'processDueWork',
    'processOverdueWork',
    'safety',
  ]);
});
