import type { Maneuver, RouteStep } from '@domain/schemas/route';

const TURN_VERBS: Record<Exclude<Maneuver, 'depart' | 'straight' | 'arrive'>, string> = {
  slight_left: 'Bear left',
  left: 'Turn left',
  sharp_left: 'Turn sharp left',
  slight_right: 'Bear right',
  right: 'Turn right',
  sharp_right: 'Turn sharp right',
};

const UNNAMED_WAY_PHRASES: Record<RouteStep['wayKind'], string> = {
  street: '',
  path: ' onto the path',
  steps: ' and take the steps',
  crossing: ' and cross the road',
};

const DEPARTURE_INSTRUCTIONS: Record<RouteStep['wayKind'], string> = {
  street: 'Set off along the road',
  path: 'Set off along the path',
  steps: 'Set off and take the steps',
  crossing: 'Set off and cross the road',
};

const STRAIGHT_INSTRUCTIONS: Record<RouteStep['wayKind'], string> = {
  street: 'Keep straight on',
  path: 'Follow the path ahead',
  steps: 'Take the steps ahead',
  crossing: 'Cross the road',
};

function composeManeuver(
  { maneuver, streetName, wayKind, isSameWay }: RouteStep,
  destination: string,
) {
  const name = wayKind === 'steps' ? null : streetName;
  switch (maneuver) {
    case 'arrive':
      return `Arrive at ${destination}`;
    case 'depart':
      return name ? `Set off along ${name}` : DEPARTURE_INSTRUCTIONS[wayKind];
    case 'straight':
      return name ? `Continue along ${name}` : STRAIGHT_INSTRUCTIONS[wayKind];
    default:
      if (isSameWay && name) return `${TURN_VERBS[maneuver]} to stay on ${name}`;
      if (isSameWay && wayKind === 'path') return TURN_VERBS[maneuver];
      return TURN_VERBS[maneuver] + (name ? ` onto ${name}` : UNNAMED_WAY_PHRASES[wayKind]);
  }
}

export function composeInstruction(step: RouteStep, destination: string): string {
  const text = composeManeuver(step, destination);
  if (!step.isAfterCrossing) return text;
  return `Cross the road, then ${text.charAt(0).toLowerCase()}${text.slice(1)}`;
}
