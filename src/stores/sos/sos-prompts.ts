import { selectRecipients } from '@domain/sos/delivery-progress';
import { isPractice } from '@domain/sos/event-transitions';
import { isUnsent, type SosPhase } from '@domain/sos/sos-phase';
import { isAlerting, needsAttention, type TrackedSos } from '@domain/sos/tracked-sos';

import { SOS_STRINGS } from '@/constants/strings/sos';
import type { Services } from '@/services/create-services';
import { composeSosText, getPhones } from '@/services/sos/sos-text';
import { selectDisplayName } from '@/stores/account/session-selectors';
import type { CoreStores } from '@/stores/core-stores';
import { logFailure } from '@/utils/log-failure';

const NOTIFICATION_ID = 'own-sos';

/** What an SOS opens outside the app: the SMS composer and the walker's own notification. */
export function createSosPrompts(services: Services, stores: CoreStores) {
  const { messaging, notifier } = services.device;

  function getRecipientPhones(sos: TrackedSos): string[] {
    return getPhones(selectRecipients(sos, stores.contacts.getState().contacts ?? []));
  }

  return {
    /** The composer can open only in the foreground, and never opens by itself in a practice. */
    isComposerDue(sos: TrackedSos, phase: SosPhase | null): boolean {
      if (!isUnsent(phase) || sos.hasOpenedComposer || isPractice(sos)) return false;
      return stores.deviceStatus.getState().isForeground && getRecipientPhones(sos).length > 0;
    },

    openComposer(sos: TrackedSos) {
      const { body } = composeSosText(services, {
        walkerName: selectDisplayName(stores.session.getState()),
        fix: stores.position.getState().fix,
        isPractice: false,
      });
      messaging
        .openSmsComposer(getRecipientPhones(sos), body)
        .catch(logFailure('Opening the SMS composer'));
    },

    updateNotification(sos: TrackedSos | null, previous: TrackedSos | null) {
      if (previous && isAlerting(previous) && !(sos && isAlerting(sos))) {
        notifier.cancel(NOTIFICATION_ID).catch(logFailure('Removing the SOS notification'));
      }
      if (!sos || isPractice(sos) || !needsAttention(previous, sos)) return;
      if (stores.deviceStatus.getState().isForeground) return;
      notifier
        .schedule(
          { id: NOTIFICATION_ID, ...SOS_STRINGS.notification, path: 'sos', isSilent: true },
          0,
        )
        .catch(logFailure('Showing the SOS notification'));
    },
  };
}
