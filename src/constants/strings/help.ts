export const HELP_STRINGS = {
  open: 'I need help now',
  mapLabel: 'Map of safe spaces near you',
  position: {
    lead: { near: 'You are near', in: 'You are in' },
    describeEarlierLead: (time: string, preposition: string) =>
      `At ${time} you were ${preposition}`,
    describeTown: (townName: string, emergencyNumber: string) =>
      `${townName} · say this if you call ${emergencyNumber}`,
    unnamedLead: 'Where you are',
    describeEarlierUnnamedLead: (time: string) => `Where you were at ${time}`,
    describeOffMap: (townName: string) => `Outside our map of ${townName}`,
    unnamed: 'We can’t name this spot',
    describeCoordinates: (coordinates: string, accuracy: string) =>
      `${coordinates}, to within ${accuracy}`,
    finding: 'Finding where you are…',
    findingAdvice: 'Look for a street sign or a shop name.',
  },
  permission: {
    undetermined: {
      title: 'Where are you?',
      message: 'Your location gives your address and the nearest safe space. We don’t receive it.',
      action: 'Show where I am',
    },
    off: {
      title: 'Location is off',
      message: 'Look for a street sign or a shop name, or turn location on.',
      action: 'Turn on location',
    },
  },
  safeSpaces: {
    openNow: 'Safe spaces open now',
    describeSaved: (day: string, time: string) =>
      `Safe spaces last updated: ${day}, ${time}. Directions still work.`,
    unavailable: {
      title: 'Safe spaces need a connection',
      message: 'You can still call or text. Stay somewhere bright and busy.',
      action: 'Try again',
    },
    noneOpen: 'No safe space is known to be open',
    describeFarFromTown: (townName: string) => `We only know safe spaces in ${townName}`,
    advice: 'Stay somewhere bright and busy.',
  },
  textPosition: 'Text someone where I am',
  textWithoutPosition: 'Text someone',
  message: {
    opening: 'I need help.',
    describePlace: (time: string, place: string) => `At ${time} I was ${place}.`,
    describePoint: (time: string, accuracy: string) =>
      `This is where I was at ${time}, to within ${accuracy}.`,
    describeDestination: (name: string) => `I’m walking to ${name}, a safe space.`,
  },
  describeCall: (emergencyNumber: string) => `Call ${emergencyNumber}`,
  endDirections: 'Stop',
  endDirectionsLabel: 'Stop directions',
} as const;
