import { EmergencyProfileForm } from '@/components/settings/EmergencyProfileForm';
import { SosButton } from '@/components/sos/SosButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ServerDataPlaceholder } from '@/components/ui/ServerDataPlaceholder';
import { EMERGENCY_PROFILE_STRINGS as strings } from '@/constants/strings/emergency-profile';
import { useServerData } from '@/hooks/ui/use-server-data';
import { useAppStore, useServices } from '@/hooks/use-app-context';

export function EmergencyProfileScreen() {
  const userId = useAppStore('session', (state) => state.session?.user.id);
  return userId ? <EmergencyProfileLoader userId={userId} /> : null;
}

/** The profile holds a medical note, so it is fetched each time and never stored on the phone. */
function EmergencyProfileLoader({ userId }: { userId: string }) {
  const { users } = useServices();
  const request = useServerData(() => users.getEmergencyProfile(userId));
  if (request.value) return <EmergencyProfileForm userId={userId} profile={request.value} />;

  return (
    <Screen title={strings.title} navigationAction="back" trailing={<SosButton />}>
      <OfflineNotice message={strings.offline} />
      <ServerDataPlaceholder request={request} rowCount={4} />
    </Screen>
  );
}
