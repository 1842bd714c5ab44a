import { Dimensions } from 'react-native';

let currentFontScale = 1;

// react-native-web always reports 1. This listener runs before those of the app's components.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentFontScale;
});

/** Reports `fontScale` to the layouts that adapt to the phone's text size. It resizes no text. */
export function setFontScale(fontScale: number): void {
  if (fontScale === currentFontScale) return;
  currentFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
