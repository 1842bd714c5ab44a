import { RefusalError } from '../refusal';
import { MAX_CHECK_MINUTES, MIN_CHECK_MINUTES, type SecurityCheck } from '../schemas/check';
import { MINUTE_MS } from '../time';
import { type CheckDeadline, getExtensionMinutes, resolveDeadline } from './deadline';

type CheckDetails = Pick<SecurityCheck, 'id' | 'userId' | 'note' | 'isArrivalCheck'>;

export function createRunningCheck(
  details: CheckDetails,
  deadline: CheckDeadline,
  now: number,
): SecurityCheck {
  const result = resolveDeadline(deadline, now);
  if (!result.isValid) {
    throw new RefusalError(
      result.reason,
      `deadline must be ${MIN_CHECK_MINUTES} to ${MAX_CHECK_MINUTES} minutes after ${now}, received ${JSON.stringify(deadline)}`,
    );
  }
  const { dueAt, durationMin } = result;
  return {
    ...details,
    durationMin,
    startedAt: now,
    dueAt,
    state: 'running',
    sosId: null,
    extensionIds: [],
  };
}

/** Records a confirm or cancel that arrived before its start, so that the start does nothing. */
export function createEndedCheck(
  fields: Pick<SecurityCheck, 'id' | 'userId' | 'state'>,
  now: number,
): SecurityCheck {
  return {
    ...fields,
    durationMin: 0,
    startedAt: now,
    dueAt: now,
    note: null,
    sosId: null,
    extensionIds: [],
    isArrivalCheck: false,
  };
}

/** Returns `check` itself when `extensionId` has already been applied. */
export function applyExtension(check: SecurityCheck, extensionId: string): SecurityCheck {
  if (check.extensionIds.includes(extensionId)) return check;
  const extensionMin = getExtensionMinutes(check);
  if (extensionMin === 0)
    throw new RefusalError('check_at_maximum', `durationMin is already ${MAX_CHECK_MINUTES}`);
  return {
    ...check,
    durationMin: check.durationMin + extensionMin,
    dueAt: check.dueAt + extensionMin * MINUTE_MS,
    extensionIds: [...check.extensionIds, extensionId],
  };
}

export function isCheckOverdue(check: SecurityCheck, now: number): boolean {
  return check.state === 'running' && check.dueAt <= now;
}
