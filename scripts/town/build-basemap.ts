import type { Bounds } from '@domain/geometry/coordinates';
import type { Basemap, BasemapProperties } from '@domain/town/basemap';

import { isWater, listAreas } from './areas';
import { buildSeaPolygons } from './build-sea';
import { type Extract, splitAtMissingNodes, type Tags } from './extract';
import { convertToPosition } from './rings';
import { isTunnel, MAJOR_HIGHWAYS, MINOR_HIGHWAYS, PATH_HIGHWAYS } from './walking-rules';

type BasemapKind = BasemapProperties['kind'];
type BasemapFeature = Basemap['features'][number];

const PARK_VALUES = new Set(
  'park garden pitch playground common grass forest meadow cemetery recreation_ground village_green wood scrub grassland'.split(
    ' ',
  ),
);
/** Later kinds are drawn over earlier ones. */
const DRAW_ORDER: BasemapKind[] = [
  'park',
  'water',
  'building',
  'rail',
  'path',
  'road',
  'major_road',
];

function getAreaKind(tags: Tags): BasemapKind | null {
  if (isTunnel(tags)) return null;
  if (tags.building && tags.building !== 'no') return 'building';
  if (isWater(tags)) return 'water';
  const values = [tags.leisure, tags.landuse, tags.natural];
  return values.some((value) => PARK_VALUES.has(value ?? '')) ? 'park' : null;
}

function getLineKind(tags: Tags): BasemapKind | null {
  const highway = tags.highway ?? '';
  if (isTunnel(tags) || tags.area === 'yes' || tags.indoor === 'yes') return null;
  if (MAJOR_HIGHWAYS.includes(highway) || highway.startsWith('motorway')) return 'major_road';
  if (MINOR_HIGHWAYS.includes(highway)) return 'road';
  if (PATH_HIGHWAYS.includes(highway) || highway === 'service') return 'path';
  return tags.railway === 'rail' ? 'rail' : null;
}

export function buildBasemap(extract: Extract, bounds: Bounds): Basemap {
  const features: BasemapFeature[] = [];
  function addFeature(kind: BasemapKind, { name }: Tags, geometry: BasemapFeature['geometry']) {
    const properties = name && kind !== 'building' && kind !== 'rail' ? { kind, name } : { kind };
    features.push({ type: 'Feature', properties, geometry });
  }

  for (const { tags, polygon } of listAreas(extract, (tags) => getAreaKind(tags) !== null)) {
    addFeature(getAreaKind(tags)!, tags, polygon);
  }
  for (const { tags, refs } of extract.ways.values()) {
    const kind = refs[0] === refs.at(-1) && getAreaKind(tags) ? null : getLineKind(tags);
    if (!kind) continue;
    for (const nodes of splitAtMissingNodes(extract, refs)) {
      addFeature(kind, tags, { type: 'LineString', coordinates: nodes.map(convertToPosition) });
    }
  }
  for (const coordinates of buildSeaPolygons(extract, bounds)) {
    addFeature('water', {}, { type: 'Polygon', coordinates });
  }

  const getDrawIndex = ({ properties }: BasemapFeature) => DRAW_ORDER.indexOf(properties.kind);
  features.sort((first, second) => getDrawIndex(first) - getDrawIndex(second));
  return { type: 'FeatureCollection', features };
}
