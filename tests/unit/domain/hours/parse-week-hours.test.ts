import { parseWeekHours } from '@domain/hours/parse-week-hours';

const OFFICE = '09:00-17:00';
const ALL_DAY = '00:00-24:00';
const repeatDay = (day, dayCount) => Array(dayCount).fill(day);
const WEEKDAYS = [...repeatDay(OFFICE, 5), '', ''];
const SPLIT_WEEKDAYS = [...repeatDay('09:00-12:00,13:00-17:00', 5), '', ''];

const readDays = (text) =>
  parseWeekHours(text)?.week.map((periods) => periods.map((period) => period.join('-')).join());

describe('parseWeekHours', () => {
  it.each([
    ['Mo-Sa 09:00-17:00; Su,PH off', [...repeatDay(OFFICE, 6), '']],
    ['Mo off; Tu-Su 09:00-17:00', ['', ...repeatDay(OFFICE, 6)]],
    ['Mo-Su 24/7', repeatDay(ALL_DAY, 7)],
    ['Mo-Fr 09:00-17:00; PH 10:00-12:00; Dec 25 off', WEEKDAYS],
    ['Sa 20:00-26:30', ['', '', '', '', '', '20:00-02:30', '']],
    ['Mo-Tu 18:00-23:00; Tu 12:00-16:00', ['18:00-23:00', '12:00-16:00', '', '', '', '', '']],
  ])('reads the OpenStreetMap value %s', (text, expected) => {
    expect(readDays(text)).toEqual(expected);
  });

  it.each([
    ['Monday to Friday 9am to 5pm', WEEKDAYS],
    ['9am-5pm Monday to Friday', WEEKDAYS],
    ['Open weekdays from 9am until 5pm', WEEKDAYS],
    ['Mon. - Fri.: 9.00am - 5.00pm', WEEKDAYS],
    ['Mon-Fri 9am-5pm, closed weekends and bank holidays', WEEKDAYS],
    ['Mon-Fri 9am-5pm (closed on public holidays)', WEEKDAYS],
    ['Mon-Fri 9am-5pm, Sat closed, Sun closed', WEEKDAYS],
    ['9am-5pm daily', repeatDay(OFFICE, 7)],
    ['24 hours a day, 7 days a week', repeatDay(ALL_DAY, 7)],
    ['9am-5pm daily except Sunday', [...repeatDay(OFFICE, 6), '']],
    ['9am-5pm (Mon-Fri), 10am-2pm (Sat)', [...repeatDay(OFFICE, 5), '10:00-14:00', '']],
    ['Fri & Sat 10pm-4am', ['', '', '', '', '22:00-04:00', '22:00-04:00', '']],
  ])('reads the phrase %s', (text, expected) => {
    expect(readDays(text)).toEqual(expected);
  });

  it.each([
    ['Mon-Fri 09:00-12:00, Mon-Fri 13:00-17:00', SPLIT_WEEKDAYS],
    ['Mo-Fr 09:00-12:00; Mo-Fr 13:00-17:00', SPLIT_WEEKDAYS],
    ['Mon-Fri 09:00-12:00; 13:00-17:00', SPLIT_WEEKDAYS],
    ['Mo-Fr 09:00-17:00, Fr 20:00-02:00', WEEKDAYS.with(4, `${OFFICE},20:00-02:00`)],
    ['Mon-Fri 9am-5pm, Thu 9am-8pm', WEEKDAYS.with(3, '09:00-20:00')],
  ])('adds to a repeated day in %s', (text, expected) => {
    expect(readDays(text)).toEqual(expected);
  });

  it('replaces a day with its shorter hours', () => {
    expect(readDays('Mon-Fri 9am-5pm, Wed 9am-1pm')).toEqual(WEEKDAYS.with(2, '09:00-13:00'));
  });

  it('reports a rule for public holidays', () => {
    expect(parseWeekHours('Mo-Fr 09:00-17:00; PH off').hasHolidayRule).toBe(true);
  });

  it.each([
    '',
    'PH off',
    'sunrise-sunset',
    'Apr-Sep 09:00-21:00',
    'Mo[1] 09:00-17:00',
    'Mon-Fri 9-5',
    'Fri 6pm-11',
    'Mon 9am-5pm, Tue',
  ])('returns null for "%s"', (text) => {
    expect(parseWeekHours(text)).toBeNull();
  });

  it('returns null for more than 1,000 characters', () => {
    expect(parseWeekHours('Mo 09:00-17:00; '.repeat(70))).toBeNull();
  });
});
