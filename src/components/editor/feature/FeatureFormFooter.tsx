import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { canHaveHours } from '@domain/editor/feature-fields';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Stack } from '@/components/ui/Stack';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';
import type { FeatureForm } from '@/hooks/editor/use-feature-form';
import { useAppStore } from '@/hooks/use-app-context';
import { formatWeekHours } from '@/utils/format-week-hours';

import { ConflictDialog } from '../ConflictDialog';
import { FieldComparison } from '../FieldComparison';

interface FeatureFormFooterProps {
  form: FeatureForm;
  onFinished(): void;
}

const strings = EDITOR_STRINGS.feature;

export function FeatureFormFooter({ form, onFinished }: FeatureFormFooterProps) {
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isConfirmingHoursRemoval, setIsConfirmingHoursRemoval] = useState(false);
  const { saving, deleting, positionError, conflict } = form;
  const { type, openingHours } = form.values;
  const isRemovingHours = openingHours !== null && !canHaveHours(type);

  const saveFeature = form.handleSubmit(async (fields) => {
    const requiresConfirmation = isRemovingHours && !isConfirmingHoursRemoval;
    setIsConfirmingHoursRemoval(requiresConfirmation);
    if (!requiresConfirmation) await form.save(fields, onFinished);
  });

  async function deleteFeature() {
    if (await deleting.run()) onFinished();
  }

  return (
    <>
      <OfflineNotice message={EDITOR_STRINGS.offline} />
      {positionError && <Notice tone="danger" title={strings.tooFar} message={positionError} />}
      {saving.errorMessage && (
        <Notice
          tone="danger"
          title={EDITOR_STRINGS.notSaved}
          message={form.isDeletedByOther ? strings.deletedByOther : saving.errorMessage}
        />
      )}
      <Stack direction="row" gap={SPACING.sm}>
        {!form.isNew && (
          <IconButton
            variant="danger"
            icon="delete"
            label={strings.deleteLabel}
            isDisabled={!isOnline || saving.isPending}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
        <Button
          label={form.isNew ? strings.add : strings.save}
          isLoading={saving.isPending}
          isDisabled={!isOnline || positionError !== null}
          onPress={saveFeature}
          style={styles.saveButton}
        />
      </Stack>
      {conflict && (
        <ConflictDialog
          editorId={conflict.current.updatedBy}
          describeMessage={EDITOR_STRINGS.conflict.describeFeature}
          onKeepTheirs={() => form.resolveConflict('theirs', onFinished)}
          onSaveMine={() => form.resolveConflict('mine', onFinished)}
          onClose={form.dismissConflict}
        >
          <FieldComparison
            fieldNames={conflict.fieldNames}
            versions={[
              { label: EDITOR_STRINGS.conflict.theirs, fields: conflict.current },
              { label: EDITOR_STRINGS.conflict.yours, fields: conflict.edited },
            ]}
          />
        </ConflictDialog>
      )}
      <ConfirmDialog
        isVisible={isConfirmingHoursRemoval}
        isDestructive
        title={strings.hoursRemovalTitle}
        message={strings.describeHoursRemoval(type, formatWeekHours(openingHours))}
        confirmLabel={strings.hoursRemovalConfirm}
        onConfirm={saveFeature}
        onCancel={() => setIsConfirmingHoursRemoval(false)}
      />
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        isDestructive
        title={strings.describeDeleteTitle(form.savedName)}
        message={strings.deleteMessage}
        confirmLabel={strings.delete}
        isPending={deleting.isPending}
        errorMessage={deleting.errorMessage}
        onConfirm={deleteFeature}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ saveButton: { flex: 1 } });
