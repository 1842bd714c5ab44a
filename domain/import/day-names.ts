/** Regular expression sources for each day's lower-case name and abbreviations, Monday first. */
export const DAY_PATTERNS = [
  'mondays?|mon|mo',
  'tuesdays?|tues?|tu',
  'wednesdays?|weds?|we',
  'thursdays?|thurs?|thu|th',
  'fridays?|fri|fr',
  'saturdays?|sat|sa',
  'sundays?|sun|su',
];

/** Returns -1 when `name` is not a day. */
export function findDayIndex(name: string): number {
  return DAY_PATTERNS.findIndex((pattern) => new RegExp(`^(${pattern})$`).test(name));
}
