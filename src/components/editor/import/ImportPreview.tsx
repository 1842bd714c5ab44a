import { useState } from 'react';

import {
  type ConflictChoices,
  getChoice,
  type ImportPlan,
  listChosenChanges,
} from '@domain/import/plan-import';
import { countChanges, runImport } from '@domain/import/run-import';
import type { FeatureImportRecord } from '@domain/schemas/editor';
import type { Polygon } from '@domain/schemas/feature';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { useImportTask } from '@/hooks/editor/use-import-task';
import { useAppStore, useServices } from '@/hooks/use-app-context';

import { ImportChangeLists } from './ImportChangeLists';
import { ImportConflicts } from './ImportConflicts';
import { ImportProgressCard } from './ImportProgressCard';
import { ImportSettings, ImportTypeQuestion } from './ImportSettings';
import { ImportTotals } from './ImportTotals';
import { RowFilterFields } from './RowFilterFields';
import { type ChosenFile, useImportPreview } from './use-import-preview';

interface ImportPreviewProps {
  file: ChosenFile;
  boundary: Polygon;
  onImported(record: FeatureImportRecord): void;
  onCancel(): void;
}

const strings = IMPORT_STRINGS.preview;

function getApplyLabel(plan: ImportPlan, choices: ConflictChoices) {
  const undecided = plan.conflicts.filter((conflict) => getChoice(conflict, choices) === null);
  if (undecided.length > 0)
    return { label: strings.describeUndecided(undecided.length), isReady: false };
  const { added, changed, removed, linked } = countChanges(listChosenChanges(plan, choices));
  const changeCount = added + changed + removed;
  if (changeCount === 0) {
    return { label: linked > 0 ? strings.link : strings.nothingToChange, isReady: linked > 0 };
  }
  const label =
    changeCount === added
      ? strings.describeAdd(added, plan.record.type)
      : strings.describeApply(changeCount);
  return { label, isReady: true };
}

export function ImportPreview({ file, boundary, onImported, onCancel }: ImportPreviewProps) {
  const { editor } = useServices();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const preview = useImportPreview(file, boundary);
  const { plan, type, previousImport, historyData, isTypeRequired, planErrorMessage } = preview;
  const [choices, setChoices] = useState<ConflictChoices>({});
  const changes = plan ? listChosenChanges(plan, choices) : [];

  const importing = useImportTask(async ({ record }: ImportPlan, onProgress) => {
    onImported(await runImport(editor, record, changes, onProgress));
  });

  async function applyPlan(currentPlan: ImportPlan) {
    if (await importing.run(currentPlan)) return;
    // Some batches may have been written, or an editor may have changed what a choice was about.
    setChoices({});
    historyData.reload();
  }

  if (importing.isPending) {
    return (
      <Screen title={IMPORT_STRINGS.title} subtitle={file.fileName}>
        <ImportProgressCard
          title={IMPORT_STRINGS.progress.importing}
          progress={importing.progress}
        />
      </Screen>
    );
  }

  const action = plan && getApplyLabel(plan, choices);
  return (
    <Screen
      title={
        isTypeRequired ? IMPORT_STRINGS.title : strings.describeTitle(type, previousImport !== null)
      }
      subtitle={file.fileName}
      navigationAction="back"
      onNavigateBack={onCancel}
      footer={
        action && (
          <Button
            label={action.label}
            isLoading={!preview.isPlanCurrent}
            isDisabled={!isOnline || !action.isReady || !preview.isPlanCurrent}
            onPress={() => applyPlan(plan)}
          />
        )
      }
    >
      <OfflineNotice message={EDITOR_STRINGS.offline} />
      {importing.errorMessage && (
        <Notice
          tone="danger"
          title={strings.interruptedTitle}
          message={strings.interruptedMessage}
        />
      )}
      {isTypeRequired ? (
        <ImportTypeQuestion rowCount={file.table.rows.length} onChoose={preview.setType} />
      ) : (
        <>
          {historyData.errorMessage && (
            <ErrorState message={historyData.errorMessage} onRetry={historyData.reload} />
          )}
          {planErrorMessage && (
            <Notice tone="danger" title={strings.planFailedTitle} message={planErrorMessage} />
          )}
          {!plan && !historyData.errorMessage && !planErrorMessage && <SkeletonList rowCount={2} />}
          {plan && <ImportTotals plan={plan} changes={changes} previousImport={previousImport} />}
          {plan && (
            <ImportConflicts
              conflicts={plan.conflicts}
              choices={choices}
              onChoose={(newChoices) => setChoices({ ...choices, ...newChoices })}
            />
          )}
          <RowFilterFields
            table={file.table}
            filter={preview.filter}
            onChange={preview.setFilter}
          />
          <ImportSettings preview={preview} />
          {plan && <ImportChangeLists plan={plan} />}
        </>
      )}
    </Screen>
  );
}
