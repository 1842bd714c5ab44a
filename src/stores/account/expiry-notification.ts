import { SESSION_STRINGS } from '@/constants/strings/session';
import type { Services } from '@/services/create-services';
import type { DeviceStatusStore } from '@/stores/device-status-store';
import type { SosStore } from '@/stores/sos/sos-store';
import { logFailure } from '@/utils/log-failure';

import { selectIsExpired } from './session-selectors';
import type { SessionStore } from './session-state';

const NOTIFICATION_ID = 'session-expired';

/** Tells a walker whose phone is in their pocket that it has stopped sharing. */
export function startExpiryNotification(
  { device: { notifier } }: Services,
  stores: { deviceStatus: DeviceStatusStore; session: SessionStore; sos: SosStore },
): void {
  const { noticeTitle: title, consequence: body } = SESSION_STRINGS.expired;
  stores.session.subscribe((state, previous) => {
    const isExpired = selectIsExpired(state);
    if (previous.status === 'restoring' || isExpired === selectIsExpired(previous)) return;
    if (!isExpired) {
      notifier.cancel(NOTIFICATION_ID).catch(logFailure('Removing the expiry notification'));
    } else if (!stores.deviceStatus.getState().isForeground) {
      // During an SOS, a sound could reveal a walker who is hiding.
      const isSilent = stores.sos.getState().isInProgress;
      notifier
        .schedule({ id: NOTIFICATION_ID, title, body, path: 'map', isSilent }, 0)
        .catch(logFailure('Showing the expiry notification'));
    }
  });
}
