import { createPolygon } from '@domain/editor/boundary';
import {
  calculateDistanceM,
  type Coordinates,
  offsetCoordinates,
} from '@domain/geometry/coordinates';
import { isInsidePolygon } from '@domain/geometry/polygon';
import type { MapFeature, OpeningHours, Polygon } from '@domain/schemas/feature';

import { bundledTown } from '../../bundled-town';

/** The fraction of the distance from the town's centre to its edge that the boundary encloses. */
const BOUNDARY_SCALE = 0.85;
/** The fraction of each side that a cut corner removes. */
const CORNER_SCALE = 0.12;
const SPIRAL_STEP_M = 190;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

const repeatDaily = (...periods: [string, string][]): OpeningHours => Array(7).fill(periods);
const ALWAYS_OPEN = repeatDaily(['00:00', '24:00']);
const NEVER_OPEN = repeatDaily();

type SyntheticFeature = Pick<MapFeature, 'name'> & Partial<MapFeature>;

// The phone numbers are from Ofcom's range for drama.
const SAFE_SPACES: SyntheticFeature[] = [
  {
    name: 'The Corn Exchange',
    openingHours: ALWAYS_OPEN,
    phone: '020 7946 0101',
    note: 'Ask at the front desk.',
  },
  { name: 'Old Market Library', openingHours: NEVER_OPEN, note: 'Closed for repairs.' },
  { name: 'Night Owl Café', openingHours: repeatDaily(['18:00', '04:00']), phone: '020 7946 0102' },
  {
    name: 'Lantern Hotel',
    openingHours: ALWAYS_OPEN,
    phone: '020 7946 0103',
    note: 'Reception is staffed all night.',
  },
  {
    name: 'Bridge Pharmacy',
    openingHours: repeatDaily(['08:00', '20:00']),
    phone: '020 7946 0104',
  },
  { name: 'St Anne’s Hall' },
  { name: 'Station Help Point', openingHours: ALWAYS_OPEN },
  { name: 'The Reading Room', openingHours: repeatDaily(['09:00', '12:00'], ['13:00', '17:00']) },
  {
    name: 'Parkside Leisure Centre',
    openingHours: repeatDaily(['06:00', '22:00']),
    phone: '020 7946 0105',
  },
  { name: 'Northgate Taxi Office', openingHours: ALWAYS_OPEN, phone: '020 7946 0106' },
];

const GUARDIANS: SyntheticFeature[] = [
  {
    name: 'Street pastors',
    openingHours: repeatDaily(['20:00', '04:00']),
    note: 'Look for the blue jackets.',
  },
  { name: 'Taxi marshal', openingHours: ALWAYS_OPEN },
  { name: 'Night warden', openingHours: repeatDaily(['18:00', '06:00']), phone: '020 7946 0107' },
  { name: 'Door staff, The Anchor', openingHours: repeatDaily(['19:00', '02:00']) },
  { name: 'Town ranger', openingHours: repeatDaily(['06:00', '20:00']) },
  { name: 'Community patrol', openingHours: ALWAYS_OPEN },
];

/** Returns an octagon around the town's centre that leaves the outermost streets outside. */
export function createSampleBoundary(): Polygon {
  const { bounds, centre } = bundledTown.config;
  const scaleEdge = (from: number, edge: number) => from + (edge - from) * BOUNDARY_SCALE;
  const south = scaleEdge(centre.lat, bounds.minLat);
  const north = scaleEdge(centre.lat, bounds.maxLat);
  const west = scaleEdge(centre.lon, bounds.minLon);
  const east = scaleEdge(centre.lon, bounds.maxLon);
  const cornerLat = (north - south) * CORNER_SCALE;
  const cornerLon = (east - west) * CORNER_SCALE;
  return createPolygon([
    { lat: south, lon: west + cornerLon },
    { lat: south, lon: east - cornerLon },
    { lat: south + cornerLat, lon: east },
    { lat: north - cornerLat, lon: east },
    { lat: north, lon: east - cornerLon },
    { lat: north, lon: west + cornerLon },
    { lat: north - cornerLat, lon: west },
    { lat: south + cornerLat, lon: west },
  ]);
}

/** Returns the position of the place inside the boundary that is nearest to an offset from the centre. */
export function findSamplePosition(eastM: number, northM: number): Coordinates {
  const { centre } = bundledTown.config;
  const target = offsetCoordinates(centre, eastM, northM);
  const boundary = createSampleBoundary();
  const [nearest = centre] = bundledTown
    .getPlaces()
    .filter((place) => isInsidePolygon(place, boundary))
    .sort(
      (first, second) => calculateDistanceM(first, target) - calculateDistanceM(second, target),
    );
  return { lat: nearest.lat, lon: nearest.lon };
}

/** Spreads `features` along a spiral from the centre, the first nearest. */
function positionFeatures(
  type: MapFeature['type'],
  features: SyntheticFeature[],
  startAngleRad: number,
) {
  return features.map((feature, index) => {
    const radiusM = SPIRAL_STEP_M * Math.sqrt(index + 1);
    const angleRad = startAngleRad + index * GOLDEN_ANGLE_RAD;
    const position = findSamplePosition(radiusM * Math.sin(angleRad), radiusM * Math.cos(angleRad));
    return { id: `${type}-${index + 1}`, type, ...position, ...feature };
  });
}

export function createSyntheticFeatures() {
  return [
    ...positionFeatures('safe_space', SAFE_SPACES, 0.6),
    ...positionFeatures('guardian', GUARDIANS, 5.2),
  ];
}
