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

  it('excludes lights before other features', async () => {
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

it('writes only one shard and the cursor after an edit', async () => {
  const { storage } = await saveFeatures([...buildLights(100), buildFeature({ id: 'hall' })]);
  const cache = createFeaturesCache(storage);
  const features = [...(await cache.loadReplica()).features.values()];
  const setItem = jest.spyOn(storage, 'setItem');

  await cache.saveReplica(buildReplica(features.with(50, { ...features[50], active: false })));

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    expect.stringMatching(/^waylight\.device\.features\.\d+$/),
    'waylight.device.featureCursor',
  ]);
});

it('writes a shard again after its write has failed', async () => {
  const { cache, storage } = await saveFeatures([]);
  const replica = buildReplica(buildLights(1));
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await cache.saveReplica(replica).catch(() => undefined);

  await cache.saveReplica(replica);

  expect((await createFeaturesCache(storage).loadReplica()).features.size).toBe(1);
});

it.each([
  ['an unknown type', ['lamp', 4, 'Lamp', 1, 2]],
  ['text for a coordinate', ['lamp', 1, 'Lamp', '1', 2]],
  ['a missing coordinate', ['lamp', 1, 'Lamp', 1]],
  ['a number for a note', ['lamp', 1, 'Lamp', 1, 2, { note: 5 }]],
  ['a week of one day', ['lamp', 1, 'Lamp', 1, 2, { openingHours: [[]] }]],
])('has no cursor when a row has %s', async (_name, row) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { cache, storage } = await saveFeatures([]);

  storage.items.set(
    'waylight.device.features.3',
    JSON.stringify({ formatVersion: 1, value: [row] }),
  );

  expect((await cache.loadReplica()).cursor).toBeNull();
});

describe('the cache of release 1.1.0', () => {
  function createReleaseCache() {
    const storage = new FakeStorage();
    const values = {
      ...Object.fromEntries(Array.from({ length: 16 }, (_, index) => [`features.${index}`, '[]'])),
      'features.7': '[["lamp",1,"Lamp",514545123,-25879456,{"active":false}]]',
      safeSpaces: `[["hall",3,"Hall",514500000,-25800000,{"note":"Ring","phone":"0117 496 0000",
        "openingHours":[[["18:00","04:00"]],[],[],[],[],[],[]]}]]`,
      featureCursor: '{"seconds":100,"nanoseconds":5,"id":"last"}',
    };
    for (const [key, value] of Object.entries(values)) {
      storage.items.set(`waylight.device.${key}`, `{"formatVersion":1,"value":${value}}`);
    }
    return createFeaturesCache(storage);
  }

  it('opens with every feature', async () => {
    const { features } = await createReleaseCache().loadReplica();

    expect([...features.values()]).toEqual([
      buildFeature({
        id: 'hall',
        name: 'Hall',
        lat: 51.45,
        lon: -2.58,
        note: 'Ring',
        phone: '0117 496 0000',
        openingHours: [[['18:00', '04:00']], [], [], [], [], [], []],
      }),
      buildFeature({
        id: 'lamp',
        type: 'light',
        name: 'Lamp',
        lat: 51.4545123,
        lon: -2.5879456,
        active: false,
      }),
    ]);
  });

  it('has no cursor, so that the special dates which that release dropped are fetched', async () => {
    expect((await createReleaseCache().loadReplica()).cursor).toBeNull();
  });
});
