import { MINUTE_MS } from '@domain/time';

import { setUpTestServer } from '../functions/support/test-server';
import { runFaults } from './support/run-faults';

/** Each batch starts on an empty project, because the emulator scans a whole collection for each query. */
const BATCH_INDEXES = [0, 1, 2, 3, 4];

const server = setUpTestServer();
const seed = Number(process.env.FAULT_SEED ?? 1);
const totals: Record<string, number> = {};

afterAll(() => process.stdout.write(`${JSON.stringify(totals, null, 2)}\n`));

it.each(BATCH_INDEXES)(
  `violates no invariant in 100 SOS events and checks under faults (seed ${seed}, batch %i)`,
  async (batchIndex) => {
    const { violations, counts } = await runFaults(server, {
      seed: seed * BATCH_INDEXES.length + batchIndex,
      walkerCount: 100,
      isConcurrent: true,
    });

    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
    expect(violations).toEqual([]);
  },
  10 * MINUTE_MS,
);
