import type { FeatureFields } from '@domain/schemas/feature';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { MAP_STRINGS } from '@/constants/strings/map';
import { formatWeekHours } from '@/utils/format-week-hours';

interface FeatureRowProps {
  feature: FeatureFields;
  onPress?(): void;
}

export function FeatureRow({ feature, onPress }: FeatureRowProps) {
  const { type, name, active, openingHours, phone, note } = feature;
  const { icon, tone } = FEATURE_APPEARANCE[type];
  const summary =
    type === 'safe_space' ? formatWeekHours(openingHours) : EDITOR_STRINGS.typeLabels[type];
  return (
    <ListRow
      icon={icon}
      tone={active ? tone : 'neutral'}
      title={name}
      titleAccessory={!active && <Badge label={MAP_STRINGS.inactive} tone="neutral" />}
      subtitle={[summary, phone, note].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
