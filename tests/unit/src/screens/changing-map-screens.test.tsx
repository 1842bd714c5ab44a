import { screen } from '@testing-library/react-native';

import { createPolygon } from '@domain/editor/boundary';
import { encodePolyline } from '@domain/geometry/polyline';
import { RefusalError } from '@domain/refusal';
import { DAY_MS } from '@domain/time';

import { buildFeature, buildPosition, buildUser, START_TIME } from '../../../support/builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { buildLine } from '../../../support/route-builders';
import { fillField, pressButton, pressControl } from '../../../support/screen-actions';

const BOUNDARY = createPolygon(buildLine([-500, -500], [500, -500], [0, 500]));
const LAMP = buildFeature({ id: 'lamp', type: 'light', name: 'Street light' });
const HALL = buildFeature({
  id: 'hall',
  name: 'Hall',
  openingHours: Array(7).fill([['09:00', '17:00']]),
});
const REPORT = {
  ...buildPosition(),
  id: 'report-1',
  kind: 'light_out',
  featureId: 'lamp',
  note: '',
  reportedAt: START_TIME,
  expiresAt: START_TIME + DAY_MS,
  isOpen: true,
};
const CLOSURE = {
  id: 'works',
  polyline: encodePolyline(buildLine([0, 0], [0, 100])),
  streetName: 'Mill Lane',
  reason: 'Gas works',
  expiresAt: START_TIME + DAY_MS,
};

function renderEditorApp() {
  return renderApp({
    user: buildUser({ role: 'editor' }),
    async arrange({ closures, editor, features, reports }) {
      features.saveBoundary(BOUNDARY);
      features.saveFeatures([LAMP, HALL]);
      await editor.saveBoundary({ base: null, edited: BOUNDARY });
      await editor.createFeature(LAMP.id, LAMP);
      await editor.createFeature(HALL.id, HALL);
      closures.closures.emit([CLOSURE]);
      reports.openReports.emit([REPORT]);
    },
  });
}

async function readFeature({ services }, featureId: string) {
  return (await services.editor.readImportHistory()).features.find(({ id }) => id === featureId);
}

describe('a report', () => {
  async function renderReport(params = {}) {
    const app = await renderApp();
    app.services.functions.handlers.submitReport = () => ({});
    await openScreen('Report', params);
    return app;
  }

  it('says that it calls no help', async () => {
    await renderReport();

    expect(screen.getByText(/^A report doesn’t call for help/)).toBeVisible();
  });

  it('needs a kind', async () => {
    await renderReport();

    await pressButton('Send report');

    expect(screen.getByText('Choose what’s wrong.')).toBeVisible();
  });

  it('takes its kind and id from the feature', async () => {
    const { services } = await renderReport({ feature: LAMP });

    await pressButton('Send report');

    expect(services.functions.getRequests('submitReport')).toMatchObject([
      { kind: 'light_out', featureId: 'lamp' },
    ]);
  });

  it('keeps its note when it is refused', async () => {
    const { services } = await renderReport();
    services.functions.handlers.submitReport = () =>
      Promise.reject(new RefusalError('report_limit_reached', 'The daily limit is 10'));
    await pressControl('Feels unsafe', 'radio');
    await fillField('Note', 'Very dark');

    await pressButton('Send report');

    expect(screen.getByText(/10 reports a day/)).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Very dark');
  });
});

describe('an editor', () => {
  it('deactivates a reported light with one tap', async () => {
    const app = await renderEditorApp();
    await openScreen('EditorReports');
    await updateApp(undefined, 1_000);

    await pressButton('Stop counting it');

    expect(await readFeature(app, 'lamp')).toMatchObject({ active: false });
    expect(app.services.reports.openReports.value).toEqual([]);
  });

  it('reopens a street early', async () => {
    await renderEditorApp();
    await openScreen('EditorClosures');
    await pressButton(/^Mill Lane · Gas works/);

    await pressButton('Reopen now');

    expect(screen.getByText('Every street is open')).toBeVisible();
  });

  it('changes the reason of a closure, and nothing else', async () => {
    const { services } = await renderEditorApp();
    await openScreen('EditorClosure', { closure: CLOSURE });
    await fillField('Reason', 'Burst main');

    await pressButton('Save changes');

    expect(services.closures.closures.value).toEqual([{ ...CLOSURE, reason: 'Burst main' }]);
  });

  it('closes a safe space for one date', async () => {
    const app = await renderEditorApp();
    await openScreen('EditorFeature', { featureId: 'hall', fields: HALL });
    await pressButton(/^Special dates/);
    await pressButton('Add this date');
    await pressButton('Done');

    await pressButton('Save changes');

    expect((await readFeature(app, 'hall')).hoursExceptions).toEqual([
      { date: '2027-01-15', periods: [] },
    ]);
  });
});
