import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string | null; hint?: string }) {
  useAnnouncement(error);
  if (error) {
    return (
      <Stack role="alert" direction="row" gap={SPACING.xs}>
        <Icon name="alert-circle" size={16} color="danger" />
        <Text variant="captionStrong" color="danger" style={styles.error}>
          {error}
        </Text>
      </Stack>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { flex: 1 } });
