import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { exportGapsAsCsv } from '@domain/file-export/write-evidence';
import type { LightingGap } from '@domain/schemas/partnership';

import { MapTopBar, useMapTopBarHeight } from '@/components/map/MapTopBar';
import { GapRow } from '@/components/partnership/GapRow';
import { GapsMap } from '@/components/partnership/GapsMap';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ServerDataPlaceholder } from '@/components/ui/ServerDataPlaceholder';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { useExport } from '@/hooks/partnership/use-export';
import { useServerData } from '@/hooks/ui/use-server-data';
import { useServices } from '@/hooks/use-app-context';

const strings = PARTNERSHIP_STRINGS.gaps;
const NO_GAPS: readonly LightingGap[] = [];
const LIST_SHEET_HEIGHT_RATIO = 0.56;
/** With no gaps to show, the message and its button take priority over the map. */
const MESSAGE_SHEET_HEIGHT_RATIO = 0.85;

export function LightingGapsScreen() {
  const { functions } = useServices();
  const request = useServerData(() => functions.call('listLightingGaps', {}));
  const { value } = request;
  const gaps = value?.gaps ?? NO_GAPS;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const padding = { top: useMapTopBarHeight(), bottom: sheetHeight };
  const exportGaps = useExport('lighting-gaps', 'csv', () => exportGapsAsCsv(gaps));
  const hasGaps = gaps.length > 0;

  return (
    <View style={styles.screen}>
      <GapsMap
        gaps={gaps}
        selectedIndex={selectedIndex}
        padding={padding}
        onSelect={setSelectedIndex}
      />
      <MapTopBar />
      <Sheet
        title={strings.title}
        maxHeightRatio={hasGaps ? LIST_SHEET_HEIGHT_RATIO : MESSAGE_SHEET_HEIGHT_RATIO}
        onHeightChange={setSheetHeight}
        footer={
          hasGaps && (
            <Button
              variant="secondary"
              icon="download"
              label={strings.export}
              isLoading={exportGaps.isPending}
              onPress={exportGaps.run}
            />
          )
        }
      >
        <Text variant="caption" color="textSecondary">
          {strings.subtitle}
        </Text>
        <ServerDataPlaceholder request={request} rowCount={3} />
        {value?.walkCount === 0 && (
          <EmptyState isCompact icon="vector-polygon" {...strings.noWalks} />
        )}
        {value && value.walkCount > 0 && !hasGaps && (
          <EmptyState isCompact icon="lightbulb-on" tone="success" {...strings.noGaps} />
        )}
        {value && hasGaps && (
          <>
            <ListGroup variant="outlined">
              {gaps.map((gap, index) => (
                <GapRow
                  key={gap.polyline}
                  gap={gap}
                  rank={index + 1}
                  isSelected={index === selectedIndex}
                  onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
                />
              ))}
            </ListGroup>
            <Text variant="caption" color="textSecondary">
              {strings.describeMethod(value.walkCount)}
            </Text>
          </>
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
