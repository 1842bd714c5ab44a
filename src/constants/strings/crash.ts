export const CRASH_STRINGS = {
  title: 'Something went wrong',
  message: 'Waylight couldn’t show that screen.',
  signedInMessage:
    'Waylight couldn’t show that screen. SOS still works, and a running check carries on.',
  reopen: 'Reopen Waylight',
} as const;
