import {
  ALERT_SUBJECT,
  REPEATED_ALERT_SUBJECT,
  RESOLVED_SUBJECT,
  setUpSosScenario,
} from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const scenario = setUpSosScenario(server);

describe('a new trigger during an active SOS', () => {
  beforeEach(() => scenario.activateSos());

  it('joins that SOS', async () => {
    const status = await scenario.startSos({ sosId: 'sos-2' });

    expect(status).toEqual({ sosId: 'sos-1', state: 'active', lastTriggerId: 'sos-2' });
    expect(await scenario.readEvents()).toHaveLength(1);
  });

  it('alerts everyone again at once when the last alert is a minute old', async () => {
    await server.advanceTime(60_000);

    await scenario.startSos({ sosId: 'sos-2' });

    expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT, REPEATED_ALERT_SUBJECT]);
  });

  it('alerts no one again within a minute of the last alert', async () => {
    await scenario.startSos({ sosId: 'sos-2' });

    await server.advanceTime(59_999);

    expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
  });

  it('sends one alert at the end of the minute for the triggers within it', async () => {
    await scenario.startSos({ sosId: 'sos-2' });
    await scenario.startSos({ sosId: 'sos-3' });

    await scenario.advanceTimeInSteps(3, 60_000);

    expect(scenario.getSubjectsWithoutReminders()).toEqual([ALERT_SUBJECT, REPEATED_ALERT_SUBJECT]);
  });

  it('drops a delayed alert when the SOS is resolved first', async () => {
    await scenario.startSos({ sosId: 'sos-2' });

    await scenario.resolveSos('sos-1', 'sos-2');
    await server.advanceTime(60_000);

    expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT, RESOLVED_SUBJECT]);
  });

  it('does not alert again when its call is repeated', async () => {
    await server.advanceTime(60_000);
    await scenario.startSos({ sosId: 'sos-2' });
    await server.advanceTime(60_000);

    await scenario.activateSos({ sosId: 'sos-2' });

    expect(scenario.getSubjectsWithoutReminders()).toEqual([ALERT_SUBJECT, REPEATED_ALERT_SUBJECT]);
  });

  it('starts no new SOS when its call is repeated after the resolve', async () => {
    await scenario.startSos({ sosId: 'sos-2' });
    await scenario.resolveSos('sos-1', 'sos-2');

    const status = await scenario.activateSos({ sosId: 'sos-2' });

    expect(status).toMatchObject({ sosId: 'sos-1', state: 'resolved' });
  });

  it('refuses a delayed resolve that carries the older lastTriggerId', async () => {
    await scenario.startSos({ sosId: 'sos-2' });

    const status = await scenario.resolveSos('sos-1', 'sos-1');

    expect(status).toEqual({ sosId: 'sos-1', state: 'active', lastTriggerId: 'sos-2' });
  });
});

it('makes one event of two pending presses when either activates', async () => {
  await scenario.startSos();
  await server.advanceTime(1_000);
  await scenario.startSos({ sosId: 'sos-2' });

  await scenario.activateSos({ sosId: 'sos-2' });
  await server.advanceTime(60_000);

  expect(await scenario.readEvents()).toMatchObject([{ id: 'sos-1', lastTriggerId: 'sos-2' }]);
  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
});

it('makes one event of two concurrent presses', async () => {
  await Promise.all([scenario.activateSos(), scenario.activateSos({ sosId: 'sos-2' })]);

  expect(await scenario.readEvents()).toHaveLength(1);
});
