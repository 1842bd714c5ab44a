import { FEATURE_TYPES, type FeatureType } from '@domain/schemas/feature';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EDITOR_STRINGS } from '@/constants/strings/editor';

interface FeatureTypeControlProps {
  value: FeatureType;
  onChange(type: FeatureType): void;
}

const OPTIONS = FEATURE_TYPES.map((value) => ({ value, label: EDITOR_STRINGS.typeLabels[value] }));

export function FeatureTypeControl(props: FeatureTypeControlProps) {
  return <SegmentedControl label={EDITOR_STRINGS.feature.type} options={OPTIONS} {...props} />;
}
