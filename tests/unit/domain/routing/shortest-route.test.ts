import { planShortestRoute } from '@domain/routing/shortest-route';

import { addElement } from '../../../../scripts/town/extract';
import { createGrid, getPoint } from '../../../support/street-grid';

const BLOCK = `
  a----s----b
  |         |
  c---------d`;

function describeShortest(grid, from, to) {
  return grid.describeRoute(planShortestRoute(grid.getGraph(), grid.nodes[from], grid.nodes[to]));
}

it('splits a way at a node that a clipped extract lacks', () => {
  expect(describeShortest(createGrid(BLOCK, { azb: {}, acdb: {} }), 'a', 'b')).toBe('acdb');
});

describe('a pedestrian square', () => {
  const SQUARE = `
    a--p----q--b
    |  r----s  |
    |          |
    c----------d`;
  const STREETS = { ap: {}, qb: {}, acdb: {} };

  it('is used when it is a closed way', () => {
    const grid = createGrid(SQUARE, { ...STREETS, pqsrp: { highway: 'pedestrian', area: 'yes' } });

    expect(describeShortest(grid, 'a', 'b')).toBe('apqb');
  });

  it('is not cut by a private door on its outline', () => {
    const ways = { ...STREETS, pmqsrp: { highway: 'pedestrian', area: 'yes' } };
    const door = { entrance: 'yes', access: 'private' };
    const grid = createGrid(SQUARE.replace('p----q', 'p-m--q'), ways, { m: door });

    expect(describeShortest(grid, 'a', 'b')).toBe('apmqb');
  });

  it('is used when it is a multipolygon', () => {
    const grid = createGrid(SQUARE, STREETS);
    addElement(grid.extract, {
      type: 'way',
      id: 9,
      refs: [...'pqsrp'].map((letter) => letter.charCodeAt(0)),
    });
    addElement(grid.extract, {
      type: 'relation',
      id: 1,
      tags: { type: 'multipolygon', highway: 'pedestrian' },
      members: [{ type: 'way', ref: 9, role: 'outer' }],
    });

    expect(describeShortest(grid, 'a', 'b')).toBe('apqb');
  });
});

describe('snapping', () => {
  const planOnBlock = (origin, destination) =>
    planShortestRoute(createGrid(BLOCK, { asb: {}, acdb: {} }).getGraph(), origin, destination);

  it('ignores an isolated flight of steps that is nearest', () => {
    const grid = createGrid(
      `
      a---------b
               pq`,
      { ab: {}, pq: { highway: 'steps' } },
    );

    expect(describeShortest(grid, 'a', 'q')).toBe('ab');
  });

  it('ignores a tunnel under the origin', () => {
    const grid = createGrid(BLOCK, { asb: { tunnel: 'yes' }, acdb: {} });

    expect(planShortestRoute(grid.getGraph(), grid.nodes.s, grid.nodes.d).distanceM).toBe(100);
  });

  it.each([
    [30, 150],
    [150, 30],
  ])('walks from %d m to %d m of one edge without visiting a junction', (fromM, toM) => {
    expect(planOnBlock(getPoint(fromM, 10), getPoint(toM, 10)).distanceM).toBe(120);
  });

  it('leaves an edge when a detour is shorter', () => {
    const graph = createGrid('a-b\n|||\n|||\nc-d', { ab: {}, acdb: {} }).getGraph();

    expect(planShortestRoute(graph, getPoint(0, -10), getPoint(40, -10)).distanceM).toBe(60);
  });

  it('gives a route of zero length to the origin itself', () => {
    const { distanceM, steps } = planOnBlock(getPoint(30), getPoint(30));

    expect(distanceM).toBe(0);
    expect(steps.map(({ maneuver }) => maneuver)).toEqual(['depart', 'arrive']);
  });

  it('accepts an origin 299 m from a street', () => {
    expect(planOnBlock(getPoint(0, 299), getPoint(100)).distanceM).toBe(100);
  });

  it.each([
    ['origin_off_street', getPoint(0, 301), getPoint(100)],
    ['destination_off_street', getPoint(100), getPoint(0, 301)],
  ])('refuses with %s beyond 300 m', (reason, origin, destination) => {
    expect(() => planOnBlock(origin, destination)).toThrow(expect.objectContaining({ reason }));
  });
});
