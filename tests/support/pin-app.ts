import { hashPin } from '@domain/pin/pin-hash';

import { createPinStorage } from '@/storage/pin/pin-storage';

import { buildUser } from './builders';
import type { FakeServices } from './fake-services';
import {
  advanceTime,
  launchApp,
  type LaunchedApp,
  type LaunchOptions,
  relaunchApp,
} from './launch-app';
import { arrangeSosServer, SOS_LAUNCH_OPTIONS } from './sos-app';

export const [REAL_PIN, DURESS_PIN, WRONG_PIN] = ['1234', '9876', '0000'];
const user = buildUser({ pinId: 'pin-1' });

function arrangeDuressServer(services: FakeServices) {
  arrangeSosServer(services);
  services.functions.handlers.reportDuress = ({ duressId, ending }) => ({
    sosId: ending?.sosId ?? duressId,
    state: 'active',
    lastTriggerId: duressId,
    isConcealed: true,
  });
}

/** Launch options for a phone that has both PINs. */
export function buildPinOptions(arrange?: (services: FakeServices) => void): LaunchOptions {
  return {
    ...SOS_LAUNCH_OPTIONS,
    user,
    async arrange(services) {
      arrangeDuressServer(services);
      await createPinStorage(services.device.secureStorage).save({
        pinId: 'pin-1',
        salt: 'salt',
        pinHash: await hashPin(REAL_PIN, 'salt'),
        duressHash: await hashPin(DURESS_PIN, 'salt'),
        decoyHashes: null,
        failureCount: 0,
        isLockedOut: false,
      });
      arrange?.(services);
    },
  };
}

export const launchPinApp = (arrange?: (services: FakeServices) => void) =>
  launchApp(buildPinOptions(arrange));

export function relaunchPinApp(app: LaunchedApp, arrange?: (services: FakeServices) => void) {
  return relaunchApp(app, {
    user,
    arrange(services) {
      arrangeDuressServer(services);
      app.device.secureStorage.items.forEach((value, key) =>
        services.device.secureStorage.items.set(key, value),
      );
      arrange?.(services);
    },
  });
}

export const getPinState = ({ stores }: LaunchedApp) => stores.pin.getState();

/** Enters `pin` at the prompt that `request` opens. */
export async function enterPin(app: LaunchedApp, request: Promise<unknown>, pin: string) {
  await advanceTime();
  const isAccepted = await getPinState(app).enterPin(pin);
  await advanceTime();
  if (isAccepted) await request;
  return isAccepted;
}
