import type { Position } from 'geojson';

import type { Coordinates } from '@domain/geometry/coordinates';
import { isInsidePolygon } from '@domain/geometry/polygon';
import type { Basemap, BasemapProperties } from '@domain/town/basemap';

import {
  type Extract,
  type OsmMultipolygon,
  resolveNodes,
  splitAtMissingNodes,
  type Tags,
} from './extract';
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

function convertToPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

/** Joins ways that share end nodes. A chain stays open where the extract lacks a way. */
function joinWays(ways: readonly number[][]): number[][] {
  const remaining = new Set(ways);
  const chains: number[][] = [];
  for (const seed of remaining) {
    remaining.delete(seed);
    let chain = seed;
    for (let endIndex = 0; endIndex < 2; endIndex++) {
      while (chain[0] !== chain.at(-1)) {
        const end = chain.at(-1);
        const next = [...remaining].find((refs) => refs[0] === end || refs.at(-1) === end);
        if (!next) break;
        remaining.delete(next);
        chain = [...chain, ...(next[0] === end ? next : [...next].reverse()).slice(1)];
      }
      chain = [...chain].reverse();
    }
    chains.push(chain);
  }
  return chains;
}

/** Closes each chain with a straight line, which follows the edge of a clipped extract. */
function buildRings(extract: Extract, ways: readonly number[][]): [number, number][][] {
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
  const holes = buildRings(extract, getWays(true));
  return buildRings(extract, getWays(false)).map((outline) => [
    outline,
    ...holes.filter((hole) =>
      hole.some(([lon, lat]) =>
        isInsidePolygon({ lat, lon }, { type: 'Polygon', coordinates: [outline] }),
      ),
    ),
  ]);
}

export function buildBasemap(extract: Extract): Basemap {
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

  const getDrawIndex = ({ properties }: BasemapFeature) => DRAW_ORDER.indexOf(properties.kind);
  features.sort((first, second) => getDrawIndex(first) - getDrawIndex(second));
  return { type: 'FeatureCollection', features };
}
