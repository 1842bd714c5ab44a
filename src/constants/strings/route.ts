import { composeInstruction } from './turn-prompts';

export const ROUTE_STRINGS = {
  describeTitle: (destination: string) => `To ${destination}`,
  describeOrigin: (origin: string) => `From ${origin}`,
  describeDestinationMarker: (destination: string) => `Destination: ${destination}`,
  describeOriginMarker: (origin: string) => `Start: ${origin}`,
  changeStart: 'Change',
  changeStartLabel: 'Change the start point',
  routesLabel: 'Routes',
  describeRouteCount: (count: number) => (count === 1 ? '1 route found' : `${count} routes found`),
  planning: 'Finding the safest route…',
  locating: 'Finding where you are…',
  describeScore: (score: number) => `Safety score ${score} out of 100`,
  safest: 'Safest',
  fastest: 'Fastest',
  describeOpenSafeSpaces: (count: number) =>
    count === 0
      ? 'Passes no open safe spaces'
      : `Passes ${count} open safe ${count === 1 ? 'space' : 'spaces'}`,
  describeLighting: (percent: number) => `${percent}% lit`,
  describeCctv: (percent: number) => `${percent}% CCTV`,
  describeLongestGap: (distance: string) => `Longest gap ${distance}`,
  noGaps: 'No gaps',
  scoreCaveat: 'Scores describe what’s mapped. They can’t promise safety.',
  unscored: {
    outside_area: {
      title: 'Fastest route, unscored outside area',
      message: 'We only map lights, cameras and safe spaces in the town centre.',
    },
    no_boundary: {
      title: 'Fastest route, unscored',
      message: 'The partnership hasn’t mapped the town centre yet.',
    },
    offline: {
      title: 'Shortest route, unscored',
      message: 'We couldn’t reach Waylight, so your phone found the way.',
    },
    sos: { title: 'Shortest route, unscored', message: 'Your SOS stays active while you walk.' },
  },
  startWalking: 'Start walking',
  chooseStart: 'Choose a start point',
  turnOnLocation: 'Turn on location',
  locationOff: {
    title: 'Location is off',
    message: 'Tell us where you’re starting from, or turn location on.',
  },
  farFromTownMessage: 'Choose where in town your walk starts.',
  noRouteTitle: 'No route found',
  failedTitle: 'The route didn’t load',
  offlineMessage: 'Routes need a connection. You can still walk to a safe space.',
  chooseAnotherPlace: 'Choose another place',
  findSafeSpace: 'Find a safe space',
} as const;

export const FOLLOWING_STRINGS = {
  composeInstruction,
  now: 'Now',
  then: 'Then',
  describeLaterStep: (instruction: string) => `Then: ${instruction}`,
  composeSpokenPrompt: (distance: string, instruction: string) =>
    `In ${distance.replace(/ m$/, ' metres').replace(/ km$/, ' kilometres')}. ${instruction}`,
  approaching: { title: 'Head to the route', message: 'Prompts start when you reach the line.' },
  rerouting: { title: 'You’re off the route', message: 'Finding a new one…' },
  offRoute: { title: 'You’re off the route', message: 'Head back to the line on the map.' },
  weakSignal: {
    title: 'Weak GPS signal',
    spokenAdvice: 'Prompts may be late. Check the street names.',
  },
  noPosition: { title: 'Location unavailable', spokenAdvice: 'Move through the turns yourself.' },
  nextTurn: 'Next turn',
  finish: 'I’m there',
  sosActive: 'SOS is active',
  openSos: 'Open SOS',
  speechOn: 'Speak the turns',
  speechOff: 'Stop speaking the turns',
  recentre: 'Re-centre',
  describeRemaining: (distance: string, arrivalTime: string) =>
    `${distance} · arrive\u00A0${arrivalTime}`,
  progressLabel: 'Progress along the route',
  safeSpaces: 'Nearest safe spaces',
  endWalk: 'End walk',
  endDialog: {
    title: 'End this walk?',
    message: 'Directions will stop. Any sharing, security check or SOS carries on.',
    cancel: 'Keep walking',
  },
  describeWalk: (destination: string) => `Walking to ${destination}`,
  resume: 'Back to directions',
  arrived: 'You’ve arrived',
} as const;
