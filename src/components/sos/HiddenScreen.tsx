import { useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { SECOND_MS } from '@domain/time';

import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Text } from '@/components/ui/Text';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { SPACING, THEMES } from '@/constants/theme';

const HOLD_DURATION_MS = 2 * SECOND_MS;
const INSTRUCTION_DURATION_MS = 3 * SECOND_MS;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Looks like a phone that is off. A tap does nothing, but a screen reader's double tap shows the SOS. */
export function HiddenScreen({ onShow }: { onShow(): void }) {
  const [hasInstruction, setHasInstruction] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setHasInstruction(false), INSTRUCTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Pressable
      role="button"
      aria-label={SOS_STRINGS.hiding.show}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      // TalkBack sends the action, and VoiceOver sends the tap.
      onAccessibilityAction={onShow}
      onAccessibilityTap={onShow}
      android_disableSound
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={onShow}
      style={styles.screen}
    >
      <FocusedStatusBar hidden />
      {hasInstruction && (
        <Text color={THEMES.dark.colors.textSecondary} align="center">
          {SOS_STRINGS.hiding.instruction}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: SPACING.xxl, backgroundColor: '#000000' },
});
