import { screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { createPolygon } from '@domain/editor/boundary';

import { buildFeature, buildPosition, buildUser } from '../../../support/builders';
import { buildFile } from '../../../support/import-builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { fillField, pressButton, pressControl } from '../../../support/screen-actions';

const CORNERS = [
  buildPosition(-500, -500),
  buildPosition(500, -500),
  buildPosition(500, 500),
  buildPosition(-500, 500),
];
const HALL = buildFeature({ id: 'hall', name: 'Hall' });

function renderEditorApp({ hasTown = true } = {}) {
  return renderApp({
    user: buildUser({ role: 'editor' }),
    async arrange({ features, editor }) {
      if (!hasTown) return features.boundary.emit(null);
      features.saveBoundary(createPolygon(CORNERS));
      features.saveFeatures([HALL]);
      await editor.createFeature(HALL.id, HALL);
      editor.writeAttemptCount = 0;
    },
  });
}

async function renderHallForm() {
  const app = await renderEditorApp();
  await openScreen('EditorFeature', { featureId: HALL.id, fields: HALL });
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
    await fillField('Closes, period 1', '230');
    await pressButton('Copy to Mon–Fri');
    await pressButton('Done');
    await pressButton('Save changes');

    expect(services.editor.features.get('hall').openingHours).toEqual([
      ...Array(5).fill([['09:00', '02:30']]),
      [],
      [],
    ]);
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

    expect(services.editor.boundary).toEqual(createPolygon(CORNERS));
  });

  it('refuses a polygon that crosses itself', async () => {
    await drawBoundary([CORNERS[0], CORNERS[2], CORNERS[1], CORNERS[3]]);

    expect(screen.getByText(/The boundary crosses itself/)).toBeVisible();
    expect(getButton('Save boundary')).toBeDisabled();
  });
});

describe('importing', () => {
  const { lat, lon } = buildPosition(50, 50);
  const LIGHTS = `name,lat,lon\nCorner,${lat},${lon}\nLost,,`;

  async function chooseFile(text: string) {
    const app = await renderEditorApp();
    app.device.filePicker.file = buildFile(text);
    await openScreen('EditorImport');
    await pressButton('Choose a file');
    return app;
  }

  it('previews a rejected row with its reason', async () => {
    await chooseFile(LIGHTS);

    expect(screen.getByText('Line 3')).toBeVisible();
    expect(screen.getByText('It has no position.')).toBeVisible();
  });

  it('says why a file cannot be read', async () => {
    await chooseFile('name,postcode\nHall,BS1');

    expect(screen.getByText(/No position columns were found/)).toBeVisible();
  });

  it('offers the remaining rows after an interruption', async () => {
    const { services } = await chooseFile(LIGHTS);
    services.editor.maxWriteCount = 0;

    await pressButton('Add 1 street light');

    expect(screen.getByText('The import stopped')).toBeVisible();
    expect(getButton('Add 1 street light')).toBeEnabled();
  });

  it('undoes an import from the list of past imports', async () => {
    const { services } = await chooseFile(LIGHTS);
    await pressButton('Add 1 street light');

    await pressButton('Undo lights.csv');
    await pressButton('Undo import');

    expect(services.editor.listLiveFeatures()).toMatchObject([{ id: 'hall' }]);
    expect(screen.getByText('Undone')).toBeVisible();
  });
});

it('grants the editor role by e-mail', async () => {
  const { services } = await renderEditorApp();
  services.functions.handlers.listEditors = () => ({ editors: [] });
  await openScreen('EditorAccounts');

  await fillField('E-mail', ' Sam@Example.test');
  await pressButton('Make editor');

  expect(services.functions.getRequests('setEditorRole')).toEqual([
    { email: 'sam@example.test', isEditor: true },
  ]);
});
