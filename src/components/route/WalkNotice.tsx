import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SPACING } from '@/constants/theme';

interface WalkNoticeProps {
  icon: IconName;
  color: 'accentText' | 'danger';
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

/** A notice of one row, which leaves the walker's position in view on a small screen. */
export function WalkNotice({ icon, color, title, message, action, onDismiss }: WalkNoticeProps) {
  return (
    <FloatingSurface style={styles.notice}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="strong" color={color} maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
          {title}
        </Text>
        {message && (
          <Text variant="caption" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} variant="secondary" size="compact" style={styles.action} />}
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          label={COMMON_STRINGS.dismiss}
          onPress={onDismiss}
        />
      )}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 6,
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1, paddingVertical: SPACING.xs },
  action: { maxWidth: '55%' },
});
