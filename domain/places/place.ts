import { z } from 'zod';

import { type Coordinates, latitudeSchema, longitudeSchema } from '../geometry/coordinates';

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

/** `town/places.json`. */
const placeDataSchema = z.array(
  z.tuple([
    z.string().describe('name'),
    z.string().nullable().describe('englishName'),
    z.enum(PLACE_CATEGORIES),
    z.string().nullable().describe('address'),
    latitudeSchema,
    longitudeSchema,
  ]),
);
export type PlaceData = z.infer<typeof placeDataSchema>;

export function parsePlaces(data: unknown): Place[] {
  return placeDataSchema
    .parse(data)
    .map(([name, englishName, category, address, lat, lon], index) => ({
      id: String(index),
      name,
      englishName,
      category,
      address,
      lat,
      lon,
    }));
}
