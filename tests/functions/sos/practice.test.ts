import { buildFix } from '../../support/builders';
import { ALERT_SUBJECT, setUpSosScenario } from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const scenario = setUpSosScenario(server);

const PRACTICE = { sosId: 'practice-1', practiceContactLinkIds: ['mum'] };
const PRACTICE_SUBJECT = 'Test: Alex is practising an SOS';

it('alerts only the picked contacts', async () => {
  await scenario.addLink('sam');

  await scenario.activateSos(PRACTICE);

  expect(server.emailChannel.sentMessages).toMatchObject([
    { to: 'mum@example.test', subject: PRACTICE_SUBJECT },
  ]);
});

it("ignores a picked link that is another walker's", async () => {
  await scenario.addLink('sam', { ownerId: 'other-walker' });

  await scenario.activateSos({ ...PRACTICE, practiceContactLinkIds: ['sam'] });

  expect(await scenario.readDeliveries()).toEqual([]);
});

it('shares no location', async () => {
  await scenario.setLiveLocation(buildFix());

  await scenario.activateSos(PRACTICE);

  expect(await scenario.readEvents()).toMatchObject([{ lastLat: null }]);
  expect(await scenario.readWatcherIds()).toEqual([]);
});

it('is never joined: a non-practice trigger replaces it and alerts at once', async () => {
  await scenario.activateSos(PRACTICE);

  await scenario.activateSos();

  expect(await scenario.readEvents()).toMatchObject([
    { id: 'practice-1', state: 'resolved' },
    { id: 'sos-1', state: 'active' },
  ]);
  expect(scenario.getSubjects()).toEqual([PRACTICE_SUBJECT, ALERT_SUBJECT]);
});

it("removes its banner from the contact's link when a real countdown replaces it", async () => {
  await scenario.activateSos(PRACTICE);

  await scenario.startSos();

  expect(await scenario.readLink('mum')).toMatchObject({ sos: null });
});

it('drops its pending retry when a real SOS replaces it', async () => {
  server.emailChannel.isFailing = true;
  await scenario.activateSos(PRACTICE);
  server.emailChannel.isFailing = false;
  await scenario.activateSos();

  await server.advanceTime(30_000);

  expect(scenario.getSubjects()).toEqual([ALERT_SUBJECT]);
});

it('does not start during a real SOS', async () => {
  await scenario.activateSos();

  const status = await scenario.activateSos(PRACTICE);

  expect(status.state).toBe('cancelled');
  expect(await scenario.readLink('mum')).toMatchObject({
    sos: { sosId: 'sos-1', state: 'active' },
  });
});

it('is resolved automatically after 15 minutes', async () => {
  await scenario.activateSos(PRACTICE);

  await server.advanceTime(15 * 60_000);

  expect(scenario.getSubjects()).toEqual([PRACTICE_SUBJECT, 'Test: Alex has finished practising']);
});

it('counts as an opened test once the contact has seen it', async () => {
  await scenario.activateSos({ practiceContactLinkIds: ['mum'] });
  const request = { contactLinkId: 'mum', sosId: 'sos-1', isOnMyWay: false };

  await server.callFunction(await server.createUser({ id: 'mum' }), 'markAlertSeen', request);

  expect(await scenario.readLink('mum')).toMatchObject({ testOpenedAt: server.clock.now() });
});
