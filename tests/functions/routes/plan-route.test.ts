import { FieldValue, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { calculateBounds } from '@domain/geometry/coordinates';
import { encodePolyline } from '@domain/geometry/polyline';
import { BOUNDARY_ID, COLLECTIONS } from '@domain/schemas/collections';
import { areaBoundarySchema, safetyFeatureSchema } from '@domain/schemas/feature';
import { routePlanSchema } from '@domain/schemas/route';
import { streetClosureSchema } from '@domain/schemas/street-closure';
import { HOUR_MS } from '@domain/time';
import { createTown } from '@domain/town/town';

import { bundledTown } from '../../../bundled-town';
import { encodeDocument, parseDocument } from '../../../functions/common/documents';
import { updateFeatureSnapshot } from '../../../functions/features/update-snapshot';
import { buildStreets } from '../../../scripts/town/build-streets';
import { buildFeature } from '../../support/builders';
import { buildRectangle, createGrid, getPoint, WIDE_BOUNDARY } from '../../support/street-grid';
import { buildRefusal } from '../support/build-refusal';
import { createTestServer } from '../support/test-server';

const grid = createGrid(
  `
  a-b-------------------------c-z
    |                         |
    d-------------------------e`,
  { abcz: {}, bdec: {} },
);
const REQUEST = { origin: grid.nodes.a, destination: { ...grid.nodes.z, label: 'Market Hall' } };
const CAMERAS = [100, 200, 300, 400, 500].map((eastM) => ({
  id: `camera-${eastM}`,
  type: 'cctv',
  ...getPoint(eastM, -80),
}));
const DISTANT_LIGHT = { id: 'light', type: 'light', ...getPoint(0, 1_000) };

let server;
let walker;

beforeEach(async () => {
  const town = createTown({
    config: { ...bundledTown.config, timeZone: 'Asia/Tokyo' },
    loadStreets: () => buildStreets(grid.extract),
    loadPlaces: () => [],
  });
  server = createTestServer({ town });
  walker = await server.createUser();
  await saveFeatures([DISTANT_LIGHT]);
});
afterEach(() => server.close());

function saveBoundary(polygon = WIDE_BOUNDARY) {
  const boundary = {
    polygon,
    featureBounds: calculateBounds([getPoint(0)]),
    updatedBy: 'editor',
    updatedAt: 0,
  };
  return server.firestore
    .collection(COLLECTIONS.areaBoundaries)
    .doc(BOUNDARY_ID)
    .set(encodeDocument(areaBoundarySchema, boundary));
}

function saveFeatures(features, changes = {}) {
  const batch = server.firestore.batch();
  for (const fields of features) {
    const feature = {
      ...buildFeature(fields),
      deleted: false,
      importId: null,
      updatedBy: 'editor',
      updatedAt: 0,
      ...changes,
    };
    batch.set(server.firestore.collection(COLLECTIONS.safetyFeatures).doc(feature.id), {
      ...encodeDocument(safetyFeatureSchema, feature),
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  return batch.commit();
}

const planRoute = async (request = REQUEST) =>
  (await server.callFunction(walker, 'planRoute', request)).plan;
const planSafest = async () => grid.describeRoute((await planRoute()).candidates[0]);

/** Returns the number of documents of `safetyFeatures` that `action` read. */
async function countFeatureReads(action) {
  const dataSpy = jest.spyOn(QueryDocumentSnapshot.prototype, 'data');
  await action();
  return dataSpy.mock.contexts.filter(({ ref }) => ref.parent.id === COLLECTIONS.safetyFeatures)
    .length;
}

/** The features have the emulator's time, so the server's clock cannot date the snapshot. */
function saveSnapshot() {
  const clock = { now: () => Date.now() + HOUR_MS };
  return updateFeatureSnapshot({ firestore: server.firestore, clock });
}

it("stores the plan as the caller's", async () => {
  await saveBoundary();

  const plan = await planRoute();

  const snapshot = await server.firestore.collection(COLLECTIONS.routePlans).doc(plan.id).get();
  expect(parseDocument(routePlanSchema, snapshot)).toEqual(plan);
  expect(plan).toMatchObject({
    userId: walker.id,
    destLabel: 'Market Hall',
    state: 'planned',
    chosenIndex: 0,
    unscoredReason: null,
  });
});

it('counts new cameras in the very next route', async () => {
  await saveBoundary();
  const before = await planSafest();

  await saveFeatures(CAMERAS);

  expect([before, await planSafest()]).toEqual(['abcz', 'abdecz']);
});

it.each([{ deleted: true }, { active: false }])(
  'drops cameras changed to %j from the very next route',
  async (changes) => {
    await Promise.all([saveBoundary(), saveFeatures(CAMERAS)]);
    const before = await planSafest();

    await saveFeatures(CAMERAS, changes);

    expect([before, await planSafest()]).toEqual(['abdecz', 'abcz']);
  },
);

it('avoids a closed street until its closure expires', async () => {
  await saveBoundary();
  const closure = {
    id: 'works',
    polyline: encodePolyline([grid.nodes.b, grid.nodes.c]),
    streetName: null,
    reason: 'Gas works',
    expiresAt: server.clock.now() + HOUR_MS,
  };
  await server.firestore
    .collection(COLLECTIONS.streetClosures)
    .doc(closure.id)
    .set(encodeDocument(streetClosureSchema, closure));
  const before = await planSafest();

  server.clock.advance(HOUR_MS);

  expect([before, await planSafest()]).toEqual(['abdecz', 'abcz']);
});

it("stops counting a safe space when it closes in the town's time zone", async () => {
  server.clock.advance(Date.parse('2030-01-01T21:30+09:00') - server.clock.now());
  const safeSpace = { ...getPoint(300, 100), openingHours: Array(7).fill([['09:00', '22:00']]) };
  await Promise.all([saveBoundary(), saveFeatures([safeSpace])]);
  const before = await planRoute();

  server.clock.advance(HOUR_MS);

  const plans = [before, await planRoute()];
  expect(plans.map(({ candidates }) => candidates[0].coverage.openSafeSpaceCount)).toEqual([1, 0]);
});

it('reads no feature of an unchanged town', async () => {
  await Promise.all([saveBoundary(), saveFeatures(CAMERAS)]);
  await planRoute();

  expect(await countFeatureReads(planRoute)).toBe(0);
});

it('reads only the features that changed after the snapshot on a cold instance', async () => {
  await Promise.all([saveBoundary(), saveFeatures(CAMERAS)]);
  await saveSnapshot();
  await saveFeatures([DISTANT_LIGHT], { active: false });

  expect(await countFeatureReads(planRoute)).toBe(1);
});

it('drops cameras deleted after the snapshot from the first route of a cold instance', async () => {
  await Promise.all([saveBoundary(), saveFeatures(CAMERAS)]);
  await saveSnapshot();

  await saveFeatures(CAMERAS, { deleted: true });

  expect(await planSafest()).toBe('abcz');
});

it('reads the features once when calls reach a cold instance together', async () => {
  await Promise.all([saveBoundary(), saveFeatures(CAMERAS)]);

  const documentCount = await countFeatureReads(() =>
    Promise.all([planRoute(), planRoute(), planRoute()]),
  );

  expect(documentCount).toBe(6);
});

it('gives one unscored route once the boundary excludes the destination', async () => {
  await saveBoundary();
  await planRoute();

  await saveBoundary(buildRectangle(-10, -100, 500, 10));

  expect(await planRoute()).toMatchObject({
    unscoredReason: 'outside_area',
    candidates: [{ score: null, distanceM: 600 }],
  });
});

it('gives one unscored route when there is no boundary', async () => {
  expect(await planRoute()).toMatchObject({
    unscoredReason: 'no_boundary',
    candidates: [{ score: null, distanceM: 600 }],
  });
});

it('gives one unscored route when there are no features', async () => {
  await Promise.all([saveBoundary(), saveFeatures([DISTANT_LIGHT], { deleted: true })]);

  expect(await planRoute()).toMatchObject({
    unscoredReason: 'no_boundary',
    candidates: [{ score: null }],
  });
});

it.each([
  ['a latitude of 91', { origin: { lat: 91, lon: 0 } }, 'invalid_request'],
  ['text for a coordinate', { origin: { lat: '51', lon: 0 } }, 'invalid_request'],
  [
    'an 81-character label',
    { destination: { ...grid.nodes.z, label: 'x'.repeat(81) } },
    'invalid_request',
  ],
  ['an origin far from any street', { origin: getPoint(0, 400) }, 'origin_off_street'],
  [
    'a destination at the pole',
    { destination: { lat: 90, lon: 0, label: 'Pole' } },
    'destination_off_street',
  ],
])('refuses %s and stores nothing', async (_name, fields, reason) => {
  await saveBoundary();

  await expect(planRoute({ ...REQUEST, ...fields })).rejects.toMatchObject(buildRefusal(reason));

  expect((await server.firestore.collection(COLLECTIONS.routePlans).get()).size).toBe(0);
});

it('refuses a caller who is signed out', async () => {
  await expect(server.callFunction(null, 'planRoute', REQUEST)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it('scores a route to a destination outside the boundary when asked to go through the centre', async () => {
  await Promise.all([saveBoundary(buildRectangle(-10, -100, 570, 10)), saveFeatures(CAMERAS)]);

  const plan = await planRoute({ ...REQUEST, preferences: { isThroughCentre: true } });

  expect(plan.unscoredReason).toBeNull();
  expect(plan.candidates.map(grid.describeRoute)).toEqual(['abdecz', 'abcz']);
});
