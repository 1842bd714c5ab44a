import { buildFix, START_TIME } from '../../support/builders';
import {
  ALERT_SUBJECT,
  REPEATED_ALERT_SUBJECT,
  runOverdueWork,
  setUpSosScenario,
} from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const scenario = setUpSosScenario(server);

const CHECK_DURATION_MS = 5 * 60_000;

beforeEach(() => scenario.startCheck({ note: 'Walking home by the canal' }));

it('creates an active SOS with the last known location and the note', async () => {
  await scenario.setLiveLocation(buildFix({ lat: 51.2 }));

  await server.advanceTime(CHECK_DURATION_MS);

  const [check] = await scenario.readChecks();
  expect(check?.state).toBe('expired');
  expect(await scenario.readEvents()).toMatchObject([
    {
      id: check?.sosId,
      state: 'active',
      trigger: 'check',
      lastLat: 51.2,
      lastFixAt: START_TIME,
      note: 'Walking home by the canal',
    },
  ]);
});

it("alerts contacts with the note and the position's age", async () => {
  await scenario.setLiveLocation(buildFix());

  await server.advanceTime(CHECK_DURATION_MS);

  const [message] = server.emailChannel.sentMessages;
  expect(message?.text).toContain('Walking home by the canal');
  expect(message?.text).toContain('5 minutes old');
});

it('tells contacts the battery level and the time of the phone’s last ping', async () => {
  await scenario.setLiveLocation(buildFix());
  await server.firestore.doc(`liveLocations/${scenario.walker.id}`).update({ batteryLevel: 0.04 });

  await server.advanceTime(CHECK_DURATION_MS);

  const [message] = server.emailChannel.sentMessages;
  expect(message?.text).toContain('Phone last heard from at 22:00 (5 minutes ago)');
  expect(message?.text).toContain('Its battery was at 4%.');
});

it.each([
  ['confirmCheck', 'confirmed'],
  ['cancelCheck', 'cancelled'],
] as const)('starts no SOS after %s in the last millisecond', async (name, state) => {
  await server.advanceTime(CHECK_DURATION_MS - 1);

  await scenario[name]();
  await server.advanceTime(1);

  expect(await scenario.readChecks()).toMatchObject([{ state }]);
  expect(await scenario.readEvents()).toEqual([]);
});

it('ends in exactly one outcome when confirm and expiry race', async () => {
  await server.advanceTime(CHECK_DURATION_MS - 1);
  // The confirm reads the clock first, just before the due time, and then races the task.
  const readClock = jest.spyOn(server.clock, 'now');
  let expiry: Promise<void> | undefined;
  readClock.mockImplementationOnce(() => {
    expiry = server.advanceTime(1);
    return START_TIME + CHECK_DURATION_MS - 1;
  });

  const response = await scenario.confirmCheck();
  await expiry;

  const [check] = await scenario.readChecks();
  const outcome = [response.state, check?.state, scenario.getSubjects()];
  expect([
    ['confirmed', 'confirmed', []],
    ['expired', 'expired', [ALERT_SUBJECT]],
  ]).toContainEqual(outcome);
});

it('does nothing at the old due time after an extend', async () => {
  await scenario.extendCheck();

  await server.advanceTime(CHECK_DURATION_MS);

  expect(await scenario.readChecks()).toMatchObject([{ state: 'running' }]);
});

it('expires at the extended due time', async () => {
  await scenario.extendCheck();

  await scenario.advanceTimeInSteps(4, CHECK_DURATION_MS);

  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
});

it('recovers a lost task', async () => {
  server.taskScheduler.tasks = [];
  await server.advanceTime(CHECK_DURATION_MS);

  await runOverdueWork(server);

  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
});

it('creates one SOS from duplicate tasks', async () => {
  server.taskScheduler.tasks.push(...server.taskScheduler.tasks);

  await server.advanceTime(CHECK_DURATION_MS);

  expect(await scenario.readEvents()).toMatchObject([{ alertRound: 1 }]);
  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
});

it('joins an active SOS and alerts again', async () => {
  await scenario.activateSos();

  await server.advanceTime(CHECK_DURATION_MS);
  // A reminder is due at the same time. If it was in flight, the new round follows as a task.
  await server.advanceTime(0);

  expect(await scenario.readEvents()).toMatchObject([
    { id: 'sos-1', lastTriggerId: 'check-1', note: 'Walking home by the canal' },
  ]);
  expect(scenario.getSubjectsWithoutReminders()).toEqual([ALERT_SUBJECT, REPEATED_ALERT_SUBJECT]);
});

it('sends the new round when the check expires while a reminder is being sent', async () => {
  await scenario.activateSos();
  server.clock.advance(CHECK_DURATION_MS);
  server.emailChannel.beforeSend = async () => {
    server.emailChannel.beforeSend = async () => {};
    await server.functions.processDueWork.run({ data: { kind: 'check', id: 'check-1' } });
  };

  await server.functions.processDueWork.run({ data: { kind: 'sos', id: 'sos-1' } });
  await server.advanceTime(0);

  expect(scenario.getSubjectsWithoutReminders()).toEqual([ALERT_SUBJECT, REPEATED_ALERT_SUBJECT]);
});

it('makes an SOS in its countdown active at once', async () => {
  await server.advanceTime(CHECK_DURATION_MS - 1_000);
  await scenario.startSos();

  await server.advanceTime(1_000);

  expect(await scenario.readEvents()).toMatchObject([{ id: 'sos-1', state: 'active' }]);
  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
});

it('starts a real SOS during a practice', async () => {
  await scenario.activateSos({ practiceContactLinkIds: ['mum'] });

  await server.advanceTime(CHECK_DURATION_MS);

  expect(await scenario.readLink('mum')).toMatchObject({
    sos: { state: 'active', trigger: 'check', isPractice: false },
  });
});

it('responds to "I\'m OK" after expiry with the SOS to open', async () => {
  await server.advanceTime(CHECK_DURATION_MS);

  const check = await scenario.confirmCheck();

  expect(check.state).toBe('expired');
  expect(await scenario.readEvents()).toMatchObject([{ id: check.sosId, state: 'active' }]);
});

it('expires on a late command when its task has not run', async () => {
  server.clock.advance(CHECK_DURATION_MS + 1);

  const check = await scenario.extendCheck();

  expect(check.state).toBe('expired');
  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
});
