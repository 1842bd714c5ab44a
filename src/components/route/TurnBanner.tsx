import { StyleSheet, View } from 'react-native';

import type { Guidance } from '@domain/navigation/guidance';
import type { RouteStep } from '@domain/schemas/route';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { RADIUS, SPACING, type Theme } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useStyles } from '@/hooks/ui/use-theme';
import { useAppStore } from '@/hooks/use-app-context';
import { formatDistance } from '@/utils/format-distance';

import { ICON_BY_MANEUVER } from './maneuver-icons';

const NOW_DISTANCE_M = 5;

interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  isTurn?: boolean;
}

function Banner({ icon, title, message, isTurn }: BannerProps) {
  const styles = useStyles(createStyles);
  const color = isTurn ? 'onPrimary' : 'text';
  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}. ${message}`}
      style={[styles.banner, isTurn && styles.turnBanner]}
    >
      <Icon name={icon} size={isTurn ? 56 : 40} color={isTurn ? 'onPrimary' : 'accentText'} />
      <View style={styles.texts}>
        <Text
          variant={isTurn ? 'title' : 'heading'}
          color={color}
          isTabular
          maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant={isTurn ? 'label' : 'body'}
          color={color}
          maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        >
          {message}
        </Text>
      </View>
    </View>
  );
}

function LaterStep({ step, destination }: { step: RouteStep; destination: string }) {
  const styles = useStyles(createStyles);
  const instruction = FOLLOWING_STRINGS.composeInstruction(step, destination);
  return (
    <FloatingSurface
      accessible
      role="note"
      aria-label={FOLLOWING_STRINGS.describeLaterStep(instruction)}
      shape="pill"
      style={styles.laterStep}
    >
      <Text variant="captionStrong" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
        {FOLLOWING_STRINGS.then}
      </Text>
      <Icon name={ICON_BY_MANEUVER[step.maneuver]} size={18} />
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        numberOfLines={1}
        style={styles.laterStepName}
      >
        {step.maneuver === 'arrive' ? destination : (step.streetName ?? instruction)}
      </Text>
    </FloatingSurface>
  );
}

/** Shows the next maneuver, or why there is none while the walker is away from the line. */
export function TurnBanner({ guidance, destination }: { guidance: Guidance; destination: string }) {
  const detour = useAppStore('walk', ({ progress, isRerouting }) => {
    if (progress.status === 'approaching') return FOLLOWING_STRINGS.approaching;
    if (progress.status !== 'off_route') return null;
    return isRerouting ? FOLLOWING_STRINGS.rerouting : FOLLOWING_STRINGS.offRoute;
  });
  useAnnouncement(detour?.title);
  if (detour) return <Banner icon="map-marker-path" {...detour} />;

  const { step, laterStep, distanceToStepM } = guidance;
  const isNow = distanceToStepM < NOW_DISTANCE_M;
  return (
    <>
      <Banner
        isTurn
        icon={ICON_BY_MANEUVER[step.maneuver]}
        title={isNow ? FOLLOWING_STRINGS.now : formatDistance(distanceToStepM)}
        message={FOLLOWING_STRINGS.composeInstruction(step, destination)}
      />
      {laterStep && <LaterStep step={laterStep} destination={destination} />}
    </>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      minHeight: 92,
      paddingHorizontal: SPACING.xl,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    turnBanner: { backgroundColor: colors.primary },
    texts: { flex: 1 },
    laterStep: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'flex-start',
      gap: 6,
      maxWidth: '100%',
      minHeight: 36,
      paddingHorizontal: SPACING.md,
    },
    laterStepName: { flexShrink: 1 },
  });
