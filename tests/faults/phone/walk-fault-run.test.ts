import { MINUTE_MS } from '@domain/time';

import { runWalkFaults } from './run-walk-faults';

const firstSeed = Number(process.env.FAULT_SEED ?? 1);
const seedCount = Number(process.env.FAULT_SEQUENCE_COUNT ?? 1_000);

it(
  `raises no false SOS in ${seedCount} walks, and alerts for ${seedCount} that stop permanently (from seed ${firstSeed})`,
  async () => {
    const { failures, counts } = await runWalkFaults(firstSeed, seedCount);

    process.stdout.write(`${JSON.stringify(counts, null, 2)}\n`);
    expect(failures).toEqual([]);
  },
  30 * MINUTE_MS,
);
