import { selectSharingClaim, type SharingClaim } from '@domain/sos/sos-claims';

import { ERROR_STRINGS } from '@/constants/strings/errors';
import { SESSION_STRINGS } from '@/constants/strings/session';
import { SOS_STRINGS } from '@/constants/strings/sos';
import type { SosView } from '@/hooks/sos/use-sos-view';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useNow } from '@/hooks/ui/use-now';
import { useAppStore } from '@/hooks/use-app-context';
import { selectIsExpired, selectIsOtherPhonePublishing } from '@/stores/account/session-selectors';
import { canLocate } from '@/stores/permissions-store';
import { formatAge } from '@/utils/format-time';

function describeSharing(claim: SharingClaim): string {
  const { location, subtitles } = SOS_STRINGS;
  if ('ageMs' in claim) return location[claim.state](formatAge(claim.ageMs));
  return {
    no_contacts: subtitles.noContacts,
    session_expired: SESSION_STRINGS.expired.sosSubtitle,
    other_phone: SESSION_STRINGS.otherPhone.sosSubtitle,
    offline: location.offline,
    unavailable: location.unavailable,
    not_shared: subtitles.notShared,
    connecting: location.connecting,
  }[claim.state];
}

/**
 * The line under the title: why the SOS is unsent, or whether the position is reaching the server.
 */
export function SosSubtitle({
  view: { phase, isPractice, recipients, refusalReason },
}: {
  view: SosView;
}) {
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const canRunInBackground = useAppStore('permissions', canLocate) && !isPractice;
  const isSessionExpired = useAppStore('session', selectIsExpired);
  const isOtherPhonePublishing = useAppStore('session', selectIsOtherPhonePublishing);
  const hasFix = useAppStore('position', (state) => state.fix !== null);
  const confirmedFixAt = useAppStore('sharing', (state) => state.confirmedFixAt);
  const inputs = { isOnline, isSessionExpired, isOtherPhonePublishing, hasFix, confirmedFixAt };
  const claim = selectSharingClaim({ recipients }, inputs, useNow());
  const { subtitles } = SOS_STRINGS;
  const isInterrupted = claim.state === 'offline' || claim.state === 'stale';
  useAnnouncement(
    phase === 'active' && !isPractice && isInterrupted
      ? SOS_STRINGS.location.staleAnnouncement
      : null,
  );

  if (phase === 'refused' && isPractice && refusalReason)
    return ERROR_STRINGS.refusals[refusalReason];
  if (phase === 'sending' || phase === 'refused' || phase === 'unconfirmed')
    return subtitles[phase];
  // Without the background location task, a locked phone suspends the app and its retries.
  if (phase === 'unsent' && !canRunInBackground) return subtitles.keepOpen;
  if (phase === 'unsent') return isOnline ? subtitles.unreachable : subtitles.offline;
  if (isPractice) return SOS_STRINGS.practice.subtitle;
  return describeSharing(claim);
}
