import { type Coordinates, offsetCoordinates } from '@domain/geometry/coordinates';
import { sampleLine, sliceLine } from '@domain/geometry/polyline';
import { getGuidance } from '@domain/navigation/guidance';
import { advanceProgress, createRouteProgress } from '@domain/navigation/route-progress';

import shortcutCases from '../../../fixtures/following-shortcuts.json';
import { buildFix, buildPosition, START_TIME } from '../../../support/builders';
import { buildLine, buildRoute, CORNER_LINE, STATION } from '../../../support/route-builders';

/** Starts 12 m from its end, and is 412 m long. */
const U_LINE = buildLine([0, 0], [0, 200], [12, 200], [12, 0]);

type Sample = Coordinates & { accuracyM?: number; delayS?: number };

/** Returns the progress after each sample. Samples are one second apart unless they say otherwise. */
function simulateWalk(line: Coordinates[], samples: Sample[], destination = line.at(-1)) {
  let progress = createRouteProgress(START_TIME);
  let now = START_TIME;
  return samples.map(({ delayS = 1, ...sample }) => {
    now += delayS * 1_000;
    progress = advanceProgress(
      { line, destination },
      progress,
      buildFix({ ...sample, recordedAt: now }),
      now,
    );
    return progress;
  });
}

/** Returns one position a second at walking pace, displaced by a constant GPS bias. */
function walkAlong(line: Coordinates[], biasEastM = 0, biasNorthM = 0) {
  return sampleLine(line, 1.4).map((point) => offsetCoordinates(point, biasEastM, biasNorthM));
}

const repeatSample = (sample: Sample, count: number): Sample[] => Array(count).fill(sample);
const removeRepeats = <Value>(values: Value[]) =>
  values.filter((value, index) => value !== values[index - 1]);
const listStatuses = (history: { status: string }[]) =>
  removeRepeats(history.map(({ status }) => status));

describe.each([
  ['east', 10, 0],
  ['west', -10, 0],
  ['north', 0, 10],
  ['south', 0, -10],
])('fixes 10 m to the %s with one 80 m outlier', (_side, biasEastM, biasNorthM) => {
  const outliers = [20, 100, 135, 150, 180].flatMap((index) =>
    [
      [80, 0],
      [-80, 0],
      [0, 80],
      [0, -80],
    ].map(([eastM, northM]) => ({ index, eastM, northM })),
  );
  const histories = outliers.map(({ index, eastM, northM }) => {
    const samples = walkAlong(CORNER_LINE, biasEastM, biasNorthM);
    samples[index] = offsetCoordinates(samples[index], eastM, northM);
    return simulateWalk(CORNER_LINE, samples);
  });

  it('never leave the route', () => {
    for (const history of histories) expect(listStatuses(history)).toEqual(['on_route', 'arrived']);
  });

  it('prompt each maneuver once, in order', () => {
    for (const history of histories) {
      const maneuvers = history.map(
        ({ offsetM }) => getGuidance(buildRoute(), offsetM).step.maneuver,
      );
      expect(removeRepeats(maneuvers)).toEqual(['right', 'arrive']);
    }
  });
});

describe('a U-shaped route that starts near its end', () => {
  it('does not arrive while the walker stands at the start with a fix on the end', () => {
    const history = simulateWalk(U_LINE, repeatSample(buildPosition(12, 0), 600));

    expect(listStatuses(history)).toEqual(['on_route']);
  });

  it('does not arrive when the first fix follows a long gap', () => {
    const samples = [
      { ...buildPosition(12, 0), delayS: 900 },
      ...repeatSample(buildPosition(12, 0), 9),
    ];

    expect(listStatuses(simulateWalk(U_LINE, samples))).toEqual(['on_route']);
  });

  it('arrives only once it has been walked, with fixes biased towards the other leg', () => {
    const history = simulateWalk(U_LINE, walkAlong(U_LINE, 8));

    const walkedM = history.findIndex(({ status }) => status === 'arrived') * 1.4;
    expect(walkedM).toBeGreaterThan(390);
  });
});

