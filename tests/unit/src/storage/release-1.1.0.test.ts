import { createStores } from '@/stores/create-stores';

import { buildUser } from '../../../support/builders';
import { createFakeServices } from '../../../support/fake-services';
import { advanceTime } from '../../../support/launch-app';
import { RELEASE_DATA, RELEASE_IDS } from '../../../support/release-1.1.0';

/** Launches from AsyncStorage in release 1.1.0's format. Never update it to a newer schema. */
async function launchFromStoredSession(expiryFields: string) {
  const storedItems = {
    'waylight.device.id': '{"formatVersion":1,"value":"phone-7"}',
    'waylight.personal.session': `{"formatVersion":1,"value":{
      "user":{"displayName":"Alex","phone":null,"pushHandle":null,"voiceEnabled":true,
        "voicePhrase":"purple umbrella","defaultCheckMinutes":45,"id":"walker",
        "email":"alex@example.test","role":"walker","createdAt":1799000000000,
        "locationDeviceId":"phone-7"},
      "isEmailVerified":true,"hasEditorClaim":false,${expiryFields}}}`,
  };
  const services = createFakeServices(buildUser(), Object.entries(storedItems));
  services.users.subscribeToUser = () => () => undefined;
  const stores = createStores(services);
  await advanceTime();
  return stores.session.getState();
}

it.each([
  ['authenticated', '"expiredAt":null,"isAccountDeleted":false'],
  ['expired', '"expiredAt":1800043000000,"isAccountDeleted":false'],
  ['deleted', '"expiredAt":1800043000000,"isAccountDeleted":true'],
])('opens a session of release 1.1.0 as %s, with its device id', async (status, expiryFields) => {
  expect(await launchFromStoredSession(expiryFields)).toMatchObject({
    status,
    deviceId: 'phone-7',
    session: { user: { voicePhrase: 'purple umbrella', locationDeviceId: 'phone-7' } },
  });
});

/** Launches with no server from everything that one phone of release 1.1.0 stored. */
async function launchFromCapture(phone: 'check' | 'sos') {
  jest.setSystemTime(RELEASE_DATA.capturedAt);
  const user = buildUser({
    id: phone === 'check' ? RELEASE_IDS.checkWalker : RELEASE_IDS.sosWalker,
  });
  const services = createFakeServices(user, Object.entries(RELEASE_DATA.phones[phone]));
  services.users.subscribeToUser = () => () => undefined;
  services.features.isReachable = false;
  const stores = createStores(services);
  await advanceTime(1_000);
  return stores;
}

describe('AsyncStorage of release 1.1.0', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });

  it('restores the running check', async () => {
    const { check } = await launchFromCapture('check');

    expect(check.getState().runningCheck).toMatchObject({
      id: RELEASE_IDS.check,
      dueAt: 1799646847688,
      note: 'Green coat',
    });
  });

  it('restores the active SOS', async () => {
    const { sos } = await launchFromCapture('sos');

    expect(sos.getState()).toMatchObject({ phase: 'active', sos: { sosId: RELEASE_IDS.sos } });
  });

  it('restores the walk with its route', async () => {
    const { walk } = await launchFromCapture('check');

    expect(walk.getState().walk).toMatchObject({
      planId: 'Zh173r2E1cJoBGcYPTnw',
      destination: { label: 'Rautatientori' },
      priority: 'safest',
      route: { distanceM: 566, score: 1 },
    });
  });

  it('restores the contacts', async () => {
    const { contacts } = await launchFromCapture('sos');

    expect(contacts.getState().contacts).toMatchObject([
      { name: 'Sam', status: 'accepted', phone: '07700 900123' },
      { name: 'Mum', status: 'invited' },
    ]);
  });

  it('restores the imported features', async () => {
    const { features } = await launchFromCapture('check');

    const names = features.getState().features.map(({ name }) => name);
    expect(names.sort()).toEqual(['Column 1', 'Column 2', 'Column 3']);
  });

  it('restores the boundary', async () => {
    const { features } = await launchFromCapture('check');

    expect(features.getState().boundary.coordinates[0]).toHaveLength(9);
  });
});
