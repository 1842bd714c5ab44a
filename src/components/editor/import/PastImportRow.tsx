import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import type { FeatureImport } from '@domain/schemas/editor';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { useAppStore, useServices } from '@/hooks/use-app-context';

interface PastImportRowProps {
  record: FeatureImport;
  editorName: string;
  /** False when the import is undone, or a newer edition has replaced it. */
  isCurrent: boolean;
  isPreparingUndo: boolean;
  onUndo(): void;
}

const EXPORT_APPEARANCE = { icon: 'file-document-outline', tone: 'accent' } as const;
const strings = IMPORT_STRINGS.history;

export function PastImportRow({
  record,
  editorName,
  isCurrent,
  isPreparingUndo,
  onUndo,
}: PastImportRowProps) {
  const { timeZone } = useServices().town.config;
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const { fileName, type, state, updatedAt } = record;
  const { icon, tone } = type ? FEATURE_APPEARANCE[type] : EXPORT_APPEARANCE;
  const stateLabel = isCurrent || state === 'undone' ? strings.states[state] : strings.replaced;
  const time = format(new TZDate(updatedAt, timeZone), 'd MMM yyyy, HH:mm');

  return (
    <ListRow
      icon={icon}
      tone={isCurrent ? tone : 'neutral'}
      title={fileName}
      titleAccessory={
        stateLabel && <Badge label={stateLabel} tone={isCurrent ? 'accent' : 'neutral'} />
      }
      subtitle={`${IMPORT_STRINGS.describeCounts(record)}\n${strings.describeAuthor(state, editorName)}\n${time}`}
      trailing={
        isCurrent && (
          <Button
            variant="secondary"
            size="compact"
            label={strings.undo}
            aria-label={strings.describeUndoLabel(fileName)}
            isLoading={isPreparingUndo}
            isDisabled={!isOnline}
            onPress={onUndo}
          />
        )
      }
    />
  );
}
