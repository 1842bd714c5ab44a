import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CheckTimePill } from '@/components/check/CheckTimePill';
import { SharingIndicator } from '@/components/contacts/SharingIndicator';
import { NearestSafeSpaceChip } from '@/components/safe-spaces/NearestSafeSpaceChip';
import { SosButton } from '@/components/sos/SosButton';
import { VoiceIndicator } from '@/components/sos/VoiceIndicator';
import { IconButton } from '@/components/ui/IconButton';
import { MAP_STRINGS } from '@/constants/strings/map';
import { REPORT_STRINGS } from '@/constants/strings/reports';
import { SCREEN_MARGIN, SIZES, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/ui/use-bottom-inset';

interface MapControlsProps {
  isUserInTown: boolean;
  /** The height of the search bar and notices, which no button may overlap. */
  headerHeight: number;
  onOpenLayers(): void;
  onRecentre(): void;
  /** Leaves out the column of round buttons, beside which the map is in view. */
  onHeightChange(height: number): void;
}

const SOS_BUTTON_HEIGHT = 88;
const ROUND_BUTTON_PITCH = SIZES.roundButton + SPACING.md;

/** The Map's lower half: status pills, the nearest safe space and the SOS button. */
export function MapControls({
  isUserInTown,
  headerHeight,
  onOpenLayers,
  onRecentre,
  onHeightChange,
}: MapControlsProps) {
  const { navigate } = useNavigation();
  const paddingBottom = useBottomInset();
  const freeHeight =
    useWindowDimensions().height - headerHeight - paddingBottom - SOS_BUTTON_HEIGHT;
  const roundButtonCount = Math.floor(freeHeight / ROUND_BUTTON_PITCH);
  return (
    <View style={styles.controls}>
      <View
        style={styles.statusColumn}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        <View style={styles.pills}>
          <VoiceIndicator />
          <CheckTimePill />
          <SharingIndicator />
        </View>
        <View style={[styles.chip, { paddingBottom }]}>
          <NearestSafeSpaceChip />
        </View>
      </View>
      <View style={[styles.buttonColumn, { paddingBottom }]}>
        {roundButtonCount >= 3 && (
          <IconButton
            icon="flag-outline"
            label={REPORT_STRINGS.title}
            onPress={() => navigate('Report', {})}
          />
        )}
        {roundButtonCount >= 2 && (
          <IconButton icon="layers" label={MAP_STRINGS.layersLabel} onPress={onOpenLayers} />
        )}
        <IconButton
          icon={isUserInTown ? 'crosshairs-gps' : 'city-variant-outline'}
          label={isUserInTown ? MAP_STRINGS.showPosition : MAP_STRINGS.showTownCentre}
          onPress={onRecentre}
        />
        <SosButton size="large" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.lg,
    pointerEvents: 'box-none',
  },
  statusColumn: { flex: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  chip: { pointerEvents: 'box-none' },
  pills: { alignItems: 'flex-start', pointerEvents: 'box-none' },
  buttonColumn: { alignItems: 'flex-end', gap: SPACING.md, pointerEvents: 'box-none' },
});
