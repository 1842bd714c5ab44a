import { useNavigation } from '@react-navigation/native';

import { SETTINGS_STRINGS } from '@/constants/strings/settings';

import { useAppStore } from '@/hooks/use-app-context';

export interface AccountBlocker {
  title: string;
  message: string;
  /** Opens the screen on which the SOS or the check can be ended. */
  action: { label: string; onPress(): void };
}

/** Describes what must end before the user can sign out or delete their account, if anything. */
export function useAccountBlocker(): AccountBlocker | null {
  const navigation = useNavigation();
  const isSosInProgress = useAppStore('sos', (state) => state.isInProgress);
  const openSos = useAppStore('sos', (state) => state.open);
  const isCheckRunning = useAppStore('check', (state) => state.runningCheck !== null);
  const isCheckInProgress = useAppStore('check', (state) => state.isInProgress);
  if (!isSosInProgress && !isCheckInProgress) return null;

  function openBlockingScreen() {
    if (isSosInProgress) openSos();
    else navigation.navigate('Tabs', { screen: 'Check' }, { pop: true });
  }

  const { blockers } = SETTINGS_STRINGS;
  const checkBlocker = isCheckRunning ? blockers.check : blockers.unconfirmedCheck;
  const { title, message, action } = isSosInProgress ? blockers.sos : checkBlocker;
  return { title, message, action: { label: action, onPress: openBlockingScreen } };
}
