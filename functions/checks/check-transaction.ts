import { isCheckOverdue } from '@domain/check/check-transitions';
import { RefusalError } from '@domain/refusal';
import type { SecurityCheck } from '@domain/schemas/check';
import { COLLECTIONS } from '@domain/schemas/collections';
import { applyFix, createPendingSos } from '@domain/sos/event-transitions';
import { applyTrigger, type SosChange } from '@domain/sos/trigger-transitions';

import { readCheck, writeCheck } from '../common/check-documents';
import { readLiveFix } from '../common/live-location';
import { readOpenSosEvents } from '../common/sos-documents';
import { runTransaction, type Transaction } from '../common/transaction';
import type { FunctionDependencies } from '../dependencies';
import { scheduleWork } from '../scheduling/schedule-work';
import { runSosFollowUp, writeSosChange } from '../sos/sos-change';

/** Writes the expired check and its active SOS in one transaction, so neither exists alone. */
async function writeExpiry(
  dependencies: FunctionDependencies,
  transaction: Transaction,
  check: SecurityCheck,
): Promise<{ check: SecurityCheck; sosChange: SosChange }> {
  const { firestore, clock } = dependencies;
  const [openEvents, liveFix] = await Promise.all([
    readOpenSosEvents(firestore, transaction, check.userId),
    readLiveFix(dependencies, check.userId),
  ]);
  const now = clock.now();
  const candidate = createPendingSos({
    // The client chose the check's id, so an event may already have it.
    id: firestore.collection(COLLECTIONS.sosEvents).doc().id,
    userId: check.userId,
    trigger: 'check',
    startedAt: now,
    lastTriggerId: check.id,
    note: check.note,
  });
  const sosChange = applyTrigger(openEvents, applyFix(candidate, liveFix, now), true, now);
  await writeSosChange(dependencies, transaction, sosChange);

  const expiredCheck: SecurityCheck = { ...check, state: 'expired', sosId: sosChange.event.id };
  writeCheck(firestore, transaction, expiredCheck);
  return { check: expiredCheck, sosChange };
}

export async function expireCheckIfOverdue(
  dependencies: FunctionDependencies,
  checkId: string,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const expiry = await runTransaction(firestore, async (transaction) => {
    const check = await readCheck(firestore, transaction, checkId);
    if (!check || !isCheckOverdue(check, clock.now())) return null;
    return writeExpiry(dependencies, transaction, check);
  });
  if (expiry) await runSosFollowUp(dependencies, expiry.sosChange);
}

/**
 * Stores and returns the result of `decideCheck` for the user's running check, or for null when
 * `checkId` is unknown. A check that has ended is returned as it is, and an overdue one expires.
 */
export async function runCheckTransaction(
  dependencies: FunctionDependencies,
  { userId, checkId }: { userId: string; checkId: string },
  decideCheck: (
    runningCheck: SecurityCheck | null,
    transaction: Transaction,
  ) => SecurityCheck | Promise<SecurityCheck>,
): Promise<SecurityCheck> {
  const { firestore, clock } = dependencies;
  // Taken once, so that a transaction that is retried does not make a timely command late.
  const receivedAt = clock.now();

  const { check, sosChange, newDueAt } = await runTransaction<{
    check: SecurityCheck;
    sosChange?: SosChange;
    newDueAt?: number;
  }>(firestore, async (transaction) => {
    const previous = await readCheck(firestore, transaction, checkId);
    if (previous && previous.userId !== userId)
      throw new RefusalError('permission_denied', `checkId ${checkId} belongs to another user`);
    if (previous && previous.state !== 'running') return { check: previous };
    if (previous && isCheckOverdue(previous, receivedAt))
      return writeExpiry(dependencies, transaction, previous);

    const next = await decideCheck(previous, transaction);
    if (next === previous || next.id !== checkId) return { check: next };
    writeCheck(firestore, transaction, next);
    return { check: next, newDueAt: next.state === 'running' ? next.dueAt : undefined };
  });

  if (sosChange) await runSosFollowUp(dependencies, sosChange);
  await scheduleWork(dependencies, { kind: 'check', id: checkId }, newDueAt ?? null);
  return check;
}
