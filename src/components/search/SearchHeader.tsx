import { StyleSheet } from 'react-native';

import { MAX_SEARCH_LENGTH } from '@domain/limits';

import { SosButton } from '@/components/sos/SosButton';
import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { SEARCH_STRINGS } from '@/constants/strings/search';
import { SPACING } from '@/constants/theme';

interface SearchHeaderProps {
  label: string;
  placeholder: string;
  text: string;
  onChangeText(text: string): void;
}

export function SearchHeader({ label, placeholder, text, onChangeText }: SearchHeaderProps) {
  return (
    <Stack direction="row" gap={SPACING.sm}>
      <BackButton />
      <TextField
        label={label}
        isLabelHidden
        shape="pill"
        icon={text === '' ? 'magnify' : undefined}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={styles.field}
        trailing={
          text !== '' && (
            <IconButton
              variant="plain"
              icon="close"
              label={SEARCH_STRINGS.clearText}
              onPress={() => onChangeText('')}
            />
          )
        }
      />
      <SosButton size="small" />
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, marginRight: 2 } });
