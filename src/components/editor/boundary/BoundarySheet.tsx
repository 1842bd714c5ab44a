import { listCorners } from '@domain/editor/boundary';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import type { BoundaryDraft } from '@/hooks/editor/use-boundary-draft';
import { useServerData } from '@/hooks/ui/use-server-data';
import { useAppStore, useServices } from '@/hooks/use-app-context';

import { ConflictDialog } from '../ConflictDialog';
import { MAX_VERTEX_MARKER_COUNT } from './BoundaryMap';
import { useBoundarySaving } from './use-boundary-saving';

interface BoundarySheetProps {
  draft: BoundaryDraft;
  onSaved(): void;
  onHeightChange(height: number): void;
}

const strings = EDITOR_STRINGS.boundary;

export function BoundarySheet({ draft, onSaved, onHeightChange }: BoundarySheetProps) {
  const { editor, town } = useServices();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const { vertices, isDrawing, errorCode, selectedIndex } = draft;

  const previousPolygon = useServerData(() => editor.readBoundary()).value?.previousPolygon;
  const saving = useBoundarySaving(draft, onSaved);
  const { impact, conflict } = saving;

  function getSecondAction() {
    if (selectedIndex !== null) {
      return {
        label: strings.describeRemoveVertex(selectedIndex + 1),
        onPress: draft.removeSelectedVertex,
      };
    }
    if (vertices.length > 0)
      return { label: strings.restart, onPress: () => draft.replaceVertices([]) };
    return {
      label: strings.coverStreets,
      onPress: () => draft.replaceVertices(listCorners(town.config.bounds)),
    };
  }

  // Too few vertices is the normal start of a drawing, so it is not reported as an error then.
  const shouldShowError = errorCode !== null && !(isDrawing && errorCode === 'too_few_vertices');

  return (
    <Sheet
      title={isDrawing ? strings.drawTitle : strings.editTitle}
      titleAccessory={
        <Text variant="caption" color="textSecondary" isTabular>
          {strings.describeVertexCount(vertices.length)}
        </Text>
      }
      footer={
        <Button
          label={strings.save}
          isLoading={saving.isPending}
          isDisabled={!isOnline || !draft.isDirty || errorCode !== null}
          onPress={saving.save}
        />
      }
      onHeightChange={onHeightChange}
    >
      {shouldShowError ? (
        <Notice tone="danger" message={strings.errors[errorCode]} />
      ) : (
        <Text color="textSecondary">
          {isDrawing ? strings.drawHint : strings.editHint}
          {vertices.length > MAX_VERTEX_MARKER_COUNT && ` ${strings.zoomHint}`}
        </Text>
      )}
      <OfflineNotice message={EDITOR_STRINGS.offline} />
      {saving.errorMessage && (
        <Notice tone="danger" title={EDITOR_STRINGS.notSaved} message={saving.errorMessage} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          icon="undo"
          label={strings.undo}
          isDisabled={!draft.isDirty}
          onPress={draft.undo}
        />
        <Button variant="secondary" size="compact" {...getSecondAction()} />
      </ButtonRow>
      {previousPolygon && (
        <Button
          variant="text"
          size="compact"
          icon="history"
          label={strings.restore}
          onPress={() => draft.restoreBoundary(previousPolygon)}
        />
      )}
      {impact && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={strings.impactTitle}
          message={strings.describeImpact(impact)}
          confirmLabel={strings.saveAnyway}
          cancelLabel={strings.keepEditing}
          onConfirm={() => saving.replaceBoundary(draft.base)}
          onCancel={saving.dismissQuestion}
        />
      )}
      {conflict && (
        <ConflictDialog
          editorId={conflict.updatedBy}
          describeMessage={EDITOR_STRINGS.conflict.describeBoundary}
          onKeepTheirs={() => {
            draft.restartFrom(conflict.polygon);
            saving.dismissQuestion();
          }}
          onSaveMine={() => saving.replaceBoundary(conflict.polygon)}
          onClose={saving.dismissQuestion}
        />
      )}
    </Sheet>
  );
}
