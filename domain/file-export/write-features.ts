import type { Feature, Point } from 'geojson';

import { writeWeekHours } from '../hours/write-week-hours';
import { mapInSteps, type Steps } from '../incremental-task';
import { hoursExceptionsTextSchema, type MapFeature } from '../schemas/feature';
import { type CsvValue, writeCsv } from './write-csv';

/** Marks a file as an export. Its rows are matched by this id, and their text is read verbatim. */
export const FEATURE_ID_COLUMN = 'waylight_id';

const PROPERTY_READERS: Record<string, (feature: MapFeature) => CsvValue> = {
  [FEATURE_ID_COLUMN]: ({ id }) => id,
  type: ({ type }) => type,
  name: ({ name }) => name,
  asset_id: ({ assetId }) => assetId ?? null,
  active: ({ active }) => active,
  opening_hours: ({ openingHours }) => openingHours && writeWeekHours(openingHours),
  special_dates: ({ hoursExceptions }) =>
    hoursExceptions ? hoursExceptionsTextSchema.encode(hoursExceptions) : null,
  phone: ({ phone }) => phone,
  note: ({ note }) => note,
};

export function* exportFeaturesAsCsv(features: readonly MapFeature[]): Steps<string> {
  const readers = Object.values(PROPERTY_READERS);
  const rows = yield* mapInSteps(features, (feature) => [
    ...readers.map((read) => read(feature)),
    feature.lat,
    feature.lon,
  ]);
  return yield* writeCsv([...Object.keys(PROPERTY_READERS), 'latitude', 'longitude'], rows);
}

export function* exportFeaturesAsGeoJson(features: readonly MapFeature[]): Steps<string> {
  const readers = Object.entries(PROPERTY_READERS);
  const featureTexts = yield* mapInSteps(features, (feature) =>
    JSON.stringify({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [feature.lon, feature.lat] },
      properties: Object.fromEntries(readers.map(([name, read]) => [name, read(feature)])),
    } satisfies Feature<Point>),
  );
  return `{"type":"FeatureCollection","features":[${featureTexts.join()}]}`;
}
