import { StyleSheet } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { SPACING } from '@/constants/theme';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  errorMessage?: string | null;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = COMMON_STRINGS.cancel,
  isDestructive,
  isPending,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Dialog isVisible={isVisible} title={title} onClose={onCancel}>
      {message && <Text color="textSecondary">{message}</Text>}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Stack gap={SPACING.sm} style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isPending}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </Stack>
    </Dialog>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACING.sm } });
