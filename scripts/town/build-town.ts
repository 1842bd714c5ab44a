import { calculateBounds, type Coordinates, roundCoordinates } from '@domain/geometry/coordinates';
import { createPointIndex } from '@domain/geometry/point-index';
import { DEFAULT_FEATURE_NAMES } from '@domain/import/import-messages';
import { parsePlaces, type PlaceData } from '@domain/places/place';
import type { TownConfig } from '@domain/schemas/town';
import type { StreetData } from '@domain/streets/street-data';
import { parseStreetGraph, snapToStreet, type StreetGraph } from '@domain/streets/street-graph';
import type { Basemap } from '@domain/town/basemap';

import { buildBasemap } from './build-basemap';
import { buildPlaces } from './build-places';
import { buildStreets } from './build-streets';
import type { Extract, Tags } from './extract';

export type TownSettings = Pick<
  TownConfig,
  'name' | 'timeZone' | 'emergencyNumber' | 'emergencyAdvice'
>;

export interface NamedPosition extends Coordinates {
  name: string;
}

export interface TownData {
  config: TownConfig;
  streets: StreetData;
  places: PlaceData;
  basemap: Basemap;
  lights: NamedPosition[];
  cameras: NamedPosition[];
}

const CREDIT = '© OpenStreetMap contributors';
const CLUSTER_RADIUS_M = 300;

/** A guard post or a number-plate reader does not watch a pavement. */
function isCamera(tags: Tags): boolean {
  return tags.man_made === 'surveillance' && (tags['surveillance:type'] ?? 'camera') === 'camera';
}

function listPositions(extract: Extract, name: string, isMatch: (tags: Tags) => boolean) {
  return [...extract.nodes.values()]
    .filter(({ tags }) => isMatch(tags))
    .map(({ lat, lon }) => ({ name, lat, lon }));
}

/** Returns a street point in the densest cluster of places, or of junctions if there are none. */
function findCentre(graph: StreetGraph, places: PlaceData): Coordinates {
  const namedPlaces = parsePlaces(places).filter(
    ({ category }) => category !== 'address' && category !== 'postcode',
  );
  const points: Coordinates[] =
    namedPlaces.length > 0 ? namedPlaces : graph.edges.flatMap(({ line }) => line.slice(0, 1));
  const index = createPointIndex(points, CLUSTER_RADIUS_M);
  const { point } = points
    .map((point) => ({ point, count: index.findInRange(point).length }))
    .reduce((densest, cluster) => (cluster.count > densest.count ? cluster : densest));
  return roundCoordinates(snapToStreet(graph, point) ?? point);
}

export function buildTown(extract: Extract, settings: TownSettings): TownData {
  const streets = buildStreets(extract);
  const graph = parseStreetGraph(streets);
  const places = buildPlaces(extract, graph);
  const bounds = calculateBounds(graph.edges.flatMap(({ line }) => line));
  return {
    config: {
      formatVersion: 2,
      ...settings,
      credit: CREDIT,
      bounds,
      centre: findCentre(graph, places),
    },
    streets,
    places,
    basemap: buildBasemap(extract, bounds),
    lights: listPositions(
      extract,
      DEFAULT_FEATURE_NAMES.light,
      (tags) => tags.highway === 'street_lamp',
    ),
    cameras: listPositions(extract, DEFAULT_FEATURE_NAMES.cctv, isCamera),
  };
}
