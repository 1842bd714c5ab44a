import { RefusalError } from '@domain/refusal';

import { buildPosition, START_TIME } from '../../../../support/builders';
import { advanceTime, launchApp, relaunchApp } from '../../../../support/launch-app';

const REPORT = {
  ...buildPosition(),
  id: 'report-1',
  kind: 'way_blocked',
  featureId: null,
  note: '',
  reportedAt: START_TIME,
};

const acceptReports = ({ functions }) => {
  functions.handlers.submitReport = () => ({});
};

async function submitReport({ stores }, id = REPORT.id) {
  stores.reports.getState().submit({ ...REPORT, id });
  await advanceTime();
  return stores.reports.getState().statusById[id];
}

it('marks a report as sent when the server acknowledges it', async () => {
  expect(await submitReport(await launchApp({ arrange: acceptReports }))).toBe('sent');
});

it('sends an unsent report after a relaunch, with the same id', async () => {
  const app = await launchApp();
  await submitReport(app);

  const { services } = await relaunchApp(app, { arrange: acceptReports });

  expect(services.functions.getRequests('submitReport')).toEqual([REPORT]);
});

it('gives the refusal of the server', async () => {
  const app = await launchApp();
  app.services.functions.handlers.submitReport = () =>
    Promise.reject(new RefusalError('report_limit_reached', 'The daily limit is 10'));

  expect(await submitReport(app)).toMatchObject({ reason: 'report_limit_reached' });
});

it('keeps a refused report across a relaunch', async () => {
  const app = await launchApp();
  app.services.functions.handlers.submitReport = () =>
    Promise.reject(new RefusalError('report_limit_reached', 'The daily limit is 10'));
  await submitReport(app);

  const { stores } = await relaunchApp(app);

  expect(stores.reports.getState().refusals).toEqual([
    { report: REPORT, reason: 'report_limit_reached' },
  ]);
});

it('refuses more unsent reports than the daily limit', async () => {
  const app = await launchApp();
  for (let index = 1; index <= 10; index++) await submitReport(app, `report-${index}`);

  expect(await submitReport(app, 'report-11')).toMatchObject({ reason: 'report_limit_reached' });
});

it('erases an unsent report at sign-out', async () => {
  const app = await launchApp();
  await submitReport(app);

  await app.stores.session.getState().signOut();
  await advanceTime();

  expect(app.device.storage.items.has('waylight.personal.unsentReports')).toBe(false);
});
