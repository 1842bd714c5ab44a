import { measureDoorToDoor } from '@domain/routing/route-candidate';
import {
  createSafeSpaceMeasurer,
  createStatusGetter,
  measureLeadingSafeSpaces,
  rankSafeSpaces,
} from '@domain/routing/safe-space-ranking';
import { planShortestRoute } from '@domain/routing/shortest-route';
import { selectOpenStreets } from '@domain/streets/open-streets';

import { buildFeature } from '../../../support/builders';
import { createGrid, FRIDAY_NIGHT, getPoint } from '../../../support/street-grid';

// A river separates a from d.
const { nodes, getGraph } = createGrid(
  `
  a---------b
  ~~~~~~~~~ |
  d---------c`,
  { abcd: {} },
);
const OPEN = Array(7).fill([['09:00', '17:00']]);
const CLOSED = Array(7).fill([['18:00', '23:00']]);
const getStatus = createStatusGetter(Date.parse('2027-01-15T12:00Z'), 'Europe/London');

const buildSafeSpace = (name, point, fields = {}) =>
  buildFeature({ name, ...point, openingHours: OPEN, ...fields });

function listRanking(features, position = nodes.a) {
  const measuredSafeSpaces = features.map(createSafeSpaceMeasurer(getGraph(), position));
  return rankSafeSpaces(measuredSafeSpaces, getStatus).map(
    ({ feature, distanceM, isStraightLine }) => [feature.name, distanceM, isStraightLine],
  );
}

it('orders by walked distance', () => {
  expect(
    listRanking([buildSafeSpace('Across', nodes.d), buildSafeSpace('Along', nodes.b)]),
  ).toEqual([
    ['Along', 200, false],
    ['Across', 480, false],
  ]);
});

it.each([
  [10, 30, 100],
  [60, 30, 160],
  [10, 80, 180],
  [60, 80, 240],
])('agrees with its route when the ends are %d m and %d m from the street', (...distancesM) => {
  const [originM, safeSpaceM, expectedM] = distancesM;
  const origin = getPoint(0, originM);
  const shop = buildSafeSpace('Shop', getPoint(100, safeSpaceM));

  const [[, cardDistanceM]] = listRanking([shop], origin);
  const { distanceM } = measureDoorToDoor(planShortestRoute(getGraph(), origin, shop));

  expect([cardDistanceM, distanceM]).toEqual([expectedM, expectedM]);
});

it('lists open, then hours not listed, then closed', () => {
  const ranked = listRanking([
    buildSafeSpace('Closed', nodes.b, { openingHours: CLOSED }),
    buildSafeSpace('Not listed', nodes.c, { openingHours: null }),
    buildSafeSpace('Open', nodes.d),
  ]);

  expect(ranked.map(([name]) => name)).toEqual(['Open', 'Not listed', 'Closed']);
});

it('flags a straight-line distance from a position off the graph', () => {
  expect(listRanking([buildSafeSpace('Library', nodes.a)], getPoint(0, 1000))).toEqual([
    ['Library', 1000, true],
  ]);
});

it('flags a straight-line distance to a safe space off the graph', () => {
  expect(listRanking([buildSafeSpace('Farm', getPoint(0, 1000))])).toEqual([['Farm', 1000, true]]);
});

it('orders by name when there is no position', () => {
  expect(
    listRanking([buildSafeSpace('Theatre', nodes.b), buildSafeSpace('Library', nodes.d)], null),
  ).toEqual([
    ['Library', null, false],
    ['Theatre', null, false],
  ]);
});

it('measures the detour around a closed path', () => {
  const grid = createGrid('a---------b\nd---------c', {
    abcd: {},
    ad: { opening_hours: '08:00-18:00' },
  });
  const graph = selectOpenStreets(grid.getGraph(), { atMs: FRIDAY_NIGHT, timeZone: 'UTC' });

  const measure = createSafeSpaceMeasurer(graph, grid.nodes.a);
  const library = measure(buildSafeSpace('Library', grid.nodes.d));

  expect(library.distanceM).toBe(440);
});

describe('measureLeadingSafeSpaces', () => {
  function listLeadingNames(features) {
    const measure = createSafeSpaceMeasurer(getGraph(), nodes.a);
    return measureLeadingSafeSpaces(features, nodes.a, measure, getStatus).map(
      ({ feature }) => feature.name,
    );
  }

  it('excludes a safe space that is farther than an open one', () => {
    const features = [buildSafeSpace('Far', nodes.c), buildSafeSpace('Near', getPoint(20))];

    expect(listLeadingNames(features)).toEqual(['Near']);
  });

  it('continues past a closed safe space', () => {
    const closed = buildSafeSpace('Closed', getPoint(20), { openingHours: CLOSED });

    expect(listLeadingNames([buildSafeSpace('Far', nodes.c), closed])).toEqual(['Closed', 'Far']);
  });

  it('continues past a safe space that is near only in a straight line', () => {
    const features = [buildSafeSpace('Same bank', nodes.b), buildSafeSpace('Other bank', nodes.d)];

    expect(listLeadingNames(features)).toEqual(['Other bank', 'Same bank']);
  });
});

it('measures from a new position after it has measured from another', () => {
  const graph = getGraph();
  const library = buildSafeSpace('Library', nodes.b);

  const distancesM = [nodes.a, nodes.c, nodes.a].map(
    (position) => createSafeSpaceMeasurer(graph, position)(library).distanceM,
  );

  expect(distancesM).toEqual([200, 80, 200]);
});
