import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { RADIUS, SPACING } from '@/constants/theme';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useSosText } from '@/hooks/sos/use-sos-text';
import type { SosView } from '@/hooks/sos/use-sos-view';
import { useIsShortScreen } from '@/hooks/ui/use-screen-size';
import { getPhones } from '@/services/sos/sos-text';
import { formatContactNames } from '@/utils/format-names';

/** It never shows a text as sent, because the composer does not report that. */
export function TextFallbackCard({ view }: { view: SosView }) {
  const text = useSosText(view.isPractice);
  const { composeText } = useMessaging();
  const isShortScreen = useIsShortScreen();
  const strings = SOS_STRINGS.textCard;
  const recipients = view.recipients?.filter(({ phone }) => phone) ?? [];
  if (recipients.length === 0) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        isPadded={false}
        icon="message-text"
        title={strings.title}
        subtitle={!isShortScreen && strings.subtitle}
      />
      {!isShortScreen && (
        <Card variant="muted" style={styles.preview}>
          <Text>
            {text.summary}
            {text.body !== text.summary && <Text color="info">{` ${strings.mapLink}`}</Text>}
          </Text>
        </Card>
      )}
      <Button
        icon="send"
        label={SOS_STRINGS.contacts.describeText(formatContactNames(recipients))}
        onPress={() => composeText(getPhones(recipients), text.body)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg },
  preview: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
});