describe('leaving the line', () => {
  const firstHundredMetres = walkAlong(sliceLine(CORNER_LINE, 0, 100));

  it('is off route after 5 s away from the line', () => {
    const samples = [...firstHundredMetres, ...repeatSample(buildPosition(-50, 100), 6)];

    const history = simulateWalk(CORNER_LINE, samples).slice(-2);

    expect(history.map(({ status }) => status)).toEqual(['on_route', 'off_route']);
  });

  it('is on route again after returning to the line', () => {
    const detour = repeatSample(buildPosition(-50, 100), 10);

    const history = simulateWalk(CORNER_LINE, [
      ...firstHundredMetres,
      ...detour,
      buildPosition(0, 110),
    ]);

    expect(listStatuses(history)).toEqual(['on_route', 'off_route', 'on_route']);
  });

  it('ignores inaccurate fixes however far away they are', () => {
    const inaccurateFixes = repeatSample({ ...buildPosition(-300, 100), accuracyM: 90 }, 60);

    const history = simulateWalk(CORNER_LINE, [...firstHundredMetres, ...inaccurateFixes]);

    expect(listStatuses(history)).toEqual(['on_route']);
  });

  it('finds the walker further along after a gap in the fixes', () => {
    const position = buildPosition(50, 200);
    const samples = [buildPosition(0, 0), { ...position, delayS: 180 }, position, position];

    expect(simulateWalk(CORNER_LINE, samples).at(-1)?.offsetM).toBeCloseTo(250, 0);
  });

  it('follows a walker who turns back along the line', () => {
    const wayBack = walkAlong(buildLine([0, 100], [0, 40]));

    const history = simulateWalk(CORNER_LINE, [...firstHundredMetres, ...wayBack]);

    expect(history.at(-1)?.offsetM).toBeLessThan(56);
  });
});

describe('a start away from the line', () => {
  it('is approaching until the walker reaches the line', () => {
    const history = simulateWalk(CORNER_LINE, walkAlong(buildLine([-120, 0], [0, 0])));

    expect(listStatuses(history)).toEqual(['approaching', 'on_route']);
  });

  it('is off route when the walker heads the other way', () => {
    const history = simulateWalk(CORNER_LINE, walkAlong(buildLine([-60, 0], [-120, 0])));

    expect(listStatuses(history)).toEqual(['approaching', 'off_route']);
  });
});

it.each(shortcutCases)('ends as expected after: $name', (shortcut) => {
  const { route, walk, waitS, gapS: [gapStartS, gapEndS] = [0, 0] } = shortcut;
  const walked = walkAlong(buildLine(...walk));
  const samples = [...walked, ...repeatSample(walked.at(-1), waitS)]
    .map((sample, timeS) => ({
      ...sample,
      delayS: timeS === gapEndS ? gapEndS - gapStartS + 1 : 1,
    }))
    .filter((_sample, timeS) => timeS < gapStartS || timeS >= gapEndS);

  const history = simulateWalk(buildLine(...route), samples);

  expect(shortcut.expectedStatuses).toContain(history.at(-1).status);
});

describe('a destination off the line', () => {
  const pin = buildPosition(100, 240);

  it.each([0, 60, 120, 180])(
    'is reached by a straight walk from %d m along the line',
    (offsetM) => {
      const samples = walkAlong([...sliceLine(CORNER_LINE, 0, offsetM), pin]);

      expect(simulateWalk(CORNER_LINE, samples, pin).at(-1).status).toBe('arrived');
    },
  );

  it('is reached by a walker who never joins the line', () => {
    const history = simulateWalk(CORNER_LINE, repeatSample(pin, 4), pin);

    expect(listStatuses(history)).toEqual(['approaching', 'arrived']);
  });

  it('is not reached by one outlier at its position', () => {
    const samples = [buildPosition(0, 0), pin, ...repeatSample(buildPosition(0, 0), 9)];

    expect(listStatuses(simulateWalk(CORNER_LINE, samples, pin))).toEqual(['on_route']);
  });
});

it('does not arrive where the line passes its destination on the other side of a road', () => {
  const line = buildLine([0, 0], [300, 0], [300, 10], [200, 10]);

  const history = simulateWalk(line, walkAlong(sliceLine(line, 0, 300)));

  expect(listStatuses(history)).toEqual(['on_route']);
});

describe('a line with a shortfall of 230 m', () => {
  const pin = buildPosition(100, 430);

  it('does not arrive at the end of the line', () => {
    const history = simulateWalk(CORNER_LINE, walkAlong(CORNER_LINE), pin);

    expect(listStatuses(history)).toEqual(['on_route', 'past_end']);
  });

  it('arrives at the destination without leaving the route', () => {
    const history = simulateWalk(CORNER_LINE, walkAlong([...CORNER_LINE, pin]), pin);

    expect(listStatuses(history)).toEqual(['on_route', 'past_end', 'arrived']);
  });

  it('is off route when the walker heads away from the destination', () => {
    const samples = walkAlong([...CORNER_LINE, buildPosition(200, 100)]);

    expect(simulateWalk(CORNER_LINE, samples, pin).at(-1).status).toBe('off_route');
  });
});

it('ignores a fix that is more than 20 s old', () => {
  const progress = createRouteProgress(START_TIME);
  const fix = buildFix({ ...buildPosition(0, 20), recordedAt: START_TIME });

  expect(
    advanceProgress(
      { line: CORNER_LINE, destination: STATION },
      progress,
      fix,
      START_TIME + 21_000,
    ),
  ).toBe(progress);
});
