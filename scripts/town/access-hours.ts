import { parseWeekHours } from '@domain/hours/parse-week-hours';
import { convertTimeToMinutes, DAY_MINUTES, formatMinutes } from '@domain/hours/time-of-day';
import type { OpeningHours } from '@domain/schemas/feature';

import type { Tags } from './extract';

/** By minute of the week, from Monday 00:00: 1 when the public may pass on foot. */
export type OpenMinutes = Uint8Array;

const WEEK_MINUTES = 7 * DAY_MINUTES;
export const ALWAYS_OPEN: OpenMinutes = new Uint8Array(WEEK_MINUTES).fill(1);
export const NEVER_OPEN: OpenMinutes = new Uint8Array(WEEK_MINUTES);

/** Any other value, such as `permit` or `customers`, admits only some people. */
const PUBLIC_ACCESS = new Set(
  'yes designated official permissive public destination discouraged unknown'.split(' '),
);
/** Sunrise and sunset are taken as those of midwinter, which is safe all year. */
const SUNRISE = '09:00';
const SUNSET = '16:00';
const CONDITIONAL_RULE_PATTERN = /([^@;]+)@\s*(?:\((.*?)\)\s*(?:;|$)|([^;]*))/g;
const VEHICLE_CONDITION_PATTERN = /weight|length|width|height|axle/;

/** Returns the minutes that an OpenStreetMap time condition covers, or null when it is unreadable. */
function parseMinutes(text: string): OpenMinutes | null {
  const clockText = text.replace(/sunrise|dawn/g, SUNRISE).replace(/sunset|dusk/g, SUNSET);
  const hours = parseWeekHours(clockText) ?? parseWeekHours(`${clockText} 00:00-24:00`);
  if (!hours) return null;
  const minutes = NEVER_OPEN.slice();
  hours.week.forEach((periods, dayIndex) => {
    for (const [open, close] of periods) {
      const [start, end] = [convertTimeToMinutes(open), convertTimeToMinutes(close)];
      for (let minute = start; minute < (end > start ? end : end + DAY_MINUTES); minute++) {
        minutes[(dayIndex * DAY_MINUTES + minute) % WEEK_MINUTES] = 1;
      }
    }
  });
  return minutes;
}

/** What is assumed of hours that cannot be read. */
const DAYLIGHT = parseMinutes(`${SUNRISE}-${SUNSET}`)!;

export function intersectMinutes(first: OpenMinutes, second: OpenMinutes): OpenMinutes {
  if (first === ALWAYS_OPEN || second === NEVER_OPEN) return second;
  if (second === ALWAYS_OPEN || first === NEVER_OPEN) return first;
  return first.map((isOpen, minute) => isOpen & second[minute]!);
}

/** Applies a tag and its `:conditional` form, such as "no @ (19:00-07:00)". Later rules win. */
function evaluateTag(
  value: string | undefined,
  conditionalValue: string | undefined,
  isOpenValue: (value: string) => boolean,
): OpenMinutes {
  const rules = [...(conditionalValue ?? '').matchAll(CONDITIONAL_RULE_PATTERN)]
    .map(([, ruleValue = '', bracketedText, bareText = '']) => ({
      isOpen: isOpenValue(ruleValue),
      condition: (bracketedText ?? bareText).trim(),
    }))
    .filter(({ condition }) => !VEHICLE_CONDITION_PATTERN.test(condition));
  // A lone "yes @ (08:00-20:00)" means that the way is closed at other times.
  const isOpenByDefault = value === undefined ? !rules[0]?.isOpen : isOpenValue(value);

  let minutes = isOpenByDefault ? ALWAYS_OPEN : NEVER_OPEN;
  for (const { isOpen, condition } of rules) {
    const covered = parseMinutes(condition);
    if (covered) minutes = minutes.map((wasOpen, minute) => (covered[minute] ? +isOpen : wasOpen));
    else if (!isOpen) minutes = intersectMinutes(minutes, DAYLIGHT);
  }
  return minutes;
}

export function getFootAccess(tags: Tags): string | undefined {
  return tags.foot ?? tags['access:foot'];
}

/** A value for walkers overrides the general `access` and its conditions. */
export function getAccessMinutes(tags: Tags): OpenMinutes {
  const footAccess = getFootAccess(tags);
  return evaluateTag(
    footAccess ?? tags.access,
    tags['foot:conditional'] ?? (footAccess ? undefined : tags['access:conditional']),
    (value) => value.split(';').some((part) => PUBLIC_ACCESS.has(part.trim())),
  );
}

export function getUnlockedMinutes(tags: Tags): OpenMinutes {
  return evaluateTag(tags.locked, tags['locked:conditional'], (value) => value.trim() === 'no');
}

export function getOpeningMinutes(tags: Tags): OpenMinutes {
  const text = tags['opening_hours:foot'] ?? tags.opening_hours;
  return text === undefined ? ALWAYS_OPEN : (parseMinutes(text) ?? DAYLIGHT);
}

/** Returns null when `minutes` is always open. */
export function convertToOpeningHours(minutes: OpenMinutes): OpeningHours | null {
  if (minutes === ALWAYS_OPEN || !minutes.includes(0)) return null;
  return Array.from({ length: 7 }, (_, dayIndex) => {
    const day = minutes.subarray(dayIndex * DAY_MINUTES, (dayIndex + 1) * DAY_MINUTES).join('');
    return [...day.matchAll(/1+/g)].map(({ index, 0: run }): [string, string] => [
      formatMinutes(index),
      formatMinutes(index + run.length),
    ]);
  });
}
