// The text of the privacy policy. The web page shows all of it, and the Privacy screen a part.

/** Under the URL of the `pages` function. */
export const PRIVACY_POLICY_PATH = '/privacy/policy';

/** Update it with any change to the text. */
export const PRIVACY_POLICY_DATE = 'January 2027';

export interface PolicySection {
  title: string;
  items: Record<string, { title: string; subtitle: string }>;
}

export const PRIVACY_POLICY = {
  collection: {
    title: 'What we collect, and why',
    items: {
      account: {
        title: 'Your account',
        subtitle:
          'Your name, e-mail address, password and settings, and a phone number if you give one. They sign you in and tell your contacts who needs help.',
      },
      location: {
        title: 'Your precise location',
        subtitle:
          'To plan routes, show you to the contacts you choose, and say where you are in an SOS. While you share it, or during a walk, check or SOS, Waylight uses it even when the app is closed or not in use. Your battery level is sent with it.',
      },
      contacts: {
        title: 'Your contacts',
        subtitle:
          'The names, e-mail addresses and phone numbers that you enter, so that we can invite and alert them, and whether they accepted or saw an alert. We don’t read your address book.',
      },
      emergencyProfile: {
        title: 'Your emergency profile',
        subtitle:
          'Your full name, year of birth, description and medical note, if you fill them in, so that a contact can tell the police or an ambulance.',
      },
      activity: {
        title: 'What you ask Waylight to do',
        subtitle:
          'Your routes and destinations, your checks with their notes, your SOS alerts, and any street report that you send. Searches and saved places stay on your phone.',
      },
      microphone: {
        title: 'Your microphone',
        subtitle:
          'Only if you turn on Voice SOS, to listen for your phrase. No audio is sent to us.',
      },
      technical: {
        title: 'Technical details',
        subtitle:
          'A random id for your phone, so that only one phone shares your location. To find faults and misuse, we also get crash reports, and our server logs each request’s time, type and IP address.',
      },
    },
  },
  sharing: {
    title: 'Who sees what',
    items: {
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
          'Those who accepted follow you live until you’re safe, with your trail since the SOS began, your direction, destination and battery. The others are e-mailed where you were at the time. Everyone gets your phone number and a missed check’s note, which can name your destination.',
      },
      emergencyProfile: {
        title: 'Your emergency profile',
        subtitle:
          'Only contacts who have accepted see it, and only during a real SOS. The alert e-mail that holds it stays in their mailbox.',
      },
      pin: {
        title: 'Your PIN',
        subtitle:
          'It never leaves your phone, and our server knows only that you have one. If a duress PIN is entered, every contact is told.',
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
    },
  },
  companies: {
    title: 'Companies that handle it',
    items: {
      firebase: {
        title: 'Google Firebase',
        subtitle:
          'It stores your account and data, and runs our server. Sign-in details are processed in the United States.',
      },
      email: {
        title: 'Our e-mail provider',
        subtitle:
          'It delivers each message, with the names, location, emergency profile and link that the message holds.',
      },
      protection: {
        title: 'Their duty to you',
        subtitle:
          'Both act only for us, and must protect your data at least as well as this policy says.',
      },
      maps: {
        title: 'Google Maps',
        subtitle:
          'It draws the map in the app. Google gets the area shown, how you move the map, your IP address, an id and details of your phone, and the map’s crash reports, under its own privacy policy.',
      },
    },
  },
  retention: {
    title: 'How long we keep it',
    items: {
      locations: {
        title: 'Locations and routes: 24 hours',
        subtitle:
          'Your location is sent when you plan a route or send it yourself, while someone can watch, and during a check or an SOS.',
      },
      sosLocations: {
        title: 'SOS locations: 30 days',
        subtitle: 'In case you need to show where you were.',
      },
      crashes: {
        title: 'Crash reports: 30 days',
        subtitle: 'They say which code failed, and nothing about you or where you are.',
      },
      reports: {
        title: 'Street reports: 90 days',
        subtitle: 'They don’t say who sent them. Map editors see the pin and your note.',
      },
      logs: {
        title: 'Server logs: 30 days',
        subtitle: 'They hold the IP address of each request, and not your name or location.',
      },
      account: {
        title: 'The rest: until you delete it',
        subtitle:
          'Your profiles, contacts, and past checks and alerts go when you delete your account. A check that you start with a walk keeps the name of its destination.',
      },
    },
  },
  security: {
    title: 'How we protect it',
    items: {
      encryption: {
        title: 'Encryption',
        subtitle:
          'Your data is encrypted on its way to our server and our e-mail provider, and where our server stores it.',
      },
      access: {
        title: 'Access',
        subtitle:
          'The server checks who is asking before it shows anything. The people who administer the server can reach the data stored there.',
      },
      cookies: {
        title: 'No cookies or tracking',
        subtitle: 'Our web pages set no cookies and load nothing from other companies.',
      },
    },
  },
  choices: {
    title: 'Your choices',
    items: {
      consent: {
        title: 'Change your mind at any time',
        subtitle:
          'In the app, stop sharing, remove a contact, clear your emergency profile or turn off Voice SOS. In your phone’s settings, withdraw location, microphone or notifications.',
      },
      deletion: {
        title: 'Delete your account',
        subtitle:
          'In the app, open Settings, then Delete account. Without the app, use the link at the end of this page, which also says what stays.',
      },
      namedContact: {
        title: 'If someone named you as a contact',
        subtitle: 'The link in their e-mail lets you decline, or stop all e-mail from them.',
      },
      rights: {
        title: 'Your rights',
        subtitle:
          'Ask us for a copy of your data, or to correct it, erase it or stop using it. You can also complain to your data protection authority. In the UK, that’s the Information Commissioner’s Office.',
      },
    },
  },
} as const satisfies Record<string, PolicySection>;
