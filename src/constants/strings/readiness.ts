import type { ReadinessItem, ReadinessFailure } from '@domain/account/readiness';

const ITEM_STRINGS: Record<ReadinessItem, { title: string; readyText: string }> = {
  location: { title: 'Location', readyText: 'An SOS says where you are' },
  contact: { title: 'A contact', readyText: 'Someone has accepted your invitation' },
  voice: { title: 'Voice SOS', readyText: 'Listens for your phrase while the app is open' },
  backgroundLocation: {
    title: 'Location all the time',
    readyText: 'Sharing carries on when the app is closed',
  },
  notifications: { title: 'Notifications', readyText: 'You’re reminded before a check ends' },
  email: { title: 'Your e-mail', readyText: 'Verified, so you can accept invitations' },
};

const FAILURES: Record<ReadinessFailure, { advice: string; consequence: string; fix: string }> = {
  location_denied: {
    advice: 'Turn on location',
    consequence: 'An SOS can’t say where you are.',
    fix: 'Turn on location',
  },
  location_switched_off: {
    advice: 'Switch on your phone’s location',
    consequence: 'Location is off for the whole phone, so an SOS can’t say where you are.',
    fix: 'Switch on location',
  },
  location_approximate: {
    advice: 'Turn on precise location',
    consequence: 'Your contacts would see only a rough area. Switch on precise location.',
    fix: 'Open phone settings',
  },
  no_contacts: {
    advice: 'Add a contact',
    consequence: 'No one will be alerted.',
    fix: 'Add contact',
  },
  no_reachable_contact: {
    advice: 'Check your contacts',
    consequence: 'No one will be alerted, because your e-mails reach none of them.',
    fix: 'See contacts',
  },
  no_accepted_contact: {
    advice: 'Ask a contact to accept',
    consequence: 'They get your SOS by e-mail, but can’t follow you until they accept.',
    fix: 'See contacts',
  },
  microphone_denied: {
    advice: 'Turn on the microphone',
    consequence: 'It’s switched on, but it can’t hear your phrase without the microphone.',
    fix: 'Turn on microphone',
  },
  voice_unavailable: {
    advice: 'Check Voice SOS',
    consequence: 'It’s switched on, but speech recognition isn’t working on this phone.',
    fix: 'See Voice SOS',
  },
  background_denied: {
    advice: 'Set up location sharing',
    consequence: 'Sharing pauses when the app is closed.',
    fix: 'Set up location sharing',
  },
  notifications_denied: {
    advice: 'Turn on notifications',
    consequence: 'You get no reminder before a check ends unless the app is open.',
    fix: 'Turn on notifications',
  },
  email_unverified: {
    advice: 'Verify your e-mail',
    consequence:
      'Open the link we e-mailed you. Until then you can’t accept invitations in the app.',
    fix: 'I’ve verified it',
  },
};

export const READINESS_STRINGS = {
  title: 'Readiness',
  items: ITEM_STRINGS,
  failures: FAILURES,
  ready: 'Ready',
  readySubtitle: 'Your SOS is fully set up',
  almostReady: 'Almost ready',
  notReady: 'Not ready yet',
  describeCount: (readyCount: number, itemCount: number) => `${readyCount} of ${itemCount} ready`,
  toFix: 'To fix',
  inPlace: 'In place',
  worthChecking: 'Worth checking',
  offline: 'An SOS waits until you reconnect, and offers a text meanwhile.',
  resendEmail: 'Send again',
  describeEmailSent: (email: string) => `Link sent to ${email}`,
  emailVerified: 'Your e-mail is verified',
  emailStillUnverified: 'Not verified yet. Open the link in the e-mail first.',
  exactAlarm: {
    title: 'Reminders on time',
    subtitle:
      'Android may delay a check’s reminder unless “Alarms & reminders” is on for Waylight.',
  },
} as const;
