import { MINUTE_MS } from '@domain/time';

import { setUpTestServer } from '../functions/support/test-server';
import { runFaults } from './support/run-faults';

const server = setUpTestServer();
const seed = Number(process.env.FAULT_SEED ?? 1);

it(
  `violates no invariant in 500 SOS events and checks under faults (seed ${seed})`,
  async () => {
    const { violations, counts } = await runFaults(server, {
      seed,
      walkerCount: 500,
      isConcurrent: true,
    });

    process.stdout.write(`${JSON.stringify(counts, null, 2)}\n`);
    expect(violations).toEqual([]);
  },
  20 * MINUTE_MS,
);
