import { calculateBounds } from '@domain/geometry/coordinates';
import { calculateLineLengthM } from '@domain/geometry/polyline';
import { runAllSteps } from '@domain/incremental-task';
import { traceLitStreetsInSteps } from '@domain/map/lit-streets';

import { buildFeature } from '../../../support/builders';
import { createGrid, getPoint } from '../../../support/street-grid';

const BOUNDS = calculateBounds([getPoint(-100, -200), getPoint(500, 100)]);
const STREET = createGrid('a--------------b', { ab: {} });

function buildLight(eastM: number, northM = 0, active = true) {
  return buildFeature({ type: 'light', active, ...getPoint(eastM, northM) });
}

/** A line follows each lit metre twice. */
function listLitLengthsM(grid, lights, bounds = BOUNDS) {
  const lines = runAllSteps(traceLitStreetsInSteps(grid.getGraph(), lights, bounds));
  return lines.map((line) => Math.round(calculateLineLengthM(line) / 20) * 10);
}

it('draws only the 15 m intervals of a street that a light covers', () => {
  expect(listLitLengthsM(STREET, [buildLight(150)])).toEqual([60]);
});

it('breaks the line at an unlit gap', () => {
  expect(listLitLengthsM(STREET, [buildLight(50), buildLight(250)])).toHaveLength(2);
});

it('joins the branches of a lit junction into one line', () => {
  const junction = createGrid(
    `
    a-b-c
      d`,
    { abc: {}, bd: {} },
  );
  const { a, b, c, d } = junction.nodes;
  const lights = [a, b, c, d].map((node) => buildFeature({ type: 'light', ...node }));

  expect(listLitLengthsM(junction, lights)).toEqual([120]);
});

it('ignores an inactive light', () => {
  expect(listLitLengthsM(STREET, [buildLight(140, 0, false)])).toEqual([]);
});

it('does not light a tunnel from above', () => {
  const tunnel = createGrid('a----b----c', { ab: {}, bc: { tunnel: 'yes' } });

  expect(listLitLengthsM(tunnel, [buildLight(160)])).toEqual([]);
});

it('excludes a street that is outside the bounds', () => {
  const bounds = calculateBounds([getPoint(0, 200), getPoint(300, 400)]);

  expect(listLitLengthsM(STREET, [buildLight(140)], bounds)).toEqual([]);
});
