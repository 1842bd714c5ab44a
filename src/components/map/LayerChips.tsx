import { ScrollView, StyleSheet } from 'react-native';

import type { FeatureFilter } from '@domain/editor/feature-search';
import { FEATURE_TYPES, type FeatureType } from '@domain/schemas/feature';

import { Chip } from '@/components/ui/Chip';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { MAP_STRINGS } from '@/constants/strings/map';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { toggleItem } from '@/utils/toggle-item';

interface LayerChipsProps {
  filter: FeatureFilter;
  /** Adds a chip for inactive features, which only editors see. */
  hasInactiveChip?: boolean;
  onChange(filter: FeatureFilter): void;
}

export function LayerChips({ filter, hasInactiveChip, onChange }: LayerChipsProps) {
  const { types, includesInactive } = filter;

  function toggleType(type: FeatureType) {
    onChange({ ...filter, types: toggleItem(types, type) });
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={MAP_STRINGS.layersLabel}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {/* It comes first because the other chips fill a phone's width and would hide it. */}
      {hasInactiveChip && (
        <Chip
          icon="eye-off-outline"
          tone="neutral"
          label={MAP_STRINGS.inactive}
          isSelected={includesInactive}
          onPress={() => onChange({ ...filter, includesInactive: !includesInactive })}
        />
      )}
      {FEATURE_TYPES.map((type) => (
        <Chip
          key={type}
          {...FEATURE_APPEARANCE[type]}
          label={MAP_STRINGS.layerNames[type]}
          isSelected={types.includes(type)}
          onPress={() => toggleType(type)}
        />
      ))}
    </ScrollView>
  );
}

// A scroll view clips its content, so it extends past the chips: to the screen's edges, and far
// enough for their shadows.
const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_MARGIN,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  chips: {
    gap: 3,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
