import { createStores } from '@/stores/create-stores';

import { buildUser } from '../../../support/builders';
import { createFakeServices } from '../../../support/fake-services';
import { advanceTime } from '../../../support/launch-app';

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
