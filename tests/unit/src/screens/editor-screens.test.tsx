import { screen } from '@testing-library/react-native';

import { buildPosition, buildUser } from '../../../support/builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { HALL, pressMap, renderEditorApp } from '../../../support/render-editor';
import { fillField, getButton, pressButton, pressControl } from '../../../support/screen-actions';

async function renderHallForm(overrides = {}) {
  const hall = { ...HALL, ...overrides };
  const app = await renderEditorApp({ hall });
  await openScreen('EditorFeature', { featureId: hall.id, fields: hall });
  return app;
}

describe('the editor', () => {
  it.each(['Editor', 'EditorBoundary'] as const)(
    'denies a walker access to %s',
    async (screenName) => {
      await renderApp();

      await openScreen(screenName);

      expect(screen.getByText('For editors only')).toBeVisible();
    },
  );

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

  it('prompts for the meaning of the ambiguous hours 9 to 5', async () => {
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

  it('requires confirmation before a change of type removes the hours', async () => {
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

  it('requires confirmation before discarding a change', async () => {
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

it('grants the editor role by e-mail', async () => {
  const { services } = await renderEditorApp();
  await openScreen('EditorAccounts');

  await fillField('E-mail', ' Sam@Example.test');
  await pressButton('Make editor');

  expect(services.functions.getRequests('setEditorRole')).toEqual([
    { email: 'sam@example.test', isEditor: true },
  ]);
});
