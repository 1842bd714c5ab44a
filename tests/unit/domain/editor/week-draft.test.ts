import { listPeriodReadings, normalizePeriod } from '@domain/editor/week-draft';

const listReadings = (open, close) =>
  listPeriodReadings([open, close]).map((period) => period.join('-'));

describe('listPeriodReadings', () => {
  it.each([
    ['9', '5', ['09:00-17:00', '09:00-05:00', '21:00-05:00']],
    ['09:00', '530', ['09:00-17:30', '09:00-05:30']],
    ['2', '17:00', ['02:00-17:00', '14:00-17:00']],
    ['18', '11', ['18:00-23:00', '18:00-11:00']],
    ['18', '12', ['18:00-00:00', '18:00-12:00']],
  ])('offers the meanings of %s to %s', (open, close, expected) => {
    expect(listReadings(open, close)).toEqual(expected);
  });

  it.each([
    ['9', '17'],
    ['9', '12'],
    ['20', '2'],
    ['0900', '0500'],
    ['9am', '5pm'],
    ['11:00', '10:00'],
  ])('has none for the clear %s to %s', (open, close) => {
    expect(listReadings(open, close)).toEqual([]);
  });
});

it('does not normalise an opening time before the closing time is typed', () => {
  expect(normalizePeriod(['2', ''])).toEqual(['2', '']);
});
