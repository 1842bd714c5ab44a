import { z } from 'zod';

import {
  type Bounds,
  type Coordinates,
  latitudeSchema,
  longitudeSchema,
} from '../geometry/coordinates';

export const PLACE_CATEGORIES = [
  'street',
  'address',
  'station',
  'bus_stop',
  'park',
  'square',
  'restaurant',
  'cafe',
  'bar',
  'shop',
  'hotel',
  'health',
  'education',
  'culture',
  'worship',
  'sport',
  'parking',
  'police',
  'service',
  'area',
  'building',
] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export interface Place extends Coordinates {
  /** Unique within one import of a town. */
  id: string;
  name: string;
  /** Null when it is missing or equal to `name`. */
  englishName: string | null;
  category: PlaceCategory;
  /** The street, with the house number where known. It tells branches of a chain apart. */
  address: string | null;
}

const placeRowSchema = z.tuple([
  z.string().describe('name'),
  z.string().nullable().describe('englishName'),
  z.enum(PLACE_CATEGORIES),
  z.string().nullable().describe('address'),
  latitudeSchema,
  longitudeSchema,
]);

/** `town/places.json`. */
export type PlaceData = z.infer<typeof placeRowSchema>[];

/** Checks only the first row: the import writes all rows alike, and an SOS waits for this. */
const placeDataSchema = z.custom<PlaceData>(
  (rows) => Array.isArray(rows) && z.array(placeRowSchema).safeParse(rows.slice(0, 1)).success,
);

export interface PlaceList {
  getAll(): Place[];
  findWithinBounds(bounds: Bounds): Place[];
}

function createPlace(row: PlaceData[number], index: number): Place {
  const [name, englishName, category, address, lat, lon] = row;
  return { id: String(index), name, englishName, category, address, lat, lon };
}

export function parsePlaceList(data: unknown): PlaceList {
  const rows = placeDataSchema.parse(data);
  return {
    getAll: () => rows.map(createPlace),
    findWithinBounds({ minLat, maxLat, minLon, maxLon }) {
      const places: Place[] = [];
      rows.forEach((row, index) => {
        if (row[4] < minLat || row[4] > maxLat || row[5] < minLon || row[5] > maxLon) return;
        places.push(createPlace(row, index));
      });
      return places;
    },
  };
}

export function parsePlaces(data: unknown): Place[] {
  return parsePlaceList(data).getAll();
}
