import fc from 'fast-check';
import { CollectionReference, DocumentReference, Query } from 'firebase-admin/firestore';

import { createFeatureDownloader } from '@domain/features/feature-download';
import { EMPTY_FEATURE_REPLICA } from '@domain/features/feature-sync';
import { COLLECTIONS } from '@domain/schemas/collections';
import { safetyFeatureSchema } from '@domain/schemas/feature';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';

import { encodeDocument } from '../../../functions/common/documents';
import { createFeatureSource } from '../../../functions/features/feature-source';
import { updateFeatureSnapshot } from '../../../functions/features/update-snapshot';
import { buildFeature } from '../../support/builders';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

const listIds = (count) => Array.from({ length: count }, (_, index) => `lamp-${index}`);
const getFeatures = () => server.firestore.collection(COLLECTIONS.safetyFeatures);

/** Writes one batch, 1 ms after the previous one. `storedFields` are not validated. */
function saveFeatures(ids, storedFields = {}) {
  server.clock.advance(1);
  const batch = server.firestore.batch();
  for (const id of ids) {
    const document = encodeDocument(safetyFeatureSchema, {
      ...buildFeature({ id, type: 'light' }),
      deleted: false,
      importId: null,
      updatedBy: 'editor-id',
      updatedAt: server.clock.now(),
    });
    batch.set(getFeatures().doc(id), { ...document, ...storedFields });
  }
  return batch.commit();
}

function updateAfter(delayMs = 2 * MINUTE_MS) {
  server.clock.advance(delayMs);
  return updateFeatureSnapshot(server);
}

const readSnapshot = () => createFeatureSource(server.firestore).fetchSnapshot();
const updateReplica = (replica = EMPTY_FEATURE_REPLICA) =>
  createFeatureDownloader(createFeatureSource(server.firestore)).updateReplica(replica);
const downloadIds = async () => [...(await updateReplica()).features.keys()].sort();
const readChunks = async () =>
  (await server.firestore.collection(COLLECTIONS.featureChunks).get()).docs;

async function readSnapshotIds() {
  const { chunkIds } = await readSnapshot();
  const chunks = await Promise.all(chunkIds.map(createFeatureSource(server.firestore).fetchChunk));
  return chunks.flat().map(({ id }) => id);
}

it('writes no snapshot for a town with no features', async () => {
  await updateAfter();

  expect(await readSnapshot()).toBeNull();
});

it('builds the first snapshot of an existing town', async () => {
  await saveFeatures(['a', 'b']);

  await updateAfter();

  expect(await readSnapshotIds()).toEqual(['a', 'b']);
});

it.each([
  ['a tombstone', { deleted: true }],
  ['a malformed document', { lat: 'north' }],
  ['a document whose updatedAt is text', { updatedAt: 'yesterday' }],
])('excludes %s', async (_name, storedFields) => {
  await saveFeatures(['a']);
  await saveFeatures(['b'], storedFields);

  await updateAfter();

  expect(await readSnapshotIds()).toEqual(['a']);
});

it("does not copy the editor's id, which account deletion must be able to erase", async () => {
  await saveFeatures(['a']);

  await updateAfter();

  const [chunk] = await readChunks();
  expect(JSON.stringify(chunk.data())).not.toContain('editor-id');
});

