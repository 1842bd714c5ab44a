import { canHaveHours } from '@domain/editor/feature-fields';
import type { MapFeature, OpeningHours } from '@domain/schemas/feature';

import { ReportButton } from '@/components/reports/ReportButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { HOURS_STRINGS } from '@/constants/strings/hours';
import { MAP_STRINGS } from '@/constants/strings/map';
import { SAFE_SPACE_STRINGS } from '@/constants/strings/safe-spaces';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useWalkToSafeSpace } from '@/hooks/safe-spaces/use-walk-to-safe-space';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useTownDate } from '@/hooks/ui/use-town-date';
import { formatDayHours, formatExceptions, formatWeekHours } from '@/utils/format-week-hours';

import { FeatureStatusCaption } from './FeatureStatusCaption';

const MAX_SHOWN_EXCEPTION_COUNT = 3;

/** The status already says so, and the hours would repeat it. */
function isOpenAllWeek(hours: OpeningHours): boolean {
  return hours.every((periods) => formatDayHours(periods) === HOURS_STRINGS.allDay);
}

export function FeatureDetails({ feature, onClose }: { feature: MapFeature; onClose(): void }) {
  const { type, name, note, phone, openingHours } = feature;
  const walkToSafeSpace = useWalkToSafeSpace();
  const { callPhone } = useMessaging();
  const isSafeSpace = type === 'safe_space';
  const typeName = MAP_STRINGS.typeNames[type];
  const today = useTownDate();
  const nextExceptions = (feature.hoursExceptions ?? [])
    .filter(({ date }) => date >= today)
    .slice(0, MAX_SHOWN_EXCEPTION_COUNT);
  useAnnouncement(MAP_STRINGS.describeFeature(name, type, 'active'));

  function walkToFeature() {
    onClose();
    walkToSafeSpace(feature);
  }

  return (
    <>
      <ListRow
        {...FEATURE_APPEARANCE[type]}
        isPadded={false}
        title={name}
        subtitle={
          canHaveHours(type) ? (
            <FeatureStatusCaption feature={feature} />
          ) : (
            name !== typeName && typeName
          )
        }
        trailing={
          <IconButton
            variant="filled"
            icon="close"
            label={COMMON_STRINGS.close}
            onPress={onClose}
          />
        }
      />
      <Text>{note ?? MAP_STRINGS.typeDescriptions[type]}</Text>
      {openingHours && !isOpenAllWeek(openingHours) && (
        <Text variant="caption" color="textSecondary">
          {formatWeekHours(openingHours)}
        </Text>
      )}
      {nextExceptions.length > 0 && (
        <Text variant="captionStrong" color="accentText">
          {formatExceptions(nextExceptions)}
        </Text>
      )}
      {type === 'guardian' && phone && (
        <Button
          size="compact"
          icon="phone"
          label={MAP_STRINGS.callGuardian}
          onPress={() => callPhone(phone)}
        />
      )}
      {isSafeSpace && (
        <ButtonRow>
          <Button
            size="compact"
            icon="walk"
            label={SAFE_SPACE_STRINGS.walkThere}
            onPress={walkToFeature}
          />
          {phone && (
            <Button
              variant="secondary"
              size="compact"
              icon="phone"
              label={SAFE_SPACE_STRINGS.callVenue}
              onPress={() => callPhone(phone)}
            />
          )}
        </ButtonRow>
      )}
      <ReportButton feature={feature} />
    </>
  );
}
