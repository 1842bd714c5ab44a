import { randomUUID } from 'node:crypto';

import { COLLECTIONS } from '@domain/schemas/collections';

import { buildFix } from '../../support/builders';
import { buildRefusal } from '../support/build-refusal';
import { muteLogger } from '../support/mute-logger';
import { buildCheckRequest } from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const PARTNERSHIP_COLLECTIONS = [
  'safetyFeatures',
  'featureSnapshots',
  'featureChunks',
  'featureImports',
  'areaBoundaries',
  'streetClosures',
  'walkerReports',
  'partnership',
  'editorChanges',
  'dailyCounts',
];

function deleteAccount(user, signInAgeS = 0) {
  const token = { ...user.token, auth_time: Date.now() / 1000 - signInAgeS };
  return server.callFunction({ id: user.id, token }, 'deleteAccount', {});
}

const readDocument = async (path) => (await server.firestore.doc(path).get()).data();

/** Returns the paths of the documents whose id or fields contain `text`. */
async function findDocumentsContaining(text) {
  const snapshots = await Promise.all(
    Object.values(COLLECTIONS).map((name) => server.firestore.collection(name).get()),
  );
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => JSON.stringify([document.id, document.data()]).includes(text))
    .map(({ ref }) => ref.path);
}

async function linkUsers(walker, contact) {
  const { contactLinkId } = await server.callFunction(walker, 'addContact', {
    requestId: randomUUID(),
    name: 'Contact',
    email: contact.email,
    phone: null,
    shareLocation: true,
  });
  await server.callFunction(contact, 'respondToInvitation', { contactLinkId, isAccepted: true });
  return contactLinkId;
}

function activateSos(walker, sosId = 'sos-1') {
  return server.callFunction(walker, 'activateSos', {
    sosId,
    trigger: 'button',
    elapsedMs: 5_000,
    fix: buildFix({ lat: 60.171234 }),
    practiceContactLinkIds: null,
  });
}

/** Gives a new walker a document in every personal collection. */
async function createWalkerWithHistory() {
  const [walker, contact] = await Promise.all([
    server.createUser({ id: 'walker-id', email: 'alex@example.test' }),
    server.createUser(),
  ]);
  await linkUsers(walker, contact);
  await linkUsers(contact, walker);
  await server.callFunction(walker, 'startCheck', buildCheckRequest());
  await server.callFunction(walker, 'confirmCheck', { checkId: 'check-1' });
  await activateSos(walker);
  await activateSos(walker, 'sos-2');
  await server.callFunction(walker, 'resolveSos', { sosId: 'sos-1', lastTriggerId: 'sos-2' });
  const position = { lat: 60.171234, lon: 24.94 };
  await Promise.all([
    server.firestore.doc('liveLocations/walker-id').set(position),
    server.firestore.doc('followedWalks/walker-id').set({ userId: walker.id }),
    server.firestore.doc('emergencyProfiles/walker-id').set({ fullName: 'Alex Reed' }),
    server.firestore.doc('deletionRequests/walker-id').set({ dueAt: new Date() }),
    server.firestore.collection('deletionTokens').add({ userId: walker.id }),
    server.firestore.collection('emailOptOuts').add({ userId: walker.id }),
    server.firestore.collection('locationPings').add({ userId: walker.id, ...position }),
    server.firestore.collection('routePlans').add({ userId: walker.id, destLat: position.lat }),
  ]);
  return walker;
}

it('leaves no document with the user’s id or position', async () => {
  const walker = await createWalkerWithHistory();
  const collectionNames = (await findDocumentsContaining(walker.id)).map(
    (path) => path.split('/')[0],
  );

  await deleteAccount(walker);

  expect(Object.values(COLLECTIONS).filter((name) => !collectionNames.includes(name))).toEqual(
    PARTNERSHIP_COLLECTIONS,
  );
  expect(await findDocumentsContaining(walker.id)).toEqual([]);
  expect(await findDocumentsContaining('60.171234')).toEqual([]);
});

