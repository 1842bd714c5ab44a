import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { usePressGuard } from '@/hooks/ui/use-press-guard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  /** Also responds to the second tap of a double tap, as a keypad's key must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed feedback. */
export function Touchable({ style, onPress, isRepeatable, ...props }: TouchableProps) {
  const pressHandlers = usePressGuard(onPress, isRepeatable);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
      {...pressHandlers}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
