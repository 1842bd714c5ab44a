import { FieldValue } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';

import { readLiveFix } from '../../../functions/common/live-location';
import { buildFix, START_TIME } from '../../support/builders';
import { setUpSosScenario } from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const scenario = setUpSosScenario(server);

const FIRST_REMINDER_AT = START_TIME + 120_000;
const olderFix = buildFix({ lat: 51.1, recordedAt: START_TIME - 60_000 });
const newerFix = buildFix({ lat: 51.2, recordedAt: START_TIME - 1_000 });

it.each([
  ['the press', newerFix, olderFix],
  ['the live location', olderFix, newerFix],
])('takes the position from %s when that is newer', async (_source, fix, liveFix) => {
  await scenario.setLiveLocation(liveFix);

  await scenario.activateSos({ fix });

  expect(await scenario.readEvents()).toMatchObject([
    { lastLat: 51.2, lastFixAt: START_TIME - 1_000 },
  ]);
});

it('uses a position from the countdown when the server activates', async () => {
  await scenario.startSos({ fix: olderFix });
  await scenario.setLiveLocation(newerFix);

  await server.advanceTime(10_000);

  expect(await scenario.readEvents()).toMatchObject([{ state: 'active', lastLat: 51.2 }]);
});

it.each([
  ['no fix', null],
  ['an invalid fix', buildFix({ lat: 200 })],
])('sends "Location unavailable" with %s', async (_description, fix) => {
  await scenario.activateSos({ fix });

  expect(server.emailChannel.sentMessages[0]?.text).toContain('Location unavailable');
});

it('alerts when the live location document is invalid', async () => {
  await server.firestore.collection(COLLECTIONS.liveLocations).doc('walker').set({ lat: 'north' });

  expect((await scenario.activateSos()).state).toBe('active');
});

it('takes the first live location within 10 s when it had no position', async () => {
  await scenario.activateSos({ fix: null });
  await server.advanceTime(10_000);
  await scenario.setLiveLocation(newerFix);

  await server.advanceTime(10_000);

  expect(await scenario.readEvents()).toMatchObject([{ lastLat: 51.2 }]);
  expect(server.taskScheduler.tasks).toMatchObject([{ dueAt: FIRST_REMINDER_AT }]);
});

it('takes the first recent live location when the position in its alert was stale', async () => {
  await scenario.activateSos({ fix: buildFix({ lat: 51.1, recordedAt: START_TIME - 3_600_000 }) });
  await scenario.setLiveLocation(newerFix);

  await server.advanceTime(10_000);

  expect(await scenario.readEvents()).toMatchObject([{ lastLat: 51.2 }]);
  expect(server.taskScheduler.tasks).toMatchObject([{ dueAt: FIRST_REMINDER_AT }]);
});

it('takes the fix of a repeated activation when it had no position', async () => {
  await scenario.activateSos({ fix: null });

  await scenario.activateSos({ fix: newerFix });

  expect(await scenario.readEvents()).toMatchObject([{ lastLat: 51.2 }]);
});

it('dates a fix from a phone whose clock is ahead at the time of its arrival', async () => {
  await scenario.activateSos({ fix: buildFix({ recordedAt: START_TIME + 3_600_000 }) });

  expect(await scenario.readEvents()).toMatchObject([{ lastFixAt: START_TIME }]);
});

it('dates a live location from a phone whose clock is ahead at the time of its write', async () => {
  await scenario.setLiveLocation(buildFix({ recordedAt: START_TIME + 3_600_000 }));

  const fix = await readLiveFix(server.dependencies, 'walker');

  expect(fix?.recordedAt).toBeLessThanOrEqual(START_TIME);
});

describe("an accepted contact's link", () => {
  it('stores the position of the alert, for when no ping arrives', async () => {
    await scenario.activateSos({ fix: newerFix });

    expect((await scenario.readLink('mum'))?.sos?.fix).toEqual(newerFix);
  });

  it('takes the fix of a repeated activation', async () => {
    await scenario.activateSos({ fix: null });

    await scenario.activateSos({ fix: newerFix });

    expect((await scenario.readLink('mum'))?.sos?.fix).toEqual(newerFix);
  });

  it('has its position cleared when the SOS is resolved', async () => {
    await scenario.activateSos({ fix: newerFix });

    await scenario.resolveSos();

    expect((await scenario.readLink('mum'))?.sos?.fix).toBeNull();
  });

  it('opens when it was stored without that field', async () => {
    await scenario.activateSos();

    await server.firestore.doc('contactLinks/mum').update({ 'sos.fix': FieldValue.delete() });

    expect((await scenario.readLink('mum'))?.sos).toMatchObject({ state: 'active', fix: null });
  });
});
