import { RefusalError } from '@domain/refusal';
import { type SosRecord, sosRecordSchema } from '@domain/schemas/sos-record';
import { userSchema } from '@domain/schemas/user';
import { isPractice, isSosOpen } from '@domain/sos/event-transitions';
import type { SosChange } from '@domain/sos/trigger-transitions';

import { attemptDeliveries } from '../alerts/attempt-delivery';
import { writeDelivery } from '../alerts/delivery-documents';
import { affectsDeliveries, planDeliveries } from '../alerts/plan-deliveries';
import { readDailyLimit } from '../common/daily-limit';
import { encodeDocument, parseDocument } from '../common/documents';
import { getUserReference } from '../common/references';
import { getSosReference, getTriggerReference } from '../common/sos-documents';
import { runTransaction, type Transaction } from '../common/transaction';
import { writeUserLock } from '../common/user-lock';
import { readContactLinks, updateContactAccess } from '../contacts/contact-access';
import type { FunctionDependencies } from '../dependencies';
import { scheduleWork } from '../scheduling/schedule-work';

async function writeContactChanges(
  dependencies: FunctionDependencies,
  transaction: Transaction,
  change: SosChange,
): Promise<void> {
  const { firestore } = dependencies;
  const { event, replacedEvent } = change;
  const [walkerSnapshot, links] = await Promise.all([
    transaction.get(getUserReference(firestore, event.userId)),
    readContactLinks(firestore, transaction, event.userId),
  ]);
  const walker = parseDocument(userSchema, walkerSnapshot);
  if (!walker) throw new RefusalError('profile_missing', `users/${event.userId} does not exist`);

  for (const delivery of await planDeliveries(dependencies, transaction, change, links))
    writeDelivery(firestore, transaction, delivery);

  const currentLinks = links.map((link) =>
    replacedEvent && link.sos?.sosId === replacedEvent.id ? { ...link, sos: null } : link,
  );
  updateContactAccess(firestore, transaction, walker, currentLinks, event);
}

/**
 * Writes the event together with its deliveries and its contacts' access. Pass
 * `change` to `runSosFollowUp` after the commit.
 */
export async function writeSosChange(
  dependencies: FunctionDependencies,
  transaction: Transaction,
  change: SosChange,
): Promise<void> {
  const { firestore } = dependencies;
  const { previous, event, joinedIds = [], replacedEvent } = change;
  if (event === previous) return;
  // A practice is refused at its press and counted at its alert, so a cancelled one does not use
  // the daily limit.
  if (!previous && isPractice(event) && isSosOpen(event))
    (await readDailyLimit(dependencies, transaction, event.userId, 'practice')).assertAvailable();
  const hasNewPosition = event.state === 'active' && event.lastFixAt !== previous?.lastFixAt;
  if (affectsDeliveries(change) || hasNewPosition || replacedEvent)
    await writeContactChanges(dependencies, transaction, change);

  const writeEvent = (record: SosRecord) =>
    transaction.set(getSosReference(firestore, record.id), encodeDocument(sosRecordSchema, record));
  writeUserLock(firestore, transaction, event.userId);
  writeEvent(event);
  if (replacedEvent) writeEvent(replacedEvent);
  for (const id of joinedIds) {
    transaction.delete(getSosReference(firestore, id));
    transaction.set(getTriggerReference(firestore, id), { userId: event.userId, sosId: event.id });
  }
}

/**
 * Schedules the event's next task and attempts its due deliveries, concurrently. It also runs for a
 * call that changed nothing, so that a repeated call completes the work of one that crashed.
 */
export async function runSosFollowUp(
  dependencies: FunctionDependencies,
  { previous, event }: SosChange,
): Promise<void> {
  const newDueAt = event.dueAt === previous?.dueAt ? null : event.dueAt;
  await Promise.all([
    scheduleWork(dependencies, { kind: 'sos', id: event.id }, newDueAt),
    event.alertRound > 0 && attemptDeliveries(dependencies, event.id),
  ]);
}

/** Commits the change that `decideChange` returns, if any, and then runs its follow-up. */
export async function runSosTransaction<Change extends SosChange | null>(
  dependencies: FunctionDependencies,
  decideChange: (transaction: Transaction) => Promise<Change>,
): Promise<Change> {
  const committedChange = await runTransaction(dependencies.firestore, async (transaction) => {
    const change = await decideChange(transaction);
    if (change) await writeSosChange(dependencies, transaction, change);
    return change;
  });
  if (committedChange) await runSosFollowUp(dependencies, committedChange);
  return committedChange;
}
