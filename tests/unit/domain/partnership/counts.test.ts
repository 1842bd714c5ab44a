import { exportCountsAsCsv } from '@domain/file-export/write-evidence';
import { runAllSteps } from '@domain/incremental-task';
import { listIntervals, summarizeCounts } from '@domain/partnership/count-summary';
import { addEvents } from '@domain/partnership/daily-counts';

const LONDON = 'Europe/London';

const countWalks = (times, stored = []) =>
  addEvents(
    stored,
    times.map((time) => ({ metric: 'walks', time: Date.parse(time) })),
    LONDON,
  );

describe('addEvents', () => {
  it('uses the date and hour of the town’s clock', () => {
    const [day] = countWalks(['2027-06-30T23:30Z']);

    expect([day.date, day.walks.indexOf(1)]).toEqual(['2027-07-01', 0]);
  });

  it('counts both occurrences of the hour that repeats when the clocks go back', () => {
    const [day] = countWalks(['2027-10-31T00:30Z', '2027-10-31T01:30Z', '2027-10-31T02:30Z']);

    expect(day.walks.slice(0, 3)).toEqual([0, 2, 1]);
  });

  it('leaves the skipped hour empty when the clocks go forward', () => {
    const [day] = countWalks(['2027-03-28T00:59Z', '2027-03-28T01:00Z']);

    expect(day.walks.slice(0, 3)).toEqual([1, 0, 1]);
  });

  it('adds to a stored count', () => {
    const [day] = countWalks(['2027-01-09T22:50Z'], countWalks(['2027-01-09T22:10Z']));

    expect(day.walks[22]).toBe(2);
  });
});

describe('listIntervals', () => {
  it('lists seven dates across a clock change', () => {
    const dates = listIntervals('week', Date.parse('2027-03-29T23:30Z'), LONDON);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([7, '2027-03-24', '2027-03-30']);
  });

  it('lists twelve months for a year', () => {
    const months = listIntervals('year', Date.parse('2027-01-31T12:00Z'), LONDON);

    expect([months.length, months[0], months.at(-1)]).toEqual([12, '2026-02', '2027-01']);
  });
});

it('sums only the days in the intervals', () => {
  const days = countWalks(['2026-11-30T22:00Z', '2026-12-01T22:00Z', '2026-12-31T23:00Z']);

  const { total, byHour, byInterval } = summarizeCounts(days, ['2026-12', '2027-01'], 'walks');

  expect([total, byHour.slice(22), byInterval]).toEqual([2, [1, 1], [2, 0]]);
});

it('exports a row for each hour with a count', () => {
  expect(runAllSteps(exportCountsAsCsv(countWalks(['2027-01-09T22:10Z'])))).toBe(
    '\uFEFF"date","hour","walks","checks","sos_alerts"\r\n"2027-01-09",22,1,0,0\r\n',
  );
});
