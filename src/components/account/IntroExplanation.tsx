import { StyleSheet, useWindowDimensions } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconHalo } from '@/components/ui/IconHalo';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

/** Breaks each title into two lines of similar length. */
const MAX_TITLE_WIDTH = 264;

interface IntroExplanationProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The centre of a step that a new walker goes through. */
export function IntroExplanation({ icon, title, message }: IntroExplanationProps) {
  const maxWidth = MAX_TITLE_WIDTH * useWindowDimensions().fontScale;
  useAnnouncement(title);
  return (
    <Stack gap={SPACING.lg} style={styles.explanation}>
      <IconHalo icon={icon} />
      <Text role="heading" variant="title" align="center" style={{ maxWidth }}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
