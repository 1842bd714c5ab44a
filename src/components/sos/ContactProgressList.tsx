import { StyleSheet } from 'react-native';

import type { ContactProgress, DeliveryStatus } from '@domain/sos/delivery-progress';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { DELIVERY_STRINGS } from '@/constants/strings/delivery';
import { MESSAGING_STRINGS } from '@/constants/strings/messaging';
import { SOS_STRINGS } from '@/constants/strings/sos';
import type { Tone } from '@/constants/theme';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useAction } from '@/hooks/ui/use-action';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useNow } from '@/hooks/ui/use-now';
import { useIsNarrowScreen } from '@/hooks/ui/use-screen-size';
import { formatDuration } from '@/utils/format-time';

const APPEARANCE_BY_STATUS: Record<DeliveryStatus, { icon: IconName; tone: Tone }> = {
  waiting: { icon: 'cloud-off-outline', tone: 'neutral' },
  sending: { icon: 'clock-outline', tone: 'neutral' },
  spaced: { icon: 'timer-sand', tone: 'accent' },
  retrying: { icon: 'refresh', tone: 'accent' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  undelivered: { icon: 'alert-circle', tone: 'danger' },
  unknown_address: { icon: 'email-remove', tone: 'danger' },
  stopped: { icon: 'email-off', tone: 'danger' },
  push_sent: { icon: 'check', tone: 'info' },
  email_sent: { icon: 'check', tone: 'info' },
  seen: { icon: 'check-all', tone: 'success' },
  on_the_way: { icon: 'walk', tone: 'success' },
  not_alerted: { icon: 'bell-off', tone: 'neutral' },
  unconfirmed: { icon: 'help-circle-outline', tone: 'neutral' },
};

interface ContactProgressListProps {
  title: string;
  progress: ContactProgress[];
  textBody: string;
  /** Gives the link that one contact's text adds to `textBody`, or null. */
  getLiveLink?(contactLinkId: string): Promise<string | null>;
}

type ContactProgressRowProps = ContactProgress &
  Pick<ContactProgressListProps, 'textBody' | 'getLiveLink'>;

export function ContactProgressList({ title, progress, ...textProps }: ContactProgressListProps) {
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {progress.map((entry) => (
          <ContactProgressRow key={entry.contact.id} {...entry} {...textProps} />
        ))}
      </ListGroup>
    </>
  );
}

function ContactProgressRow({
  contact,
  status,
  nextEmailAt,
  textBody,
  getLiveLink,
}: ContactProgressRowProps) {
  const { callPhone, composeText } = useMessaging();
  const shouldShowAvatar = !useIsNarrowScreen();
  const { name, phone } = contact;
  const openText = useAction(async (number: string) => {
    const url = await getLiveLink?.(contact.id);
    composeText([number], url ? MESSAGING_STRINGS.appendLiveLink(textBody, url) : textBody);
  });
  const statusLabel = DELIVERY_STRINGS.statuses[status];
  // The screen's title already announces these two.
  const isInitialStatus = status === 'waiting' || status === 'sending';
  useAnnouncement(isInitialStatus ? null : `${name}: ${statusLabel}`);

  return (
    <ListRow
      title={name}
      leading={shouldShowAvatar ? <Avatar name={name} size={40} /> : undefined}
      subtitle={
        nextEmailAt ? (
          <NextEmailBadge status={status} nextEmailAt={nextEmailAt} />
        ) : (
          <Badge label={statusLabel} {...APPEARANCE_BY_STATUS[status]} style={styles.badge} />
        )
      }
      trailing={
        phone && (
          <>
            <IconButton
              variant="filled"
              icon="phone"
              label={SOS_STRINGS.contacts.describeCall(name)}
              onPress={() => callPhone(phone)}
            />
            <IconButton
              variant="filled"
              icon="message-text"
              label={SOS_STRINGS.contacts.describeText(name)}
              onPress={() => openText.run(phone)}
            />
          </>
        )
      }
    />
  );
}

function NextEmailBadge({ status, nextEmailAt }: { status: DeliveryStatus; nextEmailAt: number }) {
  const duration = formatDuration(nextEmailAt - useNow());
  const { describeReminder, describeSpacedEmail } = DELIVERY_STRINGS;
  return status === 'spaced' ? (
    <Badge
      label={describeSpacedEmail(duration)}
      {...APPEARANCE_BY_STATUS.spaced}
      style={styles.badge}
    />
  ) : (
    <Badge label={describeReminder(duration)} tone="accent" style={styles.badge} />
  );
}

const styles = StyleSheet.create({ badge: { marginTop: 1 } });
