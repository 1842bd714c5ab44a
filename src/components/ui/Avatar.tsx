import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AVATAR_FILLS, RADIUS, SIZES } from '@/constants/theme';
import { formatInitial } from '@/utils/format-names';

import { Text } from './Text';

/** Returns the same colour for `name` on every screen. */
export function getAvatarColor(name: string): string {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_FILLS[checksum % AVATAR_FILLS.length] ?? AVATAR_FILLS[0];
}

interface AvatarProps {
  name: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Avatar({ name, size = SIZES.touchTarget, style }: AvatarProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(name) },
        style,
      ]}
    >
      <Text
        variant="heading"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.54 }}
      >
        {formatInitial(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
