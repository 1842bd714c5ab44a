import { offsetCoordinates } from '@domain/geometry/coordinates';
import { NO_FILTER } from '@domain/import/filter-rows';
import { planImport } from '@domain/import/plan-import';
import { countChanges } from '@domain/import/run-import';
import { runAllSteps } from '@domain/incremental-task';

import { FakeEditorRepository } from '../../../../dev/fakes/fake-editor-repository';
import { buildFeature } from '../../../support/builders';
import {
  BRISTOL_BOUNDARY,
  BRISTOL_BOUNDS,
  createImportDriver,
  parseText,
} from '../../../support/import-builders';

const buildCsv = (...rows) => ['name,lat,lon,hours,phone', ...rows].join('\n');
const buildCsvWithIds = (...rows) => ['id,name,lat,lon', ...rows].join('\n');
const HALL = 'Hall,51.45,-2.59,24/7';
const INN = 'Inn,51.46,-2.59,24/7';
const EARLY_HALL = 'Hall,51.45,-2.59,Daily 09:00-17:00';
const OFFICE_WEEK = Array(7).fill([['09:00', '17:00']]);
const LATE_WEEK = Array(7).fill([['18:00', '23:00']]);
const NO_CHANGES = { changes: [], conflicts: [] };

let repository;
let town;

beforeEach(() => {
  repository = new FakeEditorRepository();
  town = createImportDriver(repository);
});

describe('a newer edition', () => {
  it('counts added, changed, removed and unchanged rows', async () => {
    await town.importText(buildCsv(HALL, INN, 'Pub,51.455,-2.59'));

    const plan = await town.planText(buildCsv(EARLY_HALL, INN, 'Shop,51.456,-2.59'));

    expect(countChanges(plan.changes)).toEqual({ added: 1, changed: 1, removed: 1, linked: 0 });
    expect(plan.unchangedCount).toBe(1);
  });

  it('applies changed hours', async () => {
    await town.importText(buildCsv(HALL));

    await town.importText(buildCsv(EARLY_HALL));

    expect(await town.listFeatures()).toMatchObject([{ openingHours: OFFICE_WEEK }]);
  });

  it('adds a new venue at the coordinates of another', async () => {
    await town.importText(buildCsv(HALL));

    await town.importText(buildCsv('Cafe,51.45,-2.59', HALL));

    expect(await town.listNames()).toEqual(['Cafe', 'Hall']);
  });

  it('moves a feature by 2 m', async () => {
    await town.importText(buildCsv(HALL));

    const { changes } = await town.planText(buildCsv('Hall,51.450018,-2.59,24/7'));

    expect(changes).toMatchObject([{ kind: 'changed', after: { lat: 51.450018 } }]);
  });

  it('changes nothing when saved with one decimal place fewer', async () => {
    await town.importText(buildCsv('Hall,51.450015,-2.590015'));

    expect(await town.planText(buildCsv('Hall,51.45001,-2.59002'))).toMatchObject(NO_CHANGES);
  });

  it('keeps the precise position when saved with four decimal places', async () => {
    await town.importText(buildCsv('Hall,51.45004,-2.59004'));

    expect(await town.planText(buildCsv('Hall,51.4500,-2.5900'))).toMatchObject(NO_CHANGES);
  });

  it('keeps two neighbours whose rows rounding has made identical', async () => {
    await town.importText(buildCsv('Lamp,51.450011,-2.59', 'Lamp,51.450014,-2.59'));

    const plan = await town.planText(buildCsv('Lamp,51.45001,-2.59', 'Lamp,51.45001,-2.59'));

    expect(plan).toMatchObject({ ...NO_CHANGES, rejectedRows: [] });
  });

  it('pairs neighbours of one name by distance', async () => {
    await town.importText(buildCsv('Lamp,51.450001,-2.59', 'Lamp,51.450041,-2.59'));

    const plan = await town.planText(buildCsv('Lamp,51.45004,-2.59', 'Lamp,51.45,-2.59'));

    expect(plan).toMatchObject(NO_CHANGES);
  });

  it('matches by id after a rename and a move', async () => {
    await town.importText(buildCsvWithIds('A1,Hall,51.45,-2.59'));

    const { changes } = await town.planText(buildCsvWithIds('A1,Town hall,51.46,-2.59'));

    expect(changes).toMatchObject([
      { kind: 'changed', after: { name: 'Town hall', assetId: 'A1' } },
    ]);
  });

  it('keeps an edit with its feature when the rows are renumbered', async () => {
    await town.importText(buildCsvWithIds('1,Hall,51.45,-2.59', '2,Inn,51.46,-2.59'));
    await town.editFeature('Inn', { active: false });

    await town.importText(buildCsvWithIds('1,Inn,51.46,-2.59'));

    expect(await town.listFeatures()).toMatchObject([{ name: 'Inn', assetId: '1', active: false }]);
  });

  it.each([
    ['hours', 'Inn,51.46,-2.59,9-5'],
    ['coordinates', 'Inn,51.46,west'],
  ])('keeps the feature of a row with unreadable %s', async (_value, row) => {
    await town.importText(buildCsv(HALL, INN));

    await town.importText(buildCsv(HALL, row));

    expect(await town.listNames()).toEqual(['Hall', 'Inn']);
  });

  it('is recognised under another file name', async () => {
    await town.importText(buildCsv(HALL, INN), { fileName: 'january.csv' });

    await town.importText(buildCsv(HALL), { fileName: 'march.csv' });

    expect(await town.listNames()).toEqual(['Hall']);
  });
});

