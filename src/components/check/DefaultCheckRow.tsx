import { DEFAULT_CHECK_MINUTES } from '@domain/schemas/check';
import { MINUTE_MS } from '@domain/time';

import { ListRow } from '@/components/ui/ListRow';
import { Picker } from '@/components/ui/Picker';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';
import { formatDuration } from '@/utils/format-time';

import { DURATION_OPTIONS } from './duration-options';

export function DefaultCheckRow() {
  const minutes = useAppStore(
    'session',
    (state) => state.session?.user.defaultCheckMinutes ?? DEFAULT_CHECK_MINUTES,
  );
  const saveSettings = useAction(useAppStore('session', (state) => state.updateSettings));
  return (
    <Picker
      label={CHECK_STRINGS.defaultRow}
      options={DURATION_OPTIONS}
      value={minutes}
      onChange={(defaultCheckMinutes) => saveSettings.run({ defaultCheckMinutes })}
    >
      <ListRow
        icon="timer-outline"
        title={CHECK_STRINGS.defaultRow}
        value={formatDuration(minutes * MINUTE_MS)}
        hasChevron
      />
    </Picker>
  );
}
