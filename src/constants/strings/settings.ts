export const SETTINGS_STRINGS = {
  title: 'Settings',
  describeSubtitle: (name: string) => `Signed in as ${name}`,
  sections: { safety: 'Safety', partnership: 'For editors', account: 'Account', about: 'About' },
  practice: { title: 'Practise an SOS', subtitle: 'Clearly marked as a test' },
  partnership: { title: 'Partnership', subtitle: 'Figures, the map editor and your details' },
  version: 'Version',
  offline: 'Changing a setting needs a connection.',
  profile: {
    title: 'Profile',
    save: 'Save changes',
    saved: 'Profile saved',
    verified: 'Verified',
    unverified: 'Not verified',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    message: 'You can’t raise an SOS or share your location until you sign in again.',
  },
  blockers: {
    sos: {
      title: 'End your SOS first',
      message: 'Your contacts are relying on this account to find you.',
      action: 'Open SOS',
    },
    check: {
      title: 'End your check first',
      message: 'Your security check is still running, and will alert your contacts if you miss it.',
      action: 'Open check',
    },
    unconfirmedCheck: {
      title: 'Find a connection first',
      message: 'A security check may have started, and we haven’t been able to cancel it yet.',
      action: 'Open check',
    },
  },
  deleteAccount: {
    title: 'Delete account',
    warning: {
      title: 'This can’t be undone',
      message: 'SOS and checks stop working at once.',
    },
    consequencesTitle: 'What happens',
    consequences: {
      contacts: { title: 'Your contacts', subtitle: 'Removed, and they can no longer see you' },
      history: {
        title: 'Your history',
        subtitle: 'Locations, routes, checks and alerts go',
      },
      followed: {
        title: 'People you watch',
        subtitle: 'You stop seeing them. Their SOS still reaches you by e-mail',
      },
    },
    passwordHint: 'Enter your password to confirm that it’s you.',
    question: 'Delete your account?',
    message: 'Your contacts, history and sign-in are erased for good.',
    confirm: 'Delete for good',
    cancel: 'Keep my account',
    done: 'Your account has been deleted',
  },
  credits: {
    title: 'Credits',
    sources: 'Sources',
    describeStreetsTitle: (townName: string) => `Streets and places of ${townName}`,
    streetsUrl: 'https://www.openstreetmap.org/copyright',
    features: {
      title: 'Safety features',
      subtitle: 'Kept up to date by your community safety partnership',
    },
    map: { title: 'Map', subtitle: 'Google Maps' },
    typeface: { title: 'Figtree', subtitle: 'Erik Kennedy · SIL Open Font License' },
    icons: {
      title: 'Material Design Icons',
      subtitle: 'Pictogrammers · Apache License 2.0',
    },
    disclaimer:
      'A route’s score describes mapped features and is no promise of safety. An SOS alerts your contacts, not the police.',
  },
} as const;
