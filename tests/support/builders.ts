import { offsetCoordinates } from '@domain/geometry/coordinates';
import type { SecurityCheck } from '@domain/schemas/check';
import type { ContactLink, SosSummary } from '@domain/schemas/contact';
import type { MapFeature } from '@domain/schemas/feature';
import type { LocationFix } from '@domain/schemas/location';
import type { User } from '@domain/schemas/user';

import { bundledTown } from '../../bundled-town';

/** Friday 15 January 2027, 20:00 UTC. */
export const START_TIME = Date.UTC(2027, 0, 15, 20, 0);
export const TOWN_CENTRE = bundledTown.config.centre;

/** Returns the point `eastM` and `northM` from the bundled town's centre. */
export function buildPosition(eastM = 0, northM = 0) {
  return offsetCoordinates(TOWN_CENTRE, eastM, northM);
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { ...TOWN_CENTRE, accuracyM: 8, recordedAt: START_TIME, ...overrides };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'walker',
    displayName: 'Alex',
    email: 'alex@example.test',
    phone: '07700 900456',
    role: 'walker',
    pushHandle: null,
    voiceEnabled: false,
    voicePhrase: 'red lantern',
    defaultCheckMinutes: 30,
    createdAt: START_TIME,
    ...overrides,
  };
}

/** Builds an accepted contact who does not share. */
export function buildContactLink(overrides: Partial<ContactLink> = {}): ContactLink {
  return {
    id: 'link-mum',
    ownerId: 'walker',
    name: 'Mum',
    email: 'mum@example.test',
    phone: '07700 900123',
    contactUserId: 'mum',
    status: 'accepted',
    shareLocation: false,
    createdAt: START_TIME,
    invitationState: 'sent',
    emailProblem: null,
    ownerName: 'Alex',
    ownerPhone: '07700 900456',
    canWatch: false,
    sos: null,
    ...overrides,
  };
}

export function buildSosSummary(overrides: Partial<SosSummary> = {}): SosSummary {
  return {
    sosId: 'sos-1',
    state: 'active',
    trigger: 'button',
    triggeredAt: START_TIME,
    isPractice: false,
    note: null,
    alertedAt: START_TIME,
    resolvedAt: null,
    acknowledgedAt: null,
    fix: null,
    isDuress: false,
    isConcealed: false,
    ...overrides,
  };
}

export function buildCheck(overrides: Partial<SecurityCheck> = {}): SecurityCheck {
  return {
    id: 'check-1',
    userId: 'walker',
    durationMin: 30,
    startedAt: START_TIME,
    dueAt: START_TIME + 30 * 60_000,
    note: null,
    state: 'running',
    sosId: null,
    extensionIds: [],
    isArrivalCheck: false,
    revision: 0,
    walkDeadline: null,
    extendedDueAt: null,
    ...overrides,
  };
}

export function buildFeature(overrides: Partial<MapFeature> = {}): MapFeature {
  return {
    id: 'feature-1',
    type: 'safe_space',
    name: 'The Corn Exchange',
    ...TOWN_CENTRE,
    openingHours: null,
    phone: null,
    active: true,
    note: null,
    ...overrides,
  };
}
