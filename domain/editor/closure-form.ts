import { TZDate } from '@date-fns/tz';
import { z } from 'zod';

import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import { calculateLineLengthM, encodePolyline } from '../geometry/polyline';
import { findShortestPath } from '../routing/shortest-route';
import {
  MAX_CLOSURE_LENGTH_M,
  MAX_CLOSURE_REASON_LENGTH,
  type StreetClosure,
} from '../schemas/street-closure';
import { findNearestStreetName, snapToStreet, type StreetGraph } from '../streets/street-graph';
import { listPathLegs } from '../streets/street-path';
import { isReversedArc } from '../streets/topology';

export type Stretch = Pick<StreetClosure, 'polyline' | 'streetName'>;
export type StretchErrorCode = 'off_street' | 'too_long';

const MAX_TAP_DISTANCE_M = 40;
/** A tap just past a junction does not add the next edge. */
const MIN_END_LEG_M = 8;

/** Returns the ends of a stretch after a tap at `point`, which adds an end or moves the nearer one. */
export function addStretchEnd(ends: readonly Coordinates[], point: Coordinates): Coordinates[] {
  const [first, second] = ends;
  if (!first || !second) return [...ends, point];
  const isFirstNearer = calculateDistanceM(first, point) < calculateDistanceM(second, point);
  return isFirstNearer ? [point, second] : [first, point];
}

/** Returns the shortest walk between two taps, extended to whole edges, which is what a planner can close. */
export function traceStretch(
  graph: StreetGraph,
  from: Coordinates,
  to = from,
): Stretch | StretchErrorCode {
  const start = snapToStreet(graph, from);
  const end = snapToStreet(graph, to);
  if (!start || !end || Math.max(start.snapDistanceM, end.snapDistanceM) > MAX_TAP_DISTANCE_M)
    return 'off_street';
  const path = findShortestPath(graph, start, end);
  if (!path) return 'off_street';

  const allLegs = listPathLegs(graph, path);
  const innerLegs = allLegs.filter(
    ({ startM, endM }, index) =>
      (index > 0 && index < allLegs.length - 1) || endM - startM >= MIN_END_LEG_M,
  );
  const legs = innerLegs.length > 0 ? innerLegs : allLegs;
  const line = legs.flatMap(({ arc, edge }, index) =>
    (isReversedArc(arc) ? [...edge.line].reverse() : edge.line).slice(index === 0 ? 0 : 1),
  );
  if (calculateLineLengthM(line) > MAX_CLOSURE_LENGTH_M) return 'too_long';

  const [longestNamed] = legs
    .filter(({ edge }) => edge.name !== null)
    .sort((first, second) => second.edge.lengthM - first.edge.lengthM);
  const streetName = longestNamed?.edge.name ?? findNearestStreetName(graph, start);
  return { polyline: encodePolyline(line), streetName };
}

function parseTownTime(date: string, time: string, timeZone: string): number {
  const [year = 0, month = 1, day = 1, hours = 0, minutes = 0] = `${date}-${time}`
    .split(/[-:]/)
    .map(Number);
  return new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime();
}

/** The form shows these messages beside the field, so they are written for users. */
export function createClosureFormSchema(timeZone: string, getNow: () => number) {
  return z.object({
    reason: z
      .string()
      .trim()
      .min(1, 'Say why it’s closed.')
      .max(MAX_CLOSURE_REASON_LENGTH, `Use up to ${MAX_CLOSURE_REASON_LENGTH} characters.`),
    expiresAt: z
      .object({ date: z.string(), time: z.string() })
      .transform(({ date, time }) => parseTownTime(date, time, timeZone))
      .refine((expiresAt) => expiresAt > getNow(), 'Choose a time that hasn’t passed.'),
  });
}
