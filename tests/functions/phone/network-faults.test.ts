import { ConnectionError } from '@/utils/connection-error';

import { createProxiedPhone, waitUntil } from '../support/proxied-phone';

let phone: Awaited<ReturnType<typeof createProxiedPhone>>;

beforeEach(async () => {
  phone = await createProxiedPhone();
});
afterEach(() => phone.close());

/** Less than the 60 s for which Auth waits by itself, with a margin for a cold emulator. */
const SEND_TIMEOUT_MS = 30_000;

function waitForSosOnServer() {
  const events = phone.admin.firestore.collection('sosEvents').where('userId', '==', phone.user.id);
  return waitUntil(async () => !(await events.get()).empty, SEND_TIMEOUT_MS);
}

function expireStoredIdToken() {
  const { items } = phone.device.storage;
  for (const [key, json] of items)
    items.set(key, json.replace(/"expirationTime":\d+/, '"expirationTime":1'));
}

describe.each([
  ['a current ID token', () => undefined],
  ['an expired ID token', expireStoredIdToken],
])('a launch with %s', (_name, arrangeToken) => {
  beforeEach(arrangeToken);

  it.each([
    [503, 'UNAVAILABLE'],
    [400, 'QUOTA_EXCEEDED'],
  ])('sends an SOS after Auth responded %i %s', async (status, message) => {
    phone.proxies.auth.respondWithError(status, message);
    const { firebase, stores } = await phone.launch();
    await firebase.auth.authStateReady();
    phone.restoreNetwork();

    stores.sos.getState().press('button');

    await waitForSosOnServer();
    expect(stores.session.getState().status).toBe('authenticated');
  });

  it("sends an SOS although Auth's first request is lost in a black hole", async () => {
    phone.startBlackHole();
    const { stores } = await phone.launch();
    await waitUntil(() => phone.proxies.auth.getConnectionCount() > 0);
    phone.restoreNetwork();

    stores.sos.getState().press('button');

    await waitForSosOnServer();
  });
});

it('sends an SOS after a launch with full storage', async () => {
  phone.device.storage.isWriteFailing = true;
  const { stores } = await phone.launch();

  stores.sos.getState().press('button');

  await waitForSosOnServer();
});

it('expires the session at launch when the account is disabled', async () => {
  await phone.admin.auth.updateUser(phone.user.id, { disabled: true });

  const { stores } = await phone.launch();

  await waitUntil(() => stores.session.getState().status === 'expired');
});

describe('a callable', () => {
  it('frees its connection at its timeout, so that an SOS is sent after five stalled calls', async () => {
    const { firebase, services, stores } = await phone.launch();
    await firebase.auth.authStateReady();
    await services.serverClock.synchronize(0);
    await waitUntil(() => phone.proxies.functions.getConnectionCount() === 0);
    phone.proxies.functions.startBlackHole();
    await Promise.allSettled(
      Array.from({ length: 5 }, () => services.functions.call('getServerTime', {}, 1_000)),
    );
    phone.restoreNetwork();

    stores.sos.getState().press('button');

    await waitForSosOnServer();
  });

  it('rejects when its signal is aborted', async () => {
    phone.proxies.functions.startBlackHole();
    const { services } = await phone.launch();
    const aborter = new AbortController();
    const call = services.functions.call('getServerTime', {}, Infinity, aborter.signal);

    aborter.abort();

    await expect(call).rejects.toThrow(ConnectionError);
  });

  it("rejects with the server's refusal reason", async () => {
    const { services } = await phone.launch();

    const call = services.functions.call('cancelSos', { sosId: '../' });

    await expect(call).rejects.toMatchObject({ name: 'RefusalError', reason: 'invalid_request' });
  });

  it('reports status 500 to reportCrash', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    phone.proxies.functions.respondWithError(500, 'INTERNAL');
    const { services } = await phone.launch();

    await expect(services.functions.call('cancelSos', { sosId: 'a' })).rejects.toThrow(
      ConnectionError,
    );

    expect(fetchSpy).toHaveBeenCalledWith(
      expect.stringMatching(/reportCrash$/),
      expect.objectContaining({ body: expect.stringContaining('cancelSos.status500') }),
    );
  });
});
