import type { Services } from '@/services/create-services';
import { logFailure } from '@/utils/log-failure';

import type { SessionStore } from './session-store';

/** Asks the server to make this phone the one that publishes the account's position. */
export function createLocationDeviceClaims({ functions }: Services, sessionStore: SessionStore) {
  let requestedUserId: string | null = null;

  async function requestClaim(shouldReplace: boolean) {
    const { deviceId } = sessionStore.getState();
    if (deviceId) await functions.call('claimLocationDevice', { deviceId, shouldReplace });
  }

  return {
    replaceOtherPhone: () => requestClaim(true),
    /** Asks once per launch. Until it succeeds, every phone of the account may publish. */
    claimIfUnclaimed() {
      const user = sessionStore.getState().session?.user;
      if (!user || user.locationDeviceId || user.id === requestedUserId) return;
      requestedUserId = user.id;
      requestClaim(false).catch(logFailure('claimLocationDevice'));
    },
  };
}
