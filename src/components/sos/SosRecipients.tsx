import type { ContactLink } from '@domain/schemas/contact';
import {
  countReached,
  getAlertProgress,
  isAlertUnseen,
  markAttemptsUnconfirmed,
} from '@domain/sos/delivery-progress';
import { isUnsent } from '@domain/sos/sos-phase';

import { Notice } from '@/components/ui/Notice';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useSosText } from '@/hooks/sos/use-sos-text';
import type { SosView } from '@/hooks/sos/use-sos-view';
import { useNow } from '@/hooks/ui/use-now';
import { useAppStore } from '@/hooks/use-app-context';
import { selectIsExpired } from '@/stores/account/session-selectors';

import { ContactProgressList } from './ContactProgressList';

/** Who has been reached, and what the walker can do about those who have not. */
export function SosRecipients({ view, recipients }: { view: SosView; recipients: ContactLink[] }) {
  const { phase, deliveries, event } = view;
  const { callPhone } = useMessaging();
  const isSessionExpired = useAppStore('session', selectIsExpired);
  const now = useNow();
  const text = useSosText(view.isPractice);
  const strings = SOS_STRINGS.contacts;

  const lastProgress = getAlertProgress(phase, recipients, deliveries, event);
  const progress = isSessionExpired ? markAttemptsUnconfirmed(lastProgress) : lastProgress;
  const reachedCount = countReached(progress);
  const { name, phone } = recipients.find((contact) => contact.phone) ?? {};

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
      <ContactProgressList title={getTitle()} progress={progress} textBody={text.body} />
    </>
  );
}
