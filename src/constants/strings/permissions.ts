export const PERMISSION_STRINGS = {
  title: 'Get ready',
  describeStep: (step: number, stepCount: number) => `Step ${step} of ${stepCount}`,
  allow: 'Continue',
  skip: 'Not now',
  firstContact: {
    step: 'Last step',
    skip: 'Skip for now',
    warning: 'Until you add someone, an SOS alerts no one.',
  },
  location: {
    title: 'Let Waylight see where you are',
    message:
      'It plans your routes, finds the nearest safe space and shows your contacts where you are in an SOS.',
    promptHint: 'Your phone will ask next. Allow precise location while using the app.',
  },
  backgroundLocation: {
    title: 'Keep sharing from your pocket',
    message:
      'Contacts you share with can still see you when the app is closed. It’s used only while you share, or during a walk, a check or an SOS.',
    promptHint: 'Your phone will ask next. Choose “Always” or “Allow all the time”.',
  },
  notifications: {
    title: 'Get a reminder before a check ends',
    message:
      'We remind you 2 minutes before a security check runs out, so that your contacts aren’t alerted by accident.',
    promptHint: 'Your phone will ask next. Choose “Allow”.',
  },
} as const;
