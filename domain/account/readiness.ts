import type { ContactLink } from '../schemas/contact';

/** In the order in which they are worth fixing. */
export const READINESS_ITEMS = [
  'location',
  'contact',
  'backgroundLocation',
  'notifications',
  'email',
] as const;
export type ReadinessItem = (typeof READINESS_ITEMS)[number];

export type ReadinessProblem =
  | 'location_denied'
  | 'location_switched_off'
  | 'location_approximate'
  | 'no_contacts'
  | 'no_accepted_contact'
  | 'background_denied'
  | 'notifications_denied'
  | 'email_unverified';

export interface ReadinessInput {
  location: {
    foreground: string;
    background: string;
    isPrecise: boolean;
    isServiceEnabled: boolean;
  };
  hasNotificationPermission: boolean;
  contacts: readonly Pick<ContactLink, 'status'>[];
  isEmailVerified: boolean;
}

export interface Readiness {
  /** Null for an item that is ready. */
  problems: Record<ReadinessItem, ReadinessProblem | null>;
  readyCount: number;
  firstProblem: ReadinessProblem | null;
}

function findLocationProblem({ location }: ReadinessInput): ReadinessProblem | null {
  if (!location.isServiceEnabled) return 'location_switched_off';
  if (location.foreground !== 'granted') return 'location_denied';
  return location.isPrecise ? null : 'location_approximate';
}

function findContactProblem({ contacts }: ReadinessInput): ReadinessProblem | null {
  if (contacts.length === 0) return 'no_contacts';
  return contacts.some(({ status }) => status === 'accepted') ? null : 'no_accepted_contact';
}

/** Finds what would stop an SOS or a check from working as the walker expects. */
export function assessReadiness(input: ReadinessInput): Readiness {
  const { foreground, background } = input.location;
  const problems: Readiness['problems'] = {
    location: findLocationProblem(input),
    contact: findContactProblem(input),
    backgroundLocation:
      foreground === 'granted' && background === 'granted' ? null : 'background_denied',
    notifications: input.hasNotificationPermission ? null : 'notifications_denied',
    email: input.isEmailVerified ? null : 'email_unverified',
  };
  const openProblems = READINESS_ITEMS.flatMap((item) => problems[item] ?? []);
  return {
    problems,
    readyCount: READINESS_ITEMS.length - openProblems.length,
    firstProblem: openProblems[0] ?? null,
  };
}
