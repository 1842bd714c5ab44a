import { calculateSharingPlan } from '@domain/location/sharing-plan';

const IDLE_INPUTS = {
  isSosInProgress: false,
  isCheckInProgress: false,
  isFollowingRoute: false,
  isWalkEndUnsent: false,
  hasWatchers: false,
  isPublishingDevice: true,
  canLocate: true,
  canLocateInBackground: true,
};
const NEEDS = {
  nothing: {},
  sharing: { hasWatchers: true },
  'a private walk': { isFollowingRoute: true },
  'a watched walk': { isFollowingRoute: true, hasWatchers: true },
  'a check': { isCheckInProgress: true, hasWatchers: true },
  'a walk with a check': { isCheckInProgress: true, isFollowingRoute: true },
  'an SOS': { isSosInProgress: true, isCheckInProgress: true },
};

const calculatePlan = (need: string, changes = {}) =>
  calculateSharingPlan({ ...IDLE_INPUTS, ...NEEDS[need], ...changes });

it.each([
  ['nothing', null, null, 'delete'],
  ['sharing', 'share', 10_000, 'publish'],
  ['a private walk', null, 2_000, 'delete'],
  ['a watched walk', 'route', 2_000, 'publish'],
  ['a check', 'check', 5_000, 'publish'],
  ['a walk with a check', 'check', 2_000, 'publish'],
  ['an SOS', 'sos', 2_000, 'publish'],
])('plans for %s', (need, context, fixIntervalMs, liveLocation) => {
  expect(calculatePlan(need)).toEqual({ context, fixIntervalMs, liveLocation });
});

it.each([
  ['sharing', null],
  ['a private walk', 2_000],
  ['a check', 5_000],
  ['an SOS', 2_000],
])('with the "While using" permission, gives %s the interval %s', (need, fixIntervalMs) => {
  expect(calculatePlan(need, { canLocateInBackground: false })).toMatchObject({ fixIntervalMs });
});

it.each([
  ['sharing', 'delete'],
  ['a watched walk', 'delete'],
  ['a check', 'keep'],
  ['an SOS', 'keep'],
])('without location, tracks nothing for %s and plans to %s the position', (need, liveLocation) => {
  expect(calculatePlan(need, { canLocate: false })).toMatchObject({
    fixIntervalMs: null,
    liveLocation,
  });
});

it.each(Object.keys(NEEDS))("keeps another phone's live location during %s", (need) => {
  expect(calculatePlan(need, { isPublishingDevice: false }).liveLocation).toBe('keep');
});
