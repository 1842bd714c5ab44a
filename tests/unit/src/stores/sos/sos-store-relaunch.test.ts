import { START_TIME } from '../../../../support/builders';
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
  runSosAction,
  setConnected,
} from '../../../../support/sos-app';
import { buildDelivery, PRIYA } from '../../../../support/sos-builders';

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

it('shows the last known progress of each contact, and no attempt as under way', async () => {
  const firstLaunch = await launchWithActiveSos();
  firstLaunch.services.sos.deliveries.emit([
    buildDelivery({ acknowledgedAt: START_TIME }),
    buildDelivery({ contactLinkId: PRIYA.id, state: 'queued' }),
  ]);
  await advanceTime();

  const app = await relaunchApp(firstLaunch);

  expect(getSosState(app).progress.map(({ status }) => status)).toEqual([
    'on_the_way',
    'unconfirmed',
    'not_alerted',
  ]);
});

describe('with full storage', () => {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());

  async function launchWithUnsentSos(elapsedMs: number) {
    const app = await launchOffline();
    await pressSos(app, elapsedMs);
    app.device.storage.isWriteFailing = true;
    return app;
  }

  it.each([
    ['cancel', 2_000],
    ['resolve', 6_000],
  ] as const)('does not send an SOS that was ended offline by %s', async (action, elapsedMs) => {
    const firstLaunch = await launchWithUnsentSos(elapsedMs);
    await runSosAction(firstLaunch, action);

    const app = await relaunchApp(firstLaunch, { arrange: arrangeSosServer });
    await advanceTime(10_000);

    expect(listSosCalls(app)).toEqual([]);
  });

  it('sends an SOS that was stored before the storage filled', async () => {
    const firstLaunch = await launchWithUnsentSos(2_000);
    await advanceTime(10_000);

    const app = await relaunchApp(firstLaunch, { arrange: arrangeSosServer });

    expect(listSosCalls(app)).toEqual(['activateSos sos-1']);
  });

  it('does not send a resolve that a newer press superseded', async () => {
    const firstLaunch = await launchWithActiveSos();
    setConnected(firstLaunch.services, false);
    await runSosAction(firstLaunch, 'resolve');
    firstLaunch.device.storage.isWriteFailing = true;
    await pressSos(firstLaunch, 6_000);

    const app = await relaunchApp(firstLaunch, { arrange: arrangeSosServer });

    expect(listSosCalls(app)).toEqual([]);
  });

  it('reports the failed writes', async () => {
    const app = await launchWithUnsentSos(2_000);

    await runSosAction(app, 'cancel');

    expect(app.services.crashReporter.failedOperations).toEqual(
      expect.arrayContaining(['storeSos', 'storeSosCommands']),
    );
  });
});
