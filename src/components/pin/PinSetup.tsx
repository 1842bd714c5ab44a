import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { PIN_STRINGS } from '@/constants/strings/pin';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/ui/use-action';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import type { PinChoice } from '@/stores/pin/pin-vault';

import { PinHeading } from './PinHeading';
import { PinPad } from './PinPad';

const strings = PIN_STRINGS.setup;

type PinSetupStep = keyof typeof strings.steps | 'duress_offer';

/** Nothing is saved until the walker has entered each PIN again, in the practice. */
export function PinSetup({ onSaved }: { onSaved(): void }) {
  const saveChoice = useAppStore('pin', (state) => state.saveChoice);
  const showToast = useToast();
  const [step, setStep] = useState<PinSetupStep>('pin');
  const [choice, setChoice] = useState<PinChoice>({ pin: '', duressPin: null });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useAnnouncement(errorMessage);
  const saving = useAction(async () => {
    await saveChoice(choice);
    showToast(strings.saved, 'success');
    onSaved();
  });

  function openStep(nextStep: PinSetupStep, nextChoice = choice) {
    setChoice(nextChoice);
    setErrorMessage(null);
    setStep(nextStep);
  }

  function handleComplete(digits: string) {
    switch (step) {
      case 'pin':
        return openStep('duress_offer', { pin: digits, duressPin: null });
      case 'duress_pin':
        if (digits === choice.pin) return setErrorMessage(strings.sameAsPin);
        return openStep('pin_practice', { ...choice, duressPin: digits });
      case 'pin_practice':
        if (digits !== choice.pin) return setErrorMessage(strings.notPin);
        return choice.duressPin === null ? saving.run() : openStep('duress_practice');
      case 'duress_practice':
        return digits === choice.duressPin ? saving.run() : setErrorMessage(strings.notDuressPin);
    }
  }

  if (step === 'duress_offer')
    return (
      <DuressPinPrompt
        onAccept={() => openStep('duress_pin')}
        onSkip={() => openStep('pin_practice')}
      />
    );
  return (
    <Screen
      navigationAction="back"
      trailing={<SosButton />}
      footer={
        <Button
          variant="text"
          size="compact"
          label={strings.restart}
          isDisabled={step === 'pin'}
          onPress={() => openStep('pin')}
          style={step === 'pin' && styles.hidden}
        />
      }
    >
      <View style={styles.body}>
        <PinHeading
          icon={step.startsWith('duress') ? 'shield-alert' : 'lock'}
          {...strings.steps[step]}
          errorMessage={errorMessage}
        />
        <PinPad onComplete={handleComplete} />
      </View>
    </Screen>
  );
}

function DuressPinPrompt({ onAccept, onSkip }: { onAccept(): void; onSkip(): void }) {
  const { emergencyNumber } = useServices().town.config;
  const { title, subtitle, looks, contacts, ending, add, skip } = strings.duress;
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      navigationAction="back"
      trailing={<SosButton />}
      footer={
        <>
          <Button label={add} onPress={onAccept} />
          <Button variant="secondary" label={skip} onPress={onSkip} />
        </>
      }
    >
      <ListGroup>
        <ListRow icon="eye-off" tone="guardian" {...looks} />
        <ListRow
          icon="bell-ring"
          tone="danger"
          title={contacts.title}
          subtitle={contacts.describeSubtitle(emergencyNumber)}
        />
        <ListRow icon="shield-check" tone="success" {...ending} />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  // It keeps its space, so that the keys do not move between steps.
  hidden: { opacity: 0 },
});
