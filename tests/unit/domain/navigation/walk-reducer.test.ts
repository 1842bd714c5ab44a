import { createRouteProgress } from '@domain/navigation/route-progress';
import { IDLE_WALK_STATE, reduceWalk } from '@domain/navigation/walk-reducer';

import { buildFix, buildPosition, START_TIME } from '../../../support/builders';
import { buildLine, buildRoute, NO_PREFERENCES, STATION } from '../../../support/route-builders';

const safest = buildRoute();
const fastest = buildRoute({ score: 40 }, buildLine([0, 0], [100, 200]));
const OFFER = { planId: 'plan-1', candidates: [safest, fastest], plannedFrom: buildPosition() };
const NEW_OFFER = { ...OFFER, planId: 'plan-2' };
const TARGET = { destination: STATION, isSafeSpace: false, preferences: NO_PREFERENCES };

const start = (chosenIndex = 0, offer = OFFER) => ({
  type: 'started',
  target: TARGET,
  offer,
  chosenIndex,
});
const moveTo = (eastM, northM, accuracyM = 8) => ({
  type: 'fix_received',
  fix: buildFix({ ...buildPosition(eastM, northM), accuracyM }),
});
const standAt = (eastM, northM, durationS) => Array(durationS).fill(moveTo(eastM, northM));
const walkNorth = (endM) =>
  Array.from({ length: endM / 10 + 1 }, (_, index) => moveTo(0, index * 10));
const settleReroute = (offer) => ({ type: 'reroute_settled', startedAt: START_TIME, offer });
const LEAVE_ROUTE = [moveTo(0, 0), ...standAt(-60, 0, 6)];
const CONFIRM_ARRIVAL = { type: 'ended', outcome: 'arrived' };

/** Applies one event a second, and returns the final state with every effect. */
function reduceEvents(...events) {
  let state = IDLE_WALK_STATE;
  const effects = events.flatMap((event, index) => {
    const now = START_TIME + index * 1_000;
    const fix = event.fix && { ...event.fix, recordedAt: now };
    const transition = reduceWalk(state, { ...event, fix }, now);
    state = transition.state;
    return transition.effects;
  });
  const listEffects = (type) => effects.filter((effect) => effect.type === type);
  return { ...state, listEffects, cues: listEffects('play_cues').flatMap(({ cues }) => cues) };
}

describe('starting', () => {
  it('activates the chosen candidate of the plan', () => {
    expect(reduceEvents(start(1)).listEffects('update_plan')).toMatchObject([
      { planId: 'plan-1', update: { state: 'active', chosenIndex: 1, startedAt: START_TIME } },
    ]);
  });

  it('cancels the plan of the walk that it replaces', () => {
    const [, update] = reduceEvents(start(), start(0, NEW_OFFER)).listEffects('update_plan');

    expect(update).toMatchObject({ planId: 'plan-1', update: { state: 'cancelled' } });
  });

  it.each([
    ['behind the start', 0, -200],
    ['beside the start', -70, 0],
    ['far along the line', 60, 200],
  ])('reroutes a walker who has moved %s since the plan', (_name, eastM, northM) => {
    const { listEffects } = reduceEvents(start(), ...standAt(eastM, northM, 6));

    expect(listEffects('request_reroute')).toHaveLength(1);
  });

  it('lets a walker approach a start that they chose', () => {
    const offer = { ...OFFER, plannedFrom: null };

    const { walk } = reduceEvents(start(0, offer), ...standAt(0, -200, 60));

    expect(walk.progress.status).toBe('approaching');
  });
});

