import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportGroup } from '@domain/reports/group-reports';

import { FeatureMap } from '@/components/map/FeatureMap';
import { MapTopBar, useMapTopBarHeight } from '@/components/map/MapTopBar';
import { formatReportedPlace, ReportGroupCard } from '@/components/reports/ReportGroupCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { NO_FEATURE_TYPES } from '@/constants/feature-appearance';
import { STREET_ZOOM } from '@/constants/map';
import { REPORT_STRINGS } from '@/constants/strings/reports';
import { SPACING } from '@/constants/theme';
import { useReportGroups } from '@/hooks/reports/use-report-groups';
import { useAppStore } from '@/hooks/use-app-context';
import type { MapHandle, MapMarker } from '@/types/map';

const strings = REPORT_STRINGS.queue;

function getPosition({ feature, reports }: ReportGroup) {
  const { lat, lon } = feature ?? reports[0];
  return { lat, lon };
}

export function EditorReportsScreen() {
  const { groups, hasFailed } = useReportGroups();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const mapRef = useRef<MapHandle>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const markers = useMemo(
    () =>
      groups?.map((group): MapMarker => ({
        ...getPosition(group),
        id: group.key,
        icon: 'report',
        accessibilityLabel: `${formatReportedPlace(group)}, ${REPORT_STRINGS.kinds[group.kind]}`,
      })),
    [groups],
  );

  return (
    <View style={styles.screen}>
      <FeatureMap
        ref={mapRef}
        featureTypes={NO_FEATURE_TYPES}
        extraMarkers={markers}
        padding={{ top: useMapTopBarHeight(), bottom: sheetHeight }}
      />
      <MapTopBar />
      <Sheet title={strings.title} maxHeightRatio={0.62} onHeightChange={setSheetHeight}>
        <Text variant="caption" color="textSecondary">
          {strings.hint}
        </Text>
        <OfflineNotice message={strings.offline} />
        {hasFailed && isOnline && <Notice tone="warning" message={strings.loadFailed} />}
        {!groups && !hasFailed && isOnline && <SkeletonList />}
        {groups?.length === 0 && (
          <ListRow {...strings.none} isPadded={false} icon="check" tone="success" />
        )}
        {groups && groups.length > 0 && (
          <Stack role="list" gap={SPACING.sm}>
            {groups.map((group) => (
              <ReportGroupCard
                key={group.key}
                group={group}
                onShow={() =>
                  mapRef.current?.moveCamera({
                    centre: getPosition(group),
                    zoom: STREET_ZOOM + 1.5,
                  })
                }
              />
            ))}
          </Stack>
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
