import { countReached, isAnyAttempted } from '@domain/sos/delivery-progress';
import { selectAlertClaim } from '@domain/sos/sos-claims';
import { isUnsent } from '@domain/sos/sos-phase';

import { Notice } from '@/components/ui/Notice';
import { DELIVERY_STRINGS } from '@/constants/strings/delivery';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useLiveLinks } from '@/hooks/sos/use-live-links';
import { useSosText } from '@/hooks/sos/use-sos-text';
import type { SosView } from '@/hooks/sos/use-sos-view';
import { useNow } from '@/hooks/ui/use-now';
import { useAppStore } from '@/hooks/use-app-context';
import { formatDuration } from '@/utils/format-time';

import { ContactProgressList } from './ContactProgressList';
import { TextEveryoneButton } from './TextEveryoneButton';

/** Who has been reached, and what the walker can do about those who have not. */
export function SosRecipients({ view }: { view: SosView }) {
  const { phase, recipients, progress } = view;
  const { callPhone } = useMessaging();
  const now = useNow();
  const text = useSosText(view.isPractice);
  const getLiveLink = useLiveLinks(view);
  const strings = SOS_STRINGS.contacts;

  const reachedCount = countReached(progress);
  const { name, phone } = recipients?.find((contact) => contact.phone) ?? {};
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const claim = selectAlertClaim(view, isOnline, now);

  function getTitle() {
    if (reachedCount > 0) return strings.describeAlertedCount(reachedCount, progress.length);
    if (progress.some(({ status }) => status === 'unconfirmed')) return strings.unconfirmed;
    if (isUnsent(phase)) return strings.waiting;
    if (claim?.state === 'spaced') return DELIVERY_STRINGS.spacedTitle;
    return isAnyAttempted(progress)
      ? strings.describeAlerting(progress.length)
      : DELIVERY_STRINGS.noneReachedTitle;
  }

  return (
    <>
      {claim?.state === 'spaced' && (
        <>
          <Notice
            tone="warning"
            icon="timer-sand"
            title={DELIVERY_STRINGS.spacedNotice.describeTitle(formatDuration(claim.until - now))}
            message={DELIVERY_STRINGS.spacedNotice.message}
          />
          <TextEveryoneButton view={view} isPrimary />
        </>
      )}
      {claim && claim.state !== 'spaced' && (
        <Notice
          tone="danger"
          icon="phone-alert"
          {...SOS_STRINGS.notices[claim.state]}
          action={
            name && phone
              ? { label: strings.describePhone(name), onPress: () => callPhone(phone) }
              : undefined
          }
        />
      )}
      <ContactProgressList
        title={getTitle()}
        progress={progress}
        textBody={text.body}
        getLiveLink={getLiveLink}
      />
    </>
  );
}
