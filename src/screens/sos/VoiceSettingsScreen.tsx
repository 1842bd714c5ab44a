import { View } from 'react-native';

import { VOICE_PHRASES } from '@domain/schemas/user';

import { SelectableRow } from '@/components/sos/SelectableRow';
import { SosButton } from '@/components/sos/SosButton';
import { VoiceTestCard } from '@/components/sos/VoiceTestCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Switch } from '@/components/ui/Switch';
import { VOICE_STRINGS } from '@/constants/strings/voice';
import { useVoiceSwitch } from '@/hooks/sos/use-voice-switch';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore, useServices } from '@/hooks/use-app-context';

export function VoiceSettingsScreen() {
  const voiceSwitch = useVoiceSwitch();
  const phrase = useAppStore('session', ({ session }) => session?.user.voicePhrase ?? '');
  const updateSettings = useAppStore('session', (state) => state.updateSettings);
  const isOnDevice = useAppStore('voice', (state) => state.isOnDevice);
  const { playsTones } = useServices().device.speechRecognizer;
  const choosePhrase = useAction((voicePhrase: string) => updateSettings({ voicePhrase }));

  return (
    <Screen title={VOICE_STRINGS.title} navigationAction="back" trailing={<SosButton />}>
      <OfflineNotice message={VOICE_STRINGS.offline} />
      <MicrophoneNotice />
      <ListGroup>
        <ListRow
          icon="microphone"
          title={VOICE_STRINGS.switchLabel}
          subtitle={VOICE_STRINGS.switchDescription}
          trailing={<Switch label={VOICE_STRINGS.switchLabel} {...voiceSwitch} />}
        />
      </ListGroup>
      {isOnDevice === false && (
        <Notice tone="warning" icon="cloud-upload" {...VOICE_STRINGS.offDevice} />
      )}
      {playsTones && <Notice icon="volume-high" {...VOICE_STRINGS.tones} />}
      <SectionHeader title={VOICE_STRINGS.phraseTitle} />
      <View role="radiogroup" aria-label={VOICE_STRINGS.phraseTitle}>
        <ListGroup>
          {VOICE_PHRASES.map((option) => (
            <SelectableRow
              key={option}
              role="radio"
              title={VOICE_STRINGS.quotePhrase(option)}
              isSelected={option === phrase}
              onPress={() => void choosePhrase.run(option)}
            />
          ))}
        </ListGroup>
      </View>
      <SectionHeader title={VOICE_STRINGS.test.title} />
      <VoiceTestCard phrase={phrase} />
      {isOnDevice === true && <Notice tone="success" icon="lock" {...VOICE_STRINGS.onDevice} />}
    </Screen>
  );
}

function MicrophoneNotice() {
  const permission = useAppStore('voice', (state) => state.permission);
  const status = useAppStore('voice', (state) => state.status);
  const request = useAction(useAppStore('voice', (state) => state.requestPermission));
  const { title, message, turnOn, openSettings } = VOICE_STRINGS.denied;

  if (status === 'permission_denied' || permission === 'denied' || permission === 'blocked') {
    return (
      <Notice
        tone="danger"
        icon="microphone-off"
        title={title}
        message={message}
        action={{ label: permission === 'blocked' ? openSettings : turnOn, onPress: request.run }}
      />
    );
  }
  const isFailing = status === 'unavailable' || status === 'interrupted';
  return (
    isFailing && <Notice tone="warning" icon="microphone-off" {...VOICE_STRINGS.unavailable} />
  );
}
