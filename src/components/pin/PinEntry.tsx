import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PIN_STRINGS } from '@/constants/strings/pin';
import { SIZES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore } from '@/hooks/use-app-context';
import { formatCountdown } from '@/utils/format-time';

import { PinHeading } from './PinHeading';
import { PinPad } from './PinPad';

const strings = PIN_STRINGS.prompt;

export function PinEntry({ subtitle, onForgot }: { subtitle: string; onForgot(): void }) {
  const enterPin = useAppStore('pin', (state) => state.enterPin);
  const lockoutMs = useAppStore('pin', (state) => state.lockoutMs);
  const [isIncorrect, setIsIncorrect] = useState(false);
  const isLockedOut = lockoutMs > 0;
  const wrongMessage = isIncorrect ? strings.wrong : null;
  useAnnouncement(isLockedOut ? strings.lockoutAnnouncement : wrongMessage);

  async function handleComplete(pin: string) {
    setIsIncorrect(false);
    setIsIncorrect(!(await enterPin(pin)));
  }

  return (
    <>
      <PinHeading
        title={strings.title}
        subtitle={subtitle}
        errorMessage={
          isLockedOut ? strings.describeLockout(formatCountdown(lockoutMs)) : wrongMessage
        }
      />
      <PinPad
        isDisabled={isLockedOut}
        onComplete={handleComplete}
        extraKey={
          <Touchable
            aria-label={strings.forgotLabel}
            onPress={() => onForgot()}
            style={styles.forgot}
          >
            <Text variant="strong" color="accentText" align="center" maxFontSizeMultiplier={1.2}>
              {strings.forgot}
            </Text>
          </Touchable>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  forgot: { width: 80, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
