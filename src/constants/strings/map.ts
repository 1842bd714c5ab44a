import { FEATURE_RADIUS_M } from '@domain/routing/scoring';
import type { FeatureType } from '@domain/schemas/feature';

type TextByType = Record<FeatureType, string>;

const TYPE_NAMES: TextByType = {
  cctv: 'CCTV camera',
  light: 'Street light',
  guardian: 'Guardian',
  safe_space: 'Safe space',
};

const SINGULAR_NOUNS: TextByType = {
  cctv: 'CCTV camera',
  light: 'street light',
  guardian: 'guardian',
  safe_space: 'safe space',
};

const LAYER_NAMES: TextByType = {
  cctv: 'CCTV',
  light: 'Lights',
  guardian: 'Guardians',
  safe_space: 'Safe spaces',
};

const TYPE_DESCRIPTIONS: TextByType = {
  cctv: `Routes score higher within ${FEATURE_RADIUS_M.cctv} m of a camera. It may not be watched live.`,
  light: `Routes score higher within ${FEATURE_RADIUS_M.light} m of a light.`,
  guardian: 'Someone from the partnership whom you can ask for help.',
  safe_space: 'Somewhere you can go in and ask for help while it’s open.',
};

export const MAP_STRINGS = {
  describeMap: (townName: string) => `Map of ${townName}`,
  typeNames: TYPE_NAMES,
  layerNames: LAYER_NAMES,
  typeDescriptions: TYPE_DESCRIPTIONS,
  describeFeature: (name: string, type: FeatureType, state: 'active' | 'closed' | 'inactive') =>
    type === 'guardian' && state === 'closed'
      ? `${name}, off-duty guardian`
      : `${name}, ${state === 'active' ? '' : `${state} `}${SINGULAR_NOUNS[type]}`,
  describeCluster: (count: number, type: FeatureType) =>
    `${count} ${SINGULAR_NOUNS[type]}s. Zoom in`,
  searchPrompt: 'Where are you walking to?',
  layersLabel: 'Map layers',
  layerDescriptions: {
    cctv: 'Cameras may not be watched live',
    light: 'Lit streets glow amber',
    guardian: 'People you can ask for help. Grey is off duty',
    safe_space: 'A grey pin is closed now',
  } satisfies TextByType,
  callGuardian: 'Call',
  inactive: 'Inactive',
  showPosition: 'Show where I am',
  showTownCentre: 'Show the town centre',
  notices: {
    locationOff: {
      title: 'Location is off',
      message: 'An SOS can’t say where you are.',
      action: 'Turn on',
    },
    locationApproximate: {
      title: 'Location is approximate',
      message: 'Routes and SOS need your precise location.',
      action: 'Change',
    },
    backgroundOff: {
      title: 'Sharing pauses when the app is closed',
      message: 'Waylight has your location only while in use.',
      action: 'Change',
    },
    farFromTown: {
      describeTitle: (townName: string) => `You’re outside ${townName}`,
      message: 'SOS and checks still work. For a route, choose a start in town.',
    },
    updateFailedTitle: 'The map couldn’t be updated',
    describeCacheAge: (age: string) => `Showing the map as saved ${age}.`,
    noCache: 'Lights, cameras and safe spaces appear once you’re connected.',
    loading: 'Loading the safety map…',
  },
} as const;
