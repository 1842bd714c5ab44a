import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { SPACING } from '@/constants/theme';

interface WalkNoticeProps {
  icon: IconName;
  color: 'accentText' | 'danger';
  title: string;
  action: { label: string; onPress(): void };
}

/** A notice of one row, which leaves the walker's position in view on a small screen. */
export function WalkNotice({ icon, color, title, action }: WalkNoticeProps) {
  return (
    <FloatingSurface style={styles.notice}>
      <Icon name={icon} color={color} />
      <Text
        variant="strong"
        color={color}
        maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Button {...action} variant="secondary" size="compact" style={styles.action} />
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
  title: { flex: 1 },
  action: { maxWidth: '55%' },
});
