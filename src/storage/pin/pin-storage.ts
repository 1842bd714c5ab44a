import { Mutex } from 'async-mutex';

import { type PinRecord, pinRecordSchema } from '@domain/pin/pin-record';
import { createJsonCodec } from '@domain/schemas/json-codec';

import type { SecureStorage } from '@/storage/stored-value';
import { reportFailure } from '@/utils/log-failure';

const STORAGE_KEY = 'waylight.personal.pin';
const codec = createJsonCodec(pinRecordSchema);

export function createPinStorage(storage: SecureStorage) {
  const mutex = new Mutex();
  return {
    /** Resolves to null when nothing readable is stored. */
    async load(): Promise<PinRecord | null> {
      try {
        const json = await storage.getItem(STORAGE_KEY);
        return json === null ? null : codec.decode(json);
      } catch (error) {
        reportFailure('loadPin')(error);
        return null;
      }
    },
    save: (record: PinRecord | null) =>
      mutex.runExclusive(() =>
        record
          ? storage.setItem(STORAGE_KEY, codec.encode(record))
          : storage.removeItem(STORAGE_KEY),
      ),
  };
}
