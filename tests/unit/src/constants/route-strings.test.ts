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
