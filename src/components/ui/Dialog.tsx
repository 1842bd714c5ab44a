import { NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_MARGIN, SPACING, type Theme } from '@/constants/theme';
import { useSosStart } from '@/hooks/sos/use-sos-start';
import { useHomeBarInset } from '@/hooks/ui/use-bottom-inset';
import { usePressGuard } from '@/hooks/ui/use-press-guard';
import { useIsNarrowScreen } from '@/hooks/ui/use-screen-size';
import { useStyles } from '@/hooks/ui/use-theme';
import { useAppStore } from '@/hooks/use-app-context';

import { ButtonRowContext } from './Button';
import { Text } from './Text';

interface DialogProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Dialog({ isVisible, ...props }: DialogProps) {
  return isVisible ? <OpenDialog {...props} /> : null;
}

/**
 * A Modal lies above every screen, so it must not outlive its own: it closes when an SOS starts,
 * and hides while its screen is unfocused or, when no screen owns it, during an SOS.
 */
function OpenDialog({ title, onClose, children }: Omit<DialogProps, 'isVisible'>) {
  const styles = useStyles(createStyles);
  const padding = {
    paddingTop: useSafeAreaInsets().top + SPACING.lg,
    paddingBottom: useHomeBarInset(),
  };
  const isNarrowScreen = useIsNarrowScreen();
  const isFocused = useIsFocused();
  const isInScreen = use(NavigationRouteContext) !== undefined;
  const isSosInProgress = useAppStore('sos', (state) => state.isInProgress);
  const isPinRequested = useAppStore('pin', (state) => state.purpose !== null);
  const scrimPressHandlers = usePressGuard(onClose);
  useSosStart(onClose);

  // A Modal would cover the PIN prompt.
  if (isPinRequested || (isInScreen ? !isFocused : isSosInProgress)) return null;

  const content = (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        {...scrimPressHandlers}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.frame, padding]}>
        <View onAccessibilityEscape={onClose} style={styles.panel}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isNarrowScreen && styles.narrowContent]}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <ButtonRowContext value={false}>{children}</ButtonRowContext>
          </ScrollView>
        </View>
      </View>
    </KeyboardAvoidingView>
  );

  // iOS presents one Modal at a time and drops a second, and a dialog that no screen owns can open at any moment.
  if (Platform.OS === 'ios' && !isInScreen) {
    return (
      <View aria-modal style={StyleSheet.absoluteFill}>
        {content}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SCREEN_MARGIN,
      pointerEvents: 'box-none',
    },
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 358,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    content: { gap: SPACING.md, padding: SPACING.xxl },
    narrowContent: { paddingHorizontal: SPACING.lg },
  });
