import { preventLineBreaks } from '@/utils/prevent-line-breaks';

export const CHECK_STRINGS = {
  title: 'Security check',
  subtitle: 'No answer in time starts an SOS.',
  modes: { label: 'How long', duration: 'For a while', clockTime: 'Until a time' },
  durationLabel: 'Check length',
  minuteUnit: 'min',
  describeMinutes: (count: number) => `${count} minutes`,
  otherDuration: 'Other',
  hourLabel: 'Hour',
  minuteLabel: 'Minute',
  describeEnd: (endTime: string, reminderTime: string) =>
    `Ends at ${endTime} · reminder at ${reminderTime}`,
  describeWait: (duration: string, reminderTime: string) =>
    `In ${duration} · reminder at ${reminderTime}`,
  noteTitle: 'Note for your contacts',
  notePlaceholder: 'Route and clothing',
  recipientsSubtitle: 'Alerted even if your phone is off',
  start: 'Start check',
  offline: 'A check can’t start without a connection, because our server keeps the time.',
  startFailedTitle: 'Your check hasn’t started',
  unconfirmedStart: {
    title: 'We couldn’t confirm your check',
    message:
      'Don’t rely on it. In case it did start, we’re cancelling it. Keep Waylight open until this message goes, or your contacts may be alerted.',
  },
  alreadyRunning: 'A check was already running, so it carries on unchanged.',
  warnings: {
    noLocation: {
      title: 'Location is off',
      message: 'If you miss the check, your contacts won’t be told where you are.',
    },
    noNotifications: {
      title: 'Reminders are off',
      message: 'We can remind you only while Waylight is open.',
    },
    turnOn: 'Turn on',
  },

  running: {
    titles: { running: 'Check running', due_soon: 'Are you OK?', overdue: 'Time is up' },
    describeReminder: (time: string) => `We’ll remind you at ${time}.`,
    followsWalk: 'It moves with your walk, and ends when you arrive.',
    describeDueTime: (time: string) => `An SOS starts at ${time} unless you answer.`,
    overdue: 'If we haven’t heard from you, an SOS is starting.',
    describeUntil: (time: string) => `until ${time}`,
    describeTimeLeft: (duration: string, time: string) => `${duration} left, until ${time}`,
    noteTitle: 'Your note',
    confirm: 'I’m OK',
    describeExtension: (minutes: number) => `Extend +${minutes} min`,
    atMaximum: 'This check is at its limit of 4 hours. To go on longer, end it and start another.',
    offline: 'The check keeps running. Your answer needs a connection to reach us.',
    cancel: 'Cancel',
    cancelDialog: {
      title: 'Cancel this check?',
      message: 'The timer stops and no one is alerted.',
      confirm: 'Cancel check',
      cancel: 'Keep it running',
    },
  },

  unsent: {
    titles: {
      confirm: '“I’m OK” not confirmed, retrying',
      cancel: 'Cancel not confirmed, retrying',
      extend: 'Extension not confirmed, retrying',
      resume: '“Still OK” not confirmed, retrying',
    },
    describeRisk: (time: string) =>
      `Your contacts will be alerted at ${time} unless this gets through.`,
    describePossibleRisk: (time: string) =>
      `An SOS may start from ${time} unless this gets through.`,
    describeRiskWithoutContacts: (time: string) =>
      `An SOS starts at ${time} unless this gets through.`,
    describeMissedTime: (time: string) =>
      `The check was due at ${time}, so an SOS has probably started.`,
    describeTextButton: (names: string) => `Text ${names}`,
    composeText: (name: string, time: string) =>
      `It’s ${name}. I’m OK, but I have no data connection. Waylight may send you an SOS at ${time} because my answer can’t get through.`,
    signedOut: {
      titles: {
        confirm: 'Sign in to send “I’m OK”',
        cancel: 'Sign in to cancel your check',
        extend: 'Sign in to extend your check',
        resume: 'Sign in to say that you’re still OK',
      },
      composeText: (name: string, time: string) =>
        `It’s ${name}. I’m OK, but I’ve been signed out of Waylight. It may send you an SOS at ${time} because my answer can’t get through.`,
    },
  },

  outcomes: {
    confirmed: { title: 'Glad you’re OK', message: 'The check has ended and no one was alerted.' },
    cancelled: {
      title: 'Check cancelled',
      message: 'The timer has stopped and no one was alerted.',
    },
    expired: {
      title: 'You missed your check',
      message: 'It ran out before we heard from you, so an SOS started.',
    },
  },

  prompt: {
    arrivalTitle: 'Are you safely there?',
    describeArrival: (time: string) =>
      `Your check runs until ${time}. Answer once you’re safely inside.`,
    describeAutomaticEnd: (time: string) =>
      `Your check ends by itself once you’ve been here for 2 minutes. If we can’t tell, answer before ${time}.`,
    notArrived: 'Not yet',
    helpHint: 'Not OK? Start an SOS now.',
  },

  stillOk: {
    title: 'Still OK?',
    reason: 'You haven’t got any closer for 5 minutes.',
    describeDueTime: (time: string) => `Answer or walk on before ${time}, or an SOS starts.`,
    describeOffline: (time: string) =>
      `You’re offline. Until that changes, the SOS may not start before ${time}.`,
    resume: 'I’m still OK',
    end: 'End check',
  },

  lowBattery: {
    title: 'Battery low',
    /** `dueTime` is null for a followed walk with no check. */
    describeRisk: (dueTime: string | null) =>
      dueTime
        ? `If your phone dies, an SOS starts at ${dueTime} with your last position. Charge it, or end the check first.`
        : 'If your phone dies, your followers see only your last position, and won’t hear that you arrived.',
  },

  exactAlarms: {
    title: 'Get your reminder on time',
    message:
      'We remind you 2 minutes before a check starts an SOS. Android can deliver that late unless you allow “Alarms and reminders” for Waylight.',
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  },

  stillRunning: { title: 'Your check is still running', action: 'Open' },

  pill: {
    describeEnd: (time: string, timeLeft: string) =>
      `Check ends at ${time} · ${preventLineBreaks(`${timeLeft} left`)}`,
    describePrompt: (time: string) => `Still OK? Answer by ${time}`,
    overdue: 'Security check: time is up',
    unsent: 'Security check: answer not sent',
  },

  arrival: {
    label: 'Alert my contacts if I don’t arrive',
    describeRunningCheck: (time: string) => `Your security check already runs until ${time}`,
    enabledHint: 'Asks if you stop, and ends when you arrive',
    takeOverHint: 'Your running check moves to this walk',
    cancelHint: 'Starting this walk cancels your running check',
    offlineHint: 'Needs a connection',
    noContactsHint: 'No one will be alerted: you have no contacts we can reach',
    composeNote: (destination: string) => `Walking to ${destination}`,
    startFailed: 'The check didn’t start. Try again, or switch it off to walk without one.',
  },

  defaultRow: 'Default check',

  notifications: {
    reminderTitle: 'Are you OK?',
    earlyReminderTitle: 'Your security check ends soon',
    describeReminder: (time: string) =>
      `Open Waylight and answer before ${time}, or an SOS starts.`,
    unsentTitle: 'Your answer isn’t confirmed',
    describeUnsent: (time: string) => `Find a connection before ${time}, or an SOS starts.`,
    signedOut: {
      describeReminder: (time: string) => `Sign in and answer before ${time}, or an SOS starts.`,
      describeUnsent: (time: string) => `Sign in before ${time}, or an SOS starts.`,
    },
    unsentResumeTitle: 'We can’t confirm that you’re still OK',
    describeUnsentResume: (time: string) =>
      `Find a connection before ${time}, or an SOS may start.`,
    endsOnArrival: 'Your check ends by itself once you’ve been here for 2 minutes.',
    stillRunning: 'Your security check is still running. Open Waylight to end it.',
    ended: { title: 'Your check has ended', body: 'You arrived, so no one was alerted.' },
    lateTitle: 'Your answer came too late',
    lateBody: 'An SOS had already started. Open it, and hold “I’m safe” to end it.',
  },
};
