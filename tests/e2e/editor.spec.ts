import type { Page } from '@playwright/test';

import type { Coordinates } from '@domain/geometry/coordinates';
import { decodePolyline, projectOntoLine, sampleLine } from '@domain/geometry/polyline';

import { createUser, expect, getPosition, listUserDocuments, test, TOWN_LOCK } from './support';
import { getButton } from './support/controls';
import { openEditor } from './support/editor-steps';
import { getLineColor } from './support/map-lines';
import { choosePlace, openSearch, readScore } from './support/route-steps';

// The sample town has no safe space with varying hours near this walk, so time does not affect it.
const START = getPosition(500, 850);
const DESTINATION = { label: 'Kotkia', lat: 60.176011, lon: 24.944909 };
const CAMERAS_ON_ROUTE_B = [
  { lat: 60.17466, lon: 24.94914 },
  { lat: 60.1746, lon: 24.94834 },
  { lat: 60.17454, lon: 24.94754 },
  { lat: 60.17453, lon: 24.94673 },
  { lat: 60.17449, lon: 24.94592 },
];

const ROUTE_COLOR = '#F58A07';
const ALTERNATIVE_COLOR = '#9A9587';

async function addCamera(page: Page, { lat, lon }: Coordinates) {
  await getButton(page, 'Add camera').click();
  await getButton(page, 'Position, phone and note').click();
  await page.getByRole('textbox', { name: 'Latitude, longitude' }).fill(`${lat}, ${lon}`);
  await getButton(page, 'Add to the map').click();
  await expect(getButton(page, 'Add to the map')).toBeHidden();
}

function countCamerasPassed({ polyline }: { polyline: string }) {
  const line = decodePolyline(polyline);
  return CAMERAS_ON_ROUTE_B.filter((camera) => projectOntoLine(camera, line).distanceM < 30).length;
}

/** Returns a point of `route` that is at least 50 m from each of `otherRoutes`. */
function findUnsharedPoint(route: { polyline: string }, otherRoutes: { polyline: string }[]) {
  const otherLines = otherRoutes.map(({ polyline }) => decodePolyline(polyline));
  return sampleLine(decodePolyline(route.polyline), 20).find((point) =>
    otherLines.every((line) => projectOntoLine(point, line).distanceM >= 50),
  )!;
}

test(
  'acceptance 4: five cameras on the longer route make it the safest',
  TOWN_LOCK,
  async ({ openApp, server, town: _town }) => {
    // It opens eight maps, which is slow without a GPU.
    test.slow();
    const [morgan, alex] = await Promise.all([
      createUser('Morgan', { role: 'editor' }),
      createUser('Alex'),
    ]);
    const before = await server.callAs(morgan, 'planRoute', {
      origin: START,
      destination: DESTINATION,
    });
    expect(countCamerasPassed(before.plan.candidates[0])).toBe(0);
    const editorApp = await openApp(morgan);
    await openEditor(editorApp.page);
    for (const camera of CAMERAS_ON_ROUTE_B) await addCamera(editorApp.page, camera);
    await editorApp.close();

    const { page } = await openApp(alex, { position: START });
    await openSearch(page);
    await choosePlace(page, DESTINATION.label, /^Kotkia/);

    const cardB = page.getByRole('radio', { name: /^Safest, Safety score/ });
    const cardA = page.getByRole('radio', { name: /^Fastest/ });
    await expect(cardB).toBeChecked();
    expect(await readScore(cardB)).toBeGreaterThan(await readScore(cardA));
    const [{ candidates }] = await listUserDocuments('routePlans', alex);
    const [routeB, ...otherRoutes] = candidates;
    const routeA = otherRoutes.toSorted((a, b) => a.distanceM - b.distanceM)[0];
    expect(routeA.distanceM).toBeLessThan(routeB.distanceM);
    expect([countCamerasPassed(routeA), countCamerasPassed(routeB)]).toEqual([0, 5]);
    await expect
      .poll(() => getLineColor(page, findUnsharedPoint(routeB, otherRoutes)))
      .toBe(ROUTE_COLOR);
    await expect
      .poll(() => getLineColor(page, findUnsharedPoint(routeA, [routeB])))
      .toBe(ALTERNATIVE_COLOR);
  },
);
