import type { SafeSpaceClosure } from '@domain/navigation/safe-space-closure';

import { composeInstruction } from './turn-prompts';

const CLOSURE_PHRASES: Record<SafeSpaceClosure, string> = {
  closed: 'is closed',
  closes_before_arrival: 'will be closed when you arrive',
  unlisted: 'is no longer a safe space',
};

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
  describeMainStreet: (street: string) => `By ${street}`,
  describeTurnCount: (count: number) => (count === 1 ? '1 turn' : `${count || 'No'} turns`),
  describeLighting: (percent: number) => `${percent}% lit`,
  describeCctv: (percent: number) => `${percent}% CCTV`,
  describeGap: (distance: string) => `${distance} gap`,
  warnings: { park: 'Park', underpass: 'Underpass', steps: 'Steps' },
  score: {
    explain: 'How this score is made',
    describeTitle: (score: number) => `Why this route scores ${score}`,
    introduction:
      'Use the score to compare routes. Only a route with all four of these at every step reaches 100, so even a well-lit one may score under 50.',
    describeCoverage: {
      light: (percent: number) => `${percent}% lit`,
      cctv: (percent: number) => `${percent}% on CCTV`,
      guardian: (percent: number) => `${percent}% near a guardian`,
      safe_space: (percent: number) => `${percent}% near a safe space`,
    },
    describePoints: (points: number, maxPoints: number) => `${points} of ${maxPoints}`,
    describeOpenSafeSpaces: (count: number) =>
      `It passes ${count || 'no'} open safe ${count === 1 ? 'space' : 'spaces'}.`,
    caveat:
      'The line is dotted where no light or camera is mapped. Scores describe what’s mapped. They can’t promise safety.',
  },
  turns: { title: 'Turn by turn', toggle: 'Show or hide the turns' },
  options: {
    title: 'Route options',
    short: 'Options',
    stepFreeShort: 'Step-free',
    stepFreeLabel: 'Route options, step-free is on',
    stepFree: 'Step-free routes',
    stepFreeHint: 'Avoids the steps on our map, on every walk. Kerbs and slopes aren’t mapped.',
  },
  noStepFreeRoute: {
    title: 'No step-free route',
    message: 'Every way there that we know of has steps.',
  },
  allowSteps: 'Show routes with steps',
  planThroughCentre: 'Safest way through the centre',
  unscoredStretch: 'The hollow line is outside the centre, and unscored.',
  planFromSavedMap: 'Plan from the saved map',
  savedMap: 'From the saved map. Recent changes may be missing.',
  shortfall: {
    describeTitle: (distance: string) => `This route stops ${distance} short`,
    message: 'We know of no public way for the last part.',
  },
  coarseOrigin: {
    title: 'We’re not sure where you are',
    describeMessage: (distance: string) => `The start could be ${distance} out.`,
    action: 'Set start',
  },
  atDestination: { title: 'You’re already there', message: 'There’s no walk to plan.' },
  noWalk: {
    describeTitle: (distance: string) => `It’s ${distance} away`,
    message: 'No street or path that we know of leads any closer.',
  },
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
    sos: { title: 'Shortest route, unscored', message: 'Walking there doesn’t end your SOS.' },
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
  offlineMessage: 'Your phone can still plan this walk from the map it has saved.',
  chooseAnotherPlace: 'Choose another place',
  findSafeSpace: 'Find a safe space',
} as const;

export const FOLLOWING_STRINGS = {
  composeInstruction,
  now: 'Now',
  then: 'Then',
  describeLaterStep: (instruction: string) => `Then: ${instruction}`,
  composeSpokenPrompt: (distance: string, instruction: string) => `In ${distance}. ${instruction}`,
  expandUnits: (text: string) =>
    text.replace(/(\d) m\b/g, '$1 metres').replace(/(\d) km\b/g, '$1 kilometres'),
  hazards: {
    gap: {
      describeAhead: (distance: string, length: string) =>
        `In ${distance}: no lights or cameras for ${length}`,
      describeRest: (length: string) => `No lights or cameras for the next ${length}`,
    },
    park: {
      describeAhead: (distance: string, length: string) =>
        `In ${distance}: through a park for ${length}`,
      describeRest: (length: string) => `Through a park for the next ${length}`,
    },
    underpass: {
      describeAhead: (distance: string, length: string) =>
        `In ${distance}: through an underpass for ${length}`,
      describeRest: (length: string) => `Through an underpass for the next ${length}`,
    },
  },
  routeEnd: 'the end of the route',
  pastEnd: {
    describeTitle: (distance: string) => `${distance} away`,
    describeMessage: (destination: string) =>
      `The route ends here. We know of no way on to ${destination}.`,
  },
  describeClosure: (closure: SafeSpaceClosure, name: string) =>
    `${name} ${CLOSURE_PHRASES[closure]}`,
  otherSafeSpace: {
    describeNext: (name: string, distance: string) => `Next: ${name}, ${distance}`,
    notification: 'Open Waylight to find another safe space.',
    go: 'Switch',
    none: 'Stay somewhere bright and busy.',
    seeList: 'See the list',
  },
  safeSpaceArrival: {
    describeTitle: (name: string) => `You’ve reached ${name}`,
    advice: 'Go in and ask for help.',
    otherSafeSpaces: 'Other safe spaces',
  },
  approaching: { title: 'Head to the route', message: 'Prompts start when you reach the line.' },
  rerouting: { title: 'You’re off the route', message: 'Finding a new one…' },
  offRoute: { title: 'You’re off the route', message: 'Head back to the line on the map.' },
  weakSignal: {
    title: 'Weak GPS signal',
    spokenAdvice: 'Prompts may be late. Check the street names.',
  },
  noPosition: { title: 'Location unavailable', spokenAdvice: 'Move through the turns yourself.' },
  nextTurn: 'Next turn',
  confirmArrival: 'I’m here',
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
