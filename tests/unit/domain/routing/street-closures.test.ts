import { createClosureFormSchema, traceStretch } from '@domain/editor/closure-form';
import { calculateLineLengthM, decodePolyline, encodePolyline } from '@domain/geometry/polyline';
import { findClosureOnLine } from '@domain/streets/street-closures';
import { HOUR_MS } from '@domain/time';

import { buildFeature } from '../../../support/builders';
import { createGrid, FRIDAY_NIGHT, getPoint, WIDE_BOUNDARY } from '../../../support/street-grid';

const DRAWING = `
  a-b---------c-z
    |         |
    d---------e`;
const grid = createGrid(DRAWING, { abcz: { name: 'Mill Lane' }, bdec: {} });
const REQUEST = { origin: grid.nodes.a, destination: grid.nodes.z };

const buildClosure = (...line) => ({
  id: 'works',
  polyline: encodePolyline(line),
  streetName: 'Mill Lane',
  reason: 'Gas works',
  expiresAt: FRIDAY_NIGHT + HOUR_MS,
});
const CLOSURE = buildClosure(grid.nodes.b, grid.nodes.c);

const planShortest = (closure, atMs = FRIDAY_NIGHT, town = grid) =>
  town.describeRoute(town.getPlanner().planShortestRoute(REQUEST, atMs, [closure]));

describe('the planner', () => {
  it('avoids a closed stretch, and still uses the junctions at its ends', () => {
    expect(planShortest(CLOSURE)).toBe('abdecz');
  });

  it('offers no scored route along a closed stretch', () => {
    const features = [buildFeature({ type: 'cctv', ...getPoint(140, 0) })];
    const safetyMap = { features, boundary: WIDE_BOUNDARY, closures: [CLOSURE] };

    const { candidates } = grid.getPlanner().planRoutes(safetyMap, REQUEST, FRIDAY_NIGHT);

    expect(candidates.map(grid.describeRoute)).toEqual(['abdecz']);
  });

  it('uses the stretch again when the closure expires', () => {
    expect(planShortest(CLOSURE, CLOSURE.expiresAt)).toBe('abcz');
  });

  it('avoids a pavement that runs 10 m beside the closure', () => {
    expect(planShortest(buildClosure(getPoint(40, 10), getPoint(240, 10)))).toBe('abdecz');
  });

  it('crosses a closed street', () => {
    expect(planShortest(buildClosure(getPoint(140, 30), getPoint(140, -30)))).toBe('abcz');
  });

  it('applies a closure to a new import with other edges', () => {
    const newImport = createGrid(DRAWING, { ed: {}, db: {}, ce: {}, zc: {}, cba: {} });

    expect(planShortest(CLOSURE, FRIDAY_NIGHT, newImport)).toBe('abdecz');
  });

  it('plans a route on which a walk finds no closure', () => {
    const route = grid.getPlanner().planShortestRoute(REQUEST, FRIDAY_NIGHT, [CLOSURE]);

    expect(findClosureOnLine(decodePolyline(route.polyline), [CLOSURE])).toBeNull();
  });
});

it('finds a closure beside a line of short segments', () => {
  const line = [100, 103, 106].map((eastM) => getPoint(eastM, 4));

  expect(findClosureOnLine(line, [CLOSURE])).toBe(CLOSURE);
});

describe('traceStretch', () => {
  const measureLengthM = (stretch) =>
    Math.round(calculateLineLengthM(decodePolyline(stretch.polyline)));

  it('extends one tap to the junctions on either side', () => {
    expect(measureLengthM(traceStretch(grid.getGraph(), getPoint(100, 3)))).toBe(200);
  });

  it('ignores the next edge when a tap is just past a junction', () => {
    expect(measureLengthM(traceStretch(grid.getGraph(), getPoint(100, 0), getPoint(245, 0)))).toBe(
      200,
    );
  });

  it('names the street', () => {
    expect(traceStretch(grid.getGraph(), getPoint(100, 3))).toMatchObject({
      streetName: 'Mill Lane',
    });
  });

  it('refuses a tap far from every street', () => {
    expect(traceStretch(grid.getGraph(), getPoint(100, 60))).toBe('off_street');
  });
});

describe('the closure form', () => {
  const parseForm = (date: string) =>
    createClosureFormSchema('Europe/London', () => FRIDAY_NIGHT).safeParse({
      reason: 'Gas works',
      expiresAt: { date, time: '06:00' },
    });

  it('reads the time in the time zone of the town', () => {
    expect(parseForm('2027-07-01').data?.expiresAt).toBe(Date.parse('2027-07-01T05:00Z'));
  });

  it('refuses a time that has passed', () => {
    expect(parseForm('2027-01-15').success).toBe(false);
  });
});
