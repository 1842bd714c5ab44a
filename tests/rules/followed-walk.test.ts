// The real functions grant and end the access that the rules enforce.
import { doc, getDoc, updateDoc } from 'firebase/firestore';

import type { CallableInput } from '@domain/schemas/callables';
import { HOUR_MS } from '@domain/time';

import { createTestServer, type TestUser } from '../functions/support/test-server';
import { buildPosition } from '../support/builders';
import { setUpRulesEnvironment } from './support/rules-environment';

const server = createTestServer();
const rules = setUpRulesEnvironment(server.projectId);
const linkIds: Record<string, string> = {};
let walker: TestUser;
let walkCount = 0;
let revision = 0;

function updateWalk(change: Partial<CallableInput<'updateFollowedWalk'>> = {}) {
  revision += 1;
  return server.callFunction(walker, 'updateFollowedWalk', {
    id: `walk-${walkCount}`,
    revision,
    destination: { label: 'Home', ...buildPosition(100, 200) },
    followerLinkIds: [linkIds.follower],
    expectedArrivalAt: server.clock.now(),
    end: null,
    deviceId: null,
    ...change,
  });
}

const endWalk = (state: 'arrived' | 'ended') =>
  updateWalk({ end: { state, endedAt: server.clock.now() } });
const readAs = (userId: string, path: string) => getDoc(doc(rules.getClient(userId), path));
const readPosition = (userId: string) => readAs(userId, 'liveLocations/walker');
const readSummary = async () =>
  (await readAs('follower', `contactLinks/${linkIds.follower}`)).get('walk');
const DENIED = { code: 'permission-denied' };

beforeAll(async () => {
  walker = await server.createUser({ id: 'walker' });
  for (const name of ['follower', 'other']) {
    const contact = await server.createUser({ id: name });
    const input = { name, email: contact.email, phone: null, shareLocation: false };
    const link = await server.callFunction(walker, 'addContact', { ...input, requestId: name });
    await server.callFunction(contact, 'respondToInvitation', { ...link, isAccepted: true });
    linkIds[name] = link.contactLinkId;
  }
});
beforeEach(() => void (walkCount += 1));
afterEach(() => endWalk('ended'));
afterAll(() => server.close());

it('refuses the position before the walk', async () => {
  await expect(readPosition('follower')).rejects.toMatchObject(DENIED);
});

it('lets no one write their own access', async () => {
  for (const userId of ['follower', 'walker']) {
    const link = doc(rules.getClient(userId), `contactLinks/${linkIds.follower}`);
    await expect(updateDoc(link, { walk: { state: 'active' } })).rejects.toMatchObject(DENIED);
  }
});

describe('once a walk has started', () => {
  beforeEach(() => updateWalk());

  it('lets the follower read the position', async () => {
    await expect(readPosition('follower')).resolves.toBeDefined();
  });

  it('refuses the position to a contact who was not picked', async () => {
    await expect(readPosition('other')).rejects.toMatchObject(DENIED);
  });

  it('refuses the follower’s summary to a contact who was not picked', async () => {
    await expect(readAs('other', `contactLinks/${linkIds.follower}`)).rejects.toMatchObject(DENIED);
  });

  describe.each([
    ['the arrival', () => endWalk('arrived')],
    ['"End walk"', () => endWalk('ended')],
    ['the follower is stopped', () => updateWalk({ followerLinkIds: [] })],
    ['the deadline', () => server.advanceTime(HOUR_MS)],
  ])('after %s', (_description, endAccess) => {
    beforeEach(async () => void (await endAccess()));

    it('refuses the position', async () => {
      await expect(readPosition('follower')).rejects.toMatchObject(DENIED);
    });

    it('shows no coordinates of the destination', async () => {
      expect((await readSummary()).destination).toBeNull();
    });
  });
});
