import { getOpeningStatus } from '@domain/hours/opening-hours';

const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const buildHours = (periodsByDay) => DAYS.map((day) => periodsByDay[day] ?? []);
const buildDailyHours = (...periods) => DAYS.map(() => periods);
const getStatus = (hours, time, timeZone = 'Europe/London') =>
  getOpeningStatus(hours, Date.parse(time), timeZone);

// 15 January 2027 is a Friday.
const OFFICE_HOURS = buildHours({ fri: [['09:00', '17:00']], mon: [['10:00', '17:00']] });

it('reports missing hours as not listed', () => {
  expect(getStatus(null, '2027-01-15T12:00Z')).toEqual({ state: 'not_listed' });
});

it.each([
  ['08:59', { state: 'closed', opensAt: Date.parse('2027-01-15T09:00Z') }],
  ['09:00', { state: 'open', closesAt: Date.parse('2027-01-15T17:00Z') }],
  ['16:29', { state: 'open', closesAt: Date.parse('2027-01-15T17:00Z') }],
  ['16:30', { state: 'closes_soon', closesAt: Date.parse('2027-01-15T17:00Z') }],
  ['17:00', { state: 'closed', opensAt: Date.parse('2027-01-18T10:00Z') }],
])('gives the status of 09:00 to 17:00 at %s', (time, expected) => {
  expect(getStatus(OFFICE_HOURS, `2027-01-15T${time}Z`)).toEqual(expected);
});

it('is open on Saturday at 01:00 with hours of Friday 20:00 to 03:00', () => {
  const status = getStatus(buildHours({ fri: [['20:00', '03:00']] }), '2027-01-16T01:00Z');

  expect(status).toEqual({ state: 'open', closesAt: Date.parse('2027-01-16T03:00Z') });
});

it('carries Sunday night into Monday', () => {
  expect(getStatus(buildHours({ sun: [['20:00', '03:00']] }), '2027-01-18T01:00Z').state).toBe(
    'open',
  );
});

it('does not close between back-to-back periods', () => {
  const hours = buildHours({ fri: [['18:00', '24:00']], sat: [['00:00', '02:00']] });

  expect(getStatus(hours, '2027-01-15T23:50Z')).toEqual({
    state: 'open',
    closesAt: Date.parse('2027-01-16T02:00Z'),
  });
});

it('has no closing time when open all day every day', () => {
  expect(getStatus(buildDailyHours(['00:00', '24:00']), '2027-01-15T23:59Z')).toEqual({
    state: 'open',
    closesAt: null,
  });
});

it('has no opening time when closed every day', () => {
  expect(getStatus(buildHours({}), '2027-01-15T12:00Z')).toEqual({
    state: 'closed',
    opensAt: null,
  });
});

it('finds an opening a week ahead', () => {
  const status = getStatus(buildHours({ fri: [['09:00', '10:00']] }), '2027-01-15T12:00Z');

  expect(status).toEqual({ state: 'closed', opensAt: Date.parse('2027-01-22T09:00Z') });
});

it("takes the weekday from the town's time zone", () => {
  const hours = buildHours({ sat: [['00:00', '04:00']] });

  expect(getStatus(hours, '2027-01-15T22:30Z', 'Europe/Helsinki').state).toBe('open');
});

it.each([
  ['forward', '2027-03-27T22:00Z', '2027-03-28T03:00Z'],
  ['back', '2027-10-30T22:00Z', '2027-10-31T04:00Z'],
])('closes at 04:00 local time on the night that clocks go %s', (_direction, time, closesAt) => {
  expect(getStatus(buildDailyHours(['20:00', '04:00']), time)).toEqual({
    state: 'open',
    closesAt: Date.parse(closesAt),
  });
});

it.each([
  ['forward', '2027-03-28T08:00Z', 'open'],
  ['back', '2027-10-31T08:00Z', 'closed'],
])('follows local hours on the morning after clocks go %s', (_direction, time, expected) => {
  expect(getStatus(buildDailyHours(['09:00', '17:00']), time).state).toBe(expected);
});

it('keeps a closing time that the clock change skips in the future', () => {
  const { closesAt } = getStatus(buildDailyHours(['20:00', '01:30']), '2027-03-28T00:45Z');

  expect(closesAt).toBe(Date.parse('2027-03-28T01:30Z'));
});
