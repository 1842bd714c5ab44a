import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import type { MapFeature } from '@domain/schemas/feature';
import { PUBLIC_SAFE_SPACES_MAX_AGE_S } from '@domain/schemas/public-safe-spaces';
import { SECOND_MS } from '@domain/time';

import { CLOSURE_STRINGS } from '@/constants/strings/closures';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { createSavedSafeSpaces, type SavedSafeSpaces } from '@/storage/help/saved-safe-spaces';
import { logFailure } from '@/utils/log-failure';

export interface PublicSafeSpaces {
  /** Null when there is neither a response nor a saved list. */
  safeSpaces: MapFeature[] | null;
  savedAt: number | null;
  /** True when the phone is offline or the latest request failed. */
  isUnreachable: boolean;
  retry(): void;
}

const FEATURE_DEFAULTS = { type: 'safe_space', active: true, phone: null, note: null } as const;

/** Gives the saved list at once, and keeps it current while the calling screen is in view. */
export function usePublicSafeSpaces(): PublicSafeSpaces {
  const { device, safeSpaceDirectory, serverClock } = useServices();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const isForeground = useAppStore('deviceStatus', (state) => state.isForeground);
  const isVisible = useIsFocused() && isForeground;
  const setPublicClosures = useAppStore('features', (state) => state.setPublicClosures);
  const stored = useMemo(() => createSavedSafeSpaces(device.storage), [device]);
  const [list, setList] = useState<SavedSafeSpaces | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    void stored.load().then((saved) => setList((current) => current ?? saved));
  }, [stored]);

  useEffect(() => {
    if (!isVisible) return;
    // It asks offline too, because a phone can be wrong about its connection.
    async function refreshSafeSpaces() {
      const response = await safeSpaceDirectory.fetchSafeSpaces().catch(() => null);
      setHasFailed(response === null);
      if (!response) return;
      const fetched = { ...response, savedAt: serverClock.now() };
      setList(fetched);
      stored.save(fetched).catch(logFailure('storeSafeSpaces'));
    }
    void refreshSafeSpaces();
    const timer = setInterval(refreshSafeSpaces, PUBLIC_SAFE_SPACES_MAX_AGE_S * SECOND_MS);
    return () => clearInterval(timer);
  }, [isOnline, isVisible, retryCount, safeSpaceDirectory, serverClock, stored]);

  useEffect(() => {
    if (!list) return;
    const reason = CLOSURE_STRINGS.withheldReason;
    setPublicClosures(
      list.closures.map((closure) => ({ ...closure, reason })),
      list.savedAt,
    );
  }, [list, setPublicClosures]);

  const safeSpaces = useMemo(
    () => list && list.safeSpaces.map((safeSpace) => ({ ...FEATURE_DEFAULTS, ...safeSpace })),
    [list],
  );
  return {
    safeSpaces,
    savedAt: list?.savedAt ?? null,
    isUnreachable: hasFailed || !isOnline,
    retry() {
      setHasFailed(false);
      setRetryCount((count) => count + 1);
    },
  };
}
