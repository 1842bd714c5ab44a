import { runFaults } from '../faults/support/run-faults';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

it('violates no invariant in 22 SOS events and checks under faults', async () => {
  const { violations } = await runFaults(server, { seed: 1, walkerCount: 22, isConcurrent: false });

  expect(violations).toEqual([]);
});
