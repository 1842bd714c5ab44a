import { StyleSheet, View } from 'react-native';

import type { SosSummary } from '@domain/schemas/contact';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useTheme } from '@/hooks/ui/use-theme';
import { useServices } from '@/hooks/use-app-context';
import { formatSosSummary } from '@/utils/format-sos-summary';

import { getSosAppearance } from './sos-appearance';

interface SosSummaryBannerProps {
  walkerName: string;
  sos: SosSummary;
  onPress(): void;
  /** Makes it a floating banner with a close button. */
  onDismiss?(): void;
}

export function SosSummaryBanner({ walkerName, sos, onPress, onDismiss }: SosSummaryBannerProps) {
  const { shadows } = useTheme();
  const { title, detail } = formatSosSummary(walkerName, sos, useServices().town.config.timeZone);
  const { fill, icon } = getSosAppearance(sos);
  useAnnouncement(onDismiss && title);

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: fill },
        onDismiss && { boxShadow: shadows.floating },
      ]}
    >
      <Touchable aria-label={`${title}. ${detail}`} onPress={() => onPress()} style={styles.main}>
        <Icon name={icon} size={26} color="white" />
        <View style={styles.texts}>
          <Text variant="label" color="white" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
            {title}
          </Text>
          <Text variant="caption" color="white" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
            {detail}
          </Text>
        </View>
        {!onDismiss && <Icon name="chevron-right" color="white" />}
      </Touchable>
      {onDismiss && (
        <IconButton
          variant="onColor"
          icon="close"
          label={COMMON_STRINGS.dismiss}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.card,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  texts: { flex: 1 },
});
