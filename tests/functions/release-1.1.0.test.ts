import { securityCheckSchema } from '@domain/schemas/check';
import { contactLinkSchema } from '@domain/schemas/contact';
import { featureImportSchema } from '@domain/schemas/editor';
import { areaBoundarySchema, safetyFeatureSchema } from '@domain/schemas/feature';
import { locationPingSchema } from '@domain/schemas/location';
import { routePlanSchema } from '@domain/schemas/route';
import { deliveryRecordSchema, sosRecordSchema } from '@domain/schemas/sos-record';
import { userSchema } from '@domain/schemas/user';
import { HOUR_MS } from '@domain/time';

import { encodeDocument, parseDocument } from '../../functions/common/documents';
import { START_TIME } from '../support/builders';
import { RELEASE_DATA, RELEASE_IDS } from '../support/release-1.1.0';
import { runOverdueWork } from './support/sos-scenario';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

const DOCUMENTS = Object.entries(
  JSON.parse(JSON.stringify(RELEASE_DATA.documents), (_key, value) =>
    value?.timestampMs ? new Date(value.timestampMs) : value,
  ),
);

const buildCaller = (id: string) => ({ id, token: { uid: id, email_verified: true } });
const listSubjects = () => server.emailChannel.sentMessages.map(({ subject }) => subject);

beforeEach(async () => {
  server.clock.offsetMs = RELEASE_DATA.capturedAt - START_TIME;
  const batch = server.firestore.batch();
  for (const [path, data] of DOCUMENTS) batch.set(server.firestore.doc(path), data);
  await batch.commit();
});

describe('Firestore data of release 1.1.0', () => {
  it.each([
    ['alertDeliveries', 2, deliveryRecordSchema],
    ['areaBoundaries', 1, areaBoundarySchema],
    ['contactLinks', 4, contactLinkSchema],
    ['featureImports', 1, featureImportSchema],
    ['locationPings', 4, locationPingSchema],
    ['routePlans', 1, routePlanSchema],
    ['safetyFeatures', 3, safetyFeatureSchema],
    ['securityChecks', 1, securityCheckSchema],
    ['sosEvents', 1, sosRecordSchema],
    ['users', 4, userSchema],
  ])('keeps every field of %s when it is parsed', async (collection, documentCount, schema) => {
    const { docs } = await server.firestore.collection(collection).get();

    const encoded = docs.map((document) => encodeDocument(schema, parseDocument(schema, document)));

    expect(encoded).toHaveLength(documentCount);
    expect(encoded).toMatchObject(
      DOCUMENTS.filter(([path]) => path.startsWith(`${collection}/`)).map(([, data]) => data),
    );
  });

  it('alerts the contacts when its running check expires', async () => {
    server.clock.advance(4 * HOUR_MS);

    await runOverdueWork(server);

    expect(listSubjects()).toEqual(['SOS: Alex needs help', 'SOS: Alex needs help']);
  });

  it('confirms its running check', async () => {
    const walker = buildCaller(RELEASE_IDS.checkWalker);

    const response = await server.callFunction(walker, 'confirmCheck', {
      checkId: RELEASE_IDS.check,
    });

    expect(response.check).toMatchObject({ state: 'confirmed', note: 'Green coat' });
  });

  it('notifies the contacts when its active SOS is resolved', async () => {
    const request = { sosId: RELEASE_IDS.sos, lastTriggerId: RELEASE_IDS.sos };

    await server.callFunction(buildCaller(RELEASE_IDS.sosWalker), 'resolveSos', request);

    expect(listSubjects()).toEqual(['SOS resolved: Robin is safe', 'SOS resolved: Robin is safe']);
  });

  it('gives an accepted contact the trail of its active SOS', async () => {
    const request = { contactLinkId: RELEASE_IDS.sosContactLink };

    const response = await server.callFunction(
      buildCaller(RELEASE_IDS.contact),
      'getSosDetails',
      request,
    );

    expect(response.details.trail).toMatchObject([{ lat: 60.167206, lon: 24.940742 }]);
  });

  it('scores a route with its imported lights', async () => {
    const { plan } = await server.callFunction(buildCaller(RELEASE_IDS.checkWalker), 'planRoute', {
      origin: { lat: 60.167746, lon: 24.946708 },
      destination: { label: 'Column 3', lat: 60.168285, lon: 24.946708 },
    });

    expect(plan.candidates[0].coverage.litRatio).toBeGreaterThan(0);
  });
});
