import { StyleSheet, View } from 'react-native';

import { formatCount } from '@domain/import/import-messages';
import type { ImportPlan } from '@domain/import/plan-import';
import type { FeatureChange } from '@domain/import/plan-row';
import { countChanges } from '@domain/import/run-import';
import type { FeatureImport } from '@domain/schemas/editor';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { SPACING } from '@/constants/theme';

interface ImportTotalsProps {
  plan: ImportPlan;
  /** The plan's changes, with those that the editor has chosen. */
  changes: readonly FeatureChange[];
  previousImport: FeatureImport | null;
}

const strings = IMPORT_STRINGS.preview;

export function ImportTotals({ plan, changes, previousImport }: ImportTotalsProps) {
  const { added, changed, removed } = countChanges(changes);
  const { unchangedCount, rejectedRows } = plan;
  const totals = [
    { label: strings.kinds.added, count: added, color: 'success' },
    { label: strings.kinds.changed, count: changed, color: 'info' },
    { label: strings.kinds.removed, count: removed, color: 'danger' },
  ] as const;
  const remarks = [
    unchangedCount > 0 && strings.describeUnchanged(unchangedCount, previousImport?.fileName),
    rejectedRows.length > 0 && strings.describeRejected(rejectedRows.length),
  ].filter(Boolean);

  return (
    <>
      <View style={styles.totals}>
        {totals.map(({ label, count, color }) => (
          <Card key={label} style={styles.total}>
            <View accessible>
              <Text variant="title" isTabular color={count > 0 ? color : 'textSecondary'}>
                {formatCount(count)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
            </View>
          </Card>
        ))}
      </View>
      {remarks.length > 0 && (
        <Text color="textSecondary" align="center">
          {remarks.join('\n')}
        </Text>
      )}
      {previousImport && removed > unchangedCount + changed && (
        <Notice
          tone="warning"
          title={strings.describeMostlyGone(previousImport.fileName)}
          message={strings.mostlyGoneMessage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  total: { flexGrow: 1, minWidth: '30%' },
});
