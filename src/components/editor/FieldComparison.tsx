import { StyleSheet, View } from 'react-native';

import type { FieldName } from '@domain/editor/feature-fields';
import { formatPosition } from '@domain/editor/feature-form';
import { calculateDistanceM } from '@domain/geometry/coordinates';
import type { FeatureFields } from '@domain/schemas/feature';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';
import { formatExceptions, formatWeekHours } from '@/utils/format-week-hours';

interface FeatureVersion {
  label: string;
  fields: FeatureFields;
}

interface FieldComparisonProps {
  fieldNames: readonly FieldName[];
  versions: readonly [FeatureVersion, FeatureVersion];
}

const strings = EDITOR_STRINGS.fields;

export function formatField(name: FieldName, fields: FeatureFields): string {
  switch (name) {
    case 'type':
      return EDITOR_STRINGS.typeLabels[fields.type];
    case 'position':
      return formatPosition(fields);
    case 'openingHours':
      return formatWeekHours(fields.openingHours);
    case 'hoursExceptions':
      return formatExceptions(fields.hoursExceptions ?? []) || strings.empty;
    case 'active':
      return fields.active ? strings.active : strings.inactive;
    default:
      return fields[name] ?? strings.empty;
  }
}

/** Shows each field in two versions of a feature, for an editor to choose between. */
export function FieldComparison({ fieldNames, versions }: FieldComparisonProps) {
  const distanceM = calculateDistanceM(versions[0].fields, versions[1].fields);
  return fieldNames.map((name) => (
    <Card key={name} variant="outlined" style={styles.card}>
      <Text variant="captionStrong">
        {name === 'position' ? strings.describePositions(distanceM) : strings.labels[name]}
      </Text>
      {versions.map(({ label, fields }) => (
        <View key={label} accessible>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text>{formatField(name, fields)}</Text>
        </View>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
