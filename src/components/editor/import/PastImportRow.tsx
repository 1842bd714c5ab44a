import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';

import type { FeatureImport } from '@domain/schemas/editor';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { importStrings } from '@/constants/strings/editor-import';
import { useAppStore, useServices } from '@/hooks/use-app-context';

interface PastImportRowProps {
  record: FeatureImport;
  onUndo(): void;
}

const strings = importStrings.history;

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
      title={importStrings.formatFeatures(featureCount, type)}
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
            aria-label={strings.undoLabel(fileName)}
            isDisabled={!isOnline}
            onPress={onUndo}
          />
        )
      }
    />
  );
}
