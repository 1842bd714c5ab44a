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
  'postcode',
  'station',
  'metro',
  'bus_station',
  'bus_stop',
  'tram_stop',
  'ferry',
  'taxi',
  'park',
  'square',
  'restaurant',
  'takeaway',
  'cafe',
  'bar',
  'nightclub',
  'shop',
  'supermarket',
  'hotel',
  'hospital',
  'pharmacy',
  'health',
  'education',
  'library',
  'culture',
  'cinema',
  'theatre',
  'museum',
  'worship',
  'sport',
  'parking',
  'police',
  'bank',
  'cash_machine',
  'post_office',
  'toilets',
  'service',
  'area',
  'building',
  'safe_space',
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
  /** Short, old, alternative and other-language names. */
  otherNames?: string[];
  postcode?: string;
}

const placeDetailsSchema = z.object({
  otherNames: z.array(z.string()).optional(),
  postcode: z.string().optional(),
  /** Latitude and longitude at intervals along a street. */
  points: z.array(z.tuple([latitudeSchema, longitudeSchema])).optional(),
});
export type PlaceDetails = z.infer<typeof placeDetailsSchema>;

const placeRowSchema = z.tuple([
  z.string().describe('name'),
  z.string().nullable().describe('englishName'),
  z.enum(PLACE_CATEGORIES),
  z.string().nullable().describe('address'),
  latitudeSchema,
  longitudeSchema,
  // No row of format version 1 has details.
  placeDetailsSchema.optional(),
]);

/** `town/places.json`. */
export type PlaceData = z.infer<typeof placeRowSchema>[];

/** Checks only the first row: the import writes all rows alike, and an SOS waits for this. */
const placeDataSchema = z.custom<PlaceData>(
  (rows) => Array.isArray(rows) && z.array(placeRowSchema).safeParse(rows.slice(0, 1)).success,
);

export interface PlaceList {
  getAll(): Place[];
  /** Creates each place only when it is reached, so that a caller can work in steps. */
  iterate(): Iterable<Place>;
  /** Returns a street once for each of its points in `bounds`, positioned at that point. */
  findWithinBounds(bounds: Bounds, category?: PlaceCategory): Place[];
}

export function parsePlaceList(data: unknown): PlaceList {
  const rows = placeDataSchema.parse(data);

  // Rows are read by index, because destructuring is several times slower in an interpreter.
  function createPlace(index: number): Place {
    const row = rows[index]!;
    return {
      id: String(index),
      name: row[0],
      englishName: row[1],
      category: row[2],
      address: row[3],
      lat: row[4],
      lon: row[5],
      otherNames: row[6]?.otherNames,
      postcode: row[6]?.postcode,
    };
  }

  return {
    getAll: () => rows.map((_row, index) => createPlace(index)),
    *iterate() {
      for (let index = 0; index < rows.length; index++) yield createPlace(index);
    },
    findWithinBounds({ minLat, maxLat, minLon, maxLon }, category) {
      const places: Place[] = [];
      for (let index = 0; index < rows.length; index++) {
        const row = rows[index]!;
        if (category && row[2] !== category) continue;
        const points = row[6]?.points;
        for (let pointIndex = 0; pointIndex < (points ? points.length : 1); pointIndex++) {
          const lat = points ? points[pointIndex]![0] : row[4];
          if (lat < minLat || lat > maxLat) continue;
          const lon = points ? points[pointIndex]![1] : row[5];
          if (lon >= minLon && lon <= maxLon) places.push({ ...createPlace(index), lat, lon });
        }
      }
      return places;
    },
  };
}

export function parsePlaces(data: unknown): Place[] {
  return parsePlaceList(data).getAll();
}
