import { CrashSosControls } from '@/components/account/CrashSosControls';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { CRASH_STRINGS as strings } from '@/constants/strings/crash';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useAppStore, useServices } from '@/hooks/use-app-context';

export function CrashScreen({ onReopen }: { onReopen(): void }) {
  const { emergencyNumber } = useServices().town.config;
  const { callPhone } = useMessaging();
  const isSignedIn = useAppStore('session', (state) => state.session !== null);

  return (
    <Screen
      header={<></>}
      footer={
        <>
          {isSignedIn && <CrashSosControls />}
          <Button
            variant="danger"
            icon="phone"
            label={SOS_STRINGS.emergency.describeCall(emergencyNumber)}
            onPress={() => callPhone(emergencyNumber)}
          />
        </>
      }
    >
      <EmptyState
        icon="lightbulb-off-outline"
        title={strings.title}
        message={isSignedIn ? strings.signedInMessage : strings.message}
        action={{ label: strings.reopen, icon: 'refresh', onPress: onReopen }}
      />
    </Screen>
  );
}
