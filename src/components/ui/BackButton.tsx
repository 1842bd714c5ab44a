import { useNavigation } from '@react-navigation/native';

import { COMMON_STRINGS } from '@/constants/strings/common';

import { IconButton, type IconButtonVariant } from './IconButton';

interface BackButtonProps {
  kind?: 'back' | 'close';
  variant?: IconButtonVariant;
  onPress?(): void;
}

export function BackButton({ kind = 'back', variant, onPress }: BackButtonProps) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'arrow-left' : 'close'}
      label={COMMON_STRINGS[kind]}
      variant={variant}
      onPress={onPress ?? navigation.goBack}
    />
  );
}
