import { FILLS, THEMES, TYPOGRAPHY } from '@/constants/theme';
import type { MapPosition } from '@/types/map';
import { MarkerBadge } from './MarkerBadge';

const BADGE_SIZE = 36;

/** A watched walker's initial. */
export function WalkerBadge({ initial, color = FILLS.guardian, tone }: MapPosition) {
  const backgroundColor = tone === 'stale' ? THEMES.light.colors.textSecondary : color;
  return (
    <MarkerBadge
      size={BADGE_SIZE}
      style={{ backgroundColor, borderColor: FILLS.white, borderWidth: 3 }}
      textStyle={{ ...TYPOGRAPHY.strong, color: FILLS.white }}
    >
      {initial}
    </MarkerBadge>
  );
}
