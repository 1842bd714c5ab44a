import { screen } from '@testing-library/react-native';

import { createPolygon } from '@domain/editor/boundary';

import { buildPosition } from '../../../support/builders';
import { openScreen, updateApp } from '../../../support/render-app';
import { CORNERS, pressMap, renderEditorApp } from '../../../support/render-editor';
import { getButton, pressButton } from '../../../support/screen-actions';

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
