import { START_TIME } from '../../support/builders';
import { buildRefusal } from '../support/build-refusal';
import { buildCheckRequest, setUpSosScenario } from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const scenario = setUpSosScenario(server);

describe('startCheck', () => {
  it('stores the due time of a duration', async () => {
    await scenario.startCheck({ deadline: { durationMin: 30 }, note: 'Walking home' });

    expect(await scenario.readChecks()).toMatchObject([
      {
        state: 'running',
        durationMin: 30,
        dueAt: Date.UTC(2027, 0, 15, 20, 30),
        note: 'Walking home',
      },
    ]);
  });

  it('stores a clock time', async () => {
    const check = await scenario.startCheck({ deadline: { dueAt: Date.UTC(2027, 0, 15, 23, 45) } });

    expect(check).toMatchObject({ durationMin: 225, dueAt: Date.UTC(2027, 0, 15, 23, 45) });
  });

  it.each([
    ['4 minutes', { durationMin: 4 }, 'check_duration_out_of_range'],
    ['241 minutes', { durationMin: 241 }, 'check_duration_out_of_range'],
    ['a past time', { dueAt: START_TIME - 1 }, 'check_time_in_past'],
  ])('refuses %s', async (_description, deadline, reason) => {
    await expect(scenario.startCheck({ deadline })).rejects.toMatchObject({
      message: expect.stringContaining('5 to 240 minutes'),
      details: { reason },
    });
    expect(await scenario.readChecks()).toEqual([]);
  });

  it('creates one check from two concurrent starts', async () => {
    const [first, second] = await Promise.all([
      scenario.startCheck({ checkId: 'check-1' }),
      scenario.startCheck({ checkId: 'check-2' }),
    ]);

    expect(await scenario.readChecks()).toHaveLength(1);
    expect(second.id).toBe(first.id);
  });

  it('never replaces a running check', async () => {
    await scenario.startCheck();

    const check = await scenario.startCheck({
      checkId: 'check-2',
      deadline: { durationMin: 60 },
      isArrivalCheck: true,
    });

    expect(check).toMatchObject({ id: 'check-1', durationMin: 5 });
  });

  it('does not move the due time when the request is repeated', async () => {
    await scenario.startCheck();
    await server.advanceTime(60_000);

    expect((await scenario.startCheck()).dueAt).toBe(Date.UTC(2027, 0, 15, 20, 5));
  });

  it('starts nothing when it arrives after its cancel', async () => {
    await scenario.cancelCheck();

    expect((await scenario.startCheck()).state).toBe('cancelled');
  });

  it('gives no contact access to the location', async () => {
    await scenario.startCheck();

    expect(await scenario.readLink('mum')).toMatchObject({ canWatch: false });
    expect(await scenario.readWatcherIds()).toBeUndefined();
  });
});

describe('extendCheck', () => {
  it('adds 15 minutes once when the request is repeated', async () => {
    await scenario.startCheck();

    await scenario.extendCheck('extension-1');
    const check = await scenario.extendCheck('extension-1');

    expect(check).toMatchObject({ durationMin: 20, dueAt: Date.UTC(2027, 0, 15, 20, 20) });
  });

  it('adds only what remains of 240 minutes', async () => {
    await scenario.startCheck({ deadline: { durationMin: 230 } });

    expect(await scenario.extendCheck()).toMatchObject({
      durationMin: 240,
      dueAt: Date.UTC(2027, 0, 16),
    });
  });

  it('refuses at 240 minutes', async () => {
    await scenario.startCheck({ deadline: { durationMin: 240 } });

    await expect(scenario.extendCheck()).rejects.toMatchObject(buildRefusal('check_at_maximum'));
  });

  it('refuses an unknown check', async () => {
    await expect(scenario.extendCheck()).rejects.toMatchObject(buildRefusal('not_found'));
  });

  it('does not restart a confirmed check', async () => {
    await scenario.startCheck();
    await scenario.confirmCheck();

    expect(await scenario.extendCheck()).toMatchObject({ state: 'confirmed', durationMin: 5 });
  });
});

it.each(['startCheck', 'confirmCheck', 'cancelCheck', 'extendCheck'] as const)(
  "%s refuses another user's check",
  async (name) => {
    await scenario.startCheck();
    const request = { ...buildCheckRequest(), extensionId: 'extension-1' };

    await expect(
      server.callFunction(await server.createUser(), name, request),
    ).rejects.toMatchObject(buildRefusal('permission_denied'));
    expect(await scenario.readChecks()).toMatchObject([{ state: 'running', durationMin: 5 }]);
  },
);

it("getServerTime responds with the server's clock", async () => {
  expect(await server.callFunction(scenario.walker, 'getServerTime', {})).toEqual({
    serverTime: START_TIME,
  });
});
