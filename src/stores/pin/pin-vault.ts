import { createStore } from 'zustand/vanilla';

import { hashPin } from '@domain/pin/pin-hash';
import {
  applyPinAttempt,
  calculateLockoutMs,
  identifyPin,
  type PinKind,
  type PinRecord,
} from '@domain/pin/pin-record';
import { SECOND_MS } from '@domain/time';

import type { Device } from '@/services/device';
import { createPinStorage } from '@/storage/pin/pin-storage';
import { reportFailure } from '@/utils/log-failure';

export interface PinChoice {
  pin: string;
  duressPin: string | null;
}

/** Holds this phone's PIN record, verifies entered PINs against it, and counts down the lockout. */
export function createPinVault(device: Device) {
  const storage = createPinStorage(device.secureStorage);
  const store = createStore(() => ({ record: null as PinRecord | null, lockoutMs: 0 }));
  const restoration = storage.load().then(setRecord);
  let lockoutTimer: ReturnType<typeof setTimeout> | undefined;

  function setRecord(record: PinRecord | null) {
    store.setState({ record });
    setLockout(record ? calculateLockoutMs(record) : 0);
  }

  // It counts timer ticks, which no change of the phone's clock can shorten.
  function setLockout(lockoutMs: number) {
    clearTimeout(lockoutTimer);
    store.setState({ lockoutMs });
    if (lockoutMs > 0)
      lockoutTimer = setTimeout(() => setLockout(lockoutMs - SECOND_MS), SECOND_MS);
    else if (store.getState().record?.isLockedOut)
      void updateRecord((record) => ({ ...record, isLockedOut: false }));
  }

  /** It takes effect even when the write fails, so that full storage allows no extra attempts. */
  async function updateRecord(update: (record: PinRecord) => PinRecord | null) {
    const { record } = store.getState();
    if (!record) return;
    const updatedRecord = update(record);
    setRecord(updatedRecord);
    await storage.save(updatedRecord).catch(reportFailure('storePin'));
  }

  async function hashChoice({ pin, duressPin }: PinChoice) {
    const salt = store.getState().record?.salt ?? device.createId();
    const pinHash = await hashPin(pin, salt);
    return {
      salt,
      pinHash,
      duressHash: duressPin === null ? null : await hashPin(duressPin, salt),
    };
  }

  async function saveRecord(record: PinRecord) {
    await storage.save(record);
    setRecord(record);
  }

  return {
    store,
    updateRecord,
    waitForRestore: () => restoration,
    /** The attempt is counted before its result is returned, so closing the app cannot undo it. */
    async checkPin(pin: string): Promise<PinKind | null> {
      const { record, lockoutMs } = store.getState();
      if (!record || lockoutMs > 0) return null;
      const kind = identifyPin(record, await hashPin(pin, record.salt));
      await updateRecord((currentRecord) => applyPinAttempt(currentRecord, kind));
      return kind;
    },
    /** Resolves to `duress` when the choice was stored only as a decoy. Rejects when the write fails. */
    async saveChoice(pinId: string, choice: PinChoice, access: PinKind): Promise<PinKind> {
      const hashes = await hashChoice(choice);
      const { record } = store.getState();
      // Choosing the real PIN again restores a PIN that only appears to be off.
      if (record && access === 'duress' && hashes.pinHash !== record.pinHash) {
        const decoyHashes = [hashes.pinHash, hashes.duressHash ?? hashes.pinHash];
        await saveRecord({ ...record, decoyHashes });
        return 'duress';
      }
      await saveRecord({
        pinId,
        ...hashes,
        decoyHashes: null,
        failureCount: 0,
        isLockedOut: false,
      });
      return 'real';
    },
  };
}
