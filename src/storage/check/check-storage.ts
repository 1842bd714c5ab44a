import { z } from 'zod';

import { checkCommandSchema } from '@domain/check/phone-check';
import { walkMonitorSchema } from '@domain/check/walk-monitor';
import { securityCheckSchema } from '@domain/schemas/check';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

export function createStoredCheckCommands(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.checkCommands', z.array(checkCommandSchema));
}

export function createCheckCache(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.check', securityCheckSchema);
}

export function createStoredWalkMonitor(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.walkMonitor', walkMonitorSchema);
}

export function createStoredExactAlarmRequest(storage: KeyValueStorage) {
  return createStoredValue(storage, 'device.hasRequestedExactAlarms', z.boolean());
}
