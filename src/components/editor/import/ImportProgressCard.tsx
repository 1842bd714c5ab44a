import { StyleSheet } from 'react-native';

import type { ImportProgress } from '@domain/import/run-import';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { importStrings } from '@/constants/strings/editor-import';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

interface ImportProgressCardProps {
  title: string;
  progress: ImportProgress;
}

export function ImportProgressCard({ title, progress }: ImportProgressCardProps) {
  const { doneCount, totalCount } = progress;
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      {totalCount > 0 && (
        <Text variant="title" isTabular>
          {importStrings.progress.count(progress)}
        </Text>
      )}
      <ProgressBar label={title} progress={totalCount > 0 ? doneCount / totalCount : 0} />
      <Text variant="caption" color="textSecondary">
        {importStrings.progress.keepOpen}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xl } });
