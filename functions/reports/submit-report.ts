import { isNearTown } from '@domain/navigation/town-proximity';
import { RefusalError } from '@domain/refusal';
import { COLLECTIONS } from '@domain/schemas/collections';
import { REPORT_RETENTION_MS, walkerReportSchema } from '@domain/schemas/report';

import { readDailyLimit } from '../common/daily-limit';
import type { CallableHandler } from '../common/define-callable';
import { encodeDocument } from '../common/documents';
import { runTransaction } from '../common/transaction';

export const submitReport: CallableHandler<'submitReport'> = async (
  dependencies,
  { user },
  request,
) => {
  const { clock, firestore, town } = dependencies;
  if (!isNearTown(request, town.config))
    throw new RefusalError('invalid_request', 'lat and lon must be near the town');

  const reference = firestore.collection(COLLECTIONS.walkerReports).doc(request.id);
  await runTransaction(firestore, async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const limit = await readDailyLimit(dependencies, transaction, user.id, 'report');
    limit.assertAvailable();
    limit.recordUse();
    const now = clock.now();
    const report = {
      ...request,
      reportedAt: Math.min(request.reportedAt, now),
      expiresAt: now + REPORT_RETENTION_MS,
      isOpen: true,
    };
    transaction.set(reference, encodeDocument(walkerReportSchema, report));
  });
  return {};
};
