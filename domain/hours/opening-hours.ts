import { tzOffset } from '@date-fns/tz';

import type { FeatureFields, HoursException, OpeningHours } from '../schemas/feature';
import { DAY_MS, MINUTE_MS } from '../time';
import { convertTimeToMinutes } from './time-of-day';

const CLOSES_SOON_MS = 30 * MINUTE_MS;

/** Times are epoch milliseconds. */
export type OpeningStatus =
  /** `closesAt` is null when it never closes. */
  | { state: 'open'; closesAt: number | null }
  | { state: 'closes_soon'; closesAt: number }
  /** `opensAt` is null when it never opens. */
  | { state: 'closed'; opensAt: number | null }
  | { state: 'not_listed' };

/** In wall-clock time: epoch milliseconds plus the zone's offset, so every day has 24 hours. */
interface Period {
  start: number;
  end: number;
}

const WEEK_MS = 7 * DAY_MS;
const OFFSET_RESOLUTION_MS = 15 * MINUTE_MS;
const offsetCache = new Map<string, number>();

/** Cached because each look-up calls Intl, which is slow on Hermes. */
function getOffsetMs(timeZone: string, atMs: number): number {
  const key = `${timeZone} ${Math.floor(atMs / OFFSET_RESOLUTION_MS)}`;
  const offsetMs = offsetCache.get(key) ?? tzOffset(timeZone, new Date(atMs)) * MINUTE_MS;
  offsetCache.set(key, offsetMs);
  return offsetMs;
}

function convertToEpochMs(wallTime: number, currentOffsetMs: number, timeZone: string): number {
  const estimate = wallTime - currentOffsetMs;
  const offsetMs = getOffsetMs(timeZone, estimate);
  const isSkippedByClockChange = getOffsetMs(timeZone, wallTime - offsetMs) !== offsetMs;
  return isSkippedByClockChange ? estimate : wallTime - offsetMs;
}

/** Returns the periods that start from yesterday to 8 days ahead, sorted by start. */
function listPeriods(
  hours: OpeningHours,
  exceptions: readonly HoursException[],
  wallNow: number,
): Period[] {
  const today = Math.floor(wallNow / DAY_MS);
  const exceptionByDay = new Map(
    exceptions.map(({ date, periods }) => [Date.parse(date) / DAY_MS, periods]),
  );
  const periods: Period[] = [];
  for (let day = today - 1; day <= today + 8; day++) {
    // Day 0 of the epoch is a Thursday, which has index 3.
    for (const [open, close] of exceptionByDay.get(day) ?? hours[(day + 3) % 7] ?? []) {
      const start = day * DAY_MS + convertTimeToMinutes(open) * MINUTE_MS;
      const end = day * DAY_MS + convertTimeToMinutes(close) * MINUTE_MS;
      periods.push({ start, end: end > start ? end : end + DAY_MS });
    }
  }
  return periods.sort((first, second) => first.start - second.start);
}

export function getOpeningStatus(
  hours: OpeningHours | null,
  atMs: number,
  timeZone: string,
  exceptions: readonly HoursException[] = [],
): OpeningStatus {
  if (!hours) return { state: 'not_listed' };

  const offsetMs = getOffsetMs(timeZone, atMs);
  const wallNow = atMs + offsetMs;
  const periods = listPeriods(hours, exceptions, wallNow).filter(({ end }) => end > wallNow);
  const [next] = periods;
  if (!next) return { state: 'closed', opensAt: null };
  if (next.start > wallNow) {
    return { state: 'closed', opensAt: convertToEpochMs(next.start, offsetMs, timeZone) };
  }

  let wallClose = next.end;
  for (const { start, end } of periods) {
    if (start <= wallClose) wallClose = Math.max(wallClose, end);
  }
  if (wallClose - wallNow > WEEK_MS) return { state: 'open', closesAt: null };
  const closesAt = convertToEpochMs(wallClose, offsetMs, timeZone);
  return { state: closesAt - atMs <= CLOSES_SOON_MS ? 'closes_soon' : 'open', closesAt };
}

/** A guardian with no hours is always on duty. */
export function getFeatureStatus(
  {
    type,
    openingHours,
    hoursExceptions,
  }: Pick<FeatureFields, 'type' | 'openingHours' | 'hoursExceptions'>,
  atMs: number,
  timeZone: string,
): OpeningStatus {
  if (type === 'guardian' && !openingHours) return { state: 'open', closesAt: null };
  return getOpeningStatus(openingHours, atMs, timeZone, hoursExceptions ?? undefined);
}

export function isOpenStatus({ state }: OpeningStatus): boolean {
  return state === 'open' || state === 'closes_soon';
}
