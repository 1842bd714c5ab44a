import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@domain/geometry/coordinates';
import type { StreetClosure } from '@domain/schemas/street-closure';

import { EditorTopBar } from '@/components/editor/EditorTopBar';
import { FeatureMap } from '@/components/map/FeatureMap';
import { StreetClosureRow } from '@/components/map/StreetClosureRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Sheet } from '@/components/ui/Sheet';
import { NO_FEATURE_TYPES } from '@/constants/feature-appearance';
import { CLOSURE_STRINGS } from '@/constants/strings/closures';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { useCurrentClosures } from '@/hooks/map/use-current-closures';
import type { StackScreenProps } from '@/types/navigation';

const strings = CLOSURE_STRINGS.editor;

export function EditorClosuresScreen({ navigation }: StackScreenProps<'EditorClosures'>) {
  const mapCentreRef = useRef<Coordinates>(undefined);
  const [topHeight, setTopHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const closures = [...useCurrentClosures()].sort(
    (first, second) => first.expiresAt - second.expiresAt,
  );
  const editClosure = (closure: StreetClosure) => navigation.navigate('EditorClosure', { closure });

  return (
    <View style={styles.screen}>
      <FeatureMap
        featureTypes={NO_FEATURE_TYPES}
        padding={{ top: topHeight, bottom: sheetHeight }}
        onClosurePress={editClosure}
        onViewportChange={({ centre }) => {
          mapCentreRef.current = centre;
        }}
      />
      <EditorTopBar onHeightChange={setTopHeight} />
      <Sheet
        title={strings.listTitle}
        maxHeightRatio={0.55}
        onHeightChange={setSheetHeight}
        footer={
          <Button
            icon="minus-circle"
            label={strings.add}
            onPress={() => navigation.navigate('EditorClosure', { centre: mapCentreRef.current })}
          />
        }
      >
        <OfflineNotice message={EDITOR_STRINGS.offline} />
        {closures.length === 0 ? (
          <ListRow
            isPadded={false}
            icon="road-variant"
            tone="success"
            title={strings.none.title}
            subtitle={strings.none.message}
          />
        ) : (
          <ListGroup variant="outlined">
            {closures.map((closure) => (
              <StreetClosureRow
                key={closure.id}
                closure={closure}
                title={`${CLOSURE_STRINGS.describeStretch(closure)} · ${closure.reason}`}
                onPress={() => editClosure(closure)}
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
