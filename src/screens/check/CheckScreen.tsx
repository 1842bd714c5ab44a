import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { CheckSetup } from '@/components/check/CheckSetup';
import { RunningCheck } from '@/components/check/RunningCheck';
import { useAppStore } from '@/hooks/use-app-context';

export function CheckScreen() {
  const check = useAppStore('check', (state) => state.runningCheck);
  const setTabFocused = useAppStore('check', (state) => state.setTabFocused);

  useFocusEffect(
    useCallback(() => {
      setTabFocused(true);
      return () => setTabFocused(false);
    }, [setTabFocused]),
  );

  return check ? <RunningCheck check={check} /> : <CheckSetup />;
}
