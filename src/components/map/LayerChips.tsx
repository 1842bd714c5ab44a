import { ScrollView, StyleSheet } from 'react-native';

import { FEATURE_TYPES, type FeatureType } from '@domain/schemas/feature';

import { Chip } from '@/components/ui/Chip';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { MAP_STRINGS } from '@/constants/strings/map';
import { SPACING } from '@/constants/theme';

interface LayerChipsProps {
  visibleTypes: readonly FeatureType[];
  onChange(visibleTypes: FeatureType[]): void;
}

export function LayerChips({ visibleTypes, onChange }: LayerChipsProps) {
  function toggleType(type: FeatureType) {
    const otherTypes = visibleTypes.filter((visibleType) => visibleType !== type);
    onChange(visibleTypes.includes(type) ? otherTypes : [...otherTypes, type]);
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={MAP_STRINGS.layersLabel}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {FEATURE_TYPES.map((type) => (
        <Chip
          key={type}
          {...FEATURE_APPEARANCE[type]}
          label={MAP_STRINGS.layerNames[type]}
          isSelected={visibleTypes.includes(type)}
          onPress={() => toggleType(type)}
        />
      ))}
    </ScrollView>
  );
}

// A scroll view clips its content, so it extends past the chips to make room for their shadows.
const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, margin: -SPACING.md },
  chips: { gap: 3, padding: SPACING.md },
});
