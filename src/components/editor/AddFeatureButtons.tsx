import { StyleSheet, View } from 'react-native';

import { FEATURE_TYPES, type FeatureType } from '@domain/schemas/feature';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';

export function AddFeatureButtons({ onAdd }: { onAdd(type: FeatureType): void }) {
  return (
    <View style={styles.row}>
      {FEATURE_TYPES.map((type) => (
        <Card
          key={type}
          variant="outlined"
          isPadded={false}
          aria-label={EDITOR_STRINGS.map.describeAdd(type)}
          onPress={() => onAdd(type)}
          style={styles.button}
        >
          <IconTile {...FEATURE_APPEARANCE[type]} />
          <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.1}>
            {EDITOR_STRINGS.typeLabels[type]}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: SPACING.md },
});
