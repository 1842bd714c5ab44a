import fc from 'fast-check';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { emergencyProfileSchema } from '@domain/schemas/emergency-profile';
import { featureFieldsSchema, safetyFeatureSchema } from '@domain/schemas/feature';
import { liveLocationSchema, locationPingSchema } from '@domain/schemas/location';
import { routePlanSchema } from '@domain/schemas/route';
import { userSettingsSchema } from '@domain/schemas/user';

import { buildFeature } from '../support/builders';
import { buildProfile, setUpRulesEnvironment } from './support/rules-environment';
import { LIVE_LOCATION, PING, ROUTE_PLAN } from './support/walker-documents';

const RUN_COUNT_PER_FIELD = 12;
const rules = setUpRulesEnvironment();

const buildText = (...units: string[]) =>
  fc.string({ unit: fc.constantFrom(...units), maxLength: 32, size: 'max' });

const anyValue = fc.oneof(
  buildText('a', 'é', '😀', ' ', '\n', '\u00A0', '\uFEFF'),
  buildText('0', '7', '7', '+', '(', ' ', '-'),
  fc.integer({ min: -200, max: 3_000 }),
  fc.double(),
  fc.date({ min: new Date('0001-01-02'), max: new Date('9999-12-30'), noInvalidDate: true }),
);

/** The values on each side of a limit, which random values would rarely include. */
const LIMIT_VALUES = {
  string: [
    ...['', ' ', '\u3000', ' a', 'a\n', 'a b', '(((', '999', '999 ', '1'.repeat(16), 'sos'],
    ...[80, 81, 200, 201, 4_096, 4_097, 50_001].map((length) => 'a'.repeat(length)),
    ...[40, 41, 81].map((length) => '😀'.repeat(length)),
  ],
  number: [-181, -91, -1, 0, 0.5, 1, 4, 5, 90, 91, 181, 240, 241, 1899, 1900, 4e7, 4e7 + 1, NaN],
  date: [-1, 0, Date.UTC(9999, 0), Date.UTC(9999, 0) + 1].map((time) => new Date(time)),
  boolean: [true, false],
};

function listExamples(validValue: unknown) {
  const type = validValue instanceof Date ? 'date' : typeof validValue;
  return [null, true, ...(LIMIT_VALUES[type] ?? [])].map((value) => [value]);
}

/** True when the app could write `fields`: the schema accepts them, and changes none. */
function isAcceptedBySchema(schema, fields: object): boolean {
  const result = schema.safeParse(fields);
  if (!result.success) return false;
  const encodedFields = schema.encode(result.data);
  return Object.entries(fields).every(
    ([name, value]) =>
      !(name in encodedFields) || JSON.stringify(encodedFields[name]) === JSON.stringify(value),
  );
}

const PROFILE = buildProfile('owner', { pushHandle: 'handle', phone: '07700 900456' });
const BOUNDS = { minLat: -90, maxLat: 90, minLon: -180, maxLon: 180 };
let documentCount = 0;

