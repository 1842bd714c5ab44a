import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance } from '@domain/format-distance';
import type { Guidance } from '@domain/navigation/guidance';
import { SECOND_MS } from '@domain/time';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { FOLLOWER_STRINGS } from '@/constants/strings/followers';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { SPACING } from '@/constants/theme';
import { useFollowers } from '@/hooks/followers/use-followers';
import { useClockTime } from '@/hooks/ui/use-clock-time';
import { useNow } from '@/hooks/ui/use-now';
import { useAppStore } from '@/hooks/use-app-context';
import { formatContactNames } from '@/utils/format-names';
import { formatDuration } from '@/utils/format-time';

interface WalkSummarySheetProps {
  guidance: Guidance;
  onHeightChange(height: number): void;
}

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

export function WalkSummarySheet({ guidance, onHeightChange }: WalkSummarySheetProps) {
  const navigation = useNavigation();
  const formatTime = useClockTime();
  const now = useNow(CLOCK_INTERVAL_MS);
  const cancelWalk = useAppStore('walk', (state) => state.cancel);
  const [isConfirming, setIsConfirming] = useState(false);
  const remainingMs = guidance.remainingDurationS * SECOND_MS;
  const { chosenLinks, authorizeFollowers } = useFollowers();

  async function endWalk() {
    if (await authorizeFollowers([])) cancelWalk();
  }

  return (
    <>
      <Sheet onHeightChange={onHeightChange}>
        <Stack direction="row" gap={SPACING.sm} isWrapping>
          <View style={styles.texts}>
            <Text variant="title" isTabular>
              {formatDuration(remainingMs)}
            </Text>
            <Text color="textSecondary" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
              {FOLLOWING_STRINGS.describeRemaining(
                formatDistance(guidance.remainingDistanceM),
                formatTime(now + remainingMs),
              )}
            </Text>
          </View>
          <Stack direction="row" gap={SPACING.sm}>
            <IconButton
              {...FEATURE_APPEARANCE.safe_space}
              variant="filled"
              label={FOLLOWING_STRINGS.safeSpaces}
              onPress={() => navigation.navigate('SafeSpaces')}
            />
            <Button
              variant="secondary"
              size="compact"
              label={FOLLOWING_STRINGS.endWalk}
              onPress={() => setIsConfirming(true)}
            />
          </Stack>
        </Stack>
        <ProgressBar progress={guidance.completedRatio} label={FOLLOWING_STRINGS.progressLabel} />
      </Sheet>
      <ConfirmDialog
        isVisible={isConfirming}
        title={FOLLOWING_STRINGS.endDialog.title}
        message={
          chosenLinks.length > 0
            ? FOLLOWER_STRINGS.describeEnding(formatContactNames(chosenLinks))
            : FOLLOWING_STRINGS.endDialog.message
        }
        confirmLabel={FOLLOWING_STRINGS.endWalk}
        cancelLabel={FOLLOWING_STRINGS.endDialog.cancel}
        onConfirm={endWalk}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexBasis: 130 },
});
