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

/** "I'm OK" and "Extend", or the two responses to "Still OK?", with `children` as the third button. */
export function CheckCommandButtons({
  check,
  children,
}: {
  check: SecurityCheck;
  children: ReactNode;
}) {
  const submitCommand = useAppStore('pin', (state) => state.submitCheckCommand);
  const pendingAction = useAppStore('check', (state) => state.pendingAction);
  const isPrompting = useAppStore('check', (state) => state.promptDueAt !== null);
  const extensionMin = getExtensionMinutes(check);

  // Until the server acknowledges the response, "I'm OK" in the same position would risk a tap that
  // ends the check.
  if (isPrompting || pendingAction === 'resume') {
    return (
      <Stack gap={SPACING.sm}>
        <Button
          variant="success"
          size="large"
          icon="check"
          label={CHECK_STRINGS.stillOk.resume}
          isLoading={pendingAction === 'resume'}
          onPress={() => submitCommand('resume')}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            label={CHECK_STRINGS.stillOk.end}
            onPress={() => submitCommand('confirm')}
          />
          {children}
        </ButtonRow>
      </Stack>
    );
  }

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
