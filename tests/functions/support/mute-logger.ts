import { logger } from 'firebase-functions/logger';

/** Silences, for the current test, the log entries that its injected faults cause. */
export function muteLogger() {
  jest.spyOn(logger, 'warn').mockImplementation();
  jest.spyOn(logger, 'error').mockImplementation();
  return jest.spyOn(logger, 'write').mockImplementation();
}
