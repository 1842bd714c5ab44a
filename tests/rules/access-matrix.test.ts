import { randomUUID } from 'node:crypto';

// Who can perform each operation on a walker's documents. The real functions create the links and
// the SOS, so these tests also cover the integration of updateContactAccess with the rules.
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { createInvitationsQuery } from '@/services/contacts/contact-repository';

import { createTestServer, type TestUser } from '../functions/support/test-server';
import { buildProfile, setUpRulesEnvironment } from './support/rules-environment';
import { LIVE_LOCATION, PING, ROUTE_PLAN } from './support/walker-documents';

const server = createTestServer();
const rules = setUpRulesEnvironment(server.projectId);

const CONTACTS = ['invited', 'declined', 'accepted', 'sharing', 'removed'] as const;
const linkIds: Record<string, string> = {};
let owner: TestUser;

function getClients(): Record<string, Firestore> {
  return {
    owner: rules.getClient('owner'),
    stranger: rules.getClient('stranger'),
    signedOut: rules.getClient(null),
    editor: rules.getClient('editor', { role: 'editor' }),
    ...Object.fromEntries(CONTACTS.map((name) => [name, rules.getClient(name)])),
    unverifiedAsInvited: rules.getClient('impostor', {
      email: 'invited@example.test',
      email_verified: false,
    }),
    unverifiedAsSharing: rules.getClient('impostor', {
      email: 'sharing@example.test',
      email_verified: false,
    }),
  };
}

async function listAllowedActors(
  request: (client: Firestore) => Promise<unknown>,
): Promise<string[]> {
  const results = await Promise.all(
    Object.entries(getClients()).map(async ([actor, client]) => {
      try {
        await request(client);
        return [actor];
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
        return [];
      }
    }),
  );
  return results.flat();
}

async function createContact(name: (typeof CONTACTS)[number]) {
  const contact = await server.createUser({ id: name });
  const input = { name, email: contact.email, phone: null, shareLocation: name !== 'accepted' };
  const link = await server.callFunction(owner, 'addContact', {
    ...input,
    requestId: randomUUID(),
  });
  linkIds[name] = link.contactLinkId;
  if (name === 'invited') return;
  await server.callFunction(contact, 'respondToInvitation', {
    ...link,
    isAccepted: name !== 'declined',
  });
  if (name === 'removed') await server.callFunction(owner, 'removeContact', link);
}

beforeAll(async () => {
  owner = await server.createUser({ id: 'owner' });
  await server.createUser({ id: 'editor', role: 'editor' });
  await server.createUser({ id: 'stranger' });
  await server.createUser({ id: 'impostor' });
  for (const name of CONTACTS) await createContact(name);
});
afterAll(() => server.close());

const OWNED = { userId: 'owner' };

/** Each document, a valid value and change for it, and the operations that its owner may perform. */
const DOCUMENTS = [
  ['users/owner', buildProfile('owner'), { displayName: 'Alexis' }, ['get', 'update']],
  ['locationAccess/owner', { watcherIds: [] }, { watcherIds: ['stranger'] }, ['get']],
  ['locationPings/sample', PING, { lat: 60 }, ['get', 'list', 'create']],
  ['routePlans/sample', ROUTE_PLAN, { state: 'active' }, ['get', 'list', 'update']],
  ['sosEvents/sample', OWNED, { state: 'resolved' }, ['get', 'list']],
  ['alertDeliveries/sample', OWNED, { state: 'viewed' }, ['get', 'list']],
  ['securityChecks/sample', OWNED, { state: 'confirmed' }, ['get', 'list']],
  ['followedWalks/sample', OWNED, { state: 'active' }, []],
  ['sosTriggers/sample', OWNED, { sosId: 'other' }, []],
  ['userLocks/sample', OWNED, { updatedAt: null }, []],
  ['linkTokens/sample', OWNED, { sosId: 'other' }, []],
  ['deletionTokens/sample', OWNED, { userId: 'other' }, []],
  ['deletionRequests/sample', OWNED, { dueAt: null }, []],
  ['outgoingMessages/sample', OWNED, { attempts: 0 }, []],
  ['emailOptOuts/sample', OWNED, { userId: 'other' }, []],
  ['rateCounters/sample', OWNED, { count: 0 }, []],
  ['unknownCollection/sample', OWNED, { count: 0 }, []],
] as const;

