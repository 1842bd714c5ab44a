import { createHash } from 'node:crypto';

import type { MapFeature } from '@domain/schemas/feature';

import { createFeaturesCache } from '@/storage/map/features-cache';

import { FakeStorage } from '../../../../../dev/fakes/fake-storage';
import { buildFeature } from '../../../../support/builders';

const CURSOR = { seconds: 100, nanoseconds: 5, id: 'last' };

function buildReplica(features: MapFeature[], cursor = CURSOR) {
  return { features: new Map(features.map((feature) => [feature.id, feature])), cursor };
}

/** The ids are as long as a UUID. */
function buildLights(count: number, overrides: Partial<MapFeature> = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildFeature({
      id: createHash('sha1').update(String(index)).digest('hex').slice(0, 36),
      type: 'light',
      name: `Street light ${index}`,
      lat: 51.4545123,
      lon: -2.5879456,
      ...overrides,
    }),
  );
}

async function saveFeatures(features: MapFeature[]) {
  const storage = new FakeStorage();
  const cache = createFeaturesCache(storage);
  await cache.saveReplica(buildReplica(features));
  const byteCounts = [...storage.items.values()].map((value) => Buffer.byteLength(value));
  return {
    storage,
    cache,
    maxValueBytes: Math.max(...byteCounts),
    totalBytes: byteCounts.reduce((total, byteCount) => total + byteCount),
  };
}

it('restores every field and the cursor', async () => {
  const features = [
    buildFeature({
      id: 'cafe',
      name: 'Café “Yö”',
      lat: 60.1671234,
      lon: 24.9401234,
      phone: '020 7946 0101',
      assetId: 'SS12',
      note: 'Ring the bell.',
      openingHours: Array(7).fill([['18:00', '04:00']]),
    }),
    ...buildLights(1, { active: false }),
  ];

  const { cache } = await saveFeatures(features);

  expect(await cache.loadReplica()).toEqual(buildReplica(features));
});

it('reads the safe spaces on their own', async () => {
  const { cache } = await saveFeatures([...buildLights(20), buildFeature({ id: 'hall' })]);

  expect((await cache.loadSafeSpaces())?.map(({ id }) => id)).toEqual(['hall']);
});

describe('with 50,000 features', () => {
  let saved: Awaited<ReturnType<typeof saveFeatures>>;
  beforeAll(async () => {
    saved = await saveFeatures(buildLights(50_000));
  });

  it('stays within Android’s limits', () => {
    expect(saved.maxValueBytes).toBeLessThan(2_000_000);
    expect(saved.totalBytes).toBeLessThan(5_100_000);
  });

  it('keeps them all', async () => {
    expect((await saved.cache.loadReplica()).features.size).toBe(50_000);
  });
});

describe('with more text than Android can store', () => {
  let saved: Awaited<ReturnType<typeof saveFeatures>>;
  beforeAll(async () => {
    const camera = buildFeature({ id: 'camera', type: 'cctv' });
    saved = await saveFeatures([...buildLights(8_000, { note: 'ä'.repeat(500) }), camera]);
  });

  it('stays within the total limit', () => {
    expect(saved.totalBytes).toBeLessThan(5_100_000);
  });

  it('leaves out lights before other features', async () => {
    expect((await saved.cache.loadReplica()).features.has('camera')).toBe(true);
  });

  it('has no cursor, so that the missing features are fetched again', async () => {
    expect((await saved.cache.loadReplica()).cursor).toBeNull();
  });
});

it('has no cursor when a shard is missing', async () => {
  const { cache, storage } = await saveFeatures(buildLights(100));

  storage.items.delete('waylight.device.features.3');

  expect((await cache.loadReplica()).cursor).toBeNull();
});

it('keeps the previous cursor when a save is interrupted', async () => {
  const { cache, storage } = await saveFeatures(buildLights(100));
  jest.spyOn(storage, 'setItem').mockResolvedValueOnce().mockRejectedValue(new Error('Disk full'));

  const saving = cache.saveReplica(buildReplica(buildLights(200), { ...CURSOR, seconds: 200 }));

  await expect(saving).rejects.toThrow('Disk full');
  expect((await cache.loadReplica()).cursor).toEqual(CURSOR);
});
