import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  addDoc,
  collection,
  deleteDoc,
  deleteField,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { buildProfile, setUpRulesEnvironment } from './support/rules-environment';
import { LIVE_LOCATION, PING, ROUTE_PLAN } from './support/walker-documents';

const rules = setUpRulesEnvironment();
const getReference = (path: string) => doc(rules.getClient('owner'), path);
const addPing = (ping: object) =>
  addDoc(collection(rules.getClient('owner'), 'locationPings'), ping);

// The rules compare `recordedAt` with the real time.
const RECORDED_AT = Date.now() - 60_000;
const STORED_LOCATION = { ...LIVE_LOCATION, recordedAt: new Date(RECORDED_AT) };
const WRITTEN_LOCATION = { ...STORED_LOCATION, deviceId: 'phone', receivedAt: serverTimestamp() };
const setLiveLocation = (fields: object) =>
  setDoc(getReference('liveLocations/owner'), { ...WRITTEN_LOCATION, ...fields });

const INVALID_FIXES = [
  ['a latitude past the pole', { lat: 90.1 }],
  ['a longitude below -180', { lon: -180.1 }],
  ['a latitude as text', { lat: '60.1' }],
  ['a latitude that is not a number', { lat: NaN }],
  ['a negative accuracy', { accuracyM: -1 }],
  ['a time that is not a timestamp', { recordedAt: RECORDED_AT }],
  ['an unknown field', { speed: 1 }],
] as const;

beforeEach(() =>
  rules.seedDocuments({
    'users/owner': buildProfile('owner'),
    'liveLocations/owner': STORED_LOCATION,
    'routePlans/plan': ROUTE_PLAN,
  }),
);

describe('a profile', () => {
  it('accepts every setting', async () => {
    const settings = {
      displayName: 'x'.repeat(80),
      phone: '+44 7700 900456',
      pushHandle: 'handle',
      voiceEnabled: true,
      voicePhrase: 'help me now',
      defaultCheckMinutes: 240,
      pinId: 'pin-1',
    };

    await assertSucceeds(updateDoc(getReference('users/owner'), settings));
  });

  it.each([
    ['a role', { role: 'editor' }],
    ['another e-mail', { email: 'mum@example.test' }],
    ['another creation time', { createdAt: new Date(0) }],
    ['a publishing phone', { locationDeviceId: 'phone' }],
    ['an unknown field', { isAdmin: true }],
    ['a deleted name', { displayName: deleteField() }],
    ['an empty name', { displayName: '' }],
    ['a name of 81 characters', { displayName: 'x'.repeat(81) }],
    ['a phone with markup', { phone: '<b>0770</b>' }],
    ['an oversized push handle', { pushHandle: 'x'.repeat(4097) }],
    ['a voice switch as text', { voiceEnabled: 'yes' }],
    ['an empty voice phrase', { voicePhrase: '' }],
    ['a PIN id that is a number', { pinId: 1234 }],
    ['an empty PIN id', { pinId: '' }],
    ['a hash of the PIN', { pinHash: 'abc' }],
    ['a check of 4 minutes', { defaultCheckMinutes: 4 }],
    ['a check of 241 minutes', { defaultCheckMinutes: 241 }],
    ['a check of 7.5 minutes', { defaultCheckMinutes: 7.5 }],
  ])('refuses %s', async (_, change) => {
    await assertFails(updateDoc(getReference('users/owner'), change));
  });
});

describe('a ping', () => {
  it.each(['share', 'route', 'sos', 'check'])('accepts the context %s', async (context) => {
    await assertSucceeds(addPing({ ...PING, context }));
  });

  it.each([
    ...INVALID_FIXES,
    ['an unknown context', { context: 'other' }],
    ['another user’s id', { userId: 'stranger' }],
  ])('refuses %s', async (_, fields) => {
    await assertFails(addPing({ ...PING, ...fields }));
  });

  it('refuses a missing field', async () => {
    const { accuracyM: _accuracyM, ...ping } = PING;

    await assertFails(addPing(ping));
  });
});

