import type { FeatureFields } from '@domain/schemas/feature';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { MAP_STRINGS } from '@/constants/strings/map';
import { formatWeekHours } from '@/utils/format-week-hours';

interface FeatureRowProps {
  feature: FeatureFields;
  /** Replaces the hours, phone and note. */
  summary?: string;
  onPress?(): void;
}

export function FeatureRow({ feature, summary, onPress }: FeatureRowProps) {
  const { type, name, active, openingHours, phone, note, assetId } = feature;
  const { icon, tone } = FEATURE_APPEARANCE[type];
  const typeLine = [type !== 'safe_space' && EDITOR_STRINGS.typeLabels[type], assetId]
    .filter(Boolean)
    .join(' · ');
  const hours = (type === 'safe_space' || openingHours) && formatWeekHours(openingHours);
  const lines = summary ? [assetId, summary] : [typeLine, hours, phone, note];
  return (
    <ListRow
      icon={icon}
      tone={active ? tone : 'neutral'}
      title={name}
      titleAccessory={!active && <Badge label={MAP_STRINGS.inactive} tone="neutral" />}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
