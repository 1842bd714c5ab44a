import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONTS } from '@/constants/theme';

import { useAppStore } from '@/hooks/use-app-context';

const FONT_SOURCES = {
  [FONTS.medium]: Figtree_500Medium,
  [FONTS.bold]: Figtree_700Bold,
  [FONTS.extraBold]: Figtree_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

/**
 * Returns true, and hides the splash screen, once the bundled fonts and the cached session have
 * been read. Neither needs the network, and a font failure falls back to the system font.
 */
export function useIsLaunched(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isRestoring = useAppStore('session', (state) => state.status === 'restoring');
  const isLaunched = (areFontsLoaded || fontError !== null) && !isRestoring;

  useEffect(() => {
    if (isLaunched) SplashScreen.hide();
  }, [isLaunched]);

  return isLaunched;
}
