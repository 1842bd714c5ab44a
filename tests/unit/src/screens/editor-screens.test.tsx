import { screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { createPolygon } from '@domain/editor/boundary';
import { exportFeaturesAsCsv } from '@domain/file-export/write-features';

import { buildFeature, buildPosition, buildUser } from '../../../support/builders';
import { buildFile, createImportDriver } from '../../../support/import-builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { fillField, pressButton, pressControl } from '../../../support/screen-actions';

const CORNERS = [
  buildPosition(-500, -500),
  buildPosition(500, -500),
  buildPosition(500, 500),
  buildPosition(-500, 500),
];
const HALL = buildFeature({ id: 'hall', name: 'Hall' });

const MORGAN = { id: 'morgan', displayName: 'Morgan', email: 'morgan@example.test' };

function renderEditorApp({ hasTown = true, hall = HALL } = {}) {
  return renderApp({
    user: buildUser({ role: 'editor' }),
    async arrange({ features, editor, functions }) {
      functions.handlers.listEditors = () => ({ editors: [MORGAN] });
      editor.editorId = MORGAN.id;
      if (!hasTown) return features.boundary.emit(null);
      features.saveBoundary(createPolygon(CORNERS));
      await editor.saveBoundary({ base: null, edited: createPolygon(CORNERS) });
      features.saveFeatures([hall]);
      await editor.createFeature(hall.id, hall);
      editor.writeAttemptCount = 0;
    },
  });
}

async function renderHallForm(overrides = {}) {
  const hall = { ...HALL, ...overrides };
  const app = await renderEditorApp({ hall });
  await openScreen('EditorFeature', { featureId: hall.id, fields: hall });
  return app;
}

const getButton = (name) => screen.getByRole('button', { name });

function pressMap({ lat, lon }) {
  const map = screen.UNSAFE_getAllByType(MapView).at(-1);
  return updateApp(() =>
    map.props.onPress({ nativeEvent: { coordinate: { latitude: lat, longitude: lon } } }),
  );
}

describe('the editor', () => {
  it.each(['Editor', 'EditorBoundary'] as const)('keeps a walker out of %s', async (screenName) => {
    await renderApp();

    await openScreen(screenName);

    expect(screen.getByText('For editors only')).toBeVisible();
  });

  it('guides a new deployment to the boundary first', async () => {
    await renderEditorApp({ hasTown: false });

    await openScreen('Editor');

    expect(getButton(/Draw the boundary/)).toBeEnabled();
    expect(getButton(/Import lights and cameras/)).toBeDisabled();
  });

  it('does not offer to draw a boundary when only the features have loaded', async () => {
    await renderApp({
      user: buildUser({ role: 'editor' }),
      arrange: ({ features }) => features.saveFeatures([HALL]),
    });

    await openScreen('Editor');

    expect(screen.queryByText(/Draw the boundary/)).toBeNull();
  });

  it('does not offer to draw a boundary before the town has loaded', async () => {
    await renderApp({
      user: buildUser({ role: 'editor' }),
      arrange: ({ features }) => void (features.isReachable = false),
    });

    await openScreen('Editor');

    expect(getButton('Edit the boundary')).toBeDisabled();
  });

  it.each([
    ['Editor', undefined],
    ['EditorBoundary', undefined],
    ['EditorFeature', { featureId: HALL.id, fields: HALL }],
  ])('has an SOS button on %s', async (screenName, params) => {
    await renderEditorApp();

    await openScreen(screenName, params);

    expect(getButton('SOS')).toBeVisible();
  });

  it('opens a feature from the search', async () => {
    await renderEditorApp();
    await openScreen('EditorSearch');

    await pressButton(/^Hall/);

    expect(screen.getByText('Edit safe space')).toBeVisible();
  });
});

describe('the feature form', () => {
  it('saves a moved feature', async () => {
    const { services } = await renderHallForm();

    await pressMap({ lat: 60.168, lon: 24.941 });
    await pressButton('Save changes');

    expect(services.editor.features.get('hall')).toMatchObject({
      name: 'Hall',
      lat: 60.168,
      lon: 24.941,
    });
  });

  it('saves hours typed once and copied to the weekdays', async () => {
    const { services } = await renderHallForm();

    await pressButton(/Opening hours/);
    await pressControl('Set times', 'tab');
    await fillField('Closes, period 1', '0230');
    await pressButton('Copy to Mon–Fri');
    await pressButton('Done');
    await pressButton('Save changes');

    expect(services.editor.features.get('hall').openingHours).toEqual([
      ...Array(5).fill([['09:00', '02:30']]),
      [],
      [],
    ]);
  });

  it('asks what 9 to 5 means', async () => {
    const { services } = await renderHallForm();
    await pressButton(/Opening hours/);
    await pressControl('Set times', 'tab');
    await fillField('Opens, period 1', '9');
    await fillField('Closes, period 1', '5');

    await pressButton('Done');
    await pressButton('09:00–17:00');
    await pressButton('Done');
    await pressButton('Save changes');

    expect(services.editor.features.get('hall').openingHours[0]).toEqual([['09:00', '17:00']]);
  });

  it('asks before a change of type removes the hours', async () => {
    const { services } = await renderHallForm({
      openingHours: Array(7).fill([['09:00', '17:00']]),
    });
    await pressControl('Light', 'tab');

    await pressButton('Save changes');

    expect(screen.getByText(/saving removes these: Every day 09:00–17:00/)).toBeVisible();
    expect(services.editor.writeAttemptCount).toBe(0);
  });

  it('deactivates a feature that the boundary has left far away', async () => {
    const { services } = await renderHallForm(buildPosition(0, 6_000));

    await pressControl('Active', 'switch');
    await pressButton('Save changes');

    expect(services.editor.features.get('hall').active).toBe(false);
  });

  it('keeps what another editor changed meanwhile', async () => {
    const { services } = await renderHallForm();
    await services.editor.updateFeature('hall', { base: HALL, edited: { ...HALL, active: false } });

    await fillField('Name', 'Town hall');
    await pressButton('Save changes');

    expect(services.editor.features.get('hall')).toMatchObject({
      name: 'Town hall',
      active: false,
    });
  });

  it.each([
    ['Keep theirs', 'Old hall'],
    ['Save mine', 'Town hall'],
  ])('resolves a conflict with %s, and saves the other changes', async (label, name) => {
    const { services } = await renderHallForm();
    await services.editor.updateFeature('hall', {
      base: HALL,
      edited: { ...HALL, name: 'Old hall' },
    });
    await fillField('Name', 'Town hall');
    await pressMap({ lat: 60.168, lon: 24.941 });
    await pressButton('Save changes');
    expect(screen.getByText(/also changed by Morgan/)).toBeVisible();

    await pressButton(label);

    expect(services.editor.features.get('hall')).toMatchObject({ name, lat: 60.168 });
  });

  it('refuses a position more than 2 km from the boundary', async () => {
    await renderHallForm();

    await pressMap(buildPosition(0, 2_950));

    expect(screen.getByText(/This is 2.5 km from the town-centre boundary/)).toBeVisible();
    expect(getButton('Save changes')).toBeDisabled();
  });

  it('shows a refused write and does not retry it', async () => {
    const { services } = await renderHallForm();
    services.editor.isRefusing = true;
    await fillField('Name', 'Town hall');

    await pressButton('Save changes');
    await updateApp(undefined, 60_000);

    expect(screen.getByText(/Your account isn’t allowed to do that/)).toBeVisible();
    expect(services.editor.writeAttemptCount).toBe(1);
  });

  it('cannot save offline', async () => {
    const { device } = await renderHallForm();

    await updateApp(() => device.network.setOnline(false));

    expect(getButton('Save changes')).toBeDisabled();
  });

  it('asks before discarding a change', async () => {
    await renderHallForm();
    await fillField('Name', 'Town hall');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('deletes a feature after confirmation', async () => {
    const { services } = await renderHallForm();

    await pressButton('Delete this feature');
    await pressButton('Delete');

    expect(services.editor.listLiveFeatures()).toEqual([]);
  });
});

describe('drawing the boundary', () => {
  async function drawBoundary(vertices) {
    const app = await renderEditorApp({ hasTown: false });
    await openScreen('EditorBoundary');
    for (const vertex of vertices) await pressMap(vertex);
    return app;
  }

  it('saves the tapped corners', async () => {
    const { services } = await drawBoundary(CORNERS);

    await pressButton('Save boundary');

    expect(services.editor.boundary.polygon).toEqual(createPolygon(CORNERS));
  });

  it('refuses a polygon that crosses itself', async () => {
    await drawBoundary([CORNERS[0], CORNERS[2], CORNERS[1], CORNERS[3]]);

    expect(screen.getByText(/The boundary crosses itself/)).toBeVisible();
    expect(getButton('Save boundary')).toBeDisabled();
  });
});

describe('editing the boundary', () => {
  const DISTANT_CORNERS = [
    buildPosition(6_000, 0),
    buildPosition(6_500, 0),
    buildPosition(6_000, 500),
  ];
  const OTHER_BOUNDARY = createPolygon(CORNERS.slice(0, 3));

  async function saveBoundary(editor, edited) {
    await editor.saveBoundary({ base: editor.boundary.polygon, edited });
  }

  it('warns before saving one that is 6 km from the town', async () => {
    const { services } = await renderEditorApp();
    await openScreen('EditorBoundary');
    await pressButton('Start again');
    for (const vertex of DISTANT_CORNERS) await pressMap(vertex);

    await pressButton('Save boundary');
    await updateApp(undefined, 100);

    expect(screen.getByText(/covers none of the town’s streets.*1 feature would be/)).toBeVisible();
    expect(services.editor.writeAttemptCount).toBe(0);
  });

  it('restores the previous one', async () => {
    const { services } = await renderEditorApp();
    await saveBoundary(services.editor, createPolygon(DISTANT_CORNERS));
    await updateApp(() => services.features.saveBoundary(createPolygon(DISTANT_CORNERS)));
    await openScreen('EditorBoundary');

    await pressButton('Go back to the previous boundary');
    await pressButton('Save boundary');
    await updateApp(undefined, 100);

    expect(services.editor.boundary.polygon).toEqual(createPolygon(CORNERS));
  });

  it('does not overwrite one that another editor saved meanwhile', async () => {
    const { services } = await renderEditorApp();
    await openScreen('EditorBoundary');
    await pressMap(buildPosition(0, 600));
    await saveBoundary(services.editor, OTHER_BOUNDARY);

    await pressButton('Save boundary');
    await updateApp(undefined, 100);

    expect(screen.getByText(/A different boundary was saved by Morgan/)).toBeVisible();
    expect(services.editor.boundary.polygon).toEqual(OTHER_BOUNDARY);
  });
});

describe('importing', () => {
  const { lat, lon } = buildPosition(50, 50);
  const LIGHTS = `name,lat,lon\nCorner,${lat},${lon}\nLost,,`;

  const waitForPlan = async () => {
    await updateApp(undefined, 100);
    await updateApp(undefined, 100);
  };

  async function chooseFile(text: string, arrange = async (_driver) => {}) {
    const app = await renderEditorApp();
    await arrange(createImportDriver(app.services.editor, createPolygon(CORNERS)));
    app.device.filePicker.file = buildFile(text);
    await openScreen('EditorImport');
    await pressButton('Choose a file');
    return app;
  }

  async function previewLights(...args: Parameters<typeof chooseFile>) {
    const app = await chooseFile(...args);
    await pressButton(/^Street lights/);
    await waitForPlan();
    return app;
  }

  it('asks for the type before it offers to add anything', async () => {
    await chooseFile(LIGHTS);
    await waitForPlan();

    expect(screen.getByText('What does this file list?')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  });

  it('needs no type for an export, and finds nothing to change', async () => {
    await chooseFile(exportFeaturesAsCsv([HALL]));
    await waitForPlan();

    expect(getButton('Nothing to change')).toBeDisabled();
  });

  it('leaves out names with an excluded word', async () => {
    await previewLights(`${LIGHTS}\nLift,${lat},${lon}`);

    await fillField('Leave out names with these words', 'lift');
    await waitForPlan();

    expect(getButton('Add 1 street light')).toBeEnabled();
  });

  it('applies a newer file only after the editor has decided', async () => {
    const { services } = await previewLights(LIGHTS, async (town) => {
      await town.importText(`${LIGHTS}\nQuay,${lat},${lon}`, { type: 'light' });
      await town.editFeature('Quay', buildPosition(80, 80));
    });
    expect(screen.getByText('Moved by Morgan, and now gone from the file')).toBeVisible();
    expect(getButton('1 decision to make')).toBeDisabled();

    await pressControl('Remove it', 'radio');
    await pressButton('Apply 1 change');

    expect(services.editor.listLiveFeatures()).toMatchObject([
      { name: 'Hall' },
      { name: 'Corner' },
    ]);
  });

  it('shows who made a past import', async () => {
    await previewLights(LIGHTS);

    await pressButton('Add 1 street light');

    expect(screen.getByText(/Imported by Morgan/)).toBeVisible();
  });

  it('previews a rejected row with its reason', async () => {
    await previewLights(LIGHTS);

    expect(screen.getByText('Line 3')).toBeVisible();
    expect(screen.getByText('It has no position.')).toBeVisible();
  });

  it('says why a file cannot be read', async () => {
    await chooseFile('name,postcode\nHall,BS1');

    expect(screen.getByText(/No position columns were found/)).toBeVisible();
  });

  it('offers the remaining rows after an interruption', async () => {
    const { services } = await previewLights(LIGHTS);
    services.editor.maxWriteCount = 0;

    await pressButton('Add 1 street light');
    await waitForPlan();

    expect(screen.getByText('The import stopped')).toBeVisible();
    expect(getButton('Add 1 street light')).toBeEnabled();
  });

  it('undoes an import from the list of past imports', async () => {
    const { services } = await previewLights(LIGHTS);
    await pressButton('Add 1 street light');

    await pressButton('Undo lights.csv');
    await pressButton('Undo import');

    expect(services.editor.listLiveFeatures()).toMatchObject([{ id: 'hall' }]);
    expect(screen.getByText('Undone')).toBeVisible();
  });
});

it('grants the editor role by e-mail', async () => {
  const { services } = await renderEditorApp();
  await openScreen('EditorAccounts');

  await fillField('E-mail', ' Sam@Example.test');
  await pressButton('Make editor');

  expect(services.functions.getRequests('setEditorRole')).toEqual([
    { email: 'sam@example.test', isEditor: true },
  ]);
});
