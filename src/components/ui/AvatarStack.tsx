import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';

import { Avatar } from './Avatar';

const MAX_AVATAR_COUNT = 3;

export function AvatarStack({ names, size = 34 }: { names: readonly string[]; size?: number }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.stack}>
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <Avatar
          key={index}
          name={name}
          size={size}
          style={[styles.avatar, index > 0 && { marginLeft: -size * 0.28 }]}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    stack: { flexDirection: 'row' },
    avatar: { borderWidth: 1.5, borderColor: colors.surface },
  });
