import { buildPoliceCard, formatCardText } from '@domain/sos/police-card';

import { bundledTown } from '../../../../bundled-town';
import { buildFix, START_TIME } from '../../../support/builders';

const ADDRESS = { precision: 'place', preposition: 'near', name: '12 Bridge Street' };
const NO_DETAILS = { profile: null, trail: [], bearingDeg: null, destinationLabel: null };

/** START_TIME is 22:00 in the town's time zone. */
function buildCard(fields = {}, place: object | null = ADDRESS) {
  const town = {
    config: { ...bundledTown.config, emergencyNumber: '999' },
    describePosition: () => place && { ...place, townName: 'Millford' },
  };
  const input = {
    walkerName: 'Alex',
    walkerPhone: null,
    trigger: 'button',
    triggeredAt: START_TIME - 120_000,
    fix: buildFix(),
    isLive: true,
    details: null,
  };
  return buildPoliceCard(town, { ...input, ...fields }, START_TIME);
}

const buildText = (...parameters) => formatCardText(buildCard(...parameters));

it('names the town’s emergency number', () => {
  expect(buildCard().title).toBe('Read this to 999');
});

it('says who, when, where, which way, to where, and the profile', () => {
  const birthYear = new Date(START_TIME).getUTCFullYear() - 24;
  const profile = {
    fullName: 'Alex Reed',
    birthYear,
    description: 'short dark hair, green coat',
    medicalNote: 'Has asthma.',
  };
  const details = { ...NO_DETAILS, profile, bearingDeg: 0, destinationLabel: 'the station' };

  expect(buildText({ details, walkerPhone: '07700 900456' })).toBe(
    'Alex Reed, aged about 24, raised an alarm at 21:58 and is now near 12 Bridge Street, Millford, moving north. They were walking to the station. Short dark hair, green coat. Has asthma. Their number is 07700\u00A0900456.',
  );
});

it('gives the time of a position that is not live', () => {
  expect(buildText({ isLive: false, fix: buildFix({ recordedAt: START_TIME - 60_000 }) })).toBe(
    'Alex raised an alarm at 21:58. At 21:59 they were near 12 Bridge Street, Millford.',
  );
});

it('does not repeat a time that the alarm and the position share', () => {
  expect(buildText({ isLive: false, triggeredAt: START_TIME })).toBe(
    'Alex raised an alarm at 22:00 and was then near 12 Bridge Street, Millford.',
  );
});

it('does not say that a missed check was an alarm', () => {
  expect(buildText({ trigger: 'check' })).toContain('Alex missed a safety check-in at 21:58');
});

it('states the accuracy of a position that names only a street', () => {
  const street = { ...ADDRESS, precision: 'street', name: 'Bridge Street' };

  expect(buildText({ fix: buildFix({ accuracyM: 79.2 }) }, street)).toContain(
    'near Bridge Street, Millford, to within 80 metres.',
  );
});

it('gives rounded coordinates when no place describes the position', () => {
  const fix = buildFix({ lat: 51.45449, lon: -2.58791, accuracyM: 900 });

  expect(buildText({ fix }, null)).toContain(
    'is now at latitude 51.454, longitude -2.588, to within 900 metres.',
  );
});

it('says when there is no position', () => {
  expect(buildText({ fix: null })).toBe(
    'Alex raised an alarm at 21:58. Their phone has not sent a position.',
  );
});

it.each([
  [44, 'north-east'],
  [200, 'south'],
  [350, 'north'],
])('formats a bearing of %i degrees as %s', (bearingDeg, expectedDirection) => {
  expect(buildText({ details: { ...NO_DETAILS, bearingDeg } })).toContain(
    `moving ${expectedDirection}.`,
  );
});
