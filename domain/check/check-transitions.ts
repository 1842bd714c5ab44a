import { RefusalError } from '../refusal';
import {
  type DeadlineMove,
  MAX_CHECK_MINUTES,
  MIN_CHECK_MINUTES,
  type SecurityCheck,
} from '../schemas/check';
import { MINUTE_MS } from '../time';
import { MIN_ARRIVAL_MARGIN_MIN } from './check-progress';
import { type CheckDeadline, getExtensionMinutes, resolveDeadline } from './deadline';

type CheckDetails = Pick<SecurityCheck, 'id' | 'userId' | 'note' | 'isArrivalCheck'>;

const UNMOVED_DEADLINE = { revision: 0, walkDeadline: null, extendedDueAt: null };
/** A prompt that arrives late still leaves time for the retries of the move that withdraws it. */
const MIN_PROMPT_NOTICE_MS = MINUTE_MS;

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
    ...UNMOVED_DEADLINE,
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
    ...UNMOVED_DEADLINE,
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
  const { walkDeadline } = check;
  const plannedDueAt = getPlannedDueAt(check) + extensionMin * MINUTE_MS;
  return {
    ...check,
    revision: check.revision + 1,
    durationMin: check.durationMin + extensionMin,
    dueAt: Math.min(plannedDueAt, walkDeadline?.promptDueAt ?? Infinity),
    walkDeadline: walkDeadline && { ...walkDeadline, plannedDueAt },
    extendedDueAt: plannedDueAt,
    extensionIds: [...check.extensionIds, extensionId],
  };
}

function getPlannedDueAt({ walkDeadline, dueAt }: SecurityCheck): number {
  return walkDeadline?.plannedDueAt ?? dueAt;
}

/** Returns `check` itself when it is no arrival check, or when `move` is not the newest. */
export function applyMove(check: SecurityCheck, move: DeadlineMove, now: number): SecurityCheck {
  const { sequence, note } = move;
  if (!check.isArrivalCheck || sequence <= (check.walkDeadline?.sequence ?? 0)) return check;

  // A delayed move may describe a walk that should be over by now.
  const earliestDueAt = Math.min(getPlannedDueAt(check), now + MIN_ARRIVAL_MARGIN_MIN * MINUTE_MS);
  const plannedDueAt = Math.min(
    Math.max(move.plannedDueAt, earliestDueAt, check.extendedDueAt ?? 0),
    check.startedAt + MAX_CHECK_MINUTES * MINUTE_MS,
  );
  const promptDueAt =
    move.promptDueAt === null ? null : Math.max(move.promptDueAt, now + MIN_PROMPT_NOTICE_MS);
  return {
    ...check,
    note,
    revision: check.revision + 1,
    durationMin: Math.ceil((plannedDueAt - check.startedAt) / MINUTE_MS),
    dueAt: Math.min(plannedDueAt, promptDueAt ?? Infinity),
    walkDeadline: { sequence, plannedDueAt, promptDueAt },
  };
}

export function isCheckOverdue(check: SecurityCheck, now: number): boolean {
  return check.state === 'running' && check.dueAt <= now;
}
