export const WATCH_STRINGS = {
  empty: {
    title: 'You’re not watching anyone',
    message: 'When someone adds you as a contact, their invitation appears here.',
  },
  unverified: {
    title: 'Verify your e-mail',
    message: 'We can show your invitations only once we know the address is yours.',
    action: 'Verify',
  },
  offline: 'Positions and alerts can’t reach you until you reconnect.',
  invitation: {
    describeTitle: (name: string) => `${name} chose you as a safety contact`,
    message: 'You’re alerted if they raise an SOS or miss a check, and see where they are.',
    accept: 'Accept',
    decline: 'Decline',
  },

  describeSos: (name: string) => `${name} needs help`,
  describePractice: (name: string) => `Test: ${name} is practising an SOS`,
  describeSafe: (name: string) => `${name} is safe`,
  describePracticeEnd: (name: string) => `${name}’s test has ended`,
  describeResolved: (time: string) => `Ended the SOS at ${time}`,
  describeEarlierSos: (name: string, time: string) => `${name} ended an SOS at ${time}.`,
  practiceDetail: 'This is only a test. No help is needed.',
  triggers: {
    button: (time: string) => `Pressed SOS at ${time}`,
    voice: (time: string) => `Raised an SOS by voice at ${time}`,
    check: (time: string) => `Missed a security check at ${time}`,
    duress: (time: string) => `Entered their duress PIN at ${time}`,
  },
  describeDuress: (trigger: string) => `${trigger}. Don’t call or text them.`,
  describeOpen: (name: string) => `Watch ${name}`,
  describeMap: (name: string) => `Map of where ${name} is`,
  centre: 'Centre the map',

  unnamedPosition: 'Last known position',
  describeAge: (age: string, accuracy: string) => `Last seen ${age} · accurate to ${accuracy}`,
  describeBattery: (percent: number) => `Battery ${percent}%`,
  live: 'Live',
  stale: {
    badge: 'Out of date',
    title: 'This position is out of date',
    describeCause: (name: string) =>
      `${name}’s phone may be off, out of signal or no longer sharing.`,
  },
  onRoute: 'Following a route',
  sosOnly: 'You see them only in an SOS',
  noPosition: { title: 'No position yet', message: 'It appears as soon as their phone sends one.' },
  unavailableTitle: 'Location unavailable',
  loadFailed: 'We couldn’t load their position.',
  notShared: {
    describeTitle: (name: string) => `${name} isn’t sharing their location`,
    message: 'You’re still alerted, and see where they are, if they raise an SOS.',
  },
  ended: { title: 'Access has ended', message: 'You can no longer see this person’s location.' },

  describeCall: (name: string) => `Call ${name}`,
  openInMaps: 'Open in Maps',
  onMyWay: 'I’m on my way',
  acknowledged: 'You’ve said you’re on your way.',
  otherContactOnTheWay: 'Another contact is on the way',
  noPolice: 'Waylight has not called the police.',
  setup: {
    title: 'Alerts at night',
    open: 'Hear alerts at night',
    sendTest: 'Send me a test',
    testSent: 'Test sent to your e-mail. Lock your phone and listen for it.',
    describeOpened: (name: string) => `${name} can see that you’ve opened a test.`,
    offline: 'You can send a test when you reconnect.',
  },
  tests: {
    title: 'Who has opened a test',
    opened: 'Has opened a test',
    notOpened: 'Hasn’t opened one yet',
    advice:
      'A contact can send themselves a test from their invitation, or you can practise an SOS.',
  },
  stopFollowing: {
    label: 'Stop following',
    describeTitle: (name: string) => `Stop following ${name}?`,
    message:
      'They’ll see that you declined, and you won’t see their location. Their SOS e-mails still reach you until they remove you or you stop them from one.',
  },
};
