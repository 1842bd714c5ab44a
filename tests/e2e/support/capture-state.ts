import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { applyTextScale } from './text-scale';
import { waitForMaps } from './wait-for-maps';

const VARIANTS = {
  light: { width: 390, height: 844, colorScheme: 'light', textScale: 1 },
  'large-text': { width: 390, height: 844, colorScheme: 'light', textScale: 2 },
  '320': { width: 320, height: 568, colorScheme: 'light', textScale: 1 },
  '430-light': { width: 430, height: 932, colorScheme: 'light', textScale: 1 },
  '430-dark': { width: 430, height: 932, colorScheme: 'dark', textScale: 1 },
  dark: { width: 390, height: 844, colorScheme: 'dark', textScale: 1 },
  desktop: { width: 1280, height: 900, colorScheme: 'light', textScale: 1 },
} as const;
type VariantName = keyof typeof VARIANTS;

const PHONE_VARIANT_NAMES = Object.keys(VARIANTS).filter((name) => name !== 'desktop');
/** Contrast differs between these two, and nothing else that axe checks differs between variants. */
const AUDITED_VARIANT_NAMES = ['light', 'dark'];
/** A spring animation emits no end event. */
const SETTLE_DURATION_MS = 400;

interface CaptureOptions {
  /** Defaults to every phone variant. The VARIANTS environment variable narrows it. */
  variants?: VariantName[];
  /** For an e-mail or a web page, which scrolls as a whole. */
  isFullPage?: boolean;
}

/** Returns axe's serious and critical findings. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((value) => window.phone?.setFontScale(value), fontScale);
}

async function captureVariant(
  page: Page,
  stateName: string,
  variantName: string,
  isFullPage?: boolean,
) {
  const { width, height, colorScheme, textScale } = VARIANTS[variantName];
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await setFontScale(page, textScale);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  const undoTextScale =
    textScale === 1 ? null : await page.evaluateHandle(applyTextScale, textScale);
  if (undoTextScale) await page.waitForTimeout(SETTLE_DURATION_MS);
  await waitForMaps(page);

  await page.screenshot({
    path: `screenshots/${stateName}.${variantName}.png`,
    fullPage: isFullPage,
  });
  await undoTextScale?.evaluate((undo) => undo());
  if (AUDITED_VARIANT_NAMES.includes(variantName)) {
    const problems = await findAccessibilityProblems(page);
    expect.soft(problems, `accessibility of ${stateName}.${variantName}`).toEqual([]);
  }
}

/** Writes `screenshots/STATE.VARIANT.png` for each variant, and fails on a serious axe finding. */
export async function captureState(page: Page, stateName: string, options: CaptureOptions = {}) {
  const selectedNames = process.env.VARIANTS?.split(',');
  const variantNames = (options.variants ?? PHONE_VARIANT_NAMES).filter(
    (name) => selectedNames?.includes(name) ?? true,
  );
  const viewport = page.viewportSize()!;
  await page.evaluate(async () => void (await document.fonts.ready));
  for (const variantName of variantNames) {
    await captureVariant(page, stateName, variantName, options.isFullPage);
  }
  await page.setViewportSize(viewport);
  await setFontScale(page, 1);
  await page.emulateMedia({ colorScheme: 'light' });
}
