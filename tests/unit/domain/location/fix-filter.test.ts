import { filterFixes } from '@domain/location/fix-filter';

import { buildFix, buildPosition, START_TIME } from '../../../support/builders';

const current = buildFix();

const selectLatestFix = (fix, batch) => filterFixes({ fix, alternativeFix: null }, batch).fix;

describe('filterFixes', () => {
  it('ignores a late batch of older fixes', () => {
    const batch = [
      buildFix({ recordedAt: START_TIME - 90_000 }),
      buildFix({ recordedAt: START_TIME - 1 }),
    ];

    expect(selectLatestFix(current, batch)).toBe(current);
  });

  it('takes the newest fix of a batch that is out of order', () => {
    const newest = buildFix({ recordedAt: START_TIME + 3_000 });

    expect(selectLatestFix(current, [newest, buildFix({ recordedAt: START_TIME + 1_000 })])).toBe(
      newest,
    );
  });

  it('keeps a recent accurate fix over an inaccurate one kilometres away', () => {
    const cellTowerFix = buildFix({
      ...buildPosition(3_000),
      accuracyM: 2_500,
      recordedAt: START_TIME + 20_000,
    });

    expect(selectLatestFix(current, [cellTowerFix])).toBe(current);
  });

  it('rejects a less accurate fix that implies an impossible speed', () => {
    const jump = buildFix({ ...buildPosition(900), accuracyM: 30, recordedAt: START_TIME + 1_000 });

    expect(selectLatestFix(current, [jump])).toBe(current);
  });

  it('follows a walker who is in a moving car', () => {
    const moved = buildFix({
      ...buildPosition(300),
      accuracyM: 15,
      recordedAt: START_TIME + 10_000,
    });

    expect(selectLatestFix(current, [moved])).toBe(moved);
  });

  it('accepts an inaccurate fix once the accurate one is a minute old', () => {
    const inaccurate = buildFix({ accuracyM: 2_500, recordedAt: START_TIME + 60_000 });

    expect(selectLatestFix(current, [inaccurate])).toBe(inaccurate);
  });
});

/** Filters one fix a second of a walk east, and returns the indexes at which an outlier is shown. */
function listOutlierIndexes(outlierIndexes: number[], jumpM: number, jumpAccuracyM: number) {
  const outliers = new Set();
  let state = null;
  return Array.from({ length: 90 }, (_, index) => index).filter((index) => {
    const isOutlier = outlierIndexes.includes(index);
    const fix = buildFix({
      ...buildPosition(1.4 * index + (isOutlier ? jumpM : 0)),
      accuracyM: isOutlier ? jumpAccuracyM : 15,
      recordedAt: START_TIME + index * 1_000,
    });
    if (isOutlier) outliers.add(fix);
    state = filterFixes(state, [fix]);
    return outliers.has(state.fix);
  });
}

describe.each([30, 15, 12])('an outlier that claims %i m in a walk at 15 m', (accuracyM) => {
  it('is never shown when it is 5 km off', () => {
    expect(listOutlierIndexes([10, 20], 5_000, accuracyM)).toEqual([]);
  });

  it('is shown for at most 1 s when it is 500 m off', () => {
    expect(listOutlierIndexes([10], 500, accuracyM).length).toBeLessThanOrEqual(1);
  });

  it('is replaced by two fixes that agree when it is the first fix', () => {
    expect(listOutlierIndexes([0], 5_000, accuracyM)).toEqual([0, 1]);
  });

  it('is replaced at once when the walk resumes after a run of them', () => {
    expect(listOutlierIndexes([10, 11], 5_000, accuracyM)).toEqual([11]);
  });
});
