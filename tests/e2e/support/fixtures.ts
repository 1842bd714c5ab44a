/* eslint no-empty-pattern: ['error', { allowObjectPatternsAsParameters: true }] -- Playwright reads a fixture's dependencies from the pattern. */
import { type BrowserContext, test as baseTest, expect, type Page } from '@playwright/test';

import type { User } from '@domain/schemas/user';

import type { PhoneSettings } from '../../../dev/preview/phone-settings';
import { ConsoleProblems } from './console-problems';
import { STACK_ADDRESS } from './stack';
import { paceTaps } from './tap-pacing';
import { TestApp } from './test-app';
import { TestServer } from './test-server';
import { TestTown } from './test-town';

const GRANTED_PERMISSIONS = {
  locationPermission: 'granted',
  backgroundPermission: 'granted',
  notificationPermission: 'granted',
  microphonePermission: 'granted',
} as const;

interface Fixtures {
  /** An option that playwright.config.ts sets for each project. */
  hasMapTiles: boolean;
  consoleProblems: ConsoleProblems;
  server: TestServer;
  /** A test that requests it restores the seeded features and boundary after the test. */
  town: TestTown;
  /** Opens a browser of its own, as someone who follows an e-mail's link. */
  openPage(url?: string): Promise<Page>;
  /** Opens a new phone at the town's centre with every permission, signed in unless `user` is null. */
  openApp(user: User | null, settings?: Partial<PhoneSettings>): Promise<TestApp>;
}

export const test = baseTest.extend<Fixtures>({
  hasMapTiles: [true, { option: true }],

  consoleProblems: async ({}, provide) => {
    const problems = new ConsoleProblems();
    await provide(problems);
    expect(problems.listUnexpectedMessages(), 'console errors and warnings').toEqual([]);
  },

  server: async ({}, provide) => {
    const server = new TestServer();
    await provide(server);
    await server.close();
  },

  town: async ({}, provide) => {
    const town = new TestTown();
    await provide(town);
    await town.restoreSeed();
  },

  // It depends on `server`, so that the pages close before the sandbox does.
  openPage: async ({ browser, consoleProblems, server: _server }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (url) => {
      const context = await browser.newContext();
      contexts.push(context);
      consoleProblems.watchContext(context);
      await paceTaps(context);
      // Under Metro, a saved file would otherwise reload the page in the middle of a test.
      await context.routeWebSocket(
        ({ port }) => port === String(STACK_ADDRESS.basePort),
        () => {},
      );
      const page = await context.newPage();
      if (url) await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openApp: async ({ hasMapTiles, openPage, server }, provide) => {
    await provide(async (user, settings) => {
      const app = new TestApp(await openPage());
      await app.install({
        ...GRANTED_PERMISSIONS,
        hasMapTiles,
        sandboxId: server.sandboxId,
        canReceivePush: Boolean(user?.pushHandle),
        ...settings,
      });
      await app.launch();
      server.apps.push(app);
      if (user) {
        await app.signIn(user);
        await app.waitForListeners();
      }
      return app;
    });
  },
});
