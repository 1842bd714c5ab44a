export const VOICE_STRINGS = {
  title: 'Voice SOS',
  describeInstruction: (phrase: string) => `Say “${phrase}” twice`,
  off: 'Off',
  openSettings: 'Voice SOS settings',
  switchLabel: 'Start an SOS by voice',
  switchDescription: 'Say your phrase twice within 5 seconds. It works only while the app is open.',
  indicator: {
    listening: 'Voice SOS is listening',
    starting: 'Voice SOS is starting',
    notListening: 'Voice SOS isn’t listening',
  },
  problems: {
    paused: 'Not listening until your SOS ends',
    permission_denied: 'Not listening: the microphone is off',
    unavailable: 'Not listening: speech recognition is unavailable',
    interrupted: 'Not listening: the microphone is busy',
  },
  denied: {
    title: 'The microphone is off',
    message: 'Waylight can’t hear your phrase without it.',
    turnOn: 'Turn on',
    openSettings: 'Open settings',
  },
  unavailable: {
    title: 'Not listening right now',
    message: 'The microphone is busy or speech recognition is unavailable. We’ll keep trying.',
  },
  offline: 'Changes to these settings need a connection.',
  phraseTitle: 'Your phrase',
  quotePhrase: (phrase: string) => `“${phrase}”`,
  onDevice: {
    title: 'Your voice stays on this phone',
    message: 'Speech is recognised on the phone, and Waylight keeps no recording.',
  },
  offDevice: {
    title: 'This phone may recognise speech online',
    message:
      'What the microphone hears may go to your phone’s speech service, so Voice SOS may need a signal. Waylight keeps no recording.',
  },
  tones: {
    title: 'This phone beeps while it listens',
    message: 'An SOS must be silent, so Voice SOS stops listening during one.',
  },
  test: {
    title: 'Test it',
    idle: {
      title: 'Try your phrase',
      subtitle: 'The test sends nothing to anyone. Voice SOS is off while it runs.',
    },
    level: { title: 'Step 1: say something', subtitle: 'The bar moves when we can hear you.' },
    phrase: {
      describeTitle: (phrase: string) => `Step 2: say “${phrase}” twice`,
      subtitle: 'Listening…',
    },
    heardOnce: 'Heard it once. Say it twice within 5 seconds.',
    notListening: 'Not listening yet…',
    passed: { title: 'That would have started an SOS', subtitle: 'Nothing was sent.' },
    afterPass: {
      resuming: 'Voice SOS comes back on in a few seconds.',
      resumed: 'Voice SOS is back on, so your phrase now starts a real SOS.',
      switchedOff: 'Voice SOS is still switched off.',
    },
    levelLabel: 'Microphone level',
    start: 'Start test',
    next: 'Next',
    stop: 'Stop test',
  },
};
