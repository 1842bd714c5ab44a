import { formatDistance } from '@domain/format-distance';
import type { RouteCandidate } from '@domain/schemas/route';

import type { IconName } from '@/components/ui/Icon';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { ROUTE_STRINGS } from '@/constants/strings/route';
import type { Tone } from '@/constants/theme';

interface RouteBadge {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const WARNING_APPEARANCE = {
  park: { icon: 'tree', tone: 'danger' },
  underpass: { icon: 'tunnel', tone: 'danger' },
  steps: { icon: 'stairs', tone: 'neutral' },
} as const satisfies Record<RouteCandidate['warnings'][number]['kind'], Omit<RouteBadge, 'label'>>;

const WARNING_KINDS = ['park', 'underpass', 'steps'] as const;

export function listWarningBadges({ warnings }: Pick<RouteCandidate, 'warnings'>): RouteBadge[] {
  return WARNING_KINDS.filter((kind) => warnings.some((warning) => warning.kind === kind)).map(
    (kind) => ({ ...WARNING_APPEARANCE[kind], label: ROUTE_STRINGS.warnings[kind] }),
  );
}

/** The gap is the longest dotted stretch of the line. */
export function listCoverageBadges({ coverage }: RouteCandidate): RouteBadge[] {
  if (!coverage) return [];
  const gapM = coverage.maxUncoveredDistanceM;
  const gapLabel = ROUTE_STRINGS.describeGap(formatDistance(gapM));
  return [
    {
      ...FEATURE_APPEARANCE.light,
      label: ROUTE_STRINGS.describeLighting(Math.round(coverage.litRatio * 100)),
    },
    {
      ...FEATURE_APPEARANCE.cctv,
      label: ROUTE_STRINGS.describeCctv(Math.round(coverage.cctvRatio * 100)),
    },
    ...(gapM > 0 ? [{ icon: 'dots-horizontal', tone: 'neutral', label: gapLabel } as const] : []),
  ];
}
