import { StyleSheet, View } from 'react-native';

import { HoldToEndButton } from '@/components/sos/HoldToEndButton';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { SPACING } from '@/constants/theme';
import { useSosView } from '@/hooks/sos/use-sos-view';
import { useAppStore } from '@/hooks/use-app-context';

/** Starts, reports and ends an SOS without the SOS screen, which may be what failed. */
export function CrashSosControls() {
  const view = useSosView();
  const cancel = useAppStore('sos', (state) => state.cancel);
  const endSos = useAppStore('pin', (state) => state.endSos);
  const isAlertOn = view?.isAlerting === true;
  const isCountingDown = view?.phase === 'countdown';
  const hasNoRecipients = isAlertOn && view.recipients?.length === 0;

  return (
    <>
      {view && (
        <Notice
          tone={isAlertOn ? 'danger' : 'info'}
          title={view.title}
          message={hasNoRecipients ? SOS_STRINGS.countdown.noRecipients : undefined}
        />
      )}
      {isCountingDown && (
        <Button
          variant="secondary"
          icon="close"
          label={SOS_STRINGS.countdown.cancel}
          onPress={cancel}
        />
      )}
      {isAlertOn && !isCountingDown && <HoldToEndButton onComplete={endSos} />}
      {(!isAlertOn || view.isPractice) && (
        <View style={styles.button}>
          <SosButton size="large" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', paddingBottom: SPACING.lg } });
