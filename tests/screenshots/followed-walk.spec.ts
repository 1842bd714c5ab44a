import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '@domain/time';

import { captureState, expect, findLink, test, TOWN_CENTRE, waitForEmail } from '../e2e/support';
import { getButton } from '../e2e/support/controls';
import { chooseFollowers, createWalkerWithContacts } from '../e2e/support/followed-walk';
import { findDestination, openRoute } from '../e2e/support/route-destinations';
import { startWalking } from '../e2e/support/route-steps';
import type { TestApp } from '../e2e/support/test-app';
import { captureWhenShown } from './capture-steps';

const START = { position: TOWN_CENTRE };

async function planFollowedWalk(app: TestApp) {
  const destination = await findDestination(TOWN_CENTRE, ({ candidates }) => candidates.length > 1);
  await openRoute(app, destination);
  await chooseFollowers(app.page, 'Priya', 'Mum');
}

async function capturePage(page: Page, text: string | RegExp, stateName: string) {
  await page.reload();
  await expect(page.getByText(text).first()).toBeVisible();
  await captureState(page, stateName, {
    variants: ['light', 'dark', '320', 'large-text', 'desktop'],
    isFullPage: true,
  });
}

test('followed walk: the walker', async ({ openApp }) => {
  const app = await openApp((await createWalkerWithContacts()).alex, START);
  const { page } = app;
  await planFollowedWalk(app);
  await captureState(page, 'walk-route');

  await app.goOffline();
  await startWalking(page);
  await captureWhenShown(page, /not shared with/, 'walk-starting-offline');

  await app.goOnline();
  await app.walkRoute(75);
  await captureWhenShown(page, 'Priya and Mum are following', 'walk-following');
  await getButton(page, 'Priya and Mum are following').click();
  await captureWhenShown(page, 'Link e-mailed', 'walk-followers');
  await getButton(page, 'Done').click();

  await app.goOffline();
  await app.walkRoute();
  await captureWhenShown(page, /once you reconnect/, 'walk-arrived-offline');
  await app.goOnline();
  await captureWhenShown(page, 'We e-mailed Priya and Mum', 'walk-arrived');
});

test('followed walk: the followers', async ({ openApp, openPage, server }) => {
  const { alex, priya, mum } = await createWalkerWithContacts();
  const walker = await openApp(alex, START);
  await planFollowedWalk(walker);
  await startWalking(walker.page);
  await expect(getButton(walker.page, 'Priya and Mum are following')).toBeVisible();
  await walker.walkRoute(200);
  const email = await waitForEmail(mum.email, 'is walking');
  const page = await openPage(findLink(email));
  await expect(page.getByText(/About/)).toBeVisible();
  await walker.close();
  await capturePage(page, /About/, 'walk-page-live');

  const { page: watchPage } = await openApp(priya);
  await getButton(watchPage, /^Alex is walking/).click();
  await captureWhenShown(watchPage, /to go/, 'walk-watch-live');

  await server.advanceClock(5 * MINUTE_MS);
  await capturePage(page, /gone quiet/, 'walk-page-stale');
  await captureWhenShown(watchPage, /Was due at/, 'walk-watch-stale');

  await server.advanceClock(HOUR_MS);
  await capturePage(page, /haven’t heard/, 'walk-page-expired');
  await captureWhenShown(watchPage, /haven’t heard/, 'walk-watch-expired');

  await walker.launch();
  await expect(getButton(walker.page, 'End walk')).toBeVisible();
  await walker.evaluate(({ stores }) => stores.walk.getState().confirmArrival());
  await captureWhenShown(watchPage, /Alex arrived at/, 'walk-watch-arrived');
  await capturePage(page, /Alex arrived at/, 'walk-page-arrived');
  await walker.close();

  const press = { trigger: 'button', elapsedMs: 5_000, practiceContactLinkIds: null } as const;
  const fix = { ...TOWN_CENTRE, accuracyM: 8, recordedAt: await server.getTime() };
  await server.callAs(alex, 'activateSos', { ...press, fix, sosId: randomUUID() });
  await capturePage(page, 'Alex needs help', 'walk-page-sos');

  await page.goto('about:blank');
  await page.setContent(email.html);
  await captureState(page, 'email-walk', { variants: ['light', 'dark'], isFullPage: true });
});

test('followed walk: stopped and ended early', async ({ openApp, openPage }) => {
  const { alex, priya, mum } = await createWalkerWithContacts();
  const walker = await openApp(alex, { ...START, hasMapTiles: false });
  await planFollowedWalk(walker);
  await startWalking(walker.page);
  const page = await openPage(findLink(await waitForEmail(mum.email, 'is walking')));
  const { page: watchPage } = await openApp(priya);
  await getButton(watchPage, /^Alex is walking/).click();

  await getButton(walker.page, 'Priya and Mum are following').click();
  await walker.page.getByRole('switch', { name: 'Priya follows this walk' }).click();
  await getButton(walker.page, 'Done').click();
  await captureWhenShown(watchPage, 'Alex stopped sharing this walk', 'walk-watch-stopped');

  await walker.evaluate(({ stores }) => stores.walk.getState().cancel());
  await waitForEmail(mum.email, 'ended');
  await capturePage(page, 'Alex ended the walk', 'walk-page-ended');
});
