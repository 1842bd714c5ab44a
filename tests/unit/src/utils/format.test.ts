import { TimeoutError } from 'p-timeout';

import { AuthError } from '@domain/auth-error';
import { formatDistance } from '@domain/format-distance';
import { RefusalError } from '@domain/refusal';

import { ConnectionError } from '@/utils/connection-error';
import { formatError } from '@/utils/format-error';
import { formatInitial, formatNameList } from '@/utils/format-names';
import { formatAge, formatClockTime, formatCountdown, formatDuration } from '@/utils/format-time';

it.each([
  [8.4, '8 m'],
  [124, '120 m'],
  [996, '1 km'],
  [1_240, '1.2 km'],
  [12_600, '13 km'],
])('formats %d m as "%s"', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it.each([
  [10_000, '1 min'],
  [540_000, '9 min'],
  [3_590_000, '1 h'],
  [3_900_000, '1 h 5 min'],
])('formats a duration of %d ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [-5_000, '0:00'],
  [1, '0:01'],
  [1_104_000, '18:24'],
  [3_900_000, '1:05:00'],
])('formats a countdown of %d ms as "%s"', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

it.each([
  [-2_000, 'just now'],
  [4_900, '4 s ago'],
  [120_000, '2 min ago'],
  [7_200_000, '2 h ago'],
  [86_400_000, '1 day ago'],
  [259_200_000, '3 days ago'],
])('formats an age of %d ms as "%s"', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

it('formats a clock time in the given time zone', () => {
  expect(formatClockTime(Date.UTC(2027, 6, 1, 22, 5), 'Europe/Helsinki')).toBe('01:05');
});

it.each([
  [[], ''],
  [['Mum'], 'Mum'],
  [['Mum', 'Priya'], 'Mum and Priya'],
  [['Mum', 'Priya', 'Tom'], 'Mum, Priya and Tom'],
  [['Mum', 'Priya', 'Tom', 'Jo', 'Sam'], 'Mum, Priya and 3 others'],
])('formats the names %j as "%s"', (names, expected) => {
  expect(formatNameList(names)).toBe(expected);
});

it('keeps an initial outside the Basic Multilingual Plane whole', () => {
  expect(formatInitial(' 𠮷田')).toBe('𠮷');
});

it.each([
  [
    new RefusalError('check_duration_out_of_range', 'durationMin'),
    'Choose a time between 5 minutes and 4 hours.',
  ],
  [new AuthError('email_in_use'), 'That e-mail already has an account. Sign in instead.'],
  [
    new ConnectionError('fetch'),
    'We couldn’t reach Waylight. Check your connection and try again.',
  ],
  [new TimeoutError('5 ms'), 'We couldn’t reach Waylight. Check your connection and try again.'],
  [new TypeError('x is undefined'), 'Something went wrong. Please try again.'],
])('formats %p for the user', (error, expected) => {
  expect(formatError(error)).toBe(expected);
});
