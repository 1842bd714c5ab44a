import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { PIN_STRINGS } from '@/constants/strings/pin';
import { useAppStore } from '@/hooks/use-app-context';

export function PinSettingsRow() {
  const navigation = useNavigation();
  const status = useAppStore('pin', (state) => state.status);
  const openSettings = useAppStore('pin', (state) => state.openSettings);

  async function handlePress() {
    if (await openSettings()) navigation.navigate('Pin');
  }

  return (
    <ListRow
      icon={status === 'on' ? 'lock' : 'lock-open-variant'}
      tone="guardian"
      title={PIN_STRINGS.title}
      subtitle={PIN_STRINGS.rowSubtitles[status]}
      onPress={handlePress}
    />
  );
}
