import { FOLLOWING_STRINGS } from '@/constants/strings/route';

it.each([
  ['right', 'Bridge Street', 'street', 'Turn right onto Bridge Street'],
  ['slight_left', null, 'path', 'Bear left onto the path'],
  ['left', 'Park Stairs', 'steps', 'Turn left and take the steps'],
  ['straight', null, 'crossing', 'Cross the road'],
  ['sharp_right', null, 'street', 'Turn sharp right'],
  ['arrive', null, 'street', 'Arrive at Market Hall'],
] as const)('describes %s onto %s (%s) as "%s"', (maneuver, streetName, wayKind, expected) => {
  const step = { maneuver, streetName, wayKind, offsetM: 0 };

  expect(FOLLOWING_STRINGS.composeInstruction(step, 'Market Hall')).toBe(expected);
});

it.each([
  [{ maneuver: 'right', isAfterCrossing: true }, 'Cross the road, then turn right'],
  [
    { maneuver: 'left', streetName: 'Mill Lane', isSameWay: true },
    'Turn left to stay on Mill Lane',
  ],
  [{ maneuver: 'slight_left', wayKind: 'path', isSameWay: true }, 'Bear left'],
  [{ maneuver: 'straight', streetName: 'Mill Lane' }, 'Continue along Mill Lane'],
  [{ maneuver: 'straight', wayKind: 'steps' }, 'Take the steps ahead'],
  [{ maneuver: 'depart', streetName: null, wayKind: 'street' }, 'Set off along the road'],
  [{ maneuver: 'depart', streetName: 'Mill Lane' }, 'Set off along Mill Lane'],
])('describes %j as "%s"', (fields, expected) => {
  const step = { streetName: null, wayKind: 'street', offsetM: 0, ...fields };

  expect(FOLLOWING_STRINGS.composeInstruction(step, 'Market Hall')).toBe(expected);
});
