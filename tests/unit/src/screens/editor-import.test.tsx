import { screen } from '@testing-library/react-native';

import { createPolygon } from '@domain/editor/boundary';
import { exportFeaturesAsCsv } from '@domain/file-export/write-features';
import { runAllSteps } from '@domain/incremental-task';

import { buildPosition } from '../../../support/builders';
import { buildFile, createImportDriver } from '../../../support/import-builders';
import { openScreen, updateApp } from '../../../support/render-app';
import { CORNERS, HALL, renderEditorApp } from '../../../support/render-editor';
import { fillField, getButton, pressButton, pressControl } from '../../../support/screen-actions';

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
    await chooseFile(runAllSteps(exportFeaturesAsCsv([HALL])));
    await waitForPlan();

    expect(getButton('Nothing to change')).toBeDisabled();
  });

  it('excludes names with an excluded word', async () => {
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
