import { validateBoundary, insertVertex } from '@domain/editor/boundary';

import { buildPosition } from '../../../support/builders';

const SQUARE = [
  buildPosition(0, 0),
  buildPosition(100, 0),
  buildPosition(100, 100),
  buildPosition(0, 100),
];

function buildCircle(vertexCount: number) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    return buildPosition(500 * Math.cos(angleRad), 500 * Math.sin(angleRad));
  });
}

describe('validateBoundary', () => {
  it.each([
    ['a square', SQUARE, null],
    ['1,000 vertices', buildCircle(1000), null],
    ['1,001 vertices', buildCircle(1001), 'too_many_vertices'],
    ['two vertices', SQUARE.slice(0, 2), 'too_few_vertices'],
    ['a bow tie', [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]], 'self_crossing'],
    [
      'a crossing of the closing edge',
      [SQUARE[0], SQUARE[1], SQUARE[3], SQUARE[2]],
      'self_crossing',
    ],
  ])('validates %s', (_shape, vertices, expected) => {
    expect(validateBoundary(vertices)).toBe(expected);
  });
});

describe('insertVertex', () => {
  it.each([
    ['east', buildPosition(120, 50), 2],
    ['closing', buildPosition(-20, 50), 4],
  ])('inserts a point into the %s edge when that is nearest', (_edge, point, expectedIndex) => {
    expect(insertVertex(SQUARE, point).indexOf(point)).toBe(expectedIndex);
  });
});
