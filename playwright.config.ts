import { defineConfig } from '@playwright/test';

import type { PhoneSettings } from './dev/preview/phone-settings';
import { findChromium } from './dev/runner/prerequisites';

const EXPECT_TIMEOUT_MS = 30_000;

const DISABLED_FEATURES = [
  // Even when headless, Chromium loads the address bar's pages in a new process for each context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's own, so it repeats the entries that affect these tests.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig<Pick<PhoneSettings, 'hasMapTiles'>>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The Firestore emulator can omit a write that commits while a listener is being registered, and a
  // test cannot order the listeners that the app starts by itself. The report lists each retry.
  retries: process.env.CI ? 1 : 0,
  workers: '100%',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: EXPECT_TIMEOUT_MS, toPass: { timeout: EXPECT_TIMEOUT_MS } },
  use: {
    actionTimeout: EXPECT_TIMEOUT_MS,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Without a GPU, animation is slow, and a screenshot would catch it half-way.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        `--disable-features=${DISABLED_FEATURES.join()}`,
        '--disable-quic',
        '--disable-sync',
        // A page runs too briefly to amortise the CPU time of V8's top-tier compiler.
        '--js-flags=--no-turbofan',
        // The preview's map needs WebGL, also on a machine with no GPU.
        '--enable-unsafe-swiftshader',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', use: { hasMapTiles: false } },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      timeout: 600_000,
      workers: '50%',
      use: { deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1) },
    },
  ],
});
