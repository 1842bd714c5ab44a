import type { SecurityCheck } from '@domain/schemas/check';
import type { AlertDelivery, SosEvent } from '@domain/schemas/sos';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import type { AcceptedMessage } from './faulty-platform';
import type { Walker } from './walkers';

/** Everything that the run stored and sent for one walker. */
export interface WalkerResult {
  walker: Walker;
  endedAt: number;
  events: SosEvent[];
  checks: SecurityCheck[];
  deliveries: AlertDelivery[];
  messages: AcceptedMessage[];
}

function selectMessages({ messages }: WalkerResult, linkId: string, kind: AcceptedMessage['kind']) {
  return messages.filter((message) => message.recipient === linkId && message.kind === kind);
}

function isDuressScript({ script }: Walker): boolean {
  return script === 'sos_duress' || script === 'check_duress';
}

/** A cancel or confirm must take effect when it arrives in time. A late one must get the actual state. */
function isEndedBeforeAlert({ walker, checks: [check] }: WalkerResult): boolean {
  if (isDuressScript(walker)) return false;
  return walker.responses.some(({ name, state, respondedAt }) => {
    if (name === 'cancelSos')
      return state === 'cancelled' || respondedAt < walker.startedAt + 10 * SECOND_MS;
    return name === 'confirmCheck' && (state === 'confirmed' || respondedAt < (check?.dueAt ?? 0));
  });
}

function* findLostAlerts(result: WalkerResult) {
  const {
    walker,
    events: [event],
  } = result;
  if (isEndedBeforeAlert(result) || walker.script === 'sos_resolved') return;
  const expectedRound = walker.script === 'sos_pressed_twice' ? 2 : 1;
  if (event?.state !== 'active' || event.alertRound < expectedRound) {
    yield `lost alert: no active event in round ${expectedRound}`;
    return;
  }
  for (const linkId of walker.linkIds) {
    const alerts = selectMessages(result, linkId, 'alert');
    if (!alerts.some(({ acceptedAt }) => acceptedAt >= (event.alertedAt ?? Infinity)))
      yield `lost alert: ${linkId} received none in the latest round`;
  }
}

function* findFalseAlerts(result: WalkerResult) {
  const {
    walker,
    events,
    checks: [check],
    deliveries,
    messages,
  } = result;
  const isActivated = events.some(({ activatedAt }) => activatedAt !== null);
  if (isEndedBeforeAlert(result) && (isActivated || deliveries.length + messages.length > 0))
    yield 'false alert: after a cancel or confirm';
  const durationMs = (walker.script === 'check_extended' ? 20 : 5) * MINUTE_MS;
  if (check?.state === 'expired' && check.dueAt !== check.startedAt + durationMs)
    yield `false due time: durationMin is ${check.durationMin}`;
  if (
    check &&
    !isDuressScript(walker) &&
    messages.some(({ acceptedAt }) => acceptedAt < check.dueAt)
  )
    yield 'false alert: before dueAt';
}

function* findDuressViolations({ walker, events: [event], messages }: WalkerResult) {
  if (!isDuressScript(walker)) {
    if (messages.some(({ hasDuressWarning }) => hasDuressWarning)) yield 'false duress warning';
    return;
  }
  if (!event?.isConcealed) yield 'the event is not concealed';
  for (const linkId of walker.linkIds) {
    if (!messages.findLast(({ recipient }) => recipient === linkId)?.hasDuressWarning)
      yield `lost duress warning: the last message to ${linkId} has none`;
  }
}

const REMINDER_OFFSETS_MS = [2, 5, 10, 20].map((minutes) => minutes * MINUTE_MS);

/** An alert that was still being retried at a reminder's time counts as that reminder. */
function* findLostReminders({
  walker,
  endedAt,
  events: [event],
  deliveries,
  messages,
}: WalkerResult) {
  if (event?.state !== 'active') return;
  const acknowledgedAt = deliveries.find((delivery) => delivery.acknowledgedAt)?.acknowledgedAt;
  if (acknowledgedAt) return;
  const dueTimes = REMINDER_OFFSETS_MS.map((offsetMs) => (event.activatedAt ?? 0) + offsetMs);
  const lastDueAt = dueTimes.findLast((dueAt) => dueAt < endedAt - MINUTE_MS) ?? 0;
  for (const linkId of walker.linkIds) {
    if (
      !messages.some(({ recipient, acceptedAt }) => recipient === linkId && acceptedAt >= lastDueAt)
    )
      yield `lost reminder: ${linkId} received nothing after the latest was due`;
  }
}