it('deletes more pings than one batch holds', async () => {
  const walker = await server.createUser();
  const batch = server.firestore.batch();
  for (let index = 0; index < 501; index += 1)
    batch.set(server.firestore.doc(`locationPings/${index}`), { userId: walker.id });
  await batch.commit();

  await deleteAccount(walker);

  expect(await findDocumentsContaining(walker.id)).toEqual([]);
});

it('deletes the sign-in', async () => {
  const walker = await server.createUser();

  await deleteAccount(walker);

  await expect(server.auth.getUser(walker.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it('keeps the deleted user as an e-mail contact who cannot watch', async () => {
  const [walker, contact] = await Promise.all([server.createUser(), server.createUser()]);
  const contactLinkId = await linkUsers(walker, contact);

  await deleteAccount(contact);

  expect(await readDocument(`contactLinks/${contactLinkId}`)).toMatchObject({
    status: 'accepted',
    contactUserId: null,
    canWatch: false,
  });
  expect(await readDocument(`locationAccess/${walker.id}`)).toEqual({ watcherIds: [] });
});

it('unlinks the user from a walker whose own deletion was interrupted', async () => {
  const [walker, contact] = await Promise.all([server.createUser(), server.createUser()]);
  const contactLinkId = await linkUsers(walker, contact);
  await server.firestore.doc(`users/${walker.id}`).delete();

  await deleteAccount(contact);

  expect(await readDocument(`contactLinks/${contactLinkId}`)).toMatchObject({
    contactUserId: null,
  });
});

it.each(['safetyFeatures/lamp', 'featureImports/lamps', 'areaBoundaries/town'])(
  'keeps %s without the editor’s id',
  async (path) => {
    const [editor] = await Promise.all([
      server.createUser({ role: 'editor' }),
      server.createUser({ role: 'editor' }),
    ]);
    await server.firestore.doc(path).set({ name: 'Lamp', updatedBy: editor.id });

    await deleteAccount(editor);

    expect(await readDocument(path)).toEqual({ name: 'Lamp', updatedBy: 'deleted-account' });
  },
);

it('finishes on a later call after a failure, without a recent sign-in', async () => {
  const walker = await server.createUser();
  jest.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  muteLogger();
  await expect(deleteAccount(walker)).rejects.toMatchObject({ code: 'internal' });

  await deleteAccount(walker, 1_800);

  expect((await server.auth.listUsers()).users).toEqual([]);
});

it('succeeds when repeated', async () => {
  const walker = await server.createUser();
  await deleteAccount(walker);

  expect(await deleteAccount(walker)).toEqual({});
});

describe('refuses', () => {
  it('a sign-in older than 5 minutes', async () => {
    await expect(deleteAccount(await server.createUser(), 301)).rejects.toMatchObject(
      buildRefusal('recent_sign_in_required'),
    );
  });

  it('during an SOS', async () => {
    const walker = await server.createUser();
    await activateSos(walker);

    await expect(deleteAccount(walker)).rejects.toMatchObject(
      buildRefusal('sos_or_check_in_progress'),
    );
  });

  it('during a check', async () => {
    const walker = await server.createUser();
    await server.callFunction(walker, 'startCheck', buildCheckRequest());

    await expect(deleteAccount(walker)).rejects.toMatchObject(
      buildRefusal('sos_or_check_in_progress'),
    );
  });

  it('the last editor', async () => {
    await expect(deleteAccount(await server.createUser({ role: 'editor' }))).rejects.toMatchObject(
      buildRefusal('last_editor'),
    );
  });

  it.each([
    ['startCheck', buildCheckRequest(), 'profile_missing'],
    ['createProfile', { displayName: 'Alex', phone: null }, 'account_not_found'],
  ])('%s with the old token', async (name, request, reason) => {
    const walker = await server.createUser();
    await deleteAccount(walker);

    await expect(server.callFunction(walker, name, request)).rejects.toMatchObject(
      buildRefusal(reason),
    );
  });
});
