const selectVerb = (count: number, singular: string, plural: string) =>
  count === 1 ? singular : plural;

export const FOLLOWER_STRINGS = {
  question: 'Who follows this walk?',
  offlineHint: 'You’re offline. Sharing starts when you reconnect.',
  noLocationHint: 'Location is off, so they won’t see where you are.',
  describeToggle: (name: string) => `${name} follows this walk`,

  chips: {
    describeFollowing: (names: string, count: number) =>
      `${names} ${selectVerb(count, 'is', 'are')} following`,
    describeStarting: (names: string) => `Sharing with ${names}…`,
    describeDelayed: (names: string) => `No connection: not shared with ${names} yet`,
    describeFailed: (names: string) => `This walk isn’t shared with ${names}`,
    describeNotEmailed: (names: string) => `Couldn’t e-mail the link to ${names}`,
    describeStopDelayed: (names: string) => `No connection: ${names} can still see you`,
  },

  dialogHint: 'They get a link, and see this walk until it ends.',
  status: {
    off: 'Not following',
    alwaysSharing: 'Sees you anyway, as sharing is on',
    starting: 'Starting…',
    startDelayed: 'Not shared yet. We’ll keep trying.',
    stopping: 'Stopping…',
    stopDelayed: 'Can still see you. We’ll keep trying.',
    failed: 'Not shared. Switch off and on to try again.',
  },
  emailStates: {
    queued: 'E-mailing the link…',
    sent: 'Link e-mailed',
    failed: 'The e-mail didn’t go. Text the link.',
    skipped: 'No more e-mails today. Text the link.',
  },
  textLink: 'Text the link',
  describeTextLink: (name: string) => `Text the link to ${name}`,
  composeText: (destinationLabel: string, url: string) =>
    `I’m walking to ${destinationLabel}. Follow me here: ${url}`,

  describeEnding: (names: string) =>
    `We’ll tell ${names} that you ended it. Directions will stop. Any security check or SOS carries on.`,
  arrival: {
    describeSending: (names: string) => `Telling ${names} that you arrived…`,
    describeDelayed: (names: string) =>
      `No connection. We’ll tell ${names} that you arrived once you reconnect.`,
    describeSent: (names: string) => `We e-mailed ${names} that you arrived.`,
    describeNotSent: (names: string) =>
      `We couldn’t e-mail ${names}. Their link says that you arrived.`,
  },

  watch: {
    describeEstimate: (time: string) => `About ${time}`,
    describeStaleEstimate: (time: string) => `Was due at ${time}`,
    describeRemaining: (distance: string) => `${distance} to go`,
    progressLabel: 'Progress of the walk',
    describeText: (name: string) => `Text ${name}`,
  },
};