function* findFalseReminders(result: WalkerResult) {
  const { walker, events, deliveries } = result;
  const acknowledgedAt = deliveries.find((delivery) => delivery.acknowledgedAt)?.acknowledgedAt;
  const endedAt = acknowledgedAt ?? events[0]?.resolvedAt ?? Infinity;
  for (const linkId of walker.linkIds) {
    const emailIds = new Set();
    for (const { emailId, acceptedAt } of selectMessages(result, linkId, 'reminder')) {
      const offsetMs = REMINDER_OFFSETS_MS[emailIds.add(emailId).size - 1] ?? Infinity;
      if (acceptedAt < (events[0]?.activatedAt ?? Infinity) + offsetMs)
        yield `false reminder: number ${emailIds.size} to ${linkId} was not due`;
      if (acceptedAt > endedAt) yield `false reminder: to ${linkId} after help or the end`;
    }
  }
}

function* findExtraEvents({ walker, events, checks }: WalkerResult) {
  if (events.length > 1 || checks.length > 1)
    yield `${events.length} events and ${checks.length} checks`;
  const triggerCount = ['sos_pressed_twice', 'sos_duress'].includes(walker.script) ? 2 : 1;
  if (events.some(({ alertRound }) => alertRound > triggerCount))
    yield 'more alert rounds than triggers';
}

function* findFalseDeliveryStates(result: WalkerResult) {
  for (const { contactLinkId, kind, state, nextAttemptAt } of result.deliveries) {
    const messages = selectMessages(result, contactLinkId, kind);
    const description = `${kind} delivery to ${contactLinkId} is ${state}`;
    if (state === 'queued' || nextAttemptAt !== null) yield `${description} and unfinished`;
    if (state === 'sent' && messages.length === 0)
      yield `${description}, but no channel accepted it`;
    if (state === 'failed' && messages.some(({ instance }) => !instance.hasCrashed))
      yield `${description}, but a channel accepted it`;
  }
}

function* findMissingResolvedMessages({ walker, events, messages }: WalkerResult) {
  const isResolved = walker.script === 'sos_resolved';
  if (isResolved && events[0]?.state !== 'resolved') yield 'the event is not resolved';
  for (const linkId of walker.linkIds) {
    const lastMessage = messages.findLast(({ recipient }) => recipient === linkId);
    if (lastMessage && (lastMessage.kind === 'resolved') !== isResolved)
      yield `the last message to ${linkId} is of kind ${lastMessage.kind}`;
  }
}

/** Returns, for each contact and kind, the messages beyond the expected, and the crashed sends. */
export function countDuplicates(result: WalkerResult) {
  return result.walker.linkIds.flatMap((linkId) =>
    (['alert', 'reminder', 'resolved'] as const).map((kind) => {
      const messages = selectMessages(result, linkId, kind);
      const expectedCount = {
        alert: result.events[0]?.alertRound ?? 0,
        reminder: new Set(messages.map(({ emailId }) => emailId)).size,
        resolved: 1,
      }[kind];
      return {
        duplicateCount: Math.max(0, messages.length - expectedCount),
        crashedSendCount: messages.slice(0, -1).filter(({ instance }) => instance.hasCrashed)
          .length,
      };
    }),
  );
}

function* findUnexplainedDuplicates(result: WalkerResult) {
  for (const { duplicateCount, crashedSendCount } of countDuplicates(result)) {
    if (duplicateCount > crashedSendCount)
      yield `${duplicateCount} duplicates after ${crashedSendCount} crashed sends`;
  }
}

export function findViolations(result: WalkerResult): string[] {
  return [
    ...findLostAlerts(result),
    ...findFalseAlerts(result),
    ...findDuressViolations(result),
    ...findLostReminders(result),
    ...findFalseReminders(result),
    ...findExtraEvents(result),
    ...findFalseDeliveryStates(result),
    ...findMissingResolvedMessages(result),
    ...findUnexplainedDuplicates(result),
  ].map((violation) => `${result.walker.id} (${result.walker.script}): ${violation}`);
}
