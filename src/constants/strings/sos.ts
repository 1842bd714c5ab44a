import type { SosPhase } from '@domain/sos/sos-phase';

import { preventLineBreaks } from '@/utils/prevent-line-breaks';

const formatContactCount = (count: number) => (count === 1 ? '1 contact' : `${count} contacts`);

const TITLES = {
  countdown: 'Sending SOS',
  sending: 'Sending your SOS…',
  unsent: 'Not sent, retrying',
  refused: 'Not sent',
  unconfirmed: 'May have been sent',
  active: 'SOS is active',
  cancelling: 'Cancelling…',
  cancelled: 'SOS cancelled',
  resolving: 'Ending your SOS…',
  resolved: 'SOS ended',
} satisfies Record<SosPhase, string>;

export const SOS_STRINGS = {
  button: { label: 'SOS', activeLabel: 'Return to your SOS' },
  open: 'Open SOS',
  titles: TITLES,
  /** The titles for use outside the SOS screen. */
  summaries: {
    ...TITLES,
    unsent: 'SOS not sent, retrying',
    refused: 'SOS not sent',
    unconfirmed: 'SOS may have been sent',
    cancelling: 'Cancelling your SOS…',
  },
  countdown: {
    describeRecipients: (names: string) => `${names} will be alerted and shown where you are.`,
    describeRecipientsWithoutPosition: (names: string) =>
      `${names} will be alerted. Your location is unavailable.`,
    offline: 'No signal. Your contacts can’t be alerted until you reconnect.',
    unknownRecipients: 'Your contacts will be alerted.',
    noRecipients: 'No one will be alerted, because you have no contacts.',
    noReachableRecipients:
      'No one will be alerted, because your e-mails reach none of your contacts.',
    describeSecondsLeft: (count: number) =>
      count === 1 ? '1 second left' : `${count} seconds left`,
    describeAnnouncement: (title: string) => `${title}. You have 5 seconds to cancel.`,
    cancel: 'Cancel SOS',
  },
  subtitles: {
    sending: 'Waiting for confirmation.',
    offline: 'No signal. Your SOS goes as soon as you reconnect.',
    unreachable: 'We can’t get through yet. We’ll keep trying.',
    keepOpen: 'Keep Waylight open, so that it can keep trying.',
    refused: 'Waylight can’t send an SOS from this account. Text or call instead.',
    unconfirmed: 'We can’t confirm that anyone was alerted. Text or call to be sure.',
    noContacts: 'No one has been alerted.',
    notShared: 'Contacts who accept your invitation can follow you live.',
  },
  location: {
    live: (age: string) => `Sharing your live location · ${preventLineBreaks(`updated ${age}`)}`,
    stale: (age: string) =>
      `Your location isn’t updating · last position ${preventLineBreaks(age)}`,
    staleAnnouncement: 'Your location isn’t updating.',
    offline: 'No signal. Your location isn’t updating.',
    connecting: 'Sending your location…',
    unavailable: 'Location unavailable · we’ll keep trying',
    describeEarlier: (townName: string, time: string) => `${townName} · where you were at ${time}`,
    denied: {
      title: 'Location is off',
      message: 'Your contacts may see an old position, or none.',
    },
    disclosure:
      'With it on, Waylight collects location data to enable this SOS, even when the app is closed or not in use.',
    turnOn: 'Turn on',
  },
  notices: {
    cancel_too_late: {
      title: 'Your cancel didn’t get through in time',
      message: 'By the time it arrived, your SOS had started. If you’re safe, hold “I’m safe”.',
    },
    newer_trigger: {
      title: 'Your SOS is still active',
      message: 'It was raised again before you ended it. If you’re safe, hold “I’m safe” again.',
    },
    missed_check: {
      title: 'You missed your security check',
      message: 'That started this SOS. If you’re safe, hold “I’m safe”.',
    },
    noContacts: {
      title: 'No one will be alerted',
      describeMessage: (number: string) =>
        `You have no contacts. If you’re in danger, call ${number}.`,
      describeUnreachable: (number: string) =>
        `Your e-mails reach none of your contacts. Text them, or call ${number}.`,
    },
    unseen: {
      title: 'No one has seen it yet',
      message: 'A phone call is harder to miss.',
    },
    unknown: {
      title: 'We can’t tell if anyone has seen it',
      message: 'A phone call is harder to miss.',
    },
    offline: 'What you see here may be out of date.',
  },
  contacts: {
    waiting: 'No one alerted yet',
    unconfirmed: 'No alert confirmed',
    describeAlerting: (total: number) => `Alerting ${formatContactCount(total)}…`,
    describeAlertedCount: (count: number, total: number) =>
      `${count < total ? `${count} of ` : ''}${formatContactCount(total)} alerted`,
    describeTelling: (total: number) => `Telling ${formatContactCount(total)}…`,
    describeNotifiedCount: (count: number, total: number) =>
      `${count < total ? `${count} of ` : ''}${formatContactCount(total)} told it’s over`,
    describeCall: (name: string) => `Call ${name}`,
    describeText: (names: string) => `Text ${names}`,
    describePhone: (name: string) => `Phone ${name}`,
    alertAgain: 'Alert everyone again',
    alertingAgain: 'New alert not sent yet',
  },
  textCard: {
    title: 'Send a text instead',
    subtitle: 'Texts often get through when data can’t.',
    mapLink: 'Map link',
  },
  // Plain apostrophes keep a text in the GSM alphabet, which needs fewer segments.
  sms: {
    composeWithPosition: (name: string, street: string | null, time: string) =>
      `SOS from ${name}. I need help. ${street ? `I'm near ${street}` : "I'm here"} (${time}).`,
    composeWithoutPosition: (name: string, time: string) =>
      `SOS from ${name}. I need help. Location unavailable (${time}).`,
    composePractice: (name: string) =>
      `Test: ${name} is practising an SOS in Waylight. No help is needed.`,
    composeSafe: (name: string) => `It's ${name}. I'm safe, so you can ignore my SOS.`,
  },
  emergency: {
    describeCall: (number: string) => `Call ${number}`,
    defaultAdvice: 'Waylight doesn’t call the police for you.',
  },
  hold: {
    label: 'I’m safe',
    instruction: 'hold for 2 seconds',
    hint: 'Ends your SOS after you confirm.',
    confirmTitle: 'End your SOS?',
    confirmMessage: 'Only end it if you’re safe.',
    confirm: 'Yes, I’m safe',
    keep: 'Keep it active',
  },
  hiding: {
    hide: 'Hide screen',
    instruction: 'Your SOS stays on. To see it again, hold anywhere for 2 seconds.',
    show: 'Show screen',
  },
  ending: {
    unconfirmed: 'Not confirmed yet.',
    offline: 'No signal. We’ll keep trying.',
    cancelling: 'Until it does, your contacts may still be alerted.',
    resolving: 'Your contacts may not have been told yet.',
    resolvingUnsent: 'If your SOS did get through, your contacts will be told that you’re safe.',
    pendingTitle: 'Waiting to get through',
    cancelled: {
      subtitle: 'No one was alerted.',
      title: 'Nothing was sent',
      message: 'If you need help, SOS is still one tap away.',
    },
    resolved: {
      subtitle: 'Your SOS is no longer active.',
      title: 'Glad you’re safe',
      message: 'If you texted or called anyone, tell them too.',
    },
    textSafe: 'Text that I’m safe',
    leave: 'Hide this screen',
  },
  notification: { title: 'Your SOS is active', body: 'Open Waylight to see who has been alerted.' },
  practice: {
    titles: {
      countdown: 'Sending a test SOS',
      sending: 'Sending your test…',
      unsent: 'Test not sent, retrying',
      refused: 'Test not sent',
      unconfirmed: 'Test may have been sent',
      active: 'Test SOS is active',
      cancelling: 'Cancelling…',
      cancelled: 'Test cancelled',
      resolving: 'Ending your test…',
      resolved: 'Test ended',
    } satisfies Record<SosPhase, string>,
    describeRecipients: (names: string) => `${names} will get an alert that is marked as a test.`,
    subtitle: 'For real help, tap SOS.',
    emergencyAdvice: 'This is the real number. Don’t call it for a test.',
    cancel: 'Cancel test',
    resolved: {
      subtitle: 'This was only a test.',
      title: 'That’s all there is to it',
      message: 'A real SOS also shows your contacts where you are.',
    },
    title: 'Practise an SOS',
    steps: {
      countdown: { title: 'The real countdown', subtitle: '5 seconds, with time to cancel' },
      alert: { title: 'A marked test alert', subtitle: 'Only to the people you pick' },
      location: { title: 'No location is shared', subtitle: 'And no one calls the police' },
    },
    pickTitle: 'Who should get the test?',
    declinedNote: 'People who have declined don’t get tests.',
    start: 'Start the test',
    pickFirst: 'Pick at least one contact',
    empty: {
      title: 'Add a contact first',
      message: 'A test needs someone to send the alert to.',
      action: 'Go to Contacts',
    },
    offline: 'The test will wait on your phone until you reconnect, as a real SOS would.',
  },
};
