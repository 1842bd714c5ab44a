import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { voiceStrings } from '@/constants/strings/voice';
import { useAppStore } from '@/hooks/use-app-context';
import { useVoiceSwitch } from '@/hooks/use-voice-switch';

export function VoiceSettingsRow() {
  const navigation = useNavigation();
  const openSettings = () => navigation.navigate('VoiceSettings');
  const voiceSwitch = useVoiceSwitch(openSettings);
  const phrase = useAppStore('session', ({ session }) => session?.user.voicePhrase ?? '');
  const problem = useAppStore('voice', ({ status }) =>
    status === 'off' || status === 'starting' || status === 'listening'
      ? null
      : voiceStrings.problems[status],
  );
  const subtitle = problem ?? voiceStrings.instruction(phrase);

  return (
    <ListRow
      icon={problem ? 'microphone-off' : 'microphone'}
      tone={problem ? 'danger' : 'accent'}
      title={voiceStrings.title}
      subtitle={subtitle}
      aria-label={`${voiceStrings.openSettings}. ${subtitle}`}
      onPress={openSettings}
      hasChevron
      trailing={<Switch label={voiceStrings.title} {...voiceSwitch} />}
    />
  );
}
