import { getAlertKey } from '@domain/location/watch-status';
import type { ActiveWalk } from '@domain/navigation/walk';
import type { ContactLink } from '@domain/schemas/contact';
import { hasEnded } from '@domain/sos/tracked-sos';

import { CHECK_STRINGS } from '@/constants/strings/check';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { SOS_STRINGS } from '@/constants/strings/sos';
import type { Services } from '@/services/create-services';
import type { PlannedNotification } from '@/services/notification-service';
import type { SosStoreState } from '@/stores/sos/sos-store';
import { formatSosSummary } from '@/utils/format-sos-summary';

export const WALKER_ID_PREFIX = 'walker-';

const checkStrings = CHECK_STRINGS.notifications;

/** It is shown when the server activates an SOS, or raises it again, with the app out of view. */
export function planOwnSos(sos: SosStoreState, isForeground: boolean): PlannedNotification[] {
  if (!sos.isAlerting || sos.isPractice) return [];
  const shouldShow = sos.phase === 'active' && !isForeground;
  const revision = sos.screenRequestCount;
  return [{ id: 'own-sos', ...SOS_STRINGS.notification, path: 'sos', revision, shouldShow }];
}

/** A tap opens the app where it was, which is on the walk. */
export function planClosure(walk: ActiveWalk | null, isForeground: boolean): PlannedNotification[] {
  if (!walk?.closure) return [];
  const title = FOLLOWING_STRINGS.describeClosure(walk.closure, walk.destination.label);
  const body = FOLLOWING_STRINGS.otherSafeSpace.notification;
  return [{ id: 'safe-space-closure', title, body, path: '', shouldShow: !isForeground }];
}

/** It holds until the SOS that the expired check started has ended. */
export function planLateCommand(sosId: string | null, sos: SosStoreState): PlannedNotification[] {
  if (sosId === null || sos.endedSosIds.includes(sosId)) return [];
  if (sos.recentEvents.some(({ id, state }) => id === sosId && hasEnded(state))) return [];
  const { lateTitle: title, lateBody: body } = checkStrings;
  return [
    { id: 'check-late-command', title, body, path: 'sos', revision: sosId, shouldShow: true },
  ];
}

/** An end is shown only to a contact whose phone knew of the SOS in `previousWalkers`. */
export function planWalkerAlerts(
  { town }: Services,
  walkers: ContactLink[],
  previousWalkers: ContactLink[],
): PlannedNotification[] {
  return walkers.flatMap(({ id, ownerName, sos }) => {
    if (!sos) return [];
    const { title, detail } = formatSosSummary(ownerName, sos, town.config.timeZone);
    const previousSos = previousWalkers.find((link) => link.id === id)?.sos;
    return {
      id: `${WALKER_ID_PREFIX}${id}-${sos.state}`,
      title,
      body: detail,
      path: `watch/${id}`,
      revision: getAlertKey(sos),
      shouldShow: sos.state === 'active' || previousSos?.state === 'active',
      shouldVibrate: sos.state === 'active',
    };
  });
}
