import { CHECK_STRINGS } from './check';

export const SESSION_STRINGS = {
  expired: {
    title: 'Sign in again',
    noticeTitle: 'You’ve been signed out',
    consequence:
      'Until you sign in again, this phone can’t alert your contacts or share your location.',
    describePassword: (email: string) =>
      `Enter the password for ${email}. If it has changed, use the new one.`,
    sosSubtitle: 'Your location isn’t being shared.',
    sosMessage: 'Until you sign in, only a text or a call reaches your contacts.',
    unsentSos: { title: 'Your SOS hasn’t been sent', message: 'It goes as soon as you sign in.' },
    activeSos: {
      title: 'Your SOS may still be active',
      message: 'It can’t be updated or ended until you sign in.',
    },
    describeCheck: (time: string) => ({
      title: 'Your security check is still running',
      message: CHECK_STRINGS.notifications.signedOut.describeReminder(time),
    }),
    describeMissedCheck: (time: string) => ({
      title: 'Your security check has run out',
      message: `It was due at ${time}, so an SOS has probably started.`,
    }),
    signOut: 'Use another account',
    signOutQuestion: 'Remove this account from this phone?',
    signOutMessage:
      'Anything that hasn’t been sent is lost. A check or SOS that has already started carries on.',
    signOutConfirm: 'Remove account',
  },
  deleted: {
    title: 'Account deleted',
    noticeTitle: 'This account has been deleted',
    consequence:
      'Waylight can’t send an SOS or share your location. Only a text or a call reaches your contacts.',
  },
  otherPhone: {
    title: 'Your other phone is sharing',
    message: 'Contacts are shown where that phone is, not this one.',
    action: 'Use this phone',
    chip: 'Your other phone is sharing. Tap to use this one.',
    sosSubtitle: 'This phone’s location isn’t being shared.',
  },
} as const;
