export const SAFE_SPACE_STRINGS = {
  title: 'Safe spaces near you',
  unsortedTitle: 'Safe spaces',
  nearest: 'Nearest safe space',
  mapLabel: 'Map of safe spaces',
  seeList: 'See the list',
  states: {
    open: 'Open',
    closes_soon: 'Closes soon',
    closed: 'Closed',
    not_listed: 'Hours not listed',
  },
  alwaysOpen: ' day and night',
  describeUntil: (time: string) => ` until ${time}`,
  describeClosing: (time: string) => ` at ${time}`,
  describeOpening: (time: string) => ` · opens ${time}`,
  straightLine: 'in a straight line',
  walkThere: 'Walk there',
  callVenue: 'Call venue',
  tellContacts: 'Tell contacts',
  describeShowMore: (count: number) => `Show ${count} more`,
  noneOpen: {
    short: 'None open now',
    title: 'None is known to be open',
  },
  noneNearby: {
    short: 'None near you',
    describeTitle: (townName: string) => `These are all in ${townName}, too far to walk`,
  },
  describeAdvice: (emergencyNumber: string) =>
    `Stay somewhere bright and busy. In an emergency, call ${emergencyNumber}.`,
  noPosition: {
    title: 'We don’t know where you are',
    message: 'The list is in name order, with open places first.',
    action: 'Turn on location',
  },
  offline: 'This list is saved on your phone, and “Walk there” still works.',
  notLoaded: 'Not loaded yet',
  describeLoadFailure: (emergencyNumber: string) =>
    `Safe spaces need a connection the first time. In an emergency, call ${emergencyNumber}.`,
  empty: {
    short: 'None listed yet',
    title: 'No safe spaces yet',
    describeAdvice: (emergencyNumber: string) =>
      `The partnership hasn’t listed any. In an emergency, call ${emergencyNumber}.`,
  },
};
