import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NightMap } from '@/components/account/NightMap';
import { PartnershipByline } from '@/components/partnership/PartnershipByline';
import { Button } from '@/components/ui/Button';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ACCOUNT_STRINGS } from '@/constants/strings/account';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { HELP_STRINGS } from '@/constants/strings/help';
import { FONTS, RADIUS, SCREEN_MARGIN, SPACING, THEMES, applyAlpha } from '@/constants/theme';
import { usePublicSafeSpaces } from '@/hooks/help/use-public-safe-spaces';
import { useHomeBarInset } from '@/hooks/ui/use-bottom-inset';
import { useIsShortScreen } from '@/hooks/ui/use-screen-size';
import { ColorSchemeContext } from '@/hooks/ui/use-theme';
import { useServices } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

const { welcome } = ACCOUNT_STRINGS;
const { colors } = THEMES.dark;
const MIN_MAP_HEIGHT = 100;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>) {
  const { top } = useSafeAreaInsets();
  const paddingBottom = useHomeBarInset();
  const isShortScreen = useIsShortScreen();
  const { emergencyNumber } = useServices().town.config;
  // The list is saved now, so that help opens at once and works if the connection is then lost.
  usePublicSafeSpaces();
  return (
    <ColorSchemeContext value="dark">
      <FocusedStatusBar style="light" />
      <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
        <View style={[styles.map, { minHeight: top + MIN_MAP_HEIGHT }]}>
          <NightMap />
        </View>
        <Stack gap={isShortScreen ? SPACING.xs : SPACING.lg} style={styles.introduction}>
          <Stack direction="row">
            <View style={styles.logoGlow}>
              <Logo />
            </View>
            <Text role="heading" variant="title" style={styles.wordmark}>
              {COMMON_STRINGS.appName}
            </Text>
          </Stack>
          <Text variant="heading" style={styles.tagline}>
            {welcome.tagline}
          </Text>
          <PartnershipByline />
          <Stack>
            <ListRow isPadded={false} icon="lightbulb-on" {...welcome.routes} />
            <ListRow isPadded={false} icon="bell-ring" tone="danger" {...welcome.sos} />
            <ListRow isPadded={false} icon="timer-outline" tone="success" {...welcome.checks} />
          </Stack>
          <Text variant="caption" color="textSecondary">
            {ACCOUNT_STRINGS.describeAlertLimits(emergencyNumber)}
          </Text>
        </Stack>
      </ScrollView>
      <Stack gap={SPACING.sm} style={[styles.actions, { paddingBottom }]}>
        <Button
          label={ACCOUNT_STRINGS.createAccount}
          onPress={() => navigation.navigate('CreateAccount')}
        />
        <Button
          label={ACCOUNT_STRINGS.signIn}
          variant="secondary"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Stack>
      {/* It floats, so that it is in view without scrolling at any text size. */}
      <Button
        variant="danger"
        size="compact"
        icon="lifebuoy"
        label={HELP_STRINGS.open}
        onPress={() => navigation.navigate('Help')}
        style={[styles.helpButton, { top: top + SPACING.sm }]}
      />
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  map: { flexGrow: 1, marginBottom: -SPACING.lg },
  introduction: { paddingHorizontal: SPACING.xxl },
  actions: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    backgroundColor: colors.background,
  },
  logoGlow: { borderRadius: RADIUS.card, boxShadow: `0 0 36px ${applyAlpha(colors.primary, 0.4)}` },
  wordmark: { fontSize: 36, lineHeight: 44 },
  tagline: { fontFamily: FONTS.medium },
  helpButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
