import { decodeRow, encodeRow } from '@domain/features/feature-rows';
import { exportFeaturesAsCsv, exportFeaturesAsGeoJson } from '@domain/file-export/write-features';
import { getFeatureStatus } from '@domain/hours/opening-hours';
import { runAllSteps } from '@domain/incremental-task';
import { selectScoringFeatures } from '@domain/routing/scoring';
import { hoursExceptionsTextSchema } from '@domain/schemas/feature';

import { buildFeature } from '../../../support/builders';

const TIME_ZONE = 'Europe/London';
const PASTORS = buildFeature({
  type: 'guardian',
  openingHours: [[], [], [], [], [['22:00', '04:00']], [], []],
});
const CAFE = buildFeature({
  type: 'safe_space',
  openingHours: Array(7).fill([['18:00', '02:00']]),
  hoursExceptions: [
    { date: '2027-08-30', periods: [] },
    { date: '2027-08-31', periods: [['10:00', '14:00']] },
  ],
});
const EXCEPTIONS_TEXT = '2027-08-30 off; 2027-08-31 10:00-14:00';

const isScored = (feature, time: string) =>
  selectScoringFeatures([feature], Date.parse(time), TIME_ZONE).length === 1;

describe('a guardian', () => {
  it('counts during a shift that began the evening before', () => {
    expect(isScored(PASTORS, '2027-01-16T01:41Z')).toBe(true);
  });

  it('does not count on another night', () => {
    expect(isScored(PASTORS, '2027-01-18T01:41Z')).toBe(false);
  });

  it('always counts with no duty hours', () => {
    expect(isScored({ ...PASTORS, openingHours: null }, '2027-01-18T01:41Z')).toBe(true);
  });
});

describe('a dated exception', () => {
  it('closes a safe space until the next period', () => {
    expect(getFeatureStatus(CAFE, Date.parse('2027-08-30T20:00+01:00'), TIME_ZONE)).toEqual({
      state: 'closed',
      opensAt: Date.parse('2027-08-31T10:00+01:00'),
    });
  });

  it('leaves the period that began the evening before', () => {
    expect(isScored(CAFE, '2027-08-30T01:00+01:00')).toBe(true);
  });

  it('opens a safe space outside its weekly hours', () => {
    expect(isScored(CAFE, '2027-08-31T11:00+01:00')).toBe(true);
  });

  it('does not apply a week later', () => {
    expect(isScored(CAFE, '2027-09-06T20:00+01:00')).toBe(true);
  });

  it('is kept by the cache', () => {
    expect(decodeRow(encodeRow(CAFE)).hoursExceptions).toEqual(CAFE.hoursExceptions);
  });

  it.each([exportFeaturesAsCsv, exportFeaturesAsGeoJson])('is written by %p', (exportFeatures) => {
    expect(runAllSteps(exportFeatures([CAFE]))).toContain(EXCEPTIONS_TEXT);
  });

  it('is read from its text', () => {
    expect(hoursExceptionsTextSchema.parse(EXCEPTIONS_TEXT)).toEqual(CAFE.hoursExceptions);
  });

  it.each(['', '2027-08-30', '2027-13-01 off', '2027-08-30 9-5'])('cannot be "%s"', (text) => {
    expect(hoursExceptionsTextSchema.safeParse(text).success).toBe(false);
  });
});
