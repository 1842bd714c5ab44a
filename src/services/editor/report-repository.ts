import { collection, type Firestore, limit, orderBy, query, where } from 'firebase/firestore';
import { doc, type Firestore as FirestoreLite, writeBatch } from 'firebase/firestore/lite';

import { COLLECTIONS } from '@domain/schemas/collections';
import {
  MAX_LISTED_REPORT_COUNT,
  type WalkerReport,
  walkerReportSchema,
} from '@domain/schemas/report';

import type { Unsubscribe } from '@/services/device';
import { awaitRequest, type Observer, subscribeToQuery } from '@/services/firestore-access';

/** For editors. A walker sends a report with the `submitReport` callable. */
export interface ReportRepository {
  /** Gives the newest MAX_LISTED_REPORT_COUNT. */
  subscribeToOpenReports(observer: Observer<WalkerReport[]>): Unsubscribe;
  closeReports(reportIds: readonly string[]): Promise<void>;
}

export function createReportRepository(
  firestore: Firestore,
  firestoreLite: FirestoreLite,
): ReportRepository {
  const openReports = query(
    collection(firestore, COLLECTIONS.walkerReports),
    where('isOpen', '==', true),
    orderBy('reportedAt', 'desc'),
    limit(MAX_LISTED_REPORT_COUNT),
  );
  return {
    subscribeToOpenReports: (observer) =>
      subscribeToQuery(openReports, walkerReportSchema, observer),
    closeReports(reportIds) {
      const batch = writeBatch(firestoreLite);
      for (const id of reportIds)
        batch.update(doc(firestoreLite, COLLECTIONS.walkerReports, id), { isOpen: false });
      return awaitRequest(batch.commit());
    },
  };
}
