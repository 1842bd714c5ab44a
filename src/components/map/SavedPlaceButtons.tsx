import { StyleSheet, View } from 'react-native';

import { ICON_BY_SAVED_PLACE } from '@/components/search/SavedPlaceRows';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { SEARCH_STRINGS } from '@/constants/strings/search';
import { SIZES, SPACING, type Theme } from '@/constants/theme';
import { useOpenSavedPlace } from '@/hooks/search/use-open-saved-place';
import { useStyles } from '@/hooks/ui/use-theme';
import { useAppStore } from '@/hooks/use-app-context';

const strings = SEARCH_STRINGS.savedPlaces;

/** "Walk home", which also sets the home, and Work once it is set. They hide during a walk. */
export function SavedPlaceButtons() {
  const styles = useStyles(createStyles);
  const hasWorkPlace = useAppStore('savedPlaces', ({ places }) => places.work !== undefined);
  const isWalking = useAppStore('walk', ({ walk }) => walk !== null);
  const openSavedPlace = useOpenSavedPlace();
  if (isWalking) return null;

  return (
    <View style={styles.row}>
      <FloatingSurface
        shape="pill"
        aria-label={strings.walkHome}
        style={[styles.button, styles.homeButton]}
        onPress={() => openSavedPlace('home')}
      >
        <Icon name={ICON_BY_SAVED_PLACE.home} size={20} color="onPrimary" />
        <Text variant="strong" color="onPrimary" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
          {strings.walkHome}
        </Text>
      </FloatingSurface>
      {hasWorkPlace && (
        <FloatingSurface
          shape="pill"
          aria-label={strings.walkToWork}
          style={styles.button}
          onPress={() => openSavedPlace('work')}
        >
          <Icon name={ICON_BY_SAVED_PLACE.work} size={20} color="accentText" />
          <Text variant="strong" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
            {strings.names.work}
          </Text>
        </FloatingSurface>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: SIZES.touchTarget,
      paddingHorizontal: SPACING.lg,
    },
    homeButton: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
