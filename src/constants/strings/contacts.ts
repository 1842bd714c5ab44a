function describeAlerted(count: number, reachableCount: number): string {
  if (reachableCount === count) return count === 1 ? 'alerted' : 'all are alerted';
  return reachableCount === 0 ? 'no one is alerted' : `only ${reachableCount} alerted`;
}

export const CONTACT_STRINGS = {
  title: 'Contacts',
  emptySubtitle: 'People who hear from you in an SOS',
  describeCount: (count: number, maxCount: number, reachableCount: number) =>
    `${count} of ${maxCount} · ${describeAlerted(count, reachableCount)} in an SOS`,
  watchingSubtitle: 'People who chose you as a contact',
  sections: { label: 'Contact lists', mine: 'My contacts', watching: 'Watching' },
  add: 'Add contact',
  limitReached: 'You have 10 contacts. Remove one to add another.',
  offline: 'You can still call and text. Changes need a connection.',
  loadFailed: 'We couldn’t load your contacts.',
  unknownRecipients: {
    title: 'Contacts didn’t load',
    message: 'This doesn’t change who is alerted.',
  },
  notLoadedOffline: 'This list loads when you reconnect.',
  empty: {
    title: 'Who should we tell?',
    message: 'Add someone you trust. They don’t need the app: we can reach them by e-mail.',
  },
  noContacts: {
    title: 'No one will be alerted',
    describeEmergency: (emergencyNumber: string) => `In an emergency, call ${emergencyNumber}.`,
  },

  statuses: { invited: 'Invited', accepted: 'Accepted', declined: 'Declined', removed: 'Removed' },
  undeliveredStatus: 'Not sent',
  emailProblems: {
    stopped: { label: 'Stopped', access: 'Stopped all your e-mails. Won’t be alerted in an SOS.' },
    unknown_address: {
      label: 'No such address',
      access: 'Won’t get your SOS e-mail. Tap to correct the address.',
    },
  },
  access: {
    always: 'Can see you all the time',
    sosOnly: 'Sees an SOS, or a walk that you share',
    withoutApp: 'Gets a link for an SOS, or a walk that you share',
    invited: 'Can’t see you until they accept',
    invitationQueued: 'Sending the invitation…',
    invitationFailed: 'The invitation failed. Check the address.',
    declined: 'Can’t see you. Still gets your SOS e-mails.',
    saving: 'Saving…',
  },
  sharingLimits: {
    invited: 'Starts once they accept in the app',
    withoutApp: 'They need the app for this',
  },
  actions: {
    call: 'Call',
    text: 'Text',
    sendLocation: 'Send location',
    inviteAgain: 'Invite again',
    describeCall: (name: string) => `Call ${name}`,
    describeText: (name: string) => `Text ${name}`,
    describeSendLocation: (name: string) => `Send location to ${name}`,
    describeInviteAgain: (name: string) => `Invite again: ${name}`,
    describeEdit: (name: string, status: string, access: string) =>
      `Edit ${name}. ${status}. ${access}`,
    describeSharing: (name: string) => `Share my location with ${name} all the time`,
  },
  describeInviting: (name: string) => `Inviting ${name} again.`,

  form: {
    addTitle: 'Add contact',
    editTitle: 'Edit contact',
    name: 'Name',
    email: 'E-mail',
    phone: 'Phone',
    phoneHint: 'So you can call or text them, even with no data.',
    emailChanged: 'A new address gets a new invitation, and sharing switches off.',
    share: 'Share all the time',
    shareOn: 'On: they see you once they accept in the app',
    shareOff: 'Off: they see only an SOS, or a walk that you share',
    describeDelivery: (name: string) =>
      `Alerts arrive by e-mail. Ask ${name || 'them'} to turn on e-mail notifications.`,
    offline: 'What you’ve typed stays here. Save it when you reconnect.',
    send: 'Send invitation',
    save: 'Save changes',
    saved: 'Contact saved.',
    remove: 'Remove contact',
    describeRemoveTitle: (name: string) => `Remove ${name}?`,
    removeMessage: 'They stop seeing your location at once, and won’t be alerted in an SOS.',
    removeConfirm: 'Remove',
    describeRemoved: (name: string) => `${name} has been removed.`,
  },

  locationMessage: {
    noPosition: 'We don’t know where you are yet, so nothing was sent.',
    noContacts: 'You have no contacts to tell yet.',
    describeSent: (names: string) => `Location sent to ${names}.`,
    describeNotSent: (names: string) => `Not sent to ${names}`,
    unconfirmed: 'This may not have been sent',
    textAdvice: 'Texts often get through when data can’t.',
    describeNoNumber: (names: string) =>
      `A text can’t reach ${names}: you have no number for them.`,
    describeTextAction: (names: string) => `Text ${names}`,
    describeStalePosition: (age: string) => `Your last position is from ${age}`,
    stalePosition: {
      message: 'You may have moved since. The message will say when you were there.',
      confirmLabel: 'Send it anyway',
    },
    describeSender: (name: string) => `It’s ${name}.`,
    describeDestination: (name: string) => `I’m going to ${name}, a safe space.`,
  },

  sharing: {
    nobody: 'No one can see you',
    describeWatchers: (names: string) => `${names} can see you`,
    describeNoLocation: (names: string) => `Location is off: ${names} can’t see you`,
    describeOffline: (names: string) => `Offline: your position isn’t reaching ${names}`,
    paused: 'Sharing pauses when the app is closed',
    pausedAdvice: 'Waylight has your location only while you’re using it.',
    change: 'Change',
  },
};
