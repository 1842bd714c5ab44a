import fc from 'fast-check';

import { alertUsageSchema, applyAlertRound } from '@domain/sos/alert-spacing';
import { MINUTE_MS } from '@domain/time';

const DAY_START = Date.UTC(2026, 0, 9);

/** Returns the minute at which each round's e-mails go. A round is [minute, alertRound]. */
function getSendMinutes(rounds: [number, number][]): number[] {
  let usage = alertUsageSchema.parse({});
  return rounds.map(([minute, alertRound]) => {
    usage = applyAlertRound(usage, alertRound, DAY_START + minute * MINUTE_MS);
    return (usage.sendAt - DAY_START) / MINUTE_MS;
  });
}

const listMinutes = (count: number) => Array.from({ length: count }, (_, minute) => minute);

it('sends five events at once, then doubles the spacing from 5 minutes to 2 hours', () => {
  const minutes = getSendMinutes(listMinutes(300).map((minute) => [minute, 1]));

  expect([...new Set(minutes)]).toEqual([0, 1, 2, 3, 4, 9, 19, 39, 79, 159, 279, 399]);
});

it('does not delay a sixth event that comes long after the fifth', () => {
  expect(getSendMinutes([0, 1, 2, 3, 4, 60].map((minute) => [minute, 1])).at(-1)).toBe(60);
});

it('spaces the eleventh round of one event', () => {
  const minutes = getSendMinutes(listMinutes(11).map((minute) => [minute, minute + 1]));

  expect(minutes.slice(-2)).toEqual([9, 14]);
});

it('does not delay a second event for the spaced rounds of the first', () => {
  const firstEvent = listMinutes(30).map((minute): [number, number] => [minute, minute + 1]);

  expect(getSendMinutes([...firstEvent, [30, 1]]).at(-1)).toBe(30);
});

it('gives at most 50 unspaced and 16 spaced rounds in a day, for any sequence', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_440 }), fc.nat(20), (roundsPerEvent, firstRound) => {
      const rounds = listMinutes(1_440).map((minute): [number, number] => [
        minute,
        ((minute + firstRound) % roundsPerEvent) + 1,
      ]);
      // An event from the previous day adds its remaining rounds, which count towards that day.
      const carriedRoundCount = rounds.slice(0, 9).filter(([, round]) => round <= 10).length;
      // A spaced round is sent only if no later round has changed its time.
      const sentMinutes = getSendMinutes(rounds).filter((sendAt, minute) => sendAt <= minute + 1);

      expect(new Set(sentMinutes).size).toBeLessThanOrEqual(66 + carriedRoundCount);
    }),
  );
});
