import { StyleSheet, View } from 'react-native';

import { formatCount } from '@domain/import/import-messages';
import type { ImportPlan } from '@domain/import/plan-import';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { SPACING } from '@/constants/theme';

import { FeatureRow } from '../FeatureRow';
import { AdditionsMap } from './AdditionsMap';
import { PagedRows } from './PagedRows';

const strings = IMPORT_STRINGS.preview;

export function ImportPlanSummary({ plan }: { plan: ImportPlan }) {
  const { additions, skippedCount, rejectedRows } = plan;
  const totals = [
    { label: strings.toAdd, count: additions.length, color: 'success' },
    { label: strings.skipped, count: skippedCount, color: 'text' },
    { label: strings.rejected, count: rejectedRows.length, color: 'danger' },
  ] as const;

  return (
    <>
      <Card>
        <View style={styles.totals}>
          {totals.map(({ label, count, color }) => (
            <View key={label} accessible style={styles.total}>
              <Text variant="title" isTabular color={count > 0 ? color : 'textSecondary'}>
                {formatCount(count)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
            </View>
          ))}
        </View>
        {skippedCount > 0 && (
          <Text variant="caption" color="textSecondary" align="center">
            {strings.skippedHint}
          </Text>
        )}
      </Card>
      {additions.length > 0 && <AdditionsMap additions={additions} />}
      <PagedRows
        title={strings.rejectedTitle}
        items={rejectedRows}
        renderItem={({ label, reason }) => (
          <ListRow key={label} icon="alert-circle" tone="danger" title={label} subtitle={reason} />
        )}
      />
      <PagedRows
        title={strings.additionsTitle}
        items={additions}
        renderItem={(feature) => <FeatureRow key={feature.id} feature={feature} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  total: { flexGrow: 1, alignItems: 'center' },
});