describe('another list', () => {
  it('leaves the first unchanged, even when both number their rows from 1', async () => {
    await town.importText(buildCsvWithIds('1,Hall,51.45,-2.59'), { fileName: 'council.csv' });

    await town.importText(buildCsvWithIds('1,Inn,51.46,-2.59'), { fileName: 'pubs.csv' });

    expect(await town.listNames()).toEqual(['Hall', 'Inn']);
  });

  it('can be other rows of the same file', async () => {
    const selectName = (name) => ({
      ...NO_FILTER,
      conditions: [{ column: 'name', values: [name] }],
    });
    await town.importText(buildCsv(HALL, INN), { filter: selectName('Hall') });

    await town.importText(buildCsv(HALL, INN), { filter: selectName('Inn') });

    expect(await town.listNames()).toEqual(['Hall', 'Inn']);
  });

  it('sets the empty fields of a manually added feature', async () => {
    const fields = { name: 'Hall', lat: 51.45, lon: -2.59, openingHours: null, phone: '101' };
    await repository.createFeature('by-hand', buildFeature(fields));

    await town.importText(buildCsv(EARLY_HALL));

    expect(await town.listFeatures()).toMatchObject([
      { id: 'by-hand', phone: '101', openingHours: OFFICE_WEEK },
    ]);
  });
});

