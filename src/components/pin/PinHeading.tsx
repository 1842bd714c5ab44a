import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

/** On a shorter screen, the keys need the icon's space. */
const MIN_HEIGHT_WITH_ICON = 740;

interface PinHeadingProps {
  icon?: IconName;
  title: string;
  subtitle: string;
  /** Replaces the subtitle, so that the keys do not move. */
  errorMessage?: string | null;
}

export function PinHeading({ icon = 'lock', title, subtitle, errorMessage }: PinHeadingProps) {
  const { height, fontScale } = useWindowDimensions();
  useAnnouncement(`${title}. ${subtitle}`);
  return (
    <View style={styles.heading}>
      {height / fontScale >= MIN_HEIGHT_WITH_ICON && <IconTile icon={icon} />}
      <Text role="heading" variant="title" align="center" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      <Text
        isTabular
        color={errorMessage ? 'danger' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {errorMessage ?? subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', gap: SPACING.sm } });
