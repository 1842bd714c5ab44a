import { getLocationStatus } from '@domain/sos/location-status';

describe('getLocationStatus', () => {
  it.each([
    [{ state: 'unavailable' }, false, null],
    [{ state: 'connecting' }, true, null],
    [{ state: 'live', ageMs: 30_000 }, true, 70_000],
    [{ state: 'stale', ageMs: 30_001 }, true, 69_999],
    [{ state: 'stale', ageMs: 1_000 }, false, 99_000],
  ])('is %j when hasFix is %s and confirmedFixAt is %s', (expected, hasFix, confirmedFixAt) => {
    expect(getLocationStatus(hasFix, confirmedFixAt, 100_000)).toEqual(expected);
  });
});
