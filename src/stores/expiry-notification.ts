import { SESSION_STRINGS } from '@/constants/strings/session';
import type { Services } from '@/services/create-services';
import { logFailure } from '@/utils/log-failure';

import type { DeviceStatusStore } from './device-status-store';
import type { SessionStore } from './session-store';

const NOTIFICATION_ID = 'session-expired';

/** Tells a walker whose phone is in their pocket that it has stopped sharing. */
export function startExpiryNotification(
  { device: { notifier } }: Services,
  stores: { deviceStatus: DeviceStatusStore; session: SessionStore },
): void {
  const { noticeTitle: title, consequence: body } = SESSION_STRINGS.expired;
  stores.session.subscribe(({ isExpired }, previous) => {
    if (isExpired === previous.isExpired) return;
    if (!isExpired) {
      notifier.cancel(NOTIFICATION_ID).catch(logFailure('Removing the expiry notification'));
    } else if (!stores.deviceStatus.getState().isForeground) {
      notifier
        .schedule({ id: NOTIFICATION_ID, title, body, path: 'map', isSilent: true }, 0)
        .catch(logFailure('Showing the expiry notification'));
    }
  });
}
