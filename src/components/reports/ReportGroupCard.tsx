import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { pickFields } from '@domain/editor/feature-fields';
import { createBlankFeature } from '@domain/editor/feature-form';
import type { ReportGroup } from '@domain/reports/group-reports';
import type { MapFeature } from '@domain/schemas/feature';
import { MINUTE_MS } from '@domain/time';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { REPORT_APPEARANCE } from '@/constants/report-appearance';
import { REPORT_STRINGS } from '@/constants/strings/reports';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/ui/use-action';
import { useNow } from '@/hooks/ui/use-now';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { formatAge } from '@/utils/format-time';

const strings = REPORT_STRINGS.queue;

export function formatReportedPlace({ feature, streetName }: ReportGroup): string {
  if (feature?.type === 'safe_space') return feature.name;
  return [streetName ?? feature?.name ?? strings.unnamedPlace, feature?.assetId]
    .filter(Boolean)
    .join(', ');
}

export function ReportGroupCard({ group, onShow }: { group: ReportGroup; onShow(): void }) {
  const { kind, feature, reports } = group;
  const { lat, lon, reportedAt } = reports[0];
  const reportIds = reports.map(({ id }) => id);
  const { navigate } = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const age = formatAge(useNow(MINUTE_MS) - reportedAt);

  const closing = useAction(() => services.reports.closeReports(reportIds));
  const deactivation = useAction(async (light: MapFeature) => {
    await services.editor.updateFeature(light.id, {
      base: light,
      edited: { ...light, active: false },
    });
    showToast(strings.deactivated, 'success');
    await services.reports.closeReports(reportIds);
  });

  function getAction() {
    switch (kind) {
      case 'light_out':
        return (
          feature?.active && { label: strings.deactivate, onPress: () => deactivation.run(feature) }
        );
      case 'safe_space_shut':
        return (
          feature && {
            label: strings.editHours,
            onPress: () =>
              navigate('EditorFeature', { featureId: feature.id, fields: pickFields(feature) }),
          }
        );
      case 'way_blocked':
        return {
          label: strings.closeStreet,
          onPress: () => navigate('EditorClosure', { centre: { lat, lon }, reportIds }),
        };
      case 'feels_unsafe':
        return {
          label: strings.addGuardian,
          onPress: () =>
            navigate('EditorFeature', {
              featureId: null,
              fields: createBlankFeature('guardian', { lat, lon }),
            }),
        };
    }
  }
  const action = getAction();
  const title = formatReportedPlace(group);
  const subtitle = strings.describeGroup(kind, reports.length, age);

  return (
    <Card role="listitem" variant="outlined" style={styles.card}>
      <ListRow
        {...REPORT_APPEARANCE[kind]}
        isPadded={false}
        hasChevron={false}
        title={title}
        subtitle={subtitle}
        aria-label={strings.describeShow(`${title}, ${subtitle}`)}
        onPress={onShow}
      />
      {reports.map(
        ({ id, note }) => note !== '' && <Text key={id}>{strings.describeNote(note)}</Text>,
      )}
      <ButtonRow>
        {action && (
          <Button
            {...action}
            size="compact"
            isLoading={deactivation.isPending}
            isDisabled={!isOnline}
          />
        )}
        <Button
          variant="secondary"
          size="compact"
          label={strings.done}
          isLoading={closing.isPending}
          isDisabled={!isOnline}
          onPress={() => closing.run()}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
