import fc from 'fast-check';

import { listChangedFields } from '@domain/editor/feature-fields';
import { writeCsv } from '@domain/file-export/write-csv';
import { exportFeaturesAsCsv, exportFeaturesAsGeoJson } from '@domain/file-export/write-features';

import { formatMinutes } from '@domain/hours/time-of-day';
import { runAllSteps } from '@domain/incremental-task';
import { FakeEditorRepository } from '../../../../dev/fakes/fake-editor-repository';
import { createImportDriver } from '../../../support/import-builders';

const textArbitrary = fc
  .oneof(
    fc.string({ maxLength: 30 }),
    fc.constantFrom('=1+1', "'=1", '@Bristol', '-', 'None', '/King Street', 'a;b\n"c"', 'Café'),
  )
  .map((text) => text.trim())
  .filter(Boolean);
const periodArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 47 }), fc.integer({ min: 0, max: 48 }))
  .filter(([open, close]) => open !== close)
  .map((halfHours) => halfHours.map((count) => formatMinutes(count * 30)));
const weekArbitrary = fc.array(fc.array(periodArbitrary, { maxLength: 6 }), {
  minLength: 7,
  maxLength: 7,
});
const exceptionArbitrary = fc.record({
  date: fc.constantFrom('2027-12-25', '2028-01-01'),
  periods: fc.array(periodArbitrary, { maxLength: 6 }),
});
const featureArbitrary = fc
  .record({
    type: fc.constantFrom('cctv', 'light', 'guardian', 'safe_space'),
    name: textArbitrary,
    lat: fc.double({ min: 51.44, max: 51.47, noNaN: true }),
    lon: fc.double({ min: -2.62, max: -2.57, noNaN: true }),
    openingHours: fc.option(weekArbitrary),
    hoursExceptions: fc.option(fc.array(exceptionArbitrary, { minLength: 1, maxLength: 2 })),
    phone: fc.constantFrom(null, '0117 496 0000', '+447700900123'),
    active: fc.boolean(),
    note: fc.option(textArbitrary),
    assetId: fc.option(textArbitrary),
  })
  .map((fields) =>
    ['cctv', 'light'].includes(fields.type) || !fields.openingHours
      ? { ...fields, openingHours: null, hoursExceptions: null }
      : fields,
  );
const featuresArbitrary = fc
  .array(featureArbitrary, { minLength: 1, maxLength: 5 })
  .map((features) => features.map((fields, index) => ({ ...fields, id: `feature-${index}` })));

describe.each([
  ['CSV', exportFeaturesAsCsv],
  ['GeoJSON', exportFeaturesAsGeoJson],
])('a %s export', (_format, exportInSteps) => {
  const exportFeatures = (features) => runAllSteps(exportInSteps(features));

  it('imports again with no change', () =>
    fc.assert(
      fc.asyncProperty(featuresArbitrary, async (features) => {
        const repository = new FakeEditorRepository();
        for (const feature of features) await repository.createFeature(feature.id, feature);

        const plan = await createImportDriver(repository).planText(exportFeatures(features), {
          type: null,
        });

        expect(plan).toMatchObject({
          changes: [],
          conflicts: [],
          rejectedRows: [],
          unchangedCount: features.length,
        });
      }),
    ));

  it('recreates every feature in an empty town', () =>
    fc.assert(
      fc.asyncProperty(featuresArbitrary, async (features) => {
        const repository = new FakeEditorRepository();

        await createImportDriver(repository).importText(exportFeatures(features), { type: null });

        const differences = features.flatMap((feature) =>
          listChangedFields(feature, repository.features.get(feature.id)),
        );
        expect(differences).toEqual([]);
      }),
    ));

  it('does not overwrite a later edit without a choice', async () => {
    const town = createImportDriver(new FakeEditorRepository());
    await town.importText('name,lat,lon\nHall,51.45,-2.59');
    const text = exportFeatures(await town.listFeatures());
    await town.editFeature('Hall', { active: false });

    expect(await town.planText(text, { type: null })).toMatchObject({
      changes: [],
      conflicts: [{ fieldNames: ['active'] }],
    });
  });
});

describe('writeCsv', () => {
  const writeCell = (value) => runAllSteps(writeCsv(['a', 'b'], [[value, 1]])).split('\r\n')[1];

  it('writes one line for each row of a long table', () => {
    const rows = Array.from({ length: 450 }, (_row, index) => [index]);

    const text = runAllSteps(writeCsv(['a'], rows));

    expect(text.split('\r\n').slice(1, -1)).toEqual(rows.map(String));
  });

  it.each(['=SUM(A1)', '+44 20', '-1+1', '@name', ' =1', '\t=1', '=1\n2'])('escapes %j', (text) => {
    expect(writeCell(text)).toBe(`"'${text}",1`);
  });

  it('leaves a negative number as a number', () => {
    expect(writeCell(-2.59)).toBe('-2.59,1');
  });

  it('quotes text, so that a semicolon starts no cell', () => {
    expect(writeCell('a;=1')).toBe('"a;=1",1');
  });
});
