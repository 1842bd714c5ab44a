import type { ContactLink } from '@domain/schemas/contact';

import { SESSION_STRINGS } from '@/constants/strings/session';
import type { Services } from '@/services/create-services';
import { createNotificationService } from '@/services/notification-service';
import { selectIsExpired } from '@/stores/account/session-selectors';
import type { BatteryStore } from '@/stores/check/battery-store';
import type { CheckStore } from '@/stores/check/check-store';
import type { CoreStores } from '@/stores/core-stores';
import { subscribeToResume } from '@/stores/device-status-store';
import type { WalkStore } from '@/stores/route/walk-store';
import type { SosStore } from '@/stores/sos/sos-store';

import {
  planArrival,
  planCheckReminders,
  planLowBattery,
  planWalkPrompt,
} from './plan-check-notifications';
import {
  planClosure,
  planLateCommand,
  planOwnSos,
  planWalkerAlerts,
  WALKER_ID_PREFIX,
} from './plan-notifications';

/** Plans every local notification from the stores' state. No other module posts one. */
export function startNotifications(
  services: Services,
  stores: CoreStores & { battery: BatteryStore; check: CheckStore; sos: SosStore; walk: WalkStore },
): void {
  const service = createNotificationService(services.device, services.serverClock);
  let previous = { wasAuthenticated: false, walkers: [] as ContactLink[] };

  function updateNotifications() {
    const session = stores.session.getState();
    const sos = stores.sos.getState();
    const check = stores.check.getState();
    if (session.status === 'signed_out') {
      return service.applyPlan({ notifications: [], isSilent: false });
    }
    // Until then it is unknown whether a notification must be silent, or still holds.
    if (!sos.isRestored || !check.isRestored) return;

    const { isForeground } = stores.deviceStatus.getState();
    const { followedWalkers } = stores.contacts.getState();
    const walkers = followedWalkers ?? [];
    const isExpired = selectIsExpired(session);
    const lateCommand = planLateCommand(check.lateCommandSosId, sos);
    const notifications = [
      ...planOwnSos(sos, isForeground),
      ...planCheckReminders(services, check, isExpired),
      ...planWalkPrompt(services, check, isForeground),
      ...planArrival(stores.walk.getState().arrival, check, isForeground),
      ...planLowBattery(services, stores.battery.getState(), check),
      ...lateCommand,
      ...planClosure(stores.walk.getState().walk, isForeground),
      ...planWalkerAlerts(services, walkers, previous.walkers),
    ];
    if (isExpired) {
      const { noticeTitle: title, consequence: body } = SESSION_STRINGS.expired;
      const shouldShow = previous.wasAuthenticated && !isForeground;
      notifications.push({ id: 'session-expired', title, body, path: 'map', shouldShow });
    }
    previous = { wasAuthenticated: !isExpired, walkers };

    service.applyPlan({
      notifications,
      // The response to a late command can report an SOS before the listener does.
      isSilent: sos.isInProgress || lateCommand.length > 0,
      retainedIdPrefix: followedWalkers ? undefined : WALKER_ID_PREFIX,
    });
  }

  const { battery, check, contacts, session, sos } = stores;
  for (const source of [battery, check, contacts, session, sos])
    source.subscribe(updateNotifications);
  stores.walk.subscribe(({ walk, arrival }, previousState) => {
    if (walk?.closure !== previousState.walk?.closure || arrival !== previousState.arrival)
      updateNotifications();
  });
  stores.position.subscribe(service.postDueNotifications);
  services.serverClock.subscribeToCorrections(service.reschedule);
  subscribeToResume(stores.deviceStatus, service.reschedule);
}
