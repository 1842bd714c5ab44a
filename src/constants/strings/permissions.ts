// Apple rejects an explanation that says which response to choose. Google Play requires the form
// "collects location data to enable [each feature] even when the app is closed or not in use".
export const PERMISSION_STRINGS = {
  title: 'Get ready',
  disclosureTitle: 'Your location',
  describeStep: (step: number, stepCount: number) => `Step ${step} of ${stepCount}`,
  continue: 'Continue',
  agree: 'Agree',
  decline: 'Not now',
  promptHint: 'Your phone asks next. You can change your answer later in its settings.',
  firstContact: {
    step: 'Last step',
    skip: 'Skip for now',
    warning: 'Until you add someone, an SOS alerts no one.',
  },
  location: {
    title: 'Routes and SOS use your location',
    message:
      'Waylight collects location data to enable safer routes, followed walks, security checks and SOS alerts, even when the app is closed or not in use. Only your own contacts are shown where you are.',
  },
  backgroundLocation: {
    title: 'Keep sharing from your pocket',
    message:
      'Waylight collects location data to enable live sharing with your contacts, walks, security checks and SOS alerts, even when the app is closed or not in use. It stops when none of them is on.',
  },
  notifications: {
    title: 'Get a reminder before a check ends',
    message:
      'We remind you 2 minutes before a security check runs out, so that your contacts aren’t alerted by accident.',
  },
} as const;
