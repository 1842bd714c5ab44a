import type { BrowserContext, Locator } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '@/constants/config';

/**
 * Covers the area of each click for the double-tap interval. Playwright waits for a covered
 * control, so its next click there is a separate tap, as a person's would be.
 */
export function paceTaps(context: BrowserContext) {
  return context.addInitScript(
    ({ radius, intervalMs }) =>
      document.addEventListener(
        'click',
        ({ clientX, clientY, isTrusted }) => {
          if (!isTrusted || !window.phone) return;
          const overlay = document.createElement('div');
          overlay.style.cssText = `position: fixed; z-index: 1000000; padding: ${radius}px; left: ${clientX - radius}px; top: ${clientY - radius}px`;
          document.body.append(overlay);
          setTimeout(() => overlay.remove(), intervalMs);
        },
        true,
      ),
    { radius: DOUBLE_TAP_RADIUS, intervalMs: DOUBLE_TAP_INTERVAL_MS },
  );
}

/** Taps the centre of `control` twice, 200 ms apart, whatever is there by the second tap. */
export async function doubleTap(control: Locator) {
  await control.click({ trial: true });
  await control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const event = { bubbles: true, clientX: x + width / 2, clientY: y + height / 2 };
    for (const delayMs of [200, 0]) {
      const target = document.elementFromPoint(event.clientX, event.clientY)!;
      for (const type of ['mousedown', 'mouseup', 'click']) {
        target.dispatchEvent(new MouseEvent(type, event));
      }
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  });
}
