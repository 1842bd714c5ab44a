import type { PermissionStatus } from '@/services/device';

import type { Connection } from '../preview/phone-settings';
import { ActionButton, Choice, Section, Toggle } from './Controls';
import type { SectionProps } from './section-props';

const CONNECTION_LABELS: Record<Connection, string> = {
  online: 'Online',
  offline: 'Offline',
  unreachable: 'No data gets through',
};

const STATUS_LABELS: Record<PermissionStatus, string> = {
  undetermined: 'Not asked',
  granted: 'Allowed',
  denied: 'Denied',
  blocked: 'Denied for good',
};

const PERMISSIONS = [
  { setting: 'locationPermission', label: 'Location' },
  { setting: 'backgroundPermission', label: 'Background location' },
  { setting: 'notificationPermission', label: 'Notifications' },
  { setting: 'microphonePermission', label: 'Microphone' },
] as const;

const SPOKEN_LEVEL = 0.7;
const SPOKEN_DURATION_MS = 600;

export function PhoneSection({ phone }: SectionProps) {
  const { appLifecycle } = phone.device;
  return (
    <Section title="Phone">
      <Choice
        label="Connection"
        value={phone.getSettings().connection}
        labels={CONNECTION_LABELS}
        onChange={(connection) => phone.updateSettings({ connection })}
      />
      <Toggle
        label="App in the background"
        isOn={!appLifecycle.isForeground()}
        onChange={(isBackground) => appLifecycle.setForeground(!isBackground)}
      />
    </Section>
  );
}

export function PermissionsSection({ phone }: SectionProps) {
  const settings = phone.getSettings();
  return (
    <Section title="Permissions">
      <Choice
        label="Explained as on"
        value={settings.platform}
        labels={{ ios: 'iPhone', android: 'Android' }}
        onChange={(platform) => phone.updateSettings({ platform })}
      />
      {PERMISSIONS.map(({ setting, label }) => (
        <Choice
          key={setting}
          label={label}
          value={settings[setting]}
          labels={STATUS_LABELS}
          onChange={(status) => phone.updateSettings({ [setting]: status })}
        />
      ))}
      <Toggle
        label="Deny when the app asks"
        isOn={settings.promptResponse !== 'granted'}
        onChange={(isDenied) =>
          phone.updateSettings({ promptResponse: isDenied ? 'denied' : 'granted' })
        }
      />
    </Section>
  );
}

export function VoiceSection({ phone }: SectionProps) {
  const { microphone, speechRecognizer } = phone.device;
  const phrase = phone.stores.session.getState().session?.user.voicePhrase;
  const isListening = speechRecognizer.isListening || microphone.levelListeners.size > 0;

  function emitUtterance(text: string) {
    microphone.levelListeners.emit(SPOKEN_LEVEL);
    setTimeout(() => microphone.levelListeners.emit(0), SPOKEN_DURATION_MS);
    speechRecognizer.emitUtterance(text);
  }

  return (
    <Section title="Voice">
      <p>{isListening ? `Listening for “${phrase}”.` : 'Switch on Voice SOS in Settings first.'}</p>
      <div className="panel-buttons">
        <ActionButton
          label="Say the phrase"
          isDisabled={!isListening}
          onPress={() => emitUtterance(`${phrase}`)}
        />
        <ActionButton
          label="Say it twice"
          isDisabled={!isListening}
          onPress={() => emitUtterance(`${phrase} ${phrase}`)}
        />
      </div>
    </Section>
  );
}
