import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

/** Sets the distance of toasts from the top of the window. Null restores the default. */
export const ToastOffsetContext = createContext<(offset: number | null) => void>(() => {});

/** Keeps toasts below the controls that float over the top `headerHeight` points of a map. */
export function useToastOffset(headerHeight: number): void {
  const setOffset = use(ToastOffsetContext);
  useFocusEffect(
    useCallback(() => {
      setOffset(headerHeight);
      return () => setOffset(null);
    }, [headerHeight, setOffset]),
  );
}
