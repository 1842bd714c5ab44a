import { formatWeekHours } from '@/utils/format-week-hours';

const DAY = [['10:00', '23:00']];
const NIGHT = [['10:00', '02:00']];

it.each([
  [null, 'Hours not listed'],
  [Array(7).fill([]), 'Closed all week'],
  [Array(7).fill([['00:00', '24:00']]), 'Every day 24 hours'],
  [[DAY, DAY, DAY, DAY, NIGHT, NIGHT, NIGHT], 'Mon–Thu 10:00–23:00 · Fri–Sun 10:00–02:00'],
  [[DAY, [], DAY, [], [], [], []], 'Mon 10:00–23:00 · Wed 10:00–23:00'],
])('formats week %# as one line', (hours, expected) => {
  expect(formatWeekHours(hours)).toBe(expected);
});
