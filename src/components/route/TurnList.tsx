import { StyleSheet, View } from 'react-native';

import { formatDistance } from '@domain/format-distance';
import type { Walk } from '@domain/navigation/walk';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FOLLOWING_STRINGS, ROUTE_STRINGS } from '@/constants/strings/route';
import { SPACING } from '@/constants/theme';
import { formatRouteEnd } from '@/utils/format-guidance';

import { ICON_BY_MANEUVER } from './maneuver-icons';
import { listWarningBadges } from './route-badges';

/** Every step of `route`, with the distance to the next and the warnings that lie in between. */
export function TurnList({ destination, route }: Pick<Walk, 'destination' | 'route'>) {
  const routeEnd = formatRouteEnd({ destination, route });
  return (
    <Stack>
      <SectionHeader title={ROUTE_STRINGS.turns.title} />
      <Stack role="list" aria-label={ROUTE_STRINGS.turns.title}>
        {route.steps.map((step, index) => {
          const nextOffsetM = route.steps[index + 1]?.offsetM ?? step.offsetM;
          const warnings = route.warnings.filter(
            ({ startM, endM }) => startM < nextOffsetM && endM > step.offsetM,
          );
          const isLast = step.maneuver === 'arrive';
          return (
            <Stack key={index} accessible role="listitem" direction="row" style={styles.row}>
              <IconTile
                icon={ICON_BY_MANEUVER[step.maneuver]}
                tone={isLast ? 'success' : 'accent'}
              />
              <View style={styles.texts}>
                <Text variant="strong">{FOLLOWING_STRINGS.composeInstruction(step, routeEnd)}</Text>
                {!isLast && (
                  <Stack direction="row" gap={6} isWrapping>
                    <Text variant="caption" color="textSecondary">
                      {formatDistance(nextOffsetM - step.offsetM)}
                    </Text>
                    {listWarningBadges({ warnings }).map((badge) => (
                      <Badge key={badge.label} {...badge} />
                    ))}
                  </Stack>
                )}
              </View>
            </Stack>
          );
        })}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs },
  texts: { flex: 1, gap: 1 },
});
