import { DAY_MS, MINUTE_MS } from '@domain/time';

import { buildPosition, START_TIME } from '../../support/builders';
import { buildRefusal } from '../support/build-refusal';
import { ALERT_SUBJECT, setUpSosScenario } from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const sos = setUpSosScenario(server);

/** Activates and resolves `count` events, and clears their e-mails. */
async function runEvents(count: number, press = {}) {
  for (let index = 0; index < count; index += 1) {
    await sos.activateSos({ ...press, sosId: `earlier-${index}` });
    await sos.resolveSos(`earlier-${index}`);
  }
  server.emailChannel.sentMessages.length = 0;
}

describe('practices', () => {
  const practice = { practiceContactLinkIds: ['mum'] };

  it('refuses the sixth of a day, and stores no event for it', async () => {
    await runEvents(5, practice);

    await expect(sos.startSos(practice)).rejects.toMatchObject(
      buildRefusal('practice_limit_reached'),
    );
    expect(await sos.readEvents()).toHaveLength(5);
  });

  it('allows one again on the next day', async () => {
    await runEvents(5, practice);
    server.clock.advance(DAY_MS);

    expect(await sos.activateSos(practice)).toMatchObject({ state: 'active' });
  });

  it('does not count one that was cancelled', async () => {
    await runEvents(4, practice);
    await sos.startSos({ ...practice, sosId: 'cancelled' });
    await sos.cancelSos('cancelled');

    expect(await sos.activateSos(practice)).toMatchObject({ state: 'active' });
  });

  it('accepts a repeated call for the fifth', async () => {
    await runEvents(4, practice);
    await sos.activateSos(practice);

    expect(await sos.activateSos(practice)).toMatchObject({ state: 'active' });
  });

  it('does not limit a real SOS', async () => {
    await runEvents(5, practice);

    await sos.activateSos();

    expect(sos.getSubjects()).toEqual([ALERT_SUBJECT]);
  });

  it('skips a declined contact', async () => {
    await sos.addLink('declined', { status: 'declined', contactUserId: null });

    await sos.activateSos({ practiceContactLinkIds: ['mum', 'declined'] });

    expect(sos.getRecipients()).toEqual(['mum@example.test']);
  });
});

it('e-mails the fifth real SOS of a day at once', async () => {
  await runEvents(4);

  await sos.activateSos();

  expect(sos.getSubjects()).toEqual([ALERT_SUBJECT]);
});

describe('the sixth real SOS of a day', () => {
  beforeEach(async () => {
    await runEvents(5);
    await sos.activateSos();
  });

  it('activates, and alerts contacts in the app at once', async () => {
    expect(await sos.readLink('mum')).toMatchObject({ sos: { sosId: 'sos-1', state: 'active' } });
  });

  it('tells the walker when its e-mails go', async () => {
    expect(sos.getSubjects()).toEqual([]);
    expect((await sos.readDeliveries()).find(({ sosId }) => sosId === 'sos-1')).toMatchObject({
      state: 'queued',
      isSpaced: true,
      nextAttemptAt: START_TIME + 5 * MINUTE_MS,
    });
  });

  it('is e-mailed once, with no reminders', async () => {
    await sos.advanceTimeInSteps(25, MINUTE_MS);

    expect(sos.getSubjects()).toEqual([ALERT_SUBJECT]);
  });

  it('causes no e-mail when it is seen in the app and resolved before its time', async () => {
    const request = { contactLinkId: 'mum', sosId: 'sos-1', isOnMyWay: false };
    await server.callFunction(await server.createUser({ id: 'mum' }), 'markAlertSeen', request);

    await sos.resolveSos();
    await sos.advanceTimeInSteps(6, MINUTE_MS);

    expect(sos.getSubjects()).toEqual([]);
  });
});

it('refuses the 1,001st route plan of a day', async () => {
  const request = {
    origin: buildPosition(),
    destination: { ...buildPosition(200, 0), label: 'Home' },
  };
  await server.callFunction(sos.walker, 'planRoute', request);
  const [counter] = (await server.firestore.collection('rateCounters').get()).docs;
  await counter.ref.update({ count: 1_000 });

  await expect(server.callFunction(sos.walker, 'planRoute', request)).rejects.toMatchObject(
    buildRefusal('route_limit_reached'),
  );
});
