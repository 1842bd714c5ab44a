import { isReachable } from '../contacts/recipients';
import type { ContactLink } from '../schemas/contact';

/** In the order in which they are worth fixing. */
const READINESS_ITEMS = [
  'location',
  'contact',
  'voice',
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
  | 'no_reachable_contact'
  | 'no_accepted_contact'
  | 'microphone_denied'
  | 'voice_unavailable'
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
  contacts: readonly Pick<ContactLink, 'status' | 'emailProblem'>[];
  isEmailVerified: boolean;
  /** Null while Voice SOS is switched off. */
  voice: { hasPermission: boolean; isAvailable: boolean } | null;
}

export interface Readiness {
  /** The items that apply to this walker. */
  items: ReadinessItem[];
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
  const reachableContacts = contacts.filter(isReachable);
  if (reachableContacts.length === 0) return 'no_reachable_contact';
  return reachableContacts.some(({ status }) => status === 'accepted')
    ? null
    : 'no_accepted_contact';
}

function findVoiceProblem({ voice }: ReadinessInput): ReadinessProblem | null {
  if (!voice) return null;
  if (!voice.hasPermission) return 'microphone_denied';
  return voice.isAvailable ? null : 'voice_unavailable';
}

/** Finds what would stop an SOS or a check from working as the walker expects. */
export function assessReadiness(input: ReadinessInput): Readiness {
  const { foreground, background } = input.location;
  const problems: Readiness['problems'] = {
    location: findLocationProblem(input),
    contact: findContactProblem(input),
    voice: findVoiceProblem(input),
    backgroundLocation:
      foreground === 'granted' && background === 'granted' ? null : 'background_denied',
    notifications: input.hasNotificationPermission ? null : 'notifications_denied',
    email: input.isEmailVerified ? null : 'email_unverified',
  };
  const items = READINESS_ITEMS.filter((item) => item !== 'voice' || input.voice);
  const openProblems = items.flatMap((item) => problems[item] ?? []);
  return {
    items,
    problems,
    readyCount: items.length - openProblems.length,
    firstProblem: openProblems[0] ?? null,
  };
}
