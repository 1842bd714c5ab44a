import { z } from 'zod';

import { COLLECTIONS } from '@domain/schemas/collections';
import { idSchema } from '@domain/schemas/fields';

import { attemptDelivery } from '../alerts/attempt-delivery';
import { expireCheckIfOverdue } from '../checks/check-transaction';
import { logCrash } from '../common/crash-log';
import { processOutgoingMessage } from '../contacts/outgoing-messages';
import type { DueWork, FunctionDependencies } from '../dependencies';
import { processDueSos } from '../sos/process-due-sos';
import { expireWalkIfOverdue } from '../walks/expire-walk';

/** Bounds one run. The oldest come first, and the next run takes the remainder. */
const MAX_OVERDUE_COUNT_PER_KIND = 500;

export const dueWorkSchema = z.object({
  kind: z.enum(['sos', 'delivery', 'check', 'message', 'walk']),
  id: idSchema,
});

const PROCESSORS = {
  sos: processDueSos,
  delivery: attemptDelivery,
  check: expireCheckIfOverdue,
  message: processOutgoingMessage,
  walk: expireWalkIfOverdue,
};

/** Does nothing unless `work` is due and not yet done, so a late or duplicate call is harmless. */
export async function processDueWork(
  dependencies: FunctionDependencies,
  work: DueWork,
): Promise<void> {
  await PROCESSORS[work.kind](dependencies, work.id);
}

/** Processes everything that is due, concurrently. One item's error affects no other. */
export async function processOverdueWork(dependencies: FunctionDependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const now = new Date(clock.now());
  const queries = {
    sos: firestore.collection(COLLECTIONS.sosEvents).where('dueAt', '<=', now),
    delivery: firestore.collection(COLLECTIONS.alertDeliveries).where('nextAttemptAt', '<=', now),
    check: firestore
      .collection(COLLECTIONS.securityChecks)
      .where('state', '==', 'running')
      .where('dueAt', '<=', now),
    message: firestore.collection(COLLECTIONS.outgoingMessages).where('nextAttemptAt', '<=', now),
    walk: firestore.collection(COLLECTIONS.followedWalks).where('dueAt', '<=', now),
  };

  async function processKind(kind: DueWork['kind']) {
    const snapshot = await queries[kind].select().limit(MAX_OVERDUE_COUNT_PER_KIND).get();
    await Promise.all(
      snapshot.docs.map(({ id }) =>
        processDueWork(dependencies, { kind, id }).catch((error: unknown) =>
          logCrash(`processOverdueWork.${kind}`, error),
        ),
      ),
    );
  }

  await Promise.all(
    dueWorkSchema.shape.kind.options.map((kind) =>
      processKind(kind).catch((error: unknown) => logCrash(`queryOverdueWork.${kind}`, error)),
    ),
  );
}
