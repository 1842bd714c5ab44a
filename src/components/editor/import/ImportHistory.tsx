import { useState } from 'react';

import { listCurrentImports } from '@domain/import/import-history';
import { planUndo, type UndoPlan } from '@domain/import/plan-undo';
import { undoImport } from '@domain/import/run-import';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { ServerDataPlaceholder } from '@/components/ui/ServerDataPlaceholder';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { useEditorNames } from '@/hooks/editor/use-editor-names';
import { useImportTask } from '@/hooks/editor/use-import-task';
import { useAction } from '@/hooks/ui/use-action';
import { useServerData } from '@/hooks/ui/use-server-data';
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
  const getEditorName = useEditorNames();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [undoPlan, setUndoPlan] = useState<UndoPlan | null>(null);

  const preparing = useAction(async (importId: string) => {
    setSelectedId(importId);
    const history = await editor.readImportHistory();
    const record = listCurrentImports(history.imports).find(({ id }) => id === importId);
    if (record) return setUndoPlan(planUndo(record, await editor.readUndoLog(importId), history));
    showToast(strings.alreadyChanged, 'info');
    imports.reload();
  });
  const undoing = useImportTask(async (plan: UndoPlan, onProgress) => {
    setUndoPlan(null);
    await undoImport(editor, plan, onProgress).finally(imports.reload);
    showToast(strings.undone, 'success');
    onUndone();
  });

  if (undoing.isPending) {
    return (
      <ImportProgressCard title={IMPORT_STRINGS.progress.undoing} progress={undoing.progress} />
    );
  }
  if (!imports.value) return <ServerDataPlaceholder request={imports} rowCount={2} />;
  const currentImports = listCurrentImports(imports.value);

  return (
    <>
      {undoing.errorMessage && (
        <Notice
          tone="danger"
          title={strings.undoStoppedTitle}
          message={strings.undoStoppedMessage}
        />
      )}
      {currentImports.some(({ state }) => state === 'importing') && (
        <Notice tone="warning" message={strings.resumeHint} />
      )}
      <PagedRows
        title={strings.title}
        items={imports.value}
        renderItem={(record) => (
          <PastImportRow
            key={record.id}
            record={record}
            editorName={getEditorName(record.updatedBy)}
            isCurrent={currentImports.includes(record)}
            isPreparingUndo={preparing.isPending && record.id === selectedId}
            onUndo={() => preparing.run(record.id)}
          />
        )}
      />
      {undoPlan && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={strings.undoTitle}
          message={strings.describeUndo(undoPlan)}
          confirmLabel={strings.undoConfirm}
          onConfirm={() => undoing.run(undoPlan)}
          onCancel={() => setUndoPlan(null)}
        />
      )}
    </>
  );
}
