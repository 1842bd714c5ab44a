import { AppState, type AppStateStatus, Platform } from 'react-native';

import type { AppLifecycle } from '@/services/device';

/** iOS is `inactive` under a permission prompt or Control Centre, while the app is still in view. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    // Android's quick settings, which can switch location on, take the focus but change no state.
    const focusSubscription =
      Platform.OS === 'android'
        ? AppState.addEventListener('focus', () => listener(appLifecycle.isForeground()))
        : null;
    const changeSubscription = AppState.addEventListener('change', (state) =>
      listener(isForegroundState(state)),
    );
    return () => {
      focusSubscription?.remove();
      changeSubscription.remove();
    };
  },
};
