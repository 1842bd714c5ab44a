import type { Page } from '@playwright/test';

import { calculateDistanceM } from '@domain/geometry/coordinates';
import { decodePolyline, getPointAtOffset, projectOntoLine } from '@domain/geometry/polyline';

import { createUser, expect, firestore, getPosition, test, TOWN_LOCK } from './support';
import { getRoutePolyline, saveClosure, sendReport, tapMap } from './support/closure-steps';
import { clickButton, fillField, getButton } from './support/controls';
import { openEditor, openPartnership } from './support/editor-steps';
import { openRoute, returnToMap } from './support/route-destinations';
import { readScore, startWalking } from './support/route-steps';

const START = getPosition(500, 850);
const DESTINATION = { label: 'Kotkia', lat: 60.176011, lon: 24.944909 };
const REQUEST = { origin: START, destination: DESTINATION };

const createEditor = () => createUser('Morgan', { role: 'editor' });
const getPointOnRoute = (polyline) => getPointAtOffset(decodePolyline(polyline), 150);
const measureDistanceM = (point, polyline) =>
  projectOntoLine(point, decodePolyline(polyline)).distanceM;

async function planSafest(server, user) {
  return (await server.callAs(user, 'planRoute', REQUEST)).plan.candidates[0].polyline;
}

const readTopScore = (page: Page) =>
  readScore(page.getByRole('radio', { name: /Safety score/ }).first());

// Each test opens several maps, which is slow without a GPU.
test.slow();

test('a closure reroutes a walk', TOWN_LOCK, async ({ openApp, town: _town }) => {
  const walker = await openApp(await createUser('Alex'), { position: START });
  await openRoute(walker, DESTINATION);
  await startWalking(walker.page);
  const closedPoint = getPointOnRoute(await getRoutePolyline(walker));
  const editor = await openApp(await createEditor());

  await openEditor(editor.page);
  await clickButton(editor.page, 'Closures');
  await clickButton(editor.page, 'Close a street');
  await getButton(editor.page, 'Close this stretch').waitFor();
  await tapMap(editor.page, closedPoint);
  await saveClosure(editor.page, 'Gas works');

  await expect(
    walker.page.getByText('Your route now goes round it', { exact: true }),
  ).toBeVisible();
  expect(measureDistanceM(closedPoint, await getRoutePolyline(walker))).toBeGreaterThan(5);
});

test('a guardian counts in a route only during a shift', TOWN_LOCK, async ({ openApp, town }) => {
  await town.saveFeatures([
    { ...START, type: 'guardian', name: 'Harbour patrol', openingHours: Array(7).fill([]) },
  ]);
  const walker = await openApp(await createUser('Alex'), { position: START });
  await expect(getButton(walker.page, 'Harbour patrol, off-duty guardian')).toBeVisible();
  await openRoute(walker, DESTINATION);
  const offDutyScore = await readTopScore(walker.page);
  await returnToMap(walker);
  const { page } = await openApp(await createEditor());

  await openEditor(page);
  await clickButton(page, 'Search features');
  await fillField(page, 'Search features', 'Harbour patrol');
  await clickButton(page, /Harbour patrol/);
  await clickButton(page, /^Duty hours/);
  await page.getByText('All day', { exact: true }).click();
  await clickButton(page, 'Copy to Every day');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save changes');

  await expect(getButton(walker.page, 'Harbour patrol, guardian')).toBeVisible();
  await openRoute(walker, DESTINATION);
  expect(await readTopScore(walker.page)).toBeGreaterThan(offDutyScore);
});

test(
  'a report made offline is stored with its position on reconnection',
  TOWN_LOCK,
  async ({ openApp, town: _town }) => {
    const blockedPoint = getPosition(450, 850);
    const walker = await openApp(await createUser('Alex'), { position: START });
    await clickButton(walker.page, 'Report a problem');
    await getButton(walker.page, 'Send report').waitFor();
    await tapMap(walker.page, blockedPoint);
    await walker.goOffline();
    await sendReport(walker.page, 'Way is blocked', 'Fenced off');
    await expect(walker.page.getByText('Saved on this phone', { exact: true })).toBeVisible();

    await walker.goOnline();

    await expect(walker.page.getByText('Report sent', { exact: true })).toBeVisible();
    const reports = firestore.collection('walkerReports');
    const [report] = (await reports.where('note', '==', 'Fenced off').get()).docs;
    expect(calculateDistanceM(report.data(), blockedPoint)).toBeLessThan(5);
  },
);

test(
  'a report changes a route only once an editor closes its street',
  TOWN_LOCK,
  async ({ openApp, server, town: _town }) => {
    const alex = await createUser('Alex');
    const originalRoute = await planSafest(server, alex);
    const blockedPoint = getPointOnRoute(originalRoute);
    await server.callAs(alex, 'submitReport', {
      ...blockedPoint,
      id: alex.id,
      kind: 'way_blocked',
      featureId: null,
      note: 'Fenced off',
      reportedAt: Date.now(),
    });
    expect(await planSafest(server, alex)).toBe(originalRoute);
    const { page } = await openApp(await createEditor());

    await openPartnership(page);
    await clickButton(page, /^Reports/);
    await page.getByText('“Fenced off”').waitFor();
    await clickButton(page, 'Close the street');
    await page.getByText(/with its pavements/).waitFor();
    await saveClosure(page, 'Scaffolding');

    await expect(page.getByText('No new reports')).toBeVisible();
    expect(measureDistanceM(blockedPoint, await planSafest(server, alex))).toBeGreaterThan(5);
  },
);
