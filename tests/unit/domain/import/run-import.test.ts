import { listCurrentImports } from '@domain/import/import-history';
import { countChanges, runImport } from '@domain/import/run-import';

import { FakeEditorRepository } from '../../../../dev/fakes/fake-editor-repository';
import { createImportDriver } from '../../../support/import-builders';

const buildCsv = (...rows) => ['name,lat,lon,phone', ...rows].join('\n');
const buildLongCsv = (phone = '') =>
  buildCsv(
    ...Array.from(
      { length: 300 },
      (_, index) => `Hall ${index},51.45,${-2.62 + index / 1e4},${phone}`,
    ),
  );
const HALL = 'Hall,51.45,-2.59,101';
const CHANGED_HALL = 'Hall,51.45,-2.59,111';
const INN = 'Inn,51.46,-2.59';
const PUB = 'Pub,51.455,-2.59';

let repository;
let town;

beforeEach(() => {
  repository = new FakeEditorRepository();
  town = createImportDriver(repository);
});

async function interruptAfterOneBatch(runTask) {
  repository.maxWriteCount = repository.writeAttemptCount + 1;
  await expect(runTask()).rejects.toThrow('maxWriteCount');
  repository.maxWriteCount = Infinity;
}

describe('runImport', () => {
  it('reports progress after each batch', async () => {
    const onProgress = jest.fn();

    await town.importText(buildLongCsv(), { onProgress });

    expect(onProgress.mock.calls.map(([{ doneCount }]) => doneCount)).toEqual([0, 200, 300]);
  });

  it('records an interrupted import as unfinished', async () => {
    await interruptAfterOneBatch(() => town.importText(buildLongCsv()));

    expect(await repository.listImports()).toMatchObject([
      { state: 'importing', featureCount: 200 },
    ]);
  });

  it('continues an interrupted import under the same id, without duplicates', async () => {
    await interruptAfterOneBatch(() => town.importText(buildLongCsv()));

    await town.importText(buildLongCsv());

    expect(await repository.listImports()).toMatchObject([
      { state: 'complete', featureCount: 300 },
    ]);
    expect(await town.listFeatures()).toHaveLength(300);
  });

  it('does not overwrite an edit that was made after the preview', async () => {
    await town.importText(buildCsv(HALL));
    const { record, changes } = await town.planText(buildCsv(CHANGED_HALL));
    await town.editFeature('Hall', { active: false });

    await expect(runImport(repository, record, changes, jest.fn())).rejects.toThrow('revision');
  });
});

describe('undoImport', () => {
  it('restores the previous edition', async () => {
    await town.importText(buildCsv(HALL, INN));
    await town.importText(buildCsv(CHANGED_HALL, PUB));

    await town.undoImport('import-2');

    expect(await town.listFeatures()).toMatchObject([
      { name: 'Hall', phone: '101' },
      { name: 'Inn' },
    ]);
  });

  it('applies only to the latest edition of a list', async () => {
    await town.importText(buildCsv(HALL));
    await town.importText(buildCsv(HALL, INN));

    expect(listCurrentImports(await repository.listImports())).toMatchObject([{ id: 'import-2' }]);
  });

  it('keeps a row that a later list also has', async () => {
    await town.importText(buildCsv(HALL, INN));
    await town.importText(buildCsv(HALL, PUB), { previousImport: null });

    await town.undoImport('import-1');

    expect(await town.listNames()).toEqual(['Hall', 'Pub']);
  });

  it('removes a shared row once both lists are undone', async () => {
    await town.importText(buildCsv(HALL));
    await town.importText(buildCsv(HALL), { previousImport: null });

    await town.undoImport('import-1');
    await town.undoImport('import-2');

    expect(await town.listNames()).toEqual([]);
  });

  it('keeps an added feature that an editor has changed', async () => {
    await town.importText(buildCsv(HALL, INN));
    await town.editFeature('Hall', { note: 'Ring the bell' });

    await town.undoImport('import-1');

    expect(await town.listNames()).toEqual(['Hall']);
  });

  it('keeps a later edit of a field that the import changed', async () => {
    await town.importText(buildCsv(HALL));
    await town.importText(buildCsv(CHANGED_HALL));
    await town.editFeature('Hall', { phone: '999' });

    await town.undoImport('import-2');

    expect(await town.listFeatures()).toMatchObject([{ phone: '999' }]);
  });

  it('counts only the features that it removes', async () => {
    await town.importText(buildCsv(HALL, INN, PUB));
    await town.editFeature('Hall', { active: false });
    await town.deleteFeature('Inn');

    const { changes, retainedCount } = await town.planUndoOf('import-1');

    expect([countChanges(changes).removed, retainedCount]).toEqual([1, 1]);
  });

  it('lets a row that an editor deleted be imported again', async () => {
    await town.importText(buildCsv(HALL, INN));
    await town.deleteFeature('Hall');
    await town.undoImport('import-1');

    await town.importText(buildCsv(HALL, INN));

    expect(await town.listNames()).toEqual(['Hall', 'Inn']);
  });

  it('can be run again after an interruption', async () => {
    await town.importText(buildLongCsv('101'));
    await town.importText(buildLongCsv('111'));
    await interruptAfterOneBatch(() => town.undoImport('import-2'));

    await town.undoImport('import-2');

    expect((await town.listFeatures()).map(({ phone }) => phone)).toEqual(Array(300).fill('101'));
  });
});
