import { StyleSheet, View } from 'react-native';

import { isLocationStale } from '@domain/location/ping-policy';
import { isNearTown } from '@domain/navigation/town-proximity';
import type { LocationFix } from '@domain/schemas/location';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { HELP_STRINGS } from '@/constants/strings/help';
import { SPACING } from '@/constants/theme';
import { useRecentFix } from '@/hooks/help/use-recent-fix';
import { usePositionDescription } from '@/hooks/map/use-position-description';
import { usePermissionRequest } from '@/hooks/settings/use-permission-request';
import { useClockTime } from '@/hooks/ui/use-clock-time';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { canLocate } from '@/stores/permissions-store';
import { formatFixCoordinates } from '@/utils/format-help-message';

const strings = HELP_STRINGS.position;

function Heading({ lead, title, detail }: { lead?: string; title: string; detail: string }) {
  return (
    <View
      accessible
      role="heading"
      aria-label={`${lead ?? ''} ${title}. ${detail}`.trim()}
      style={styles.heading}
    >
      {lead && (
        <Text variant="caption" color="textSecondary">
          {lead}
        </Text>
      )}
      <Text variant="title" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
        {title}
      </Text>
      <Text color="textSecondary">{detail}</Text>
    </View>
  );
}

function FixHeading({ fix, now }: { fix: LocationFix; now: number }) {
  const { town } = useServices();
  const formatTime = useClockTime();
  const { recordedAt } = fix;
  const description = usePositionDescription(fix);
  const isStale = isLocationStale(recordedAt, now);

  if (!description) {
    return (
      <Heading
        lead={
          isStale ? strings.describeEarlierUnnamedLead(formatTime(recordedAt)) : strings.unnamedLead
        }
        title={
          isNearTown(fix, town.config) ? strings.unnamed : strings.describeOffMap(town.config.name)
        }
        detail={formatFixCoordinates(fix)}
      />
    );
  }
  const { preposition, name, townName } = description;
  return (
    <Heading
      lead={
        isStale
          ? strings.describeEarlierLead(formatTime(recordedAt), preposition)
          : strings.lead[preposition]
      }
      title={name}
      detail={strings.describeTown(townName, town.config.emergencyNumber)}
    />
  );
}

/** Says where the user is, in words for an emergency call, or why the phone cannot tell. */
export function PositionHeading() {
  const { fix, now } = useRecentFix();
  const hasLocation = useAppStore('permissions', canLocate);
  const isUndetermined = useAppStore(
    'permissions',
    ({ location }) => location.foreground === 'undetermined',
  );
  const requestPermission = usePermissionRequest();

  if (fix) return <FixHeading fix={fix} now={now} />;
  if (hasLocation) return <Heading title={strings.finding} detail={strings.findingAdvice} />;
  const { title, message, action } =
    HELP_STRINGS.permission[isUndetermined ? 'undetermined' : 'off'];
  return (
    <>
      <Heading title={title} detail={message} />
      <Button icon="crosshairs-gps" label={action} onPress={() => requestPermission('location')} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACING.xs } });
