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
  const refuseReport = () =>
    Promise.reject(new RefusalError('report_limit_reached', 'The daily limit is 10'));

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
    services.functions.handlers.submitReport = refuseReport;
    await pressControl('Feels unsafe', 'radio');
    await fillField('Note', 'Very dark');

    await pressButton('Send report');

    expect(screen.getByText(/10 reports a day/)).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Very dark');
  });

  describe('that is refused after its screen has closed', () => {
    async function renderRefusedReport() {
      const app = await renderReport({ feature: LAMP });
      await updateApp(() => app.device.network.setOnline(false));
      await pressButton('Send report');
      await pressButton('Done');
      app.services.functions.handlers.submitReport = refuseReport;
      await updateApp(() => app.device.network.setOnline(true), 3_000);
      return app;
    }

    it('is shown on the map with the reason', async () => {
      await renderRefusedReport();

      expect(screen.getByText(/^“Light is out”.*10 reports a day/)).toBeVisible();
    });

    it('can be sent again', async () => {
      const { services } = await renderRefusedReport();
      const acceptReport = jest.fn(() => ({}));
      services.functions.handlers.submitReport = acceptReport;

      await pressButton('Try again');

      expect(acceptReport.mock.calls[0][0]).toMatchObject({ featureId: 'lamp' });
    });

    it('can be dismissed', async () => {
      await renderRefusedReport();

      await pressButton('Dismiss');

      expect(screen.queryByText('Your report wasn’t sent')).toBeNull();
    });
  });

  it('is not shown on the map when its own screen showed the refusal', async () => {
    const { services } = await renderReport({ feature: LAMP });
    services.functions.handlers.submitReport = refuseReport;
    await pressButton('Send report');

    await pressButton('Back');

    expect(screen.queryByText('Your report wasn’t sent')).toBeNull();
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

  describe('whose closure another editor has changed', () => {
    const LATER_EXPIRY = CLOSURE.expiresAt + DAY_MS;

    async function saveReasonAfter(otherClosures) {
      const { closures } = (await renderEditorApp()).services;
      await openScreen('EditorClosure', { closure: CLOSURE });
      await fillField('Reason', 'Burst main');
      await updateApp(() => closures.closures.emit(otherClosures));
      await pressButton('Save changes');
      return closures.closures;
    }

    it('keeps their change to another field', async () => {
      const closures = await saveReasonAfter([{ ...CLOSURE, expiresAt: LATER_EXPIRY }]);

      expect(closures.value).toMatchObject([{ reason: 'Burst main', expiresAt: LATER_EXPIRY }]);
    });

    it('sees both versions of a field that both changed', async () => {
      await saveReasonAfter([{ ...CLOSURE, reason: 'Cordon' }]);

      expect(screen.getByText('Theirs: Cordon\nYours: Burst main')).toBeVisible();
    });

    it.each([
      ['Keep theirs', 'Cordon'],
      ['Save mine', 'Burst main'],
    ])('chooses %s and stores %s', async (buttonName, reason) => {
      const closures = await saveReasonAfter([{ ...CLOSURE, reason: 'Cordon' }]);

      await pressButton(buttonName);

      expect(closures.value).toEqual([{ ...CLOSURE, reason }]);
    });

    it.each([
      ['Keep theirs', 0],
      ['Save mine', 1],
    ])('chooses %s after a reopening and stores %d closures', async (buttonName, expectedCount) => {
      const closures = await saveReasonAfter([]);

      await pressButton(buttonName);

      expect(closures.value).toHaveLength(expectedCount);
    });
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
