import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { calculateLineLengthM, encodePolyline } from '@domain/geometry/polyline';
import type { RouteCandidate, RoutePlan } from '@domain/schemas/route';

import townConfig from '../../town/town.json';
import { buildPosition, START_TIME } from './builders';

/** Builds a line from [eastM, northM] offsets from the town centre. */
export function buildLine(...offsets: [number, number][]) {
  return offsets.map(([eastM, northM]) => buildPosition(eastM, northM));
}

/** Runs 200 m north, turns right, and runs 100 m east. */
export const CORNER_LINE = buildLine([0, 0], [0, 200], [100, 200]);
export const STATION = { label: 'Central Station', ...buildPosition(100, 200) };

export const NO_PREFERENCES = { isStepFree: false, isThroughCentre: false };

export function buildRoute(overrides: Partial<RouteCandidate> = {}, line = CORNER_LINE) {
  const distanceM = Math.round(calculateLineLengthM(line));
  return {
    polyline: encodePolyline(line),
    distanceM,
    durationS: 240,
    score: 78,
    coverage: {
      litRatio: 0.92,
      cctvRatio: 0.61,
      guardianRatio: 0.7,
      safeSpaceRatio: 0.91,
      openSafeSpaceCount: 2,
      maxUncoveredDistanceM: 40,
    },
    steps: [
      { maneuver: 'depart', streetName: 'High Street', wayKind: 'street', offsetM: 0 },
      { maneuver: 'right', streetName: 'Bridge Street', wayKind: 'street', offsetM: 200 },
      { maneuver: 'arrive', streetName: null, wayKind: 'street', offsetM: distanceM },
    ],
    mainStreet: 'High Street',
    turnCount: 1,
    approachM: 0,
    shortfallM: 0,
    stretches: [{ kind: 'covered', startM: 0, endM: distanceM }],
    warnings: [],
    ...overrides,
  } satisfies RouteCandidate;
}

/** Builds daily opening hours that end `minuteCount` minutes after `START_TIME`. */
export function buildHoursUntil(minuteCount: number) {
  const formatOffset = (offsetMin: number) =>
    format(START_TIME + offsetMin * 60_000, 'HH:mm', { in: tz(townConfig.timeZone) });
  return Array(7).fill([[formatOffset(-240), formatOffset(minuteCount)]]);
}

export function buildPlan(overrides: Partial<RoutePlan> = {}): RoutePlan {
  return {
    id: 'plan-1',
    userId: 'walker',
    destLabel: STATION.label,
    destLat: STATION.lat,
    destLon: STATION.lon,
    candidates: [buildRoute()],
    unscoredReason: null,
    canPlanThroughCentre: false,
    chosenIndex: 0,
    state: 'planned',
    createdAt: START_TIME,
    startedAt: null,
    ...overrides,
  };
}
