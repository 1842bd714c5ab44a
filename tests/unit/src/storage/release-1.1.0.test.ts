import { createStores } from '@/stores/create-stores';

import { buildUser } from '../../../support/builders';
import { createFakeServices } from '../../../support/fake-services';
import { advanceTime, launchApp } from '../../../support/launch-app';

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

describe('a walk of release 1.1.0', () => {
  const STORED_WALK = `{"formatVersion":1,"value":{
    "walk":{"destination":{"lat":60.1718,"lon":24.9418,"label":"Home"},"isSafeSpace":false,
      "planId":"plan-7","startedAt":1800043080000,
      "route":{"polyline":"_pnwqB_}eqn@ooB??ooB","distanceM":300,"durationS":222,"score":46,
        "coverage":{"litRatio":0.9,"cctvRatio":0.4,"openSafeSpaceCount":1,
          "maxUncoveredDistanceM":20},
        "steps":[
          {"maneuver":"depart","streetName":"High Street","wayKind":"street","offsetM":0},
          {"maneuver":"right","streetName":"Mill Lane","wayKind":"street","offsetM":200},
          {"maneuver":"arrive","streetName":null,"wayKind":"street","offsetM":300}]}},
    "progress":{"status":"on_route","offsetM":150,"matchedAt":1800043190000,"hasJoined":true,
      "closestDistanceM":null,"misses":null}}}`;

  it('resumes where it was, with its route and its next turn', async () => {
    const storedItems = new Map([['waylight.personal.walk', STORED_WALK]]);

    const { stores } = await launchApp({ storedItems });

    expect(stores.walk.getState()).toMatchObject({
      prompt: expect.stringContaining('Turn right onto Mill Lane'),
      walk: {
        planId: 'plan-7',
        destination: { label: 'Home' },
        priority: 'safest',
        route: { distanceM: 300, score: 46 },
        progress: { status: 'on_route', offsetM: 150 },
      },
    });
  });
});
