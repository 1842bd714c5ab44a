import * as ExpoHaptics from 'expo-haptics';

import type { HapticKind, Haptics } from '@/services/device';
import { logFailure } from '@/utils/log-failure';

const PLAYER_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  tick: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  play(kind) {
    PLAYER_BY_KIND[kind]().catch(logFailure('playHaptic'));
  },
};
