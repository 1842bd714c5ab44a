export const PRIVACY_STRINGS = {
  title: 'Privacy',
  whoSees: 'Who sees what',
  sharing: {
    title: 'Contacts you share with',
    subtitle:
      'Your live location, route and battery level, once they have accepted. Never your history.',
  },
  followers: {
    title: 'Contacts who follow a walk',
    subtitle:
      'Your live location, route, destination, arrival time and battery level, until that walk ends. We then tell them how it ended.',
  },
  sos: {
    title: 'Contacts in an SOS',
    subtitle:
      'Those who accepted follow you live until you’re safe, with your trail since the SOS began, your direction, destination and battery. The others are e-mailed where you were at the time.',
  },
  emergencyProfile: {
    title: 'Your emergency profile',
    subtitle:
      'Only contacts who have accepted see it, and only during a real SOS. The alert e-mail that holds it stays in their mailbox.',
  },
  pin: {
    title: 'Your PIN',
    subtitle:
      'It never leaves this phone, and our server knows only that you have one. If a duress PIN is entered, every contact is told.',
  },
  links: {
    title: 'Links in e-mails and texts',
    subtitle:
      'Anyone who has a contact’s link sees what they see, including another SOS within a day. Removing the contact ends that.',
  },
  editors: {
    title: 'Map editors',
    subtitle:
      'They can’t see your location, routes or contacts in the app, only anonymous counts of walks, checks and alerts.',
  },
  help: {
    title: 'Help with no account',
    subtitle:
      '“I need help now” works out your address and directions on the phone. Waylight isn’t sent your position or who you are.',
  },
  voice: {
    title: 'Voice SOS',
    subtitle:
      'It listens only while the app is open, and Waylight keeps no audio. Some phones send speech to their maker to recognise it.',
  },
  retention: 'How long we keep it',
  locations: {
    title: 'Locations and routes: 24 hours',
    subtitle:
      'Your location is sent when you plan a route or send it yourself, while someone can watch, and during a check or an SOS.',
  },
  sosLocations: {
    title: 'SOS locations: 30 days',
    subtitle: 'In case you need to show where you were.',
  },
  account: {
    title: 'The rest: until you delete it',
    subtitle:
      'Your profiles, contacts, and past checks and alerts go when you delete your account.',
  },
  crashes: {
    title: 'Crash reports',
    subtitle: 'They say which code failed, and nothing about you or where you are.',
  },
} as const;
