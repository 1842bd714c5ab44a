import { type ColorScheme, THEMES, TYPOGRAPHY } from '@/constants/theme';
import { MarkerBadge } from './MarkerBadge';

const BADGE_SIZE = 30;
const FIRST_RANK_Z_INDEX = 100;

/** Where badges overlap, the better rank is on top. */
export const getRankZIndex = (rank: number) => FIRST_RANK_Z_INDEX + 1 - rank;

export function RankBadge({ rank, scheme }: { rank: number; scheme: ColorScheme }) {
  const { danger, surface } = THEMES[scheme].colors;
  return (
    <MarkerBadge
      size={BADGE_SIZE}
      style={{ backgroundColor: danger, borderColor: surface, borderWidth: 2 }}
      textStyle={{ ...TYPOGRAPHY.captionStrong, color: surface }}
    >
      {rank}
    </MarkerBadge>
  );
}
