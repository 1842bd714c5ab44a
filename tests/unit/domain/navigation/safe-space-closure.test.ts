import { findSafeSpace, getSafeSpaceClosure } from '@domain/navigation/safe-space-closure';

import { buildFeature, buildPosition, START_TIME } from '../../../support/builders';

const timing = { now: START_TIME, arrivalAt: START_TIME + 10 * 60_000, timeZone: 'UTC' };

it.each([
  ['09:00', '20:15', null],
  ['09:00', '20:05', 'closes_before_arrival'],
  ['09:00', '17:00', 'closed'],
  ['20:05', '23:00', null],
])('from 20:00 to 20:10, hours of %s to %s give the closure %s', (open, close, expected) => {
  const safeSpace = buildFeature({ openingHours: Array(7).fill([[open, close]]) });

  expect(getSafeSpaceClosure(safeSpace, timing)).toBe(expected);
});

it('gives no closure for a safe space with no listed hours', () => {
  expect(getSafeSpaceClosure(buildFeature({ openingHours: null }), timing)).toBeNull();
});

it.each([
  ['renamed', { name: 'New Hall' }, true],
  ['moved to its door', buildPosition(20, 0), true],
  ['replaced by a neighbour', { name: 'Café', ...buildPosition(20, 0) }, false],
])('when a safe space is %s, finding it gives the expected result', (_name, change, isFound) => {
  const feature = buildFeature({ name: 'Hall', ...buildPosition(), ...change });

  const found = findSafeSpace([feature], { label: 'Hall', ...buildPosition() });

  expect(found !== undefined).toBe(isFound);
});
