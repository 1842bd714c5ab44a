import fc from 'fast-check';

import { createFeatureDownloader } from '@domain/features/feature-download';
import { EMPTY_FEATURE_REPLICA } from '@domain/features/feature-sync';

import { FakeFeatureRepository } from '../../../../dev/fakes/fake-feature-repository';
import { buildFeature } from '../../../support/builders';

const buildLight = (index, fields = {}) =>
  buildFeature({ id: `light-${index}`, type: 'light', lat: 51.5, lon: -2.5, ...fields });
const buildLights = (count) => Array.from({ length: count }, (_, index) => buildLight(index));

let server;
let downloader;

beforeEach(() => {
  server = new FakeFeatureRepository();
  downloader = createFeatureDownloader(server);
});

const downloadAll = () => downloader.updateReplica(EMPTY_FEATURE_REPLICA);

async function countReads(action) {
  server.readCount = 0;
  await action();
  return server.readCount;
}

/** Replaces the second call of `method`. */
function mockSecondCall(method, implementation) {
  server[method] = jest
    .fn(server[method])
    .mockImplementationOnce(server[method])
    .mockImplementationOnce(implementation);
}

const failRequest = () => Promise.reject(new Error('Timed out'));

describe('with no snapshot', () => {
  beforeEach(() => server.saveFeatures(buildLights(400)));

  it('reads every page', async () => {
    expect((await downloadAll()).features.size).toBe(400);
  });

  it('resumes at the page that failed', async () => {
    mockSecondCall('fetchPage', failRequest);

    expect(await countReads(() => downloadAll().catch(downloadAll))).toBe(400);
  });

  it('stops reading pages when a snapshot appears', async () => {
    mockSecondCall('fetchSnapshot', () => {
      server.saveSnapshot();
      return server.fetchSnapshot();
    });

    // One page, the snapshot and its chunk.
    expect(await countReads(downloadAll)).toBe(152);
  });
});

describe('with a snapshot of two chunks', () => {
  beforeEach(() => {
    server.saveFeatures(buildLights(3_500));
    server.saveSnapshot();
  });

  it('reads the snapshot, its chunks and the later change', async () => {
    server.saveFeatures([buildLight(0, { active: false })]);

    expect(await countReads(downloadAll)).toBe(4);
  });

  it('resumes at the chunk that failed', async () => {
    mockSecondCall('fetchChunk', failRequest);

    expect(await countReads(() => downloadAll().catch(downloadAll))).toBe(3);
  });

  it('returns the same replica when nothing has changed', async () => {
    const replica = await downloadAll();

    expect(await downloader.updateReplica(replica)).toBe(replica);
  });

  it('reads only the changes for a replica that is a few changes behind', async () => {
    const replica = await downloadAll();
    server.saveFeatures(buildLights(5));
    server.saveSnapshot();

    expect(await countReads(() => downloader.updateReplica(replica))).toBe(5);
  });

  it('reads the snapshot for a replica that is far behind', async () => {
    const replica = await downloadAll();
    server.saveFeatures(buildLights(3_500));
    server.saveSnapshot();

    // The first 20 changes, the snapshot and its chunks.
    expect(await countReads(() => downloader.updateReplica(replica))).toBe(23);
  });

  it('starts again from the new snapshot when a rebuild deletes a chunk', async () => {
    mockSecondCall('fetchChunk', async () => {
      server.saveFeatures([buildLight(0)], { deleted: true });
      server.saveSnapshot();
      return null;
    });

    expect(await countReads(downloadAll)).toBe(5);
  });

  it('reads every page when a chunk of the current snapshot is malformed', async () => {
    server.chunks.set([...server.chunks.keys()].at(-1), { rows: '[' });

    expect((await downloadAll()).features.size).toBe(3_500);
  });
});

const eventArbitrary = fc.oneof(
  fc.record({
    kind: fc.constant('write'),
    firstIndex: fc.nat(40),
    count: fc.integer({ min: 1, max: 30 }),
    type: fc.constantFrom('light', 'safe_space'),
    name: fc.string(),
    deleted: fc.boolean(),
  }),
  fc.record({ kind: fc.constantFrom('rebuild', 'delete_chunks', 'fail', 'none') }),
);

it('equals a full read, whatever happens between and during its requests', () =>
  fc.assert(
    fc.asyncProperty(fc.array(eventArbitrary, { maxLength: 80, size: 'max' }), async (events) => {
      const repository = new FakeFeatureRepository();
      const expectedFeatures = new Map();
      const remainingEvents = [...events];

      function runNextEvent() {
        const { kind, firstIndex, count, type, name, deleted } = remainingEvents.shift() ?? {};
        if (kind === 'rebuild') repository.saveSnapshot();
        if (kind === 'delete_chunks') repository.chunks.clear();
        if (kind === 'fail') throw new Error('Timed out');
        if (kind !== 'write') return;
        for (let index = firstIndex; index < firstIndex + count; index++) {
          const feature = buildLight(index, { type, name });
          repository.saveFeatures([feature], { deleted });
          if (deleted) expectedFeatures.delete(feature.id);
          else expectedFeatures.set(feature.id, feature);
        }
      }
      const runAfterEvent =
        (request) =>
        async (...parameters) => {
          runNextEvent();
          return request(...parameters);
        };
      const { updateReplica } = createFeatureDownloader({
        pageSize: 7,
        fetchPage: runAfterEvent(repository.fetchPage),
        fetchSnapshot: runAfterEvent(repository.fetchSnapshot),
        fetchChunk: runAfterEvent(repository.fetchChunk),
      });

      let replica = EMPTY_FEATURE_REPLICA;
      while (remainingEvents.length > 0) {
        replica = await updateReplica(replica).catch(() => replica);
      }

      expect((await updateReplica(replica)).features).toEqual(expectedFeatures);
    }),
  ));
