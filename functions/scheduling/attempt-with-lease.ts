import type { DocumentReference } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { isDue } from '@domain/due-time';
import type { SendOutcome } from '@domain/sos/send-outcome';
import { SECOND_MS } from '@domain/time';

import { attemptSend } from '../common/attempt-send';
import { parseDocument } from '../common/documents';
import { runTransaction, type Transaction } from '../common/transaction';
import type { DueWork, FunctionDependencies } from '../dependencies';
import { scheduleWork } from './schedule-work';

/** Longer than the timeout of `attemptSend`, so that an attempt has ended before another can start. */
const LEASE_MS = 30 * SECOND_MS;

interface RetriedItem {
  attempts: number;
  nextAttemptAt: number | null;
}

export interface SendJob<Item extends RetriedItem> {
  work: DueWork;
  reference: DocumentReference;
  schema: z.ZodType<Item>;
  /** Rejects when the channel does. `item.attempts` includes this attempt. */
  send(item: Item): Promise<'sent' | 'dropped'>;
  /** Writes the outcome, `nextAttemptAt` included, and returns that `nextAttemptAt`. */
  recordOutcome(transaction: Transaction, item: Item, outcome: SendOutcome): Promise<number | null>;
}

function acquireLease<Item extends RetriedItem>(
  { firestore, clock }: FunctionDependencies,
  { reference, schema }: SendJob<Item>,
): Promise<Item | null> {
  return runTransaction(firestore, async (transaction) => {
    const item = parseDocument(schema, await transaction.get(reference));
    if (!item || !isDue(item.nextAttemptAt, clock.now())) return null;
    const attempts = item.attempts + 1;
    const nextAttemptAt = clock.now() + LEASE_MS;
    transaction.update(reference, { attempts, nextAttemptAt: new Date(nextAttemptAt) });
    return { ...item, attempts, nextAttemptAt };
  });
}

/**
 * Makes one attempt if the document is due, and schedules the next. The lease advances
 * `nextAttemptAt`, so a concurrent call does nothing and an attempt that crashes becomes due again.
 */
export async function attemptWithLease<Item extends RetriedItem>(
  dependencies: FunctionDependencies,
  job: SendJob<Item>,
): Promise<void> {
  const leasedItem = await acquireLease(dependencies, job);
  if (!leasedItem) return;

  const outcome = await attemptSend(job.work.kind, job.send(leasedItem));

  const nextAttemptAt = await runTransaction(dependencies.firestore, async (transaction) => {
    const item = parseDocument(job.schema, await transaction.get(job.reference));
    if (!item) return null;
    // A failure must not reschedule an item that was dropped or leased again during the send.
    const hasLease = item.nextAttemptAt === leasedItem.nextAttemptAt;
    return hasLease || outcome === 'sent' ? job.recordOutcome(transaction, item, outcome) : null;
  });
  await scheduleWork(dependencies, job.work, nextAttemptAt);
}
