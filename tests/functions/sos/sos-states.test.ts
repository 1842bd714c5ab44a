import { buildFix, START_TIME } from '../../support/builders';
import { buildRefusal } from '../support/build-refusal';
import {
  ALERT_SUBJECT,
  buildPress,
  runOverdueWork,
  setUpSosScenario,
} from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const scenario = setUpSosScenario(server);

describe('the countdown', () => {
  it('alerts no one while the SOS is pending', async () => {
    const status = await scenario.startSos();
    await server.advanceTime(9_999);

    expect(status).toEqual({ sosId: 'sos-1', state: 'pending', lastTriggerId: 'sos-1' });
    expect(await scenario.readDeliveries()).toEqual([]);
  });

  it('alerts contacts at 10 s when the app is closed during the countdown', async () => {
    await scenario.startSos({ elapsedMs: 2_000 });

    await server.advanceTime(8_000);

    expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
  });

  it('recovers the activation when its task could not be scheduled', async () => {
    server.taskScheduler.isFailing = true;
    await scenario.startSos();
    await server.advanceTime(60_000);

    await runOverdueWork(server);

    expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
  });

  it('is active at once when the start arrives with elapsedMs past 5 s', async () => {
    const status = await scenario.startSos({ elapsedMs: 5_001 });

    expect(status.state).toBe('active');
    expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
  });

  it('activates when the start was lost', async () => {
    await scenario.activateSos({ trigger: 'voice', elapsedMs: 5_000 });

    expect(await scenario.readEvents()).toMatchObject([
      { state: 'active', trigger: 'voice', startedAt: START_TIME - 5_000 },
    ]);
  });

  it('activates when elapsedMs is larger than any real duration', async () => {
    expect((await scenario.startSos({ elapsedMs: 1e20 })).state).toBe('active');
  });

  it('activates with no contacts', async () => {
    const otherWalker = await server.createUser();

    const status = await server.callFunction(otherWalker, 'activateSos', buildPress());

    expect(status.state).toBe('active');
  });

  it('alerts once when calls are repeated and the 10 s task also runs', async () => {
    await scenario.startSos();
    await scenario.activateSos();

    await scenario.activateSos();
    await scenario.startSos();
    await scenario.advanceTimeInSteps(2, 60_000);

    expect(scenario.getSubjectsWithoutReminders()).toEqual([ALERT_SUBJECT]);
  });

  it('alerts once when two activations are concurrent', async () => {
    await Promise.all([scenario.activateSos(), scenario.activateSos()]);

    expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
  });
});

describe('cancelSos', () => {
  it('makes no delivery for an SOS cancelled in the countdown', async () => {
    await scenario.startSos();

    const status = await scenario.cancelSos();
    await server.advanceTime(10_000);

    expect(status.state).toBe('cancelled');
    expect(await scenario.readDeliveries()).toEqual([]);
  });

  it('keeps no position of a cancelled SOS', async () => {
    await scenario.startSos({ fix: buildFix() });

    await scenario.cancelSos();

    expect(await scenario.readEvents()).toMatchObject([{ lastLat: null, lastLon: null }]);
  });

  it('records a cancel that is the only call, as after a press and cancel while offline', async () => {
    await scenario.cancelSos();

    expect(await scenario.readEvents()).toMatchObject([{ id: 'sos-1', state: 'cancelled' }]);
  });

  it('alerts no one when the start arrives after its cancel', async () => {
    await scenario.cancelSos();

    const status = await scenario.startSos({ elapsedMs: 20_000 });

    expect(status.state).toBe('cancelled');
    expect(scenario.getSubjects()).toEqual([]);
  });

  it('leaves the SOS active when the cancel arrives after activation', async () => {
    await scenario.activateSos();

    expect((await scenario.cancelSos()).state).toBe('active');
  });

  it('does not cancel a newer press when an older cancel arrives late', async () => {
    await scenario.startSos();
    await scenario.startSos({ sosId: 'sos-2' });

    await scenario.cancelSos('sos-1');
    await server.advanceTime(10_000);

    expect(await scenario.readEvents()).toMatchObject([
      { id: 'sos-1', state: 'cancelled' },
      { id: 'sos-2', state: 'active' },
    ]);
  });
});

describe('resolveSos', () => {
  it('alerts no one when the start arrives after its resolve', async () => {
    await scenario.resolveSos();

    const status = await scenario.activateSos();

    expect(status.state).toBe('resolved');
    expect(scenario.getSubjects()).toEqual([]);
  });

  it('lets accepted contacts watch only while the SOS is active', async () => {
    await scenario.activateSos();
    const activeWatcherIds = await scenario.readWatcherIds();

    await scenario.resolveSos();

    expect(activeWatcherIds).toEqual(['mum']);
    expect(await scenario.readWatcherIds()).toEqual([]);
  });
});

describe("another user's id", () => {
  it.each([
    ['startSos', 'sos-1'],
    ['activateSos', 'sos-1'],
    ['cancelSos', 'sos-1'],
    ['resolveSos', 'sos-1'],
    ['resolveSos', 'joined-press'],
  ] as const)('is refused by %s (%s)', async (name, sosId) => {
    await scenario.activateSos();
    await scenario.startSos({ sosId: 'joined-press' });
    const stranger = await server.createUser();
    const request = { ...buildPress({ sosId }), lastTriggerId: 'joined-press' };

    await expect(server.callFunction(stranger, name, request)).rejects.toMatchObject(
      buildRefusal('permission_denied'),
    );
    expect(await scenario.readEvents()).toMatchObject([{ userId: 'walker', state: 'active' }]);
  });
});
