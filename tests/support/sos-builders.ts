import type { AlertDelivery, SosEvent } from '@domain/schemas/sos';

import { buildContactLink, START_TIME } from './builders';

export const MUM = buildContactLink();
export const PRIYA = buildContactLink({
  id: 'link-priya',
  name: 'Priya',
  email: 'priya@example.test',
  phone: '07700 900789',
});
export const TOM = buildContactLink({
  id: 'link-tom',
  name: 'Tom',
  email: 'tom@example.test',
  phone: null,
  contactUserId: null,
});

/** The fields that make an event one that an expired check started. */
export const CHECK_EVENT = { id: 'check-sos', trigger: 'check', lastTriggerId: 'check-1' } as const;

/** Builds an active real SOS whose last trigger is its own press. */
export function buildSosEvent(overrides: Partial<SosEvent> = {}): SosEvent {
  const id = overrides.id ?? 'sos-1';
  return {
    id,
    userId: 'walker',
    trigger: 'button',
    state: 'active',
    startedAt: START_TIME,
    activatedAt: START_TIME,
    resolvedAt: null,
    lastLat: null,
    lastLon: null,
    lastAccuracyM: null,
    lastFixAt: null,
    note: null,
    lastTriggerId: id,
    alertRound: 1,
    alertedAt: START_TIME,
    nextReminderAt: null,
    duressAt: null,
    isConcealed: false,
    practiceContactLinkIds: null,
    ...overrides,
  };
}

/** Builds Mum's alert, sent by e-mail. */
export function buildDelivery(overrides: Partial<AlertDelivery> = {}): AlertDelivery {
  return {
    id: 'delivery-1',
    userId: 'walker',
    sosId: 'sos-1',
    contactLinkId: MUM.id,
    kind: 'alert',
    alertRound: 1,
    channel: 'email',
    state: 'sent',
    attempts: 1,
    failureCount: 0,
    nextAttemptAt: null,
    seenAt: null,
    acknowledgedAt: null,
    isSpaced: false,
    hasReminders: true,
    reminderCount: 0,
    timedOutCount: 0,
    updatedAt: START_TIME,
    ...overrides,
  };
}
