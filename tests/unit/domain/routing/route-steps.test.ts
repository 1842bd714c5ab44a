import { planShortestRoute } from '@domain/routing/shortest-route';

import { createGrid } from '../../../support/street-grid';

const FOOTWAY = { highway: 'footway' };
const CROSSING = { highway: 'footway', footway: 'crossing' };

function listPrompts(drawing, ways, from = 'a', to = 'z') {
  const { getGraph, nodes } = createGrid(drawing, ways);
  return planShortestRoute(getGraph(), nodes[from], nodes[to]).steps.map(
    ({ offsetM, maneuver, streetName, wayKind }) =>
      `${offsetM} ${maneuver} ${streetName ?? wayKind}`,
  );
}

const CORNER = `
  a----b----c
       |
       z`;
const CORNER_WAYS = { abc: { name: 'High Street' }, bz: { name: 'Mill Lane' } };

it('names the street that a turn leads onto', () => {
  expect(listPrompts(CORNER, CORNER_WAYS)).toEqual([
    '0 depart High Street',
    '100 right Mill Lane',
    '180 arrive street',
  ]);
});

it('turns the other way in the other direction', () => {
  expect(listPrompts(CORNER, CORNER_WAYS, 'z', 'a')[1]).toBe('80 left High Street');
});

it('gives no prompt at a side street that is passed', () => {
  expect(listPrompts(CORNER, CORNER_WAYS, 'a', 'c')).toEqual([
    '0 depart High Street',
    '200 arrive street',
  ]);
});

it('gives no prompt at a bend with no other way', () => {
  expect(listPrompts(CORNER, { abz: { name: 'High Street' } })).toHaveLength(2);
});

it('gives no prompt where a street bends slightly past a side street', () => {
  const ways = { abz: { name: 'High Street' }, bc: { name: 'Mill Lane' } };

  expect(listPrompts('a----b\n     c z', ways)).toHaveLength(2);
});

it('announces a change of name', () => {
  expect(
    listPrompts('a----b----z', { ab: { name: 'High Street' }, bz: { name: 'Bridge Street' } })[1],
  ).toBe('100 straight Bridge Street');
});

it('announces steps', () => {
  expect(listPrompts('a----b-z', { ab: FOOTWAY, bz: { highway: 'steps' } })[1]).toBe(
    '100 straight steps',
  );
});

it('gives the side of each turn where the route changes pavement', () => {
  const drawing = `
     a
     |
    cb
    |
    z`;

  expect(listPrompts(drawing, { ab: FOOTWAY, bc: CROSSING, cz: FOOTWAY })).toEqual([
    '0 depart path',
    '80 right crossing',
    '100 left path',
    '180 arrive path',
  ]);
});

it('gives a turn beyond a crossing at the far kerb', () => {
  const { getGraph, nodes } = createGrid('a----bc\n      z', {
    ab: FOOTWAY,
    bc: CROSSING,
    cz: { name: 'Mill Lane' },
  });

  expect(planShortestRoute(getGraph(), nodes.a, nodes.z).steps[1]).toMatchObject({
    maneuver: 'right',
    streetName: 'Mill Lane',
    offsetM: 120,
    isAfterCrossing: true,
  });
});

it('gives no prompt at a crossing that is straight ahead', () => {
  expect(listPrompts('a----bc----z', { ab: FOOTWAY, bc: CROSSING, cz: FOOTWAY })).toHaveLength(2);
});

it('gives a slight turn where a path forks', () => {
  expect(listPrompts('a----b--c\n       z', { abz: FOOTWAY, bc: FOOTWAY })[1]).toBe(
    '100 slight_right path',
  );
});

it('gives no slight turn where the other path is at a right angle', () => {
  expect(listPrompts('     c\na----b\n       z', { abz: FOOTWAY, bc: FOOTWAY })).toHaveLength(2);
});
