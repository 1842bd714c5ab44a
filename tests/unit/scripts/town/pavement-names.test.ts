import { createPavementNamer } from '../../../../scripts/town/pavement-names';
import { createGrid, getPoint } from '../../../support/street-grid';

const { extract } = createGrid('a---------b', {
  ab: { name: 'High Street', foot: 'use_sidepath' },
});
const findPavementName = createPavementNamer(extract);

it.each([
  ['parallel within 20 m', [getPoint(0, 19), getPoint(100, 19)]],
  ['parallel and drawn the other way', [getPoint(100, 10), getPoint(0, 10)]],
  ['at 25 degrees', [getPoint(0, 0), getPoint(30, 14)]],
])('names a path that is %s after the street', (_name, line) => {
  expect(findPavementName(line)).toBe('High Street');
});

it.each([
  ['parallel beyond 20 m', [getPoint(0, 21), getPoint(100, 21)]],
  ['at 35 degrees', [getPoint(0, 0), getPoint(20, 14)]],
  [
    'beside the street for only a quarter of its length',
    [getPoint(0, 10), getPoint(50, 10), getPoint(50, 160)],
  ],
])('leaves a path that is %s unnamed', (_name, line) => {
  expect(findPavementName(line)).toBeNull();
});
