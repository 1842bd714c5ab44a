import { CHECK_REMINDER_LEAD_MS, MAX_CHECK_MINUTES, type SecurityCheck } from '../schemas/check';

export type CheckPhase = 'running' | 'due_soon' | 'overdue';

export const MIN_ARRIVAL_MARGIN_MIN = 10;
const ARRIVAL_MARGIN_RATIO = 0.3;

export function getCheckPhase({ dueAt }: SecurityCheck, now: number): CheckPhase {
  if (now >= dueAt) return 'overdue';
  return dueAt - now <= CHECK_REMINDER_LEAD_MS ? 'due_soon' : 'running';
}

/** Returns the more recent of two reports, because responses and snapshots arrive in any order. */
export function selectNewerCheck(
  current: SecurityCheck | null,
  incoming: SecurityCheck,
): SecurityCheck | null {
  if (current?.id === incoming.id) {
    if (current.state !== 'running') return current;
    return incoming.state !== 'running' || incoming.revision > current.revision
      ? incoming
      : current;
  }
  // A check with no duration only records a command that arrived before its start.
  if (incoming.durationMin === 0) return current;
  return !current || incoming.startedAt > current.startedAt ? incoming : current;
}

/** Returns the walking time plus a margin for crossings and a slow pace. */
export function calculateArrivalCheckMinutes(walkDurationS: number): number {
  const walkMin = walkDurationS / 60;
  const marginMin = Math.max(MIN_ARRIVAL_MARGIN_MIN, walkMin * ARRIVAL_MARGIN_RATIO);
  return Math.min(MAX_CHECK_MINUTES, Math.ceil(walkMin + marginMin));
}
