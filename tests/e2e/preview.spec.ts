import { MINUTE_MS } from '@domain/time';

import { createContact, createUser, expect, test, type TestApp, waitForEmail } from './support';
import { APP_URL } from './support/stack';

const getSignedInName = (app: TestApp) =>
  app.evaluate(async ({ stores }) => {
    await stores.session.getState().waitForRestore();
    return stores.session.getState().session?.user.displayName;
  });

const callServer = (app: TestApp) =>
  app.evaluate(({ services }) =>
    services.functions.call('getServerTime', {}).then(
      () => 'responded',
      (error) => error.name,
    ),
  );

test('an offline phone stays signed in and offline after a relaunch', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex'));

  await app.goOffline();
  await app.launch();

  expect(await getSignedInName(app)).toBe('Alex');
  expect(await callServer(app)).toBe('ConnectionError');
  await app.goOnline();
  expect(await callServer(app)).toBe('responded');
});

test('advancing the clock runs the tasks that become due', async ({ server }) => {
  const walker = await createUser('Alex');
  const mum = await createContact(walker, 'Mum');
  await server.callAs(walker, 'startCheck', {
    checkId: walker.id,
    deadline: { durationMin: 5 },
    note: null,
    isArrivalCheck: false,
  });

  await server.advanceClock(5 * MINUTE_MS);

  expect((await waitForEmail(mum.email)).subject).toContain('Alex');
});

test('the control panel takes the phone offline', async ({ openPage }) => {
  const page = await openPage();
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(APP_URL);

  await page.getByLabel('Connection').selectOption('offline');

  const appBody = page.frameLocator('iframe').locator('body');
  await expect
    .poll(() => appBody.evaluate(() => window.phone?.stores.deviceStatus.getState().isOnline))
    .toBe(false);
});
