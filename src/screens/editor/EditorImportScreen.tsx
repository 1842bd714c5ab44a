import { useState } from 'react';

import { ImportError } from '@domain/import/import-table';
import { readImportFile } from '@domain/import/read-import-file';
import type { FeatureImportRecord } from '@domain/schemas/editor';

import { BoundaryRequired } from '@/components/editor/BoundaryRequired';
import { ImportHistory } from '@/components/editor/import/ImportHistory';
import { ImportPreview } from '@/components/editor/import/ImportPreview';
import type { ChosenFile } from '@/components/editor/import/use-import-preview';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { useAction } from '@/hooks/ui/use-action';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

const { start, result } = IMPORT_STRINGS;

export function EditorImportScreen({ navigation }: StackScreenProps<'EditorImport'>) {
  const { filePicker } = useServices().device;
  const boundary = useAppStore('features', (state) => state.boundary);
  const [chosenFile, setChosenFile] = useState<ChosenFile | null>(null);
  const [fileError, setFileError] = useState<string | null>(null);
  const [finished, setFinished] = useState<FeatureImportRecord | null>(null);
  const resultTitle = finished && IMPORT_STRINGS.describeCounts(finished);
  useAnnouncement(resultTitle);

  const choosing = useAction(async () => {
    const file = await filePicker.pickFile();
    if (!file) return;
    setFileError(null);
    setFinished(null);
    try {
      setChosenFile({ fileName: file.name, table: await readImportFile(file) });
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      setFileError(error.message);
    }
  });

  if (!boundary) return <BoundaryRequired title={IMPORT_STRINGS.title} />;
  if (chosenFile) {
    return (
      <ImportPreview
        file={chosenFile}
        boundary={boundary}
        onCancel={() => setChosenFile(null)}
        onImported={(record) => {
          setFinished(record);
          setChosenFile(null);
        }}
      />
    );
  }

  const chooseAction = { isLoading: choosing.isPending, onPress: choosing.run };
  return (
    <Screen title={IMPORT_STRINGS.title} navigationAction="back">
      <OfflineNotice message={EDITOR_STRINGS.offline} />
      {fileError && <Notice tone="danger" title={start.unreadable} message={fileError} />}
      {resultTitle ? (
        <EmptyState
          icon="check"
          tone="success"
          title={resultTitle}
          message={result.message}
          action={{ label: result.viewMap, onPress: navigation.goBack }}
        >
          <Button variant="text" size="compact" label={result.chooseAnother} {...chooseAction} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="upload"
          title={start.title}
          message={start.message}
          action={{ label: start.chooseFile, icon: 'file-document-outline', ...chooseAction }}
        />
      )}
      <ImportHistory onUndone={() => setFinished(null)} />
    </Screen>
  );
}
