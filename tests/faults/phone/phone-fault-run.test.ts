import { MINUTE_MS } from '@domain/time';

import { runPhoneFaults } from './run-phone-faults';

const firstSeed = Number(process.env.FAULT_SEED ?? 1);
const sequenceCount = Number(process.env.FAULT_SEQUENCE_COUNT ?? 1_000);

it(
  `violates no invariant in ${sequenceCount} sequences on the phone (from seed ${firstSeed})`,
  async () => {
    const { failures, counts } = await runPhoneFaults(firstSeed, sequenceCount);

    const [firstFailure] = failures;
    process.stdout.write(`${JSON.stringify({ ...counts, firstFailure }, null, 2)}\n`);
    expect(
      failures.map(({ seed, violations }) => `seed ${seed}: ${violations.join('; ')}`),
    ).toEqual([]);
  },
  20 * MINUTE_MS,
);
