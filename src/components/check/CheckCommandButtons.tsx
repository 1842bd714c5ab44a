import type { ReactNode } from 'react';

import { getExtensionMinutes } from '@domain/check/deadline';
import { CHECK_EXTENSION_MINUTES, type SecurityCheck } from '@domain/schemas/check';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Stack } from '@/components/ui/Stack';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { SPACING } from '@/constants/theme';
import { useAppStore } from '@/hooks/use-app-context';

const strings = CHECK_STRINGS.running;

/** "I'm OK" and "Extend", with `children` as the third button. */
export function CheckCommandButtons({
  check,
  children,
}: {
  check: SecurityCheck;
  children: ReactNode;
}) {
  const submitCommand = useAppStore('pin', (state) => state.submitCheckCommand);
  const pendingAction = useAppStore('check', (state) => state.pendingAction);
  const extensionMin = getExtensionMinutes(check);

  return (
    <Stack gap={SPACING.sm}>
      <Button
        variant="success"
        size="large"
        icon="check"
        label={strings.confirm}
        isLoading={pendingAction === 'confirm'}
        onPress={() => submitCommand('confirm')}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={strings.describeExtension(extensionMin || CHECK_EXTENSION_MINUTES)}
          isLoading={pendingAction === 'extend'}
          isDisabled={
            extensionMin === 0 || pendingAction === 'confirm' || pendingAction === 'cancel'
          }
          onPress={() => submitCommand('extend')}
        />
        {children}
      </ButtonRow>
    </Stack>
  );
}
