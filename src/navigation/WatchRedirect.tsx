import { useEffect } from 'react';

import { hasRealActiveSos } from '@domain/location/watch-status';

import { useAppContext, useAppStore } from '@/hooks/use-app-context';

import { navigationRef } from './stack';

/**
 * Opens Watch Walker when the app is opened during a followed walker's SOS. An SOS that starts while
 * the app is in use gets a banner instead, and the user's own SOS is never covered.
 */
export function WatchRedirect() {
  const { services, stores } = useAppContext();
  const isForeground = useAppStore('deviceStatus', (state) => state.isForeground);

  useEffect(() => {
    if (!isForeground) return;
    const openedAt = services.serverClock.now();
    let hasRedirected = false;

    // The listener can report an earlier alert some seconds after the app has opened.
    function redirectIfAlerted() {
      const alertedLinks = (stores.contacts.getState().followedWalkers ?? []).filter(
        (link) => link.sos && hasRealActiveSos(link) && link.sos.alertedAt <= openedAt,
      );
      const [firstLink] = alertedLinks;
      if (hasRedirected || !firstLink) return;
      hasRedirected = true;
      const route = navigationRef.getCurrentRoute();
      const isWatching =
        route?.name === 'WatchWalker' &&
        alertedLinks.some(({ id }) => id === route.params.contactLinkId);
      if (isWatching || stores.sos.getState().isInProgress) return;
      navigationRef.navigate('WatchWalker', { contactLinkId: firstLink.id });
    }

    redirectIfAlerted();
    return stores.contacts.subscribe(redirectIfAlerted);
  }, [isForeground, services, stores]);

  return null;
}
