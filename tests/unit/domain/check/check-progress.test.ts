import { calculateArrivalCheckMinutes, selectNewerCheck } from '@domain/check/check-progress';

import { buildCheck, START_TIME } from '../../../support/builders';

const running = buildCheck();

describe('selectNewerCheck', () => {
  it('does not let a stale snapshot restart an ended check', () => {
    const confirmed = buildCheck({ state: 'confirmed' });

    expect(selectNewerCheck(confirmed, running)).toBe(confirmed);
  });

  it('does not let a stale snapshot undo an extension', () => {
    const extended = buildCheck({ revision: 1, dueAt: running.dueAt + 900_000 });

    expect(selectNewerCheck(extended, running)).toBe(extended);
  });

  it('takes a check that started later', () => {
    const next = buildCheck({ id: 'check-2', startedAt: START_TIME + 1 });

    expect(selectNewerCheck(running, next)).toBe(next);
  });

  it('does not let the record of a cancelled start hide the running check', () => {
    const cancelledStart = buildCheck({
      id: 'check-2',
      state: 'cancelled',
      durationMin: 0,
      startedAt: START_TIME + 1,
    });

    expect(selectNewerCheck(running, cancelledStart)).toBe(running);
  });
});

it.each([
  [1, 11],
  [20, 30],
  [60, 78],
  [200, 240],
])('gives a walk of %d minutes an arrival check of %d minutes', (walkMin, expectedMin) => {
  expect(calculateArrivalCheckMinutes(walkMin * 60)).toBe(expectedMin);
});
