import { StyleSheet, View } from 'react-native';

import { formatDistance } from '@domain/format-distance';
import type { RankedSafeSpace } from '@domain/routing/safe-space-ranking';
import type { MapFeature } from '@domain/schemas/feature';

import { LocationMessageButton } from '@/components/contacts/LocationMessageButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { SAFE_SPACE_STRINGS } from '@/constants/strings/safe-spaces';
import { SIZES, SPACING } from '@/constants/theme';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useWalkToSafeSpace } from '@/hooks/safe-spaces/use-walk-to-safe-space';
import { useAppStore } from '@/hooks/use-app-context';

import { OpeningStatusText } from './OpeningStatusText';

interface SafeSpaceCardProps {
  safeSpace: RankedSafeSpace;
  showsDistance: boolean;
  isExpanded: boolean;
  onPress(): void;
}

export function SafeSpaceCard({
  safeSpace,
  showsDistance,
  isExpanded,
  onPress,
}: SafeSpaceCardProps) {
  const { feature, status, distanceM, isStraightLine } = safeSpace;
  const isClosed = status.state === 'closed';
  const textColor = isClosed ? 'textSecondary' : 'text';

  return (
    <Card role="listitem" variant={isClosed ? 'muted' : 'raised'}>
      <Touchable aria-expanded={isExpanded} onPress={() => onPress()} style={styles.summary}>
        <IconTile
          icon={FEATURE_APPEARANCE.safe_space.icon}
          tone={isClosed ? 'neutral' : 'success'}
        />
        <View style={styles.texts}>
          <Text variant="label" color={textColor}>
            {feature.name}
          </Text>
          <OpeningStatusText status={status} />
        </View>
        {showsDistance && distanceM !== null && (
          <View style={styles.distance}>
            <Text variant="label" color={textColor} isTabular>
              {formatDistance(distanceM)}
            </Text>
            {isStraightLine && (
              <Text variant="caption" color="textSecondary">
                {SAFE_SPACE_STRINGS.straightLine}
              </Text>
            )}
          </View>
        )}
      </Touchable>
      {isExpanded && feature.note && <Text color="textSecondary">{feature.note}</Text>}
      {isExpanded && <SafeSpaceActions feature={feature} isClosed={isClosed} />}
    </Card>
  );
}

function SafeSpaceActions({ feature, isClosed }: { feature: MapFeature; isClosed: boolean }) {
  const contacts = useAppStore('contacts', (state) => state.contacts);
  const walkToSafeSpace = useWalkToSafeSpace();
  const { callPhone } = useMessaging();
  const { name, lat, lon, phone } = feature;
  // A muted card has the colour of a secondary button.
  const variant = isClosed ? 'text' : 'secondary';

  return (
    <Stack gap={SPACING.sm}>
      <Button
        icon="walk"
        label={SAFE_SPACE_STRINGS.walkThere}
        onPress={() => walkToSafeSpace(feature)}
      />
      <ButtonRow>
        {phone && (
          <Button
            variant={variant}
            size="compact"
            icon="phone"
            label={SAFE_SPACE_STRINGS.callVenue}
            onPress={() => callPhone(phone)}
          />
        )}
        <LocationMessageButton
          variant={variant}
          size="compact"
          icon="send"
          label={SAFE_SPACE_STRINGS.tellContacts}
          contacts={contacts ?? []}
          safeSpace={{ name, lat, lon }}
        />
      </ButtonRow>
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  texts: { flex: 1, gap: 1 },
  distance: { alignItems: 'flex-end', maxWidth: '35%' },
});
