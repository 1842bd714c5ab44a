import pTimeout from 'p-timeout';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { CallableResponse } from '@domain/schemas/callables';
import { SECOND_MS } from '@domain/time';

import { useAppStore, useServices } from '@/hooks/use-app-context';
import { reportFailure } from '@/utils/log-failure';

import type { SosView } from './use-sos-view';

/** A text without the link is better than a composer that opens late. */
const MAX_WAIT_MS = 2 * SECOND_MS;

type LiveLinks = CallableResponse<'createLiveLinks'>;

/**
 * Returns a function that gives an accepted contact's link to the active SOS, or null. The links are
 * fetched ahead of the tap, and again at the tap if that failed.
 */
export function useLiveLinks({ phase, isPractice, event, recipients }: SosView) {
  const { functions } = useServices();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const requestRef = useRef<Promise<LiveLinks | null> | null>(null);
  const sosId = phase === 'active' && !isPractice ? event?.id : undefined;
  const contactLinkIds = (sosId ? (recipients ?? []) : [])
    .filter(({ status, phone }) => status === 'accepted' && phone)
    .map(({ id }) => id);

  function loadLinks() {
    if (!isOnline || contactLinkIds.length === 0) return requestRef.current;
    requestRef.current ??= functions.call('createLiveLinks', {}).catch((error: unknown) => {
      reportFailure('createLiveLinks')(error);
      requestRef.current = null;
      return null;
    });
    return requestRef.current;
  }

  const reloadLinks = useEffectEvent(() => {
    requestRef.current = null;
    void loadLinks();
  });
  const requestKey = [sosId, ...contactLinkIds].join();
  useEffect(() => reloadLinks(), [requestKey]);

  return async function getLiveLink(contactLinkId: string): Promise<string | null> {
    const request = contactLinkIds.includes(contactLinkId) && loadLinks();
    if (!request) return null;
    const response = await pTimeout(request, { milliseconds: MAX_WAIT_MS, fallback: () => null });
    return response?.links.find((link) => link.contactLinkId === contactLinkId)?.url ?? null;
  };
}
