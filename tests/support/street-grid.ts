import {
  calculateDistanceM,
  type Coordinates,
  offsetCoordinates,
} from '@domain/geometry/coordinates';
import { decodePolyline } from '@domain/geometry/polyline';
import { createSafetyNetwork } from '@domain/routing/safety-network';
import type { ScoringFeature } from '@domain/routing/scoring';
import { createTownPlanner } from '@domain/routing/town-planner';
import type { FeatureType, Polygon } from '@domain/schemas/feature';
import type { RouteCandidate } from '@domain/schemas/route';
import { parseStreetGraph } from '@domain/streets/street-graph';

import { buildStreets } from '../../scripts/town/build-streets';
import { addElement, createExtract, type Tags } from '../../scripts/town/extract';

const GRID_ORIGIN = { lat: 51.45, lon: -2.59 };
const COLUMN_M = 20;
const ROW_M = 40;
const FEATURE_BY_SYMBOL: Record<string, FeatureType> = { '@': 'cctv', '*': 'light' };

/** Returns the point that lies `eastM` and `northM` from the top left of every grid. */
export function getPoint(eastM: number, northM = 0): Coordinates {
  return offsetCoordinates(GRID_ORIGIN, eastM, northM);
}

export function buildRectangle(
  westM: number,
  southM: number,
  eastM: number,
  northM: number,
): Polygon {
  const corners = [
    [westM, southM],
    [eastM, southM],
    [eastM, northM],
    [westM, northM],
    [westM, southM],
  ];
  const ring = corners.map(([x, y]) => getPoint(x, y)).map(({ lat, lon }) => [lon, lat]);
  return { type: 'Polygon', coordinates: [ring] };
}

export const FRIDAY_NIGHT = Date.parse('2027-01-15T23:00Z');
export const FRIDAY_NOON = Date.parse('2027-01-15T12:00Z');

export const WIDE_BOUNDARY = buildRectangle(-5_000, -5_000, 5_000, 5_000);

/**
 * Imports a drawing as a town. A column is 20 m and a row 40 m. A letter is a node, `@` a camera and
 * `*` a light; other characters are decoration. Each key of `ways` lists a way's nodes, and a way is
 * residential unless its tags say otherwise.
 */
export function createGrid(
  drawing: string,
  ways: Record<string, Tags>,
  nodeTags: Record<string, Tags> = {},
) {
  const extract = createExtract();
  const nodes: Record<string, Coordinates> = {};
  const features: ScoringFeature[] = [];
  const rows = drawing.split('\n').filter((row) => row.trim() !== '');
  const indent = Math.min(...rows.map((row) => row.search(/\S/)));
  rows.forEach((row, rowIndex) =>
    [...row.slice(indent)].forEach((symbol, columnIndex) => {
      const point = getPoint(columnIndex * COLUMN_M, -rowIndex * ROW_M);
      if (FEATURE_BY_SYMBOL[symbol]) features.push({ type: FEATURE_BY_SYMBOL[symbol], ...point });
      if (!/[a-z]/.test(symbol)) return;
      nodes[symbol] = point;
      addElement(extract, {
        type: 'node',
        id: symbol.charCodeAt(0),
        tags: nodeTags[symbol],
        ...point,
      });
    }),
  );
  function addWay(letters: string, tags: Tags) {
    const refs = [...letters].map((letter) => letter.charCodeAt(0));
    addElement(extract, { type: 'way', id: extract.ways.size, refs, tags });
  }
  for (const [letters, tags] of Object.entries(ways)) {
    addWay(letters, { highway: 'residential', ...tags });
  }

  const getGraph = () => parseStreetGraph(buildStreets(extract));
  return {
    extract,
    nodes,
    /** Adds a way that is no street, such as a building or a railway. */
    addWay,
    getGraph,
    getPlanner: () =>
      createTownPlanner({ config: { timeZone: 'Europe/London' }, getStreetGraph: getGraph }),
    getNetwork: (boundary = WIDE_BOUNDARY) => createSafetyNetwork(getGraph(), features, boundary),
    /** Returns the letters of the nodes that the route passes, in order. */
    describeRoute: ({ polyline }: RouteCandidate) =>
      decodePolyline(polyline)
        .map((point) =>
          Object.keys(nodes).find((letter) => calculateDistanceM(nodes[letter], point) < 0.5),
        )
        .join('')
        .replace(/(.)\1+/g, '$1'),
  };
}
