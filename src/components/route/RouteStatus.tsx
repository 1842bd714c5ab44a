import { useNavigation } from '@react-navigation/native';

import { formatDistance } from '@domain/format-distance';
import { RefusalError } from '@domain/refusal';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { MAP_STRINGS } from '@/constants/strings/map';
import { ROUTE_STRINGS } from '@/constants/strings/route';
import { RADIUS, SPACING } from '@/constants/theme';
import type { PlanChoices, RoutePlanning } from '@/hooks/route/use-route-options';
import { usePermissionRequest } from '@/hooks/settings/use-permission-request';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { isServerUnavailable } from '@/stores/route/route-options';
import { formatError } from '@/utils/format-error';

interface RouteStatusProps {
  planning: RoutePlanning;
  onChooseStart(): void;
  onReplan(change?: Partial<PlanChoices>): void;
}

function RouteSkeleton({ label, hasAlternatives }: { label: string; hasAlternatives?: boolean }) {
  return (
    <Stack accessible role="progressbar" aria-label={label} gap={SPACING.sm}>
      <Skeleton height={112} radius={RADIUS.card} />
      {hasAlternatives && (
        <>
          <Skeleton height={54} radius={RADIUS.card} />
          <Skeleton height={54} radius={RADIUS.card} />
        </>
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Stack>
  );
}

function RouteFailure({
  error,
  ...props
}: Omit<RouteStatusProps, 'planning'> & { error: unknown }) {
  const navigation = useNavigation();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const hasNoRoute = error instanceof RefusalError && !isServerUnavailable(error);
  useAnnouncement(hasNoRoute ? ROUTE_STRINGS.noRouteTitle : null);

  if (hasNoRoute && error.reason === 'no_step_free_route') {
    return (
      <>
        <Notice tone="warning" icon="stairs" {...ROUTE_STRINGS.noStepFreeRoute} />
        <Button
          label={ROUTE_STRINGS.allowSteps}
          onPress={() => props.onReplan({ allowsSteps: true })}
        />
        <Button
          variant="secondary"
          label={ROUTE_STRINGS.chooseAnotherPlace}
          onPress={navigation.goBack}
        />
      </>
    );
  }
  if (hasNoRoute) {
    return (
      <>
        <Notice tone="warning" title={ROUTE_STRINGS.noRouteTitle} message={formatError(error)} />
        {error.reason === 'origin_off_street' ? (
          <Button label={ROUTE_STRINGS.chooseStart} onPress={props.onChooseStart} />
        ) : (
          <Button label={ROUTE_STRINGS.chooseAnotherPlace} onPress={navigation.goBack} />
        )}
      </>
    );
  }
  return (
    <>
      {isOnline ? (
        <Notice tone="danger" title={ROUTE_STRINGS.failedTitle} message={formatError(error)} />
      ) : (
        <Notice
          tone="offline"
          title={COMMON_STRINGS.offlineTitle}
          message={ROUTE_STRINGS.offlineMessage}
        />
      )}
      <Button
        icon="map"
        label={ROUTE_STRINGS.planFromSavedMap}
        onPress={() => props.onReplan({ source: 'saved_map' })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          icon="refresh"
          label={COMMON_STRINGS.retry}
          onPress={props.onReplan}
        />
        <Button
          variant="secondary"
          size="compact"
          icon="home-heart"
          label={ROUTE_STRINGS.findSafeSpace}
          onPress={() => navigation.navigate('SafeSpaces')}
        />
      </ButtonRow>
    </>
  );
}

/** Says why there is no route to show yet, and what the user can do about it. */
export function RouteStatus({ planning, onChooseStart, onReplan }: RouteStatusProps) {
  const navigation = useNavigation();
  const townName = useServices().town.config.name;
  const requestPermission = usePermissionRequest();
  const chooseStartProps = {
    icon: 'map-marker',
    label: ROUTE_STRINGS.chooseStart,
    onPress: onChooseStart,
  } as const;

  switch (planning.status) {
    case 'ready':
      return null;
    case 'planning':
      return <RouteSkeleton hasAlternatives label={ROUTE_STRINGS.planning} />;
    case 'failed':
      return (
        <RouteFailure error={planning.error} onChooseStart={onChooseStart} onReplan={onReplan} />
      );
    case 'at_destination':
    case 'no_walk':
      return (
        <>
          {planning.status === 'no_walk' ? (
            <Notice
              icon="map-marker-distance"
              title={ROUTE_STRINGS.noWalk.describeTitle(formatDistance(planning.distanceM))}
              message={ROUTE_STRINGS.noWalk.message}
            />
          ) : (
            <Notice tone="success" icon="flag-checkered" {...ROUTE_STRINGS.atDestination} />
          )}
          <Button label={ROUTE_STRINGS.chooseAnotherPlace} onPress={navigation.goBack} />
        </>
      );
    case 'locating':
      return (
        <>
          <RouteSkeleton label={ROUTE_STRINGS.locating} />
          <Button {...chooseStartProps} variant="secondary" />
        </>
      );
    case 'far_from_town':
      return (
        <>
          <Notice
            icon="map-marker-distance"
            title={MAP_STRINGS.notices.farFromTown.describeTitle(townName)}
            message={ROUTE_STRINGS.farFromTownMessage}
          />
          <Button {...chooseStartProps} />
        </>
      );
    case 'location_off':
      return (
        <>
          <Notice tone="warning" icon="crosshairs-off" {...ROUTE_STRINGS.locationOff} />
          <Button {...chooseStartProps} />
          <Button
            variant="secondary"
            label={ROUTE_STRINGS.turnOnLocation}
            onPress={() => requestPermission('location')}
          />
        </>
      );
  }
}