function sendWrite(path: string, fields: object): Promise<boolean> {
  const client = rules.getClient('owner', { role: 'editor' });
  return setDoc(doc(client, path), fields).then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

const createDocument = (collectionName: string, fields: object) =>
  sendWrite(`${collectionName}/document-${(documentCount += 1)}`, fields);

const WALKER_WRITES = {
  users: {
    schema: userSettingsSchema,
    fields: userSettingsSchema.parse({ ...PROFILE, pinId: 'pin-1' }),
    write: (fields) => sendWrite('users/owner', { ...PROFILE, role: 'editor', ...fields }),
  },
  emergencyProfiles: {
    // The upper limit depends on the date, so the app checks it in the form's schema.
    schema: emergencyProfileSchema.refine(
      ({ birthYear }) => (birthYear ?? 0) <= new Date().getUTCFullYear(),
    ),
    fields: { fullName: 'Alex Reed', birthYear: 1998, description: 'Tall', medicalNote: 'Asthma' },
    write: (fields) => sendWrite('emergencyProfiles/owner', fields),
  },
  locationPings: {
    schema: locationPingSchema.omit({ userId: true }),
    fields: locationPingSchema.omit({ userId: true }).encode(locationPingSchema.parse(PING)),
    write: (fields) => createDocument('locationPings', { ...fields, userId: 'owner' }),
  },
  liveLocations: {
    schema: liveLocationSchema,
    fields: { ...LIVE_LOCATION, routePolyline: 'abc' },
    async write(fields) {
      await deleteDoc(doc(rules.getClient('owner', { role: 'editor' }), 'liveLocations/owner'));
      const stamp = { deviceId: 'phone-1', receivedAt: serverTimestamp() };
      return sendWrite('liveLocations/owner', { ...fields, ...stamp });
    },
  },
  routePlans: {
    schema: routePlanSchema.pick({ state: true, startedAt: true }),
    fields: { state: 'active', startedAt: new Date(0) },
    write: (fields) => sendWrite('routePlans/plan', { ...ROUTE_PLAN, ...fields }),
  },
};

beforeAll(() =>
  rules.seedDocuments({
    'users/owner': { ...PROFILE, role: 'editor' },
    'routePlans/plan': ROUTE_PLAN,
    'areaBoundaries/town': { featureBounds: BOUNDS },
  }),
);

function assertForValues(values, examples, assertValue: (value: unknown) => Promise<void>) {
  const numRuns = examples.length + RUN_COUNT_PER_FIELD;
  return fc.assert(fc.asyncProperty(values, assertValue), {
    examples,
    numRuns,
    endOnFailure: true,
  });
}

describe.each(Object.entries(WALKER_WRITES))('%s', (_name, { schema, fields, write }) => {
  it.each(Object.keys(fields))('has the same values of %s in its rules and its schema', (name) =>
    assertForValues(anyValue, listExamples(fields[name]), async (value) => {
      const changedFields = { ...fields, [name]: value };

      expect(await write(changedFields)).toBe(isAcceptedBySchema(schema, changedFields));
    }),
  );
});

describe('safetyFeatures', () => {
  const feature = {
    ...featureFieldsSchema.encode(buildFeature()),
    assetId: 'L1',
    phone: '999',
    note: 'Ring the bell',
    deleted: false,
    importId: 'import-1',
    updatedBy: 'owner',
  };
  const createFeature = (fields) =>
    createDocument('safetyFeatures', { ...fields, updatedAt: serverTimestamp() });

  async function assertReadableIfAccepted(fields: object) {
    const { success } = safetyFeatureSchema.safeParse({ ...fields, id: 'lamp', updatedAt: 0 });
    if (!success) expect(await createFeature(fields)).toBe(false);
  }

  it('accepts the valid feature that the other tests change', async () => {
    expect(await createFeature(feature)).toBe(true);
  });

  it.each(Object.keys(feature))('refuses each value of %s that its schema cannot read', (name) =>
    assertForValues(anyValue, listExamples(feature[name]), (value) =>
      assertReadableIfAccepted({ ...feature, [name]: value }),
    ),
  );

  it('refuses opening hours that its schema cannot read', () => {
    const day = fc.string({
      unit: fc.constantFrom('09:00-17:00', '25:00', ',', ';'),
      maxLength: 3,
    });

    return assertForValues(day, [['09:00-17:00;'], [';']], (monday) =>
      assertReadableIfAccepted({ ...feature, openingHours: [monday, '', '', '', '', '', ''] }),
    );
  });
});

it('lets a user whose stored name is blank change another setting', async () => {
  const blankProfile = { ...PROFILE, role: 'editor', displayName: ' ' };
  await rules.seedDocuments({ 'users/owner': blankProfile });

  expect(await sendWrite('users/owner', { ...blankProfile, voiceEnabled: true })).toBe(true);
});
