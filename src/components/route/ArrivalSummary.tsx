import { StyleSheet } from 'react-native';

import type { Arrival } from '@domain/navigation/walk';

import { CheckTimePill } from '@/components/check/CheckTimePill';
import { ArrivalMessageNotice } from '@/components/followers/ArrivalMessageNotice';
import { ReportButton } from '@/components/reports/ReportButton';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useClockTime } from '@/hooks/ui/use-clock-time';
import { useAppStore } from '@/hooks/use-app-context';

export function ArrivalSummary({ arrival }: { arrival: Arrival }) {
  const formatTime = useClockTime();
  const dismissArrival = useAppStore('walk', (state) => state.dismissArrival);
  useAnnouncement(FOLLOWING_STRINGS.arrived);

  return (
    <>
      <Stack direction="row">
        <IconTile icon="flag-checkered" tone="success" size={56} />
        <Stack gap={0} style={styles.texts}>
          <Text role="heading" variant="heading">
            {FOLLOWING_STRINGS.arrived}
          </Text>
          <Text color="textSecondary">
            {arrival.destination.label} · {formatTime(arrival.arrivedAt)}
          </Text>
        </Stack>
      </Stack>
      <ArrivalMessageNotice />
      <CheckTimePill />
      <Button label={COMMON_STRINGS.done} onPress={dismissArrival} />
      <ReportButton />
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
