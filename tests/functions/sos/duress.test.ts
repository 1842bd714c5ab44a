import { MINUTE_MS } from '@domain/time';

import { buildFix } from '../../support/builders';
import {
  ALERT_SUBJECT,
  createGate,
  RESOLVED_SUBJECT,
  setUpSosScenario,
} from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const scenario = setUpSosScenario(server);

const DURESS_SUBJECT = 'SOS: Alex may be under threat. Call 112, not Alex';
const ENDING = { sosId: 'sos-1', triggerIds: ['sos-1'] };

function reportDuress(ending = null) {
  const request = { duressId: 'duress-1', ending, fix: buildFix() };
  return server.callFunction(scenario.walker, 'reportDuress', request);
}

describe('in place of "I’m safe"', () => {
  beforeEach(() => scenario.activateSos());

  it('keeps the SOS active and conceals it', async () => {
    expect(await reportDuress(ENDING)).toEqual({
      sosId: 'sos-1',
      state: 'active',
      lastTriggerId: 'duress-1',
      isConcealed: true,
    });
  });

  it('keeps the contact’s summary and access, marked as duress', async () => {
    await reportDuress(ENDING);

    expect((await scenario.readLink('mum')).sos).toMatchObject({ state: 'active', isDuress: true });
    expect(await scenario.readWatcherIds()).toEqual(['mum']);
  });

  it('warns contacts at once, within a minute of the first alert', async () => {
    await reportDuress(ENDING);

    expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT, DURESS_SUBJECT]);
  });

  it('replaces the instruction to call the walker with a warning', async () => {
    await reportDuress(ENDING);

    const { text } = server.emailChannel.sentMessages[1];
    expect(text).toContain('Don’t call or text Alex.');
    expect(text).not.toContain('Call Alex');
  });

  it('warns once when the call is repeated', async () => {
    await reportDuress(ENDING);
    await reportDuress(ENDING);

    expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT, DURESS_SUBJECT]);
  });

  it('refuses a resolve that was sent before it', async () => {
    await reportDuress(ENDING);

    expect(await scenario.resolveSos()).toMatchObject({ state: 'active' });
  });

  it('does not conceal a trigger that the phone had not seen', async () => {
    await scenario.activateSos({ sosId: 'sos-2' });

    expect(await reportDuress(ENDING)).toEqual({
      sosId: 'sos-1',
      state: 'active',
      lastTriggerId: 'duress-1',
    });
  });

  it('is resolved by a resolve that names it', async () => {
    await reportDuress(ENDING);

    await scenario.resolveSos('sos-1', 'duress-1');

    expect(scenario.getSubjects().at(-1)).toBe(RESOLVED_SUBJECT);
    expect((await scenario.readLink('mum')).sos).toMatchObject({
      isDuress: false,
      isConcealed: false,
    });
  });

  it('starts nothing when it is repeated after the resolve', async () => {
    await reportDuress(ENDING);
    await scenario.resolveSos('sos-1', 'duress-1');

    expect(await reportDuress(ENDING)).toMatchObject({ state: 'resolved' });
  });

  it('starts a new SOS when the one that it names has ended', async () => {
    await scenario.resolveSos();

    expect(await reportDuress(ENDING)).toMatchObject({
      sosId: 'duress-1',
      state: 'active',
      isConcealed: true,
    });
  });
});

it('starts a concealed SOS when none is open', async () => {
  expect(await reportDuress()).toMatchObject({ state: 'active', isConcealed: true });
  expect(scenario.getSubjects()).toEqual([DURESS_SUBJECT]);
});

it('stays concealed when the press that it ends arrives after it', async () => {
  await reportDuress(ENDING);

  expect(await scenario.activateSos()).toMatchObject({ sosId: 'sos-1', isConcealed: true });
});

it('warns a contact whose first alert was being sent when it arrived', async () => {
  const [sendStarted, sendAllowed] = [createGate(), createGate()];
  const send = server.emailChannel.send.bind(server.emailChannel);
  jest.spyOn(server.emailChannel, 'send').mockImplementationOnce(async (message) => {
    sendStarted.open();
    await sendAllowed.promise;
    return send(message);
  });
  const activation = scenario.activateSos();
  await sendStarted.promise;

  await reportDuress(ENDING);
  sendAllowed.open();
  await activation;
  await server.advanceTime(1_000);

  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT, DURESS_SUBJECT]);
});

describe('a trigger during a concealed SOS', () => {
  beforeEach(() => reportDuress());

  it('counts down and can be cancelled, which leaves the concealed SOS active', async () => {
    expect(await scenario.startSos()).toMatchObject({ sosId: 'sos-1', state: 'pending' });
    expect(await scenario.cancelSos()).toMatchObject({ state: 'cancelled' });
    expect((await scenario.readLink('mum')).sos).toMatchObject({ state: 'active', isDuress: true });
  });

  it('becomes a shown SOS that repeats the warning, with no "resolved" message', async () => {
    expect(await scenario.activateSos()).toEqual({
      sosId: 'sos-1',
      state: 'active',
      lastTriggerId: 'sos-1',
    });
    expect(scenario.getSubjects()).toEqual([DURESS_SUBJECT, DURESS_SUBJECT]);
    expect((await scenario.readEvents()).filter(({ state }) => state === 'active')).toHaveLength(1);
  });

  it('is shown when it is an expired check', async () => {
    await scenario.startCheck();

    await server.advanceTime(5 * MINUTE_MS);

    expect((await scenario.readLink('mum')).sos).toMatchObject({
      trigger: 'check',
      isDuress: true,
      isConcealed: false,
    });
  });
});
