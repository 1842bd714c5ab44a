import { runPhoneFaults } from '../faults/phone/run-phone-faults';

it('violates no invariant in 50 sequences on the phone', async () => {
  const { failures } = await runPhoneFaults(1, 50);

  expect(failures).toEqual([]);
});
