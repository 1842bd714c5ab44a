import { countReached, isAlertUnseen } from '@domain/sos/delivery-progress';
import { isUnsent } from '@domain/sos/sos-phase';

import { Notice } from '@/components/ui/Notice';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useLiveLinks } from '@/hooks/sos/use-live-links';
import { useSosText } from '@/hooks/sos/use-sos-text';
import type { SosView } from '@/hooks/sos/use-sos-view';
import { useNow } from '@/hooks/ui/use-now';

import { ContactProgressList } from './ContactProgressList';
import { TextEveryoneButton } from './TextEveryoneButton';

/** Who has been reached, and what the walker can do about those who have not. */
export function SosRecipients({ view }: { view: SosView }) {
  const { phase, recipients, progress, event } = view;
  const { callPhone } = useMessaging();
  const now = useNow();
  const text = useSosText(view.isPractice);
  const getLiveLink = useLiveLinks(view);
  const strings = SOS_STRINGS.contacts;

  const reachedCount = countReached(progress);
  const { name, phone } = recipients?.find((contact) => contact.phone) ?? {};

  function getTitle() {
    if (reachedCount > 0) return strings.describeAlertedCount(reachedCount, progress.length);
    if (progress.some(({ status }) => status === 'unconfirmed')) return strings.unconfirmed;
    return isUnsent(phase) ? strings.waiting : strings.describeAlerting(progress.length);
  }

  return (
    <>
      {isAlertUnseen(progress, event, now) && (
        <Notice
          tone="danger"
          icon="phone-alert"
          title={SOS_STRINGS.notices.unseen.title}
          message={SOS_STRINGS.notices.unseen.message}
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
      {/* While the SOS is unsent, TextFallbackCard offers this. */}
      {!isUnsent(phase) && <TextEveryoneButton view={view} />}
    </>
  );
}
