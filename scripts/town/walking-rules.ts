import type { WayKind } from '@domain/streets/street-data';

import {
  ALWAYS_OPEN,
  getAccessMinutes,
  getFootAccess,
  getOpeningMinutes,
  getUnlockedMinutes,
  intersectMinutes,
  NEVER_OPEN,
  type OpenMinutes,
} from './access-hours';
import type { Tags } from './extract';

export const MAJOR_HIGHWAYS = ['trunk', 'primary', 'secondary', 'tertiary'].flatMap((highway) => [
  highway,
  `${highway}_link`,
]);
export const MINOR_HIGHWAYS = [
  'pedestrian',
  'living_street',
  'residential',
  'unclassified',
  'road',
];
export const PATH_HIGHWAYS = ['footway', 'path', 'steps', 'track', 'cycleway'];

export const WALKABLE_HIGHWAYS = new Set([
  ...MAJOR_HIGHWAYS,
  ...MINOR_HIGHWAYS,
  ...PATH_HIGHWAYS,
  'service',
]);
/** These block unless they are tagged as open to the public. */
const SOLID_BARRIERS = new Set(
  'wall fence hedge retaining_wall city_wall debris turnstile full-height_turnstile'.split(' '),
);
/** A walker passes beside these, even when they are locked. */
const VEHICLE_BARRIERS = new Set(['lift_gate', 'swing_gate', 'bollard', 'chain', 'block']);
const STAFF_ENTRANCES = new Set(['emergency', 'service', 'garage']);
const VENUE_KEYS = ['amenity', 'shop', 'leisure', 'tourism', 'office'];

const KMH_PER_MPH = 1.609;
const MAX_SLOW_SPEED_KMH = 35;
const MAX_URBAN_SPEED_KMH = 50;
const MIN_OPEN_ROAD_SPEED_KMH = 80;

export function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

/** Returns NaN, which fails every comparison, when the limit is not mapped. */
function getSpeedLimitKmh({ maxspeed = '', 'maxspeed:type': limitType = '' }: Tags): number {
  const speedKmh = parseFloat(maxspeed) * (maxspeed.includes('mph') ? KMH_PER_MPH : 1);
  const isNationalLimit = /nsl_(single|dual)|national|rural|none/.test(maxspeed || limitType);
  return isNationalLimit ? MIN_OPEN_ROAD_SPEED_KMH : speedKmh;
}

function isFastRoadWithoutPavement(tags: Tags): boolean {
  const highway = tags.highway ?? '';
  const pavements = ['', ':both', ':left', ':right'].flatMap(
    (side) => tags[`sidewalk${side}`] ?? [],
  );
  const hasPavement = pavements.some((value) => !['no', 'none', 'separate'].includes(value));
  if (hasPavement || PATH_HIGHWAYS.includes(highway) || tags.foot === 'designated') return false;

  const speedKmh = getSpeedLimitKmh(tags);
  // Most urban roads have a pavement that nobody has mapped.
  if (pavements.length === 0) {
    const isOpenRoad = speedKmh >= MIN_OPEN_ROAD_SPEED_KMH || isTagSet(tags.expressway);
    return isOpenRoad && MAJOR_HIGHWAYS.includes(highway);
  }
  if (speedKmh > MAX_URBAN_SPEED_KMH) return true;
  const isMainRoad = /^(trunk|primary)/.test(highway) && !(speedKmh <= MAX_SLOW_SPEED_KMH);
  return isMainRoad && !pavements.includes('separate');
}

function getPassableMinutes(tags: Tags): OpenMinutes {
  return [getAccessMinutes(tags), getUnlockedMinutes(tags), getOpeningMinutes(tags)].reduce(
    intersectMinutes,
  );
}

/** Returns when a walker can use a way, as far as its own tags tell. */
export function getWayMinutes(tags: Tags): OpenMinutes {
  const isWalkable =
    WALKABLE_HIGHWAYS.has(tags.highway ?? '') &&
    !(isTagSet(tags.motorroad) && tags.foot === undefined) &&
    !isFastRoadWithoutPavement(tags) &&
    !isTagSet(tags.indoor) &&
    tags.location !== 'indoor' &&
    tags.footway !== 'corridor' &&
    tags.route !== 'ferry';
  return isWalkable ? getPassableMinutes(tags) : NEVER_OPEN;
}

export function isDoor(tags: Tags): boolean {
  return isTagSet(tags.entrance) || isTagSet(tags.door);
}

/** Returns when a walker can pass through a node of a way. */
export function getNodeMinutes(tags: Tags): OpenMinutes {
  const barrier = tags.barrier ?? '';
  const isGate = isTagSet(tags.barrier) || isDoor(tags);
  // The access and hours of a kiosk that stands on a way are its own.
  if (!isGate && VENUE_KEYS.some((key) => tags[key])) return ALWAYS_OPEN;

  const isClosedByDefault = SOLID_BARRIERS.has(barrier) || STAFF_ENTRANCES.has(tags.entrance ?? '');
  if (isClosedByDefault && (getFootAccess(tags) ?? tags.access) === undefined) return NEVER_OPEN;
  return VEHICLE_BARRIERS.has(barrier) ? getAccessMinutes(tags) : getPassableMinutes(tags);
}

export function hasSteps(tags: Tags): boolean {
  const isStepBarrier = tags.barrier === 'stile' || tags.barrier === 'step';
  return tags.highway === 'steps' || isStepBarrier || Number(tags.step_count) > 0;
}

/** A passage through a building is at street level, so it is not a tunnel. */
export function isTunnel(tags: Tags): boolean {
  return (
    (isTagSet(tags.tunnel) && tags.tunnel !== 'building_passage') || tags.location === 'underground'
  );
}

export function getWayKind(tags: Tags): WayKind {
  if (hasSteps(tags)) return 'steps';
  if ([tags.footway, tags.cycleway, tags.path].includes('crossing')) return 'crossing';
  return PATH_HIGHWAYS.includes(tags.highway ?? '') ? 'path' : 'street';
}
