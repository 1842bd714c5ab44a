import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '@/services/device';

/** iOS is `inactive` under a permission prompt or Control Centre, while the app is still in view. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(isForegroundState(state)),
    );
    return () => subscription.remove();
  },
};
