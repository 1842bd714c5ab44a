import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createBlankFeature } from '@domain/editor/feature-form';
import { FULL_FILTER } from '@domain/editor/feature-search';
import type { FeatureType } from '@domain/schemas/feature';

import { EditorHomeSheet } from '@/components/editor/EditorHomeSheet';
import { EditorTopBar } from '@/components/editor/EditorTopBar';
import { FeatureMap } from '@/components/map/FeatureMap';
import { LayerChips } from '@/components/map/LayerChips';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { useServices } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

const strings = EDITOR_STRINGS.map;

export function EditorScreen({ navigation }: StackScreenProps<'Editor'>) {
  const mapCentreRef = useRef(useServices().town.config.centre);
  const [filter, setFilter] = useState(FULL_FILTER);
  const [topHeight, setTopHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  function addFeature(type: FeatureType) {
    const fields = createBlankFeature(type, mapCentreRef.current);
    navigation.navigate('EditorFeature', { featureId: null, fields });
  }

  return (
    <View style={styles.screen}>
      <FeatureMap
        accessibilityLabel={strings.label}
        padding={{ top: topHeight, bottom: sheetHeight }}
        showsUserPosition
        featureTypes={filter.types}
        showsInactive={filter.includesInactive}
        onViewportChange={({ centre }) => {
          mapCentreRef.current = centre;
        }}
        onClosurePress={(closure) => navigation.navigate('EditorClosure', { closure })}
        onFeaturePress={({ id, ...fields }) =>
          navigation.navigate('EditorFeature', { featureId: id, fields })
        }
      />
      <EditorTopBar
        onSearchPress={() => navigation.navigate('EditorSearch')}
        onHeightChange={setTopHeight}
      >
        <LayerChips hasInactiveChip filter={filter} onChange={setFilter} />
      </EditorTopBar>
      <EditorHomeSheet onAdd={addFeature} onHeightChange={setSheetHeight} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
