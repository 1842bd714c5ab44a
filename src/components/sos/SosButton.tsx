import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { FILLS, FONTS, RADIUS, applyAlpha } from '@/constants/theme';
import { useAppStore } from '@/hooks/use-app-context';

const DIMENSIONS_BY_SIZE = {
  small: { diameter: 48, fontSize: 15, haloWidth: 5 },
  medium: { diameter: 72, fontSize: 21, haloWidth: 6 },
  large: { diameter: 88, fontSize: 27, haloWidth: 7 },
};

/** Needs no navigation context: SosRedirect opens the screen. */
export function SosButton({ size = 'small' }: { size?: keyof typeof DIMENSIONS_BY_SIZE }) {
  const press = useAppStore('sos', (state) => state.press);
  const isActive = useAppStore('sos', ({ isAlerting, isPractice }) => isAlerting && !isPractice);
  const { diameter, fontSize, haloWidth } = DIMENSIONS_BY_SIZE[size];
  const halo = `0 0 0 ${haloWidth}px ${applyAlpha(FILLS.sos, isActive ? 0.55 : 0.2)}`;
  const glow = `0 6px 18px ${applyAlpha(FILLS.sos, 0.35)}`;

  return (
    <Touchable
      aria-label={isActive ? SOS_STRINGS.button.activeLabel : SOS_STRINGS.button.label}
      hitSlop={haloWidth}
      isRepeatable
      onPress={() => press('button')}
      style={[
        styles.button,
        isActive && styles.active,
        { width: diameter, height: diameter, boxShadow: `${halo}, ${glow}` },
      ]}
    >
      <Text
        color="white"
        allowFontScaling={false}
        style={[styles.label, { fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {SOS_STRINGS.button.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FILLS.sos,
  },
  active: { borderWidth: 3, borderColor: FILLS.white },
  label: { fontFamily: FONTS.extraBold },
});
