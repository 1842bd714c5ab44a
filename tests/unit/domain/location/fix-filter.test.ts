import { selectLatestFix } from '@domain/location/fix-filter';

import { buildFix, buildPosition, START_TIME } from '../../../support/builders';

const current = buildFix();

describe('selectLatestFix', () => {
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
