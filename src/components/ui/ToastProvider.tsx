import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND_MS } from '@domain/time';

import { MAX_CONTROL_TEXT_SCALE, RADIUS, SCREEN_MARGIN, SPACING, THEMES } from '@/constants/theme';
import { useSosStart } from '@/hooks/sos/use-sos-start';
import { useTheme } from '@/hooks/ui/use-theme';
import { type ShowToast, ToastContext, type ToastTone } from '@/hooks/ui/use-toast';
import { ToastOffsetContext } from '@/hooks/ui/use-toast-offset';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Toast {
  message: string;
  tone: ToastTone;
}

const ICON_BY_TONE: Record<ToastTone, IconName> = {
  success: 'check-circle',
  danger: 'alert-circle',
  info: 'information',
};

const TOAST_DURATION_MS = 4 * SECOND_MS;
const FAILURE_TOAST_DURATION_MS = 7 * SECOND_MS;
/** Keeps the toast below the header, where the SOS button is. */
const HEADER_CLEARANCE = 76;

/** Shows one toast at a time. A toast takes no touches, and the start of an SOS removes it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [offset, setOffset] = useState<number | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useSosStart(() => setToast(null));

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.tone === 'danger' ? FAILURE_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <ToastOffsetContext value={setOffset}>{children}</ToastOffsetContext>
      {toast && <ToastView {...toast} offset={offset} />}
    </ToastContext>
  );
}

function ToastView({ message, tone, offset }: Toast & { offset: number | null }) {
  const { scheme, shadows } = useTheme();
  const { colors } = THEMES[scheme === 'dark' ? 'light' : 'dark'];
  const top = Math.max(useSafeAreaInsets().top + HEADER_CLEARANCE, (offset ?? 0) + SPACING.sm);
  return (
    <View style={[styles.layer, { top }]}>
      <View
        role="status"
        style={[styles.toast, { backgroundColor: colors.surface, boxShadow: shadows.floating }]}
      >
        <Icon name={ICON_BY_TONE[tone]} color={colors[tone]} />
        <Text
          variant="strong"
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          color={colors.text}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  message: { flexShrink: 1, minWidth: 0 },
});
