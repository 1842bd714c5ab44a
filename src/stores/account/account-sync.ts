import type { Services } from '@/services/create-services';
import { type DeviceStatusStore, subscribeToResume } from '@/stores/device-status-store';
import { logFailure } from '@/utils/log-failure';

import { runWhileAuthenticated } from './session-scope';
import type { SessionStore } from './session-state';

/** Keeps the ID token's claims and the push handle current while signed in. */
export function startAccountSync(
  { auth, device, users }: Services,
  stores: { session: SessionStore; deviceStatus: DeviceStatusStore },
): void {
  async function refreshStaleClaims() {
    const { session } = stores.session.getState();
    if (!session) return;
    const isRoleStale = session.hasEditorClaim !== (session.user.role === 'editor');
    if (isRoleStale || !session.isEmailVerified) await auth.refreshAccount();
  }

  async function registerPushHandle() {
    const pushHandle = await device.pushChannel.register();
    const { session } = stores.session.getState();
    if (session && session.user.pushHandle !== pushHandle)
      await users.updateSettings(session.user.id, { pushHandle });
  }

  function synchronizeAccount() {
    refreshStaleClaims().catch(logFailure('refreshIdToken'));
    registerPushHandle().catch(logFailure('registerPushHandle'));
  }

  runWhileAuthenticated(stores.session, () => {
    synchronizeAccount();
    return subscribeToResume(stores.deviceStatus, synchronizeAccount);
  });

  stores.session.subscribe(({ session }, previous) => {
    if (previous.session && session?.user.role !== previous.session.user.role) {
      refreshStaleClaims().catch(logFailure('refreshIdToken'));
    }
  });
}
