/** Regular expression sources for each day's lower-case name and abbreviations, Monday first. */
const DAY_PATTERNS = [
  'mondays?|mon|mo',
  'tuesdays?|tues?|tu',
  'wednesdays?|weds?|we',
  'thursdays?|thurs?|thu|th',
  'fridays?|fri|fr',
  'saturdays?|sat|sa',
  'sundays?|sun|su',
];

export const DAY_INDEXES = DAY_PATTERNS.map((_, dayIndex) => dayIndex);
export const DAY_NAME_PATTERN = `(?:${DAY_PATTERNS.join('|')})`;

/** The first two letters of a day's name identify it. */
const DAY_PREFIXES = DAY_PATTERNS.map((pattern) => pattern.slice(0, 2));

const findDayIndex = (name: string) => DAY_PREFIXES.indexOf(name.slice(0, 2));

/** Returns the indexes of the days from `firstName` to `lastName`. The range may pass Sunday. */
export function listDaysInRange(firstName: string, lastName = firstName): number[] {
  const dayCount = DAY_PATTERNS.length;
  const first = findDayIndex(firstName);
  const length = ((findDayIndex(lastName) - first + dayCount) % dayCount) + 1;
  return DAY_INDEXES.slice(0, length).map((offset) => (first + offset) % dayCount);
}

/** Rewrites "weekdays" and the like in lower-case `text` as ranges such as "mo-fr". */
export function expandDayGroups(text: string): string {
  return text
    .replace(/daily|every ?day|(7|seven) days( a week)?/g, 'mo-su')
    .replace(/week ?days?/g, 'mo-fr')
    .replace(/weekends?/g, 'sa-su');
}
