import type { CallableInput } from '@domain/schemas/callables';

import type { Services } from '@/services/create-services';
import { selectAuthenticatedUserId } from '@/stores/account/session-selectors';
import type { CoreStores } from '@/stores/core-stores';
import { subscribeToResume } from '@/stores/device-status-store';
import { logFailure } from '@/utils/log-failure';

/** Asks the server to make this phone the one that publishes the account's position. */
export function createLocationDeviceClaims(
  { functions }: Services,
  stores: Pick<CoreStores, 'deviceStatus' | 'session'>,
) {
  let hasRequested = false;
  function resetRequestGuard() {
    hasRequested = false;
  }
  subscribeToResume(stores.deviceStatus, resetRequestGuard);
  stores.session.subscribe((state) => {
    const isSignedOut = selectAuthenticatedUserId(state) === undefined;
    if (isSignedOut) resetRequestGuard();
  });

  async function requestClaim(reason: CallableInput<'claimLocationDevice'>['reason']) {
    const { deviceId } = stores.session.getState();
    if (deviceId) await functions.call('claimLocationDevice', { deviceId, reason });
  }

  return {
    replaceOtherPhone: () => requestClaim('chosen_by_walker'),
    /** Asks once each time the app is opened or reconnects, so that two phones cannot alternate. */
    claimIfInForeground() {
      const { deviceId, session } = stores.session.getState();
      if (hasRequested || session?.user.locationDeviceId === deviceId) return;
      if (!stores.deviceStatus.getState().isForeground) return;
      hasRequested = true;
      requestClaim('app_opened').catch(logFailure('claimLocationDevice'));
    },
  };
}
