import { buildFix, buildPosition, START_TIME } from '../../../../support/builders';
import { advanceTime, launchApp } from '../../../../support/launch-app';

it('starts from the last known fix, with its own age', async () => {
  const { stores } = await launchApp({
    arrange: ({ device }) =>
      void (device.location.lastKnownFix = buildFix({ recordedAt: START_TIME - 90_000 })),
  });

  expect(stores.position.getState().fix.recordedAt).toBe(START_TIME - 90_000);
});

it('does not watch the position while signed out', async () => {
  const { device } = await launchApp({ isSignedIn: false });

  expect(device.location.isWatched).toBe(false);
});

it('clears the position when permission is revoked', async () => {
  const { device, stores } = await launchApp();
  await device.location.emitPosition(buildPosition());

  device.location.permissions.foreground = 'blocked';
  await stores.permissions.getState().refresh();

  expect(stores.position.getState().fix).toBeNull();
});

it('accepts new fixes after the phone clock is set back', async () => {
  const { device, stores } = await launchApp();
  await device.location.emitPosition(buildPosition());

  device.clock.advance(-3_600_000);
  await advanceTime(1_000);
  await device.location.emitPosition(buildPosition(5));

  expect(stores.position.getState().fix).toMatchObject(buildPosition(5));
});
