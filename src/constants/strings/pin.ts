const KEEP_CHECK = 'Keep the check on';
const NO_CHANGE = 'Don’t change anything';

export const PIN_STRINGS = {
  title: 'PIN',
  rowSubtitles: {
    off: 'Off · anyone holding your phone can end an SOS',
    on: 'Needed to end an SOS or a check',
    missing: 'Not set on this phone, which asks for your password',
  },
  keypad: {
    delete: 'Delete',
    describeProgress: (count: number, length: number) => `${count} of ${length} digits entered`,
  },
  prompt: {
    title: 'Enter your PIN',
    purposes: {
      end_sos: { subtitle: 'to end the SOS', cancel: 'Keep the SOS on' },
      confirm: { subtitle: 'to say that you’re OK', cancel: KEEP_CHECK },
      cancel: { subtitle: 'to cancel the check', cancel: KEEP_CHECK },
      extend: { subtitle: 'to extend the check', cancel: 'Don’t extend it' },
      resume: { subtitle: 'to say that you’re still OK', cancel: 'Go back' },
      walk: { subtitle: 'to change the walk that your check is for', cancel: NO_CHANGE },
      contacts: { subtitle: 'to change your contacts', cancel: NO_CHANGE },
      sharing: { subtitle: 'to change who sees you', cancel: NO_CHANGE },
      account: { subtitle: 'to remove this account', cancel: NO_CHANGE },
      settings: { subtitle: 'to open your PIN settings', cancel: 'Cancel' },
    },
    wrong: 'Wrong PIN. Try again.',
    describeLockout: (time: string) => `Too many tries. Try again in ${time}.`,
    lockoutAnnouncement: 'Too many tries. Wait, or use your password.',
    forgot: 'Forgot?',
    forgotLabel: 'Forgot your PIN?',
  },
  password: {
    title: 'Enter your password',
    forgotHint:
      'Your Waylight password works in place of the PIN. You can then choose a new PIN in Settings.',
    missingHint: 'Your PIN isn’t set on this phone. You can add it in Settings.',
    offline: 'Checking your password needs a connection.',
    submit: 'Continue',
    usePin: 'Use my PIN',
  },
  settings: {
    subtitles: {
      off: 'So that only you can end an SOS',
      on: 'Your PIN is on',
      missing: 'Not set on this phone',
    },
    guards: {
      title: 'It guards an SOS and a check',
      subtitle:
        'You enter it to end one, to extend a check, and to change contacts or sharing meanwhile. Cancelling in the 5-second countdown needs no PIN.',
    },
    offline: {
      title: 'It works with no signal',
      subtitle: 'It stays on this phone. If you forget it, your password works instead.',
    },
    setUp: 'Set up a PIN',
    change: 'Change PIN',
    switchOff: 'Switch off',
    switchOffQuestion: 'Switch off your PIN?',
    switchOffMessage: 'Anyone holding your phone will be able to end an SOS or a check.',
    concealedSos: {
      active: {
        title: 'Your duress SOS is still active',
        message: 'Your contacts think you’re in danger. End it only if you’re safe.',
      },
      unsent: {
        title: 'Your duress SOS is waiting to be sent',
        message: 'It goes when you reconnect. You can end it here after that.',
      },
      end: 'I’m safe, end it',
    },
  },
  setup: {
    steps: {
      pin: { title: 'Choose a PIN', subtitle: 'Not the one that unlocks your phone' },
      duress_pin: { title: 'Choose a duress PIN', subtitle: 'One you’ll remember when frightened' },
      pin_practice: { title: 'Try your PIN', subtitle: 'As you would when you’re safe' },
      duress_practice: {
        title: 'Try your duress PIN',
        subtitle: 'It’s a practice, so nothing is sent',
      },
    },
    sameAsPin: 'That’s your PIN. Choose a different one.',
    notPin: 'That isn’t the PIN you chose.',
    notDuressPin: 'That isn’t the duress PIN you chose.',
    restart: 'Start again',
    saved: 'Your PIN is on.',
    duress: {
      title: 'Add a duress PIN?',
      subtitle: 'For when someone forces you to end an SOS or a check',
      looks: {
        title: 'Waylight acts as if it ended',
        subtitle: 'Your phone’s own location icon or notification stays on.',
      },
      contacts: {
        title: 'Your contacts are warned',
        describeSubtitle: (number: string) =>
          `The SOS stays on, or starts. They see where you are, and are told to call ${number}, not you.`,
      },
      ending: {
        title: 'End it when you’re safe',
        subtitle:
          'Open Settings, then PIN, and enter your real PIN. If the PIN shows as off, set it up again with your real PIN.',
      },
      add: 'Add a duress PIN',
      skip: 'Not now',
    },
  },
};
