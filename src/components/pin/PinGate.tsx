import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { PIN_STRINGS } from '@/constants/strings/pin';
import { SCREEN_MARGIN, SPACING, type Theme } from '@/constants/theme';
import { useHomeBarInset } from '@/hooks/ui/use-bottom-inset';
import { useStyles } from '@/hooks/ui/use-theme';
import { useAppStore } from '@/hooks/use-app-context';
import type { PinPurpose } from '@/stores/pin/pin-store';

import { PasswordEntry } from './PasswordEntry';
import { PinEntry } from './PinEntry';

/** Covers `children` while the PIN is asked for. It needs no navigator, so it also serves the crash screen. */
export function PinGate({ children }: { children: ReactNode }) {
  const purpose = useAppStore('pin', (state) => state.purpose);
  const styles = useStyles(createStyles);
  return (
    <>
      <View aria-hidden={purpose !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {purpose && <PinPrompt key={purpose} purpose={purpose} />}
    </>
  );
}

function PinPrompt({ purpose }: { purpose: PinPurpose }) {
  const styles = useStyles(createStyles);
  const padding = { paddingTop: useSafeAreaInsets().top, paddingBottom: useHomeBarInset() };
  const hasPin = useAppStore('pin', (state) => state.status === 'on');
  const cancelPrompt = useAppStore('pin', (state) => state.cancelPrompt);
  const [isRecoveringPin, setIsRecoveringPin] = useState(false);
  const { subtitle, cancel } = PIN_STRINGS.prompt.purposes[purpose];

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      cancelPrompt();
      return true;
    });
    return () => subscription.remove();
  }, [cancelPrompt]);

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={PIN_STRINGS.title}
      behavior="padding"
      onAccessibilityEscape={cancelPrompt}
      style={styles.prompt}
    >
      <StatusBar style="auto" />
      <View style={[styles.content, padding]}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {hasPin && !isRecoveringPin ? (
            <PinEntry subtitle={subtitle} onForgot={() => setIsRecoveringPin(true)} />
          ) : (
            <PasswordEntry
              subtitle={subtitle}
              onUsePin={hasPin ? () => setIsRecoveringPin(false) : undefined}
            />
          )}
        </ScrollView>
        <View style={styles.footer}>
          <Button
            variant="secondary"
            label={cancel}
            onPress={cancelPrompt}
            style={styles.content}
          />
          {purpose !== 'end_sos' && <SosButton />}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { flex: 1 },
    prompt: { position: 'absolute', inset: 0, backgroundColor: colors.background },
    body: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SCREEN_MARGIN },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      paddingHorizontal: SCREEN_MARGIN,
    },
  });
