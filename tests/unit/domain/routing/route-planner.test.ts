import { planRoutes } from '@domain/routing/route-planner';

import { buildRectangle, createGrid, getPoint } from '../../../support/street-grid';

function planGrid(drawing, ways, boundary?) {
  const grid = createGrid(drawing, ways);
  const plan = planRoutes(grid.getNetwork(boundary), grid.nodes.a, grid.nodes.z);
  return { ...plan, routes: plan.candidates.map(grid.describeRoute) };
}

const WATCHED_DETOUR = `
  a-b-------------------------c-z
    |                         |
    d--@----@----@----@----@--e`;
const TWO_WAYS = { abcz: {}, bdec: {} };

it('prefers a longer route with five cameras, and still offers the shortest', () => {
  const { routes, candidates } = planGrid(WATCHED_DETOUR, TWO_WAYS);

  expect(routes).toEqual(['abdecz', 'abcz']);
  expect(candidates).toMatchObject([
    { score: 12, distanceM: 760 },
    { score: 0, distanceM: 600 },
  ]);
});

it('ranks the shortest first when nothing is covered', () => {
  expect(planGrid(WATCHED_DETOUR.replace(/@/g, '-'), TWO_WAYS).routes).toEqual(['abcz', 'abdecz']);
});

it('offers three different routes, safest first', () => {
  const drawing = `
      f--*----*----*----*----*--g
      |                         |
    a-b-------------------------c-z
      |                         |
      d--@----@----@----@----@--e`;

  expect(planGrid(drawing, { ...TWO_WAYS, bfgc: {} }).routes).toEqual(['abdecz', 'abfgcz', 'abcz']);
});

it('drops a covered route that is more than 50% longer', () => {
  const drawing = `
    a-b-------c-z
      |       |
      d@-@-@-@e`;

  expect(planGrid(drawing, TWO_WAYS).routes).toEqual(['abcz']);
});

it('does not walk into a covered dead end and back', () => {
  const drawing = `
    a--------------b--------------z
                   @
                   c`;

  expect(planGrid(drawing, { abz: {}, bc: {} }).routes).toEqual(['abz']);
});

it('does not backtrack along a neighbouring street', () => {
  const drawing = `
    a--------------bc--------------z
                   @@
                   @@
                   de`;

  expect(planGrid(drawing, TWO_WAYS).routes).toEqual(['abcz']);
});

it('does not offer a much longer route for a slightly higher score', () => {
  const drawing = `
    a*b************************************c*z
      *                                    *
      *                                    *
      *                                    *
      d*****************@******************e`;

  expect(planGrid(drawing, TWO_WAYS).routes).toEqual(['abcz']);
});

it('does not count cameras above a tunnel as a reason to use it', () => {
  const { routes } = planGrid(WATCHED_DETOUR, { abcz: {}, bdec: { tunnel: 'yes' } });

  expect(routes).toEqual(['abcz']);
});

it('does not walk up one side of a road and back down the other', () => {
  const drawing = `
    a-b-------------------------c-z
      |                         |
      d--@---@--fi--@---@---@---e
                @@
                gh`;

  expect(planGrid(drawing, { abcz: {}, bdfghiec: {} }).routes).toEqual(['abcz']);
});

it('does not raise the mean by leaving the boundary', () => {
  const drawing = `
    a@b--@----------------------c@z
      @                         @
      |                         |
      d-------------------------e`;

  const { routes } = planGrid(drawing, TWO_WAYS, buildRectangle(-10, -50, 700, 10));

  expect(routes).toEqual(['abcz']);
});

it('gives one unscored route to a destination outside the boundary', () => {
  const plan = planGrid(WATCHED_DETOUR, TWO_WAYS, buildRectangle(-10, -100, 580, 10));

  expect(plan).toMatchObject({
    routes: ['abcz'],
    unscoredReason: 'outside_area',
    candidates: [{ score: null, coverage: null }],
  });
});

