import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { hasNoReachableContact, isReachable } from '@domain/contacts/recipients';

import { Button } from '@/components/ui/Button';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { FILLS, FONTS, RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { SosView } from '@/hooks/sos/use-sos-view';
import { useHomeBarInset } from '@/hooks/ui/use-bottom-inset';
import { useAppStore } from '@/hooks/use-app-context';
import { formatContactNames } from '@/utils/format-names';

import { CountdownRing } from './CountdownRing';
import { SosButton } from './SosButton';

const MAX_RING_SIZE = 250;
const SOS_GRADIENT = { centre: FILLS.sos, edge: FILLS.sosDeep };
const PRACTICE_GRADIENT = { centre: FILLS.cctv, edge: '#173F82' };

/** Says what the end of the countdown will do, or what will stop it. */
function useOutcomeText({ recipients, isPractice }: SosView): string {
  const hasFix = useAppStore('position', (state) => state.fix !== null);
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const strings = SOS_STRINGS.countdown;
  if (recipients?.length === 0) return strings.noRecipients;
  if (hasNoReachableContact(recipients)) return strings.noReachableRecipients;
  if (!isOnline) return strings.offline;
  if (!recipients) return strings.unknownRecipients;
  const names = formatContactNames(recipients.filter(isReachable));
  if (isPractice) return SOS_STRINGS.practice.describeRecipients(names);
  return hasFix
    ? strings.describeRecipients(names)
    : strings.describeRecipientsWithoutPosition(names);
}

export function SosCountdown({ view }: { view: SosView }) {
  const cancel = useAppStore('sos', (state) => state.cancel);
  const outcomeText = useOutcomeText(view);
  const { height } = useWindowDimensions();
  const padding = { paddingTop: useSafeAreaInsets().top, paddingBottom: useHomeBarInset() };
  const gradient = view.isPractice ? PRACTICE_GRADIENT : SOS_GRADIENT;
  const press = view.unconfirmedPress;

  return (
    <View style={[styles.screen, padding, { backgroundColor: gradient.centre }]}>
      <FocusedStatusBar style="light" />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id="countdown" cx="50%" cy="45%" r="75%">
              <Stop offset="0" stopColor={gradient.centre} />
              <Stop offset="1" stopColor={gradient.edge} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#countdown)" />
        </Svg>
      </View>
      {view.isPractice && (
        <View style={styles.sosButton}>
          <SosButton />
        </View>
      )}
      <ScrollView contentContainerStyle={styles.body}>
        <View style={styles.spacer} />
        <Stack gap={SPACING.md}>
          <Text role="heading" variant="title" color="white" align="center">
            {view.title}
          </Text>
          <Text
            variant="label"
            color="white"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.outcome}
          >
            {outcomeText}
          </Text>
        </Stack>
        <View style={styles.spacer} />
        {press && (
          <CountdownRing key={press.id} press={press} size={Math.min(MAX_RING_SIZE, height / 3)} />
        )}
        <View style={styles.lowerSpacer} />
      </ScrollView>
      <Button
        variant="white"
        size="large"
        icon="close"
        label={view.isPractice ? SOS_STRINGS.practice.cancel : SOS_STRINGS.countdown.cancel}
        onPress={cancel}
        style={styles.cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
  sosButton: { alignSelf: 'flex-end', marginTop: SPACING.md },
  body: { flexGrow: 1, alignItems: 'center', paddingVertical: SPACING.lg },
  spacer: { flexGrow: 1, minHeight: SPACING.lg },
  lowerSpacer: { flexGrow: 3 },
  outcome: { alignSelf: 'center', maxWidth: 300, fontFamily: FONTS.medium },
  cancel: { borderRadius: RADIUS.pill },
});
