import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 700;
const MIN_WIDE_SCREEN_WIDTH = 350;

/** True on a small phone or with large text, where decoration would push actions out of view. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_SCREEN_HEIGHT;
}

/** True on a small phone or with large text, where text needs the space of icons and labels. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_SCREEN_WIDTH;
}
