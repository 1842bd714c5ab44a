import { ConnectionError } from '@/utils/connection-error';
import { setFailureReporter } from '@/utils/log-failure';

import { buildContactLink, buildFix } from '../../support/builders';
import { createProxiedPhone, waitUntil } from '../support/proxied-phone';

let phone: Awaited<ReturnType<typeof createProxiedPhone>>;

beforeEach(async () => {
  phone = await createProxiedPhone();
});
afterEach(() => phone.close());

const getLiveReference = () => phone.admin.firestore.doc(`liveLocations/${phone.user.id}`);
const LIVE_LOCATION = { ...buildFix(), batteryLevel: null, routePolyline: null };

function storeFollowedWalker(id: string, fields = {}) {
  const link = {
    ...buildContactLink({ contactUserId: phone.user.id }),
    createdAt: new Date(),
    ...fields,
  };
  return phone.admin.firestore.doc(`contactLinks/${phone.user.id}-${id}`).set(link);
}

it('skips and reports a document with an unknown enum value, and delivers the others', async () => {
  await storeFollowedWalker('valid', { ownerName: 'Sam' });
  await storeFollowedWalker('invalid', { status: 'paused' });
  const { stores } = await phone.launch();
  const reportFailure = jest.fn();
  setFailureReporter(reportFailure);

  await waitUntil(() => stores.contacts.getState().followedWalkers);

  expect(stores.contacts.getState().followedWalkers).toMatchObject([{ ownerName: 'Sam' }]);
  expect(reportFailure).toHaveBeenCalledWith(expect.anything(), 'parse.contactLinks');
});

it('opens a live location that release 1.0.0 stored', async () => {
  await getLiveReference().set({
    ...LIVE_LOCATION,
    recordedAt: new Date(LIVE_LOCATION.recordedAt),
  });
  const { services } = await phone.launch();
  const onValue = jest.fn();

  const unsubscribe = services.locations.subscribeToLiveLocation(phone.user.id, { onValue });
  await waitUntil(() => onValue.mock.lastCall).finally(unsubscribe);

  expect(onValue).toHaveBeenCalledWith(LIVE_LOCATION);
});

it("does not delete another phone's live location", async () => {
  const { locations } = (await phone.launch()).services;
  await locations.setLiveLocation(phone.user.id, LIVE_LOCATION, 'tablet');

  await locations.deleteLiveLocation(phone.user.id, 'phone');

  expect((await getLiveReference().get()).exists).toBe(true);
});

it('never applies a profile change that it reported as failed', async () => {
  const { services, stores } = await phone.launch();
  phone.proxies.firestore.respondWithError(503, 'UNAVAILABLE');
  const change = stores.session.getState().updateProfile({ displayName: 'Sasha', phone: null });
  await expect(change).rejects.toThrow(ConnectionError);

  phone.restoreNetwork();
  services.reconnectFirestore();
  // The full SDK sends its queued writes in order, so this one would follow the change.
  await services.locations.addPing({ ...buildFix(), userId: phone.user.id, context: 'share' });

  expect(await services.users.getUser(phone.user.id)).toMatchObject({ displayName: 'Alex' });
});

it('deletes the live location and the sign-in once the network returns after a sign-out', async () => {
  const { firebase, services, stores } = await phone.launch();
  const { deviceId, signOut } = stores.session.getState();
  await services.locations.setLiveLocation(phone.user.id, LIVE_LOCATION, String(deviceId));
  phone.proxies.firestore.respondWithError(503, 'UNAVAILABLE');
  await signOut();

  phone.restoreNetwork();
  await waitUntil(() => firebase.auth.currentUser === null);

  expect((await getLiveReference().get()).exists).toBe(false);
});
