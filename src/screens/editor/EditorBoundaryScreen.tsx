import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoundaryMap } from '@/components/editor/boundary/BoundaryMap';
import { BoundarySheet } from '@/components/editor/boundary/BoundarySheet';
import { EditorTopBar } from '@/components/editor/EditorTopBar';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { useBoundaryDraft } from '@/hooks/editor/use-boundary-draft';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useAppStore } from '@/hooks/use-app-context';

export function EditorBoundaryScreen() {
  const draft = useBoundaryDraft(useAppStore('features', (state) => state.boundary));
  const guard = useDiscardGuard(draft.isDirty);
  const [topHeight, setTopHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <BoundaryMap draft={draft} padding={{ top: topHeight, bottom: sheetHeight }} />
      <EditorTopBar onHeightChange={setTopHeight} />
      <BoundarySheet
        draft={draft}
        onSaved={guard.leave}
        onHeightChange={(height) => {
          // The map is fitted between the panels, and must stay still once editing has begun.
          if (!draft.isDirty) setSheetHeight(height);
        }}
      />
      <DiscardDialog guard={guard} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