describe('a feature that an editor has changed', () => {
  beforeEach(() => town.importText(buildCsv(HALL, INN)));

  it.each([{ name: 'Town hall' }, { lat: 51.455 }, { type: 'guardian' }, { active: false }])(
    'keeps %j while its row is unchanged',
    async (changes) => {
      await town.editFeature('Hall', changes);

      expect(await town.planText(buildCsv(HALL, INN))).toMatchObject(NO_CHANGES);
    },
  );

  it('takes a change to another field', async () => {
    await town.editFeature('Hall', { active: false });

    await town.importText(buildCsv(EARLY_HALL, INN));

    expect(await town.findFeature('Hall')).toMatchObject({
      active: false,
      openingHours: OFFICE_WEEK,
    });
  });

  it.each([
    [undefined, LATE_WEEK],
    ['keep', LATE_WEEK],
    ['accept', OFFICE_WEEK],
  ])('follows the choice %s when the file changes the same field', async (choice, expected) => {
    await town.editFeature('Hall', { openingHours: LATE_WEEK });

    await town.importText(buildCsv(EARLY_HALL, INN), { choice });

    expect((await town.findFeature('Hall')).openingHours).toEqual(expected);
  });

  it('has no conflict after a choice', async () => {
    await town.editFeature('Hall', { openingHours: LATE_WEEK });
    await town.importText(buildCsv(EARLY_HALL, INN), { choice: 'keep' });

    expect(await town.planText(buildCsv(EARLY_HALL, INN))).toMatchObject(NO_CHANGES);
  });

  it('requires a choice when its row is removed from the file', async () => {
    repository.editorId = 'morgan';
    await town.editFeature('Hall', { lat: 51.455 });

    expect(await town.planText(buildCsv(INN))).toMatchObject({
      changes: [],
      conflicts: [{ kind: 'gone', fieldNames: ['position'], editorId: 'morgan' }],
    });
  });

  it('stays deleted while its row is unchanged', async () => {
    await town.deleteFeature('Hall');

    await town.importText(buildCsv(HALL, INN), { choice: 'accept' });

    expect(await town.listNames()).toEqual(['Inn']);
  });

  it('can be added back after its deletion', async () => {
    await town.deleteFeature('Hall');

    await town.importText(buildCsv(EARLY_HALL, INN), { choice: 'accept' });

    expect(await town.findFeature('Hall')).toMatchObject({ openingHours: OFFICE_WEEK });
  });
});

describe('a row with only an address', () => {
  const TEXT = 'name,address\nHall,1 Mill Lane';
  const findPlace = () => buildFeature({ name: 'Mill Lane', lat: 51.45, lon: -2.59 });

  it('waits for the editor to confirm its position', async () => {
    expect(await town.planText(TEXT, { findPlace })).toMatchObject({
      changes: [],
      conflicts: [{ kind: 'located', lookUp: { address: '1 Mill Lane', placeName: 'Mill Lane' } }],
    });
  });

  it('is confirmed only once', async () => {
    await town.importText(TEXT, { findPlace, choice: 'accept' });

    expect(await town.planText(TEXT, { findPlace })).toMatchObject(NO_CHANGES);
  });

  it('keeps the position that an earlier edition gave until the editor decides', async () => {
    await town.importText(buildCsvWithIds('A1,Hall,51.46,-2.59'));

    await town.importText('id,name,address\nA1,Hall,1 Mill Lane', { findPlace });

    expect(await town.listFeatures()).toMatchObject([{ lat: 51.46 }]);
  });
});

describe('planImport', () => {
  it('adds identical rows once', async () => {
    expect(await town.planText(buildCsv(HALL, HALL))).toMatchObject({
      changes: [{ kind: 'added' }],
      rejectedRows: [{ label: 'Line 3', reason: 'It repeats line 2.' }],
    });
  });

  it('measures 2 km from the boundary itself, not from its bounding box', async () => {
    const corner = { lat: BRISTOL_BOUNDS.maxLat, lon: BRISTOL_BOUNDS.maxLon };
    const rows = [1400, 1430]
      .map((offsetM) => offsetCoordinates(corner, offsetM, offsetM))
      .map(({ lat, lon }) => `Hall,${lat},${lon}`);

    const { rejectedRows } = await town.planText(buildCsv(...rows));

    expect(rejectedRows).toEqual([
      { label: 'Line 3', reason: 'It is more than 2 km from the town-centre boundary.' },
    ]);
  });

  it('refuses to exceed 50,000 features', async () => {
    const features = Array(49_999).fill(buildFeature({ type: 'cctv', deleted: false }));
    const request = {
      id: 'new',
      fileName: 'a.csv',
      type: 'light',
      filter: null,
      previousImport: null,
    };
    const snapshot = { boundary: BRISTOL_BOUNDARY, features, imports: [] };

    const steps = planImport(await parseText(buildCsv(HALL, INN)), request, snapshot);

    expect(() => runAllSteps(steps)).toThrow(
      'A town can have 50,000 features. It has 49,999, and this would add 2.',
    );
  });
});
