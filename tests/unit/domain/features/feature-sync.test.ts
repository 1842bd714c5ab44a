import { EMPTY_FEATURE_REPLICA, synchronizeFeatures } from '@domain/features/feature-sync';

import { buildFeature } from '../../../support/builders';

function buildDocument(id, nanoseconds, fields = {}) {
  const updatedAt = { seconds: 100, nanoseconds, toMillis: () => 100_000 };
  const data = {
    ...buildFeature(),
    deleted: false,
    importId: null,
    updatedBy: 'editor',
    updatedAt,
    ...fields,
  };
  return { id, nanoseconds, data: () => data };
}

/** `documents` must be in cursor order. */
function createPageFetch(documents) {
  return jest.fn(async (cursor, pageSize) =>
    documents
      .filter(
        ({ id, nanoseconds }) =>
          !cursor ||
          nanoseconds > cursor.nanoseconds ||
          (nanoseconds === cursor.nanoseconds && id > cursor.id),
      )
      .slice(0, pageSize),
  );
}

const loadReplica = (documents, pageSize?) =>
  synchronizeFeatures(EMPTY_FEATURE_REPLICA, createPageFetch(documents), pageSize);

it('reads documents that share a timestamp across pages', async () => {
  const replica = await loadReplica(
    ['a', 'b', 'c', 'd', 'e'].map((id) => buildDocument(id, 1)),
    2,
  );

  expect([...replica.features.keys()]).toEqual(['a', 'b', 'c', 'd', 'e']);
});

it('keeps the nanoseconds in the cursor', async () => {
  const replica = await loadReplica([buildDocument('a', 123_456)]);

  expect(replica.cursor).toEqual({ seconds: 100, nanoseconds: 123_456, id: 'a' });
});

it('returns the same replica after one query when nothing changed', async () => {
  const documents = [buildDocument('a', 1)];
  const replica = await loadReplica(documents);
  const fetchPage = createPageFetch(documents);

  expect(await synchronizeFeatures(replica, fetchPage)).toBe(replica);
  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it('applies an edit', async () => {
  const replica = await loadReplica([buildDocument('a', 1)]);

  const { features } = await synchronizeFeatures(
    replica,
    createPageFetch([buildDocument('a', 2, { name: 'Library' })]),
  );

  expect(features.get('a').name).toBe('Library');
});

it('removes a feature on its tombstone', async () => {
  const replica = await loadReplica([buildDocument('a', 1)]);

  const { features } = await synchronizeFeatures(
    replica,
    createPageFetch([buildDocument('a', 2, { deleted: true })]),
  );

  expect(features.size).toBe(0);
});

it('continues past a malformed document', async () => {
  const replica = await loadReplica([
    buildDocument('a', 1, { lat: 'north' }),
    buildDocument('b', 2),
  ]);

  expect([...replica.features.keys()]).toEqual(['b']);
});

it('leaves the replica unchanged when a later page fails', async () => {
  const replica = await loadReplica([buildDocument('a', 1)]);
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce([buildDocument('b', 2)])
    .mockRejectedValue(new Error('offline'));

  await expect(synchronizeFeatures(replica, fetchPage, 1)).rejects.toThrow('offline');
  expect([...replica.features.keys()]).toEqual(['a']);
});
