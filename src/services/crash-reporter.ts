import type { Device } from './device';

export type CrashReporter = object;

export function createCrashReporter(_endpointUrl: string, _device: Device): CrashReporter {
  return {};
}
