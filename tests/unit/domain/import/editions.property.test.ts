import fc from 'fast-check';

import { listCurrentImports } from '@domain/import/import-history';

import { FakeEditorRepository } from '../../../../dev/fakes/fake-editor-repository';
import { createImportDriver } from '../../../support/import-builders';

const NAMES = ['Arms', 'Bar', 'Cafe', 'Diner', 'Hall'];
const METRE_DEGREES = 1 / 111_195;

// Venues share two sites, and move by up to 6 m between editions.
const rowArbitrary = fc.record({
  name: fc.constantFrom(...NAMES),
  offsetM: fc.constantFrom(0, 2, 6),
  phone: fc.constantFrom(null, '101', '111'),
  note: fc.constantFrom(null, 'Ring', 'Knock'),
  isRepeated: fc.boolean(),
});
const editionArbitrary = fc.uniqueArray(rowArbitrary, {
  minLength: 1,
  selector: ({ name }) => name,
});
const editArbitrary = fc.record({
  name: fc.constantFrom(...NAMES),
  changes: fc.constantFrom(
    { phone: '999' },
    { note: 'Side door' },
    { active: false },
    { lat: 51.465 },
    'delete',
  ),
});
const historyArbitrary = fc.record({
  hasIds: fc.boolean(),
  rounds: fc.array(
    fc.record({ edition: editionArbitrary, edits: fc.array(editArbitrary, { maxLength: 3 }) }),
    { minLength: 1, maxLength: 6 },
  ),
});

function buildFields({ name, offsetM, phone, note }) {
  const lat = 51.450005 + (NAMES.indexOf(name) % 2) / 1000 + offsetM * METRE_DEGREES;
  return { name, lat: Number(lat.toFixed(7)), phone, note, active: true };
}

function buildCsv(edition, hasIds) {
  const lines = edition.flatMap((row) => {
    const { name, lat, phone, note } = buildFields(row);
    const line = [hasIds ? `ID-${name}` : '', name, lat, -2.59, phone, note].join();
    return row.isRepeated ? [line, line] : [line];
  });
  return ['id,name,lat,lon,phone,note', ...lines].join('\n');
}

/** The expected map: each venue's latest row under its editors' changes, which take precedence. */
function createModel() {
  const venues = new Map();
  let listedNames = [];
  return {
    applyEdition(edition) {
      listedNames = edition.map(({ name }) => name);
      for (const [name, { edits }] of venues) if (!edits) venues.delete(name);
      for (const row of edition) {
        venues.set(row.name, { ...venues.get(row.name), row: buildFields(row) });
      }
    },
    applyEdit({ name, changes }) {
      // Deleting a venue that was removed from the file does not reject a later row for it.
      if (changes === 'delete' && !listedNames.includes(name)) return void venues.delete(name);
      const venue = venues.get(name);
      venue.edits = { ...venue.edits, ...(changes === 'delete' ? { deleted: true } : changes) };
    },
    listFeatures: () =>
      [...venues.values()]
        .map(({ row, edits }) => ({ ...row, ...edits }))
        .filter(({ deleted }) => !deleted)
        .sort((first, second) => first.name.localeCompare(second.name)),
  };
}

async function replayHistory({ hasIds, rounds }) {
  const repository = new FakeEditorRepository();
  const town = createImportDriver(repository);
  const model = createModel();
  async function importEdition(edition, choice) {
    const [previousImport = null] = listCurrentImports(await repository.listImports());
    return town.importText(buildCsv(edition, hasIds), { previousImport, choice });
  }

  for (const { edition, edits } of rounds) {
    await importEdition(edition, 'keep');
    model.applyEdition(edition);
    for (const edit of edits) {
      if (!(await town.findFeature(edit.name))) continue;
      if (edit.changes === 'delete') await town.deleteFeature(edit.name);
      else await town.editFeature(edit.name, edit.changes);
      model.applyEdit(edit);
    }
  }
  return { town, model, importEdition };
}

describe('any sequence of editions and edits', () => {
  it('leaves exactly the last edition plus the editors’ changes', () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, async (history) => {
        const { town, model } = await replayHistory(history);

        expect(await town.listFeatures()).toMatchObject(model.listFeatures());
      }),
      { numRuns: 200 },
    ));

  it('is restored by undoing one more import, whichever way its conflicts were decided', () =>
    fc.assert(
      fc.asyncProperty(
        historyArbitrary,
        editionArbitrary,
        fc.constantFrom('keep', 'accept'),
        async (history, edition, choice) => {
          const { town, model, importEdition } = await replayHistory(history);

          await town.undoImport((await importEdition(edition, choice)).id);

          expect(await town.listFeatures()).toMatchObject(model.listFeatures());
        },
      ),
      { numRuns: 200 },
    ));

  it('has nothing to change when its last edition is imported again', () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, async (history) => {
        const { importEdition } = await replayHistory(history);

        const record = await importEdition(history.rounds.at(-1).edition, 'keep');

        expect(record).toMatchObject({ featureCount: 0, changedCount: 0, removedCount: 0 });
      }),
    ));
});
