import { exportGapsAsCsv } from '@domain/file-export/write-evidence';
import { runAllSteps } from '@domain/incremental-task';
import { findLightingGaps } from '@domain/partnership/lighting-gaps';

import { buildRectangle, createGrid, getPoint, WIDE_BOUNDARY } from '../../../support/street-grid';

// The stop is at s. Three venues are at v, and one is at w.
const DRAWING = `
  s-a---------b-v
    |
    |
    c-w
`;

function findGaps({
  lightEastingsM = [],
  isActive = true,
  millLane = {},
  boundary = WIDE_BOUNDARY,
} = {}) {
  const grid = createGrid(DRAWING, {
    sa: { name: 'Station Road' },
    ab: { name: 'Bridge Street' },
    bv: { name: 'Club Row' },
    ac: { name: 'Mill Lane', ...millLane },
    cw: { name: 'Inn Yard' },
  });
  const { s, v, w } = grid.nodes;
  const places = [
    { ...s, category: 'bus_stop' },
    ...['bar', 'nightclub', 'cinema', 'bank'].map((category) => ({ ...v, category })),
    { ...w, category: 'bar' },
  ];
  const features = lightEastingsM.map((eastM) => ({
    type: 'light',
    active: isActive,
    ...getPoint(eastM),
  }));
  return findLightingGaps(grid.getGraph(), places, { features, boundary });
}

const listNames = ({ gaps }) => gaps.map(({ streetName }) => streetName);
const BRIDGE_STREET_LIGHTS_M = [60, 90, 120, 150, 180, 210, 240];

it('ranks unlit stretches by their share of the walks', () => {
  const { walkCount, gaps } = findGaps();

  expect(walkCount).toBe(4);
  expect(gaps).toMatchObject([
    {
      streetName: 'Bridge Street',
      lengthM: expect.closeTo(200, 0),
      walkShare: expect.closeTo(0.75),
    },
    { streetName: 'Mill Lane', lengthM: expect.closeTo(120, 0), walkShare: expect.closeTo(0.25) },
  ]);
});

it('excludes a lit street', () => {
  expect(listNames(findGaps({ lightEastingsM: BRIDGE_STREET_LIGHTS_M }))).toEqual(['Mill Lane']);
});

it('splits a stretch at a lamp', () => {
  expect(listNames(findGaps({ lightEastingsM: [140] }))).toEqual([
    'Bridge Street',
    'Bridge Street',
    'Mill Lane',
  ]);
});

it('ignores inactive lamps', () => {
  const result = findGaps({ lightEastingsM: BRIDGE_STREET_LIGHTS_M, isActive: false });

  expect(listNames(result)).toEqual(['Bridge Street', 'Mill Lane']);
});

it('excludes a tunnel', () => {
  expect(listNames(findGaps({ millLane: { tunnel: 'yes' } }))).toEqual(['Bridge Street']);
});

it('excludes venues outside the boundary', () => {
  expect(findGaps({ boundary: buildRectangle(-50, -200, 150, 50) }).walkCount).toBe(1);
});

it('finds no walks without a boundary', () => {
  expect(findGaps({ boundary: null })).toEqual({ walkCount: 0, gaps: [] });
});

it('exports a street name that is a formula as text', () => {
  const { gaps } = findGaps({ millLane: { name: '=1+1' } });

  expect(runAllSteps(exportGapsAsCsv(gaps))).toContain(`\r\n2,"'=1+1",,120,25,`);
});
