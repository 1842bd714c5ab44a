import { SosButton } from '@/components/sos/SosButton';
import { Screen } from '@/components/ui/Screen';

export function SettingsScreen() {
  return <Screen title="Settings" trailing={<SosButton />} />;
}
