import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';

import { useAppContext } from '@/hooks/use-app-context';
import { logFailure } from '@/utils/log-failure';

import { extractLinkPath, resolveLinkAction } from './deep-links';
import { navigationRef } from './stack';

/**
 * Opens the screen that a link or a tapped notification names. Unlike the container's `linking`
 * prop, it holds a link until `canNavigate` is true and never leads away from an SOS in progress.
 */
export function useDeepLinks(canNavigate: boolean): void {
  const { services, stores } = useAppContext();
  const { notifier } = services.device;
  const pendingPathRef = useRef<string | null>(null);

  const openPath = useEffectEvent((path: string | null) => {
    if (path === null) return;
    pendingPathRef.current = canNavigate ? null : path;
    if (!canNavigate) return;
    const sos = stores.sos.getState();
    if (sos.isInProgress) return sos.open();
    const action = resolveLinkAction(path);
    if (action) navigationRef.dispatch(action);
  });

  useEffect(() => {
    const openUrl = (url: string | null) => openPath(extractLinkPath(url));
    openPath(notifier.getLaunchPath());
    Linking.getInitialURL().then(openUrl, logFailure('readLaunchUrl'));
    const urlSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    const unsubscribeFromTaps = notifier.subscribeToTaps((path) => openPath(path));
    return () => {
      urlSubscription.remove();
      unsubscribeFromTaps();
    };
  }, [notifier]);

  useEffect(() => {
    if (canNavigate) openPath(pendingPathRef.current);
  }, [canNavigate]);
}
