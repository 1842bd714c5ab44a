import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { VOICE_STRINGS } from '@/constants/strings/voice';
import { useVoiceSwitch } from '@/hooks/sos/use-voice-switch';
import { useAppStore } from '@/hooks/use-app-context';

export function VoiceSettingsRow() {
  const navigation = useNavigation();
  const openSettings = () => navigation.navigate('VoiceSettings');
  const voiceSwitch = useVoiceSwitch(openSettings);
  const phrase = useAppStore('session', ({ session }) => session?.user.voicePhrase ?? '');
  const failure = useAppStore('voice', ({ status }) =>
    status === 'off' || status === 'starting' || status === 'listening'
      ? null
      : VOICE_STRINGS.problems[status],
  );
  const instruction = voiceSwitch.value
    ? VOICE_STRINGS.describeInstruction(phrase)
    : VOICE_STRINGS.off;
  const subtitle = failure ?? instruction;

  return (
    <ListRow
      icon={failure ? 'microphone-off' : 'microphone'}
      tone={failure ? 'danger' : 'accent'}
      title={VOICE_STRINGS.title}
      subtitle={subtitle}
      aria-label={`${VOICE_STRINGS.openSettings}. ${subtitle}`}
      onPress={openSettings}
      hasChevron
      trailing={<Switch label={VOICE_STRINGS.title} {...voiceSwitch} />}
    />
  );
}
