import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 700;

/** True on a small phone or with large text, where decoration would push actions out of view. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_SCREEN_HEIGHT;
}
