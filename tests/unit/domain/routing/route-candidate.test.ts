import { planRoutes } from '@domain/routing/route-planner';
import { routePlanSchema } from '@domain/schemas/route';

import { createGrid, getPoint } from '../../../support/street-grid';

function planCandidates(drawing, ways, destination?) {
  const { getNetwork, nodes } = createGrid(drawing, ways);
  return planRoutes(getNetwork(), nodes.a, destination ?? nodes.z).candidates;
}

it('divides the line into covered stretches and gaps', () => {
  expect(planCandidates('a*------@---z', { az: {} })[0].stretches).toEqual([
    { kind: 'covered', startM: 0, endM: 50 },
    { kind: 'gap', startM: 50, endM: 130 },
    { kind: 'covered', startM: 130, endM: 190 },
    { kind: 'gap', startM: 190, endM: 240 },
  ]);
});

it('gives one warning for two flights of steps with a landing between them', () => {
  const steps = { highway: 'steps' };

  expect(planCandidates('a--bcd-z', { ab: {}, bc: steps, cd: {}, dz: steps })[0].warnings).toEqual([
    { kind: 'steps', startM: 60, endM: 140 },
  ]);
});

it('names each route after a street that distinguishes it from the others', () => {
  const drawing = `
    a--------------b-------c-z
                   d@-@-@-@e`;

  const candidates = planCandidates(drawing, {
    ab: { name: 'High Street' },
    bcz: { name: 'Mill Lane' },
    bdec: {},
  });

  expect(candidates.map(({ mainStreet }) => mainStreet)).toEqual(['High Street', 'Mill Lane']);
});

it('counts each corner as a turn', () => {
  expect(planCandidates('a----b\n     |\n     c----z', { abcz: {} })[0].turnCount).toBe(2);
});

it('gives the shortfall between the line and the destination', () => {
  expect(planCandidates('a----z', { az: {} }, getPoint(100, 228))[0].shortfallM).toBe(228);
});

it('opens a plan of storage version 1', () => {
  const candidate = {
    polyline: '_hgcaB~qa}C?_|B',
    distanceM: 139,
    durationS: 103,
    score: 46,
    coverage: { litRatio: 1, cctvRatio: 0.5, openSafeSpaceCount: 1, maxUncoveredDistanceM: 0 },
    steps: [{ maneuver: 'depart', streetName: 'High Street', wayKind: 'street', offsetM: 0 }],
  };
  const timestamp = { seconds: 1, nanoseconds: 0, toMillis: () => 1_000 };

  const plan = routePlanSchema.parse({
    id: 'plan-1',
    userId: 'walker',
    destLabel: 'Market Hall',
    destLat: 51.45,
    destLon: -2.588,
    candidates: [candidate],
    unscoredReason: null,
    chosenIndex: 0,
    state: 'active',
    createdAt: timestamp,
    startedAt: timestamp,
  });

  expect(plan.candidates).toMatchObject([{ ...candidate, stretches: [], warnings: [] }]);
});
