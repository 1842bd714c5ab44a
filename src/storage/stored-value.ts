import { z } from 'zod';

import { reportFailure } from '@/utils/log-failure';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The system's keychain or keystore. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;

export interface StoredValue<Value> {
  /** Resolves to null when nothing readable is stored. */
  load(): Promise<Value | null>;
  /** True for a value that is stored, readable or not. */
  exists(): Promise<boolean>;
  /** Rejects when the write fails. */
  save(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** Sign-out removes every `personal` value and keeps every `device` value. */
export type StorageKey = `${'personal' | 'device'}.${string}`;

const KEY_PREFIX = 'waylight.';
const FORMAT_VERSION = 1;

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: StorageKey,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const fullKey = KEY_PREFIX + key;
  const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: schema });
  return {
    async load() {
      try {
        const json = await storage.getItem(fullKey);
        return json === null ? null : envelopeSchema.parse(JSON.parse(json)).value;
      } catch (error) {
        reportFailure(`load.${key}`)(error);
        return null;
      }
    },
    exists: () =>
      storage.getAllKeys().then(
        (keys) => keys.includes(fullKey),
        () => false,
      ),
    save: (value) =>
      storage.setItem(fullKey, JSON.stringify({ formatVersion: FORMAT_VERSION, value })),
    remove: () => storage.removeItem(fullKey),
  };
}

export async function removePersonalData(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(`${KEY_PREFIX}personal.`),
  );
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
