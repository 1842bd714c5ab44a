import { useEffect } from 'react';

import { useAppStore } from '@/hooks/use-app-context';
import { selectIsExpired } from '@/stores/account/session-selectors';

import { navigationRef } from './stack';

/** The SOS screen explains the expiry itself, and the form must not cover its call and text buttons. */
const EXPLAINING_SCREENS = ['SignInAgain', 'Sos'];

function openSignInIfMissing() {
  const routes = navigationRef.getRootState()?.routes ?? [];
  if (!routes.some(({ name }) => EXPLAINING_SCREENS.includes(name)))
    navigationRef.navigate('SignInAgain');
}

/** Covers the app while the session is expired, because its screens would promise alerts and sharing. */
export function SessionRedirect() {
  const isExpired = useAppStore('session', selectIsExpired);

  useEffect(() => {
    if (!isExpired) return;
    openSignInIfMissing();
    return navigationRef.addListener('state', openSignInIfMissing);
  }, [isExpired]);

  return null;
}
