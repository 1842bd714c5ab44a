import { areAllDistant } from '@domain/navigation/safe-space-proximity';

describe('areAllDistant', () => {
  it('is true when every safe space is more than 5 km away', () => {
    expect(areAllDistant([{ distanceM: 5_001 }, { distanceM: 1_821_000 }])).toBe(true);
  });

  it('is false when one safe space is within 5 km', () => {
    expect(areAllDistant([{ distanceM: 9_000 }, { distanceM: 5_000 }])).toBe(false);
  });

  it('is false when the distances are unknown', () => {
    expect(areAllDistant([{ distanceM: null }])).toBe(false);
  });

  it('is false when there are no safe spaces', () => {
    expect(areAllDistant([])).toBe(false);
  });
});
