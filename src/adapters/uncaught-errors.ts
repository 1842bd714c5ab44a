import { SECOND_MS } from '@domain/time';

import type { UncaughtErrorSource } from '@/services/device';

/** React Native's handler ends the process on a fatal error, before a report could be sent. */
const FATAL_ERROR_DELAY_MS = 2 * SECOND_MS;

export const uncaughtErrors: UncaughtErrorSource = {
  subscribe(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
      listener(error, isFatal);
      if (isFatal) setTimeout(() => previousHandler(error, true), FATAL_ERROR_DELAY_MS);
      else previousHandler(error, false);
    });
  },
};
