import { COLLECTIONS } from '@domain/schemas/collections';

import { buildRefusal } from '../support/build-refusal';
import {
  ALERT_SUBJECT,
  createGate,
  runOverdueWork,
  setUpSosScenario,
} from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const scenario = setUpSosScenario(server);

describe('recipients', () => {
  it('alerts accepted, invited and declined contacts, and not removed ones', async () => {
    await scenario.addLink('invited', { status: 'invited', contactUserId: null });
    await scenario.addLink('declined', { status: 'declined', contactUserId: null });
    await scenario.addLink('removed', { status: 'removed', contactUserId: null });

    await scenario.activateSos();

    expect(scenario.getRecipients()).toEqual([
      'declined@example.test',
      'invited@example.test',
      'mum@example.test',
    ]);
  });

  it('drops the retry to a contact who has been removed', async () => {
    server.emailChannel.isFailing = true;
    await scenario.activateSos();
    server.emailChannel.isFailing = false;
    await server.callFunction(scenario.walker, 'removeContact', { contactLinkId: 'mum' });

    await server.advanceTime(30_000);

    expect(scenario.getSubjects()).toEqual([]);
    expect(await scenario.readDeliveries()).toMatchObject([
      { state: 'failed', nextAttemptAt: null },
    ]);
  });

  it('alerts the others when the send to one contact fails', async () => {
    await scenario.addLink('sam');
    server.emailChannel.beforeSend = async ({ to }) => {
      if (to === 'mum@example.test') throw new Error('550 mailbox unavailable');
    };

    await scenario.activateSos();

    expect(await scenario.readDeliveries()).toMatchObject([{ state: 'queued' }, { state: 'sent' }]);
  });

  it('starts every send before any has finished', async () => {
    await scenario.addLink('sam');
    await scenario.addLink('zoe');
    const allSendsStarted = createGate();
    server.emailChannel.beforeSend = () => {
      if (server.emailChannel.attemptCount === 3) allSendsStarted.open();
      return allSendsStarted.promise;
    };

    await scenario.activateSos();

    expect((await scenario.readDeliveries()).map(({ state }) => state)).toEqual([
      'sent',
      'sent',
      'sent',
    ]);
  });

  it('sends while the scheduler has not responded', async () => {
    const events: string[] = [];
    const sendStarted = createGate();
    server.emailChannel.beforeSend = async () => {
      events.push('send started');
      sendStarted.open();
    };
    server.taskScheduler.schedule = async () => {
      await sendStarted.promise;
      events.push('task scheduled');
    };

    await scenario.activateSos({ fix: null });

    expect(events).toEqual(['send started', 'task scheduled']);
  });
});

describe('push', () => {
  beforeEach(() => server.createUser({ id: 'mum', pushHandle: 'mum-handle' }));

  it('replaces the e-mail for a contact with a handle', async () => {
    await scenario.activateSos();

    expect(server.pushChannel.sentPushes).toMatchObject([
      { handle: 'mum-handle', payload: { kind: 'sos' } },
    ]);
    expect(await scenario.readDeliveries()).toMatchObject([{ channel: 'push', state: 'sent' }]);
    expect(scenario.getSubjects()).toEqual([]);
  });

  it('is retried after 30 s and no sooner', async () => {
    server.pushChannel.isFailing = true;
    await scenario.activateSos();

    await server.advanceTime(29_999);
    await runOverdueWork(server);
    const earlyAttemptCount = server.pushChannel.attemptCount;
    await server.advanceTime(1);

    expect([earlyAttemptCount, server.pushChannel.attemptCount]).toEqual([1, 2]);
  });

  it('falls back to e-mail immediately after the third retry fails', async () => {
    server.pushChannel.isFailing = true;
    await scenario.activateSos();

    await scenario.advanceTimeInSteps(3, 30_000);
    await server.advanceTime(0);

    expect(server.pushChannel.attemptCount).toBe(4);
    expect(await scenario.readDeliveries()).toMatchObject([
      { channel: 'email', state: 'sent', attempts: 5 },
    ]);
  });

  it('still falls back to e-mail when a new trigger alerts again during the retries', async () => {
    server.pushChannel.isFailing = true;
    await scenario.activateSos();
    await scenario.advanceTimeInSteps(2, 30_000);
    await scenario.startSos({ sosId: 'sos-2' });

    await server.advanceTime(30_000);
    await server.advanceTime(0);

    expect(scenario.getRecipients()).toEqual(['mum@example.test']);
  });

  it('is retried by e-mail when the contact no longer has a handle', async () => {
    server.pushChannel.isFailing = true;
    await scenario.activateSos();
    await server.firestore.collection(COLLECTIONS.users).doc('mum').update({ pushHandle: null });

    await server.advanceTime(30_000);

    expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
  });
});

describe('a failing e-mail', () => {
  beforeEach(async () => {
    server.emailChannel.isFailing = true;
    await scenario.activateSos();
  });

  it('stays queued until the third retry', async () => {
    await scenario.advanceTimeInSteps(2, 30_000);

    expect(await scenario.readDeliveries()).toMatchObject([{ state: 'queued', attempts: 3 }]);
  });

  it('is shown as failed after 3 retries', async () => {
    await scenario.advanceTimeInSteps(3, 30_000);

    expect(await scenario.readDeliveries()).toMatchObject([{ state: 'failed', attempts: 4 }]);
  });

  it('is then retried each minute until it is sent', async () => {
    await scenario.advanceTimeInSteps(3 + 4, 30_000);
    server.emailChannel.isFailing = false;

    await server.advanceTime(60_000);

    expect(await scenario.readDeliveries()).toMatchObject([{ state: 'sent', attempts: 7 }]);
  });

  it('is recovered when the task of its retry is lost', async () => {
    server.taskScheduler.tasks = [];
    server.emailChannel.isFailing = false;
    await server.advanceTime(60_000);

    await runOverdueWork(server);

    expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
  });

  it('is sent once when the task of its retry is duplicated', async () => {
    server.taskScheduler.tasks.push(...server.taskScheduler.tasks);
    server.emailChannel.isFailing = false;

    await server.advanceTime(30_000);

    expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
  });
});

describe('markAlertSeen', () => {
  const request = { contactLinkId: 'mum', sosId: 'sos-1', isOnMyWay: false };

  beforeEach(() => scenario.activateSos());

  it('marks the delivery viewed', async () => {
    await server.callFunction(await server.createUser({ id: 'mum' }), 'markAlertSeen', request);

    expect(await scenario.readDeliveries()).toMatchObject([
      { state: 'viewed', acknowledgedAt: null },
    ]);
  });

  it('records "I\'m on my way" for the walker and for the contact', async () => {
    const mum = await server.createUser({ id: 'mum' });

    await server.callFunction(mum, 'markAlertSeen', { ...request, isOnMyWay: true });

    const acknowledgedAt = server.clock.now();
    expect(await scenario.readDeliveries()).toMatchObject([{ acknowledgedAt }]);
    expect(await scenario.readLink('mum')).toMatchObject({ sos: { acknowledgedAt } });
  });

  it("refuses a caller who is not the link's contact", async () => {
    await expect(
      server.callFunction(scenario.walker, 'markAlertSeen', request),
    ).rejects.toMatchObject(buildRefusal('permission_denied'));
  });

  it('refuses an SOS that did not alert the contact', async () => {
    const mum = await server.createUser({ id: 'mum' });

    await expect(
      server.callFunction(mum, 'markAlertSeen', { ...request, sosId: 'sos-2' }),
    ).rejects.toMatchObject(buildRefusal('not_found'));
  });
});