describe('rerouting', () => {
  it.each([
    ['safest', 0, safest],
    ['fastest', 1, fastest],
  ])('keeps the choice of the %s route', (_priority, chosenIndex, route) => {
    const { walk } = reduceEvents(start(chosenIndex), ...LEAVE_ROUTE, settleReroute(NEW_OFFER));

    expect(walk).toMatchObject({ planId: 'plan-2', route, startedAt: START_TIME });
  });

  it('makes one request while it waits', () => {
    const { listEffects } = reduceEvents(start(), ...LEAVE_ROUTE, ...standAt(-60, 0, 29));

    expect(listEffects('request_reroute')).toHaveLength(1);
  });

  it('repeats a request that has not settled after 30 s', () => {
    const { listEffects } = reduceEvents(start(), ...LEAVE_ROUTE, ...standAt(-60, 0, 30));

    expect(listEffects('request_reroute')).toHaveLength(2);
  });

  it('keeps the route that the walker has returned to', () => {
    const { walk } = reduceEvents(start(), ...LEAVE_ROUTE, moveTo(0, 5), settleReroute(NEW_OFFER));

    expect(walk).toMatchObject({ planId: 'plan-1', isRerouting: false });
  });

  it('ignores the response to an earlier walk', () => {
    const { walk } = reduceEvents(start(), start(), ...LEAVE_ROUTE, settleReroute(NEW_OFFER));

    expect(walk.planId).toBe('plan-1');
  });
});

describe('cues', () => {
  const listHazardCues = (overrides) => {
    const offer = { ...OFFER, candidates: [buildRoute(overrides)] };
    const { cues } = reduceEvents(start(0, offer), ...walkNorth(200));
    return cues.filter(({ kind }) => kind === 'hazard');
  };

  it.each(['park', 'underpass'])('warn once, 80 m before a %s', (kind) => {
    const cues = listHazardCues({ warnings: [{ kind, startM: 115, endM: 150 }] });

    expect(cues).toMatchObject([{ hazard: { kind }, offsetM: expect.closeTo(40, 0) }]);
  });

  it.each([
    [60, 1],
    [40, 0],
  ])('warn of a gap of %d m %d times', (lengthM, cueCount) => {
    const stretches = [{ kind: 'gap', startM: 100, endM: 100 + lengthM }];

    expect(listHazardCues({ stretches })).toHaveLength(cueCount);
  });

  it('warn once of an unlit park', () => {
    const interval = { startM: 100, endM: 190 };
    const overrides = {
      stretches: [{ kind: 'gap', ...interval }],
      warnings: [{ kind: 'park', ...interval }],
    };

    expect(listHazardCues(overrides)).toMatchObject([{ hazard: { kind: 'park' } }]);
  });

  it('warn once of each of two overlapping hazards', () => {
    const warnings = [
      { kind: 'park', startM: 50, endM: 190 },
      { kind: 'underpass', startM: 100, endM: 120 },
    ];

    expect(listHazardCues({ warnings }).map(({ hazard }) => hazard.kind)).toEqual([
      'park',
      'underpass',
    ]);
  });

  it('do not repeat a closure after a reroute', () => {
    const closure = { type: 'closure_changed', closure: 'closed' };

    const { cues } = reduceEvents(start(), closure, ...LEAVE_ROUTE, settleReroute(NEW_OFFER));

    expect(cues.filter(({ kind }) => kind === 'closure')).toHaveLength(1);
  });
});

describe('an arrival', () => {
  it('ends the plan once when it is confirmed twice', () => {
    const { listEffects } = reduceEvents(start(), CONFIRM_ARRIVAL, CONFIRM_ARRIVAL);

    expect(listEffects('report_end')).toEqual([{ type: 'report_end', outcome: 'arrived' }]);
  });

  it.each([
    ['lasts while the walker stays nearby', moveTo(0, 90), true],
    ['outlasts an inaccurate fix far away', moveTo(0, 500, 400), true],
    ['ends when the walker moves on', moveTo(0, 110), false],
  ])('%s', (_name, event, isKept) => {
    const { arrival } = reduceEvents(start(), CONFIRM_ARRIVAL, moveTo(0, 0), event);

    expect(arrival !== null).toBe(isKept);
  });
});

describe('restoring', () => {
  const walk = { ...TARGET, priority: 'safest', planId: 'plan-0', route: safest, startedAt: 0 };

  it('cancels the plan of a walk with no progress for 2 hours', () => {
    const progress = createRouteProgress(START_TIME - 2 * 3_600_000);

    const { listEffects } = reduceEvents({ type: 'restored', walk, progress });

    expect(listEffects('update_plan')).toMatchObject([{ update: { state: 'cancelled' } }]);
  });

  it('does not replace a walk that has started since the launch', () => {
    const progress = createRouteProgress(START_TIME);

    expect(reduceEvents(start(), { type: 'restored', walk, progress }).walk.planId).toBe('plan-1');
  });
});
