import { planRoutes } from '@domain/routing/route-planner';

import { buildRectangle, createGrid } from '../../../support/street-grid';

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

it('puts the shortest first when nothing is covered', () => {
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

it('does not double back along a neighbouring street', () => {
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