describe('a live location', () => {
  it('accepts a newer fix with a route', async () => {
    await assertSucceeds(
      setLiveLocation({ recordedAt: new Date(RECORDED_AT + 1), routePolyline: '_p~iF~ps|U' }),
    );
  });

  it('replaces one that release 1.0.0 stored without deviceId and receivedAt', async () => {
    await assertSucceeds(setLiveLocation({}));
  });

  it('accepts a fix that replaces one dated in the future', async () => {
    await rules.seedDocuments({
      'liveLocations/owner': { ...LIVE_LOCATION, recordedAt: new Date(Date.now() + 3_600_000) },
    });

    await assertSucceeds(setLiveLocation({}));
  });

  it.each([
    ...INVALID_FIXES,
    ['an older fix', { recordedAt: new Date(RECORDED_AT - 1) }],
    ['an arrival time of its own', { receivedAt: new Date(RECORDED_AT) }],
    ['an oversized deviceId', { deviceId: 'x'.repeat(201) }],
    ['a battery level above 1', { batteryLevel: 72 }],
    ['an oversized route', { routePolyline: 'x'.repeat(50_001) }],
  ])('refuses %s', async (_, fields) => {
    await assertFails(setLiveLocation(fields));
  });
});

describe('with a publishing phone, a live location', () => {
  beforeEach(() =>
    rules.seedDocuments({ 'users/owner': { ...buildProfile('owner'), locationDeviceId: 'phone' } }),
  );

  it('is accepted from that phone', async () => {
    await assertSucceeds(setLiveLocation({ deviceId: 'phone' }));
  });

  it('is refused from another phone', async () => {
    await assertFails(setLiveLocation({ deviceId: 'tablet' }));
  });

  it.each(['deviceId', 'receivedAt'] as const)('is refused without %s', async (field) => {
    const { [field]: _omittedValue, ...location } = WRITTEN_LOCATION;

    await assertFails(setDoc(getReference('liveLocations/owner'), location));
  });
});

describe('a route plan', () => {
  it('accepts the start of another candidate', async () => {
    await assertSucceeds(
      updateDoc(getReference('routePlans/plan'), {
        chosenIndex: 1,
        state: 'active',
        startedAt: new Date(),
      }),
    );
  });

  it.each([
    ['an index past the candidates', { chosenIndex: 2 }],
    ['an unknown state', { state: 'lost' }],
    ['a start time as text', { startedAt: 'now' }],
    ['other candidates', { candidates: [{ distanceM: 1 }] }],
    ['another owner', { userId: 'stranger' }],
  ])('refuses %s', async (_, change) => {
    await assertFails(updateDoc(getReference('routePlans/plan'), change));
  });
});

describe('a deleted account’s token', () => {
  const getClient = () => rules.getClient('deleted');

  beforeEach(() =>
    rules.seedDocuments({
      'liveLocations/deleted': STORED_LOCATION,
      'routePlans/deleted': { ...ROUTE_PLAN, userId: 'deleted' },
    }),
  );

  it.each([
    ['create a profile', () => setDoc(doc(getClient(), 'users/deleted'), buildProfile('deleted'))],
    [
      'add a ping',
      () => addDoc(collection(getClient(), 'locationPings'), { ...PING, userId: 'deleted' }),
    ],
    [
      'write a live location',
      () => setDoc(doc(getClient(), 'liveLocations/deleted'), WRITTEN_LOCATION),
    ],
    ['delete a live location', () => deleteDoc(doc(getClient(), 'liveLocations/deleted'))],
    [
      'update a route plan',
      () => updateDoc(doc(getClient(), 'routePlans/deleted'), { state: 'active' }),
    ],
  ])('cannot %s', async (_, write) => {
    await assertFails(write());
  });
});
