import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { hasRealActiveSos } from '@domain/location/watch-status';
import type { CallableResponse } from '@domain/schemas/callables';
import type { ContactLink } from '@domain/schemas/contact';
import { SECOND_MS } from '@domain/time';

import { useAppStore, useServices } from '@/hooks/use-app-context';
import { logFailure } from '@/utils/log-failure';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

type SosDetailsResponse = CallableResponse<'getSosDetails'>;

const NO_DETAILS: SosDetailsResponse = { details: null, isOtherContactOnTheWay: false };

/** Keeps the profile and the trail, which stay true, and drops what may have changed since. */
function removeCurrentClaims({ details }: SosDetailsResponse): SosDetailsResponse {
  return { ...NO_DETAILS, details: details && { ...details, bearingDeg: null } };
}

/** Fetches the details of a real SOS while it is on screen. They are never stored on the phone. */
export function useSosDetails(link: ContactLink): SosDetailsResponse {
  const { functions } = useServices();
  const isFocused = useIsFocused();
  const isActive = useAppStore('deviceStatus', (state) => state.isForeground && state.isOnline);
  const [loaded, setLoaded] = useState<{ sosId: string; response: SosDetailsResponse }>();
  const contactLinkId = link.id;
  const sosId = hasRealActiveSos(link) ? link.sos?.sosId : undefined;

  useEffect(() => {
    if (!sosId || !isFocused || !isActive) return;
    let timer: ReturnType<typeof setTimeout>;
    let isCancelled = false;
    const markOutdated = () =>
      setLoaded((last) => last && { ...last, response: removeCurrentClaims(last.response) });

    async function refreshDetails(sosId: string) {
      const response = await functions
        .call('getSosDetails', { contactLinkId }, REFRESH_INTERVAL_MS)
        .catch(logFailure('getSosDetails'));
      if (isCancelled) return;
      if (response) setLoaded({ sosId, response });
      else markOutdated();
      timer = setTimeout(() => refreshDetails(sosId), REFRESH_INTERVAL_MS);
    }

    void refreshDetails(sosId);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
      markOutdated();
    };
  }, [contactLinkId, functions, isActive, isFocused, sosId]);

  return loaded && loaded.sosId === sosId ? loaded.response : NO_DETAILS;
}
