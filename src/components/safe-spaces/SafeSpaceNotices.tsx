import { isOpenStatus } from '@domain/hours/opening-hours';
import type { RankedSafeSpace } from '@domain/routing/safe-space-ranking';

import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { SAFE_SPACE_STRINGS } from '@/constants/strings/safe-spaces';
import { usePermissionRequest } from '@/hooks/settings/use-permission-request';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { canLocate } from '@/stores/permissions-store';

const { noneNearby, noneOpen, noPosition } = SAFE_SPACE_STRINGS;

interface SafeSpaceNoticesProps {
  /** The best-ranked safe space, which is open whenever any is. */
  first: RankedSafeSpace;
  /** True when every safe space is too far away to walk to. */
  isDistant: boolean;
}

export function SafeSpaceNotices({ first, isDistant }: SafeSpaceNoticesProps) {
  const { emergencyNumber, name: townName } = useServices().town.config;
  const hasLocation = useAppStore('permissions', canLocate);
  const requestPermission = usePermissionRequest();
  const allowAction = {
    label: noPosition.action,
    onPress: () => requestPermission('location'),
  };

  return (
    <>
      <OfflineNotice message={SAFE_SPACE_STRINGS.offline} />
      {first.distanceM === null && (
        <Notice
          tone="warning"
          icon="map-marker-off"
          title={noPosition.title}
          message={noPosition.message}
          action={hasLocation ? undefined : allowAction}
        />
      )}
      {(isDistant || !isOpenStatus(first.status)) && (
        <Notice
          tone="warning"
          title={isDistant ? noneNearby.describeTitle(townName) : noneOpen.title}
          message={SAFE_SPACE_STRINGS.describeAdvice(emergencyNumber)}
        />
      )}
    </>
  );
}
