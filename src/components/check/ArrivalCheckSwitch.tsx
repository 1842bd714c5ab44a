import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { SIZES, SPACING } from '@/constants/theme';
import type { ArrivalCheck } from '@/hooks/check/use-arrival-check';
import { useDueTime } from '@/hooks/check/use-due-time';
import { useAppStore } from '@/hooks/use-app-context';
import { selectHasNoContacts } from '@/stores/contacts/contacts-store';
import { canLocate } from '@/stores/permissions-store';

const strings = CHECK_STRINGS.arrival;

export function ArrivalCheckSwitch({ arrivalCheck }: { arrivalCheck: ArrivalCheck }) {
  const { coveringCheck, hasEarlierCheck, isEnabled, setEnabled } = arrivalCheck;
  const formatTime = useDueTime();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const hasNoContacts = useAppStore('contacts', selectHasNoContacts);
  const hasLocation = useAppStore('permissions', canLocate);

  function getWarning() {
    if (!isOnline) return strings.offlineHint;
    if (hasNoContacts) return strings.noContactsHint;
    return hasLocation ? null : CHECK_STRINGS.warnings.noLocation.message;
  }

  function getHint() {
    if (!isEnabled) return hasEarlierCheck ? strings.cancelHint : null;
    return hasEarlierCheck ? strings.takeOverHint : strings.enabledHint;
  }

  const warning = isEnabled ? getWarning() : null;
  const caption = warning ?? getHint();
  return (
    <Stack direction="row" style={styles.row}>
      <Icon name="timer-outline" color="accentText" />
      <Stack gap={0} style={styles.texts}>
        <Text maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
          {coveringCheck
            ? strings.describeRunningCheck(formatTime(coveringCheck.dueAt))
            : strings.label}
        </Text>
        {caption && !coveringCheck && (
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
            color={warning ? 'danger' : 'textSecondary'}
          >
            {caption}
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