describe('with a snapshot', () => {
  let firstSnapshot;

  beforeEach(async () => {
    await saveFeatures(['a']);
    await updateAfter();
    firstSnapshot = await readSnapshot();
  });

  it.each([
    { changeCount: 0, delayMs: HOUR_MS, isRebuilt: false },
    { changeCount: 0, delayMs: DAY_MS, isRebuilt: true },
    { changeCount: 19, delayMs: 2 * MINUTE_MS, isRebuilt: false },
    { changeCount: 1, delayMs: HOUR_MS, isRebuilt: true },
    { changeCount: 20, delayMs: 2 * MINUTE_MS, isRebuilt: true },
    { changeCount: 20, delayMs: 1_000, isRebuilt: false },
  ])(
    'rebuilds $delayMs ms after $changeCount changes: $isRebuilt',
    async ({ changeCount, delayMs, isRebuilt }) => {
      await saveFeatures(listIds(changeCount));

      await updateAfter(delayMs);

      expect((await readSnapshot()).createdAt > firstSnapshot.createdAt).toBe(isRebuilt);
    },
  );

  it('replaces a malformed snapshot', async () => {
    await server.firestore.doc('featureSnapshots/current').update({ chunkIds: 5 });

    await updateAfter();

    expect(await readSnapshotIds()).toEqual(['a']);
  });

  it('keeps the replaced chunks for a download that is under way', async () => {
    await updateAfter(DAY_MS);

    expect((await readChunks()).map(({ id }) => id)).toContain(firstSnapshot.chunkIds[0]);
  });

  it('deletes the replaced chunks at the next rebuild', async () => {
    await updateAfter(DAY_MS);

    await updateAfter(DAY_MS);

    expect((await readChunks()).map(({ id }) => id)).not.toContain(firstSnapshot.chunkIds[0]);
  });

  it('publishes a complete snapshot when two rebuilds run at once', async () => {
    await saveFeatures(['b']);

    await Promise.all([updateAfter(HOUR_MS), updateAfter(MINUTE_MS)]);

    expect(await readSnapshotIds()).toEqual(['a', 'b']);
  });

  describe('after a rebuild that fails before it publishes', () => {
    beforeEach(async () => {
      await saveFeatures(['b']);
      jest.spyOn(DocumentReference.prototype, 'set').mockRejectedValueOnce(new Error('Killed'));
      await updateAfter(HOUR_MS).catch(() => undefined);
    });

    it('keeps the earlier snapshot', async () => {
      expect(await readSnapshotIds()).toEqual(['a']);
    });

    it('deletes the unpublished chunk at a later rebuild', async () => {
      await updateAfter(HOUR_MS);

      // One chunk each of the earlier and the new snapshot.
      expect(await readChunks()).toHaveLength(2);
    });
  });

  it('loses no write that commits during a rebuild', async () => {
    const { add } = CollectionReference.prototype;
    jest.spyOn(CollectionReference.prototype, 'add').mockImplementationOnce(async function (data) {
      await saveFeatures(['b']);
      return add.call(this, data);
    });

    await updateAfter(DAY_MS);

    expect(await downloadIds()).toEqual(['a', 'b']);
  });

  it('loses no write that commits after a rebuild has read a later one', async () => {
    server.clock.advance(DAY_MS);
    const requestedAt = new Date(server.clock.now());
    await saveFeatures(['later']);
    await updateAfter(1_000);

    await saveFeatures(['earlier'], { updatedAt: requestedAt });

    expect(await downloadIds()).toEqual(['a', 'earlier', 'later']);
  });

  it('reads no feature when no rebuild is due', async () => {
    const getQuery = jest.spyOn(Query.prototype, 'get');

    await updateAfter();

    expect(getQuery).not.toHaveBeenCalled();
  });
});

const stepArbitrary = fc.record({
  ids: fc.subarray(listIds(40), { minLength: 1 }),
  storedFields: fc.record(
    {
      type: fc.constantFrom('light', 'cctv', 'guardian', 'safe_space', 'malformed'),
      name: fc.string({ unit: 'grapheme' }),
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      active: fc.boolean(),
      deleted: fc.boolean(),
      note: fc.option(fc.string({ minLength: 1 })),
      assetId: fc.option(fc.string({ minLength: 1 })),
      openingHours: fc.constant(Array(7).fill('18:00-04:00')),
      hoursExceptions: fc.constant('2027-12-25 off'),
    },
    { requiredKeys: [] },
  ),
  rebuildDelayMs: fc.option(fc.constantFrom(1_000, 2 * MINUTE_MS, HOUR_MS), { freq: 3 }),
  isPhoneOnline: fc.boolean(),
});

/** Reads the whole collection without the code under test. Positions match within 1 cm. */
async function readExpectedFeatures() {
  const features = (await getFeatures().get()).docs
    .map((document) => safetyFeatureSchema.safeParse({ ...document.data(), id: document.id }).data)
    .filter((feature) => feature && !feature.deleted);
  return new Map(
    features.map(({ deleted, importId, updatedBy, updatedAt, lat, lon, assetId, ...fields }) => [
      fields.id,
      {
        ...fields,
        lat: expect.closeTo(lat, 6.9),
        lon: expect.closeTo(lon, 6.9),
        assetId: assetId ?? undefined,
      },
    ]),
  );
}

it('gives a new and a returning reader the result of a full read through random edits', async () => {
  let returningReplica = EMPTY_FEATURE_REPLICA;
  for (const step of fc.sample(stepArbitrary, { numRuns: 40, seed: 16 })) {
    await saveFeatures(step.ids, step.storedFields);
    if (step.rebuildDelayMs) await updateAfter(step.rebuildDelayMs);
    if (!step.isPhoneOnline) continue;

    returningReplica = await updateReplica(returningReplica);

    const expectedFeatures = await readExpectedFeatures();
    expect(returningReplica.features).toEqual(expectedFeatures);
    expect((await updateReplica()).features).toEqual(expectedFeatures);
  }
});
