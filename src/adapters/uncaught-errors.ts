import type { UncaughtErrorSource } from '@/services/device';

export const uncaughtErrors: UncaughtErrorSource = {
  subscribe(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
      listener(error, isFatal);
      previousHandler(error, isFatal);
    });
  },
};
