import { StyleSheet, View } from 'react-native';

import { FEATURE_TYPES, type FeatureType } from '@domain/schemas/feature';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { RADIUS, SPACING } from '@/constants/theme';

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

export function AddFeatureButtonsSkeleton() {
  return (
    <View accessible role="progressbar" aria-label={COMMON_STRINGS.loading} style={styles.row}>
      {FEATURE_TYPES.map((type) => (
        <View key={type} style={styles.skeleton}>
          <Skeleton height={92} radius={RADIUS.card} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  skeleton: { flex: 1 },
  button: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: SPACING.md },
});
