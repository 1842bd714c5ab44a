import { runPhoneFaults } from '../faults/phone/run-phone-faults';
import { runWalkFaults } from '../faults/phone/run-walk-faults';

it('violates no invariant in 50 sequences on the phone', async () => {
  const { failures } = await runPhoneFaults(1, 50);

  expect(failures).toEqual([]);
});

it('raises no false SOS in 5 walks, and alerts for each of 5 that stop permanently', async () => {
  const { failures } = await runWalkFaults(1, 5);

  expect(failures).toEqual([]);
}, 60_000);
