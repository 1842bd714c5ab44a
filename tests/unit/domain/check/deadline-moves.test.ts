import fc from 'fast-check';

import { selectNewerCheck } from '@domain/check/check-progress';
import { applyExtension, applyMove, isCheckOverdue } from '@domain/check/check-transitions';
import { MINUTE_MS } from '@domain/time';

import { buildCheck, START_TIME } from '../../../support/builders';

const getTime = (minuteCount: number) => START_TIME + minuteCount * MINUTE_MS;
const check = buildCheck({ isArrivalCheck: true });

function buildMove(sequence: number, plannedMin: number, promptMin?: number) {
  const promptDueAt = promptMin === undefined ? null : getTime(promptMin);
  return { sequence, plannedDueAt: getTime(plannedMin), promptDueAt, note: null };
}

it('gives the deadline of the newest move, in any order and with duplicates', () => {
  const moves = [buildMove(1, 25), buildMove(2, 25, 10), buildMove(3, 90), buildMove(4, 40)];

  fc.assert(
    fc.property(fc.shuffledSubarray([...moves, ...moves], { minLength: 7 }), (arrivals) => {
      const result = arrivals.reduce(
        (current, move) => applyMove(current, move, getTime(6)),
        check,
      );
      expect(result.dueAt).toBe(getTime(40));
    }),
  );
});

it('leaves a minute after a prompt that arrives late', () => {
  expect(applyMove(check, buildMove(1, 30, 10), getTime(12)).dueAt).toBe(getTime(13));
});

it('leaves 10 minutes after progress that arrives late', () => {
  expect(applyMove(check, buildMove(1, 12), getTime(15)).dueAt).toBe(getTime(25));
});

it('never lengthens the check for a prompt', () => {
  expect(applyMove(check, buildMove(1, 30, 33), getTime(28)).dueAt).toBe(getTime(30));
});

it('stops at 240 minutes', () => {
  expect(applyMove(check, buildMove(1, 300), getTime(5))).toMatchObject({
    dueAt: getTime(240),
    durationMin: 240,
  });
});

it('does not undo an extension', () => {
  const extended = applyExtension(check, 'extension-1');

  expect(applyMove(extended, buildMove(1, 28), getTime(5)).dueAt).toBe(getTime(45));
});

it('keeps a prompt when an earlier extension arrives after it', () => {
  const prompted = applyMove(check, buildMove(1, 30, 10), getTime(5));

  expect(applyExtension(prompted, 'extension-1').dueAt).toBe(getTime(10));
});

it('does not move a check from the Check tab', () => {
  expect(applyMove(buildCheck(), buildMove(1, 60), getTime(5)).dueAt).toBe(getTime(30));
});

it('counts a deadline that was moved earlier as the newer report', () => {
  const prompted = applyMove(check, buildMove(1, 30, 10), getTime(5));

  expect([selectNewerCheck(check, prompted), selectNewerCheck(prompted, check)]).toEqual([
    prompted,
    prompted,
  ]);
});

it.each([
  [-1, false],
  [0, true],
])('%i ms after dueAt, gives isCheckOverdue %s', (elapsedMs, expected) => {
  expect(isCheckOverdue(check, check.dueAt + elapsedMs)).toBe(expected);
});
