import { useState } from 'react';

import { isNearTown } from '@domain/navigation/town-proximity';
import { MINUTE_MS } from '@domain/time';

import type { NoticeProps } from '@/components/ui/Notice';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { MAP_STRINGS } from '@/constants/strings/map';
import { useAction } from '@/hooks/use-action';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { useNow } from '@/hooks/use-now';
import { usePermissionRequest } from '@/hooks/use-permission-request';
import { canLocate, canLocateInBackground } from '@/stores/permissions-store';
import { formatAge } from '@/utils/format-time';

import { FloatingNotice } from './FloatingNotice';

type MapNoticeProps = NoticeProps & { title: string };

const strings = MAP_STRINGS.notices;

function usePermissionNotice(): MapNoticeProps | null {
  const permissions = useAppStore('permissions', (state) => state);
  const isSharing = useAppStore('sharing', (state) => state.context !== null);
  const requestPermission = usePermissionRequest();
  if (!permissions.isLoaded) return null;

  function buildNotice(
    { action, ...texts }: { title: string; message: string; action: string },
    permissionName: 'location' | 'backgroundLocation',
  ): MapNoticeProps {
    const onPress = () => requestPermission(permissionName);
    return {
      ...texts,
      tone: 'warning',
      icon: 'crosshairs-off',
      action: { label: action, onPress },
    };
  }

  if (!canLocate(permissions)) return buildNotice(strings.locationOff, 'location');
  if (!permissions.location.isPrecise) return buildNotice(strings.locationApproximate, 'location');
  if (isSharing && !canLocateInBackground(permissions)) {
    return buildNotice(strings.backgroundOff, 'backgroundLocation');
  }
  return null;
}

function useDataNotice(): MapNoticeProps | null {
  const now = useNow(MINUTE_MS);
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const { hasFailed, isLoaded, syncedAt, synchronize } = useAppStore('features', (state) => state);
  const retry = useAction(synchronize);
  const message =
    syncedAt === null ? strings.noCache : strings.describeCacheAge(formatAge(now - syncedAt));

  if (!isOnline) return { tone: 'offline', title: COMMON_STRINGS.offlineTitle, message };
  if (!hasFailed) return isLoaded ? null : { icon: 'sync', title: strings.loading };
  const action = { label: COMMON_STRINGS.retry, onPress: retry.run, isLoading: retry.isPending };
  return { tone: 'offline', title: strings.updateFailedTitle, message, action };
}

function useDistanceNotice(): MapNoticeProps | null {
  const { config } = useServices().town;
  const isFar = useAppStore('position', ({ fix }) => fix !== null && !isNearTown(fix, config));
  if (!isFar) return null;
  const { describeTitle, message } = strings.farFromTown;
  return { icon: 'map-marker-distance', title: describeTitle(config.name), message };
}

/** Shows the most important of the Map's notices that the user has not dismissed. */
export function MapNotice() {
  const [dismissedTitles, setDismissedTitles] = useState<string[]>([]);
  const notice = [usePermissionNotice(), useDataNotice(), useDistanceNotice()].find(
    (candidate) => candidate && !dismissedTitles.includes(candidate.title),
  );
  if (!notice) return null;
  return (
    <FloatingNotice
      {...notice}
      onDismiss={() => setDismissedTitles([...dismissedTitles, notice.title])}
    />
  );
}
