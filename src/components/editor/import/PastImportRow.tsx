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
  onUndo(): void;
}

const strings = IMPORT_STRINGS.history;

export function PastImportRow({ record, onUndo }: PastImportRowProps) {
  const { timeZone } = useServices().town.config;
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const { fileName, type, featureCount, state, updatedAt } = record;
  const { icon, tone } = FEATURE_APPEARANCE[type];
  const isUndone = state === 'undone';
  const stateLabel = strings.states[state];
  const date = format(new TZDate(updatedAt, timeZone), 'd MMM yyyy');

  return (
    <ListRow
      icon={icon}
      tone={isUndone ? 'neutral' : tone}
      title={IMPORT_STRINGS.formatFeatures(featureCount, type)}
      titleAccessory={
        stateLabel && <Badge label={stateLabel} tone={isUndone ? 'neutral' : 'accent'} />
      }
      subtitle={`${fileName} · ${date}`}
      trailing={
        !isUndone && (
          <Button
            variant="secondary"
            size="compact"
            label={strings.undo}
            aria-label={strings.describeUndoLabel(fileName)}
            isDisabled={!isOnline}
            onPress={onUndo}
          />
        )
      }
    />
  );
}
