import { useState } from 'react';

import { MINUTE_MS } from '@domain/time';

import { useRefusedReportNotice } from '@/components/reports/use-refused-report-notice';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { MAP_STRINGS } from '@/constants/strings/map';
import { useIsFarFromTown } from '@/hooks/map/use-is-far-from-town';
import { usePermissionRequest } from '@/hooks/settings/use-permission-request';
import { useAction } from '@/hooks/ui/use-action';
import { useNow } from '@/hooks/ui/use-now';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { canLocate, canLocateInBackground } from '@/stores/permissions-store';
import { formatAge } from '@/utils/format-time';

type MapNoticeProps = NoticeProps & { title: string };

const strings = MAP_STRINGS.notices;

function usePermissionNotice(): MapNoticeProps | null {
  const permissions = useAppStore('permissions', (state) => state);
  const isSharing = useAppStore('sharing', (state) => state.context === 'share');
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
  const isFarFromTown = useIsFarFromTown();
  if (!isFarFromTown) return null;
  const { describeTitle, message } = strings.farFromTown;
  return { icon: 'map-marker-distance', title: describeTitle(config.name), message };
}

/** Shows the most important of the Map's notices that the user has not dismissed. */
export function MapNotice({ isHidden }: { isHidden: boolean }) {
  const [dismissedTitles, setDismissedTitles] = useState<string[]>([]);
  const notice = [
    usePermissionNotice(),
    useRefusedReportNotice(),
    useDataNotice(),
    useDistanceNotice(),
  ].find((candidate) => candidate && !dismissedTitles.includes(candidate.title));
  if (!notice || isHidden) return null;
  return (
    <Notice
      {...notice}
      isFloating
      onDismiss={notice.onDismiss ?? (() => setDismissedTitles([...dismissedTitles, notice.title]))}
    />
  );
}
