import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SosSummary } from '@domain/schemas/contact';

import { BackButton } from '@/components/ui/BackButton';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Text } from '@/components/ui/Text';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useServices } from '@/hooks/use-app-context';
import { formatSosSummary } from '@/utils/format-sos-summary';

import { getSosAppearance } from './sos-appearance';

export function WatchSosHeader({ walkerName, sos }: { walkerName: string; sos: SosSummary }) {
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const { title, detail } = formatSosSummary(walkerName, sos, useServices().town.config.timeZone);
  useAnnouncement(title);

  return (
    <View style={[styles.header, { paddingTop, backgroundColor: getSosAppearance(sos).fill }]}>
      <FocusedStatusBar style="light" />
      <BackButton variant="onColor" />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" color="white" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text color="white" maxFontSizeMultiplier={1.5}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  texts: { flex: 1 },
});
