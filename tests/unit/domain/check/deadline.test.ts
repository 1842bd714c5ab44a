import { getExtensionMinutes, resolveClockTime, resolveDeadline } from '@domain/check/deadline';

const NOW = Date.parse('2027-01-15T20:00:00Z');

describe('resolveDeadline', () => {
  it.each([
    [5, '2027-01-15T20:05:00Z'],
    [240, '2027-01-16T00:00:00Z'],
  ])('accepts %i minutes', (durationMin, dueAt) => {
    expect(resolveDeadline({ durationMin }, NOW)).toEqual({
      isValid: true,
      durationMin,
      dueAt: Date.parse(dueAt),
    });
  });

  it.each([4, 241, 5.5, -5])('refuses %d minutes', (durationMin) => {
    expect(resolveDeadline({ durationMin }, NOW)).toEqual({
      isValid: false,
      reason: 'check_duration_out_of_range',
    });
  });

  it('keeps a clock time exact, and rounds its duration up', () => {
    const dueAt = Date.parse('2027-01-15T20:30:00Z');

    expect(resolveDeadline({ dueAt }, NOW + 20_000)).toEqual({
      isValid: true,
      durationMin: 30,
      dueAt,
    });
  });

  it.each([
    ['2027-01-15T20:00:00Z', 'check_time_in_past'],
    ['2027-01-15T20:04:59Z', 'check_duration_out_of_range'],
    ['2027-01-16T00:00:01Z', 'check_duration_out_of_range'],
  ])('refuses %s with %s', (dueAt, reason) => {
    expect(resolveDeadline({ dueAt: Date.parse(dueAt) }, NOW)).toEqual({ isValid: false, reason });
  });
});

describe('resolveClockTime in London', () => {
  it.each([
    ['later today', '2027-01-15T20:00Z', 21, 30, '2027-01-15T21:30Z'],
    ['after midnight', '2027-01-15T23:50Z', 0, 30, '2027-01-16T00:30Z'],
    ['11 hours ago as tomorrow', '2027-01-15T23:45Z', 12, 30, '2027-01-16T12:30Z'],
    ['10 minutes ago', '2027-01-15T23:50Z', 23, 40, '2027-01-15T23:40Z'],
    ['before the previous midnight', '2027-01-16T00:10Z', 23, 55, '2027-01-15T23:55Z'],
    ['in summer time', '2027-07-01T20:00Z', 22, 0, '2027-07-01T21:00Z'],
    ['after the clocks go forward', '2027-03-28T00:30Z', 2, 30, '2027-03-28T01:30Z'],
    ['skipped when the clocks go forward', '2027-03-28T00:15Z', 1, 30, '2027-03-28T01:30Z'],
    ['shown twice, before the first', '2027-10-31T00:10Z', 1, 30, '2027-10-31T00:30Z'],
    ['shown twice, between the two', '2027-10-31T00:45Z', 1, 30, '2027-10-31T01:30Z'],
  ])('resolves a time %s', (_description, now, hour, minute, expected) => {
    expect(resolveClockTime({ hour, minute }, Date.parse(now), 'Europe/London')).toBe(
      Date.parse(expected),
    );
  });
});

it.each([
  [30, 15],
  [230, 10],
  [240, 0],
])('extends a check of %i minutes by %i', (durationMin, expected) => {
  expect(getExtensionMinutes({ durationMin })).toBe(expected);
});
