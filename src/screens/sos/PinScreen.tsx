import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { PinSetup } from '@/components/pin/PinSetup';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { PIN_STRINGS } from '@/constants/strings/pin';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

const strings = PIN_STRINGS.settings;

/** It never says whether a duress PIN is set, because that PIN opens this screen too. */
export function PinScreen({ navigation }: StackScreenProps<'Pin'>) {
  const status = useAppStore('pin', (state) => state.status);
  const access = useAppStore('pin', (state) => state.settingsAccess);
  const closeSettings = useAppStore('pin', (state) => state.closeSettings);
  const deactivation = useAction(useAppStore('pin', (state) => state.disablePin));
  const [isSettingUp, setIsSettingUp] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const shouldLeave = useIsFocused() && access === null;

  useEffect(() => navigation.addListener('blur', closeSettings), [closeSettings, navigation]);
  useEffect(() => closeSettings, [closeSettings]);
  useEffect(() => {
    if (shouldLeave) navigation.goBack();
  }, [navigation, shouldLeave]);

  if (isSettingUp) return <PinSetup onSaved={() => setIsSettingUp(false)} />;
  return (
    <Screen
      title={PIN_STRINGS.title}
      subtitle={strings.subtitles[status]}
      navigationAction="back"
      trailing={<SosButton />}
      footer={
        <>
          <Button
            label={status === 'on' ? strings.change : strings.setUp}
            onPress={() => setIsSettingUp(true)}
          />
          {status !== 'off' && (
            <Button
              variant="secondary"
              label={strings.switchOff}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </>
      }
    >
      {access === 'real' && <ConcealedSosNotice />}
      <ListGroup>
        <ListRow icon="lock" tone="guardian" {...strings.guards} />
        <ListRow icon="cloud-off-outline" tone="info" {...strings.offline} />
      </ListGroup>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={strings.switchOffQuestion}
        message={strings.switchOffMessage}
        confirmLabel={strings.switchOff}
        onConfirm={() => {
          setIsConfirming(false);
          void deactivation.run();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function ConcealedSosNotice() {
  const duressState = useAppStore('sos', (state) => state.duressState);
  const endConcealedSos = useAppStore('sos', (state) => state.endConcealedSos);
  if (!duressState) return null;
  const { end, [duressState]: text } = strings.concealedSos;
  return (
    <>
      <Notice tone="danger" {...text} />
      {duressState === 'active' && (
        <Button variant="success" icon="shield-check" label={end} onPress={endConcealedSos} />
      )}
    </>
  );
}
