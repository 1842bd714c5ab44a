import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useAppContext, useAppStore } from '@/hooks/use-app-context';

import { navigationRef } from './stack';

function openSosScreen() {
  // An open keyboard would cover "Cancel SOS".
  Keyboard.dismiss();
  navigationRef.navigate('Sos', undefined, { pop: true });
}

/** Opens the SOS screen when the store asks for it, and keeps it in the stack until the SOS is ended. */
export function SosRedirect() {
  const sosStore = useAppContext().stores.sos;
  const screenRequestCount = useAppStore('sos', (state) => state.screenRequestCount);

  useEffect(() => {
    if (sosStore.getState().isVisible) openSosScreen();
  }, [screenRequestCount, sosStore]);

  // A screen opened above the SOS may return straight to the tabs, which removes the SOS screen.
  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        if (!sosStore.getState().isAlerting) return;
        if (!navigationRef.getRootState()?.routes.some(({ name }) => name === 'Sos'))
          openSosScreen();
      }),
    [sosStore],
  );

  return null;
}
