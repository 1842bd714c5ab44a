import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Text } from '@/components/ui/Text';
import { FILLS, RADIUS, SCREEN_MARGIN, SPACING, type Theme } from '@/constants/theme';
import { useHomeBarInset } from '@/hooks/ui/use-bottom-inset';
import { useOverflow } from '@/hooks/ui/use-overflow';
import { useIsShortScreen } from '@/hooks/ui/use-screen-size';
import { useStyles } from '@/hooks/ui/use-theme';

import { SosButton } from './SosButton';

interface SosLayoutProps {
  title: string;
  subtitle: ReactNode;
  headerColor: string;
  hasSosButton: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** A coloured header and pinned actions around a scrolling body. */
export function SosLayout(props: SosLayoutProps) {
  const { title, subtitle, headerColor, hasSosButton, footer, children } = props;
  const styles = useStyles(createStyles);
  const spacing = useIsShortScreen() ? SPACING.md : SPACING.xl;
  const headerPadding = { paddingTop: useSafeAreaInsets().top + spacing, paddingBottom: spacing };
  const paddingBottom = useHomeBarInset();
  const { isOverflowing, scrollViewProps } = useOverflow();

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      <View style={[styles.header, headerPadding, { backgroundColor: headerColor }]}>
        <View style={styles.titles}>
          <Text role="heading" variant="title" color="white" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          <Text color="white" isTabular maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        </View>
        {hasSosButton && (
          <View style={styles.sosButtonRing}>
            <SosButton />
          </View>
        )}
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.body} {...scrollViewProps}>
        {children}
      </ScrollView>
      <View style={[styles.footer, isOverflowing && styles.dividedFooter, { paddingBottom }]}>
        {footer}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.xl,
      borderBottomLeftRadius: RADIUS.sheet,
      borderBottomRightRadius: RADIUS.sheet,
    },
    titles: { flex: 1, gap: 2 },
    sosButtonRing: { padding: 4, borderRadius: RADIUS.pill, backgroundColor: FILLS.white },
    body: { flexGrow: 1, gap: SPACING.md, padding: SCREEN_MARGIN },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: 'transparent',
    },
    dividedFooter: { borderTopColor: colors.border },
  });
