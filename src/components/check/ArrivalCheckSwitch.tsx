import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { SIZES, SPACING } from '@/constants/theme';
import type { ArrivalCheck } from '@/hooks/check/use-arrival-check';
import { useClockTime } from '@/hooks/ui/use-clock-time';
import { useAppStore } from '@/hooks/use-app-context';
import { selectHasNoContacts } from '@/stores/contacts/contacts-store';
import { canLocate } from '@/stores/permissions-store';

const strings = CHECK_STRINGS.arrival;

export function ArrivalCheckSwitch({ arrivalCheck }: { arrivalCheck: ArrivalCheck }) {
  const { coveringCheck, isEnabled, setEnabled } = arrivalCheck;
  const formatTime = useClockTime();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const hasNoContacts = useAppStore('contacts', selectHasNoContacts);
  const hasLocation = useAppStore('permissions', canLocate);

  function getWarning() {
    if (!isOnline) return strings.offlineHint;
    if (hasNoContacts) return strings.noContactsHint;
    return hasLocation ? null : CHECK_STRINGS.warnings.noLocation.message;
  }

  const warning = getWarning();
  return (
    <Stack direction="row" style={styles.row}>
      <Icon name="timer-outline" color="accentText" />
      <Stack gap={0} style={styles.texts}>
        <Text>
          {coveringCheck
            ? strings.describeRunningCheck(formatTime(coveringCheck.dueAt))
            : strings.label}
        </Text>
        {isEnabled && !coveringCheck && (
          <Text variant="caption" color={warning ? 'danger' : 'textSecondary'}>
            {warning ?? strings.enabledHint}
          </Text>
        )}
      </Stack>
      {!coveringCheck && <Switch label={strings.label} value={isEnabled} onChange={setEnabled} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.xs },
  texts: { flex: 1 },
});
