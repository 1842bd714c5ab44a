import { formatPastDay } from '@/utils/format-day';

/** Saturday 16 January 2027, 00:30 in Helsinki. */
const NOW = Date.UTC(2027, 0, 15, 22, 30);

it.each([
  [Date.UTC(2027, 0, 15, 22, 10), 'Today'],
  [Date.UTC(2027, 0, 15, 21, 50), 'Yesterday'],
  [Date.UTC(2027, 0, 12, 12), 'Tuesday'],
  [Date.UTC(2027, 0, 9, 12), '9 January'],
])('formats %d in the town’s zone as %s', (epochMs, expected) => {
  expect(formatPastDay(epochMs, NOW, 'Europe/Helsinki')).toBe(expected);
});
