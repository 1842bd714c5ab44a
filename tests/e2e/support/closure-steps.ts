import { expect, type Page } from '@playwright/test';

import type { Coordinates } from '@domain/geometry/coordinates';

import { clickButton, fillField, getButton } from './controls';
import type { TestApp } from './test-app';

/** Centres the top screen's map on `position`, and taps it there. */
export async function tapMap(page: Page, position: Coordinates) {
  const container = page.locator('.maplibregl-map').last();
  await expect.poll(() => container.evaluate(({ map }) => map?.loaded())).toBe(true);
  // The click is in the same task as the projection, which a sheet's layout would otherwise change.
  await container.evaluate(({ map }, { lat, lon }) => {
    map.jumpTo({ center: [lon, lat] });
    const { x, y } = map.project([lon, lat]);
    const { left, top } = map.getCanvas().getBoundingClientRect();
    const event = { bubbles: true, clientX: left + x, clientY: top + y };
    for (const type of ['mousedown', 'mouseup', 'click'])
      map.getCanvas().dispatchEvent(new MouseEvent(type, event));
  }, position);
}

export async function saveClosure(page: Page, reason: string) {
  await fillField(page, 'Reason', reason);
  await clickButton(page, 'Close this stretch');
  await expect(getButton(page, 'Close this stretch')).toBeHidden();
}

export async function sendReport(page: Page, kind: string, note: string) {
  await page.getByRole('radio', { name: kind }).click();
  await fillField(page, 'Note', note);
  await clickButton(page, 'Send report');
}

export const getRoutePolyline = (app: TestApp) =>
  app.evaluate(({ stores }) => stores.walk.getState().routePolyline);
