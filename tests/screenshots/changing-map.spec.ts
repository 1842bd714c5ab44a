import { randomUUID } from 'node:crypto';

import { traceStretch } from '@domain/editor/closure-form';
import { decodePolyline, getPointAtOffset } from '@domain/geometry/polyline';
import { DAY_MS, HOUR_MS } from '@domain/time';

import { bundledTown } from '../../bundled-town';
import { captureState, createUser, firestore, getPosition, test, TOWN_LOCK } from '../e2e/support';
import { getRoutePolyline, saveClosure, sendReport, tapMap } from '../e2e/support/closure-steps';
import { clickButton, fillField, getButton } from '../e2e/support/controls';
import { openEditor, openPartnership } from '../e2e/support/editor-steps';
import { findDestination, openRoute } from '../e2e/support/route-destinations';
import { startWalking } from '../e2e/support/route-steps';
import { captureWhenShown } from './capture-steps';
import { START_POSITION } from './map-steps';

const createEditor = () => createUser('Morgan', { role: 'editor' });
const PATROL = {
  ...getPosition(330, 160),
  type: 'guardian',
  name: 'Harbour patrol',
  phone: '020 7946 0199',
} as const;

test.slow();

test('duty hours and special dates', TOWN_LOCK, async ({ openApp, town }) => {
  const id = randomUUID();
  const dayIndex = (new Date().getUTCDay() + 2) % 7;
  const openingHours = Array.from({ length: 7 }, (_, index) =>
    index === dayIndex ? [['22:00', '04:00']] : [],
  );
  await town.saveFeatures([{ ...PATROL, id, openingHours }]);
  const { page } = await openApp(await createEditor(), { position: START_POSITION });
  await clickButton(page, 'Harbour patrol, off-duty guardian');
  await captureWhenShown(page, 'Off duty', 'guardian-off-duty');

  await clickButton(page, 'Close');
  await openEditor(page);
  await clickButton(page, 'Search features');
  await fillField(page, 'Search features', 'Harbour patrol');
  await clickButton(page, /^Harbour patrol/);
  await captureWhenShown(page, 'Duty hours', 'guardian-form');
  await clickButton(page, /^Special dates/);
  await clickButton(page, 'Add this date');
  await page.getByText('Set times', { exact: true }).click();
  await captureState(page, 'special-dates');
});

test('closing a street', TOWN_LOCK, async ({ openApp, town: _town }) => {
  const app = await openApp(await createEditor());
  const { page } = app;
  await openEditor(page);
  await captureState(page, 'closures-entry');
  await clickButton(page, 'Closures');
  await captureWhenShown(page, 'Every street is open', 'closures-empty');
  await clickButton(page, 'Close a street');
  await clickButton(page, 'Close this stretch');
  await captureWhenShown(page, 'Tap the street on the map first.', 'closure-incomplete');
  await tapMap(page, getPosition(0, 0));
  await tapMap(page, getPosition(90, 0));
  await captureWhenShown(page, /with its pavements/, 'closure-form');
  await saveClosure(page, 'Gas works');
  await captureWhenShown(page, /· Gas works/, 'closures-list');

  await clickButton(page, /· Gas works/);
  await fillField(page, 'Reason', 'Burst water main');
  const [{ ref }] = (await firestore.collection('streetClosures').get()).docs;
  await ref.update({ reason: 'Police cordon', updatedBy: 'other-editor' });
  await clickButton(page, 'Save changes');
  await captureWhenShown(page, 'Changed while you were editing', 'closure-conflict');
});

test('a closure on a walk', TOWN_LOCK, async ({ openApp, town: _town }) => {
  const app = await openApp(await createUser('Alex'), { position: START_POSITION });
  await openRoute(
    app,
    await findDestination(START_POSITION, ({ candidates }) => candidates.length > 1),
  );
  await startWalking(app.page);
  const line = decodePolyline(await getRoutePolyline(app));
  const stretch = traceStretch(
    bundledTown.getStreetGraph(),
    getPointAtOffset(line, 60),
    getPointAtOffset(line, 130),
  );
  await firestore
    .collection('streetClosures')
    .add({ ...stretch, reason: 'Police cordon', expiresAt: new Date(Date.now() + DAY_MS) });
  await captureWhenShown(app.page, /^Your route now goes round it/, 'closure-rerouted');
  await getButton(app.page, /is closed$/)
    .last()
    .dispatchEvent('click');
  await captureWhenShown(app.page, 'Police cordon', 'closure-details');
});

test('reporting a problem', TOWN_LOCK, async ({ openApp, town: _town }) => {
  const app = await openApp(await createUser('Alex'), { position: START_POSITION });
  const { page } = app;
  await captureState(page, 'report-entry');
  await clickButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'Light is out' }).click();
  await captureState(page, 'report-form');
  await app.goOffline();
  await sendReport(page, 'Feels unsafe', 'No way out at the far end');
  await captureWhenShown(page, 'Saved on this phone', 'report-queued');
  await app.goOnline();
  await captureWhenShown(page, 'Report sent', 'report-sent');
});

test(
  'a queued report past the daily limit',
  TOWN_LOCK,
  async ({ openApp, server, town: _town, consoleProblems }) => {
    consoleProblems.allowMessage(/The daily limit for report/);
    const alex = await createUser('Alex');
    const report = { ...START_POSITION, kind: 'feels_unsafe', featureId: null, note: '' } as const;
    for (let index = 0; index < 10; index++)
      await server.callAs(alex, 'submitReport', {
        ...report,
        id: randomUUID(),
        reportedAt: Date.now(),
      });
    const app = await openApp(alex, { position: START_POSITION });
    await clickButton(app.page, 'Report a problem');
    await app.goOffline();
    await sendReport(app.page, 'Way is blocked', 'Fenced off');
    await clickButton(app.page, 'Done');
    await app.goOnline();
    await captureWhenShown(app.page, 'Your report wasn’t sent', 'report-refused');
  },
);

test('the queue of reports', TOWN_LOCK, async ({ openApp, server, town }) => {
  const lamp = {
    ...getPosition(40, 20),
    id: randomUUID(),
    type: 'light',
    name: 'Street light',
  } as const;
  await town.saveFeatures([lamp]);
  const alex = await createUser('Alex');
  const { page } = await openApp(await createEditor());
  await openPartnership(page);
  await clickButton(page, /^Reports/);
  await captureWhenShown(page, 'No new reports', 'reports-empty');

  const reports = [
    { ...getPosition(40, 20), kind: 'light_out', featureId: lamp.id, note: 'Dark since Monday' },
    { ...getPosition(40, 20), kind: 'light_out', featureId: lamp.id, note: '' },
    { ...getPosition(-90, 60), kind: 'way_blocked', featureId: null, note: 'Fenced off for works' },
    { ...getPosition(120, -40), kind: 'feels_unsafe', featureId: null, note: '' },
  ] as const;
  for (const [index, report] of reports.entries()) {
    const reportedAt = Date.now() - (index + 1) * HOUR_MS;
    await server.callAs(alex, 'submitReport', { ...report, id: randomUUID(), reportedAt });
  }
  await captureWhenShown(page, /^Feels unsafe/, 'reports-queue');
  await clickButton(page, 'Stop counting it');
  await getButton(page, 'Stop counting it').waitFor({ state: 'hidden' });
  await clickButton(page, 'Back');
  await captureWhenShown(page, '2 new', 'reports-row');
});
