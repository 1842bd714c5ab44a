import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING, type Theme } from '@/constants/theme';
import { useBottomInset } from '@/hooks/ui/use-bottom-inset';
import { useIsKeyboardVisible } from '@/hooks/ui/use-is-keyboard-visible';
import { useOverflow } from '@/hooks/ui/use-overflow';
import { useStyles, useTheme } from '@/hooks/ui/use-theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { TabBarMask } from './TabBarMask';

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Pinned above the keyboard, the tab bar or the home bar. */
  footer?: ReactNode;
  /** Set it to false when the body is a list that scrolls itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isOverflowing, scrollViewProps } = useOverflow();
  const { colors } = useTheme();
  const paddingBottom = isKeyboardVisible ? SPACING.md : bottomInset;
  const bodyStyle = [styles.body, { paddingBottom: footer ? SPACING.md : paddingBottom }];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
        {header ?? <ScreenHeader {...headerProps} />}
      </View>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={bodyStyle}
          {...scrollViewProps}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[bodyStyle, styles.fixedBody]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, isOverflowing && styles.dividedFooter, { paddingBottom }]}>
          {footer}
        </View>
      )}
      {!footer && !isKeyboardVisible && <TabBarMask color={colors.background} />}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: { zIndex: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
    body: {
      flexGrow: 1,
      gap: SPACING.md,
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: SPACING.xs,
    },
    fixedBody: { flex: 1 },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: 'transparent',
    },
    dividedFooter: { borderTopColor: colors.border },
  });
