import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { getAlertKey } from '@domain/location/watch-status';
import type { ContactLink } from '@domain/schemas/contact';

import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import { logFailure } from '@/utils/log-failure';

/** Tells the walker that their alert has been seen, once it is really on this contact's screen. */
export function useAlertReceipt({ id: contactLinkId, sos }: ContactLink): void {
  const { services, stores } = useAppContext();
  const isFocused = useIsFocused();
  const isForeground = useAppStore('deviceStatus', (state) => state.isForeground);
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const visibleAlertKey =
    sos?.state === 'active' && isFocused && isForeground ? getAlertKey(sos) : null;

  const markSeen = useEffectEvent(() => {
    if (!sos) return;
    stores.contacts.getState().dismissAlert(sos);
    services.functions
      .call('markAlertSeen', { contactLinkId, sosId: sos.sosId, isOnMyWay: false })
      .catch(logFailure('markAlertSeen'));
  });

  // `isOnline` is a dependency so that a receipt lost offline is sent again on reconnection.
  useEffect(() => {
    if (visibleAlertKey) markSeen();
  }, [visibleAlertKey, isOnline]);
}
