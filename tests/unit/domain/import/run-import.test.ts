import { createPolygon, listCorners } from '@domain/editor/boundary';
import { offsetCoordinates } from '@domain/geometry/coordinates';
import { planImport } from '@domain/import/plan-import';
import { runImport, undoImport } from '@domain/import/run-import';

import { FakeEditorRepository } from '../../../../dev/fakes/fake-editor-repository';
import { BRISTOL_BOUNDS, parseText } from '../../../support/import-builders';

const boundary = createPolygon(listCorners(BRISTOL_BOUNDS));
const NORTH_EAST_CORNER = { lat: BRISTOL_BOUNDS.maxLat, lon: BRISTOL_BOUNDS.maxLon };

let repository: FakeEditorRepository;
let importCount: number;

beforeEach(() => {
  repository = new FakeEditorRepository();
  importCount = 0;
});

function buildCsv(rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Lamp ${index},51.45,${-2.62 + index / 1e4}`,
  );
  return ['name,lat,lon', ...rows].join('\n');
}

async function planText(text: string) {
  const features = await repository.listFeatureDocuments();
  return planImport(await parseText(text, { type: 'light' }), { boundary, features });
}

async function importText(text: string, onProgress = jest.fn()) {
  importCount += 1;
  const source = { id: `import-${importCount}`, fileName: 'lights.csv', type: 'light' } as const;
  return runImport(repository, source, (await planText(text)).additions, onProgress);
}

async function interruptImport(text: string) {
  repository.maxWriteCount = 1;
  await expect(importText(text)).rejects.toThrow();
  repository.maxWriteCount = Infinity;
}

describe('planImport', () => {
  it('keeps two rows at one position as two features', async () => {
    const { additions } = await planText('lat,lon\n51.45,-2.59\n51.45,-2.59');

    expect(additions.map(({ id }) => id)).toEqual([
      'light_5145000_-259000_1',
      'light_5145000_-259000_2',
    ]);
  });

  it('measures 2 km from the boundary itself, not from its bounding box', async () => {
    const rows = [1400, 1430]
      .map((offsetM) => offsetCoordinates(NORTH_EAST_CORNER, offsetM, offsetM))
      .map(({ lat, lon }) => `${lat},${lon}`);

    const { rejectedRows } = await planText(['lat,lon', ...rows].join('\n'));

    expect(rejectedRows).toEqual([
      { label: 'Line 3', reason: 'It is more than 2 km from the town-centre boundary.' },
    ]);
  });

  it('skips rows imported before, even when renamed and reordered', async () => {
    await importText('name,lat,lon\nA,51.45,-2.59\nB,51.46,-2.59');

    const plan = await planText('name,lat,lon\nY,51.46,-2.59\nX,51.45,-2.59\nZ,51.47,-2.59');

    expect(plan).toMatchObject({ additions: [{ name: 'Z' }], skippedCount: 2 });
  });

  it('skips a row at the position of a feature added by hand', async () => {
    const { additions } = await planText(buildCsv(1));
    await repository.createFeature('by-hand', additions[0]);

    expect((await planText(buildCsv(1))).additions).toEqual([]);
  });

  it.each([
    ['renamed', { name: 'Corner lamp' }],
    ['moved', { lat: 51.46 }],
    ['given another type', { type: 'cctv' }],
    ['deleted', { deleted: true }],
  ])('skips a row whose feature an editor has %s', async (_change, changes) => {
    await importText(buildCsv(1));
    const [feature] = repository.listLiveFeatures();
    repository.features.set(feature.id, { ...feature, ...changes });

    expect(await planText(buildCsv(1))).toMatchObject({ additions: [], skippedCount: 1 });
  });

  it('refuses to exceed 50,000 features', async () => {
    const features = Array(49_999).fill({
      id: 'camera',
      type: 'cctv',
      lat: 51,
      lon: -2,
      deleted: false,
    });
    const parseResult = await parseText(buildCsv(2));

    expect(() => planImport(parseResult, { boundary, features })).toThrow(
      'A town can have 50,000 features. It has 49,999, and this would add 2.',
    );
  });
});

describe('runImport', () => {
  it('reports progress after each batch', async () => {
    const onProgress = jest.fn();

    await importText(buildCsv(300), onProgress);

    expect(onProgress.mock.calls.map(([{ doneCount }]) => doneCount)).toEqual([0, 250, 300]);
  });

  it('records an interrupted import as unfinished', async () => {
    await interruptImport(buildCsv(300));

    expect(await repository.listImports()).toMatchObject([
      { state: 'importing', featureCount: 250 },
    ]);
  });

  it('continues an interrupted import under the same id, without duplicates', async () => {
    await interruptImport(buildCsv(300));

    await importText(buildCsv(300));

    expect(await repository.listImports()).toMatchObject([
      { state: 'complete', featureCount: 300 },
    ]);
    expect(await repository.listImportedFeatureIds('import-1')).toHaveLength(300);
  });
});

describe('undoImport', () => {
  it('removes the features of that import and no others', async () => {
    const record = await importText(buildCsv(2));
    await importText(buildCsv(3));

    await undoImport(repository, record, jest.fn());

    expect(repository.listLiveFeatures()).toMatchObject([{ name: 'Lamp 2' }]);
  });

  it('can be run again after an interruption', async () => {
    const record = await importText(buildCsv(300));
    repository.maxWriteCount = repository.writeAttemptCount + 1;
    await expect(undoImport(repository, record, jest.fn())).rejects.toThrow();
    repository.maxWriteCount = Infinity;

    await undoImport(repository, record, jest.fn());

    expect(repository.listLiveFeatures()).toEqual([]);
    expect(await repository.listImports()).toMatchObject([{ state: 'undone' }]);
  });

  it('lets the file be imported again, except for what an editor deleted', async () => {
    const record = await importText(buildCsv(2));
    await repository.deleteFeature(repository.listLiveFeatures()[0].id);
    await undoImport(repository, record, jest.fn());

    await importText(buildCsv(2));

    expect(repository.listLiveFeatures()).toMatchObject([{ name: 'Lamp 1' }]);
  });
});
