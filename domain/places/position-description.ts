import {
  calculateBounds,
  calculatePlanarDistanceM,
  expandBounds,
  isWithinBounds,
} from '../geometry/coordinates';
import type { LocationFix } from '../schemas/location';
import type { TownConfig } from '../schemas/town';
import { splitAddress } from './house-numbers';
import type { Place, PlaceCategory, PlaceList } from './place';

export type MeasuredPosition = Pick<LocationFix, 'lat' | 'lon' | 'accuracyM'>;

export interface PositionDescription {
  precision: 'place' | 'street' | 'area';
  preposition: 'near' | 'in';
  /** "12 Bridge Street", "The Lantern, Mill Lane", "Bridge Street" or "the Old Market area". */
  name: string;
  townName: string;
}

interface PrecisionLevel extends Pick<PositionDescription, 'precision' | 'preposition'> {
  maxAccuracyM: number;
  maxDistanceM: number;
  /** The default is every category. */
  category?: PlaceCategory;
  /** Places of these categories count as this much nearer. */
  preferenceM?: Partial<Record<PlaceCategory, number>>;
  /** Returns null for a place that does not describe a position at this level. */
  getName(place: Place): string | null;
}

/** These cover a large area, have a generic name, or are often named after somewhere else. */
const IMPRECISE_CATEGORIES: PlaceCategory[] = [
  'street',
  'area',
  'park',
  'postcode',
  'bus_stop',
  'tram_stop',
  'taxi',
  'cash_machine',
  'toilets',
];

function getPlaceName({ category, name }: Place): string | null {
  return IMPRECISE_CATEGORIES.includes(category) ? null : name;
}

function getStreetName({ category, name, address }: Place): string | null {
  if (category === 'street' || category === 'square') return name;
  if (category === 'address') return splitAddress(name)?.street ?? null;
  return address && (splitAddress(address)?.street ?? address);
}

const STREET_LEVEL: PrecisionLevel = {
  precision: 'street',
  preposition: 'near',
  maxAccuracyM: 100,
  maxDistanceM: 150,
  // A building's address can be on the street behind it.
  preferenceM: { street: 20 },
  getName: getStreetName,
};

const PRECISION_LEVELS: PrecisionLevel[] = [
  {
    precision: 'place',
    preposition: 'near',
    maxAccuracyM: 30,
    maxDistanceM: 40,
    // A venue and its address share a position, and the address is the one that is unique.
    preferenceM: { address: 10 },
    getName: getPlaceName,
  },
  STREET_LEVEL,
  {
    precision: 'area',
    preposition: 'in',
    maxAccuracyM: 500,
    maxDistanceM: 600,
    category: 'area',
    getName: ({ name }) => `the ${name} area`,
  },
];

function findNearest(places: PlaceList, position: MeasuredPosition, level: PrecisionLevel) {
  const bounds = expandBounds(calculateBounds([position]), level.maxDistanceM);
  let nearest: { name: string; category: PlaceCategory; costM: number } | undefined;
  for (const place of places.findWithinBounds(bounds, level.category)) {
    const distanceM = calculatePlanarDistanceM(position, place);
    const costM = distanceM - (level.preferenceM?.[place.category] ?? 0);
    if (distanceM > level.maxDistanceM || (nearest && costM >= nearest.costM)) continue;
    const name = level.getName(place);
    if (name) nearest = { name, category: place.category, costM };
  }
  return nearest;
}

/** Returns the most precise description that `position.accuracyM` supports, or null if none does. */
export function describePosition(
  places: PlaceList,
  town: Pick<TownConfig, 'name' | 'bounds'>,
  position: MeasuredPosition,
): PositionDescription | null {
  for (const level of PRECISION_LEVELS) {
    const { precision, preposition, maxAccuracyM } = level;
    if (position.accuracyM > maxAccuracyM) continue;
    // Beyond the map the nearest area is unknown.
    if (precision === 'area' && !isWithinBounds(position, town.bounds)) continue;
    const nearest = findNearest(places, position, level);
    if (!nearest) continue;
    // A venue can face several streets, so it is given with the one that the position is on.
    const isVenue = precision === 'place' && nearest.category !== 'address';
    const street = isVenue ? findNearest(places, position, STREET_LEVEL)?.name : undefined;
    const name = street && street !== nearest.name ? `${nearest.name}, ${street}` : nearest.name;
    return { precision, preposition, name, townName: town.name };
  }
  return null;
}

/** Returns "Near 12 Bridge Street". */
export function formatPositionHeading({ preposition, name }: PositionDescription): string {
  return `${preposition === 'near' ? 'Near' : 'In'} ${name}`;
}
