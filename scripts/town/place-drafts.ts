import { calculateBounds, type Coordinates, roundCoordinates } from '@domain/geometry/coordinates';
import { calculateLineLengthM, getPointAtOffset } from '@domain/geometry/polyline';
import { MAX_NAME_LENGTH } from '@domain/limits';
import { splitAddress } from '@domain/places/house-numbers';
import type { Place, PlaceCategory } from '@domain/places/place';
import { isPostcode } from '@domain/places/search-query';

import type { Tags } from './extract';
import { DEFAULT_NAMES, getPlaceCategory } from './place-categories';
import { isTunnel, WALKABLE_HIGHWAYS } from './walking-rules';

/** What one element says about a place, before duplicates are merged. */
export interface PlaceDraft extends Omit<Place, 'id'> {
  otherNames: string[];
  /** Empty except for a street. */
  points: Coordinates[];
  /** The name comes from an address, and not from the element's own name. */
  isHouseName?: boolean;
}

export const STREET_POINT_SPACING_M = 40;
/** `name:sv`, `old_name` or `alt_name:en`, but not `name:etymology` or `name:left`. */
const NAME_KEY_PATTERN =
  /^(?:(?:(?:short|long|old|alt|loc|official|int|nat|reg)_)?name(?::[a-z]{2,3}(?:-\w+)?)?|brand)$/;

export function calculateCentre(points: readonly Coordinates[]): Coordinates {
  const { minLat, minLon, maxLat, maxLon } = calculateBounds(points);
  return { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
}

/** A destination's label has a length limit, so a longer name could not be routed to. */
function normalizeName(name: string | undefined): string | null {
  return name?.replace(/\s+/g, ' ').trim().slice(0, MAX_NAME_LENGTH).trim() || null;
}

function listOtherNames(tags: Tags, knownNames: (string | null)[]): string[] {
  const names = Object.entries(tags)
    .filter(([key]) => NAME_KEY_PATTERN.test(key))
    .flatMap(([, value]) => value?.split(';') ?? [])
    .flatMap((value) => normalizeName(value) ?? []);
  if (tags.amenity === 'hospital' && tags.emergency === 'yes') names.push('A&E');
  return [...new Set(names)].filter((name) => !knownNames.includes(name));
}

/** Leaves out the floor or entrance that some house numbers carry, as in "5, 2. krs". */
function readAddress(tags: Tags): string | null {
  const street = tags['addr:street'] ?? tags['addr:place'];
  const number = tags['addr:housenumber']?.replace(/,[^,]*[a-z]{2}.*/i, '');
  const houseNumber = number && splitAddress(`${number.replace(/ ?; ?/g, ', ')} `)?.houseNumber;
  return street && houseNumber ? normalizeName(`${houseNumber} ${street}`) : null;
}

function readPostcode(tags: Tags): string | undefined {
  const postcode = tags['addr:postcode']?.trim().toUpperCase();
  return postcode && isPostcode(postcode) ? postcode : undefined;
}

function readCategory(tags: Tags): PlaceCategory | null {
  const isStreet = WALKABLE_HIGHWAYS.has(tags.highway ?? '') && !isTunnel(tags);
  const streetCategory = tags.area === 'yes' || tags.type === 'multipolygon' ? 'square' : 'street';
  return getPlaceCategory(tags) ?? (isStreet ? streetCategory : null);
}

function sampleLine(line: readonly Coordinates[]): Coordinates[] {
  const lengthM = calculateLineLengthM(line);
  const count = Math.ceil(lengthM / STREET_POINT_SPACING_M);
  return Array.from({ length: count }, (_value, index) =>
    getPointAtOffset(line, ((index + 0.5) * lengthM) / count),
  );
}

/** Returns the named place, the named building and the address that an element describes. */
export function createDrafts(tags: Tags, line: readonly Coordinates[]): PlaceDraft[] {
  if (line.length === 0 || Object.keys(tags).length === 0) return [];
  const category = readCategory(tags);
  const isPublic = !['private', 'customers', 'no'].includes(tags.access ?? '');
  const name = normalizeName(
    tags.name ?? (category && isPublic ? DEFAULT_NAMES[category] : undefined),
  );
  const houseName = normalizeName(tags['addr:housename']);
  const address = readAddress(tags);
  if (!name && !houseName && !address) return [];

  const isStreet = category === 'street';
  const base = {
    ...roundCoordinates(
      isStreet ? getPointAtOffset(line, calculateLineLengthM(line) / 2) : calculateCentre(line),
    ),
    englishName: null,
    address: address ?? normalizeName(tags['addr:street']),
    otherNames: [],
    postcode: readPostcode(tags),
    points: [],
  };

  const drafts: PlaceDraft[] = [];
  if (name && category) {
    const englishName = tags['name:en'] === name ? null : normalizeName(tags['name:en']);
    const otherNames = listOtherNames(tags, [name, englishName]);
    const points = isStreet ? sampleLine(line) : [];
    drafts.push({ ...base, name, category, englishName, otherNames, points });
  }
  if (houseName && houseName !== name && /\p{L}{2}/u.test(houseName)) {
    drafts.push({ ...base, name: houseName, category: 'building', isHouseName: true });
  }
  if (address) drafts.push({ ...base, name: address, category: 'address' });
  return drafts;
}
