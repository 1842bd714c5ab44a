import type { ImportTable } from '@domain/import/import-table';
import { runImport } from '@domain/import/run-import';
import type { FeatureImportRecord } from '@domain/schemas/editor';
import type { MapFeature, Polygon } from '@domain/schemas/feature';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { useImportTask } from '@/hooks/editor/use-import-task';
import { useAppStore, useServices } from '@/hooks/use-app-context';

import { FeatureTypeControl } from '../FeatureTypeControl';
import { ImportPlanSummary } from './ImportPlanSummary';
import { ImportProgressCard } from './ImportProgressCard';
import { RowFilterFields } from './RowFilterFields';
import { useImportPreview } from './use-import-preview';

export interface ImportSource {
  fileName: string;
  table: ImportTable;
}

interface ImportPreviewProps {
  source: ImportSource;
  boundary: Polygon;
  onImported(record: FeatureImportRecord): void;
  onCancel(): void;
}

const strings = IMPORT_STRINGS.preview;

export function ImportPreview({ source, boundary, onImported, onCancel }: ImportPreviewProps) {
  const { device, editor } = useServices();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const { fileName, table } = source;
  const preview = useImportPreview(table, boundary);
  const { plan, type, documents, limitMessage } = preview;
  const additions = plan?.additions ?? [];

  const importing = useImportTask(async (features: MapFeature[], onProgress) => {
    const identity = { id: device.createId(), fileName, type };
    onImported(await runImport(editor, identity, features, onProgress));
  });

  async function startImport() {
    // Some batches may have been written, so the next attempt needs a new plan.
    if (!(await importing.run(additions))) documents.reload();
  }

  if (importing.isPending) {
    return (
      <Screen title={IMPORT_STRINGS.title} subtitle={fileName}>
        <ImportProgressCard
          title={IMPORT_STRINGS.progress.importing}
          progress={importing.progress}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={strings.title}
      subtitle={fileName}
      navigationAction="back"
      onNavigateBack={onCancel}
      footer={
        plan && (
          <Button
            label={
              additions.length > 0
                ? strings.describeAdd(additions.length, type)
                : strings.nothingToAdd
            }
            isDisabled={!isOnline || additions.length === 0}
            onPress={startImport}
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
      <Stack gap={6}>
        <Text variant="strong">{strings.typeLabel}</Text>
        <FeatureTypeControl value={type} onChange={preview.setType} />
      </Stack>
      <RowFilterFields table={table} filter={preview.filter} onChange={preview.setFilter} />
      {documents.errorMessage && (
        <ErrorState message={documents.errorMessage} onRetry={documents.reload} />
      )}
      {!documents.value && !documents.errorMessage && <SkeletonList />}
      {limitMessage && <Notice tone="danger" title={strings.limitTitle} message={limitMessage} />}
      {plan && <ImportPlanSummary plan={plan} />}
    </Screen>
  );
}
