import {
  createAdminImportWriter,
  readTownSnapshot,
} from '../../../scripts/features/admin-import-writer';
import { buildFeature } from '../../support/builders';
import { IMPORT_RECORD } from '../../support/import-builders';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

const addFeature = (importId: string, name: string) =>
  createAdminImportWriter(server.firestore).addImportedFeatures(
    { ...IMPORT_RECORD, id: importId },
    [buildFeature({ id: 'lamp', name })],
  );

const readFeature = async () => (await server.firestore.doc('safetyFeatures/lamp').get()).data();

describe('the import command', () => {
  it('writes the features with their import', async () => {
    await addFeature('first', 'Corner');

    expect(await readFeature()).toMatchObject({
      name: 'Corner',
      importId: 'first',
      deleted: false,
    });
    expect(await createAdminImportWriter(server.firestore).listImports()).toMatchObject([
      IMPORT_RECORD,
    ]);
  });

  it('does not overwrite a feature that appeared after planning', async () => {
    await addFeature('first', 'Corner');

    await expect(addFeature('second', 'Other')).rejects.toThrow('Another import has added lamp.');
    expect(await readFeature()).toMatchObject({ name: 'Corner' });
  });

  it('asks for a boundary first', async () => {
    await expect(readTownSnapshot(server.firestore)).rejects.toThrow('The town has no boundary.');
  });
});
