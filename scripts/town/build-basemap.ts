import type { Position } from 'geojson';

import type { Bounds } from '@domain/geometry/coordinates';
import type { Basemap, BasemapProperties } from '@domain/town/basemap';

import { buildSeaPolygons } from './build-sea';
import {
  type Extract,
  type OsmMultipolygon,
  resolveNodes,
  splitAtMissingNodes,
  type Tags,
} from './extract';
import { assignHoles, convertToPosition, joinWays, type Ring } from './rings';
import { isTunnel, MAJOR_HIGHWAYS, MINOR_HIGHWAYS, PATH_HIGHWAYS } from './walking-rules';

type Kind = BasemapProperties['kind'];
type BasemapFeature = Basemap['features'][number];

const PARK_VALUES = new Set(
  'park garden pitch playground common grass forest meadow cemetery recreation_ground village_green wood scrub grassland'.split(
    ' ',
  ),
);
/** Later kinds are drawn over earlier ones. */
const DRAW_ORDER: Kind[] = ['park', 'water', 'building', 'rail', 'path', 'road', 'major_road'];

function getAreaKind(tags: Tags): Kind | null {
  if (isTunnel(tags)) return null;
  if (tags.building && tags.building !== 'no') return 'building';
  if (tags.natural === 'water' || tags.waterway === 'riverbank' || tags.waterway === 'dock') {
    return 'water';
  }
  const values = [tags.leisure, tags.landuse, tags.natural];
  return values.some((value) => PARK_VALUES.has(value ?? '')) ? 'park' : null;
}

function getLineKind(tags: Tags): Kind | null {
  const highway = tags.highway ?? '';
  if (isTunnel(tags) || tags.area === 'yes' || tags.indoor === 'yes') return null;
  if (MAJOR_HIGHWAYS.includes(highway) || highway.startsWith('motorway')) return 'major_road';
  if (MINOR_HIGHWAYS.includes(highway)) return 'road';
  if (PATH_HIGHWAYS.includes(highway) || highway === 'service') return 'path';
  return tags.railway === 'rail' ? 'rail' : null;
}

/** Closes each chain with a straight line, which follows the edge of a clipped extract. */
function buildRings(extract: Extract, ways: readonly number[][]): Ring[] {
  return joinWays(ways).flatMap((refs) => {
    const nodes = resolveNodes(extract, refs);
    const [first] = nodes;
    if (first && first !== nodes.at(-1)) nodes.push(first);
    return nodes.length >= 4 ? [nodes.map(convertToPosition)] : [];
  });
}

function buildPolygons(extract: Extract, { members }: OsmMultipolygon): Position[][][] {
  const getWays = (isHole: boolean) =>
    members
      .filter((member) => member.isHole === isHole)
      .map(({ wayId }) => extract.ways.get(wayId)?.refs ?? [])
      .filter(({ length }) => length >= 2);
  return assignHoles(buildRings(extract, getWays(false)), buildRings(extract, getWays(true)));
}

export function buildBasemap(extract: Extract, bounds: Bounds): Basemap {
  const features: BasemapFeature[] = [];
  function addFeature(kind: Kind, { name }: Tags, geometry: BasemapFeature['geometry']) {
    const properties = name && kind !== 'building' && kind !== 'rail' ? { kind, name } : { kind };
    features.push({ type: 'Feature', properties, geometry });
  }

  for (const { tags, refs } of extract.ways.values()) {
    const areaKind = refs[0] === refs.at(-1) ? getAreaKind(tags) : null;
    const lineKind = getLineKind(tags);
    if (areaKind) {
      for (const ring of buildRings(extract, [refs])) {
        addFeature(areaKind, tags, { type: 'Polygon', coordinates: [ring] });
      }
    } else if (lineKind) {
      for (const nodes of splitAtMissingNodes(extract, refs)) {
        const coordinates = nodes.map(convertToPosition);
        addFeature(lineKind, tags, { type: 'LineString', coordinates });
      }
    }
  }
  for (const multipolygon of extract.multipolygons) {
    const kind = getAreaKind(multipolygon.tags);
    if (!kind) continue;
    for (const coordinates of buildPolygons(extract, multipolygon)) {
      addFeature(kind, multipolygon.tags, { type: 'Polygon', coordinates });
    }
  }
  for (const coordinates of buildSeaPolygons(extract, bounds)) {
    addFeature('water', {}, { type: 'Polygon', coordinates });
  }

  const getDrawIndex = ({ properties }: BasemapFeature) => DRAW_ORDER.indexOf(properties.kind);
  features.sort((first, second) => getDrawIndex(first) - getDrawIndex(second));
  return { type: 'FeatureCollection', features };
}
