/**
 * react-native-progress animates an `Svg`. `Animated` gives it the native prop `collapsable`, which
 * react-native-svg passes to the DOM, and React logs that as an error. A phone accepts the prop.
 */
export function ignoreCollapsableError(): void {
  const logError = console.error;
  console.error = (...args: unknown[]) => {
    const isAttributeError = String(args[0]).includes('non-boolean attribute');
    if (!isAttributeError || !args.includes('collapsable')) logError(...args);
  };
}
