import type { ImportProgress } from '@domain/import/run-import';

import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

interface ImportProgressCardProps {
  title: string;
  progress: ImportProgress;
}

const strings = IMPORT_STRINGS.progress;

export function ImportProgressCard({ title, progress }: ImportProgressCardProps) {
  const { doneCount, totalCount } = progress;
  useAnnouncement(title);
  return (
    <EmptyState icon="cloud-sync-outline" title={title} message={strings.keepOpen}>
      {totalCount > 0 && (
        <Text variant="title" align="center" isTabular>
          {strings.describeCount(progress)}
        </Text>
      )}
      <ProgressBar label={title} progress={totalCount > 0 ? doneCount / totalCount : 0} />
    </EmptyState>
  );
}
