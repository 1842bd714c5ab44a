import { ScrollView, StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { FOLLOWER_STRINGS } from '@/constants/strings/followers';
import { getToneTint, RADIUS, SIZES, SPACING, type Theme } from '@/constants/theme';
import type { FollowerChoice } from '@/hooks/followers/use-follower-choice';
import { useStyles } from '@/hooks/ui/use-theme';
import { useAppStore } from '@/hooks/use-app-context';
import { canLocate } from '@/stores/permissions-store';

export function FollowerPicker({ choice }: { choice: FollowerChoice }) {
  const { candidates, followerLinkIds, toggleFollower } = choice;
  const styles = useStyles(createStyles);
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const hasLocation = useAppStore('permissions', canLocate);
  if (candidates.length === 0) return null;

  function getWarning() {
    if (followerLinkIds.length === 0) return null;
    if (!isOnline) return FOLLOWER_STRINGS.offlineHint;
    return hasLocation ? null : FOLLOWER_STRINGS.noLocationHint;
  }

  const warning = getWarning();
  return (
    <Stack gap={SPACING.xs}>
      <Text
        variant="caption"
        color={warning ? 'danger' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        style={styles.question}
      >
        {warning ?? FOLLOWER_STRINGS.question}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pills}
      >
        {candidates.map(({ id, name }) => {
          const isChosen = followerLinkIds.includes(id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-label={FOLLOWER_STRINGS.describeToggle(name)}
              aria-checked={isChosen}
              onPress={() => toggleFollower(id)}
              style={[styles.pill, isChosen && styles.chosenPill]}
            >
              <Avatar name={name} size={30} />
              <Text
                variant="strong"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
                style={styles.name}
              >
                {name}
              </Text>
              {isChosen && <Icon name="check" size={18} color="accentText" />}
            </Touchable>
          );
        })}
      </ScrollView>
    </Stack>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    question: { paddingHorizontal: SPACING.xs },
    pills: { gap: SPACING.sm },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: SIZES.touchTarget,
      paddingLeft: 6,
      paddingRight: SPACING.md,
      borderWidth: 1.5,
      borderColor: theme.colors.border,
      borderRadius: RADIUS.pill,
    },
    chosenPill: {
      borderColor: theme.colors.primary,
      backgroundColor: getToneTint(theme, 'accent'),
    },
    name: { maxWidth: 140 },
  });
