import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle, View, type ViewStyle } from 'react-native';

interface MarkerBadgeProps {
  size: number;
  style: ViewStyle;
  textStyle: TextStyle;
  children: ReactNode;
}

/** A disc with a short text, for a marker that no fixed set of images can cover. */
export function MarkerBadge({ size, style, textStyle, children }: MarkerBadgeProps) {
  const disc = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View collapsable={false} style={[styles.badge, disc, style]}>
      <Text allowFontScaling={false} style={textStyle}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
