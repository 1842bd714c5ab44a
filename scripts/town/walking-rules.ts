import type { WayKind } from '@domain/streets/street-data';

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
const DENIED_ACCESS = new Set(['no', 'private', 'customers', 'use_sidepath']);
const SOLID_BARRIERS = new Set(['wall', 'fence']);

function getFootAccess(tags: Tags): string | undefined {
  return tags.foot ?? tags.access;
}

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

export function isWalkable(tags: Tags): boolean {
  return (
    WALKABLE_HIGHWAYS.has(tags.highway ?? '') &&
    !DENIED_ACCESS.has(getFootAccess(tags) ?? '') &&
    !(isSet(tags.motorroad) && tags.foot === undefined) &&
    !isSet(tags.indoor) &&
    tags.route !== 'ferry'
  );
}

/** A wall or fence blocks unless it grants access; any other barrier only when it denies it. */
export function isBlockingNode(tags: Tags): boolean {
  if (!isSet(tags.barrier)) return false;
  const access = getFootAccess(tags);
  return access === undefined ? SOLID_BARRIERS.has(tags.barrier ?? '') : DENIED_ACCESS.has(access);
}

/** A passage through a building is at street level, so it is not a tunnel. */
export function isTunnel(tags: Tags): boolean {
  return (
    (isSet(tags.tunnel) && tags.tunnel !== 'building_passage') || tags.location === 'underground'
  );
}

export function getWayKind(tags: Tags): WayKind {
  if (tags.highway === 'steps') return 'steps';
  if ([tags.footway, tags.cycleway, tags.path].includes('crossing')) return 'crossing';
  return PATH_HIGHWAYS.includes(tags.highway ?? '') ? 'path' : 'street';
}
