import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { alertDeliverySchema, sosEventSchema } from '@domain/schemas/sos';
import type { SosReport } from '@domain/sos/phone-sos';
import { sosCommandSchema } from '@domain/sos/sos-commands';
import {
  type ConcealedSos,
  concealedSosSchema,
  type TrackedSos,
  trackedSosSchema,
} from '@domain/sos/tracked-sos';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';
import { reportFailure } from '@/utils/log-failure';

const sosReportSchema = z.object({
  event: sosEventSchema.nullable(),
  deliveries: z.array(alertDeliverySchema),
});

export function createStoredSos(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.sos', trackedSosSchema);
}

export function createStoredSosCommands(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.sosCommands', z.array(sosCommandSchema));
}

export function createStoredDuressCommands(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.duressCommands', z.array(sosCommandSchema));
}

/** Keeps the tracked SOS and its last report across launches. A failed write is only reported. */
export function createSosStorage(storage: KeyValueStorage) {
  const storedSos = createStoredSos(storage);
  const storedReport = createStoredValue(storage, 'personal.sosReport', sosReportSchema);
  const storedConcealedSos = createStoredValue(
    storage,
    'personal.concealedSos',
    concealedSosSchema,
  );
  const mutex = new Mutex();

  function enqueueWrite(write: () => Promise<void>) {
    mutex.runExclusive(write).catch(reportFailure('storeSos'));
  }

  return {
    async load() {
      const [sos, report, concealedSos] = await Promise.all([
        storedSos.load(),
        storedReport.load(),
        storedConcealedSos.load(),
      ]);
      return { sos, report, concealedSos };
    },
    /** A revoked record is removed first, because full storage still allows a removal. */
    saveSos(sos: TrackedSos | null, isRevocation: boolean) {
      if (!sos || isRevocation) enqueueWrite(storedSos.remove);
      if (sos) enqueueWrite(() => storedSos.save(sos));
    },
    saveConcealedSos(sos: ConcealedSos | null) {
      enqueueWrite(() => (sos ? storedConcealedSos.save(sos) : storedConcealedSos.remove()));
    },
    saveReport(report: SosReport | null) {
      enqueueWrite(() => (report ? storedReport.save(report) : storedReport.remove()));
    },
  };
}
