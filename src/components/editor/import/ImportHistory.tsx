import { useState } from 'react';

import { undoImport } from '@domain/import/run-import';
import type { FeatureImport } from '@domain/schemas/editor';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { useImportTask } from '@/hooks/editor/use-import-task';
import { useServerData } from '@/hooks/editor/use-server-data';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-app-context';

import { ImportProgressCard } from './ImportProgressCard';
import { PagedRows } from './PagedRows';
import { PastImportRow } from './PastImportRow';

const strings = IMPORT_STRINGS.history;

export function ImportHistory({ onUndone }: { onUndone(): void }) {
  const { editor } = useServices();
  const showToast = useToast();
  const imports = useServerData(() => editor.listImports());
  const [importToUndo, setImportToUndo] = useState<FeatureImport | null>(null);

  const undoing = useImportTask(async (record: FeatureImport, onProgress) => {
    setImportToUndo(null);
    await undoImport(editor, record, onProgress).finally(imports.reload);
    showToast(strings.undone, 'success');
    onUndone();
  });

  if (undoing.isPending) {
    return (
      <ImportProgressCard title={IMPORT_STRINGS.progress.undoing} progress={undoing.progress} />
    );
  }
  if (imports.errorMessage)
    return <ErrorState message={imports.errorMessage} onRetry={imports.reload} />;
  if (!imports.value) return <SkeletonList rowCount={2} />;

  return (
    <>
      {undoing.errorMessage && (
        <Notice
          tone="danger"
          title={strings.undoStoppedTitle}
          message={strings.undoStoppedMessage}
        />
      )}
      {imports.value.some(({ state }) => state === 'importing') && (
        <Notice tone="warning" message={strings.resumeHint} />
      )}
      <PagedRows
        title={strings.title}
        items={imports.value}
        renderItem={(record) => (
          <PastImportRow key={record.id} record={record} onUndo={() => setImportToUndo(record)} />
        )}
      />
      {importToUndo && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={strings.undoTitle}
          message={strings.describeUndoMessage(importToUndo)}
          confirmLabel={strings.undoConfirm}
          onConfirm={() => undoing.run(importToUndo)}
          onCancel={() => setImportToUndo(null)}
        />
      )}
    </>
  );
}