describe.each([
  { situation: 'outside an SOS', isSosActive: false, watchers: ['sharing'] },
  { situation: 'in an SOS', isSosActive: true, watchers: ['accepted', 'sharing'] },
])('$situation', ({ isSosActive, watchers }) => {
  if (isSosActive) {
    const press = {
      sosId: 'sos-1',
      trigger: 'button',
      elapsedMs: 5_000,
      fix: null,
      practiceContactLinkIds: null,
    } as const;
    beforeAll(() => server.callFunction(owner, 'activateSos', press));
    afterAll(() =>
      server.callFunction(owner, 'resolveSos', { sosId: 'sos-1', lastTriggerId: 'sos-1' }),
    );
  }

  describe.each(DOCUMENTS)('%s', (path, data, change, ownerOperations: readonly string[]) => {
    const [collectionName] = path.split('/');
    const operations = {
      get: (client) => getDoc(doc(client, path)),
      list: (client) =>
        getDocs(query(collection(client, collectionName), where('userId', '==', 'owner'))),
      create: (client) => setDoc(doc(collection(client, collectionName)), data),
      update: (client) => updateDoc(doc(client, path), change),
      delete: (client) => deleteDoc(doc(client, path)),
    };
    // The functions have written the documents that are named after the owner.
    if (path.endsWith('/sample')) beforeAll(() => server.firestore.doc(path).set(data));

    for (const [name, request] of Object.entries(operations)) {
      const expectedActors = ownerOperations.includes(name) ? ['owner'] : [];
      it(`allows ${name} to ${expectedActors[0] ?? 'nobody'}`, async () => {
        expect(await listAllowedActors(request)).toEqual(expectedActors);
      });
    }
  });

  describe('liveLocations/owner', () => {
    const getReference = (client: Firestore) => doc(client, 'liveLocations/owner');
    const writeFields = { deviceId: 'phone', receivedAt: serverTimestamp() };
    beforeEach(() => server.firestore.doc('liveLocations/owner').set(LIVE_LOCATION));

    it(`allows get to owner and ${watchers.join(' and ')}`, async () => {
      expect(await listAllowedActors((client) => getDoc(getReference(client)))).toEqual([
        'owner',
        ...watchers,
      ]);
    });

    it('allows list to nobody', async () => {
      expect(
        await listAllowedActors((client) => getDocs(collection(client, 'liveLocations'))),
      ).toEqual([]);
    });

    it('allows create to owner', async () => {
      await server.firestore.doc('liveLocations/owner').delete();

      expect(
        await listAllowedActors((client) =>
          setDoc(getReference(client), { ...LIVE_LOCATION, ...writeFields }),
        ),
      ).toEqual(['owner']);
    });

    it('allows update to owner', async () => {
      expect(
        await listAllowedActors((client) =>
          updateDoc(getReference(client), { lat: 60, ...writeFields }),
        ),
      ).toEqual(['owner']);
    });

    it('allows delete to owner', async () => {
      expect(await listAllowedActors((client) => deleteDoc(getReference(client)))).toEqual([
        'owner',
      ]);
    });
  });

  describe('emergencyProfiles/owner', () => {
    const profile = {
      fullName: 'Alex Reed',
      birthYear: null,
      description: null,
      medicalNote: null,
    };
    const getReference = (client: Firestore) => doc(client, 'emergencyProfiles/owner');
    beforeEach(() => server.firestore.doc('emergencyProfiles/owner').set(profile));

    it.each([
      ['get', (client) => getDoc(getReference(client)), ['owner']],
      ['list', (client) => getDocs(collection(client, 'emergencyProfiles')), []],
      ['set', (client) => setDoc(getReference(client), profile), ['owner']],
      ['delete', (client) => deleteDoc(getReference(client)), ['owner']],
    ])('allows %s only to the expected actors', async (_name, request, expectedActors) => {
      expect(await listAllowedActors(request)).toEqual(expectedActors);
    });
  });

  describe.each([
    ['invited', ['owner', 'invited']],
    ['declined', ['owner']],
    ['accepted', ['owner', 'accepted']],
    ['sharing', ['owner', 'sharing']],
    ['removed', ['owner']],
  ])('the link of the %s contact', (name, readers) => {
    const getReference = (client: Firestore) => doc(client, 'contactLinks', linkIds[name]);

    it(`allows get to ${readers.join(' and ')}`, async () => {
      expect(await listAllowedActors((client) => getDoc(getReference(client)))).toEqual(readers);
    });

    it('allows update to nobody', async () => {
      const change = { status: 'accepted', shareLocation: true };

      expect(await listAllowedActors((client) => updateDoc(getReference(client), change))).toEqual(
        [],
      );
    });

    it('allows delete to nobody', async () => {
      expect(await listAllowedActors((client) => deleteDoc(getReference(client)))).toEqual([]);
    });
  });

  describe('contactLinks', () => {
    it.each([
      [{}, []],
      [{ ownerId: 'owner' }, ['owner']],
      [{ contactUserId: 'sharing' }, ['sharing']],
      [{ contactUserId: null }, []],
      [{ email: 'invited@example.test', status: 'invited' }, ['invited']],
      [{ email: 'sharing@example.test' }, []],
    ])('allows a list filtered by %j to %j', async (filter, readers) => {
      const constraints = Object.entries(filter).map(([field, value]) => where(field, '==', value));

      expect(
        await listAllowedActors((client) =>
          getDocs(query(collection(client, 'contactLinks'), ...constraints)),
        ),
      ).toEqual(readers);
    });

    it('allows create to nobody', async () => {
      const link = { ownerId: 'owner', contactUserId: 'stranger', status: 'accepted' };

      expect(
        await listAllowedActors((client) => setDoc(doc(collection(client, 'contactLinks')), link)),
      ).toEqual([]);
    });
  });
});

describe('an invitation that was accepted on the web page', () => {
  beforeAll(() =>
    server.firestore.doc('contactLinks/web').set({
      ownerId: 'jo',
      email: 'invited@example.test',
      status: 'accepted',
      contactUserId: null,
    }),
  );

  it("is listed by the app's query for its verified address only", async () => {
    expect(
      await listAllowedActors((client) =>
        getDocs(createInvitationsQuery(client, 'invited@example.test')),
      ),
    ).toEqual(['invited']);
  });
});

it('matches an invitation to a verified address in any letter case', async () => {
  const client = rules.getClient('invited', { email: 'Invited@Example.test' });

  expect((await getDoc(doc(client, 'contactLinks', linkIds.invited))).exists()).toBe(true);
});
