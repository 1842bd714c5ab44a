import { FEATURE_TYPES, type FeatureType } from '@domain/schemas/feature';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { editorStrings } from '@/constants/strings/editor';

interface FeatureTypeControlProps {
  value: FeatureType;
  onChange(type: FeatureType): void;
}

const OPTIONS = FEATURE_TYPES.map((value) => ({ value, label: editorStrings.typeLabels[value] }));

export function FeatureTypeControl(props: FeatureTypeControlProps) {
  return <SegmentedControl label={editorStrings.feature.type} options={OPTIONS} {...props} />;
}
