import { ScrollView, StyleSheet } from 'react-native';

import type { FeatureFilter } from '@domain/editor/feature-search';
import { FEATURE_TYPES, type FeatureType } from '@domain/schemas/feature';

import { Chip } from '@/components/ui/Chip';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

interface FeatureFilterChipsProps {
  filter: FeatureFilter;
  onChange(filter: FeatureFilter): void;
}

export function FeatureFilterChips({ filter, onChange }: FeatureFilterChipsProps) {
  const { types, includesInactive } = filter;

  function toggleType(type: FeatureType) {
    const nextTypes = types.includes(type)
      ? types.filter((other) => other !== type)
      : [...types, type];
    onChange({ ...filter, types: nextTypes });
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {FEATURE_TYPES.map((type) => (
        <Chip
          key={type}
          {...FEATURE_APPEARANCE[type]}
          label={EDITOR_STRINGS.typeLabels[type]}
          isSelected={types.includes(type)}
          onPress={() => toggleType(type)}
        />
      ))}
      <Chip
        icon="eye-off-outline"
        tone="neutral"
        label={EDITOR_STRINGS.map.inactive}
        isSelected={includesInactive}
        onPress={() => onChange({ ...filter, includesInactive: !includesInactive })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for the chips' shadows, which a ScrollView would clip.
  scrollView: { flexGrow: 0, flexShrink: 0, marginBottom: -SPACING.lg },
  chips: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
});