it('scores a route from an origin outside the boundary', () => {
  const plan = planGrid(WATCHED_DETOUR, TWO_WAYS, buildRectangle(20, -100, 700, 10));

  expect(plan).toMatchObject({ routes: ['abdecz', 'abcz'], unscoredReason: null });
});

describe('a lit shortcut beside a lit street', () => {
  const DRAWING = `
    a*b*************************c*z
      *                         *
      d*************************e`;
  const STREETS = { ab: {}, cz: {}, bdec: {} };

  it('is the safest route when it is a footpath', () => {
    expect(planGrid(DRAWING, { ...STREETS, bc: { highway: 'footway' } }).routes[0]).toBe('abcz');
  });

  it.each([
    { highway: 'footway', tunnel: 'yes', layer: '-1', lit: 'no' },
    { highway: 'footway', location: 'underground' },
    { highway: 'footway', tunnel: 'building_passage' },
    { highway: 'footway', lit: 'no' },
    { highway: 'service' },
  ])('is not offered when tagged %j', (tags) => {
    expect(planGrid(DRAWING, { ...STREETS, bc: tags }).routes).toEqual(['abdecz']);
  });

  it('remains a candidate as an underpass when it ranks below the street', () => {
    const drawing = DRAWING.replace(/b\*+c/, `b${'-'.repeat(25)}c`);

    const { candidates } = planGrid(drawing, { ...STREETS, bc: { tunnel: 'yes' } });

    expect(candidates.map(({ warnings }) => warnings)).toEqual([
      [],
      [{ kind: 'underpass', startM: 40, endM: 560 }],
    ]);
  });
});

it('offers a detour around a short underpass, although the routes mostly overlap', () => {
  const drawing = `
    a*******************b*c*******************z
                        d*e`;

  const { routes } = planGrid(drawing, { ab: {}, bc: { tunnel: 'yes' }, cz: {}, bdec: {} });

  expect(routes[0]).toBe('abdecz');
});

it('does not leave a lit street for more cameras beyond an unlit path', () => {
  const drawing = `
    a*b*******************************************************c*z
      *                                                       *
      d@*@*@*@*@*@*@*@*@*@*@*@*e-----------f@*@*@*@*@*@*@*@*@*g`;
  const ways = { abcz: {}, bde: {}, ef: { highway: 'footway', lit: 'no' }, fgc: {} };

  expect(planGrid(drawing, ways).routes).toEqual(['abcz']);
});

it('prefers a service road that has five cameras', () => {
  expect(planGrid(WATCHED_DETOUR, { abcz: {}, bdec: { highway: 'service' } }).routes[0]).toBe(
    'abdecz',
  );
});

describe('a destination outside the boundary', () => {
  const grid = createGrid(WATCHED_DETOUR, TWO_WAYS);
  const network = grid.getNetwork(buildRectangle(-10, -100, 570, 10));

  it('can be planned through the centre when the walk starts inside', () => {
    expect(planRoutes(network, grid.nodes.a, grid.nodes.z).canPlanThroughCentre).toBe(true);
  });

  it('cannot be planned through the centre when the walk stays outside', () => {
    expect(planRoutes(network, getPoint(580), grid.nodes.z).canPlanThroughCentre).toBe(false);
  });

  it('gets the safest way through the centre on request', () => {
    const { candidates } = planRoutes(network, grid.nodes.a, grid.nodes.z, true);

    expect(candidates.map(grid.describeRoute)).toEqual(['abdecz', 'abcz']);
  });

  it('stays unscored on request when no route enters the boundary', () => {
    expect(planRoutes(network, getPoint(580), grid.nodes.z, true)).toMatchObject({
      unscoredReason: 'outside_area',
      candidates: [{ score: null }],
    });
  });

  it('has the part outside as an unscored stretch', () => {
    const [safest] = planRoutes(network, grid.nodes.a, grid.nodes.z, true).candidates;

    expect(safest.stretches.at(-1)).toEqual({ kind: 'unscored', startM: 730, endM: 760 });
  });
});
