import { parseDayHours } from '@domain/hours/parse-day-hours';

import { parseText } from '../../../support/import-builders';

const OFFICE = [['09:00', '17:00']];
const ALL_DAY = [['00:00', '24:00']];

const parseRow = (headers: string, values: string) =>
  parseText(`lat,lon,${headers}\n51.45,-2.59,${values}`);

describe('parseDayHours', () => {
  it.each([
    ['09:00-17:00', OFFICE],
    ['9.00 – 17.00', OFFICE],
    ['0900-1700', OFFICE],
    ['09.00:17:00', OFFICE],
    ['9am to 5pm', OFFICE],
    ['9-5 p.m.', OFFICE],
    ['2-5pm', [['14:00', '17:00']]],
    ['noon till midnight', [['12:00', '00:00']]],
    ['9:30-12:30', [['09:30', '12:30']]],
    ['10pm-2am', [['22:00', '02:00']]],
    ['20:00-3:00', [['20:00', '03:00']]],
    [
      '09:00-12:00, 13:00-17:00',
      [
        ['09:00', '12:00'],
        ['13:00', '17:00'],
      ],
    ],
    ['24 hours', ALL_DAY],
    ['00:00-24:00', ALL_DAY],
    ['Closed', []],
  ])('reads %s', (text, expected) => {
    expect(parseDayHours(text)).toEqual(expected);
  });

  it.each([
    '08:30-18:100',
    '25:00-26:00',
    '9-5',
    '9:00-5:30',
    '2-5',
    '1:30-4:30',
    '10-2am',
    '00:00-00:00',
    '09:00',
    'by appointment',
  ])('rejects the ambiguous %s', (text) => {
    expect(parseDayHours(text)).toBeNull();
  });
});

describe('opening hours in a file', () => {
  it('come from a column per day, with a blank day closed', async () => {
    const { features } = await parseRow('Sunday ,Mon,Tuesday', '24 hours,09:00-17:00,');

    expect(features[0].openingHours).toEqual([OFFICE, [], [], [], [], [], ALL_DAY]);
  });

  it.each(['Mon-Fri,Sat-Sun', 'Monday to Friday hours,Sat/Sun', 'Weekdays,Weekend'])(
    'come from the columns %s',
    async (headers) => {
      const { features } = await parseRow(headers, '09:00-17:00,24 hours');

      expect(features[0].openingHours).toEqual([...Array(5).fill(OFFICE), ALL_DAY, ALL_DAY]);
    },
  );

  it('exclude the days between two that a header only lists', async () => {
    const { features } = await parseRow('Mon & Wed', '09:00-17:00');

    expect(features[0].openingHours).toEqual([OFFICE, [], OFFICE, [], [], [], []]);
  });

  it('come from opening and closing columns', async () => {
    const { features } = await parseRow(
      'mon_open,mon_close,tue_open,tue_close',
      '09:00,17:00,closed,closed',
    );

    expect(features[0].openingHours).toEqual([OFFICE, [], [], [], [], [], []]);
  });

  it.each([
    ['24/7', Array(7).fill(ALL_DAY)],
    ['Daily 9am-5pm', Array(7).fill(OFFICE)],
    ['Mo-Su 09:00-17:00; We off', [OFFICE, OFFICE, [], OFFICE, OFFICE, OFFICE, OFFICE]],
    ['Mon, Wed: 9am-5pm, Sat to Sun 24 hours', [OFFICE, [], OFFICE, [], [], ALL_DAY, ALL_DAY]],
    ['Sun-Mon 09:00-17:00', [OFFICE, [], [], [], [], [], OFFICE]],
  ])('come from one column holding %s', async (text, expected) => {
    const { features } = await parseRow('opening_hours', `"${text}"`);

    expect(features[0].openingHours).toEqual(expected);
  });

  it('are not listed when every day is blank', async () => {
    const { features } = await parseRow('Monday,Tuesday', ',');

    expect(features[0].openingHours).toBeNull();
  });

  it.each([
    ['Friday', '08:30-18:100'],
    ['hours', 'Mo-Fr 09:00-17:00 in term time'],
    ['hours', 'Mo-Fr'],
  ])('reject the row when %s holds %s', async (header, value) => {
    const { rejectedRows } = await parseRow(header, value);

    expect(rejectedRows[0].reason).toContain(`The opening hours “${value}” could not be read.`);
  });
});
