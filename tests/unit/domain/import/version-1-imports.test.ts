import { featureImportSchema } from '@domain/schemas/editor';
import { safetyFeatureSchema } from '@domain/schemas/feature';

import { FakeEditorRepository } from '../../../../dev/fakes/fake-editor-repository';
import { createImportDriver } from '../../../support/import-builders';
import {
  KING_STREET_ROW,
  LAMP_FILE_HEADER,
  MILL_LANE_ROW,
  VERSION_1_IMPORT,
} from '../../../support/version-1-import';

const buildCsv = (...rows) => [LAMP_FILE_HEADER, ...rows].join('\n');
const BOTH_LAMPS = buildCsv(KING_STREET_ROW, MILL_LANE_ROW);
const OPTIONS = { type: 'light', fileName: 'march.csv' } as const;

let repository;
let town;

beforeEach(() => {
  repository = new FakeEditorRepository();
  town = createImportDriver(repository);
  const { record, featuresById } = VERSION_1_IMPORT;
  repository.imports.set('january', featureImportSchema.parse({ ...record, id: 'january' }));
  for (const [id, feature] of Object.entries(featuresById)) {
    repository.features.set(id, safetyFeatureSchema.parse({ ...feature, id }));
  }
});

describe('an import written by version 1.1.0', () => {
  it('opens with every value', async () => {
    expect(await repository.listImports()).toMatchObject([
      { ...VERSION_1_IMPORT.record, updatedAt: 0 },
    ]);
  });

  it('has its features updated in place, with their asset ids', async () => {
    await town.importText(BOTH_LAMPS, OPTIONS);

    expect(await town.listFeatures()).toMatchObject([
      { id: 'light_5146000_-259000_1', name: 'Mill Lane, outside 12', assetId: 'SL2' },
      { id: 'light_5145000_-259000_1', name: 'Welsh Back, at King Street', assetId: 'SL1' },
    ]);
  });

  it('removes the feature of a row that was removed from the file', async () => {
    await town.importText(buildCsv(MILL_LANE_ROW), OPTIONS);

    expect(await town.listNames()).toEqual(['Mill Lane, outside 12']);
  });

  it('removes the second feature of two identical rows', async () => {
    const id = 'light_5146000_-259000_2';
    repository.features.set(id, { ...(await town.findFeature('o/s 12')), id });

    await town.importText(buildCsv(KING_STREET_ROW, MILL_LANE_ROW, MILL_LANE_ROW), OPTIONS);

    expect(await town.listFeatures()).toHaveLength(2);
  });

  it('reports a conflict for a feature that an editor has moved', async () => {
    await town.editFeature('o/s 12', { lat: 51.465 });

    const { conflicts } = await town.planText(BOTH_LAMPS, OPTIONS);

    expect(conflicts).toMatchObject([
      { mapFields: { name: 'o/s 12' }, fieldNames: ['name', 'position'] },
    ]);
  });

  it('does not restore a feature that an editor has deleted', async () => {
    await town.deleteFeature('o/s 12');

    await town.importText(BOTH_LAMPS, OPTIONS);

    expect(await town.listNames()).toEqual(['Welsh Back, at King Street']);
  });

  it('is matched again after its update is undone', async () => {
    await town.importText(BOTH_LAMPS, OPTIONS);
    await town.undoImport('import-2');

    expect(await town.planText(BOTH_LAMPS, OPTIONS)).toMatchObject({
      changes: [{ kind: 'changed' }, { kind: 'changed' }],
      conflicts: [],
    });
  });

  it('can be undone, keeping what an editor has changed', async () => {
    await town.editFeature('o/s 12', { active: false });

    await town.undoImport('january');

    expect(await town.listNames()).toEqual(['o/s 12']);
  });
});
