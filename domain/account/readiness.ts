import { isReachable } from '../contacts/recipients';
import type { ContactLink } from '../schemas/contact';

/** In descending order of priority. */
const READINESS_ITEMS = [
  'location',
  'contact',
  'voice',
  'backgroundLocation',
  'notifications',
  'email',
] as const;
export type ReadinessItem = (typeof READINESS_ITEMS)[number];

export type ReadinessFailure =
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
  failures: Record<ReadinessItem, ReadinessFailure | null>;
  readyCount: number;
  firstFailure: ReadinessFailure | null;
}

function findLocationFailure({ location }: ReadinessInput): ReadinessFailure | null {
  if (!location.isServiceEnabled) return 'location_switched_off';
  if (location.foreground !== 'granted') return 'location_denied';
  return location.isPrecise ? null : 'location_approximate';
}

function findContactFailure({ contacts }: ReadinessInput): ReadinessFailure | null {
  if (contacts.length === 0) return 'no_contacts';
  const reachableContacts = contacts.filter(isReachable);
  if (reachableContacts.length === 0) return 'no_reachable_contact';
  return reachableContacts.some(({ status }) => status === 'accepted')
    ? null
    : 'no_accepted_contact';
}

function findVoiceFailure({ voice }: ReadinessInput): ReadinessFailure | null {
  if (!voice) return null;
  if (!voice.hasPermission) return 'microphone_denied';
  return voice.isAvailable ? null : 'voice_unavailable';
}

/** Finds what would stop an SOS or a check from working as the walker expects. */
export function assessReadiness(input: ReadinessInput): Readiness {
  const { foreground, background } = input.location;
  const failures: Readiness['failures'] = {
    location: findLocationFailure(input),
    contact: findContactFailure(input),
    voice: findVoiceFailure(input),
    backgroundLocation:
      foreground === 'granted' && background === 'granted' ? null : 'background_denied',
    notifications: input.hasNotificationPermission ? null : 'notifications_denied',
    email: input.isEmailVerified ? null : 'email_unverified',
  };
  const items = READINESS_ITEMS.filter((item) => item !== 'voice' || input.voice);
  const openFailures = items.flatMap((item) => failures[item] ?? []);
  return {
    items,
    failures,
    readyCount: items.length - openFailures.length,
    firstFailure: openFailures[0] ?? null,
  };
}
