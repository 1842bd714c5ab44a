import type { FakeServices } from '../../../../support/fake-services';
import { advanceTime, relaunchApp } from '../../../../support/launch-app';
import {
  arrangeSosServer,
  getSosState,
  launchOffline,
  launchSosApp,
  launchWithActiveSos,
  listSosCalls,
  pressSos,
  setConnected,
} from '../../../../support/sos-app';

const offlineOptions = {
  arrange: (services: FakeServices) => setConnected(services, false),
};

it('resumes the same active event without a call', async () => {
  const app = await relaunchApp(await launchWithActiveSos(), offlineOptions);

  expect(getSosState(app)).toMatchObject({
    phase: 'active',
    sos: { sosId: 'sos-1' },
    screenRequestCount: 1,
  });
  expect(listSosCalls(app)).toEqual([]);
});

it('continues the countdown from the time of the press', async () => {
  const firstLaunch = await launchSosApp();
  await pressSos(firstLaunch, 3_000);
  const app = await relaunchApp(firstLaunch, { arrange: arrangeSosServer });

  await advanceTime(2_000);

  expect(listSosCalls(app)).toEqual(['activateSos sos-1']);
});

it('sends an unsent SOS', async () => {
  const firstLaunch = await launchOffline();
  await pressSos(firstLaunch, 6_000);

  const app = await relaunchApp(firstLaunch, { arrange: arrangeSosServer });

  expect(getSosState(app)).toMatchObject({ phase: 'active', sos: { sosId: 'sos-1' } });
});

it('opens the composer from cached contacts', async () => {
  const firstLaunch = await launchOffline();
  await pressSos(firstLaunch, 1_000);
  const app = await relaunchApp(firstLaunch, offlineOptions);

  await advanceTime(4_000);

  expect(app.device.messaging.composedTexts).toMatchObject([
    { phones: ['07700 900123', '07700 900789'] },
  ]);
});

it('does not open the composer a second time', async () => {
  const firstLaunch = await launchOffline();
  await pressSos(firstLaunch, 6_000);

  const app = await relaunchApp(firstLaunch, offlineOptions);

  expect(app.device.messaging.composedTexts).toEqual([]);
});
