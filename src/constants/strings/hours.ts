export const HOURS_STRINGS = {
  dayNames: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
  shortDayNames: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  notListed: 'Hours not listed',
  closedAllWeek: 'Closed all week',
  closed: 'Closed',
  allDay: '24 hours',
  everyDay: 'Every day',
  duty: {
    on: 'On duty',
    off: 'Off duty',
    describeUntil: (time: string) => ` until ${time}`,
  },
};
