import { isOpenStatus } from '@domain/hours/opening-hours';
import type { RankedSafeSpace } from '@domain/routing/safe-space-ranking';

import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { SAFE_SPACE_STRINGS } from '@/constants/strings/safe-spaces';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { usePermissionRequest } from '@/hooks/use-permission-request';
import { canLocate } from '@/stores/permissions-store';

const { noneOpen, noPosition } = SAFE_SPACE_STRINGS;

/** `first` is the best-ranked safe space, so it is open whenever any is. */
export function SafeSpaceNotices({ first }: { first: RankedSafeSpace }) {
  const { emergencyNumber } = useServices().town.config;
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
      {!isOpenStatus(first.status) && (
        <Notice
          tone="warning"
          title={noneOpen.title}
          message={noneOpen.describeAdvice(emergencyNumber)}
        />
      )}
    </>
  );
}
