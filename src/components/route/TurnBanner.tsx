import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance } from '@domain/format-distance';
import type { Guidance } from '@domain/navigation/guidance';
import { findCurrentHazard, type Hazard } from '@domain/navigation/hazards';
import type { ActiveWalk } from '@domain/navigation/walk';
import type { RouteStep } from '@domain/schemas/route';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { RADIUS, SPACING, type Theme } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useStyles } from '@/hooks/ui/use-theme';
import { formatHazard, formatRouteEnd } from '@/utils/format-guidance';

import { ICON_BY_MANEUVER } from './maneuver-icons';
import { WARNING_APPEARANCE } from './route-badges';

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

function Pill({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles(createStyles);
  return (
    <FloatingSurface accessible role="note" aria-label={label} shape="pill" style={styles.pill}>
      {children}
    </FloatingSurface>
  );
}

function PillText({ children, numberOfLines }: { children: string; numberOfLines?: number }) {
  const styles = useStyles(createStyles);
  return (
    <Text
      variant="captionStrong"
      maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
      numberOfLines={numberOfLines}
      style={numberOfLines !== undefined && styles.shrinkingText}
    >
      {children}
    </Text>
  );
}

function LaterStep({ step, routeEnd }: { step: RouteStep; routeEnd: string }) {
  const instruction = FOLLOWING_STRINGS.composeInstruction(step, routeEnd);
  return (
    <Pill label={FOLLOWING_STRINGS.describeLaterStep(instruction)}>
      <PillText>{FOLLOWING_STRINGS.then}</PillText>
      <Icon name={ICON_BY_MANEUVER[step.maneuver]} size={18} />
      <PillText numberOfLines={1}>
        {step.maneuver === 'arrive' ? routeEnd : (step.streetName ?? instruction)}
      </PillText>
    </Pill>
  );
}

function HazardWarning({ hazard, offsetM }: { hazard: Hazard; offsetM: number }) {
  const text = formatHazard(hazard, offsetM);
  const icon = hazard.kind === 'gap' ? 'lightbulb-off' : WARNING_APPEARANCE[hazard.kind].icon;
  return (
    <Pill label={text}>
      <Icon name={icon} size={18} color={hazard.kind === 'gap' ? 'accentText' : 'danger'} />
      <PillText numberOfLines={2}>{text}</PillText>
    </Pill>
  );
}

/** Shows the next maneuver and any hazard ahead, or why there is none away from the line. */
export function TurnBanner({ walk, guidance }: { walk: ActiveWalk; guidance: Guidance }) {
  const { status, offsetM } = walk.progress;
  useAnnouncement(status === 'approaching' ? FOLLOWING_STRINGS.approaching.title : null);
  if (status === 'approaching') {
    return <Banner icon="map-marker-path" {...FOLLOWING_STRINGS.approaching} />;
  }
  if (status === 'off_route') {
    const texts = walk.isRerouting ? FOLLOWING_STRINGS.rerouting : FOLLOWING_STRINGS.offRoute;
    return <Banner icon="map-marker-path" {...texts} />;
  }
  if (status === 'past_end') {
    const { describeTitle, describeMessage } = FOLLOWING_STRINGS.pastEnd;
    return (
      <Banner
        icon="map-marker-distance"
        title={describeTitle(formatDistance(guidance.remainingDistanceM))}
        message={describeMessage(walk.destination.label)}
      />
    );
  }

  const { step, laterStep, distanceToStepM } = guidance;
  const routeEnd = formatRouteEnd(walk);
  const hazard = findCurrentHazard(walk.route, offsetM);
  const isNow = distanceToStepM < NOW_DISTANCE_M;
  return (
    <>
      <Banner
        isTurn
        icon={ICON_BY_MANEUVER[step.maneuver]}
        title={isNow ? FOLLOWING_STRINGS.now : formatDistance(distanceToStepM)}
        message={FOLLOWING_STRINGS.composeInstruction(step, routeEnd)}
      />
      {hazard && <HazardWarning hazard={hazard} offsetM={offsetM} />}
      {!hazard && laterStep && <LaterStep step={laterStep} routeEnd={routeEnd} />}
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
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'flex-start',
      gap: 6,
      maxWidth: '100%',
      minHeight: 36,
      paddingVertical: SPACING.xs,
      paddingHorizontal: SPACING.md,
    },
    shrinkingText: { flexShrink: 1 },
  });
