import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';

import { muteLogger } from '../support/mute-logger';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

const runHourlyJob = () => server.functions.deleteExpiredData.run({ scheduleTime: '' });
const getNow = () => new Date(server.clock.now());
const addDocument = (name, fields) => server.firestore.collection(name).add(fields);

const addPlan = (fields = {}) =>
  addDocument('routePlans', {
    userId: 'alex',
    createdAt: getNow(),
    startedAt: getNow(),
    ...fields,
  });

async function runJobAfter(delayMs) {
  server.clock.advance(delayMs);
  await runHourlyJob();
}

async function readDays() {
  return (await server.firestore.collection('dailyCounts').get()).docs.map((day) => day.data());
}

const readTotal = async (metric) =>
  (await readDays()).flatMap((day) => day[metric]).reduce((sum, count) => sum + count, 0);

afterEach(() => jest.restoreAllMocks());

it('counts started walks, and not plans that were only viewed', async () => {
  await Promise.all([addPlan(), addPlan({ userId: 'sam' }), addPlan({ startedAt: null })]);

  await runJobAfter(2 * HOUR_MS);

  expect(await readTotal('walks')).toBe(2);
});

it('counts the plans of a rerouted walk once', async () => {
  await Promise.all([addPlan(), addPlan()]);

  await runJobAfter(2 * HOUR_MS);

  expect(await readTotal('walks')).toBe(1);
});

it('counts a check', async () => {
  await addDocument('securityChecks', { userId: 'alex', startedAt: getNow() });

  await runJobAfter(2 * HOUR_MS);

  expect(await readTotal('checks')).toBe(1);
});

it('counts a real SOS, and neither a practice nor a cancelled countdown', async () => {
  await Promise.all([
    addDocument('sosEvents', { activatedAt: getNow(), practiceContactLinkIds: null }),
    addDocument('sosEvents', { activatedAt: getNow(), practiceContactLinkIds: ['link'] }),
    addDocument('sosEvents', { activatedAt: null, practiceContactLinkIds: null }),
  ]);

  await runJobAfter(2 * HOUR_MS);

  expect(await readTotal('sosAlerts')).toBe(1);
});

it('counts a walk once across repeated and concurrent runs', async () => {
  await addPlan();
  server.clock.advance(2 * HOUR_MS);

  await Promise.all([runHourlyJob(), runHourlyJob()]);
  await runJobAfter(HOUR_MS);

  expect(await readTotal('walks')).toBe(1);
});

it('counts a walk before deleting its plan, after three days of missed runs', async () => {
  await runHourlyJob();
  const plan = await addPlan();

  await runJobAfter(3 * DAY_MS);

  expect([await readTotal('walks'), (await plan.get()).exists]).toEqual([1, false]);
});

it('counts a walk whose start was reported 50 minutes late', async () => {
  const startedAt = getNow();
  await runJobAfter(50 * MINUTE_MS);
  await addPlan({ startedAt });

  await runJobAfter(HOUR_MS);

  expect(await readTotal('walks')).toBe(1);
});

it('keeps a count after the walker’s documents are deleted', async () => {
  const plan = await addPlan();
  await runJobAfter(HOUR_MS + MINUTE_MS);
  await plan.delete();

  await runJobAfter(HOUR_MS);

  expect(await readTotal('walks')).toBe(1);
});

it('stores nothing but the date and the counts', async () => {
  await addPlan();

  await runJobAfter(2 * HOUR_MS);

  expect(Object.keys((await readDays())[0]).sort()).toEqual([
    'checks',
    'date',
    'sosAlerts',
    'walks',
  ]);
});

it('deletes expired data although counting fails', async () => {
  muteLogger();
  await server.firestore.doc('partnership/countCursor').set({ countedUntil: 'invalid' });
  const plan = await addPlan();

  await expect(runJobAfter(2 * DAY_MS)).rejects.toThrow('countActivity failed');

  expect((await plan.get()).exists).toBe(false);
});
